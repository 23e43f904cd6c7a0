// `prepare` is the only script that an install from git runs, so the package is built here. npm
// also runs it after every install inside a checkout, where nobody is waiting for a build.
import { realpathSync } from "node:fs";
import path from "node:path";
import { ROOT } from "./run.mjs";

const isPacking = ["pack", "publish"].includes(process.env.npm_command ?? "");
const startedIn = realpathSync(process.env.INIT_CWD ?? ROOT);
const isInCheckout = `${startedIn}${path.sep}`.startsWith(`${ROOT}${path.sep}`);

if (isPacking || !isInCheckout) await import("./build.mjs");
