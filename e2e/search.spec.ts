import { expect } from "@playwright/test";
import { DESKTOP } from "./devices";
import { expectAccessible, pageOf, test } from "./fixtures";
import { button, holdRequest, shown } from "./steps";

function results(page) {
  return page.getByRole("main").getByRole("link");
}

test("acceptance check 7: search", async ({ page, wiki, agent }) => {
  await agent.add("Backups", { body_md: "Retention matters: see the retention rules." });
  const parent_id = await agent.add("Legal");
  await agent.add("Retention policy", { parent_id, body_md: "Keep logs for ninety days." });
  await page.goto(`/wikis/${wiki.id}`);
  await button(page, "Search").click();
  await page.getByRole("searchbox").fill("retention");
  await expect(results(page)).toHaveText([/^Retention policy.*Field Notes \/ Legal/, /^Backups/]);
  await expect(page.getByRole("heading", { level: 2 })).toHaveText([
    "Title matches",
    "Body matches",
  ]);
  await expectAccessible(page);

  await page.getByRole("searchbox").fill("ninty");
  await expect(shown(page, "Showing “ninety”")).toBeVisible();
  await results(page).click();
  await expect(page.getByRole("heading", { name: "Retention policy" })).toBeVisible();
  await expect(page.getByTestId("match").filter({ visible: true })).toHaveText("ninety");
});

test("only submitted or opened queries are remembered, until cleared", async ({
  page,
  wiki,
  openDevice,
}) => {
  await wiki.add("Budget");
  await page.goto(`/wikis/${wiki.id}/search`);
  const field = page.getByRole("searchbox");
  await field.fill("bud");
  await expect(results(page)).toHaveCount(1);
  await field.fill("zebra");
  await field.press("Enter");
  await expect(shown(page, "No page matches “zebra”")).toBeVisible();
  await field.fill("budget");
  await results(page).click();
  await button(page, "Back").click();
  await expect(field).toHaveValue("budget");

  const other = await openDevice();
  await other.goto(`/wikis/${wiki.id}/search`);
  const recent = other.getByRole("button", { name: /^(?:bud|zebra)/ });
  await expect(recent).toHaveText(["budget", "zebra"]);
  await expectAccessible(other);
  await button(other, "Clear recent searches").click();
  await expect(recent).toHaveCount(0);
});

test("a late reply never replaces a newer one", async ({ page, wiki }) => {
  await wiki.add("Apples");
  await wiki.add("Pears");
  const held = holdRequest(page, /q=apples/);
  await page.goto(`/wikis/${wiki.id}/search`);
  await page.getByRole("searchbox").fill("apples");
  const late = await held;
  await page.getByRole("searchbox").fill("pears");
  await expect(results(page)).toHaveText([/^Pears/]);
  await late.fulfill({ response: await late.fetch() });
  await page.waitForResponse(`**/api/wikis/${wiki.id}`);
  await expect(results(page)).toHaveText([/^Pears/]);
});

test("Ctrl+K, the arrows and Enter open a result", async ({ page, wiki }) => {
  await wiki.add("Plan");
  const second = await wiki.add("Notes", { body_md: "A plan." });
  await page.setViewportSize(DESKTOP);
  await page.goto(`/wikis/${wiki.id}`);
  await expect(button(page, "Edit source")).toBeVisible();
  await page.keyboard.press("Control+k");
  await expect(page.getByRole("searchbox")).toBeFocused();
  await page.keyboard.type("plan");
  await expect(results(page)).toHaveCount(2);
  await page.keyboard.press("ArrowDown");
  await page.keyboard.press("Enter");
  await expect(page).toHaveURL(`${pageOf(wiki, second)}?find=plan`);
  await page.keyboard.press("Control+k");
  await expect(page.getByRole("searchbox")).toBeFocused();
});

test("Search is disabled offline, and a long query is named", async ({ page, context, wiki }) => {
  await page.goto(`/wikis/${wiki.id}/search`);
  await page.getByRole("searchbox").fill("x".repeat(201));
  await expect(page.getByRole("alert")).toHaveText("Use at most 200 characters.");
  await context.setOffline(true);
  await expect(shown(page, "Search needs the server")).toBeVisible();
  await expect(page.getByRole("searchbox")).not.toBeEditable();
});
