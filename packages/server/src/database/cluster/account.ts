import { spawn } from "node:child_process";
import { once } from "node:events";
import { chown, stat } from "node:fs/promises";
import path from "node:path";
import { text } from "node:stream/consumers";
import { ProgramError } from "../../support/system-error";

/** Who runs Postgres. Undefined means this process's own user. */
export type Account = { uid: number; gid: number } | undefined;

const NOBODY = { uid: 65_534, gid: 65_534 };

/** Postgres refuses root, so root runs it as the folder's owner, or as nobody for a new folder. */
export async function accountFor(clusterDir: string): Promise<Account> {
  if (process.getuid?.() !== 0) return undefined;
  const owner = await stat(clusterDir).catch(() => undefined);
  return owner && owner.uid !== 0 ? { uid: owner.uid, gid: owner.gid } : NOBODY;
}

export async function handOver(file: string, account: Account): Promise<void> {
  if (account) await chown(file, account.uid, account.gid);
}

/**
 * Runs a program without the caller's PG* and locale variables, and returns what it printed.
 * The program inherits `descriptor` as its number 3.
 */
export async function runAs(
  account: Account,
  program: string,
  args: string[],
  descriptor?: number,
): Promise<string> {
  const inherited = Object.entries(process.env).filter(([name]) => !name.startsWith("PG"));
  const child = spawn(program, args, {
    ...account,
    cwd: path.parse(process.cwd()).root,
    env: { ...Object.fromEntries(inherited), LC_ALL: "C" },
    stdio: ["ignore", "pipe", "pipe", descriptor ?? "ignore"],
    // Out of reach of the terminal's Ctrl-C, which would cut a start or a stop in half.
    detached: process.platform !== "win32",
    windowsHide: true,
  });
  const [printed, errors] = await Promise.all([
    child.stdout ? text(child.stdout) : "",
    child.stderr ? text(child.stderr) : "",
    once(child, "close"),
  ]);
  if (child.exitCode !== 0) throw new ProgramError(child.exitCode, errors);
  return printed;
}

export async function canReach(account: Account, folder: string): Promise<boolean> {
  if (!account) return true;
  return runAs(account, "/bin/sh", ["-c", 'test -x "$1"', "sh", folder]).then(
    () => true,
    () => false,
  );
}
