import { ensureDependencies } from "./dependencies.mjs";
import { ensureCommand, ensureWebApp } from "./targets.mjs";

ensureDependencies();
await ensureCommand();
if (!process.argv.includes("--no-web")) await ensureWebApp();
