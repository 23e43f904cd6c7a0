import { endpoints } from "@aiwiki/protocol/endpoints";
import { expect } from "@playwright/test";
import { expectAccessible, pageOf, test } from "./fixtures";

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
  await page.getByRole("link", { name: "B", exact: true }).click();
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
