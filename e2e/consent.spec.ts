import { once } from "node:events";
import { createServer } from "node:http";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { ManualClient } from "@aiwiki/server/testing/oauth-client";
import { MemoryOAuthProvider } from "@aiwiki/server/testing/oauth-provider";
import { passTime } from "@aiwiki/server/testing/pass-time";
import { toTestAgent } from "@aiwiki/server/testing/test-agent";
import { createTestWiki, TEST_PASSWORD } from "@aiwiki/server/testing/test-wiki";
import { Client, StreamableHTTPClientTransport } from "@modelcontextprotocol/client";
import { expect, type Page } from "@playwright/test";
import { z } from "zod";
import { SMALL_PHONE } from "./devices";
import { expectAccessible, test as base } from "./fixtures";
import { button } from "./steps";

interface Fixtures {
  /** The assistant's own site, on loopback. */
  site: string;
  /** A client of that site, and the address at which it asks for consent. */
  asking: { client: ManualClient; url: string };
}

const test = base.extend<Fixtures>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  site: async ({}, provide) => {
    const site = createServer((_request, response) => {
      response.setHeader("Content-Type", "text/html").end("<h1>Assistant</h1>");
    }).listen(0, "127.0.0.1");
    await once(site, "listening");
    await provide(`http://127.0.0.1:${z.object({ port: z.number() }).parse(site.address()).port}`);
    site.close().closeAllConnections();
  },
  asking: async ({ server, site }, provide) => {
    const client = await ManualClient.register(server.url, {
      client_name: "<b>Helper</b>",
      redirect_uris: [`${site}/callback`],
    });
    await provide({ client, url: client.authorizationUrl({ redirect_uri: "", state: "s1" }) });
  },
});

async function answerAt(page: Page, site: string): Promise<URLSearchParams> {
  await page.waitForURL(`${site}/callback?*`);
  return new URL(page.url()).searchParams;
}

test.describe("from a browser where nobody is signed in", () => {
  test.use({ signedIn: false });

  test("the official client connects by address alone, writes, refreshes and is revoked", async ({
    page,
    server,
    site,
    owner,
    wiki,
  }) => {
    await createTestWiki(server, { title: "Recipes" }, owner);
    const authProvider = new MemoryOAuthProvider(`${site}/callback`);
    const transport = () =>
      new StreamableHTTPClientTransport(new URL("/mcp", server.url), { authProvider });
    const client = new Client({ name: "assistant", version: "1.0.0" });
    await expect(client.connect(transport())).rejects.toThrow("Unauthorized");

    await page.goto(String(authProvider.opened.pop()));
    await page.getByLabel("Handle").fill(owner.user.handle);
    await page.getByLabel("Password", { exact: true }).fill(TEST_PASSWORD);
    await page.getByRole("button", { name: "Sign in" }).click();
    await expect(page.getByRole("heading", { name: "Connect Chat assistant?" })).toBeVisible();
    await expect(page.getByText(`Returns to ${new URL(site).host}`)).toBeVisible();
    await expect(page.getByRole("button", { name: "Allow" })).toBeDisabled();
    await page.getByRole("radio", { name: "Field Notes" }).click();
    await expectAccessible(page);
    await page.getByRole("button", { name: "Allow" }).click();
    await transport().finishAuth(await answerAt(page, site));

    await client.connect(transport());
    const agent = toTestAgent(client, "");
    const node_id = await agent.add("Buy oat milk");
    const { versions } = await owner.client.call(endpoints.listVersions, {
      wiki_id: wiki.id,
      node_id,
    });
    expect(versions).toMatchObject([{ actor: { kind: "agent", name: "Chat assistant" } }]);

    const before = authProvider.tokens()?.refresh_token;
    await passTime(server.db, "2 hours");
    expect(await agent.call("read_outline")).toContain("Buy oat milk");
    expect(authProvider.tokens()?.refresh_token).not.toBe(before);

    await page.goto(`/wikis/${wiki.id}/connections`);
    await page.getByRole("button", { name: "Revoke Chat assistant" }).click();
    await page.getByRole("button", { name: "Revoke", exact: true }).click();
    await expect(page.getByRole("heading", { name: "Revoked" })).toBeVisible();
    await expect(agent.call("read_outline")).rejects.toThrow("Unauthorized");
    await client.close();
  });
});

test("the owner can give less than was asked for", async ({ page, site, asking, wiki }) => {
  await page.goto(asking.url);
  await expect(page.getByRole("radio", { name: wiki.wiki.title })).toBeChecked();
  await page.getByRole("radio", { name: /^Read(?!-write)/ }).click();
  await page.getByRole("button", { name: "Allow" }).click();
  const code = String((await answerAt(page, site)).get("code"));
  expect(await asking.client.redeem(code, { redirect_uri: "" })).toMatchObject({ scope: "read" });
});

test("closing the sheet answers nothing, and Decline tells the client", async ({
  page,
  site,
  asking,
}) => {
  await page.goto(asking.url);
  await page.getByRole("button", { name: "Close" }).last().click();
  await expect(page.getByText("<b>Helper</b> is waiting for your answer.")).toBeVisible();
  await page.getByRole("button", { name: "Review the request" }).click();
  await page.getByRole("button", { name: "Decline" }).click();
  expect(Object.fromEntries(await answerAt(page, site))).toEqual({
    error: "access_denied",
    state: "s1",
    iss: asking.client.serverUrl,
  });
});

test("an editor is offered only a wiki of their own making", async ({
  openDevice,
  asking,
  wiki,
}) => {
  const page = await openDevice(await wiki.addMember("editor"));
  await page.setViewportSize(SMALL_PHONE);
  await page.goto(asking.url);
  await expect(page.getByText("Only a wiki’s owner can connect an agent")).toBeVisible();
  await expect(page.getByRole("button", { name: "Allow" })).toHaveCount(0);

  await page.getByLabel("Title").fill(`Own ${wiki.wiki.slug}`);
  await expect(button(page, "Save")).toBeInViewport({ ratio: 1 });
  await button(page, "Save").click();
  await expect(page.getByRole("radio", { name: `Own ${wiki.wiki.slug}` })).toBeChecked();
  await expect(page.getByRole("radio", { name: "Field Notes" })).toHaveCount(0);
  await expect(page.getByRole("button", { name: "Allow" })).toBeEnabled();
});

test("a request that does not hold says how to start again", async ({ page }) => {
  await page.goto("/connect?request=nonsense");
  await expect(page.getByText("This request is no longer valid.")).toBeVisible();
});

test("a request that stops holding while the sheet is open says the same", async ({
  page,
  asking,
  wiki,
}) => {
  await page.goto(asking.url);
  await expect(page.getByRole("radio", { name: wiki.wiki.title })).toBeChecked();
  await page.route("**/consent", (route) =>
    route.continue({ postData: { request: "nonsense", scope: "read" } }),
  );
  await button(page, "Allow").click();
  await expect(page.getByText("This request is no longer valid.")).toBeVisible();
});

test("the sheet follows the list of wikis, and never changes the choice", async ({
  page,
  server,
  asking,
  wiki,
}) => {
  await page.goto(asking.url);
  await expect(page.getByRole("radio", { name: "Field Notes" })).toBeChecked();
  await createTestWiki(server, { title: "Recipes" }, wiki.owner);
  await wiki.owner.client.call(endpoints.deleteWiki, { wiki_id: wiki.id, slug: wiki.wiki.slug });
  await expect(page.getByRole("radio", { name: "Field Notes" })).toHaveCount(0);
  await expect(page.getByRole("radio", { name: "Recipes" })).not.toBeChecked();
  await expect(button(page, "Allow")).toBeDisabled();
});

test("someone signed in to the wrong account switches, and answers the same request", async ({
  openDevice,
  site,
  asking,
  wiki,
}) => {
  const page = await openDevice(await wiki.addMember("editor"));
  await page.goto(asking.url);
  await button(page, "Use another account").click();
  await button(page, "Sign out").click();
  await page.getByLabel("Handle").fill(wiki.owner.user.handle);
  await page.getByLabel("Password", { exact: true }).fill(TEST_PASSWORD);
  await button(page, "Sign in").click();
  await button(page, "Allow").click();
  expect((await answerAt(page, site)).get("state")).toBe("s1");
});

test("another site cannot frame the consent screen", async ({ page, site, asking }) => {
  await page.goto(site);
  const blocked = page.waitForEvent("requestfailed");
  await page.evaluate(
    (src) => document.body.append(Object.assign(document.createElement("iframe"), { src })),
    asking.url,
  );
  const request = await blocked;
  expect(request.url()).toContain("/connect?request=");
  expect(request.failure()?.errorText).toBe("net::ERR_BLOCKED_BY_RESPONSE");
});
