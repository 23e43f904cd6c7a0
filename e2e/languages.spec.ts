import { consentRequestAt, ManualClient } from "@aiwiki/server/testing/oauth-client";
import { expect } from "@playwright/test";
import { SMALL_PHONE } from "./devices";
import { pageOf, test } from "./fixtures";
import { button, sheet } from "./steps";
import { foreignLabels, namespaces, overflowingText } from "./wording";

/** Names that are the same in every language. */
const NAMES = [
  "AI Editable Wiki",
  "English",
  "Español",
  "Português (Brasil)",
  "Claude Code",
  "Claude Desktop",
  "Claude",
  "Cursor",
  "VS Code",
  "Codex",
  "claude.ai",
  "ChatGPT",
  "Gemini CLI",
  "OpenCode",
  "YOUR_TOKEN",
  "wiki.example.com",
  "assistant.example",
];
const CONTENT = ["Field Notes", "Atlas", "Orion", "Vega", "Lorem ipsum", "Dolor sit"];

for (const language of ["pt-BR", "es"]) {
  const say = Object.fromEntries(
    Object.entries(namespaces).map(([name, strings]) => [name, strings[language]]),
  );

  /** Gives a function that checks whatever is on screen, once it has loaded. */
  function inspector(page, given) {
    return async (name) => {
      await expect(page.getByRole("main").filter({ visible: true })).toBeVisible();
      await expect(page.getByRole("progressbar").filter({ visible: true })).toHaveCount(0);
      const foreign = await foreignLabels(page, language, [...given, ...NAMES, ...CONTENT]);
      expect.soft(foreign, `labels on ${name}`).toEqual([]);
      expect.soft(await overflowingText(page), `overflow on ${name}`).toEqual([]);
    };
  }

  test.describe(`in ${language} on a small phone`, () => {
    test.use({ locale: language, viewport: SMALL_PHONE });

    test("the screens of a wiki's pages are translated and fit", async ({ page, wiki, agent }) => {
      const inspect = inspector(page, [wiki.owner.user.handle]);
      const atlas = await wiki.add("Atlas", { body_md: "Lorem ipsum" });
      await wiki.add("Orion", { parent_id: atlas, body_md: `[[node:${atlas}]]` });
      await wiki.change({ op: "delete", node_id: await wiki.add("Vega"), expected_version: 1 });
      await agent.call("rewrite_node", {
        node_id: atlas,
        expected_version: 1,
        body_md: "Dolor sit",
      });
      await agent.call("append_to_node", { node_id: wiki.rootId, text: "Lorem ipsum" });
      const tree = `/wikis/${wiki.id}`;
      const screens = {
        Page: pageOf(wiki, atlas),
        History: `${pageOf(wiki, atlas)}/history`,
        Version: `${pageOf(wiki, atlas)}/history/1`,
        Review: `${tree}/review`,
        "Recent changes": `${tree}/changes`,
        "Deleted pages": `${tree}/deleted`,
        "Edit source": `${pageOf(wiki, atlas)}/edit`,
      };
      for (const [name, address] of Object.entries(screens)) {
        await page.goto(address);
        await inspect(name);
      }
      await page.getByLabel(say.editor.body, { exact: true }).fill("Lorem ipsum");
      await agent.call("rewrite_node", { node_id: atlas, expected_version: 2, body_md: "Vega" });
      await button(page, say.common.save).click();
      await expect(button(page, say.editor.keepMine)).toBeVisible();
      await inspect("Conflict");

      await page.goto(`${tree}/review`);
      await button(page, say.erase.heading).first().click();
      await expect(button(page, say.erase.find)).toBeVisible();
      await inspect("Erase text");
      await button(page, say.erase.find).click();
      await expect(page.getByText(say.erase.changeIt)).toBeVisible();
      await inspect("Erasing");

      await page.goto(`${tree}/search`);
      await inspect("Search");
      await page.getByPlaceholder(say.search.placeholder).fill("Atlas");
      await expect(page.getByText(say.search.groups.title)).toBeVisible();
      await inspect("Search results");

      for (const action of ["addPage", "rename", "move", "lock", "delete"]) {
        await page.goto(tree);
        await button(page, say.common.actionsFor.replace("{{name}}", "Atlas")).click();
        await inspect("Tree");
        await page.getByRole("menuitem", { name: say.nodeActions[action] }).click();
        await expect(sheet(page).getByRole("heading").first()).toBeVisible();
        await inspect(action);
      }
    });

    test("the screens around a wiki are translated and fit", async ({ page, server, wiki }) => {
      const editor = await wiki.addMember("editor");
      const client = await ManualClient.register(server.url, { client_name: "Claude" });
      const request = await consentRequestAt(client.authorizationUrl());
      const inspect = inspector(page, [
        wiki.owner.user.handle,
        editor.user.handle,
        wiki.wiki.slug,
        server.url,
        server.signUpCode,
      ]);
      async function visit(name, address, press) {
        await page.goto(address);
        await inspect(name);
        if (press === undefined) return;
        await page.getByRole("button", { name: press }).click();
        await expect(sheet(page)).toBeVisible();
        await inspect(`${name} sheet`);
      }
      const tree = `/wikis/${wiki.id}`;
      await visit("Wiki list", "/");
      await visit("Create wiki", "/new");
      await visit("Empty tree", tree, say.screens.wikiMenu.replace("{{title}}", "Field Notes"));
      await visit("Edit wiki", `${tree}/edit`, say.wikis.delete);
      await visit("Agent connections", `${tree}/connections`, say.connections.new);
      await page.getByLabel(say.connections.name).fill("Claude");
      await button(page, say.connections.create).click();
      await expect(button(page, say.connections.done)).toBeVisible();
      await inspect("Token");
      await page.getByRole("radio", { name: "ChatGPT" }).click();
      await inspect("Chat assistant");
      await visit("Members", `${tree}/members`, say.members.add);
      await page.getByLabel(say.account.handle).fill("Vega");
      await button(sheet(page), say.members.addConfirm).click();
      await expect(page.getByText(say.members.invite)).toBeVisible();
      await inspect("Unknown handle");
      await visit("Member", `${tree}/members`, editor.user.handle);
      await wiki.addMember("owner");
      await page.goto(tree);
      await button(page, say.screens.wikiMenu.replace("{{title}}", "Field Notes")).click();
      await page.getByRole("menuitem", { name: say.members.leave }).click();
      await expect(page.getByText(say.members.ending)).toBeVisible();
      await inspect("Leave wiki");
      await visit("Check wiki", `${tree}/check`);
      await visit("Export", `${tree}/export`);
      await visit("Settings", "/settings", say.settings.changePassword);
      await visit("Connect an agent", `/connect?request=${encodeURIComponent(request)}`);
      await visit("Not found", "/nowhere");

      server.switches.unauthorized = true;
      await page.goto("/");
      await expect(button(page, say.account.signIn)).toBeVisible();
      await inspect("Sign in");
      await visit("Create account", "/sign-up");
      await page.getByRole("radio", { name: say.account.custom }).click();
      await button(page, say.account.signUp).click();
      await expect(page.getByRole("alert")).toHaveCount(2);
      await inspect("Create account refused");
    });
  });
}

test("the walk notices English labels and text that overflows", async ({ page }) => {
  await page.goto("/");
  await expect(button(page, "Create your first wiki")).toBeVisible();
  expect(await foreignLabels(page, "es", [])).toContain("Create your first wiki");
  await page.addStyleTag({
    content: ".words { width: 20px; overflow-wrap: normal !important }",
  });
  expect(await overflowingText(page)).not.toEqual([]);
});
