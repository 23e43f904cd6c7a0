import { createTestWiki } from "@aiwiki/server/testing/test-wiki";
import { expect } from "@playwright/test";
import { DESKTOP, SMALL_PHONE } from "./devices";
import { expectAccessible, test } from "./fixtures";
import { button, sheet } from "./steps";

const BODY = [
  "- [x] Packed\n- [ ] Booked",
  `${"| Column ".repeat(8)}|\n${"|---:".repeat(8)}|\n${"| 12345678 ".repeat(8)}|`,
  `\`\`\`\n${"x".repeat(200)}\n\`\`\``,
  `https://example.com/${"long".repeat(40)}`,
].join("\n\n");

test.use({ signedIn: false, viewport: { width: 360, height: 640 } });

for (const colorScheme of ["light", "dark"] as const) {
  test(`a public page fits a small phone, and can be searched (${colorScheme})`, async ({
    page,
    server,
  }) => {
    const wiki = await createTestWiki(server, { visibility: "public" });
    const guide = await wiki.add("Travel guide", { body_md: BODY });
    await wiki.add("Trains", { parent_id: guide, body_md: "Buy tickets early." });
    const refusals: string[] = [];
    page.on("console", (message) => {
      if (message.text().includes("Content Security Policy")) refusals.push(message.text());
    });
    await page.emulateMedia({ colorScheme });

    await page.goto(`/w/${wiki.wiki.slug}/${guide}`);
    await expect(page.getByRole("heading", { level: 1 })).toHaveText("Travel guide");
    await expect(page.getByRole("cell").first()).toHaveCSS("text-align", "right");
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(360);
    for (const wide of [page.locator(".table"), page.locator("pre")]) {
      expect(await wide.evaluate((box) => box.scrollWidth > box.clientWidth)).toBe(true);
    }
    await expectAccessible(page);

    await page.getByRole("searchbox").fill("tickets");
    await page.getByRole("button", { name: "Search" }).click();
    await expect(page.locator("mark")).toHaveText("tickets");
    await expectAccessible(page);
    await page.getByRole("link", { name: /Trains/ }).click();
    await expect(page).toHaveTitle("Trains · Field Notes");
    expect(refusals).toEqual([]);
  });
}

for (const viewport of [SMALL_PHONE, DESKTOP]) {
  test.describe(`with no script, ${viewport.width} wide`, () => {
    test.use({ javaScriptEnabled: false, viewport });

    test("a reader gets around by the tree, the contents and Next", async ({ page, server }) => {
      const wiki = await createTestWiki(server, { visibility: "public" });
      const body_md = "A paragraph of the chapter.\n\n".repeat(200);
      const first = await wiki.add("Packing", { body_md });
      const second = await wiki.add("Going", { body_md: `## Walks\n\n## Buses\n\n${body_md}` });
      await wiki.add("Trains", {
        parent_id: second,
        body_md: "```mermaid\ngraph LR\nHere --> There\n```",
      });
      const title = page.getByRole("heading", { level: 1 });
      const within = (name) => page.getByRole("navigation", { name, exact: true });
      const isPhone = viewport === SMALL_PHONE;

      await page.goto(`/w/${wiki.wiki.slug}/${first}`);
      await page.getByRole("link", { name: "Next Going" }).click();
      await expect(title).toHaveText("Going");
      if (isPhone) await within("On this page").locator("summary").click();
      await within("On this page").getByRole("link", { name: "Trains" }).click();
      await expect(page.getByRole("heading", { name: "Trains" })).toBeInViewport();
      await button(page, "Enlarge").click();
      await button(page, "Close").click();

      await expect(within("Pages")).toBeVisible({ visible: !isPhone });
      if (isPhone) await button(page, "Pages").click();
      await within("Pages").getByRole("link", { name: "Packing" }).click();
      await expect(title).toHaveText("Packing");
    });
  });
}

test("a node's address leads a stranger to its public page, and a member sees that it is public", async ({
  page,
  server,
  owner,
  wiki: closed,
  openDevice,
}) => {
  const wiki = await createTestWiki(server, { visibility: "public" }, owner);
  const id = await wiki.add("Trains");
  await page.goto(`/n/${id}#fares`);
  await expect(page).toHaveURL(`/w/${wiki.wiki.slug}/${id}-trains#fares`);
  await page.goto(`/n/${closed.rootId}`);
  await expect(button(page, "Sign in")).toBeVisible();

  const member = await openDevice();
  await member.goto(`/wikis/${wiki.id}`);
  await button(member, "Public wiki").click();
  await expect(sheet(member)).toContainText(`${server.url}/w/${wiki.wiki.slug}`);
});
