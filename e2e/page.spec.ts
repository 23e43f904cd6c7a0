import { expect } from "@playwright/test";
import { DESKTOP, SMALL_PHONE } from "./devices";
import { expectAccessible, pageOf, test } from "./fixtures";

function title(page, name) {
  return page.getByRole("heading", { name, exact: true, level: 1 });
}

function paragraphs(count, word = "Paragraph") {
  return Array.from({ length: count }, (_, index) => `${word} ${index} of the text.`).join("\n\n");
}

function paragraph(page, number) {
  return page.getByText(`Paragraph ${number} of the text.`).filter({ visible: true });
}

async function topOf(locator) {
  return Math.round((await locator.boundingBox()).y);
}

test("acceptance check 2: link survives a rename", async ({ page, wiki, agent }) => {
  const b = await agent.add("B", { body_md: "The body of B." });
  const a = await agent.add("A", { body_md: `See [[node:${b}]].` });
  await page.goto(pageOf(wiki, (await wiki.read(a)).id));
  await expect(page.getByRole("link", { name: "B", exact: true })).toBeVisible();

  await agent.call("rename_node", { node_id: b, expected_version: 1, title: "Budget 2031" });
  await page.getByRole("link", { name: /^Budget 2031/ }).click();
  await expect(title(page, "Budget 2031")).toBeVisible();
  await expect(page.getByText("The body of B.")).toBeVisible();
  await expect(page.getByText("Changed by Claude · just now").last()).toBeVisible();
  await expect(page.getByRole("region", { name: "Linked from" }).getByRole("link")).toHaveText("A");
});

test("a link to a deleted page is struck through as missing", async ({ page, wiki }) => {
  const gone = await wiki.add("Gone");
  const id = await wiki.add("A", { body_md: `[[node:${gone}]] and \`[[node:${gone}]]\`` });
  await page.goto(pageOf(wiki, id));
  await expect(page.getByRole("link", { name: /^Gone/ })).toBeVisible();
  await wiki.change({ op: "delete", node_id: gone, expected_version: 1 });
  const missing = page.getByText("missing", { exact: true }).last();
  await expect(missing).toHaveCSS("text-decoration-line", "line-through");
  await expect(page.getByText(`[[node:${gone}]]`)).toBeVisible();
});

test("children follow as sections, each a page of its own", async ({ page, wiki }) => {
  const body_md =
    "Intro.\n\n## Setup\n\nInstall it.\n\n### Linux\n\nUse apt.\n\n## Usage\n\nRun it.";
  await page.goto(pageOf(wiki, await wiki.add("Guide", { body_md, split_headings: true })));
  const headings = ["Guide", "Setup", "Linux", "Usage", "Linked from"];
  await expect(page.getByRole("heading")).toHaveText(headings);
  await page.getByRole("button", { name: "Actions for Linux" }).click();
  await expect(page.getByRole("menuitem")).toContainText([
    "Copy address",
    "Edit source",
    "History",
  ]);
  await page.keyboard.press("Escape");
  await page.getByRole("link", { name: "Linux" }).click();
  await expect(title(page, "Linux")).toBeVisible();
  const path = page.getByRole("navigation", { name: "Path" }).getByRole("link");
  await expect(path).toHaveText(["Field Notes", "Guide", "Setup"]);
});

test("many sections load as the reader scrolls", async ({ page, wiki }) => {
  const adds = Array.from({ length: 100 }, (_, index) => ({
    op: "add",
    title: `Note ${index}`,
    body_md: paragraphs(3),
  }));
  await wiki.change(...adds);
  await page.goto(pageOf(wiki, wiki.rootId));
  await expect(page.getByRole("button", { name: "Show more" })).toBeAttached();
  const last = page.getByRole("heading", { name: "Note 99" });
  await expect(last).toHaveCount(0);
  await expect(async () => {
    await page.getByTestId("page-scroll").evaluate((view) => view.scrollBy(0, 100_000));
    await expect(last).toBeAttached({ timeout: 300 });
  }).toPass();
  await expect(page.getByRole("heading", { name: /^Note/ })).toHaveText(
    adds.map((add) => add.title),
  );
});

test("a page's first paint fills the screen, however little of its source shows", async ({
  page,
  wiki,
}) => {
  const parent_id = await wiki.add("Template", { body_md: `<!-- ${"hidden ".repeat(300)}-->` });
  const body_md = paragraphs(8);
  await wiki.change(
    ...["A", "B", "C"].map((name) => ({ op: "add", parent_id, title: name, body_md })),
  );
  await page.goto(pageOf(wiki, await wiki.add("Start", { body_md: `[[node:${parent_id}]]` })));
  const overflow = await page.getByRole("link", { name: /^Template/ }).evaluate(async (link) => {
    link.click();
    for (;;) {
      await new Promise(requestAnimationFrame);
      const scroll = document.querySelectorAll("[data-testid=page-scroll]")[1];
      if (scroll) return scroll.scrollHeight - scroll.clientHeight;
    }
  });
  expect(overflow).toBeGreaterThan(0);
});

test("an agent's edit above the reader shows without a jump", async ({ page, wiki, agent }) => {
  const id = await wiki.add("Log", { body_md: paragraphs(200) });
  await page.goto(pageOf(wiki, id));
  await expect(paragraph(page, 199)).toBeAttached();
  await paragraph(page, 100).scrollIntoViewIfNeeded();
  const top = await topOf(paragraph(page, 100));
  const body_md = `${paragraphs(10, "Added")}\n\n${paragraphs(200)}`;
  await agent.call("rewrite_node", { node_id: id, expected_version: 1, body_md });
  await expect(page.getByText("Added 9 of the text.")).toBeAttached();
  expect(await topOf(paragraph(page, 100))).toBe(top);
});

test("turning the phone keeps the reader's place", async ({ page, wiki }) => {
  const body_md = paragraphs(200).replaceAll("text.", `text. ${"And more of it. ".repeat(20)}`);
  await page.goto(pageOf(wiki, await wiki.add("Log", { body_md })));
  await expect(paragraph(page, 199)).toBeAttached();
  await paragraph(page, 100).evaluate((text) => text.scrollIntoView());
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByTestId("tree")).toBeVisible();
  await expect(paragraph(page, 100)).toBeInViewport();
});

test("right-to-left text runs its own way, except in code", async ({ page, wiki }) => {
  const body_md = `مرحبا\n\n\`\`\`\n// سلام\n${"wide ".repeat(60)}\n\`\`\``;
  await page.goto(pageOf(wiki, await wiki.add("Scripts", { body_md })));
  const leftOf = (text) =>
    page.getByText(text).evaluate((element) => {
      const range = new Range();
      range.selectNodeContents(element);
      return range.getClientRects()[0].left;
    });
  expect(await leftOf("مرحبا")).toBeGreaterThan(200);
  expect(await leftOf("سلام")).toBeLessThan(100);
});

for (const [size, viewport] of Object.entries({ phone: SMALL_PHONE, desktop: DESKTOP })) {
  test(`Back returns to where the reader was, many pages on (${size})`, async ({ page, wiki }) => {
    await page.setViewportSize(viewport);
    let next = await wiki.add("Step 7");
    for (let step = 6; step >= 0; step -= 1) {
      const body_md = `${paragraphs(150)}\n\n[[node:${next}|Next]]\n\n${paragraphs(30, "After")}`;
      next = await wiki.add(`Step ${step}`, { body_md });
    }
    await page.goto(pageOf(wiki, next));
    const link = page.getByRole("link", { name: "Next", exact: true });
    for (let step = 1; step <= 7; step += 1) {
      await expect(page.getByText("After 29 of").filter({ visible: true })).toBeAttached();
      await link.scrollIntoViewIfNeeded();
      // The header repeats the title once the page has seen the scroll.
      const titles = page.getByRole("main").getByText(`Step ${step - 1}`, { exact: true });
      await expect(titles).toHaveCount(2);
      await link.click();
      await expect(title(page, `Step ${step}`)).toBeInViewport();
    }
    for (let step = 6; step >= 0; step -= 1) {
      await (step % 2 ? page.goBack() : page.getByRole("button", { name: "Back" }).click());
      await expect(title(page, `Step ${step}`)).toBeAttached();
      await expect(link).toBeInViewport();
    }
  });
}

test("opened from a search, a page scrolls to the match and marks it", async ({ page, wiki }) => {
  const body_md = `${paragraphs(300)}\n\nAsk João about retention.\n\n${paragraphs(50, "After")}`;
  await page.goto(`${pageOf(wiki, await wiki.add("Log", { body_md }))}?find=joao%20retenti`);
  await expect(page.getByTestId("match")).toHaveText(["João", "retention"]);
  await expect(page.getByTestId("match").first()).toBeInViewport();
  await expect(page.getByTestId("match").first()).toHaveCSS("font-size", "16px");
});

test("a page that is deleted while it is open says so", async ({ page, wiki, agent }) => {
  const id = await wiki.add("Draft", { body_md: "Soon gone." });
  await page.goto(`/n/${id}`);
  await expect(page.getByText("Soon gone.")).toBeVisible();
  await agent.call("delete_node", { node_id: id, expected_version: 1 });
  await expect(page.getByText(/This page was deleted/)).toBeVisible();
  await expect(page.getByText("Soon gone.")).toBeHidden();
  await wiki.change({ op: "restore", node_id: id, expected_version: 2, version: 1 });
  await expect(page.getByText("Soon gone.")).toBeVisible();
  await expectAccessible(page);
});
