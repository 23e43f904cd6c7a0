// Runs every check, going on after a failure. Arguments pick steps by name.
import { existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { ensureBrowser } from "./browser.mjs";
import { ensureDependencies } from "./dependencies.mjs";
import { fail, npm } from "./run.mjs";

/** @typedef {{ passed: number, failed: number }} Tally */

/**
 * Each step says whether it passed. A test runner also writes a JSON report to the given path.
 * @type {Record<string, (report: string) => boolean | Promise<boolean>>}
 */
const STEPS = {
  format: () => npm(["exec", "--", "oxfmt", "--check"]),
  lint: () => npm(["exec", "--", "oxlint"]),
  types: () => script("typecheck"),
  unused: () => npm(["exec", "--", "knip", "--no-progress"]),
  unit: (report) => script("test:unit", vitestReport(report)),
  system: (report) => script("test:system", vitestReport(report)),
  browser: async (report) =>
    (await ensureBrowser()) &&
    script("build") &&
    script("test:e2e", ["--reporter=list,json"], { PLAYWRIGHT_JSON_OUTPUT_FILE: report }),
  native: (report) => appScript("test:native", ["--json", `--outputFile=${report}`]),
  "ios-bundle": (report) => exportFor("ios", `${report}.bundle`),
  "android-bundle": (report) => exportFor("android", `${report}.bundle`),
};

const chosen = process.argv.slice(2);
const unknown = chosen.find((name) => !Object.hasOwn(STEPS, name));
if (unknown) fail(`There is no step "${unknown}". Choose from: ${Object.keys(STEPS).join(", ")}.`);

ensureDependencies();
const scratch = mkdtempSync(path.join(tmpdir(), "aiwiki-checks-"));
process.on("exit", () => rmSync(scratch, { recursive: true, force: true }));

const total = { passed: 0, failed: 0 };
const summary = [];
for (const [name, step] of Object.entries(STEPS)) {
  if (chosen.length > 0 && !chosen.includes(name)) continue;
  console.log(`\n== ${name}`);
  const report = path.join(scratch, `${name}.json`);
  const startedAt = Date.now();
  const { passed, failed } = tally(await step(report), report);
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  summary.push(
    `${failed > 0 ? "FAIL" : "ok  "}  ${name} (${passed}/${passed + failed}, ${seconds} s)`,
  );
  total.passed += passed;
  total.failed += failed;
}
console.log(`\n${summary.join("\n")}\n\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;

/**
 * Counts a runner's tests, and any other step as one. A step that failed always counts a failure.
 * @param {boolean} succeeded
 * @param {string} report
 * @returns {Tally}
 */
function tally(succeeded, report) {
  if (!existsSync(report)) return { passed: Number(succeeded), failed: Number(!succeeded) };
  // Playwright reports `stats`; Vitest and Jest share the other two fields.
  const { stats, numPassedTests, numFailedTests } = JSON.parse(readFileSync(report, "utf8"));
  return {
    passed: stats ? stats.expected + stats.flaky : numPassedTests,
    failed: Math.max(stats ? stats.unexpected : numFailedTests, Number(!succeeded)),
  };
}

/**
 * @param {string} name
 * @param {string[]} [args]
 * @param {NodeJS.ProcessEnv} [env]
 * @returns {boolean}
 */
function script(name, args = [], env = {}) {
  return npm(["run", name, "--", ...args], env);
}

/**
 * @param {string} name
 * @param {string[]} args
 * @returns {boolean}
 */
function appScript(name, args) {
  return npm(["run", name, "-w", "packages/app", "--", ...args]);
}

/**
 * @param {string} report
 * @returns {string[]}
 */
function vitestReport(report) {
  return ["--reporter=default", "--reporter=json", `--outputFile.json=${report}`];
}

/**
 * Catches imports that only the web accepts. Hermes has no compiler for Linux on Arm.
 * @param {"ios" | "android"} platform
 * @param {string} folder
 * @returns {boolean}
 */
function exportFor(platform, folder) {
  const options = ["--platform", platform, "--no-bytecode", "--output-dir", folder];
  return npm(["exec", "-w", "packages/app", "--", "expo", "export", ...options]);
}
