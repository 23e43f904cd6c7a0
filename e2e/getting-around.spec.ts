import { expect } from "@playwright/test";
import { DESKTOP } from "./devices";
import { addMany, expectAccessible, pageOf, test } from "./fixtures";
import { button, shown } from "./steps";

function lines(count, line, gap = "\n") {
  return Array.from({ length: count }, (_, index) => line(index)).join(gap);
}

function paragraphs(count, word = "Paragraph") {
  return lines(count, (index) => `${word} ${index} of the text.`, "\n\n");
}

function heading(page, name, level) {
  return page.getByRole("heading", { name, exact: true, level });
}

function link(page, name) {
  return page.getByRole("main").getByRole("link", { name, exact: true });
}

test("a hit opens with the match of its snippet in view", async ({ page, wiki }) => {
  test.slow();
  const cells = " filler cell |".repeat(8);
  const body_md = [
    "---\ncook: Zoltan\n---",
    "The dog was hot. It knew C, and minded no ⚠️ sign.",
    `${lines(60, (index) => `> Quoted line ${index}.\n>`)}\n> A waiter takes orders.`,
    `${lines(60, (index) => `1. Item ${index}`)}\n1. The last quince`,
    `|${cells} Name |\n${"| - ".repeat(9)}|\n${lines(60, () => `|${cells} Left |`)}\n|${cells} Right-shift |`,
    `\`\`\`js\n${lines(80, () => "step();")}\n${"pad(); ".repeat(40)}farAway();\n\`\`\``,
    `> [!note]- Folded\n> <details><summary>Inner</summary>\n>\n> A hidden walnut.\n>\n> </details>`,
    paragraphs(30),
    "Buy a hot dog here.",
    paragraphs(30),
    "It is safer than C++.",
    paragraphs(30),
  ].join("\n\n");
  await wiki.add("Everything", { body_md });
  await page.goto(`/wikis/${wiki.id}/search`);
  for (const [query, word] of [
    ["waiter orders", "waiter"],
    ["quince", "quince"],
    ["right-shift", "shift"],
    ["faraway", "farAway"],
    ["walnut", "walnut"],
    ["zoltan", "Zoltan"],
    ['"hot dog"', "dog"],
    ["c++", "C++"],
  ]) {
    await page.getByRole("searchbox").fill(query);
    const match = page.getByTestId("match").filter({ hasText: word, visible: true }).last();
    await match.click();
    await expect(heading(page, "Everything", 1)).toBeAttached();
    await expect(match, query).toBeInViewport({ ratio: 0.99 });
    await button(page, "Back").click();
  }
});

/** Waits for the end, since Chromium adds a key's distance to a scroll that is still under way. */
async function scrollBy(page, key) {
  const scroll = await page.evaluateHandle(() => ({
    ended: new Promise((resolve) => addEventListener("scrollend", () => resolve(), true)),
  }));
  await page.keyboard.press(key);
  await scroll.evaluate(({ ended }) => ended);
}

test("the keyboard alone finds a page and reads it to its end", async ({ page, wiki }) => {
  await wiki.add("Logbook", { body_md: paragraphs(900) });
  await wiki.add("Other", { body_md: paragraphs(90) });
  await page.setViewportSize(DESKTOP);
  await page.goto(pageOf(wiki, await wiki.add("Start")));
  await expect(heading(page, "Start", 1)).toBeVisible();
  await page.keyboard.press("Control+k");
  await page.keyboard.type("logbook");
  await page.keyboard.press("Enter");
  const title = page.getByRole("heading", { level: 1 });
  await expect(title).toHaveText("Logbook");
  await page.keyboard.press("End");
  await expect(heading(page, "Linked from")).toBeInViewport();

  await page.getByTestId("tree").getByRole("link", { name: "Other" }).click();
  await expect(title).toHaveText("Other");
  for (const key of ["PageDown", "Space"]) {
    await scrollBy(page, key);
    await expect(shown(page, "Paragraph 28 of")).toBeInViewport();
    await scrollBy(page, "Home");
    await expect(title).toBeInViewport();
  }
});

test("a reload keeps the place, also among sections that load later", async ({ page, wiki }) => {
  const parent_id = await wiki.add("Log", { body_md: `Kiwi.\n\n${paragraphs(300)}` });
  const days = Array.from({ length: 70 }, (_, day) => ({
    op: "add",
    parent_id,
    title: `Day ${day}`,
  }));
  await wiki.change(...days);
  await page.goto(`${pageOf(wiki, parent_id)}?find=kiwi`);
  for (const place of [shown(page, "Paragraph 200 of"), heading(page, "Day 45")]) {
    await expect(async () => {
      await page.getByTestId("page-scroll").evaluate((view) => view.scrollBy(0, 100_000));
      await expect(heading(page, "Day 69")).toBeAttached({ timeout: 300 });
    }).toPass();
    await place.evaluate((text) => text.scrollIntoView({ block: "center" }));
    const { y } = await place.boundingBox();
    await page.reload();
    await expect.poll(async () => (await place.boundingBox()).y).toBeCloseTo(y, -1);
  }
});

test("a deep path is shortened, and the sidebar follows a move", async ({ page, wiki }) => {
  const id = await wiki.add("Rover");
  let parent_id = (await addMany(wiki, 80)).at(-1);
  for (let level = 1; level <= 12; level += 1) {
    parent_id = await wiki.add(`Level ${level}`, { parent_id });
  }
  await page.setViewportSize(DESKTOP);
  await page.goto(pageOf(wiki, id));
  const row = page.getByTestId("tree").getByRole("link", { name: "Rover" });
  await expect(row).toBeInViewport();
  await wiki.change({ op: "move", node_id: id, expected_version: 1, parent_id: parent_id });
  const path = page.getByRole("navigation", { name: "Path" }).getByRole("link");
  await expect(path).toHaveText(["Field Notes", "Level 11", "Level 12"]);
  await expect(page.getByTestId("tree").getByRole("link", { name: "Level 12" })).toBeInViewport();
  await expect(row).toBeInViewport();
  await button(page, "Whole path").click();
  await expect(path).toHaveCount(14);
});

const LINKED = [
  "[Down](#café--more), [again](#café--more-1), [inside](#tucked-away), [named](#old-name), [section](#usage), [dead](#nowhere).[^a]",
  paragraphs(200),
  "## Café & more",
  paragraphs(40, "Middle"),
  "## Café & more",
  "Cited twice.[^a]",
  `<details><summary>Extra</summary>\n\n${paragraphs(40, "Extra")}\n\n### Tucked away\n\n</details>`,
  paragraphs(40, "Later"),
  '<a id="old-name"></a>',
  "Once named otherwise.",
  paragraphs(40, "Last"),
  "[^a]: The small print.",
].join("\n\n");

test("links and addresses lead to headings, sections, ids and footnotes", async ({
  page,
  wiki,
}) => {
  test.slow();
  const id = await wiki.add("Guide", { body_md: LINKED });
  await wiki.add("Usage", { parent_id: id, body_md: paragraphs(40, "Use") });
  await page.goto(pageOf(wiki, id));
  for (const [name, target] of [
    ["Down", heading(page, "Café & more").first()],
    ["again", heading(page, "Café & more").nth(1)],
    ["inside", heading(page, "Tucked away")],
    ["named", shown(page, "Once named otherwise.")],
    ["section", heading(page, "Usage")],
  ]) {
    await link(page, name).click();
    await expect(target, name).toBeInViewport();
    await page.goBack();
    await expect(link(page, name)).toBeInViewport();
  }
  await link(page, "dead").click();
  await expect(shown(page, "This page has no such heading")).toBeVisible();

  await link(page, "[1]").nth(1).click();
  await expect(shown(page, "The small print.")).toBeInViewport();
  await button(page, "Back to the text").click();
  await expect(shown(page, "Cited twice.")).toBeInViewport();

  await page.goto(`/n/${id}#café--more-1`);
  await expect(heading(page, "Café & more").nth(1)).toBeInViewport();
  await button(page, "Edit source").click();
  await expect(page).toHaveURL(`${pageOf(wiki, id)}/edit`);
  await page.getByText("Preview", { exact: true }).click();
  await link(page, "inside").click();
  await expect(
    heading(page.getByRole("region", { name: "Preview" }), "Tucked away"),
  ).toBeInViewport();
  await link(page, "section").click();
  await expect(heading(page, "Usage")).toBeInViewport();
});

test("a split document reads by its links and by Next, offline too", async ({
  page,
  context,
  wiki,
}) => {
  const body_md =
    "## Setup\n\n### Linux\n\nSee [the flags](#flags).\n\n## Usage\n\n### Flags\n\nMany.";
  const id = await wiki.add("Guide", { body_md, split_headings: true });
  await wiki.add("Appendix");
  await page.goto(pageOf(wiki, id));
  const title = page.getByRole("heading", { level: 1 });
  await link(page, "Linux").click();
  await expect(title).toHaveText("Linux");
  const linux = page.url();
  await link(page, "the flags").click();
  await expect(title).toHaveText("Flags");
  await link(page, "Next Appendix").click();
  await link(page, "Previous Guide").click();
  await expect(title).toHaveText("Guide");

  await page.goto(`${linux}#usage`);
  await expect(title).toHaveText("Usage");
  await context.setOffline(true);
  await link(page, "Previous Setup").click();
  await link(page, "Next Usage").click();
  await expect(title).toHaveText("Usage");
});

test("the contents lead to a heading: folded on a phone, beside the text with room", async ({
  page,
  wiki,
}) => {
  const body_md = ["Alpha", "Beta"]
    .map((name) => `## ${name}\n\n${paragraphs(150, name)}`)
    .join("\n\n");
  const id = await wiki.add("Guide", { body_md });
  await wiki.add("Gamma", { parent_id: id, body_md: paragraphs(40) });
  await page.goto(pageOf(wiki, id));
  const entries = page.getByRole("navigation", { name: "Contents" }).getByRole("link");
  await button(page, "Contents").click();
  await expect(entries).toHaveText(["Alpha", "Beta", "Gamma"]);
  for (let time = 0; time < 2; time += 1) {
    await entries.last().click();
    await expect(heading(page, "Gamma")).toBeInViewport();
  }

  await page.setViewportSize(DESKTOP);
  await expect(button(page, "Contents")).toHaveCount(0);
  await entries.nth(1).click();
  await expect(heading(page, "Beta")).toBeInViewport();
  await expect(entries.nth(1)).toBeInViewport();
  await expect(entries.nth(1)).toHaveAttribute("aria-current", "true");
  await expectAccessible(page);
});
