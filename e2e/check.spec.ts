import { expect } from "@playwright/test";
import { addMany, expectAccessible, pageOf, test } from "./fixtures";
import { button, chooseFromWikiMenu, holdRequest, shown } from "./steps";

test("findings open their pages, and go as an agent mends them", async ({
  page,
  server,
  wiki,
  agent,
}) => {
  const plan = await wiki.add("Old plan");
  const trip = await wiki.add("Trip", { body_md: `See [[node:${plan}]].` });
  await wiki.change({ op: "delete", node_id: plan, expected_version: 1 });
  const list = await wiki.add("Packing list", { body_md: "Boots" });
  await wiki.add("Packing lists", { body_md: "Socks. ".repeat(3000) });
  await server.db
    .updateTable("nodes")
    .set({ updated_at: "2020-03-15T12:00Z" })
    .where("id", "=", list)
    .execute();
  await page.goto(`/wikis/${wiki.id}`);
  await chooseFromWikiMenu(page, "Check wiki");
  for (const text of [
    "Broken links (1)",
    "Similar titles (1)",
    "21 KB of text",
    /Last changed Mar 1\d, 2020/,
  ])
    await expect(shown(page, text)).toBeVisible();
  await expectAccessible(page);

  await shown(page, "Links to the deleted page “Old plan”").click();
  await expect(page).toHaveURL(pageOf(wiki, trip));
  await page.goBack();
  await expect(shown(page, "Broken links (1)")).toBeVisible();
  await agent.call("rewrite_node", { node_id: trip, expected_version: 1, body_md: "No plan." });
  await expect(shown(page, "Broken links (1)")).toBeHidden();
});

test("Show more lists the rest of a kind, which stays live", async ({ page, wiki }) => {
  const [node_id] = await addMany(wiki, 103);
  const rows = page.getByRole("button", { name: /^Note \d+ Field Notes/ });
  await page.goto(`/wikis/${wiki.id}/check`);
  for (const count of [5, 100]) {
    await expect(rows).toHaveCount(count);
    await button(page, "Show more").click();
  }
  await expect(rows).toHaveCount(103);
  await wiki.change({ op: "append", node_id, text: "Filled" });
  await expect(rows).toHaveCount(102);
  await expect(shown(page, "Empty pages (102)")).toBeVisible();
});

test("a check that fails can be loaded again, and a sound wiki says so", async ({ page, wiki }) => {
  const held = holdRequest(page, /\/api\/.*\/check/);
  await page.goto(`/wikis/${wiki.id}/check`);
  const route = await held;
  await expect(page.getByRole("progressbar")).toBeVisible();
  await route.fulfill({ status: 500, json: { error: { code: "internal", message: "Failed." } } });
  await button(page, "Load again").click();
  await expect(shown(page, /^Nothing to mend/)).toBeVisible();
});
