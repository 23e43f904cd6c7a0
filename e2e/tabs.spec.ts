import { endpoints } from "@aiwiki/protocol/endpoints";
import { signUpPerson, TEST_PASSWORD } from "@aiwiki/server/testing/test-wiki";
import { expect } from "@playwright/test";
import { edit, save, source, storedDrafts } from "./editor-steps";
import { expectAccessible, pageOf, test } from "./fixtures";
import { button, chooseFromWikiMenu, freezeChecks, sheet, shown } from "./steps";

async function signIn(page, { user }) {
  await page.getByLabel("Handle").fill(user.handle);
  await page.getByLabel("Password").fill(TEST_PASSWORD);
  await button(page, "Sign in").click();
  await expect(page.getByLabel("Handle")).toBeHidden();
}

async function signOut(page) {
  await button(page, "Sign out").click();
  await button(sheet(page), "Sign out").click();
  await expect(page.getByLabel("Handle")).toBeVisible();
}

function standing({ client }) {
  return client.call(endpoints.listWikis, {}).then(
    () => "valid",
    ({ code }) => code,
  );
}

for (const order of ["before", "after"]) {
  test(`a draft is kept when a tab opened ${order} it saves the page`, async ({
    page,
    context,
    wiki,
  }) => {
    const b = await wiki.add("B");
    const other = await context.newPage();
    if (order === "before") await edit(other, wiki, b);
    await edit(page, wiki, b, "First tab");
    if (order === "after") await edit(other, wiki, b);
    await source(other).fill("Second tab");
    await save(other);
    await expect.poll(() => storedDrafts(page)).toEqual(["First tab"]);
    await button(page, "Back").click();
    await expect(shown(page, "Your draft is kept")).toBeVisible();
    await edit(page, wiki, b);
    await expect(source(page)).toHaveValue("First tab");
  });
}

test("a draft that another tab saves as it is leaves none behind", async ({
  page,
  context,
  wiki,
}) => {
  const b = await wiki.add("B");
  await edit(page, wiki, b, "Same");
  const other = await context.newPage();
  await edit(other, wiki, b);
  const reread = page.waitForResponse(
    async (reply) => reply.url().endsWith(`/nodes/${b}`) && (await reply.json()).version === 2,
  );
  await save(other);
  await reread;
  await button(page, "Back").click();
  await expect(shown(page, "Same")).toBeVisible();
  await expect.poll(() => storedDrafts(page)).toEqual([]);
  await expect(shown(page, "Your draft is kept")).toBeHidden();
});

test("two tabs that type on one page lose neither text", async ({ page, context, wiki }) => {
  const b = await wiki.add("B");
  const [other, tree] = [await context.newPage(), await context.newPage()];
  await tree.goto(`/wikis/${wiki.id}`);
  await edit(page, wiki, b, "Left");
  await edit(other, wiki, b, "Right");
  await expect.poll(() => storedDrafts(page)).toEqual(["Left", "Right"]);
  await other.reload();
  await expect(source(other)).toHaveValue("Right");
  await page.reload();
  await expect(source(page)).toHaveValue("Left");
  await Promise.all([page.close(), other.close()]);

  const texts = [];
  for (const index of [0, 1]) {
    await button(tree, "Drafts").click();
    await sheet(tree).getByRole("button", { name: /^B/ }).nth(index).click();
    texts.push(await source(tree).inputValue());
    await button(tree, "Back").click();
  }
  expect(texts.sort()).toEqual(["Left", "Right"]);
});

test("tabs follow a sign-out and a sign-in, with nothing of the last person's", async ({
  page,
  context,
  wiki,
  server,
}) => {
  const next = await signUpPerson(server);
  await edit(page, wiki, await wiki.add("Salaries"), "Secret");
  const other = await context.newPage();
  await other.goto("/settings");
  await button(other, "Sign out").click();
  await expect(sheet(other)).toContainText("This unsaved draft is removed");
  await expect(sheet(other)).toContainText("Salaries");
  await expectAccessible(other);
  await button(sheet(other), "Cancel").click();
  expect(await storedDrafts(other)).toEqual(["Secret"]);

  await signOut(other);
  await expect(page.getByLabel("Handle")).toBeVisible();
  await expect(shown(page, /draft is kept|session has ended/)).toBeHidden();
  await signIn(other, next);
  await expect(button(page, "Create your first wiki")).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Secret|Salaries/);
});

test("an older tab's 401 leaves the new session, and shows none of the old one's pages", async ({
  page,
  context,
  wiki,
  server,
}) => {
  const next = await signUpPerson(server);
  // This tab is told of nothing, as one that the browser has put to sleep.
  await page.addInitScript(() =>
    addEventListener("storage", (event) => event.stopImmediatePropagation()),
  );
  await page.goto(pageOf(wiki, await wiki.add("Salaries", { body_md: "Secret" })));
  await expect(shown(page, "Secret")).toBeVisible();
  await page.route(/\/api\//, (route) => route.abort());
  const other = await context.newPage();
  await other.goto("/settings");
  await signOut(other);
  await signIn(other, next);
  await expect.poll(() => standing(wiki.owner)).toBe("unauthorized");

  await page.unrouteAll();
  await expect(page.getByText(/Secret|Salaries/)).toHaveCount(0);
  await button(page, "Back").click();
  await expect(button(page, "Create your first wiki")).toBeVisible();
  await other.reload();
  await expect(button(other, "Create your first wiki")).toBeVisible();
});

for (const restart of [false, true]) {
  test(`a sign-out with no network ends the session later${restart ? ", after a restart" : ""}`, async ({
    page,
    context,
    owner,
  }) => {
    await page.goto("/settings");
    await expect(button(page, "Sign out")).toBeVisible();
    await context.setOffline(true);
    await signOut(page);
    expect(await standing(owner)).toBe("valid");
    if (restart) await page.close();
    await context.setOffline(false);
    const tab = restart ? await context.newPage() : page;
    if (restart) await tab.goto("/");
    await expect.poll(() => standing(owner), { timeout: 60_000 }).toBe("unauthorized");
    await expect(tab.getByLabel("Handle")).toBeVisible();
    await expect
      .poll(() => tab.evaluate(() => JSON.stringify(localStorage)))
      .not.toContain(owner.token);
  });
}

test("leaving a wiki also removes the draft that another tab has open", async ({
  wiki,
  openDevice,
}) => {
  const page = await openDevice(await wiki.addMember("editor"));
  await edit(page, wiki, await wiki.add("B"), "Secret");
  const other = await page.context().newPage();
  await other.goto(`/wikis/${wiki.id}`);
  await freezeChecks(page, wiki);
  await chooseFromWikiMenu(other, "Leave wiki");
  await button(sheet(other), "Leave wiki").click();
  await expect(shown(other, "You left")).toBeVisible();
  await page.unrouteAll();
  await expect(page.getByRole("heading", { name: "Not found" })).toBeVisible();
  expect(await shown(page, "Your draft is kept").count()).toBe(0);
  expect(await storedDrafts(page)).toEqual([]);
});
