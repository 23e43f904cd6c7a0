import { TEST_PASSWORD } from "@aiwiki/server/testing/test-wiki";
import { expect } from "@playwright/test";
import { DESKTOP } from "./devices";
import { edit, save, source } from "./editor-steps";
import { expectAccessible, pageOf, test } from "./fixtures";
import { button, holdRequest, loseNextReply, sheet, shown } from "./steps";

function rewrite(agent, node_id, expected_version, body_md) {
  return agent.call("rewrite_node", { node_id, expected_version, body_md });
}

test("acceptance check 3: backlinks appear", async ({ wiki, agent, openDevice }) => {
  const a = await agent.add("Alpha", { body_md: "See " });
  const b = await wiki.add("Bravo");
  const page = await openDevice(await wiki.addMember("editor"));
  await edit(page, wiki, a, `See [[node:${b}]]`);
  await save(page);
  await page.getByRole("main").getByRole("link", { name: "Bravo" }).click();
  await expect(shown(page, "Linked from")).toBeVisible();
  await expect(page.getByRole("main").getByRole("link", { name: /^Alpha/ })).toBeVisible();
});

test("Insert link labels the selected words, and the preview shows it", async ({ page, wiki }) => {
  const b = await wiki.add("Retention policy");
  const a = await wiki.add("A", { body_md: "retention matters" });
  await edit(page, wiki, a);
  await expectAccessible(page);
  await source(page).press("Control+Home");
  for (const _ of "retention") await page.keyboard.press("Shift+ArrowRight");
  await button(page, "Insert link").click();
  await expect(sheet(page).getByRole("button", { name: /Retention policy/ })).toBeVisible();
  await expectAccessible(page);
  await sheet(page)
    .getByRole("button", { name: /Retention policy/ })
    .click();
  await expect(source(page)).toBeFocused();
  await page.keyboard.type(" really");
  await expect(source(page)).toHaveValue(`[[node:${b}|retention]] really matters`);

  await page.getByRole("radio", { name: "Preview" }).click();
  await expect(page.getByRole("link", { name: "retention", exact: true })).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press("Control+s");
  await expect.poll(async () => (await wiki.read(b)).backlinks).toEqual([{ id: a, title: "A" }]);
});

test("acceptance check 5: conflict on save", async ({ page, wiki, agent, openDevice }) => {
  const b = await wiki.add("B");
  for (const version of [1, 2, 3]) await rewrite(agent, b, version, `Keep logs ${version} days`);
  const second = await openDevice();
  await edit(page, wiki, b);
  await edit(second, wiki, b);
  await source(page).fill("Keep logs thirty days");
  await save(page);
  await source(second).fill("Keep logs ninety days");
  await button(second, "Save").click();

  const theirs = second.getByRole("group", { name: "Current text, version 5" });
  await expect(theirs.getByTestId("removed-words")).toHaveText("thirty");
  await expect(
    second.getByRole("group", { name: "Your text" }).getByTestId("added-words"),
  ).toHaveText("ninety");
  expect(await wiki.read(b)).toMatchObject({ version: 5, body_md: "Keep logs thirty days" });
  await expectAccessible(second);

  await rewrite(agent, b, 5, "Keep logs sixty days");
  await button(second, "Keep mine").click();
  await expect(second.getByRole("group", { name: "Current text, version 6" })).toContainText(
    "sixty",
  );
  await save(second, "Keep mine");
  expect(await wiki.read(b)).toMatchObject({ version: 7, body_md: "Keep logs ninety days" });
});

test("Discard leaves the other text, and can be taken back", async ({ page, wiki, agent }) => {
  await page.setViewportSize(DESKTOP);
  const b = await wiki.add("B", { body_md: "Old" });
  await edit(page, wiki, b, "Mine");
  await rewrite(agent, b, 1, "Theirs");
  await expect(shown(page, "Claude changed this page")).toBeVisible();
  await expect(source(page)).toHaveValue("Mine");
  await button(page, "Compare").click();
  const left = await page.getByRole("group", { name: /Current text/ }).boundingBox();
  const right = await page.getByRole("group", { name: "Your text" }).boundingBox();
  expect(right?.y).toBe(left?.y);
  await button(page, "Discard").click();
  await expect(button(page, "Edit source")).toBeVisible();
  await expect(shown(page, "Theirs")).toBeVisible();
  await expect(button(page, "Drafts")).toBeHidden();
  await button(page, "Undo").click();
  await expect(source(page)).toHaveValue("Mine");
});

test("a save goes through when only a move made it stale", async ({ page, wiki, agent }) => {
  const a = await wiki.add("A");
  const b = await wiki.add("B");
  await edit(page, wiki, b, "Mine");
  await agent.call("move_node", { node_id: b, expected_version: 1, parent_id: a });
  await save(page);
  expect(await wiki.read(b)).toMatchObject({ version: 3, body_md: "Mine", parent_id: a });
});

for (const moved of [false, true]) {
  test(`Retry never saves twice${moved ? ", also past a move" : ""}`, async ({
    page,
    wiki,
    agent,
  }) => {
    const a = await wiki.add("A");
    const b = await wiki.add("B");
    await edit(page, wiki, b, "Mine");
    if (moved) await agent.call("move_node", { node_id: b, expected_version: 1, parent_id: a });
    await loseNextReply(page, /\/changes$/);
    await button(page, "Save").click();
    await expect(button(page, "Retry")).toBeVisible();
    await expect(source(page)).toHaveValue("Mine");
    await agent.call("append_to_node", { node_id: b, text: "Theirs" });
    await save(page, "Retry");
    expect(await wiki.read(b)).toMatchObject({ version: moved ? 4 : 3, body_md: "Mine\n\nTheirs" });
  });
}

test("leaving during a slow save doesn't go back twice", async ({ page, wiki }) => {
  const b = await wiki.add("B");
  await page.goto(`/wikis/${wiki.id}`);
  await page.getByRole("link", { name: "B", exact: true }).click();
  await button(page, "Edit source").click();
  await source(page).fill("Slow");
  const held = holdRequest(page, /\/changes$/);
  await button(page, "Save").click();
  const request = await held;
  await button(page, "Back").click();
  await expect(shown(page, "Your draft is kept")).toBeVisible();
  await request.continue();
  await expect(shown(page, "Slow")).toBeVisible();
  await expect(page).toHaveURL(pageOf(wiki, b));
  await button(page, "Back").click();
  await expect(button(page, "Recent changes")).toBeVisible();
  await expect(button(page, "Drafts")).toBeHidden();
});

test("a draft survives going offline and closing the app", async ({ page, context, wiki }) => {
  const b = await wiki.add("B");
  await edit(page, wiki, b, "Written on a train");
  await context.setOffline(true);
  await expect(button(page, "Save")).toBeDisabled();
  await source(page).fill("Written in a tunnel");
  await page.close();
  await context.setOffline(false);

  const reopened = await context.newPage();
  await edit(reopened, wiki, b);
  await expect(source(reopened)).toHaveValue("Written in a tunnel");
  await save(reopened);
  expect((await wiki.read(b)).body_md).toBe("Written in a tunnel");
  expect(await reopened.evaluate(() => Object.keys(localStorage).join())).not.toContain("draft");
});

test("a draft survives a 401", async ({ page, wiki, server, owner }) => {
  const b = await wiki.add("B");
  await edit(page, wiki, b, "Typed before the session ended");
  server.switches.unauthorized = true;
  await page.getByRole("textbox", { name: "Handle" }).fill(owner.user.handle);
  server.switches.unauthorized = false;
  await page.getByLabel("Password", { exact: true }).fill(TEST_PASSWORD);
  await button(page, "Sign in").click();
  await expect(source(page)).toHaveValue("Typed before the session ended");
  await save(page);
});

test("a draft survives its page being deleted", async ({ page, wiki, agent }) => {
  const a = await wiki.add("A");
  const b = await wiki.add("B", { parent_id: a });
  await edit(page, wiki, b, "Still wanted");
  await agent.call("delete_node", { node_id: a, expected_version: 1, recursive: true });
  await expect(shown(page, "This page was deleted")).toBeVisible();

  await page.goto(`/wikis/${wiki.id}`);
  await button(page, "Drafts").click();
  await sheet(page).getByRole("button", { name: /^B/ }).click();
  await expect(source(page)).toHaveValue("Still wanted");
  await save(page, "Save as new page");
  const added = await wiki.read(page.url().split("/").at(-1) ?? "");
  expect(added).toMatchObject({ title: "B", body_md: "Still wanted", parent_id: wiki.rootId });
});

test("an empty title and an oversized body are named, not sent", async ({ page, wiki }) => {
  const b = await wiki.add("B");
  await edit(page, wiki, b, "é".repeat(51_201));
  await page.getByRole("textbox", { name: "Title" }).fill(" ");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText([/1 to 200 characters/, /101 KB/]);
  expect((await wiki.read(b)).version).toBe(1);
});

test("a viewer who opens the editor's address gets no editor", async ({ wiki, openDevice }) => {
  const page = await openDevice(await wiki.addMember("viewer"));
  await page.goto(`${pageOf(wiki, wiki.rootId)}/edit`);
  await expect(shown(page, "Viewers can't edit pages")).toBeVisible();
  await expect(page.getByRole("textbox")).toHaveCount(0);
});

test.describe("over plain HTTP on a LAN", () => {
  test.use({ onLan: true });

  test("a save works", async ({ page, wiki }) => {
    await edit(page, wiki, wiki.rootId, "From the LAN");
    expect(await page.evaluate(() => isSecureContext)).toBe(false);
    await save(page);
    expect((await wiki.read(wiki.rootId)).body_md).toBe("From the LAN");
  });
});
