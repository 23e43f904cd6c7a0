import { endpoints } from "@aiwiki/protocol/endpoints";
import { expect } from "@playwright/test";
import { DESKTOP } from "./devices";
import { addMany, expectAccessible, pageOf, test } from "./fixtures";
import { button, chooseFromMenu, holdRequest, loseNextReply, sheet, shown } from "./steps";

/** The tree in reading order, with a dash for each level below the first. */
async function outline(wiki) {
  const input = { wiki_id: wiki.id, node_id: wiki.rootId, depth: 5 };
  const { nodes } = await wiki.owner.client.call(endpoints.readOutline, input);
  return nodes
    .slice(1)
    .map(({ title, depth }) => "-".repeat(depth - 1) + title)
    .join(" ");
}

test("acceptance check 6: illegal move", async ({ page, wiki, agent }) => {
  const b = await wiki.add("B");
  const c = await wiki.add("C");
  await page.goto(`/wikis/${wiki.id}`);
  await chooseFromMenu(page, "B", "Move");
  await button(sheet(page), "C").click();
  await agent.call("move_node", { node_id: c, expected_version: 1, parent_id: b });
  await button(sheet(page), "Move").click();
  await expect(page.getByRole("alert")).toContainText("can't move under itself");
  expect(await outline(wiki)).toBe("B -C");
  expect((await wiki.read(b)).version).toBe(1);
});

test("the picker hides the node and its descendants, and sets the place", async ({
  page,
  wiki,
  agent,
}) => {
  const moving = await wiki.add("Plans");
  await wiki.add("Plans-inside", { parent_id: moving });
  const archive = await wiki.add("Archive");
  const old = await wiki.add("Old-plans", { parent_id: archive });
  for (const title of ["X", "Y"]) await wiki.add(title, { parent_id: old });
  await page.goto(`/wikis/${wiki.id}`);
  await chooseFromMenu(page, "Plans", "Move");
  await button(sheet(page), "Expand Archive").click();
  await expect(button(sheet(page), "Old-plans")).toBeVisible();
  await expect(sheet(page).getByRole("button", { name: /^Plans/ })).toHaveCount(0);
  await expectAccessible(page);

  await sheet(page).getByRole("searchbox").fill("plans");
  await expect(sheet(page).getByTestId("match")).toHaveText(["plans"]);
  await sheet(page)
    .getByRole("button", { name: /Old-plans/ })
    .click();
  await sheet(page).getByRole("radio", { name: "After “X”" }).click();
  await expectAccessible(page);
  await agent.call("append_to_node", { node_id: moving, text: "Edited meanwhile" });
  await button(sheet(page), "Move").click();
  await expect(shown(page, "Moved to “Old-plans”")).toBeVisible();
  expect(await outline(wiki)).toBe("Archive -Old-plans --X --Plans ---Plans-inside --Y");
});

test("the picker opens at the present parent, far down a long branch", async ({ page, wiki }) => {
  const ids = await addMany(wiki, 600);
  await page.goto(pageOf(wiki, await wiki.add("Deep", { parent_id: ids[550] })));
  await button(page, "More actions").click();
  await page.getByRole("menuitem", { name: "Move" }).click();
  await expect(button(sheet(page), "Note 550")).toBeInViewport();
  await expectAccessible(page);
  await button(sheet(page), "Note 551").click();
  await button(sheet(page), "Move").click();
  await expect(shown(page, "Moved to “Note 551”")).toBeVisible();
});

test("Rename passes an edit of the text, and asks again after another rename", async ({
  page,
  wiki,
  agent,
}) => {
  const b = await wiki.add("B");
  await page.goto(`/wikis/${wiki.id}`);
  await chooseFromMenu(page, "B", "Rename");
  await expect(page.getByRole("textbox", { name: "Title" })).toBeFocused();
  await expectAccessible(page);
  await agent.call("append_to_node", { node_id: b, text: "More" });
  await page.keyboard.type("Budget");
  await page.keyboard.press("Enter");

  await chooseFromMenu(page, "Budget", "Rename");
  await page.getByRole("textbox", { name: "Title" }).fill("Mine");
  await agent.call("rename_node", { node_id: b, expected_version: 3, title: "Theirs" });
  await button(sheet(page), "Rename").click();
  await expect(page.getByRole("alert")).toContainText("“Theirs”");
  await button(sheet(page), "Rename").click();
  await expect(page.getByRole("link", { name: "Mine" })).toBeVisible();
  expect(await wiki.read(b)).toMatchObject({ version: 5, body_md: "More" });
});

test("Add page adds once however it is retried, and leads to writing it", async ({
  page,
  wiki,
}) => {
  await page.goto(`/wikis/${wiki.id}`);
  await chooseFromMenu(page, "Field Notes", "Add page");
  await page.getByRole("textbox", { name: "Title" }).fill("Ideas");
  await loseNextReply(page, /\/changes$/);
  await button(sheet(page), "Add").click();
  await button(page, "Retry").click();
  await page.getByRole("textbox", { name: "Markdown" }).fill("The first idea");
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Ideas" })).toBeVisible();
  await expect(shown(page, "The first idea")).toBeVisible();
  expect(await outline(wiki)).toBe("Ideas");
});

test("a slow write leaves alone the sheet that was opened after it", async ({ page, wiki }) => {
  await page.goto(`/wikis/${wiki.id}`);
  const held = holdRequest(page, /\/changes$/);
  await chooseFromMenu(page, "Field Notes", "Add page");
  await page.getByRole("textbox", { name: "Title" }).fill("Slow");
  await button(sheet(page), "Add").click();
  const request = await held;
  await button(sheet(page), "Cancel").click();
  await chooseFromMenu(page, "Field Notes", "Rename");
  await request.continue();
  await expect(shown(page, "Slow")).toBeVisible();
  await expect(sheet(page)).toContainText("Rename page");
  await expect(page).toHaveURL(`/wikis/${wiki.id}`);
});

test("an owner can undo a delete at once", async ({ page, wiki }) => {
  await wiki.add("A");
  const b = await wiki.add("B");
  await wiki.add("Inside", { parent_id: b });
  await wiki.add("C");
  await page.goto(pageOf(wiki, b));
  await button(page, "More actions").click();
  await page.getByRole("menuitem", { name: "Delete" }).click();
  await expect(sheet(page)).toContainText("Its subpage goes too");
  await expectAccessible(page);
  await button(sheet(page), "Delete").click();
  await expect(page).toHaveURL(pageOf(wiki, wiki.rootId));
  expect(await outline(wiki)).toBe("A C");
  await button(page, "Undo").click();
  await expect(shown(page, "Undone on 2 pages")).toBeVisible();
  expect(await outline(wiki)).toBe("A B -Inside C");
});

test("a page that changed meanwhile takes a second press to delete", async ({
  wiki,
  agent,
  openDevice,
}) => {
  const b = await wiki.add("B");
  const page = await openDevice(await wiki.addMember("editor"));
  await page.goto(pageOf(wiki, b));
  await button(page, "More actions").click();
  await page.getByRole("menuitem", { name: "Delete" }).click();
  await agent.call("append_to_node", { node_id: b, text: "New" });
  await button(sheet(page), "Delete").click();
  await expect(page.getByRole("alert")).toContainText("Someone changed this page");
  expect(await outline(wiki)).toBe("B");
  await button(sheet(page), "Delete").click();
  await expect(shown(page, "Deleted “B”")).toBeVisible();
  await expect(button(page, "Undo")).toHaveCount(0);
});

test("the root can't be moved or deleted, and a viewer has only History", async ({
  page,
  wiki,
  openDevice,
}) => {
  const viewer = await openDevice(await wiki.addMember("viewer"));
  for (const device of [page, viewer]) {
    await device.goto(`/wikis/${wiki.id}`);
    await button(device, "Actions for Field Notes").click();
  }
  await expect(page.getByRole("menuitem")).toHaveText([
    "Add page",
    "Rename",
    "Lock against agents",
    "History",
  ]);
  await expect(viewer.getByRole("menuitem")).toHaveText(["History"]);
});

test("Add page makes one page with the title that is on screen at Retry", async ({
  page,
  wiki,
}) => {
  await page.goto(`/wikis/${wiki.id}`);
  await chooseFromMenu(page, "Field Notes", "Add page");
  await page.getByRole("textbox", { name: "Title" }).fill("Idaes");
  await loseNextReply(page, /\/changes$/);
  await button(sheet(page), "Add").click();
  await expect(button(page, "Retry")).toBeVisible();
  await page.getByRole("textbox", { name: "Title" }).fill("Ideas");
  await button(page, "Retry").click();
  await expect(page.getByRole("textbox", { name: "Markdown" })).toBeVisible();
  expect(await outline(wiki)).toBe("Ideas");
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Ideas");
});

test("Rename takes its own lost try for no conflict", async ({ page, wiki }) => {
  await wiki.add("B");
  await page.goto(`/wikis/${wiki.id}`);
  await chooseFromMenu(page, "B", "Rename");
  await page.getByRole("textbox", { name: "Title" }).fill("Bugdet");
  await loseNextReply(page, /\/changes$/);
  await button(sheet(page), "Rename").click();
  await expect(button(page, "Retry")).toBeVisible();
  await page.getByRole("textbox", { name: "Title" }).fill("Budget");
  await button(page, "Retry").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  expect(await outline(wiki)).toBe("Budget");
});

test("an open sheet follows its page as that is renamed and deleted", async ({ page, wiki }) => {
  const b = await wiki.add("T1");
  const rename = (version) =>
    wiki.change({ op: "rename", node_id: b, expected_version: version, title: `T${version + 1}` });
  await page.goto(`/wikis/${wiki.id}`);
  await chooseFromMenu(page, "T1", "Rename");
  await rename(1);
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("T2");
  await button(sheet(page), "Rename").click();

  await chooseFromMenu(page, "T2", "Move");
  await rename(2);
  await expect(sheet(page)).toContainText("Move “T3”");
  await page.keyboard.press("Escape");

  await chooseFromMenu(page, "T3", "Delete");
  await rename(3);
  await expect(sheet(page)).toContainText("Delete “T4”?");
  await wiki.change({ op: "delete", node_id: b, expected_version: 4 });
  await button(sheet(page), "Delete").click();
  await expect(shown(page, "“T4” was already deleted")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a move that changes nothing doesn't say Moved", async ({ page, wiki }) => {
  await wiki.add("B");
  await page.goto(`/wikis/${wiki.id}`);
  await chooseFromMenu(page, "B", "Move");
  await button(sheet(page), "Field Notes").click();
  await button(sheet(page), "Move").click();
  await expect(shown(page, "“B” is already there")).toBeVisible();
});

test("deleting a page doesn't go back to its deleted subpage", async ({ page, wiki }) => {
  const a = await wiki.add("A");
  const b = await wiki.add("B", { parent_id: a });
  await page.goto(pageOf(wiki, await wiki.add("Inside", { parent_id: b })));
  await page.getByRole("link", { name: "B", exact: true }).click();
  await expect(page).toHaveURL(pageOf(wiki, b));
  await button(page, "More actions").click();
  await page.getByRole("menuitem", { name: "Delete" }).click();
  await button(sheet(page), "Delete").click();
  await expect(page).toHaveURL(pageOf(wiki, a));
  await expect(page.getByRole("heading", { name: "A", exact: true })).toBeVisible();
});

test("deleting a page from the sidebar leaves its open subpage", async ({ page, wiki }) => {
  const a = await wiki.add("A");
  await wiki.add("Inside", { parent_id: await wiki.add("B") });
  await page.setViewportSize(DESKTOP);
  await page.goto(pageOf(wiki, a));
  await button(page, "Expand B").click();
  await page.getByRole("link", { name: "Inside" }).click();
  await page.getByTestId("tree").getByRole("link", { name: /^B/ }).click({ button: "right" });
  await page.getByRole("menuitem", { name: "Delete" }).click();
  await button(sheet(page), "Delete").click();
  await expect(page).toHaveURL(pageOf(wiki, a));
});

test("Retry in Rename tells of a title given after its lost reply", async ({ page, wiki }) => {
  const b = await wiki.add("B");
  await page.goto(`/wikis/${wiki.id}`);
  await chooseFromMenu(page, "B", "Rename");
  await page.getByRole("textbox", { name: "Title" }).fill("Mine");
  await loseNextReply(page, /\/changes$/);
  await button(sheet(page), "Rename").click();
  await expect(button(page, "Retry")).toBeVisible();
  await wiki.change({ op: "rename", node_id: b, expected_version: 2, title: "Theirs" });
  await button(page, "Retry").click();
  await expect(sheet(page).getByRole("alert")).toContainText("Theirs");
  expect(await outline(wiki)).toBe("Theirs");
  await button(sheet(page), "Rename").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  expect(await outline(wiki)).toBe("Mine");
});

test("a sheet's field takes no keys while it is sent, and keeps the focus", async ({
  page,
  wiki,
}) => {
  await wiki.add("B");
  await page.goto(`/wikis/${wiki.id}`);
  await chooseFromMenu(page, "B", "Rename");
  const title = page.getByRole("textbox", { name: "Title" });
  const held = holdRequest(page, /\/changes$/);
  await title.fill("One");
  await title.press("Enter");
  const request = await held;
  await expect(title).not.toBeEditable();
  await page.keyboard.type(", two");
  await expect(title).toHaveValue("One");
  await request.abort();
  await expect(title).toBeEditable();
  await expect(title).toBeFocused();
});

test("a move that changes nothing says so also after a lost request", async ({ page, wiki }) => {
  await wiki.add("B");
  await page.goto(`/wikis/${wiki.id}`);
  await chooseFromMenu(page, "B", "Move");
  await button(sheet(page), "Field Notes").click();
  await page.route(/\/changes$/, (route) => route.abort(), { times: 1 });
  await button(sheet(page), "Move").click();
  await button(page, "Retry").click();
  await expect(page.getByRole("status").filter({ hasText: "already" })).toBeVisible();
});
