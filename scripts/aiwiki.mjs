// Runs the `aiwiki` command from a checkout, after installing and building what it needs.
import { pathToFileURL } from "node:url";
import { ensureDependencies } from "./dependencies.mjs";
import { COMMAND_FILE, ensureCommand, ensureWebApp } from "./targets.mjs";

ensureDependencies();
await ensureCommand();
if (process.argv[2] === "serve" && !process.argv.includes("--help")) await ensureWebApp();

// npm runs scripts in the root, but paths in arguments mean the folder where they were typed.
process.chdir(process.env.INIT_CWD ?? ".");
await import(pathToFileURL(COMMAND_FILE).href);
