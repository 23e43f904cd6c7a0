import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { fail, npm, ROOT } from "./run.mjs";

/** @typedef {Record<string, { version?: string, optional?: boolean }>} LockedPackages */

/**
 * Installs the lockfile's packages unless they are all there.
 * @returns {void}
 */
export function ensureDependencies() {
  // npm records what it installed, and does so last: an interrupted install has no record.
  const installed = readLockfile("node_modules/.package-lock.json");
  const isCurrent = Object.entries(readLockfile("package-lock.json")).every(([place, wanted]) => {
    if (!place.includes("node_modules/")) return true;
    return installed[place] ? installed[place].version === wanted.version : wanted.optional;
  });
  if (isCurrent) return;

  console.error("Installing dependencies. This takes a minute or two.");
  if (!npm(["ci", "--include=dev", "--global=false", "--no-audit", "--no-fund"])) {
    fail("npm could not install the dependencies. Fix what it reports above, then try again.");
  }
}

/**
 * @param {string} file
 * @returns {LockedPackages}
 */
function readLockfile(file) {
  const location = path.join(ROOT, file);
  return existsSync(location) ? JSON.parse(readFileSync(location, "utf8")).packages : {};
}
