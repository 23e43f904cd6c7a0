import { createHash } from "node:crypto";
import * as fs from "node:fs";
import path from "node:path";
import { ROOT } from "./run.mjs";

const STAMPS = path.join(ROOT, "node_modules/.cache/aiwiki");
const NOT_SOURCE = /^\.|^(node_modules|dist|android|ios)$|\.test\.tsx?$/;

/**
 * @typedef {object} Target
 * @property {string} output A file that the build writes.
 * @property {string[]} sources Files and folders, from the root.
 * @property {unknown} [settings] Anything else that the output depends on.
 */

/**
 * Builds a target if it is missing or its sources' content has changed. Dates are no guide: a
 * checkout or a copy changes them.
 * @param {Target} target
 * @param {() => void | Promise<void>} build
 * @returns {Promise<void>}
 */
export async function whenStale({ output, sources, settings }, build) {
  const hash = createHash("sha256").update(JSON.stringify([settings]));
  for (const file of sources.flatMap(filesUnder)) {
    hash.update(`\0${file}\0`).update(fs.readFileSync(path.join(ROOT, file)));
  }
  const digest = hash.digest("hex");
  const stamp = path.join(STAMPS, `${path.basename(output)}.sha256`);
  const isFresh =
    fs.existsSync(output) && fs.existsSync(stamp) && fs.readFileSync(stamp, "utf8") === digest;
  if (isFresh) return;

  fs.rmSync(stamp, { force: true });
  await build();
  fs.mkdirSync(STAMPS, { recursive: true });
  fs.writeFileSync(stamp, digest);
}

/**
 * @param {string} source
 * @returns {string[]}
 */
function filesUnder(source) {
  const location = path.join(ROOT, source);
  if (!fs.statSync(location).isDirectory()) return [source];
  const names = fs.readdirSync(location).filter((name) => !NOT_SOURCE.test(name));
  return names.sort().flatMap((name) => filesUnder(path.join(source, name)));
}
