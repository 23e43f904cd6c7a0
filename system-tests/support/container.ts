import { spawnSync } from "node:child_process";
import { COMMAND_FILE } from "../../scripts/targets.mjs";
import type { Launch } from "./aiwiki-process";

/** Other accounts get the right to make namespaces from a user namespace, where that is allowed. */
const AS_SELF = process.getuid?.() === 0 ? [] : ["--user", "--map-current-user", "--keep-caps"];
const NAMESPACES = [
  ...AS_SELF,
  "--net",
  "--pid",
  "--ipc",
  "--mount-proc",
  "--fork",
  "--kill-child",
];
const LOOPBACK_UP = "PATH=$PATH:/usr/sbin:/sbin ip link set lo up";

export const CAN_MAKE_CONTAINERS =
  spawnSync("unshare", [...NAMESPACES, "sh", "-c", LOOPBACK_UP]).status === 0;

/**
 * Runs aiwiki with its own network, processes and shared memory, and the same files. `script` is
 * the container's first process, in which "$@" is the command. When it ends, so does all the rest.
 */
export function inContainer(launch: Launch, script = 'exec "$@"'): Launch {
  const shell = ["sh", "-c", `${LOOPBACK_UP}; ${script}`, "sh", process.execPath, COMMAND_FILE];
  return { ...launch, command: ["unshare", ...NAMESPACES, ...shell], endSignal: "SIGKILL" };
}
