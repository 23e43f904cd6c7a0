import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { serverForFile } from "@aiwiki/server/testing/server-for-file";
import { temporaryFolder } from "@aiwiki/server/testing/temporary-folder";
import { createTestWiki } from "@aiwiki/server/testing/test-wiki";
import JSZip from "jszip";
import { expect, test, vi } from "vitest";
import { exportCommand } from "./export";
import { importCommand } from "./import";

const server = await serverForFile();

/** Runs a command, and gives the lines that it printed. */
async function run(command, token, ...args) {
  const log = vi.spyOn(console, "log").mockImplementation(() => {});
  try {
    await command().parseAsync(["--server", `${server.url}/mcp`, "--token", token, ...args], {
      from: "user",
    });
    return log.mock.calls.flat();
  } finally {
    log.mockRestore();
  }
}

test("import names what it skips, and export writes the zip without replacing a file", async () => {
  const wiki = await createTestWiki(server, { slug: "notes" });
  const inbox = await wiki.add("Inbox");
  const { token } = await wiki.createToken();
  const folder = await temporaryFolder();
  await writeFile(path.join(folder, "plan.md"), "# Plan\n\n## Goals\n");
  await writeFile(path.join(folder, "photo.png"), "");

  expect(
    (await run(importCommand, token, folder, "--under", inbox.slice(0, 8))).slice(0, 2),
  ).toEqual([
    "Skipped photo.png: not markdown, and no page shows or links it",
    "Imported 1 file into notes: 2 nodes added, 0 links, 0 attachments, 1 skipped.",
  ]);
  const file = path.join(folder, "notes.zip");
  await run(exportCommand, token, file);
  const zip = await JSZip.loadAsync(await readFile(file));
  expect(Object.keys(zip.files).at(-1)).toBe("Field Notes/Inbox/Plan/Goals.md");
  await expect(run(exportCommand, token, file)).rejects.toThrow("add --force");
});

test("a missing or wrong token, or one that reaches two wikis, is explained", async () => {
  const { owner } = await createTestWiki(server, { slug: "one" });
  await createTestWiki(server, { slug: "two" }, owner);
  const file = path.join(await temporaryFolder(), "wiki.zip");

  await expect(run(exportCommand, "", file)).rejects.toThrow("Agent connections");
  await expect(run(exportCommand, "wrong", file)).rejects.toMatchObject({ name: "SetupError" });
  await expect(run(exportCommand, owner.token, file)).rejects.toThrow("Choose a wiki with --wiki");
  expect(await run(exportCommand, owner.token, file, "--wiki", "two")).toEqual([
    `Saved 1 markdown file from two in ${file}.`,
  ]);
});
