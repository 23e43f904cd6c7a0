import { readFile } from "node:fs/promises";
import { createWikiClient } from "@aiwiki/client/wiki-client";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { TEST_PASSWORD } from "@aiwiki/server/testing/test-wiki";
import { expect } from "@playwright/test";
import JSZip from "jszip";
import { expectAccessible, pageOf, test } from "./fixtures";
import { button, loseNextReply, shown } from "./steps";

test("acceptance check 11: language", async ({ page, wiki }) => {
  await page.goto("/settings");
  await expect(page.getByRole("radio", { name: "System" })).toBeChecked();
  await expectAccessible(page);
  await page.getByRole("radio", { name: "Português (Brasil)" }).click();
  await expect(page.getByRole("heading", { name: "Configurações" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Alterar senha" })).toBeVisible();
  await page.goto(`/wikis/${wiki.id}`);
  await expect(page.getByText("Alterações recentes")).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("lang", "pt-BR");
});

test("acceptance check 10: export", async ({ page, wiki }) => {
  await wiki.add("Seeds", { parent_id: await wiki.add("Garden"), body_md: "Sow in março 🌱" });
  await page.goto(`/wikis/${wiki.id}/export`);
  const arrival = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export zip" }).click();
  const download = await arrival;
  expect(download.suggestedFilename()).toBe(`${wiki.wiki.slug}.zip`);
  const zip = await JSZip.loadAsync(await readFile(await download.path()));
  expect(Object.keys(zip.files).sort()).toEqual([
    "Field Notes.md",
    "Field Notes/Garden.md",
    "Field Notes/Garden/Seeds.md",
  ]);
  expect(await zip.file("Field Notes/Garden/Seeds.md").async("string")).toContain(
    "Sow in março 🌱",
  );
  await expect(page.getByText("The download has started")).toBeVisible();
  await expectAccessible(page);
});

test("a new password needs the old one, and signs other devices out", async ({
  page,
  server,
  owner,
  openDevice,
}) => {
  const credentials = { handle: owner.user.handle, password: TEST_PASSWORD };
  const other = await openDevice({
    ...owner,
    ...(await createWikiClient({ server: server.url }).call(endpoints.signIn, credentials)),
  });
  await page.goto("/settings");
  await page.getByRole("button", { name: "Change password" }).click();
  await page.getByLabel("Current password").fill("not this one");
  await page.getByLabel("New password").fill("a brand new one");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByLabel("Current password")).toHaveAttribute("aria-invalid", "true");
  await expectAccessible(page);
  await page.getByLabel("Current password").fill(TEST_PASSWORD);
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Password changed")).toBeVisible();
  await other.goto("/");
  await expect(other.getByLabel("Handle")).toBeVisible();
});

for (const password of ["the first choice", "a second thought"]) {
  test(`after a lost reply, Retry makes the password "${password}"`, async ({
    page,
    server,
    owner,
  }) => {
    await page.goto("/settings");
    await button(page, "Change password").click();
    await page.getByLabel("Current password").fill(TEST_PASSWORD);
    await page.getByLabel("New password").fill("the first choice");
    await loseNextReply(page, new RegExp(`${endpoints.changePassword.path}$`));
    await button(page, "Save").click();
    await expect(button(page, "Retry")).toBeVisible();
    await page.getByLabel("New password").fill(password);
    await button(page, "Retry").click();
    await expect(shown(page, "Password changed")).toBeVisible();
    const client = createWikiClient({ server: server.url });
    const { user } = await client.call(endpoints.signIn, { handle: owner.user.handle, password });
    expect(user.id).toBe(owner.user.id);
  });
}

test("changing server signs out, there too, and opens on the custom address", async ({
  page,
  owner,
  server,
}) => {
  await page.goto("/settings");
  await page.getByRole("button", { name: "Sign-up link" }).click();
  await expect(page.getByText(`/sign-up?code=${server.signUpCode}`)).toBeVisible();
  await page.keyboard.press("Escape");
  await page.getByRole("button", { name: "Change server" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByLabel("Server URL")).toBeVisible();
  await expect
    .poll(() => owner.client.call(endpoints.listWikis, {}).catch(({ code }) => code))
    .toBe("unauthorized");
});

test("a screen that fails to draw offers ways to recover", async ({ page, wiki }) => {
  // The fault has to come from outside the app's code: a page reads a date while it is drawn.
  await page.addInitScript(() => {
    const { parse } = Date;
    Date.parse = (text) => {
      if (location.pathname.includes("/pages/") && !globalThis.isMended) throw new Error("Broken");
      return parse(text);
    };
  });
  const address = pageOf(wiki, await wiki.add("Note", { body_md: "Drawn at last" }));
  await page.goto(address);
  await page.getByRole("button", { name: "All wikis" }).click();
  await expect(page.getByRole("heading", { name: "Wikis" })).toBeVisible();
  await page.goto(address);
  await expect(page.getByText("Something went wrong")).toBeVisible();
  await page.evaluate(() => (globalThis.isMended = true));
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page.getByText("Drawn at last")).toBeVisible();
});
