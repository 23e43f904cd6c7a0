import { expect } from "@playwright/test";
import { edit } from "./editor-steps";
import { expectAccessible, pageOf, test } from "./fixtures";
import { button, shown } from "./steps";

const CODE = 'fn main() {\n    let total: Vec<u8> = "<b>";\n}';
const BODY = [
  `\`\`\`rust\n${CODE}\n\`\`\``,
  "```mermaid\ngraph LR\nDraft --> Published\n```",
  "```mermaid\ngraph LR\nDraft --> [\n```",
  "The area is $r^2$, for $5 and $10.",
  "> [!warning]- Mind the gap\n> It is wide.",
].join("\n\n");

async function expectDrawn(page, keywordColour = "rgb(194, 31, 43)") {
  await expect(shown(page, /^let$/)).toHaveCSS("color", keywordColour);
  await expect(page.getByRole("figure", { name: "Diagram" })).toHaveText("DraftPublished");
  await expect(page.getByRole("img", { name: "r^2" }).locator("path")).toHaveCount(2);
  await expect(shown(page, "Mermaid · error on line 2")).toBeVisible();
}

test("code, diagrams and formulas are drawn in either theme, and offline", async ({
  page,
  context,
  wiki,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.goto(pageOf(wiki, await wiki.add("Drawn", { body_md: BODY })));
  await expectDrawn(page);
  await expect(page.getByText("for $5 and $10.")).toBeVisible();
  await expect(page.getByText("It is wide.")).toBeHidden();
  await button(page, "Mind the gap").click();
  await expect(page.getByText("It is wide.")).toBeVisible();
  await expectAccessible(page);

  await button(page, "Enlarge").click();
  await expect(page.getByRole("dialog", { name: "Diagram" }).getByText("Published")).toBeVisible();
  await page.keyboard.press("Escape");
  await button(page, "Copy code").first().click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(CODE);

  await page.emulateMedia({ colorScheme: "dark" });
  await expectDrawn(page, "rgb(255, 138, 130)");
  await expectAccessible(page);
  await page.route(/\/(?:api\/|health)/, (route) => route.abort());
  await page.reload();
  await expectDrawn(page, "rgb(255, 138, 130)");
});

test("the preview draws them too, and a plain page asks for nothing", async ({ page, wiki }) => {
  const asked = [];
  page.on("request", (request) => asked.push(request.url()));
  await edit(page, wiki, await wiki.add("Plain"), "Only words.");
  await page.getByRole("radio", { name: "Preview" }).click();
  await expect(shown(page, "Only words.")).toBeVisible();
  expect(asked.join()).not.toContain("drawings");

  await edit(page, wiki, await wiki.add("Draft"), BODY);
  await page.getByRole("radio", { name: "Preview" }).click();
  await expectDrawn(page);
});

test("a match is marked across the colours of code", async ({ page, wiki }) => {
  const id = await wiki.add("Drawn", { body_md: BODY });
  await page.goto(`${pageOf(wiki, id)}?find=${encodeURIComponent('"let total"')}`);
  await expect(shown(page, /^fn$/)).toBeVisible();
  expect((await page.getByTestId("match").allTextContents()).join("")).toMatch(/^let ?total$/);
});
