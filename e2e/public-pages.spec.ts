import { createTestWiki } from "@aiwiki/server/testing/test-wiki";
import { expect } from "@playwright/test";
import { expectAccessible, test } from "./fixtures";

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
