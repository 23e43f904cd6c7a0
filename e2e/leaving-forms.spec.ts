import { expect } from "@playwright/test";
import { DESKTOP } from "./devices";
import { pageOf, test } from "./fixtures";
import { button, chooseFromMenu, chooseFromWikiMenu, sheet } from "./steps";

/** Takes the way out twice: the first time it stays, with the text, and the second time it goes. */
async function expectAskedFirst(page, leave, destination) {
  const title = page.getByRole("textbox", { name: "Title" });
  await title.fill("Typed");
  const form = page.url();
  await leave();
  await expect(sheet(page)).toContainText("Discard your changes?");
  await button(sheet(page), "Cancel").click();
  await expect(title).toHaveValue("Typed");
  await expect(page).toHaveURL(form);

  await leave();
  await button(sheet(page), "Discard").click();
  await expect(page).toHaveURL(destination);
  await expect(title).toHaveCount(0);
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

const WAYS_BACK = {
  "the back arrow": (page) => button(page, "Back").click(),
  "the browser's Back": (page) => page.evaluate(() => history.back()),
};

for (const [way, leave] of Object.entries(WAYS_BACK)) {
  test(`${way} asks before it drops Create wiki`, async ({ page }) => {
    await page.goto("/");
    await button(page, "Create wiki").click();
    await expectAskedFirst(page, () => leave(page), "/");
  });

  test(`${way} asks before it drops Edit wiki`, async ({ page, wiki }) => {
    await page.goto(`/wikis/${wiki.id}`);
    await chooseFromWikiMenu(page, "Edit wiki");
    await expectAskedFirst(page, () => leave(page), `/wikis/${wiki.id}`);
  });
}

test("the back arrow asks on a form that was opened by its address", async ({ page, wiki }) => {
  await page.goto(`/wikis/${wiki.id}/edit`);
  await expectAskedFirst(page, () => button(page, "Back").click(), `/wikis/${wiki.id}`);
});

test("the sidebar asks before it leads away from Edit wiki", async ({ page, wiki }) => {
  const b = await wiki.add("B");
  await page.setViewportSize(DESKTOP);
  const ways = [
    [() => page.getByRole("link", { name: "B", exact: true }).click(), pageOf(wiki, b)],
    [() => button(page, "Recent changes").click(), `/wikis/${wiki.id}/changes`],
    [() => button(page, "Settings").click(), "/settings"],
    [() => chooseFromWikiMenu(page, "All wikis"), "/"],
  ];
  for (const [leave, destination] of ways) {
    await page.goto(`/wikis/${wiki.id}`);
    await chooseFromWikiMenu(page, "Edit wiki");
    await expectAskedFirst(page, leave, destination);
  }
});

test("closing the tab asks once something is typed", async ({ page }) => {
  await page.goto("/new");
  await page.getByLabel("Title").click();
  await page.keyboard.type("Typed");
  const asked = page.waitForEvent("dialog");
  await page.close({ runBeforeUnload: true });
  const dialog = await asked;
  expect(dialog.type()).toBe("beforeunload");
  await dialog.dismiss();
  await expect(page.getByLabel("Title")).toHaveValue("Typed");
});

test("a form that is as it was opened is left without a question", async ({ page, wiki }) => {
  await page.goto(`/wikis/${wiki.id}`);
  await chooseFromWikiMenu(page, "Edit wiki");
  await page.getByLabel("Title").fill("Typed");
  await page.getByLabel("Title").fill("Field Notes");
  await page.goBack();
  await expect(button(page, "Recent changes")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("Escape asks before it drops what is typed in a sheet", async ({ page, wiki }) => {
  await page.goto(`/wikis/${wiki.id}/members`);
  await button(page, "Add member").click();
  await page.getByLabel("Handle").fill("kim");
  await page.keyboard.press("Escape");
  await expect(sheet(page)).toContainText("Discard your changes?");
  await button(sheet(page), "Cancel").click();
  await expect(page.getByLabel("Handle")).toHaveValue("kim");
});

const WAYS_TO_CLOSE = {
  "the cross": (page) => button(sheet(page), "Close").click(),
  Escape: (page) => page.keyboard.press("Escape"),
};

for (const [way, close] of Object.entries(WAYS_TO_CLOSE)) {
  test(`${way} asks before it drops a typed password`, async ({ page }) => {
    await page.goto("/settings");
    await button(page, "Change password").click();
    await page.getByLabel("New password").fill("half of a new one");
    await close(page);
    await button(sheet(page), "Discard").click();
    await expect(page.getByRole("dialog")).toHaveCount(0);
  });
}

test("the browser's Back asks before it drops what is typed in a sheet", async ({ page, wiki }) => {
  await wiki.add("B");
  await page.goto(`/wikis/${wiki.id}`);
  await page.getByRole("link", { name: "B", exact: true }).click();
  await button(page, "More actions").click();
  await page.getByRole("menuitem", { name: "Rename" }).click();
  await expectAskedFirst(page, () => page.evaluate(() => history.back()), `/wikis/${wiki.id}`);
});

test("Edit wiki still asks after a sheet was typed in over it", async ({ page, wiki }) => {
  await wiki.add("B");
  await page.setViewportSize(DESKTOP);
  await page.goto(`/wikis/${wiki.id}`);
  await chooseFromWikiMenu(page, "Edit wiki");
  await page.getByLabel("Title").fill("Typed");
  await page.getByTestId("tree").getByRole("link", { name: "B", exact: true }).hover();
  await chooseFromMenu(page, "B", "Rename");
  await sheet(page).getByLabel("Title").fill("Dropped");
  await button(sheet(page), "Cancel").click();
  await page.evaluate(() => history.back());
  await expect(sheet(page)).toContainText("Discard your changes?");
});
