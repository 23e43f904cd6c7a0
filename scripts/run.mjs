import { spawnSync } from "node:child_process";
import path from "node:path";

export const ROOT = path.resolve(import.meta.dirname, "..");

/**
 * Runs a program in the checkout and says whether it succeeded. Its output goes to stderr, which
 * keeps stdout for the command that the user asked for.
 * @param {string} program
 * @param {string[]} args
 * @param {NodeJS.ProcessEnv} [env]
 * @returns {boolean}
 */
export function run(program, args, env = {}) {
  const { status, signal } = spawnSync(program, args, {
    cwd: ROOT,
    stdio: ["ignore", 2, 2],
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env, ...env },
  });
  if (signal === "SIGINT") process.exit(130);
  return status === 0;
}

/**
 * Runs the npm that started this script, which on Windows is no program of its own.
 * @param {string[]} args
 * @param {NodeJS.ProcessEnv} [env]
 * @returns {boolean}
 */
export function npm(args, env) {
  const cli = process.env.npm_execpath;
  return cli ? run(process.execPath, [cli, ...args], env) : run("npm", args, env);
}

/**
 * @param {string} message
 * @returns {never}
 */
export function fail(message) {
  console.error(`error: ${message}`);
  process.exit(1);
}
