import { endpoints } from "@aiwiki/protocol/endpoints";
import { expect } from "@playwright/test";
import { edit, save, source, storedDrafts } from "./editor-steps";
import { expectAccessible, pageOf, test } from "./fixtures";
import { button, holdRequest, loseNextReply, sheet, shown } from "./steps";

const CHANGES = /\/changes$/;

async function failOnce(page, label, landed) {
  if (landed) await loseNextReply(page, CHANGES);
  else await page.route(CHANGES, (route) => route.abort(), { times: 1 });
  await button(page, label).click();
  await expect(button(page, "Retry")).toBeVisible();
}

/** The pages of a wiki that has no subpages, as "title: body". */
async function pagesOf(wiki) {
  const input = { wiki_id: wiki.id, node_id: wiki.rootId };
  const { sections } = await wiki.owner.client.call(endpoints.readPage, input);
  return sections.map(({ title, body_md }) => `${title}: ${body_md}`);
}

async function editDeleted(page, wiki) {
  const b = await wiki.add("B");
  await edit(page, wiki, b, "One");
  await wiki.change({ op: "delete", node_id: b, expected_version: 1 });
  await expect(shown(page, "This page was deleted")).toBeVisible();
  return b;
}

for (const landed of [false, true]) {
  const failure = landed ? "a lost reply" : "a lost request";

  test(`Retry after ${failure} saves what is on screen`, async ({ page, wiki }) => {
    const b = await wiki.add("B");
    await edit(page, wiki, b, "One");
    await failOnce(page, "Save", landed);
    await source(page).fill("One, two");
    await save(page, "Retry");
    expect(await wiki.read(b)).toMatchObject({ version: landed ? 3 : 2, body_md: "One, two" });
    await expect.poll(() => storedDrafts(page)).toEqual([]);
  });

  test(`Save as new page makes one page after ${failure}`, async ({ page, wiki }) => {
    await editDeleted(page, wiki);
    await failOnce(page, "Save as new page", landed);
    await source(page).fill("One, two");
    await save(page, "Retry");
    await expect(shown(page, "One, two")).toBeVisible();
    expect(await pagesOf(wiki)).toEqual(["B: One, two"]);
  });
}

test("Save as new page makes one page after a lost reply and a restart", async ({ page, wiki }) => {
  await editDeleted(page, wiki);
  await failOnce(page, "Save as new page", true);
  await page.reload();
  await source(page).fill("One, two");
  await save(page, "Save as new page");
  expect(await pagesOf(wiki)).toEqual(["B: One, two"]);
});

test("Keep mine keeps the agent's title with my body", async ({ page, wiki, agent }) => {
  const b = await wiki.add("Old name", { body_md: "Old" });
  await edit(page, wiki, b, "Mine");
  await agent.call("apply_changes", {
    operations: [{ op: "rename", node_id: b, expected_version: 1, title: "New name" }],
  });
  await button(page, "Save").click();
  await expect(page.getByRole("group", { name: "Current title (stays)" })).toContainText("New");
  await expectAccessible(page);
  await save(page, "Keep mine");
  expect(await wiki.read(b)).toMatchObject({ title: "New name", body_md: "Mine" });
});

test("Keep mine keeps the agent's body with my title", async ({ page, wiki, agent }) => {
  const b = await wiki.add("Old name", { body_md: "Old" });
  await edit(page, wiki, b);
  await page.getByRole("textbox", { name: "Title" }).fill("My name");
  await agent.call("rewrite_node", { node_id: b, expected_version: 1, body_md: "Theirs" });
  await button(page, "Save").click();
  await save(page, "Keep mine");
  expect(await wiki.read(b)).toMatchObject({ title: "My name", body_md: "Theirs" });
});

test("the draft is shown after a time as a viewer", async ({ wiki, openDevice }) => {
  const member = await wiki.addMember("editor");
  const become = (role) =>
    wiki.owner.client.call(endpoints.updateMember, {
      wiki_id: wiki.id,
      user_id: member.user.id,
      role,
    });
  const page = await openDevice(member);
  await edit(page, wiki, await wiki.add("B"), "Half a thought");
  await become("viewer");
  await expect(shown(page, "Viewers can't edit pages")).toBeVisible();
  await become("editor");
  await expect(source(page)).toHaveValue("Half a thought");
});

test("a difference at the end of a long URL is in view and marked", async ({ page, wiki }) => {
  const url = `https://example.com/${"0123456789abcdef".repeat(12)}`;
  const b = await wiki.add("B", { body_md: url });
  async function expectMarked(removed, added) {
    for (const [kind, text] of Object.entries({ removed, added })) {
      const mark = page.getByTestId(`${kind}-words`).filter({ visible: true });
      await expect(mark).toHaveText(text);
      await expect(mark).toBeInViewport({ ratio: 1 });
    }
  }
  await edit(page, wiki, b, `${url}mine`);
  await wiki.change({ op: "rewrite", node_id: b, expected_version: 1, body_md: `${url}theirs` });
  await button(page, "Save").click();
  await expectMarked("theirs", "mine");
  await save(page, "Keep mine");
  await page.goto(`${pageOf(wiki, b)}/history/2`);
  await expectMarked("theirs", "mine");
});

test("from a version's pencil, a link goes in at the caret", async ({ page, wiki }) => {
  const target = await wiki.add("Retention policy");
  const b = await wiki.add("B", { body_md: "One\nThree" });
  await wiki.change({ op: "rewrite", node_id: b, expected_version: 1, body_md: "One\nTwo\nThree" });
  await page.goto(`${pageOf(wiki, b)}/history/1`);
  await button(page, "Edit source").click();
  await expect(source(page)).toBeFocused();
  await button(page, "Insert link").click();
  await page.getByLabel("Find a page").fill("retention");
  await sheet(page)
    .getByRole("button", { name: /Retention policy/ })
    .click();
  await expect(source(page)).toHaveValue(`One\n[[node:${target}]]Two\nThree`);
});

test("a double tap on Discard stays on the page", async ({ page, wiki }) => {
  const b = await wiki.add("B", { body_md: "Old" });
  await page.goto(pageOf(wiki, b));
  const pencil = await button(page, "Edit source").boundingBox();
  await button(page, "Edit source").click();
  await source(page).fill("Mine");
  const discard = await button(page, "Discard draft").boundingBox();
  // Where the one button takes the other's place.
  const position = { x: pencil.x + pencil.width / 2 - discard.x, y: discard.height / 2 };
  await button(page, "Discard draft").dblclick({ position, delay: 30 });
  await expect(shown(page, "Draft discarded")).toBeVisible();
  await button(page, "History").click();
  await expect(page).toHaveURL(`${pageOf(wiki, b)}/history`);
});

test("a draft that a full storage refuses lasts while the app is open", async ({ page, wiki }) => {
  await edit(page, wiki, await wiki.add("B"));
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("Full", "QuotaExceededError");
    };
  });
  await source(page).fill("No room");
  await expect(shown(page, "no room for the draft")).toBeVisible();
  await button(page, "Back").click();
  await button(page, "Edit source").click();
  await expect(source(page)).toHaveValue("No room");
  await button(page, "Dismiss").click();
  await button(page, "Back").click();
  await expect(source(page)).toBeHidden();
  await expect(shown(page, "no room for the draft")).toBeVisible();
});

for (const way of ["Compare", "Save"]) {
  test(`${way} shows a rewrite that followed a lost reply, and Keep mine saves over it`, async ({
    page,
    wiki,
  }) => {
    const b = await wiki.add("B", { body_md: "Old" });
    await edit(page, wiki, b, "Mine");
    await failOnce(page, "Save", true);
    await wiki.change({ op: "rewrite", node_id: b, expected_version: 2, body_md: "Theirs" });
    await page.reload();
    await button(page, way).click();
    await expect(shown(page, "Current text, version 3")).toBeVisible();
    expect(await storedDrafts(page)).toEqual(["Mine"]);
    await save(page, "Keep mine");
    expect(await wiki.read(b)).toMatchObject({ version: 4, body_md: "Mine" });
  });
}

test("what is typed during Save as new page belongs to the new page", async ({ page, wiki }) => {
  const b = await editDeleted(page, wiki);
  const held = holdRequest(page, CHANGES);
  await button(page, "Save as new page").click();
  const request = await held;
  await source(page).fill("One, two");
  await request.continue();
  await expect(page).not.toHaveURL(new RegExp(b));
  await expect(source(page)).toBeFocused();
  const copyEditor = page.url();

  await wiki.change({ op: "restore", node_id: b, expected_version: 2, version: 1 });
  await edit(page, wiki, b);
  await expect(source(page)).toHaveValue("");
  await source(page).fill("For the original");
  await save(page);
  expect((await wiki.read(b)).body_md).toBe("For the original");
  await page.goto(copyEditor);
  await save(page);
  expect((await pagesOf(wiki)).sort()).toEqual(["B: For the original", "B: One, two"]);
  await expect.poll(() => storedDrafts(page)).toEqual([]);
});

test("a restored page gets its draft, not the copy whose reply was lost", async ({
  page,
  wiki,
}) => {
  const b = await editDeleted(page, wiki);
  await failOnce(page, "Save as new page", true);
  await wiki.change({ op: "restore", node_id: b, expected_version: 2, version: 1 });
  await edit(page, wiki, b, "For the original");
  await save(page);
  expect((await wiki.read(b)).body_md).toBe("For the original");
  expect(await pagesOf(wiki)).toContain("B: One");
});

test("Retry sends the draft while the app still looks offline", async ({ page, wiki }) => {
  const b = await wiki.add("B");
  await edit(page, wiki, b, "Mine");
  await failOnce(page, "Save", false);
  await page.route(`**/api/wikis/${wiki.id}`, (route) => route.abort());
  await expect(shown(page, /^Offline/)).toBeVisible();
  await save(page, "Retry");
  expect((await wiki.read(b)).body_md).toBe("Mine");
});

test("the draft of a wiki that was deleted can be copied and discarded", async ({
  wiki,
  openDevice,
}) => {
  const page = await openDevice(await wiki.addMember("editor"));
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await edit(page, wiki, await wiki.add("B"), "An hour of work");
  await wiki.owner.client.call(endpoints.deleteWiki, { wiki_id: wiki.id, slug: wiki.wiki.slug });
  await button(page, "Copy the draft of B").click();
  await expect(shown(page, "Copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("An hour of work");
  await expectAccessible(page);
  await button(page, "Discard the draft of B").click();
  await button(sheet(page), "Discard").click();
  await expect(shown(page, "An hour of work")).toBeHidden();
  expect(await storedDrafts(page)).toEqual([]);
});
