import { execFileSync } from "node:child_process";
import { lstat, readdir, readFile, symlink, writeFile } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { expect, test } from "vitest";
import { temporaryFolder } from "../testing/temporary-folder";
import { writeWholeFile } from "./whole-file";

const writeText = (file, text) => writeWholeFile(file, 0o600, (output) => pipeline([text], output));

test("a failure leaves the earlier file as it was, and nothing beside it", async () => {
  const folder = await temporaryFolder();
  const file = path.join(folder, "kept");
  await writeFile(file, "earlier");
  function* failing() {
    yield "half";
    throw new Error("broke off");
  }
  await expect(writeWholeFile(file, 0o600, (output) => pipeline(failing, output))).rejects.toThrow(
    "broke off",
  );
  expect([await readdir(folder), await readFile(file, "utf8")]).toEqual([["kept"], "earlier"]);
});

test("writes through a link and into a pipe, and replaces neither", async () => {
  const folder = await temporaryFolder();
  const [file, link, pipe] = ["file", "link", "pipe"].map((name) => path.join(folder, name));
  await writeFile(file, "earlier");
  await symlink(file, link);
  await writeText(link, "later");
  expect(await readFile(file, "utf8")).toBe("later");

  execFileSync("mkfifo", [pipe]);
  const [received] = await Promise.all([readFile(pipe, "utf8"), writeText(pipe, "piped")]);
  expect([received, (await lstat(pipe)).isFIFO()]).toEqual(["piped", true]);
});
