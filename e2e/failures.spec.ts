import { expect } from "@playwright/test";
import { pageOf, test } from "./fixtures";
import { button, sheet, shown } from "./steps";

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

test("the toast of a failed Refresh ends with the outage", async ({ page, context, wiki }) => {
  await page.goto(`/wikis/${wiki.id}`);
  await expect(page.getByTestId("tree")).toBeVisible();
  await context.setOffline(true);
  await expect(shown(page, /^Offline/)).toBeVisible();
  await page.getByRole("button", { name: /^Refresh/ }).click();
  await expect(page.getByRole("alert")).toContainText("Server not reachable");
  await context.setOffline(false);
  await expect(shown(page, /^Offline/)).toBeHidden();
  // Counted at once, as every toast ends by itself in time.
  expect(await page.getByRole("alert").count()).toBe(0);
});

test("an address that the server refuses offers no second try", async ({ page, wiki }) => {
  await page.goto(`${pageOf(wiki, await wiki.add("B"))}/history/abc`);
  await expect(
    shown(page, "Something entered is not valid. Check it and try again."),
  ).toBeVisible();
  await expect(button(page, "Load again")).toHaveCount(0);
});

test("Cancel on a question takes down the Retry of its failure", async ({ page, wiki }) => {
  async function failAndCancel(label) {
    await button(sheet(page), label).click();
    await expect(button(page, "Retry")).toBeVisible();
    await button(page, "Cancel").click();
    await expect(button(page, "Retry")).toBeHidden({ timeout: 3000 });
  }

  const { user } = await wiki.addMember("owner");
  await wiki.connectAgent();
  await page.route("**/api/**", (route) =>
    route.request().method() === "GET" ? route.fallback() : route.abort(),
  );
  await page.goto(`/wikis/${wiki.id}/members`);
  await page.getByRole("button", { name: user.handle }).click();
  await button(page, "Remove member").click();
  await failAndCancel("Remove");
  await page.getByRole("radio", { name: /^Viewer/ }).click();
  await button(page, "Save").click();
  await failAndCancel("Change role");
  await page.goto(`/wikis/${wiki.id}/connections`);
  await page.getByRole("button", { name: /^Revoke/ }).click();
  await failAndCancel("Revoke");
});
