import { once } from "node:events";
import { open } from "node:fs/promises";
import { connect, type NetConnectOpts } from "node:net";
import path from "node:path";
import { clusterUrl, type ClusterFolder } from "./cluster-folder";
import { readPidFile } from "./pid-file";
import { findPostmaster, SOCKET_PREFIX } from "./postmaster";

interface Reached {
  url: string;
  stop(): Promise<void>;
}

/** The way to a Postgres that already runs on the folder: its port, or from another container its socket. */
export async function reachRunning(folder: ClusterFolder): Promise<Reached | undefined> {
  const record = await readPidFile(folder);
  if (!record?.isReady) return undefined;
  const { port } = record;
  const url = await clusterUrl(folder, port);
  if ((await findPostmaster(folder)) && (await isListening({ host: "127.0.0.1", port }))) {
    return { url, stop: () => Promise.resolve() };
  }
  // A socket's path holds about 100 bytes, and this name for the folder is always short.
  const opened = await open(folder.root);
  const host = `/proc/self/fd/${opened.fd}`;
  if (await isListening({ path: path.join(host, SOCKET_PREFIX + port) })) {
    return { url: `${url}&host=${host}`, stop: () => opened.close() };
  }
  await opened.close();
  return undefined;
}

async function isListening(address: NetConnectOpts): Promise<boolean> {
  const socket = connect(address);
  try {
    await once(socket, "connect");
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}
