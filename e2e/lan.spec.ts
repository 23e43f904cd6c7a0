import { endpoints } from "@aiwiki/protocol/endpoints";
import { expect } from "@playwright/test";
import { pageOf, test } from "./fixtures";

test.use({ onLan: true });

/** A page that is not secure can't read the clipboard, so this pastes as a person would. */
async function paste(context) {
  const page = await context.newPage();
  await page.setContent("<textarea></textarea>");
  await page.getByRole("textbox").press("ControlOrMeta+V");
  const text = await page.getByRole("textbox").inputValue();
  await page.close();
  return text;
}

test("copy, share and save work over plain HTTP", async ({ page, context, wiki, baseURL }) => {
  const id = await wiki.add("Trail map");
  await page.goto(pageOf(wiki, id));
  expect(await page.evaluate(() => [isSecureContext, "clipboard" in navigator])).toEqual([
    false,
    false,
  ]);

  await page.getByRole("button", { name: "Copy address" }).click();
  await expect(page.getByText("Address copied")).toBeVisible();
  expect(await paste(context)).toBe(`${baseURL}/n/${id}`);

  const share = page.getByRole("button", { name: "Share public link" });
  await expect(share).toHaveCount(0);
  await wiki.owner.client.call(endpoints.updateWiki, { wiki_id: wiki.id, visibility: "public" });
  await share.click();
  await expect(page.getByText("Link copied")).toBeVisible();
  expect(await paste(context)).toBe(`${baseURL}/w/${wiki.wiki.slug}/${id}-trail-map`);

  await page.getByRole("button", { name: "More actions" }).click();
  await page.getByRole("menuitem", { name: "Rename" }).click();
  await expect(page.getByRole("dialog").getByRole("textbox")).toBeFocused();
  await page.getByRole("dialog").getByRole("textbox").fill("Route map");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("heading", { name: "Route map" })).toBeVisible();
});
