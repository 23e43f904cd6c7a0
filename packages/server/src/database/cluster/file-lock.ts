import { constants, existsSync } from "node:fs";
import { open } from "node:fs/promises";
import { SetupError } from "../../support/setup-error";
import { runAs, type Account } from "./account";
import { errorCode, ProgramError } from "../../support/system-error";

export interface FileLock {
  /** A program that inherits this holds the lock too, for as long as it lives. */
  descriptor?: number;
  release(): Promise<void>;
}

const OPEN_FLAGS = constants.O_CREAT | constants.O_RDWR | constants.O_NOFOLLOW;

/** `open(2)` on macOS and the BSDs; Node does not export it. */
const O_EXLOCK = 0x20;

/**
 * Locks a file, or returns undefined if another has it. The kernel holds the lock on the file
 * itself, so every container that shares the volume sees it, and it is never stale.
 */
export async function lockFile(file: string, account: Account): Promise<FileLock | undefined> {
  // Windows has no such lock, and relies on the folder's named pipe.
  if (process.platform === "win32") return { release: () => Promise.resolve() };
  const isLinux = process.platform === "linux";
  const flags = isLinux ? OPEN_FLAGS : OPEN_FLAGS | constants.O_NONBLOCK | O_EXLOCK;
  const handle = await open(file, flags, 0o600).catch((error: unknown) => {
    if (errorCode(error) !== "EAGAIN") throw error;
  });
  if (!handle) return undefined;
  let isHeld = false;
  try {
    if (account) await handle.chown(account.uid, account.gid);
    isHeld = !isLinux || (await flock(file, handle.fd));
    return isHeld ? { descriptor: handle.fd, release: () => handle.close() } : undefined;
  } finally {
    if (!isHeld) await handle.close();
  }
}

/** Node has no `flock(2)`. The lock belongs to the open file, so it outlasts the program that took it. */
async function flock(file: string, descriptor: number): Promise<boolean> {
  const program = ["/usr/bin/flock", "/bin/flock"].find((place) => existsSync(place)) ?? "flock";
  try {
    await runAs(undefined, program, ["-n", "3"], descriptor);
    return true;
  } catch (error) {
    if (!(error instanceof ProgramError)) {
      throw new SetupError(
        `Cannot run flock (${errorCode(error)}), which guards the data folder. Install util-linux, or set DATABASE_URL.`,
      );
    }
    if (error.status === 1 && error.message === "") return false;
    throw new SetupError(
      `Cannot lock ${file} (${error.message}). Choose a --data-dir on a local disk.`,
    );
  }
}
