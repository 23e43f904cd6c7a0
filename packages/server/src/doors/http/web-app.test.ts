import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, expect, test } from "vitest";
import { serverForFile } from "../../testing/server-for-file";

const webDir = mkdtempSync(path.join(tmpdir(), "aiwiki-web-"));
afterAll(() => rmSync(webDir, { recursive: true }));
writeFileSync(path.join(webDir, "index.html"), "the app");
writeFileSync(path.join(webDir, "icon.svg"), "the icon");
const server = await serverForFile({ webDir });

test.each([
  ["/", "the app"],
  ["/wikis/a1/search?q=notes.txt", "the app"],
  ["/n/a1b2c3d4.", "the app"],
  ["/icon.svg", "the icon"],
])("%s is %s", async (address, text) => {
  expect(await (await fetch(server.url + address)).text()).toBe(text);
});

test.each(["/llms.txt", "/wikis/favicon.ico", "/.git/config", "/assets/gone"])(
  "%s is not found",
  async (address) => {
    const { status, headers } = await fetch(server.url + address);
    expect([status, headers.get("Cache-Control")]).toEqual([404, "no-store"]);
  },
);
