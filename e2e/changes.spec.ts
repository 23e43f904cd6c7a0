import { expect } from "@playwright/test";
import { expectAccessible, test } from "./fixtures";
import { button, holdRequest, loseNextReply, sheet, shown } from "./steps";

function runs(page) {
  return page.getByTestId("run");
}

async function openAgentRun(page, wiki) {
  await page.goto(`/wikis/${wiki.id}/changes`);
  await page.getByRole("button", { name: /^Claude/ }).click();
}

test("runs open to changes and versions, and filter by who made them", async ({
  page,
  wiki,
  agent,
}) => {
  const b = await wiki.add("Budget", { body_md: "Ten euros" });
  await agent.add("Minutes");
  await agent.call("patch_node", {
    node_id: b,
    expected_version: 1,
    edits: [{ find: "Ten", replace: "Twenty" }],
    note: "Prices rose",
  });
  await page.goto(`/wikis/${wiki.id}`);
  await button(page, "Recent changes").click();
  await expect(runs(page)).toHaveText([
    /Claude.*2 changes.*Prices rose.*Budget · Minutes/,
    /person-/,
  ]);
  await page.getByRole("radio", { name: "People" }).click();
  await expect(runs(page)).toHaveText([/person-/]);
  await page.getByRole("radio", { name: "Agents" }).click();
  await expect(runs(page)).toHaveText([/Claude/]);

  await page.getByRole("button", { name: /^Claude/ }).click();
  await expect(page.getByTestId("change")).toHaveText([
    /Prices rose.*Budget.*Rewritten/,
    /Minutes.*Created/,
  ]);
  await expectAccessible(page);
  await page.getByRole("link", { name: /Budget.*Rewritten/ }).click();
  await expect(page.getByTestId("added-words")).toHaveText("Twenty");
  await button(page, "Back").click();
  await expect(page.getByRole("link", { name: /Budget.*Rewritten/ })).toBeVisible();
});

test("edits show their lines, an append is an addition, and what was undone says by whom", async ({
  page,
  wiki,
  agent,
}) => {
  const node_id = await wiki.add("Budget", { body_md: "- 40k" });
  await agent.call("rewrite_node", { node_id, expected_version: 1, body_md: "- 400k" });
  await agent.call("append_to_node", { node_id, text: "- Venue\n- Date" });
  await openAgentRun(page, wiki);
  await expect(runs(page).first()).toContainText("+3−1");
  const changes = page.getByTestId("change");
  await expect(changes).toHaveText([/Text added.*\+2−0/, /Rewritten.*\+1−1/]);
  await button(changes.last(), "Undo this change").click();
  await button(sheet(page), "Undo").click();
  await expect(changes.last()).toContainText(`Undone by ${wiki.owner.user.handle}`);
  expect((await wiki.read(node_id)).body_md).toBe("- 40k\n- Venue\n- Date");

  await page.getByRole("link", { name: /Rewritten/ }).click();
  await button(page, "Next edit").click();
  await expect(page.getByTestId("added-line")).toHaveText([/Venue/, /Date/]);
  await button(page, "Next edit").click();
  await expect(button(page, "Next edit")).toBeDisabled();
  await button(page, "Previous edit").click();
  await expect(shown(page, "Claude added text")).toBeVisible();
  await button(page, "Back").click();
  await expect(changes.first()).toBeVisible();
});

test("an edit whose line was changed again is not undone, and opens in the conflict view", async ({
  page,
  wiki,
  agent,
}) => {
  const node_id = await wiki.add("Budget", { body_md: "Total: 40k" });
  await agent.call("rewrite_node", { node_id, expected_version: 1, body_md: "Total: 400k" });
  await wiki.change({
    op: "rewrite",
    node_id,
    expected_version: 2,
    body_md: "Total: 400k net\nVenue",
  });
  await openAgentRun(page, wiki);
  await button(page, "Undo this change").click();
  await expect(sheet(page)).toContainText("changed again");
  await button(sheet(page), "Compare").click();
  await expect(page.getByTestId("removed-line")).toContainText("400k net");
  await button(page, "Keep mine").click();
  await expect(shown(page, "Saved")).toBeVisible();
  expect((await wiki.read(node_id)).body_md).toBe("Total: 40k\nVenue");
});

test("a run is undone after a preview, once, sparing a person's edit", async ({
  page,
  wiki,
  agent,
}) => {
  const [kept, spoilt, dropped] = [
    await wiki.add("Kept"),
    await wiki.add("Spoilt"),
    await wiki.add("Dropped"),
  ];
  const added = await agent.add("Added");
  for (const node_id of [kept, spoilt])
    await agent.call("append_to_node", { node_id, text: "Wrong" });
  await agent.call("delete_node", { node_id: dropped, expected_version: 1 });
  await wiki.change({ op: "rewrite", node_id: kept, expected_version: 2, body_md: "Fixed" });

  await openAgentRun(page, wiki);
  await button(page, "Undo all 4 changes").click();
  await expect(sheet(page)).toContainText(
    /stay as it is.*Kept.*changed again.*be deleted.*Added.*come back.*Dropped.*be reverted.*Spoilt/,
  );
  expect((await wiki.read(spoilt)).body_md).toBe("Wrong");
  await expectAccessible(page);

  await loseNextReply(page, /\/undo$/);
  await button(sheet(page), "Undo").click();
  await button(page, "Retry").click();
  await expect(shown(page, "Undone on 3 pages. 1 page was left as it is.")).toBeVisible();
  expect(await wiki.read(spoilt)).toMatchObject({ body_md: "", version: 3 });
  expect((await wiki.read(kept)).body_md).toBe("Fixed");
  expect((await wiki.read(dropped)).title).toBe("Dropped");
  await expect(wiki.read(added)).rejects.toMatchObject({ code: "node_deleted" });

  await button(page, "Undo all 4 changes").click();
  await expect(sheet(page)).toContainText("nothing left to undo");
  await expect(button(sheet(page), "Undo")).toBeDisabled();
});

test("a page that goes back only to a person's edit is shown and reported so", async ({
  page,
  wiki,
  agent,
}) => {
  const node_id = await wiki.add("Budget");
  await agent.call("append_to_node", { node_id, text: "Agent" });
  await wiki.change({ op: "rewrite", node_id, expected_version: 2, body_md: "Person" });
  await agent.call("rewrite_node", { node_id, expected_version: 3, body_md: "" });
  await openAgentRun(page, wiki);
  await button(page, "Undo all 2 changes").click();
  await expect(sheet(page)).toContainText(/be reverted.*Budget.*Only in part/);
  await button(sheet(page), "Undo").click();
  await expect(shown(page, /^1 page was undone only in part/)).toBeVisible();
  expect((await wiki.read(node_id)).body_md).toBe("Person");
});

test("an undo that would do more than its preview showed is previewed anew", async ({
  page,
  wiki,
  agent,
}) => {
  for (const title of ["One", "Two"]) await agent.add(title);
  await openAgentRun(page, wiki);
  await button(page, "Undo all 2 changes").click();
  await expect(sheet(page)).toContainText("2 pages will be deleted");
  const held = holdRequest(page, /\/undo$/);
  await button(sheet(page), "Undo").click();
  const confirmation = await held;
  await agent.add("Late");
  await confirmation.continue();
  await expect(page.getByRole("alert")).toContainText("changed since this preview");
  await expect(sheet(page)).toContainText(/3 pages will be deleted.*Late/);
  expect((await wiki.read(wiki.rootId)).child_count).toBe(3);
  await button(sheet(page), "Undo").click();
  await expect(shown(page, "Undone on 3 pages.")).toBeVisible();
});

test("Retry after a lost reply reports the undo, though the preview has moved on", async ({
  page,
  wiki,
  agent,
}) => {
  for (const title of ["One", "Two"]) await agent.add(title);
  await openAgentRun(page, wiki);
  await button(page, "Undo all 2 changes").click();
  await loseNextReply(page, /\/undo$/);
  await button(sheet(page), "Undo").click();
  await expect(sheet(page)).toContainText("nothing left to undo");
  await button(page, "Retry").click();
  await expect(shown(page, "Undone on 2 pages.")).toBeVisible();
});

test("the Deleted list says where a page would come back, and follows a second tab", async ({
  page,
  wiki,
}) => {
  const b = await wiki.add("B");
  const c = await wiki.add("C", { parent_id: b });
  for (const node_id of [c, b]) await wiki.change({ op: "delete", node_id, expected_version: 1 });
  const other = await page.context().newPage();
  for (const tab of [page, other]) {
    await tab.goto(`/wikis/${wiki.id}/changes`);
    await button(tab, "Deleted").click();
    await expect(shown(tab, "come back under the root")).toHaveCount(1);
    await button(tab, "Restore B").click();
  }
  await button(sheet(other), "Restore").click();
  await expect(shown(other, "Restored “B”")).toBeVisible();
  await button(sheet(page), "Restore").click();
  await expect(page.getByRole("alert")).toContainText("Someone changed this page");
  await expect(button(page, "Restore B")).toBeHidden();
  await expect(shown(page, "come back under the root")).toHaveCount(0);
  expect((await wiki.read(b)).version).toBe(3);
});

test("one change of thousands of pages is listed in parts, and undone alone", async ({
  page,
  wiki,
  agent,
}) => {
  const stays = await agent.add("Stays");
  const body_md = Array.from({ length: 2000 }, (_, n) => `# Part ${n}`).join("\n");
  await agent.add("Dump", { body_md, split_headings: true });
  await openAgentRun(page, wiki);
  await button(page, "Show 1998 more").click();
  await expect(page.getByTestId("change").first().getByRole("link")).toHaveCount(200);

  await button(page, "Undo this change").first().click();
  await expect(sheet(page)).toContainText("2001 pages will be deleted");
  expect(
    await sheet(page)
      .getByText(/^Part /)
      .count(),
  ).toBeLessThan(200);
  await button(sheet(page), "Undo").click();
  await expect(shown(page, "Undone on 2001 pages")).toBeVisible();
  expect((await wiki.read(wiki.rootId)).child_count).toBe(1);
  expect((await wiki.read(stays)).version).toBe(1);
});

test("deleted pages are listed, and only an owner restores or undoes", async ({
  page,
  wiki,
  agent,
  openDevice,
}) => {
  const b = await wiki.add("B");
  const c = await wiki.add("C", { parent_id: b });
  await agent.call("delete_node", { node_id: b, expected_version: 1, recursive: true });
  const editor = await openDevice(await wiki.addMember("editor"));
  for (const device of [editor, page]) {
    await openAgentRun(device, wiki);
    await expect(device.getByTestId("change")).toBeVisible();
    await expect(button(device, "Undo this change")).toHaveCount(device === page ? 1 : 0);
    await button(device, "Deleted").click();
    await expect(shown(device, "With 1 subpage")).toBeVisible();
    await expect(button(device, "Restore B")).toHaveCount(device === page ? 1 : 0);
  }
  await expectAccessible(page);
  await button(page, "Restore B").click();
  await button(sheet(page), "Restore").click();
  await expect(shown(page, "No page is deleted.")).toBeVisible();
  expect((await wiki.read(c)).parent_id).toBe(b);
});
