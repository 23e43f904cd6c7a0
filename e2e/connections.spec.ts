import { randomUUID } from "node:crypto";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { connectAgent } from "@aiwiki/server/testing/test-agent";
import { TEST_PASSWORD } from "@aiwiki/server/testing/test-wiki";
import { expect } from "@playwright/test";
import { expectAccessible, test } from "./fixtures";
import { button, loseNextReply, sheet } from "./steps";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

async function copied(page, label) {
  await button(page, label).click();
  await expect(page.getByRole("status")).toContainText("Copied");
  await button(page, "Dismiss").click();
  return page.evaluate(() => navigator.clipboard.readText());
}

test.describe("a newcomer", () => {
  test.use({ signedIn: false });

  test("gets from the sign-up link to an agent's first page", async ({ page, server }) => {
    const name = randomUUID().slice(0, 8);
    await page.goto(`/sign-up?code=${server.signUpCode}`);
    await page.getByLabel("Handle").fill(name);
    await page.getByLabel("Password").fill(TEST_PASSWORD);
    await page.keyboard.press("Enter");
    await button(page, "Create your first wiki").click();
    await page.getByLabel("Title").fill(`Notes ${name}`);
    await button(page, "Save").click();
    await button(page, "Connect an agent").click();
    await button(page, "New connection").click();
    await page.getByLabel("Name").fill("Claude");
    await button(page, "Create").click();

    const token = await copied(page, "Copy token");
    expect(await copied(page, "Copy command")).toBe(
      `claude mcp remove --scope user wiki-notes-${name} 2>/dev/null\nclaude mcp add --scope user --transport http wiki-notes-${name} "${server.url}/mcp" --header "Authorization: Bearer ${token}"`,
    );
    await expect(page.getByText("Read-write · Never used")).toBeVisible();
    await expectAccessible(page);
    const agent = await connectAgent(server.url, token);
    await agent.add("Retention policy");
    await agent.client.close();
    await expect(page.getByText(/Read-write · Last used/)).toBeVisible();

    await button(page, "Done").click();
    await expect(page.getByText(token)).toHaveCount(0);
    await button(page, "Back").click();
    await expect(
      page.getByTestId("tree").getByRole("link", { name: "Retention policy" }),
    ).toBeVisible();
  });
});

test("a read connection can't write, and a revoked one can't read", async ({
  page,
  server,
  wiki,
}) => {
  await page.goto(`/wikis/${wiki.id}/connections`);
  await button(page, "New connection").click();
  await button(page, "Create").click();
  await expect(page.getByRole("alert")).toHaveText("Use 1 to 80 characters.");
  await page.getByLabel("Name").fill("Cursor");
  await page.getByRole("radio", { name: /changes nothing/ }).click();
  await button(page, "Create").click();
  const agent = await connectAgent(server.url, await copied(page, "Copy token"));
  expect(await agent.call("read_outline")).toContain("Field Notes");
  await expect(agent.add("Note")).rejects.toThrow(/scope|403/i);

  await button(page, "Revoke Cursor").click();
  await button(page, "Revoke").click();
  await expect(page.getByText("Revoked just now")).toBeVisible();
  await expect(agent.call("read_outline")).rejects.toThrow(/unauthorized|401/i);
  await agent.client.close();
});

test("a chat assistant gets the address, and word that it must be public", async ({
  page,
  server,
  wiki,
}) => {
  await page.goto(`/wikis/${wiki.id}/connections`);
  await page.getByRole("radio", { name: "ChatGPT" }).click();
  await expect(page.getByText("ChatGPT needs a public HTTPS address.")).toBeVisible();
  await button(page, "Copy MCP address").click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`${server.url}/mcp`);
});

async function connectionsOf(wiki) {
  return (await wiki.owner.client.call(endpoints.listConnections, { wiki_id: wiki.id }))
    .connections;
}

for (const name of ["Claude", "Claude at work"]) {
  test(`Retry after a lost reply leaves one connection, “${name}”, and shows its token`, async ({
    page,
    server,
    wiki,
  }) => {
    await page.goto(`/wikis/${wiki.id}/connections`);
    await loseNextReply(page, /\/connections$/);
    await button(page, "New connection").click();
    await sheet(page).getByLabel("Name").fill("Claude");
    await button(page, "Create").click();
    await expect(button(page, "Retry")).toBeVisible();
    await sheet(page).getByLabel("Name").fill(name);
    await button(page, "Retry").click();

    await expect(page.getByRole("heading", { name: `Token for ${name}` })).toBeVisible();
    const active = (await connectionsOf(wiki)).filter(({ revoked_at }) => revoked_at === null);
    expect(active).toMatchObject([{ name }]);
    const agent = await connectAgent(server.url, await copied(page, "Copy token"));
    expect(await agent.call("read_outline")).toContain("Field Notes");
    await agent.client.close();
  });
}

test("the list names each connection's maker, and follows what another owner does", async ({
  page,
  wiki,
}) => {
  const { client, user } = await wiki.addMember("owner");
  await page.goto(`/wikis/${wiki.id}/connections`);
  await expect(page.getByText("No agent is connected.")).toBeVisible();
  const wiki_id = wiki.id;
  await client.call(endpoints.createConnection, { wiki_id, name: "Theirs", scope: "read" });
  await expect(page.getByText(`Made by ${user.display_name}`)).toBeVisible();

  await wiki.owner.client.call(endpoints.removeMember, { wiki_id, user_id: user.id });
  await expect(page.getByText("Revoked just now")).toBeVisible();
  await expect(button(page, "Revoke Theirs")).toHaveCount(0);
});

test("revoking what was revoked a moment ago is no failure", async ({ page, wiki }) => {
  const { id } = await wiki.createToken();
  await page.route(`**/connections/${id}`, async (route) => {
    await wiki.owner.client.call(endpoints.revokeConnection, {
      wiki_id: wiki.id,
      connection_id: id,
    });
    await route.continue();
  });
  await page.goto(`/wikis/${wiki.id}/connections`);
  await button(page, "Revoke Claude").click();
  const reply = page.waitForResponse(`**/connections/${id}`);
  await button(page, "Revoke").click();
  expect((await reply).ok()).toBe(true);
  await expect(page.getByText("Revoked just now")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a page of another origin can read MCP's challenge, and call with a token", async ({
  page,
  server,
  wiki,
}) => {
  const { token } = await wiki.createToken();
  await page.goto(`http://localhost:${server.port}/health`);
  const ping = (bearer) =>
    page.evaluate(
      async ([url, Authorization]) => {
        const { status, headers } = await fetch(url, {
          method: "POST",
          headers: {
            Authorization,
            Accept: "application/json, text/event-stream",
            "Content-Type": "application/json",
            "MCP-Protocol-Version": "2025-11-25",
          },
          body: JSON.stringify({ jsonrpc: "2.0", id: 1, method: "ping" }),
        });
        return [status, headers.get("WWW-Authenticate")];
      },
      [`${server.url}/mcp`, `Bearer ${bearer}`],
    );
  expect(await ping("wrong")).toEqual([401, expect.stringContaining("resource_metadata=")]);
  expect(await ping(token)).toEqual([200, null]);
});
