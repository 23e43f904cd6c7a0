import { endpoints } from "@aiwiki/protocol/endpoints";
import { expect } from "@playwright/test";
import { expectAccessible, test } from "./fixtures";
import { button } from "./steps";

function settingsOf(wiki) {
  return wiki.owner.client.call(endpoints.readWiki, { wiki_id: wiki.id });
}

test("acceptance check 1: create a wiki", async ({ page }) => {
  await page.goto("/");
  await button(page, "Create your first wiki").click();
  await page.getByLabel("Title").fill("Field Notes");
  await expect(page.getByLabel("Slug")).toHaveValue("field-notes");
  await expectAccessible(page);
  await button(page, "Save").click();
  await expect(page.getByTestId("tree").getByRole("link")).toHaveText(["Field Notes"]);

  await button(page, "All wikis").click();
  await expect(page.getByRole("button", { name: /^Field Notes.*Owner · .*Team$/ })).toBeVisible();
  await expectAccessible(page);
});

test("a typed slug is kept, and a bad or taken one is reported under it", async ({
  page,
  wiki,
}) => {
  await page.goto("/new");
  await page.getByLabel("Slug").fill("a b");
  await page.getByLabel("Title").fill("Reuniões");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("Use 3 to 40 characters");
  await page.getByLabel("Slug").fill(wiki.wiki.slug);
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("That slug is taken");
  await expect(page.getByLabel("Slug")).toHaveAttribute("aria-invalid", "true");
});

test("making a wiki public asks first", async ({ page, wiki }) => {
  await page.goto(`/wikis/${wiki.id}/edit`);
  await page.getByRole("radio", { name: /^Public/ }).click();
  await button(page, "Save").click();
  await expect(page.getByRole("dialog")).toContainText(`visible to anyone at /w/${wiki.wiki.slug}`);
  await button(page, "Cancel").click();
  expect((await settingsOf(wiki)).visibility).toBe("team");

  await button(page, "Save").click();
  await button(page, "Make public").click();
  await button(page, "All wikis").click();
  await expect(page.getByRole("button", { name: /^Field Notes.*Public$/ })).toBeVisible();
});

test("a new title doesn't republish a wiki that was just made private", async ({ page, wiki }) => {
  const show = (visibility) =>
    wiki.owner.client.call(endpoints.updateWiki, { wiki_id: wiki.id, visibility });
  await show("public");
  await page.goto(`/wikis/${wiki.id}/edit`);
  await page.getByLabel("Title").fill("Handbook");
  await show("team");
  await button(page, "Save").click();
  await expect
    .poll(() => settingsOf(wiki))
    .toMatchObject({ title: "Handbook", visibility: "team" });
});

test("a wiki is deleted only after its slug is typed", async ({ page, wiki }) => {
  await page.goto(`/wikis/${wiki.id}/edit`);
  await page.getByRole("button", { name: /^Delete wiki/ }).click();
  const slug = page.getByLabel(`Type ${wiki.wiki.slug} to confirm`);
  await slug.fill("Field Notes");
  await expect(button(page, "Delete for good")).toBeDisabled();
  await slug.fill(`${wiki.wiki.slug.toUpperCase()} `);
  await button(page, "Delete for good").click();
  await expect(button(page, "Create your first wiki")).toBeVisible();
  await expect(settingsOf(wiki)).rejects.toMatchObject({ code: "not_found" });
});

test("an editor who follows a link to an owner's screen is told why not", async ({
  wiki,
  openDevice,
}) => {
  const editor = await openDevice(await wiki.addMember("editor"));
  for (const screen of ["edit", "connections"]) {
    await editor.goto(`/wikis/${wiki.id}/${screen}`);
    await expect(editor.getByText("Only an owner of this wiki can open this.")).toBeVisible();
  }
});
