import { expect } from "@playwright/test";
import { SMALL_PHONE } from "./devices";
import { expectAccessible, pageOf, test } from "./fixtures";

test.use({ viewport: SMALL_PHONE });

const PIXEL =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==";

async function show(page, wiki, body_md, title = "Sample") {
  await page.goto(pageOf(wiki, await wiki.add(title, { body_md })));
  await expect(page.getByRole("heading", { name: title })).toBeVisible();
}

for (const colorScheme of ["light", "dark"]) {
  test(`every element is drawn and readable (${colorScheme})`, async ({ page, wiki }) => {
    await page.emulateMedia({ colorScheme });
    const lines = [
      "# Heading",
      "**Bold**, *slanted*, ***both***, ~~struck~~, `code`, https://example.com/a<br>next",
      "> Quoted <!-- hidden -->",
      "3. third\n4. fourth\n   - nested",
      "- [x] shipped\n- [ ] planned",
      "---",
      "```sh\nnpm start\n```",
      "| Name | Cost |\n| - | -: |\n| Tea | 4 |",
    ];
    await show(page, wiki, lines.join("\n\n"));
    await expect(page.getByRole("heading", { name: "Heading", level: 2 })).toBeVisible();
    await expect(page.getByText("both")).toHaveCSS("font-family", /600SemiBold_Italic/);
    await expect(page.getByText("npm start")).toHaveCSS("font-family", /JetBrainsMono/);
    await expect(page.getByRole("link", { name: "example.com" })).toHaveAttribute(
      "target",
      "_blank",
    );
    await expect(page.getByRole("listitem").first()).toHaveText("3.third");
    await expect(page.getByRole("img", { name: /Done|To do/ })).toHaveCount(2);
    await expect(page.getByRole("cell", { name: "4" }).getByText("4")).toHaveCSS(
      "text-align",
      "right",
    );
    await expect(page.getByText("hidden")).toHaveCount(0);
    await expectAccessible(page);
  });
}

test("markup in a title or body stays text", async ({ page, wiki }) => {
  await show(page, wiki, "<script>alert(1)</script> [run](javascript:alert(1))", "</script><b>x");
  await expect(
    page.getByText("<script>alert(1)</script> [run](javascript:alert(1))"),
  ).toBeVisible();
  await expect(page.getByRole("link", { name: "run" })).toHaveCount(0);
});

test("this server's own addresses are links, and other paths are text", async ({ page, wiki }) => {
  const id = await wiki.add("B");
  await show(page, wiki, `[public](/w/handbook), [file](other.md) and [node](/n/${id})`);
  const address = `${wiki.wiki.origin}/w/handbook`;
  await expect(page.getByRole("link", { name: "public" })).toHaveAttribute("href", address);
  await expect(page.getByRole("link", { name: "file" })).toHaveCount(0);
  await page.getByRole("link", { name: "node" }).click();
  await expect(page.getByRole("heading", { name: "B", exact: true })).toBeVisible();
});

test("a link's pipe doesn't split a table cell", async ({ page, wiki }) => {
  const id = await wiki.add("B");
  const rows = `| [[node:${id}|Boss]] | 40 |\n| [[node:${id.toUpperCase()}\\|Chief]] | 50 |`;
  await show(page, wiki, `| Who | Age |\n| - | - |\n${rows}`);
  await expect(page.getByRole("cell")).toHaveText(["Boss", "40", "Chief", "50"]);
  await expect(page.getByRole("table").getByRole("link")).toHaveCount(2);
});

test("a wide table and a long code line scroll inside the page", async ({ page, wiki }) => {
  const columns = Array.from({ length: 8 }, (_, index) => `Column ${index}`);
  const table = [columns, columns.map(() => "-")].map((cells) => `|${cells.join("|")}|`).join("\n");
  await show(page, wiki, `${table}\n\n    ${"word ".repeat(40)}\n\n${"long".repeat(60)}`);
  const last = page.getByRole("columnheader", { name: "Column 7" });
  await expect(last).not.toBeInViewport();
  await last.scrollIntoViewIfNeeded();
  await expect(last).toBeInViewport();
  expect((await page.getByText(/^word word/).boundingBox()).height).toBeLessThan(60);
  const spill = (view) => view.scrollWidth - view.clientWidth;
  expect(await page.getByTestId("page-scroll").evaluate(spill)).toBe(0);
});

test("a remote image is not requested until it is tapped", async ({ page, wiki }) => {
  let requests = 0;
  await page.route("https://images.test/**", (route) => {
    requests += 1;
    return route.fulfill({ contentType: "image/png", body: Buffer.from(PIXEL, "base64") });
  });
  await show(page, wiki, "Before ![Floor plan](https://images.test/plan.png?secret) after");
  const standIn = page.getByRole("button", { name: /Floor plan.*Load image from images.test/ });
  await expect(standIn).toBeVisible();
  expect(requests).toBe(0);
  await standIn.click();
  await expect(page.getByRole("img", { name: "Floor plan" })).toBeAttached();
  expect(requests).toBeGreaterThan(0);
});
