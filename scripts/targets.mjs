import { readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { fail, npm, ROOT } from "./run.mjs";
import { whenStale } from "./when-stale.mjs";

export const COMMAND_FILE = path.join(ROOT, "packages/cli/dist/aiwiki.mjs");

const COMMON_SOURCES = [
  "package.json",
  "package-lock.json",
  "packages/protocol",
  "packages/client",
];

/** The bundled CommonJS packages still `require` Node's own modules. */
const REQUIRE_SHIM = `import { createRequire as createBundleRequire } from "node:module";
const require = createBundleRequire(import.meta.url);`;

/** @satisfies {import("esbuild").BuildOptions} */
const BUNDLING = {
  absWorkingDir: ROOT,
  outExtension: { ".js": ".mjs" },
  bundle: true,
  // fontkit and piscina read files of their own packages, and sharp is native.
  external: ["fontkit", "piscina", "sharp"],
  platform: "node",
  format: "esm",
  target: "node20.19",
  banner: { js: REQUIRE_SHIM },
  define: { "process.env.NODE_ENV": '"production"' },
  legalComments: "none",
  metafile: true,
};

/**
 * Bundles the command line and the server, libraries included, into one file, and their threads beside it.
 * @returns {Promise<void>}
 */
export function ensureCommand() {
  const sources = [...COMMON_SOURCES, "packages/server", "packages/cli", "scripts/targets.mjs"];
  return whenStale({ output: COMMAND_FILE, sources }, async () => {
    // Imported late, because this file is loaded before anything is installed.
    const { build } = await import("esbuild");
    const folder = path.dirname(COMMAND_FILE);
    rmSync(path.join(folder, "drawing"), { recursive: true, force: true });
    const results = await Promise.all([
      build({
        ...BUNDLING,
        entryPoints: {
          aiwiki: "packages/cli/src/main.ts",
          worker: "packages/server/src/worker.ts",
        },
        outdir: folder,
      }),
      // In pieces, so that a thread loads only the grammars and libraries that it needs.
      build({
        ...BUNDLING,
        entryPoints: ["packages/server/src/features/drawings/thread.ts"],
        outdir: path.join(folder, "drawing"),
        splitting: true,
      }),
    ]).catch(() => fail("The server did not build. Fix what esbuild reports above."));
    const bundled = results.flatMap(({ metafile }) => Object.keys(metafile.inputs));
    writeFileSync(path.join(folder, "third-party-licences.txt"), licencesOf(bundled));
  });
}

/** @returns {Promise<void>} */
export function ensureWebApp() {
  const target = {
    output: path.join(ROOT, "packages/app/dist/index.html"),
    sources: [...COMMON_SOURCES, "packages/app"],
    settings: Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_")),
  };
  return whenStale(target, () => {
    console.error("Building the web app. This takes about a minute.");
    if (!npm(["run", "build:web", "-w", "packages/app"], { npm_config_global: "false" })) {
      fail("The web app did not build. Fix what Expo reports above.");
    }
  });
}

/**
 * @param {string[]} bundledFiles
 * @returns {string}
 */
function licencesOf(bundledFiles) {
  const folders = bundledFiles.flatMap(
    (file) => /^.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(file) ?? [],
  );
  return [...new Set(folders)]
    .sort()
    .map((folder) => {
      const location = path.join(ROOT, folder);
      const { name, version, license } = JSON.parse(
        readFileSync(path.join(location, "package.json"), "utf8"),
      );
      const texts = readdirSync(location)
        .filter((file) => /^(licen[cs]e|notice)/i.test(file))
        .map((file) => readFileSync(path.join(location, file), "utf8"));
      return [`== ${name} ${version} (${license})`, ...texts].join("\n\n");
    })
    .join("\n\n");
}
