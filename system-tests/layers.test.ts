import { spawnSync } from "node:child_process";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { temporaryFolder } from "@aiwiki/server/testing/temporary-folder";
import { expect, test } from "vitest";
import { ROOT } from "../scripts/run.mjs";

const LAYERS = [["doors/api", "doors/mcp"], ["tree"], ["tree/shapes", "version"]];
const SOURCES = {
  "doors/api/down.ts": 'import "../../tree/page"; import "./route"; import "zod";',
  "doors/api/sideways.ts": 'import type { Tool } from "../mcp/tool";',
  "doors/api/raw-sql.ts": 'import { sql } from "kysely";',
  "doors/api/built-sql.ts": 'context.db.selectFrom("nodes");',
  "tree/down.web.ts": 'export * from "./shapes/node"; import "@/version";',
  "tree/up.ts": 'export { route } from "@/doors/api/route";',
  "tree/shapes/up-late.ts": 'await import("../page");',
  "tree/up-by-name.ts": 'import "@aiwiki/one/doors/api/route";',
  "tree/to-unlisted.ts": 'import "../treetops/nest";',
  "unlisted/any.ts": 'import "../version";',
};

test("the lint rules refuse SQL in a door, and imports that go up, sideways or past the table", async () => {
  const folder = await temporaryFolder();
  const config = {
    jsPlugins: [path.join(ROOT, "scripts/lint/layers.mjs")],
    categories: { correctness: "off" },
    rules: { "layers/direction": "error", "layers/no-sql": "error" },
  };
  const files = {
    ".oxlintrc.json": JSON.stringify(config),
    "packages/one/layers.json": JSON.stringify(LAYERS),
    ...Object.fromEntries(
      Object.entries(SOURCES).map(([file, text]) => [`packages/one/src/${file}`, text]),
    ),
  };
  for (const [file, text] of Object.entries(files)) {
    await mkdir(path.dirname(path.join(folder, file)), { recursive: true });
    await writeFile(path.join(folder, file), text);
  }
  const oxlint = path.join(ROOT, "node_modules/oxlint/bin/oxlint");
  const { stdout } = spawnSync(process.execPath, [oxlint, "--format=json"], { cwd: folder });
  const faulty = JSON.parse(stdout).diagnostics.map(({ filename }) =>
    path.basename(filename, ".ts"),
  );
  expect(faulty.sort()).toEqual([
    "any",
    "built-sql",
    "raw-sql",
    "sideways",
    "to-unlisted",
    "up",
    "up-by-name",
    "up-late",
  ]);
});
