import { expect } from "@playwright/test";
import { pageOf, test } from "./fixtures";
import { button, chooseFromMenu, sheet, shown } from "./steps";

async function duplicates(wiki, agent) {
  const kept = await wiki.add("Herons", { body_md: "Tall birds." });
  const twin = await wiki.add("Egrets", { body_md: "They eat fish." });
  const merge = () =>
    agent.call("merge_node", { node_id: twin, expected_version: 1, into_id: kept });
  return { kept, twin, merge };
}

test("an open page, and a link to it, follow a merge until it is undone", async ({
  page,
  wiki,
  agent,
}) => {
  const { kept, twin, merge } = await duplicates(wiki, agent);
  const lake = await wiki.add("Lake", { body_md: `See [[node:${twin}|the waders]].` });
  await page.goto(pageOf(wiki, twin));
  await expect(shown(page, "They eat fish.")).toBeVisible();
  await merge();
  await expect(page).toHaveURL(pageOf(wiki, kept));
  await expect(shown(page, "Tall birds.")).toBeVisible();

  await page.goto(pageOf(wiki, lake));
  await page.getByRole("link", { name: "the waders" }).click();
  await expect(page).toHaveURL(pageOf(wiki, kept));
  await page.goBack();
  await expect(page).toHaveURL(pageOf(wiki, lake));

  await page.goto(`/wikis/${wiki.id}/review`);
  await expect(page.getByTestId("review-page").first()).toContainText("Merged into “Herons”");
  await page
    .getByRole("button", { name: /^Herons/, expanded: false })
    .last()
    .click();
  await expect(button(page, "Undo this change")).toHaveCount(2);
  await expect(button(page, "Revert")).toHaveCount(0);
  await button(page, "Undo this change").last().click();
  await button(sheet(page), "Undo").click();
  await expect(page.getByTestId("review-page")).toHaveCount(0);
  await page.goto(pageOf(wiki, twin));
  await expect(page.getByRole("heading", { name: "Egrets" }).first()).toBeVisible();
});

test("a Delete sheet that was open during a merge leaves the survivor alone", async ({
  page,
  wiki,
  agent,
}) => {
  const { kept, merge } = await duplicates(wiki, agent);
  await page.goto(`/wikis/${wiki.id}`);
  await chooseFromMenu(page, "Egrets", "Delete");
  const reread = page.waitForResponse(
    async (reply) =>
      reply.url().includes("/nodes/") && (await reply.text()).includes('"version":2'),
  );
  await merge();
  await reread;
  await button(sheet(page), "Delete").click();
  await expect(shown(page, "“Egrets” was already deleted")).toBeVisible();
  expect((await wiki.read(kept)).body_md).toBe("Tall birds.\n\nThey eat fish.");
});
