import { execFile } from "node:child_process";
import { chmod, chown, mkdir, readdir } from "node:fs/promises";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { lookAt, samplePhoto } from "@aiwiki/server/testing/sample-pictures";
import { temporaryFolder } from "@aiwiki/server/testing/temporary-folder";
import { expect, test } from "vitest";
import { ROOT } from "../scripts/run.mjs";
import { newDataDir, serve } from "./support/aiwiki-process";
import { IS_FULL_FORM } from "./support/form";
import { connectAgent, firstNode } from "./support/mcp-agent";
import { clientOf, createAgent, createOwnedWiki } from "./support/owned-wiki";

const IS_ROOT = process.getuid?.() === 0;
const ORDINARY_USER = { uid: 65_534, gid: 65_534 };
const INSTALL = ["install", "--prefer-offline", "--no-audit", "--no-fund"];

function npm(cwd, args) {
  // The npm that runs these tests exports its own project's folder and Vitest its NODE_ENV.
  const { npm_config_local_prefix: _, NODE_ENV: __, ...env } = process.env;
  return promisify(execFile)("npm", args, { cwd, env });
}

/** Writes over MCP, restarts, and reads it all back. */
async function doMainJob(launch) {
  const server = await serve(launch);
  const owned = await createOwnedWiki(server);
  const { token } = await createAgent(server, owned);
  const write = await connectAgent(server, token);
  const birds = firstNode(await write("add_node", { title: "Birds" }));
  const draft = firstNode(await write("add_node", { title: "Heron", body_md: "Tall." }));
  const heron = firstNode(await write("rewrite_node", { ...draft, body_md: "Wades in marshes." }));
  await write("move_node", { ...heron, parent_id: birds.node_id });
  // Long enough for a worker thread.
  const body_md = `${"Notes on waders. ".repeat(3000)}\n\n# Egret\n\nWhite.`;
  await write("add_node", { title: "Waders", body_md, split_headings: true });
  await expectDrawings(server, owned, write);
  expect(await server.stop()).toMatchObject({ status: 0 });

  const restarted = await serve(launch);
  const read = await connectAgent(restarted, token);
  expect(await read("search", { query: "marsh" })).toContain("Heron");
  expect(await read("search", { query: "white" })).toContain("Egret");
  expect(await read("read_outline", { node_id: birds.node_id })).toContain("Heron");
  await expectWebApp(restarted.url);
  await restarted.stop();
}

/** These load their libraries only when they are first needed. */
async function expectDrawings({ url }, { wiki_id, slug, rootId, token }, write) {
  await clientOf({ url }, token).call(endpoints.updateWiki, { wiki_id, visibility: "public" });
  const base64 = (await samplePhoto("jpeg")).toString("base64");
  const picture = (await write("attach_file", { name: "a.jpg", base64 })).split("\n").at(-1);
  const text = `${picture} $x^2$\n\n~~~mermaid\ngraph TD\nA --> B\n~~~\n\n~~~toml\na = "b"\n~~~`;
  await write("append_to_node", { node_id: rootId, text });
  const home = async () => (await fetch(`${url}/w/${slug}`)).text();
  await expect.poll(home, { timeout: 60_000 }).toMatch(/#Glyph-.*class="diagram".*class="code-s"/s);
  for (const address of [`${rootId}.png`, /files\/[^" ]*width=160/.exec(await home())[0]]) {
    const reply = await fetch(`${url}/w/${slug}/${address}`);
    expect((await lookAt(new Uint8Array(await reply.arrayBuffer()))).width).toBeGreaterThan(100);
  }
}

/** npm leaves some paths out of a package, so every built file is asked for. */
async function expectWebApp(url) {
  const built = path.join(ROOT, "packages/app/dist");
  expect(await (await fetch(`${url}/sign-up`)).text()).toContain("<script");
  const fonts = (await readdir(built, { recursive: true })).filter((file) => file.endsWith(".ttf"));
  expect(fonts).not.toEqual([]);
  const scripts = (await (await fetch(url)).text()).match(/(?<=<script src="\/)[^"]+/g);
  for (const file of [...fonts, ...scripts]) {
    const reply = await fetch(`${url}/${file}`);
    await reply.arrayBuffer();
    expect([file, reply.status]).toEqual([file, 200]);
    expect(reply.headers.get("content-type")).toMatch(/font|javascript/);
  }
}

test("the packed file installs globally, with no scripts, and does the main job", async () => {
  // Version managers install under a dot folder, which file servers tend to refuse.
  const prefix = path.join(await temporaryFolder(), ".node versions");
  await mkdir(prefix);
  await npm(ROOT, ["pack", "--pack-destination", prefix]);
  const [packed] = await readdir(prefix);
  await npm(prefix, [...INSTALL, "--global", "--prefix", prefix, "--ignore-scripts", packed]);
  const command = [process.execPath, path.join(prefix, "bin/aiwiki")];

  for (const AIWIKI_POSTGRES of ["", "bundled"]) {
    await doMainJob({ command, env: { AIWIKI_POSTGRES, AIWIKI_DATA_DIR: await newDataDir() } });
  }
  if (!IS_ROOT) return;

  // Like an install under /root, which the account that runs Postgres cannot enter.
  await chmod(prefix, 0o700);
  const env = { AIWIKI_POSTGRES: "bundled", AIWIKI_DATA_DIR: await newDataDir() };
  await doMainJob({ command, env });
  await chmod(prefix, 0o755);

  // An ordinary user's Node may be out of reach in the same way.
  const canRunNode = await promisify(execFile)(process.execPath, ["-v"], ORDINARY_USER).catch(
    () => false,
  );
  for (const AIWIKI_POSTGRES of canRunNode ? ["", "bundled"] : []) {
    const HOME = path.join(await temporaryFolder(), "home");
    await mkdir(HOME, { mode: 0o700 });
    await chown(HOME, ORDINARY_USER.uid, ORDINARY_USER.gid);
    await doMainJob({ command, account: ORDINARY_USER, cwd: HOME, env: { AIWIKI_POSTGRES, HOME } });
  }
});

// npm installs every development dependency and builds the app again, which takes minutes.
test.runIf(IS_FULL_FORM)(
  "the last commit installs from a git URL and does the main job",
  async () => {
    const project = await temporaryFolder();
    await npm(project, [...INSTALL, "--prefix", project, `git+${pathToFileURL(ROOT).href}`]);
    const command = [path.join(project, "node_modules/.bin/aiwiki")];
    await doMainJob({ command, env: { AIWIKI_DATA_DIR: await newDataDir() } });
  },
);
