import { endpoints } from "@aiwiki/protocol/endpoints";
import { signUpPerson } from "@aiwiki/server/testing/test-wiki";
import { expect } from "@playwright/test";
import { expectAccessible, test } from "./fixtures";

test("an owner adds a member by handle, changes their role and removes them", async ({
  page,
  server,
  wiki,
}) => {
  const handle = `Zoë-${wiki.wiki.slug}`;
  const sheet = page.getByRole("dialog").last();
  await page.goto(`/wikis/${wiki.id}/members`);
  await page.getByRole("button", { name: "Add member" }).click();
  await sheet.getByLabel("Handle").fill(` @zoe-${wiki.wiki.slug}`);
  await sheet.getByRole("button", { name: "Add", exact: true }).click();
  await expect(sheet.getByText(`/sign-up?code=${server.signUpCode}`)).toBeVisible();
  await expectAccessible(page);

  const { client } = await signUpPerson(server, handle);
  const herRole = () =>
    client.call(endpoints.readWiki, { wiki_id: wiki.id }).then(
      ({ role }) => role,
      ({ code }) => code,
    );
  await sheet.getByRole("button", { name: "Add", exact: true }).click();
  await page.getByRole("button", { name: `${handle} Editor` }).click();
  await sheet.getByRole("radio", { name: "Viewer" }).click();
  await sheet.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: `${handle} Viewer` }).click();
  expect(await herRole()).toBe("viewer");

  await sheet.getByRole("button", { name: "Remove member" }).click();
  await page.getByRole("button", { name: "Remove", exact: true }).click();
  await expect(page.getByText("1 member")).toBeVisible();
  expect(await herRole()).toBe("not_found");
});

test("the last owner can't step down, and may leave once there is another", async ({
  page,
  wiki,
}) => {
  const sheet = page.getByRole("dialog").last();
  await page.goto(`/wikis/${wiki.id}/members`);
  await page.getByRole("button", { name: "(you)" }).click();
  await sheet.getByRole("radio", { name: "Editor" }).click();
  await sheet.getByRole("button", { name: "Save" }).click();
  await expect(sheet.getByText(/needs an owner|at least one owner/)).toBeVisible();

  await wiki.addMember("owner");
  await sheet.getByRole("button", { name: "Leave wiki" }).click();
  await page
    .getByRole("dialog", { name: "Leave “Field Notes”?" })
    .getByRole("button", { name: "Leave wiki" })
    .click();
  await expect(page.getByRole("button", { name: "Create your first wiki" })).toBeVisible();
});
