import { randomBytes } from "node:crypto";
import { statfsSync, statSync } from "node:fs";
import { rm, writeFile } from "node:fs/promises";
import type { ClusterFolder } from "./cluster-folder";

// Postgres stops altogether when its log cannot grow, and needs room to start again. So writes are
// refused a little before the disk is full, and a file keeps room that is given back at that point.

const MEGABYTE = 1024 * 1024;
const LOG_SEGMENT_BYTES = 16 * MEGABYTE;
const RESERVE_BYTES = 2 * LOG_SEGMENT_BYTES;
const ROOM_FOR_WRITES = RESERVE_BYTES + LOG_SEGMENT_BYTES;

/** Counts the reserve as room, so that giving it back lets no more writes in. */
export function hasRoom(folder: ClusterFolder): boolean {
  const { blocks, bavail, bsize } = statfsSync(folder.root);
  // Some network file systems report no size at all.
  return blocks === 0 || bavail * bsize + reservedBytes(folder) >= ROOM_FOR_WRITES;
}

/** Never fails: a reserve that cannot be made or removed now is tried again at the next call. */
export async function tendReserve(folder: ClusterFolder): Promise<void> {
  try {
    const isWanted = hasRoom(folder);
    if (isWanted && reservedBytes(folder) === RESERVE_BYTES) return;
    await rm(folder.reserveFile, { force: true });
    if (isWanted) await writeFile(folder.reserveFile, filling(), { flag: "wx" });
  } catch {}
}

function reservedBytes(folder: ClusterFolder): number {
  return statSync(folder.reserveFile, { throwIfNoEntry: false })?.size ?? 0;
}

/** Random, because zeros take no room on a disk that compresses. */
function* filling(): Generator<Buffer> {
  for (let size = 0; size < RESERVE_BYTES; size += MEGABYTE) yield randomBytes(MEGABYTE);
}
