import { endpoints } from "@aiwiki/protocol/endpoints";
import { expect } from "@playwright/test";
import { expectAccessible, pageOf, test } from "./fixtures";
import { button, sheet, shown } from "./steps";

const BODY = "The text of B.";

function banner(page) {
  return page.getByRole("status").filter({ hasText: "Offline" });
}

function stored(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** Opens B from the Tree, and waits until it is stored. */
async function readB(page, wiki) {
  const id = await wiki.add("B", { body_md: BODY });
  await page.goto(`/wikis/${wiki.id}`);
  await page.getByRole("link", { name: /^B\b/ }).click();
  await expect(page.getByText(BODY)).toBeVisible();
  await expect.poll(() => stored(page)).toContain(BODY);
  return id;
}

test("acceptance check 12: offline", async ({ page, context, wiki, agent }) => {
  const id = await readB(page, wiki);
  await page.getByRole("button", { name: "Back" }).click();
  await context.setOffline(true);
  await expect(page.getByRole("button", { name: "Search" })).toBeDisabled();

  await page.getByRole("link", { name: "B", exact: true }).click();
  await expect(page.getByText(BODY)).toBeVisible();
  await expect(banner(page)).toBeVisible();
  await expect(page.getByRole("button", { name: "Edit source" })).toBeDisabled();
  await expect(page.getByRole("alert")).toHaveCount(0);
  await expectAccessible(page);

  await agent.call("append_to_node", { node_id: id, text: "Written meanwhile." });
  await context.setOffline(false);
  await expect(page.getByText("Written meanwhile.")).toBeVisible();
  await expect(banner(page)).toBeHidden();
  await expect(page.getByRole("button", { name: "Edit source" })).toBeEnabled();
});

test("what was read is there after a restart with no server", async ({ page, wiki }) => {
  await wiki.add("Unread");
  await readB(page, wiki);
  await page.route(/\/(?:api\/|health)/, (route) => route.abort());
  await page.goto(`/wikis/${wiki.id}`);
  await page.getByRole("link", { name: "B", exact: true }).click();
  await expect(page.getByText(BODY)).toBeVisible();
  await expect(banner(page)).toBeVisible();
  await page.goBack();
  await page.getByRole("link", { name: "Unread" }).click();
  await expect(page.getByText(/not stored on this device/)).toBeVisible();
  await page.unrouteAll();
  await expect(page.getByRole("heading", { name: "Unread" })).toBeVisible();
});

test("a server that never answers counts as offline", async ({ page, wiki, server }) => {
  await readB(page, wiki);
  server.switches.timeout = true;
  await page.reload();
  await expect(page.getByText(BODY)).toBeVisible({ timeout: 60_000 });
  await expect(banner(page)).toBeVisible({ timeout: 60_000 });
});

test("a removed member loses the open page and its stored copy", async ({ wiki, openDevice }) => {
  const member = await wiki.addMember("viewer");
  const page = await openDevice(member);
  await readB(page, wiki);
  await wiki.owner.client.call(endpoints.removeMember, {
    wiki_id: wiki.id,
    user_id: member.user.id,
  });
  await expect(page.getByText(/you don't have access/)).toBeVisible();
  await expect(page.getByText(BODY)).toHaveCount(0);
  await expect.poll(() => stored(page)).not.toMatch(/The text of B|Field Notes/);
});

test("a 401 forgets the token and pages, and keeps the way back", async ({
  page,
  wiki,
  server,
}) => {
  const id = await readB(page, wiki);
  server.switches.unauthorized = true;
  await expect(page).toHaveURL(`/sign-in?next=${encodeURIComponent(pageOf(wiki, id))}`);
  await expect.poll(() => stored(page)).not.toMatch(/The text of B|Field Notes|token/);
});

test("a page that fails to load offers Retry in a toast", async ({ page, wiki }) => {
  const id = await wiki.add("B", { body_md: BODY });
  const json = { error: { code: "internal", message: "Broken for this test." } };
  await page.route("**/page", (route) => route.fulfill({ status: 500, json }));
  await page.goto(pageOf(wiki, id));
  await expect(page.getByRole("alert")).toContainText("Something went wrong");
  await page.unrouteAll();
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page.getByText(BODY)).toBeVisible();
});

for (const [how, fail] of Object.entries({
  "is cut off": (route) => route.abort(),
  "is refused": (route) =>
    route.fulfill({ status: 500, json: { error: { code: "internal", message: "Broken." } } }),
})) {
  test(`an edit still shows when its refresh ${how}`, async ({ page, wiki }) => {
    const node_id = await readB(page, wiki);
    await page.route("**/page", fail, { times: 2 });
    await wiki.change({ op: "append", node_id, text: "Written once." });
    await expect(page.getByText("Written once.")).toBeVisible();
    await expect(page.getByRole("alert")).toHaveCount(0);
  });
}

/** Cuts off the server but not the app's own files, as on a phone, and starts at this address. */
async function restartOffline(page, address) {
  await page.route(/\/(?:api\/|health)/, (route) => route.abort());
  await page.goto(address);
  await expect(banner(page).filter({ visible: true })).toBeVisible();
}

async function readByLink(page, wiki, id, text) {
  await page.goto(pageOf(wiki, id));
  await expect.poll(() => stored(page)).toContain(text);
}

test("pages read from Search are listed offline, and in the tree", async ({ page, wiki }) => {
  const cities = ["Porto", "Ghent", "Turin", "Graz", "Lyon"];
  for (const city of cities) {
    const region = await wiki.add(`Region ${city[1]}${city[2]}`);
    const parent_id = await wiki.add("Cities", { parent_id: region });
    await wiki.add(city, { parent_id, body_md: `All about ${city}.` });
  }
  await page.goto(`/wikis/${wiki.id}`);
  await button(page, "Search").click();
  for (const city of cities) {
    await page.getByLabel("Search titles and text").fill(city);
    await page.getByRole("link", { name: new RegExp(`^${city}`) }).click();
    await expect(page.getByRole("heading", { name: city })).toBeVisible();
    await button(page, "Back").click();
  }
  await page.context().setOffline(true);
  await button(page, "Back").click();

  for (const name of cities) {
    await expect(page.getByRole("link", { name, exact: true })).toBeVisible();
  }
  await button(page, "Recently read").click();
  await expect(sheet(page).getByRole("button", { name: /Cities$/ })).toHaveText(
    cities.toReversed().map((city) => new RegExp(`^${city}`)),
  );
  await expect(page.getByRole("alert")).toHaveCount(0);
  await expectAccessible(page);
  await sheet(page).getByRole("button", { name: "Turin" }).click();
  await expect(shown(page, "All about Turin.")).toBeVisible();
});

test("offline, a section opens, and so does a stored page's address", async ({ page, wiki }) => {
  const parent_id = await wiki.add("A", { body_md: "The text of A." });
  const id = await wiki.add("B", { parent_id, body_md: BODY });
  await wiki.add("C", { parent_id: id, body_md: "The text of C." });
  await readByLink(page, wiki, parent_id, BODY);
  await restartOffline(page, `/n/${parent_id}`);
  await page.getByRole("link", { name: "B", exact: true }).click();
  await expect(page.getByRole("heading", { name: "B", level: 1 })).toBeVisible();
  await expect(page.getByRole("heading", { name: "C", level: 2 })).toBeVisible();
  await expect(shown(page, BODY)).toBeVisible();
  await expect(shown(page, /Changed by|Linked from/)).toHaveCount(0);

  await page.unrouteAll();
  await expect(shown(page, "Linked from")).toBeVisible();
});

test("a page known to be deleted doesn't come back offline", async ({ page, wiki }) => {
  const parent_id = await wiki.add("A", { body_md: "The text of A." });
  const id = await wiki.add("B", { parent_id, body_md: BODY });
  await readByLink(page, wiki, parent_id, BODY);
  await page.getByRole("link", { name: "B", exact: true }).click();
  await expect(page.getByRole("heading", { name: "B", level: 1 })).toBeVisible();
  await wiki.change({ op: "delete", node_id: id, expected_version: 1 });
  await expect(shown(page, BODY)).toHaveCount(0);

  await restartOffline(page, `/n/${id}`);
  await expect(page.getByText(/not stored on this device/)).toBeVisible();
  await page.goto(`/wikis/${wiki.id}`);
  await button(page, "Recently read").click();
  await expect(sheet(page).getByRole("button", { name: /Field Notes/ })).toHaveText([/^A/]);
  await sheet(page).getByRole("button", { name: "A Field Notes" }).click();
  await expect(page.getByText("The text of A.")).toBeVisible();
  await expect(page.getByText(BODY)).toHaveCount(0);
});

test("a wiki that the reader lost is not listed offline", async ({ wiki, openDevice }) => {
  const member = await wiki.addMember("viewer");
  const id = await wiki.add("B", { body_md: BODY });
  const page = await openDevice(member);
  await page.goto("/");
  await expect.poll(() => stored(page)).toContain("Field Notes");
  await readByLink(page, wiki, id, BODY);
  await wiki.owner.client.call(endpoints.removeMember, {
    wiki_id: wiki.id,
    user_id: member.user.id,
  });
  await expect.poll(() => stored(page)).not.toMatch(/The text of B|Field Notes/);
  await restartOffline(page, `/n/${id}`);
  await expect(page.getByText(/not stored on this device/)).toBeVisible();
});
