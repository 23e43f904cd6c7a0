import { expect } from "@playwright/test";
import { test } from "./fixtures";
import { button, shown } from "./steps";

const REFUSALS = [
  [403, { code: "forbidden" }, "Your role in this wiki doesn't allow that"],
  [429, { code: "rate_limited", retry_after_seconds: 290 }, "Try again in 5 minutes."],
  [429, { code: "rate_limited", retry_after_seconds: 40 }, "Try again in 40 seconds."],
];

test("a refusal names its cause or its wait, and offers no Retry", async ({ page }) => {
  await page.goto("/new");
  await page.getByLabel("Title").fill("Refused");
  for (const [status, error, text] of REFUSALS) {
    const json = { error: { ...error, message: "Refused for this test." } };
    await page.route("**/api/wikis", (route) => route.fulfill({ status, json }));
    await button(page, "Save").click();
    await expect(page.getByRole("alert")).toContainText(text);
    await expect(button(page, "Retry")).toHaveCount(0);
  }
});

test("the toast of an outage stays clear of the banner, and ends with it", async ({
  page,
  wiki,
}) => {
  await page.goto(`/wikis/${wiki.id}/edit`);
  await page.getByLabel("Title").fill("Handbook");
  let down = false;
  // The outage starts with the save, as Save is disabled once a check has noticed one.
  await page.route("**/api/**", (route) => {
    down ||= route.request().method() === "PATCH";
    return down ? route.abort() : route.fallback();
  });
  await button(page, "Save").click();
  const toast = page.getByRole("alert");
  const banner = page.getByRole("status").filter({ hasText: "Offline" });
  await expect(toast).toContainText("Server not reachable");
  await expect(async () => {
    const [upper, lower] = [await banner.boundingBox(), await toast.boundingBox()];
    expect(lower.y).toBeGreaterThanOrEqual(upper.y + upper.height);
  }).toPass({ timeout: 20_000 });

  await page.unrouteAll();
  await expect(toast).toContainText("Back online. Your last action was not confirmed.");
  await button(page, "Retry").click();
  await expect(shown(page, /^Saved/)).toBeVisible();
});
