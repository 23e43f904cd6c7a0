import { expect } from "@playwright/test";
import { addMany, pageOf, test } from "./fixtures";
import { button } from "./steps";

test("Page Down goes on through the tree when the focused row has scrolled away", async ({
  page,
  wiki,
}) => {
  await addMany(wiki, 100);
  await page.goto(`/wikis/${wiki.id}`);
  await page.getByRole("link", { name: "Note 0" }).focus();
  await expect(async () => {
    await page.keyboard.press("PageDown");
    await expect(page.getByRole("link", { name: "Note 99" })).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 20_000 });
});

test("the focus returns from a sheet, and from the next screen", async ({ page, wiki }) => {
  const atlas = await wiki.add("Atlas");
  await page.goto(pageOf(wiki, await wiki.add("Index", { body_md: `[[node:${atlas}]]` })));
  await button(page, "More actions").press("Enter");
  await page.getByRole("menuitem", { name: "Rename" }).press("Enter");
  await expect(page.getByRole("textbox")).toBeFocused();
  await page.keyboard.press("Escape");
  await expect(button(page, "More actions")).toBeFocused();

  await page.getByRole("link", { name: /^Atlas/ }).press("Enter");
  await expect(page.getByRole("heading", { name: /^Atlas/ })).toBeVisible();
  await button(page, "Back").press("Enter");
  await expect(page.getByRole("link", { name: /^Atlas/ })).toBeFocused();
});

test("the browser's Back closes a menu, and brings back the window's title", async ({
  page,
  wiki,
}) => {
  await wiki.add("Atlas");
  await page.goto(`/wikis/${wiki.id}`);
  await page.getByRole("link", { name: /^Atlas/ }).click();
  await button(page, "More actions").click();
  await expect(page).toHaveTitle("Atlas");
  await page.goBack();
  await expect(page.getByRole("menu")).toHaveCount(0);
  await expect(page).toHaveTitle("Field Notes");
});

test("a question over a sheet takes the keyboard, and gives it back", async ({ page, wiki }) => {
  await page.goto(pageOf(wiki, await wiki.add("Atlas")));
  await button(page, "More actions").press("Enter");
  await page.getByRole("menuitem", { name: "Rename" }).press("Enter");
  const title = page.getByRole("textbox");
  await expect(title).toHaveJSProperty("selectionStart", 0);
  await title.press("Home");
  await page.keyboard.type("Old ");
  await expect(title).toHaveValue("Old Atlas");

  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toHaveAccessibleName("Discard your changes?");
  for (const name of ["Close", "Cancel", "Discard", "Close"]) {
    await expect(button(page, name)).toBeFocused();
    await page.keyboard.press("Tab");
  }
  await page.keyboard.press("Escape");
  await expect(title).toBeFocused();

  await page.keyboard.press("Escape");
  await button(page, "Discard").press("Enter");
  await expect(button(page, "More actions")).toBeFocused();
});
