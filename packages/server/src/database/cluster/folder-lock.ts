import { once } from "node:events";
import { stat } from "node:fs/promises";
import { createServer } from "node:net";
import path from "node:path";
import type { Account } from "./account";
import { lockFile, type FileLock } from "./file-lock";
import { errorCode } from "../../support/system-error";

/** Claims a folder until this process ends, or returns undefined if another has it. */
export async function lockFolder(folder: string, account: Account): Promise<FileLock | undefined> {
  const file = await lockFile(path.join(folder, "lock"), account);
  if (!file || !["linux", "win32"].includes(process.platform)) return file;
  try {
    const name = await holdSocketName(folder);
    return { release: () => name.release().then(file.release) };
  } catch (error) {
    await file.release();
    if (errorCode(error) === "EADDRINUSE") return undefined;
    throw error;
  }
}

/** A name that is the same by any path to the folder, and differs for a copy of it. */
export async function folderIdentity(folder: string): Promise<string> {
  const { dev, ino } = await stat(folder, { bigint: true });
  return `aiwiki-${dev}-${ino}-data`;
}

/** The only claim that Windows has, and the only one that release 0.1.0 makes or heeds. */
async function holdSocketName(folder: string): Promise<FileLock> {
  const namespace = process.platform === "win32" ? "\\\\.\\pipe\\" : "\0";
  const holder = createServer((socket) => socket.destroy()).unref();
  await once(holder.listen(namespace + (await folderIdentity(folder))), "listening");
  return { release: () => new Promise((resolve) => holder.close(() => resolve())) };
}
