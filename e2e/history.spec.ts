import { expect } from "@playwright/test";
import { expectAccessible, pageOf, test } from "./fixtures";
import { button, loseNextReply, sheet, shown } from "./steps";

function step(page, name) {
  return page.getByRole("button", { name: new RegExp(name) });
}

function rewrite(agent, node_id, expected_version, body_md, note?) {
  return agent.call("rewrite_node", { node_id, expected_version, body_md, note });
}

test("acceptance check 4: history snapshot", async ({ page, wiki, agent }) => {
  const b = await wiki.add("B");
  await rewrite(agent, b, 1, "Keep logs for a day.");
  await rewrite(agent, b, 2, "Keep logs for **thirty** days.");
  await rewrite(agent, b, 3, "Keep logs for **ninety** days.", "Legal asked for longer");
  await page.goto(pageOf(wiki, b));
  await button(page, "History").click();
  await expect(shown(page, "Now at version 4")).toBeVisible();
  await expect(step(page, "rewrote|added text|created")).toHaveText([
    /Claude rewrote.*Legal asked for longer.*v3 to v4/,
    /v2 to v3/,
    /v1 to v2/,
    /created.*v1/,
  ]);
  await expectAccessible(page);

  await step(page, "v3 to v4").click();
  await expect(page.getByTestId("removed-words")).toHaveText("thirty");
  await expect(page.getByTestId("added-words")).toHaveText("ninety");
  await expectAccessible(page);
  await page.getByRole("radio", { name: "Snapshot" }).click();
  await expect(shown(page, "Keep logs for thirty days.")).toBeVisible();

  await page.getByRole("radio", { name: "Against current" }).click();
  await rewrite(agent, b, 4, "Keep logs for **sixty** days.");
  await expect(page.getByTestId("added-words")).toHaveText("sixty");
});

test("the pencil on a diff opens the source at the changed line", async ({ page, wiki, agent }) => {
  const filler = "Filler\n".repeat(300);
  const b = await wiki.add("B", { body_md: `${filler}Old line\n${filler}` });
  await rewrite(agent, b, 1, `${filler}wrong line\n${filler}`);
  await page.goto(`${pageOf(wiki, b)}/history/1`);
  await button(page, "Edit source").click();
  const source = page.getByRole("textbox", { name: "Markdown" });
  await expect(source).toBeFocused();
  await expect
    .poll(() => source.evaluate((field) => field.scrollTop / field.scrollHeight))
    .toBeCloseTo(0.47, 1);
  await page.keyboard.type("No ");
  await button(page, "Save").click();
  await expect.poll(async () => (await wiki.read(b)).body_md).toContain("\nNo wrong line\n");
});

test("Restore makes one new version, however it is retried", async ({ page, wiki, agent }) => {
  const b = await wiki.add("B", { body_md: "Good" });
  await rewrite(agent, b, 1, "Bad");
  await page.goto(`${pageOf(wiki, b)}/history/1`);
  await button(page, "Restore version 1").click();
  await loseNextReply(page, /\/changes$/);
  await button(sheet(page), "Restore").click();
  await button(page, "Retry").click();
  await expect(shown(page, "Now at version 3")).toBeVisible();
  expect(await wiki.read(b)).toMatchObject({ version: 3, body_md: "Good" });
});

test("Restore's toast names the title that came back", async ({ page, wiki, agent }) => {
  const b = await wiki.add("Budget");
  await agent.call("rename_node", { node_id: b, expected_version: 1, title: "Misnamed" });
  await page.goto(`${pageOf(wiki, b)}/history/1`);
  await button(page, "Restore version 1").click();
  await button(sheet(page), "Restore").click();
  await expect(shown(page, "Restored “Budget”")).toBeVisible();
});

test("Restore doesn't overwrite an edit that the owner hasn't seen", async ({
  page,
  wiki,
  agent,
}) => {
  const b = await wiki.add("B", { body_md: "One" });
  await rewrite(agent, b, 1, "Two");
  await page.goto(`${pageOf(wiki, b)}/history/1`);
  await button(page, "Restore version 1").click();
  await rewrite(agent, b, 2, "Three");
  await button(sheet(page), "Restore").click();
  await expect(page.getByRole("alert")).toContainText("Someone changed this page");
  expect((await wiki.read(b)).body_md).toBe("Three");
});

test("a move shows as old and new path, and only an owner can restore", async ({
  wiki,
  agent,
  openDevice,
}) => {
  const inbox = await wiki.add("Inbox");
  const archive = await wiki.add("Archive");
  const b = await wiki.add("B", { parent_id: inbox });
  await agent.call("move_node", { node_id: b, expected_version: 1, parent_id: archive });
  const page = await openDevice(await wiki.addMember("editor"));
  await page.goto(`${pageOf(wiki, b)}/history/1`);
  await expect(page.getByTestId("removed-line")).toContainText("Field Notes / Inbox");
  await expect(page.getByTestId("added-line")).toContainText("Field Notes / Archive");
  await expect(step(page, "Restore")).toHaveCount(0);
});

test("a deleted page has its history, and can come back from there", async ({
  page,
  wiki,
  agent,
}) => {
  const b = await wiki.add("B", { body_md: "Worth keeping" });
  await agent.call("delete_node", { node_id: b, expected_version: 1 });
  await page.goto(pageOf(wiki, b));
  await button(page, "History").click();
  await step(page, "Claude deleted").click();
  await expect(page.getByTestId("removed-line")).toContainText("Worth keeping");
  await button(page, "Back").click();
  await button(page, "Restore").click();
  await button(sheet(page), "Restore").click();
  await expect(shown(page, "Now at version 3")).toBeVisible();
  await expect(shown(page, "This page is deleted")).toBeHidden();
  expect((await wiki.read(b)).body_md).toBe("Worth keeping");
});

test("a 100 KB rewrite is drawn to its last line", async ({ page, wiki, agent }) => {
  const body = (verb) =>
    Array.from({ length: 1000 }, (_, n) => `Line ${n} ${verb} ${"filler ".repeat(12)}`).join("\n");
  const b = await wiki.add("B", { body_md: body("was") });
  await rewrite(agent, b, 1, body("is"));
  await page.goto(`${pageOf(wiki, b)}/history/1`);
  await expect(page.getByRole("img", { name: "Lines added: 1000, removed: 1000" })).toBeVisible();
  await expect(page.getByTestId("added-line").last()).toContainText("Line 999 is", {
    timeout: 90_000,
  });
  await expect(page.getByTestId("added-words").last()).toHaveText("is");
});
