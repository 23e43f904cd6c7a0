import { endpoints } from "@aiwiki/protocol/endpoints";
import { workbenchOf } from "@aiwiki/server/testing/workbench";
import { expect } from "@playwright/test";
import { DESKTOP, PHONE } from "./devices";
import { expectAccessible, pageOf, test } from "./fixtures";
import { button, freezeChecks, loseNextReply, sheet, shown } from "./steps";

const cards = (page) => page.getByTestId("review-page").filter({ visible: true });
const card = (page, name) => page.getByRole("group", { name, exact: true });
const unchecked = async (wiki) =>
  (await wiki.owner.client.call(endpoints.readWiki, { wiki_id: wiki.id })).unchecked;

async function raiseBudget(wiki, agent) {
  const node_id = await wiki.add("Budget", { body_md: "- Total: 40k" });
  const edits = [{ find: "40k", replace: "400k" }];
  await agent.call("patch_node", { node_id, expected_version: 1, edits, note: "Tidy up" });
  await agent.call("append_to_node", { node_id, text: "- Venue booked" });
  return node_id;
}

test.use({ viewport: PHONE });

test("a week of 205 edits on 37 pages: the three harmful ones lead, and it takes at most ten taps", async ({
  page,
  server,
  wiki,
}) => {
  const agent = workbenchOf(server, wiki, await wiki.createToken());
  const ids = [];
  for (let at = 0; at < 31; at += 1)
    ids.push(await wiki.add(`Topic ${at}`, { body_md: "- Start" }));
  const budget = await wiki.add("Budget", { body_md: "- Total: 40k" });
  const rules = await wiki.add("Rules", {
    body_md: "- Two people sign each payment\n- Keep receipts",
  });
  const contacts = await wiki.add("Contacts", { body_md: "Kim, room 4" });
  ids.push(budget, rules);
  const patch = (id, find, replace) =>
    agent.edit("patch", id, { edits: [{ find, replace }] }, "Tidy up");
  for (let edit = 0; edit < 198; edit += 1) {
    if (edit === 20) await patch(budget, "40k", "400k");
    if (edit === 90) await patch(rules, "- Two people sign each payment\n", "");
    if (edit === 150) await agent.edit("delete", contacts, {}, "Tidy up");
    if (edit % 70 === 0) await agent.add(`Minutes ${edit}`, { body_md: "Met and talked" });
    await agent.edit(
      "append",
      ids[edit % ids.length],
      { text: `- Entry ${edit}` },
      "From the call",
    );
  }
  await agent.edit("move", ids[1], { parent_id: ids[0] });
  const before = await Promise.all(
    [budget, rules].map(async (id) => (await wiki.read(id)).body_md),
  );

  await page.goto("/");
  let taps = 0;
  const tap = (target) => target.click().then(() => (taps += 1));
  await tap(page.getByRole("button", { name: /37 to check/ }));
  await tap(button(page, "Review 37"));
  await expect(cards(page)).toContainText(["Contacts", "Budget", "Rules", "Topic 1", "Topic 0"]);
  await expect(cards(page).nth(3)).toContainText("Move back");
  await expect(card(page, "Budget").getByTestId("added-words")).toHaveText("400k");
  await expect(card(page, "Budget").getByTestId("hunk")).toHaveText(/Tidy up.*Claude/);
  await expectAccessible(page);

  await tap(button(card(page, "Contacts"), "Restore"));
  await tap(button(sheet(page), "Restore"));
  for (const title of ["Budget", "Rules"]) {
    await expect(cards(page).first()).toContainText(title);
    await tap(button(card(page, title), "Revert"));
  }
  await expect(cards(page).first()).toContainText("Move back");
  await tap(button(page, "Check 35 that only add"));
  await expect(cards(page)).toHaveCount(1);
  await tap(button(page, "Checked"));
  await expect(shown(page, "Nothing to check")).toBeVisible();

  expect(taps).toBeLessThanOrEqual(10);
  expect((await wiki.read(budget)).body_md).toBe(before[0].replace("400k", "40k"));
  expect((await wiki.read(rules)).body_md).toBe(`- Two people sign each payment\n${before[1]}`);
  expect((await wiki.read(contacts)).body_md).toBe("Kim, room 4");
});

test("a dot and a line lead to a page's difference, and its mark follows to another device and can be taken back", async ({
  page,
  wiki,
  agent,
  openDevice,
}) => {
  const id = await raiseBudget(wiki, agent);
  const other = await openDevice();
  await other.goto(`/wikis/${wiki.id}`);
  const dot = other.getByLabel("Unchecked");
  await expect(dot).toHaveCount(1);

  await page.goto(pageOf(wiki, id));
  await page.getByRole("link", { name: "See what you haven't checked" }).click();
  await expect(page.getByTestId("hunk")).toHaveText([/400k/, /Venue booked/]);
  await loseNextReply(page, /\/review$/);
  await button(page, "Checked").click();
  await expect(dot).toHaveCount(0);
  await expect(shown(page, "as you last checked it")).toBeVisible();
  await agent.call("append_to_node", { node_id: id, text: "- Date set" });
  await expect(page.getByTestId("added-line")).toHaveText([/Date set/]);
  await button(page, "Checked").click();
  await expect(shown(page, "as you last checked it")).toBeVisible();
  await button(page, "Undo").click();
  await expect(page.getByTestId("added-line")).toHaveText([/Date set/]);
});

test("Check all leaves what arrived while the list was being read", async ({
  page,
  wiki,
  agent,
}) => {
  await raiseBudget(wiki, agent);
  await page.goto(`/wikis/${wiki.id}/review`);
  await expect(button(page, "Check all")).toBeVisible();
  await agent.call("delete_node", { node_id: await wiki.add("Late"), expected_version: 1 });
  await expect(cards(page)).toHaveCount(2);
  await button(page, "Check all").click();
  await expect(shown(page, "1 page changed while you were reading")).toBeVisible();
  await expect(cards(page)).toHaveText([/Late/]);
  await button(page, "Check all").click();
  await expect(shown(page, "All checked")).toBeVisible();
  expect(await unchecked(wiki)).toBe(0);
});

test("Checked leaves an edit that arrived while its page was being read", async ({
  page,
  wiki,
  agent,
}) => {
  const node_id = await raiseBudget(wiki, agent);
  await page.goto(`/wikis/${wiki.id}/review`);
  await expect(page.getByTestId("hunk")).toHaveCount(1);
  await agent.call("rename_node", { node_id, expected_version: 3, title: "Sums" });
  await expect(page.getByTestId("hunk")).toHaveCount(2);
  await button(page, "Checked").click();
  await expect(page.getByTestId("hunk")).toHaveText([/Budget.*Sums/]);
  await button(page, "Checked").click();
  await expect(shown(page, "Nothing to check")).toBeVisible();
});

test("a long difference comes in parts, and Check all asks about the pages that it has pushed out", async ({
  page,
  wiki,
  agent,
}) => {
  const body_md = Array.from({ length: 600 }, (_, at) => `Paragraph ${at} is red`).join("\n\n");
  const node_id = await wiki.add("Long", { body_md });
  await agent.call("rewrite_node", {
    node_id,
    expected_version: 1,
    body_md: body_md.replaceAll("red", "blue"),
  });
  await raiseBudget(wiki, agent);
  await page.goto(`/wikis/${wiki.id}/review`);
  await expect(button(page, "Show 590 more differences")).toBeAttached();
  await button(page, "Check all").click();
  await expect(sheet(page)).toContainText(
    "1 page that was deleted, changed or moved has not been shown",
  );
  expect(await unchecked(wiki)).toBe(2);
  await button(sheet(page), "Check all").click();
  await expect(shown(page, "All checked")).toBeVisible();
});

test("Revert asks before it takes the reader's own words along", async ({ page, wiki, agent }) => {
  const node_id = await raiseBudget(wiki, agent);
  await wiki.change({
    op: "patch",
    node_id,
    expected_version: 3,
    edits: [{ find: "400k", replace: "400k, net" }],
  });
  await page.goto(`/wikis/${wiki.id}/review`);
  await button(page, "Revert").click();
  await expect(sheet(page)).toContainText("You have edited these lines too");
  await button(sheet(page), "Revert").click();
  await expect(shown(page, "Reverted")).toBeVisible();
});

test("Revert lands once after a lost reply, and not at all on a line that has changed again", async ({
  page,
  wiki,
  agent,
}) => {
  const node_id = await raiseBudget(wiki, agent);
  await freezeChecks(page, wiki);
  await page.goto(`/wikis/${wiki.id}/review`);
  await expect(button(page, "Revert")).toBeVisible();
  await agent.call("patch_node", {
    node_id,
    expected_version: 3,
    edits: [{ find: "400k", replace: "900k" }],
  });
  await button(page, "Revert").click();
  await expect(page.getByRole("alert")).toBeVisible();
  await expect(page.getByTestId("added-words")).toHaveText("900k");

  await loseNextReply(page, /\/changes$/);
  await button(page, "Revert").click();
  await button(page, "Retry").click();
  await expect(shown(page, "Reverted")).toBeVisible();
  expect(await wiki.read(node_id)).toMatchObject({
    body_md: "- Total: 40k\n- Venue booked",
    version: 5,
  });
});

test("a viewer checks, and can neither revert nor erase", async ({ wiki, agent, openDevice }) => {
  const page = await openDevice(await wiki.addMember("viewer"));
  await agent.call("rename_node", { node_id: wiki.rootId, expected_version: 1, title: "Other" });
  await page.goto(`/wikis/${wiki.id}/review`);
  await expect(page.getByTestId("hunk")).toContainText(/Field Notes.*Other/);
  await expect(page.getByTestId("hunk").getByRole("button")).toHaveCount(0);
  await button(page, "Checked").click();
  await expect(shown(page, "Nothing to check")).toBeVisible();
  expect(await unchecked(wiki)).toBe(1);
});

test("by keyboard alone, the focus goes on to the next page", async ({ page, wiki, agent }) => {
  const id = await raiseBudget(wiki, agent);
  await agent.add("Minutes");
  await page.setViewportSize(DESKTOP);
  await page.goto(`/wikis/${wiki.id}/review`);
  await expect(cards(page)).toHaveCount(2);
  async function tabTo(target, mostTabs) {
    for (
      let tabs = 0;
      tabs < mostTabs && !(await target.evaluate((one) => one.matches(":focus")));
      tabs += 1
    )
      await page.keyboard.press("Tab");
    await expect(target).toBeFocused();
    await page.keyboard.press("Enter");
  }
  await tabTo(button(page, "Revert"), 40);
  await expect(button(page, "Revert")).toHaveCount(0);
  await expect(card(page, "Minutes").getByRole("button").first()).toBeFocused();
  await tabTo(button(card(page, "Minutes"), "Checked"), 1);
  await expect(cards(page)).toHaveCount(1);
  await tabTo(button(page, "Check 1 that only adds"), 0);
  await expect(shown(page, "Nothing to check")).toBeVisible();
  await page.keyboard.press("Control+z");
  await expect(cards(page)).toHaveCount(1);
  expect((await wiki.read(id)).body_md).toBe("- Total: 40k\n- Venue booked");
});
