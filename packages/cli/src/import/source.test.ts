import { symlink } from "node:fs/promises";
import path from "node:path";
import { folderOf } from "@aiwiki/server/testing/temporary-folder";
import iconv from "iconv-lite";
import JSZip from "jszip";
import { expect, test } from "vitest";
import { planImport } from "./plan";
import { readSource } from "./source";

const CLEAN = {
  "Reunião.md": "# Reunião\n\nVer [[Ação]].\n\n## Decisões\n\n- Uma\n",
  "Notas/Ação.md": "Feita na [reunião](../Reunião.md#decisões).\n",
};

/** With `encoding`, the zip does not say how its names are written. */
async function zipOf(files, encoding) {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(files)) {
    // jszip adds a UTF-8 copy of any name that is not ASCII, so it is given an escaped one.
    zip.file(encoding ? encodeURI(name) : name, content);
  }
  const encodeFileName = encoding && ((name) => iconv.encode(decodeURI(name), encoding));
  const bytes = await zip.generateAsync({
    type: "nodebuffer",
    compression: "DEFLATE",
    encodeFileName,
  });
  return path.join(await folderOf({ "notes.zip": bytes }), "notes.zip");
}

function changed(rename, rewrite = (text) => text) {
  return Object.fromEntries(
    Object.entries(CLEAN).map(([name, text]) => [rename(name), rewrite(text)]),
  );
}

async function treeOf(location) {
  return planImport(await readSource(location))
    .pages.flatMap(({ nodes }) => nodes)
    .map(({ depth, title, body, links }) => ({
      depth,
      title,
      body,
      links: links.map((link) => link.target.title),
    }));
}

const same = (text) => text;
const decomposed = (text) => text.normalize("NFD");

test.each([
  ["a BOM", () => folderOf(changed(same, (text) => `\uFEFF${text}`))],
  ["CRLF", () => folderOf(changed(same, (text) => text.replaceAll("\n", "\r\n")))],
  ["no final newline", () => folderOf(changed(same, (text) => text.trimEnd()))],
  ["decomposed accents", () => folderOf(changed(decomposed, decomposed))],
  [".MD", () => folderOf(changed((name) => name.replace(".md", ".MD")))],
  [".markdown", () => folderOf(changed((name) => name.replace(".md", ".markdown")))],
  ["a plain zip", () => zipOf(CLEAN)],
  [
    "a zip from macOS",
    () =>
      zipOf(
        {
          "__MACOSX/n/._Reunião.md": "\0",
          "n/.DS_Store": "\0",
          ...changed((name) => `n/${decomposed(name)}`),
        },
        "utf8",
      ),
  ],
  [
    "a zip from Windows",
    () =>
      zipOf(
        changed((name) => `n/${name}`.replaceAll("/", "\\")),
        "cp850",
      ),
  ],
])("files with %s give the same tree as clean ones", async (_, save) => {
  const clean = await treeOf(await folderOf(CLEAN));
  expect(clean.flatMap(({ links }) => links)).toEqual(["Decisões", "Ação"]);
  expect(await treeOf(await save())).toEqual(clean);
});

test.each([folderOf, zipOf])("names each file that it skips, and why (%#)", async (save) => {
  const { files, localFiles, skipped, isVault } = await readSource(
    await save({
      "..md": "The dot command",
      ".obsidian/app.json": "{}",
      ".obsidian/notes.md": "",
      "huge.md": "x".repeat(3_000_000),
      "latin.md": Buffer.from("ação", "latin1"),
      "node_modules/x/README.md": "",
      "photo.png": "",
      "wide.md": Buffer.from("text", "utf16le"),
    }),
  );
  expect(files.map((file) => file.path)).toEqual(["..md"]);
  expect(localFiles.map((file) => file.path)).toEqual(["photo.png"]);
  expect(isVault).toBe(true);
  expect(skipped.map((file) => `${file.path}: ${file.reason}`)).toEqual([
    ".obsidian/: hidden",
    "huge.md: over 2097152 bytes; split it",
    "latin.md: not UTF-8 text; save it as UTF-8",
    "node_modules/: made by a tool",
    "wide.md: holds NUL bytes; save it as UTF-8 without them",
  ]);
});

test("does not follow a symbolic link out of the folder", async () => {
  const folder = await folderOf({ "private.txt": "secret", "notes/a.md": "" });
  await symlink("../private.txt", path.join(folder, "notes/b.md"));
  const { files, skipped } = await readSource(path.join(folder, "notes"));
  expect(files).toEqual([{ path: "a.md", text: "" }]);
  expect(skipped).toMatchObject([{ path: "b.md" }]);
});

test("a missing path and a broken zip are named", async () => {
  const folder = await folderOf({ "broken.zip": "not a zip" });
  for (const name of ["broken.zip", "missing"]) {
    await expect(readSource(path.join(folder, name))).rejects.toThrow(
      `Cannot read ${path.join(folder, name)}`,
    );
  }
});
