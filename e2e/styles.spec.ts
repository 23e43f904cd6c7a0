import { expect } from "@playwright/test";
import { DESKTOP } from "./devices";
import { pageOf, test } from "./fixtures";

test("styles follow the theme and the window", async ({ page, wiki }) => {
  await page.goto(pageOf(wiki, await wiki.add("Atlas")));
  const more = page.getByRole("button", { name: "More actions" });
  await expect(more).toHaveCSS("width", "44px");
  const light = await more.locator("svg").evaluate((icon) => getComputedStyle(icon).stroke);

  await page.setViewportSize(DESKTOP);
  await expect(more).toHaveCSS("width", "32px");
  await page.emulateMedia({ colorScheme: "dark" });
  await expect(more.locator("svg")).not.toHaveCSS("stroke", light);
  await more.click();
  await expect(page.getByRole("menu")).toHaveCSS("min-width", "208px");
});
