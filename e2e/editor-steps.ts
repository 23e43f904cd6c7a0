import type { TestWiki } from "@aiwiki/server/testing/test-wiki";
import { expect, type Locator, type Page } from "@playwright/test";
import { pageOf } from "./fixtures";
import { button } from "./steps";

export function source(page: Page): Locator {
  return page.getByRole("textbox", { name: "Markdown" });
}

/** Opens Edit source from the node's page, and replaces the body if a text is given. */
export async function edit(page: Page, wiki: TestWiki, id: string, text?: string): Promise<void> {
  await page.goto(pageOf(wiki, id));
  await button(page, "Edit source").click();
  await expect(source(page)).toBeVisible();
  if (text !== undefined) await source(page).fill(text);
}

export async function save(page: Page, label = "Save"): Promise<void> {
  await button(page, label).click();
  await expect(page.getByRole("status").filter({ hasText: /^Saved/ })).toBeVisible();
}

/** The body of each draft in the browser's storage. */
export function storedDrafts(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.startsWith("draft "))
      .map(([, value]) => String(JSON.parse(value).body_md))
      .sort(),
  );
}
