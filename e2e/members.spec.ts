import { endpoints } from "@aiwiki/protocol/endpoints";
import { signUpPerson } from "@aiwiki/server/testing/test-wiki";
import { expect } from "@playwright/test";
import { expectAccessible, pageOf, test } from "./fixtures";
import {
  button,
  chooseFromWikiMenu,
  freezeChecks,
  holdRequest,
  loseNextReply,
  shown,
} from "./steps";

async function rolesIn(wiki) {
  const { members } = await wiki.owner.client.call(endpoints.listMembers, { wiki_id: wiki.id });
  return Object.fromEntries(members.map(({ handle, role }) => [handle, role]));
}

async function liveConnections(wiki) {
  const { connections } = await wiki.owner.client.call(endpoints.listConnections, {
    wiki_id: wiki.id,
  });
  return connections
    .filter(({ revoked_at }) => revoked_at === null)
    .map(({ name }) => name)
    .sort();
}

function connect(wiki, person, name) {
  return person.client.call(endpoints.createConnection, { wiki_id: wiki.id, name, scope: "read" });
}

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

for (const way of ["Remove", "Change role"]) {
  test(`“${way}” on an owner lists the connections that end, and those with no known maker`, async ({
    page,
    server,
    wiki,
  }) => {
    const other = await wiki.addMember("owner");
    await connect(wiki, wiki.owner, "Mine");
    await connect(wiki, other, "Theirs");
    const revoked = await connect(wiki, other, "Ended before");
    await other.client.call(endpoints.revokeConnection, {
      wiki_id: wiki.id,
      connection_id: revoked.id,
    });
    const old = [await connect(wiki, other, "Old one"), await connect(wiki, other, "Old two")];
    await server.db
      .updateTable("agent_connections")
      .set({ created_by: null })
      .where(
        "id",
        "in",
        old.map(({ id }) => id),
      )
      .execute();

    await page.goto(`/wikis/${wiki.id}/members`);
    await page.getByRole("button", { name: other.user.handle }).click();
    if (way === "Change role") await page.getByRole("radio", { name: "Editor" }).click();
    await button(page, way === "Remove" ? "Remove member" : "Save").click();
    const dialog = page.getByRole("dialog").last();
    await expect(dialog).toContainText(
      /Connections that end nowTheirsA connection.*no known maker.*Old/,
    );
    await expect(dialog).not.toContainText(/Mine|Ended before/);
    await expectAccessible(page);
    await button(page, "Revoke Old one").click();
    await button(page, "Revoke").click();
    await expect(page.getByText("Old one")).toHaveCount(0);
    await button(page, way).click();
    await expect(page.getByRole("dialog")).toHaveCount(0);
    expect(await liveConnections(wiki)).toEqual(["Mine", "Old two"]);
  });
}

for (const role of ["viewer", "editor", "owner"]) {
  test(`a member who is ${role} leaves from the wiki's menu, and the device forgets it`, async ({
    wiki,
    openDevice,
  }) => {
    const person = await wiki.addMember(role);
    if (role === "owner") await connect(wiki, person, "Theirs");
    const page = await openDevice(person);
    const stored = () => page.evaluate(() => JSON.stringify(localStorage));
    const secret = await wiki.add("Secret");
    if (role !== "viewer") {
      await page.goto(`${pageOf(wiki, secret)}/edit`);
      await page.getByRole("textbox", { name: "Markdown" }).fill("Unsaved");
      await expect.poll(stored).toContain("Unsaved");
    }
    await page.goto(`/wikis/${wiki.id}`);
    await expect.poll(stored).toContain("Field Notes");

    await chooseFromWikiMenu(page, "Leave wiki");
    const dialog = page.getByRole("dialog", { name: "Leave “Field Notes”?" });
    if (role !== "viewer") await expect(dialog).toContainText("Secret");
    if (role === "owner") await expect(dialog).toContainText("Connections that end nowTheirs");
    await button(dialog, "Leave wiki").click();
    await expect(shown(page, "You left “Field Notes”")).toBeVisible();
    await expect(button(page, "Create your first wiki")).toBeVisible();
    expect(await rolesIn(wiki)).toEqual({ [wiki.owner.user.handle]: "owner" });
    await expect.poll(stored).not.toMatch(/Field Notes|Secret|Unsaved/);
  });
}

test("the last owner is told why they can't leave", async ({ page, wiki }) => {
  await page.goto(`/wikis/${wiki.id}`);
  await chooseFromWikiMenu(page, "Leave wiki");
  await expect(page.getByRole("dialog")).toContainText("A wiki needs an owner");
  await expect(button(page, "Leave wiki")).toBeDisabled();
});

test("the list and an open sheet follow changes made elsewhere", async ({ page, wiki }) => {
  await page.goto(`/wikis/${wiki.id}/members`);
  await expect(page.getByText("1 member")).toBeVisible();
  const { user } = await wiki.addMember("editor");
  const setRole = (role) =>
    wiki.owner.client.call(endpoints.updateMember, { wiki_id: wiki.id, user_id: user.id, role });
  await page.getByRole("button", { name: user.handle }).click();
  await setRole("owner");
  await expect(page.getByRole("radio", { name: "Owner" })).toBeChecked();

  await freezeChecks(page, wiki);
  await setRole("viewer");
  await button(page, "Save").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  expect((await rolesIn(wiki))[user.handle]).toBe("viewer");
});

for (const changed of [false, true]) {
  test(`a lost reply and Retry add one member, with the form ${changed ? "changed" : "as it was"}`, async ({
    page,
    server,
    wiki,
  }) => {
    const [first, second] = [await signUpPerson(server), await signUpPerson(server)];
    await page.goto(`/wikis/${wiki.id}/members`);
    await button(page, "Add member").click();
    await page.getByLabel("Handle").fill(first.user.handle);
    await loseNextReply(page, /\/members$/);
    await button(page, "Add").click();
    await expect(button(page, "Retry")).toBeVisible();
    if (changed) await page.getByLabel("Handle").fill(second.user.handle);
    await button(page, "Retry").click();
    await expect(page.getByRole("dialog")).toHaveCount(0);
    expect(await rolesIn(wiki)).toEqual({
      [wiki.owner.user.handle]: "owner",
      [(changed ? second : first).user.handle]: "editor",
    });
  });
}

test("a removal whose reply was lost ends as done", async ({ page, wiki }) => {
  const { user } = await wiki.addMember("editor");
  await page.goto(`/wikis/${wiki.id}/members`);
  await page.getByRole("button", { name: user.handle }).click();
  await freezeChecks(page, wiki);
  await loseNextReply(page, /\/members\//);
  await button(page, "Remove member").click();
  await button(page, "Remove").click();
  await button(page, "Retry").click();
  await expect(page.getByText("1 member")).toBeVisible();
  await expect(page.getByRole("alert")).toHaveCount(0);
});

async function addWithLostReply(page, wiki, handle) {
  await page.goto(`/wikis/${wiki.id}/members`);
  await button(page, "Add member").click();
  await page.getByLabel("Handle").fill(handle);
  await loseNextReply(page, /\/members$/);
  await button(page, "Add").click();
  await expect(button(page, "Retry")).toBeVisible();
}

test("after a lost reply, neither a refused handle nor a new role removes the member", async ({
  page,
  server,
  wiki,
}) => {
  const { handle } = (await signUpPerson(server)).user;
  const methods = [];
  page.on("request", (request) => methods.push(request.method()));
  await addWithLostReply(page, wiki, handle);
  await page.getByLabel("Handle").fill("nobody-here");
  await button(page, "Add").click();
  await expect(page.getByLabel("Handle")).toHaveAttribute("aria-invalid", "true");
  expect(await rolesIn(wiki)).toMatchObject({ [handle]: "editor" });

  await page.getByLabel("Handle").fill(handle.toUpperCase());
  await page.getByRole("radio", { name: /^Viewer/ }).click();
  await button(page, "Add").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  expect(await rolesIn(wiki)).toMatchObject({ [handle]: "viewer" });
  expect(methods).not.toContain("DELETE");
});

test("a corrected handle ends as one member, also when the correction fails halfway", async ({
  page,
  server,
  wiki,
}) => {
  const [first, second] = [await signUpPerson(server), await signUpPerson(server)];
  await addWithLostReply(page, wiki, first.user.handle);
  await page.getByLabel("Handle").fill(second.user.handle);
  const removal = holdRequest(page, /\/members\//);
  await button(page, "Add").click();
  await (await removal).abort();
  await button(page, "Retry").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  expect(await rolesIn(wiki)).toEqual({
    [wiki.owner.user.handle]: "owner",
    [second.user.handle]: "editor",
  });
});
