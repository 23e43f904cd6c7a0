import { execFileSync } from "node:child_process";
import { mkdirSync, mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { setupByClient } from "./setup-text";

const url = "https://wiki.example.com/mcp";
const headers = { Authorization: "Bearer secret" };

function setupOf(client, facts = {}) {
  return setupByClient({ url, token: "secret", slug: "notes", ...facts }).get(client);
}

/** A home of its own, where each client's command only notes its arguments. */
function newHome() {
  const home = mkdtempSync(path.join(tmpdir(), "aiwiki-home-"));
  onTestFinished(() => rmSync(home, { recursive: true }));
  const at = (file) => path.join(home, file.replace("~", ""));
  const commands = ["claude", "codex", "opencode"].map(
    (name) => `${name}() { (IFS='|'; echo "${name}|$*" >> ~/calls); }\n`,
  );
  return {
    at,
    read: (file) => readFileSync(at(file), "utf8"),
    paste(client, facts, variables) {
      const env = { HOME: home, PATH: process.env.PATH, ...variables };
      execFileSync("sh", ["-c", commands.join("") + setupOf(client, facts).text], { env });
    },
  };
}

test("Cursor and VS Code get JSON in their own shapes", () => {
  expect(JSON.parse(setupOf("Cursor").text)).toEqual({
    mcpServers: { "wiki-notes": { url, headers } },
  });
  expect(JSON.parse(setupOf("VS Code").text)).toEqual({
    servers: { "wiki-notes": { type: "http", url, headers } },
  });
});

test("Claude Code gets the wiki in every folder, in place of an earlier entry", () => {
  const home = newHome();
  home.paste("Claude Code");
  expect(home.read("calls").split("\n")).toEqual([
    "claude|mcp|remove|--scope|user|wiki-notes",
    `claude|mcp|add|--scope|user|--transport|http|wiki-notes|${url}|--header|Authorization: Bearer secret`,
    "",
  ]);
});

test("Codex keeps the token in its settings, after what is there and in place of an earlier entry", () => {
  const home = newHome();
  const { file, text } = setupOf("Codex").byHand;
  mkdirSync(home.at(".codex"));
  writeFileSync(home.at(file), 'model = "mine"');
  home.paste("Codex");
  expect(text).toBe(
    `[mcp_servers.wiki-notes]\nurl = "${url}"\nhttp_headers = { Authorization = "Bearer secret" }`,
  );
  expect(home.read(file)).toBe(`model = "mine"\n${text}\n`);
  expect(home.read("calls")).toBe("codex|mcp|remove|wiki-notes\n");
});

test("Codex's new settings go to CODEX_HOME, for their owner alone", () => {
  const home = newHome();
  home.paste("Codex", {}, { CODEX_HOME: home.at("my codex") });
  expect(statSync(home.at("my codex/config.toml")).mode & 0o777).toBe(0o600);
});

test("Gemini CLI gets an extension for each wiki, which a second paste replaces", () => {
  const home = newHome();
  home.paste("Gemini CLI", { token: "revoked" });
  home.paste("Gemini CLI");
  home.paste("Gemini CLI", { slug: "work" });
  for (const name of ["wiki-notes", "wiki-work"]) {
    expect(JSON.parse(home.read(`.gemini/extensions/${name}/gemini-extension.json`))).toEqual({
      name,
      version: "1.0.0",
      mcpServers: { [name]: { type: "http", url, headers } },
    });
  }
});

test("OpenCode's header is a key and a value", () => {
  const home = newHome();
  home.paste("OpenCode", { url: "http://[::1]:4280/mcp" });
  expect(home.read("calls")).toBe(
    "opencode|mcp|add|wiki-notes|--url|http://[::1]:4280/mcp|--header|Authorization=Bearer secret\n",
  );
});

test.each(["Claude Code", "Codex", "Gemini CLI", "OpenCode"])(
  "nothing that a server says runs in %s's command",
  (client) => {
    const home = newHome();
    const odd = `'"$(touch ~/ran)"'\`touch ~/ran\`;touch ~/ran;`;
    home.paste(client, { url: odd, token: odd, slug: odd });
    expect(() => home.read("ran")).toThrow("ENOENT");
  },
);

test("Claude Desktop's bridge is allowed plain HTTP only for a plain HTTP server", () => {
  const bridge = (address) =>
    JSON.parse(setupOf("Claude Desktop", { url: address }).text).mcpServers["wiki-notes"];
  expect(bridge(url).env).toEqual({ AUTH: "Bearer secret" });
  expect(bridge(url).args).not.toContain("--allow-http");
  expect(bridge("http://nas:4280/mcp").args).toContain("--allow-http");
});
