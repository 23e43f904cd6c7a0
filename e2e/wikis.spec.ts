import { endpoints } from "@aiwiki/protocol/endpoints";
import { expect } from "@playwright/test";
import { edit } from "./editor-steps";
import { expectAccessible, pageOf, test } from "./fixtures";
import { button, chooseFromWikiMenu, freezeChecks, loseNextReply, sheet, shown } from "./steps";

function settingsOf(wiki) {
  return wiki.owner.client.call(endpoints.readWiki, { wiki_id: wiki.id });
}

function update(wiki, settings) {
  return wiki.owner.client.call(endpoints.updateWiki, { wiki_id: wiki.id, ...settings });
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
  await update(wiki, { visibility: "public" });
  await page.goto(`/wikis/${wiki.id}/edit`);
  await page.getByLabel("Title").fill("Handbook");
  await update(wiki, { visibility: "team" });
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

for (const noticed of [true, false]) {
  test(`choosing Team makes private a wiki made public elsewhere, ${noticed ? "after" : "before"} the form learns of that`, async ({
    page,
    wiki,
  }) => {
    await page.goto(`/wikis/${wiki.id}/edit`);
    await expect(page.getByRole("radio", { name: /^Team/ })).toBeChecked();
    if (!noticed) await freezeChecks(page, wiki);
    await update(wiki, { visibility: "public" });
    if (noticed) await expect(page.getByRole("radio", { name: /^Public/ })).toBeChecked();
    await page.getByRole("radio", { name: /^Team/ }).click();
    await button(page, "Save").click();
    await expect(page).toHaveURL(`/wikis/${wiki.id}`);
    expect((await settingsOf(wiki)).visibility).toBe("team");
    await expect(shown(page, "Only members and their agents can read this wiki")).toBeVisible();
  });
}

test("untouched fields follow the server, and the toast tells what the reply says", async ({
  page,
  wiki,
}) => {
  const slug = `${wiki.wiki.slug}-2`;
  await page.goto(`/wikis/${wiki.id}/edit`);
  await page.getByLabel("Title").fill("Mine");
  await update(wiki, { title: "Theirs", slug });
  await expect(page.getByLabel("Slug")).toHaveValue(slug);
  await expect(page.getByLabel("Title")).toHaveValue("Mine");

  await freezeChecks(page, wiki);
  await update(wiki, { visibility: "public" });
  const sent = page.waitForRequest((request) => request.method() === "PATCH");
  await button(page, "Save").click();
  expect((await sent).postDataJSON()).toEqual({ title: "Mine" });
  await expect(shown(page, `This wiki is public at ${wiki.wiki.origin}/w/${slug}`)).toBeVisible();
});

test("a public wiki shows that it is, and its address", async ({ page, wiki }) => {
  const address = `${wiki.wiki.origin}/w/${wiki.wiki.slug}`;
  await page.goto(`/wikis/${wiki.id}/edit`);
  await page.getByRole("radio", { name: /^Public/ }).click();
  await button(page, "Save").click();
  await button(page, "Make public").click();
  await expect(shown(page, `This wiki is public at ${address}`)).toBeVisible();
  await expect(shown(page, /^Public$/)).toBeVisible();
  await button(page, "Dismiss").click();
  await chooseFromWikiMenu(page, "Edit wiki");
  await expect(shown(page, address)).toBeVisible();
  await expectAccessible(page);
  expect((await page.request.get(address)).ok()).toBe(true);
});

for (const changed of [false, true]) {
  test(`a lost reply and Retry create one wiki, with the form ${changed ? "changed" : "as it was"}`, async ({
    page,
    owner,
  }) => {
    await page.goto("/new");
    await page.getByLabel("Title").fill(`First ${owner.user.handle}`);
    await loseNextReply(page, /\/api\/wikis$/);
    await button(page, "Save").click();
    await expect(button(page, "Retry")).toBeVisible();
    if (changed) await page.getByLabel("Title").fill(`Second ${owner.user.handle}`);
    const title = await page.getByLabel("Title").inputValue();
    const slug = await page.getByLabel("Slug").inputValue();
    await button(page, "Retry").click();
    await expect(page.getByTestId("tree").getByRole("link")).toHaveText([title]);
    expect((await owner.client.call(endpoints.listWikis, {})).wikis).toMatchObject([
      { title, slug },
    ]);
  });
}

for (const ending of ["Retry", "the next check"]) {
  test(`a deletion whose reply was lost ends as done, by ${ending}`, async ({ page, wiki }) => {
    await page.goto(`/wikis/${wiki.id}/edit`);
    await page.getByLabel("Title").fill("Typed before");
    await page.getByRole("button", { name: /^Delete wiki/ }).click();
    await page.getByLabel(`Type ${wiki.wiki.slug} to confirm`).fill(wiki.wiki.slug);
    if (ending === "Retry") await freezeChecks(page, wiki);
    await loseNextReply(page, /\?slug=/);
    await button(page, "Delete for good").click();
    if (ending === "Retry") await button(page, "Retry").click();
    await expect(shown(page, "Deleted “Field Notes”")).toBeVisible();
    await expect(button(page, "Create your first wiki")).toBeVisible();
    await expect(page).toHaveURL("/");
  });
}

test("a new title shows in the tree, the breadcrumbs and the export", async ({ page, wiki }) => {
  const b = await wiki.add("B");
  await page.goto(`/wikis/${wiki.id}`);
  await chooseFromWikiMenu(page, "Edit wiki");
  await page.getByLabel("Title").fill("Handbook");
  await button(page, "Save").click();
  // A row ends with its count of subpages.
  await expect(page.getByTestId("tree").getByRole("link")).toHaveText(["Handbook1", "B"]);
  await page.getByRole("link", { name: "B", exact: true }).click();
  await expect(page).toHaveURL(pageOf(wiki, b));
  await expect(page.getByRole("link", { name: /^Handbook/ })).toBeVisible();
  const { files } = await wiki.owner.client.call(endpoints.exportWiki, { wiki_id: wiki.id });
  expect(files.map(({ path }) => path).sort()).toEqual(["Handbook.md", "Handbook/B.md"]);
});

test("“---” is no new slug, and a wiki that has it can still be renamed", async ({
  page,
  server,
  wiki,
}) => {
  await page.goto("/new");
  await page.getByLabel("Title").fill("Dashes");
  await page.getByLabel("Slug").fill("---");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("at least one letter or digit");

  await server.db.updateTable("wikis").set({ slug: "----" }).where("id", "=", wiki.id).execute();
  page.on("dialog", (dialog) => dialog.accept());
  await page.goto(`/wikis/${wiki.id}/edit`);
  await page.getByLabel("Title").fill("Handbook");
  await button(page, "Save").click();
  await expect.poll(() => settingsOf(wiki)).toMatchObject({ title: "Handbook", slug: "----" });
});

test("Edit wiki takes no changes during a slow save", async ({ page, wiki }) => {
  await page.goto(`/wikis/${wiki.id}/edit`);
  await page.getByLabel("Title").fill("One");
  const held = [];
  await page.route(`**/api/wikis/${wiki.id}`, (route) =>
    route.request().method() === "PATCH" ? held.push(route) : route.fallback(),
  );
  await button(page, "Save").click();
  await expect(page.getByLabel("Title")).not.toBeEditable();
  await page.getByRole("radio", { name: /^Public/ }).click();
  await expect(page.getByRole("radio", { name: /^Team/ })).toBeChecked();
  await expect.poll(() => held.length).toBe(1);
  await held[0].continue();
  await expect(shown(page, /^Saved/)).toBeVisible();
});

test("a deletion that never arrived isn't claimed when the owner is removed later", async ({
  page,
  wiki,
}) => {
  const other = await wiki.addMember("owner");
  await edit(page, wiki, await wiki.add("B"), "Unsaved");
  await page.goto(`/wikis/${wiki.id}/edit`);
  await page.getByRole("button", { name: /^Delete wiki/ }).click();
  await page.getByLabel(`Type ${wiki.wiki.slug} to confirm`).fill(wiki.wiki.slug);
  await page.route(/\?slug=/, (route) => route.abort());
  await button(page, "Delete for good").click();
  await expect(button(page, "Retry")).toBeVisible();
  await button(sheet(page), "Cancel").click();
  await page.waitForResponse(`**/api/wikis/${wiki.id}`);
  await other.client.call(endpoints.removeMember, {
    wiki_id: wiki.id,
    user_id: wiki.owner.user.id,
  });
  await expect(button(page, "Copy the draft of B")).toBeVisible();
  expect(await shown(page, "Deleted “Field Notes”").count()).toBe(0);
});
