import { FAKE_KEY } from "@aiwiki/server/testing/workbench";
import { expect } from "@playwright/test";
import { expectAccessible, pageOf, test } from "./fixtures";
import { button, chooseFromMenu, chooseFromWikiMenu, loseNextReply, sheet, shown } from "./steps";

const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

test("a lock shows on the page and in the tree, holds the agent off, and can be lifted", async ({
  page,
  wiki,
  agent,
}) => {
  const rules = await wiki.add("Rules");
  const node_id = await wiki.add("Payments", { parent_id: rules });
  await page.goto(pageOf(wiki, rules));
  await button(page, "More actions").click();
  await page.getByRole("menuitem", { name: "Lock against agents" }).click();
  await page.getByRole("radio", { name: "Lock it with all its subpages" }).click();
  await expectAccessible(page);
  await button(sheet(page), "Save").click();
  await expect(shown(page, "Locked against agents")).toBeVisible();
  await expect(agent.call("append_to_node", { node_id, text: "x" })).rejects.toThrow("node_locked");

  await page.goto(`/wikis/${wiki.id}`);
  await expect(page.getByLabel("Locked against agents").first()).toBeVisible();
  await chooseFromMenu(page, "Rules", "Lock against agents");
  await page.getByRole("radio", { name: "No lock" }).click();
  await button(sheet(page), "Save").click();
  await expect(page.getByLabel("Locked against agents")).toHaveCount(0);
  expect(await agent.call("append_to_node", { node_id, text: "x" })).toContain("appended");
});

test("a pasted key leads Review, and erasing it there reaches another device's stored pages", async ({
  page,
  wiki,
  agent,
  openDevice,
}) => {
  await agent.call("delete_node", { node_id: await wiki.add("Gone"), expected_version: 1 });
  const { id } = await wiki.read(
    await agent.add("Setup", { body_md: `Use ${FAKE_KEY} to deploy` }),
  );
  const other = await openDevice();
  await other.goto(pageOf(wiki, id));
  await expect.poll(() => stored(other)).toContain(FAKE_KEY);
  await other.goto("/settings");

  await page.goto(`/wikis/${wiki.id}/review`);
  await expect(page.getByTestId("review-page")).toHaveText([
    /Setup.*looks like a credential/,
    /Gone/,
  ]);
  await button(page, "Erase").click();
  await expect(page.getByLabel("Text to erase")).toHaveValue(FAKE_KEY);
  await button(sheet(page), "Find it").click();
  await expect(sheet(page)).toContainText(/cannot be undone.*change it too.*1 page.*Setup/);
  await expectAccessible(page);
  await loseNextReply(page, /\/erase$/);
  await button(sheet(page), "Erase").click();
  await button(page, "Retry").click();
  await expect(shown(page, "The text is erased")).toBeVisible();
  await expect(page.getByTestId("review-page")).toHaveText([/Gone/, /Setup/]);
  expect((await wiki.read(id)).body_md).toBe("Use [erased] to deploy");

  await other.goto("/");
  await expect.poll(() => stored(other)).not.toContain(FAKE_KEY);
  await other.goto(`/wikis/${wiki.id}/changes`);
  await expect(other.getByTestId("run").first()).toContainText("Erased a text from 1 place");
});

test("a selection is erased from the page's menu, and a text that stands nowhere says so", async ({
  page,
  wiki,
}) => {
  const id = await wiki.add("Door", { body_md: "The code is `hunter22`." });
  await page.goto(pageOf(wiki, id));
  await expect.poll(() => stored(page)).toContain("hunter22");
  await page.getByText("hunter22", { exact: true }).dblclick();
  await button(page, "More actions").click();
  await page.getByRole("menuitem", { name: "Erase text" }).click();
  await expect(page.getByLabel("Text to erase")).toHaveValue("hunter22");
  await button(sheet(page), "Find it").click();
  await button(page, "Erase").click();
  await expect(shown(page, "[erased]")).toBeVisible();
  await expect.poll(() => stored(page)).not.toContain("hunter22");

  await page.goto(`/wikis/${wiki.id}`);
  await chooseFromWikiMenu(page, "Erase text");
  for (const [text, refusal] of [
    ["hun", "at least 4"],
    ["hunter22", "doesn't hold"],
  ]) {
    await page.getByLabel("Text to erase").fill(text);
    await button(sheet(page), "Find it").click();
    await expect(sheet(page).getByRole("alert")).toContainText(refusal);
  }
});

test("a person who saves a key is told so", async ({ page, wiki }) => {
  await page.goto(`${pageOf(wiki, wiki.rootId)}/edit`);
  await page.getByRole("textbox").last().fill(FAKE_KEY);
  await button(page, "Save").click();
  await expect(shown(page, "looks like a credential")).toBeVisible();
});
