import type { TestAgent } from "@aiwiki/server/testing/test-agent";
import { startTestServer, type TestServer } from "@aiwiki/server/testing/test-server";
import {
  createTestWiki,
  signUpPerson,
  type TestPerson,
  type TestWiki,
} from "@aiwiki/server/testing/test-wiki";
import { AxeBuilder } from "@axe-core/playwright";
import { test as base, type BrowserContext, expect, type Page } from "@playwright/test";
import { LAN_HOST } from "./devices";
import { signedInStorage, webBuild } from "./web-build";

interface Options {
  /** False starts the browser with nobody signed in. */
  signedIn: boolean;
  /** True serves the app from an origin that is not secure, as plain HTTP on a LAN is. */
  onLan: boolean;
}

interface Fixtures {
  /** A new account, as which `page` is signed in. */
  owner: TestPerson;
  /** The owner's empty team wiki, "Field Notes". */
  wiki: TestWiki;
  /** The official MCP client on a read-write connection to `wiki`, named "Claude". */
  agent: TestAgent;
  /** Opens another browser, signed in as the owner or as someone else. */
  openDevice: (person?: TestPerson) => Promise<Page>;
}

export const test = base.extend<Options & Fixtures, { server: TestServer }>({
  signedIn: [true, { option: true }],
  onLan: [false, { option: true }],

  server: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await startTestServer({ webDir: webBuild(), preparesReviews: true });
      await provide(server);
      await server.close();
    },
    { scope: "worker" },
  ],

  baseURL: ({ server, onLan }, provide) =>
    provide(onLan ? `http://${LAN_HOST}:${server.port}` : server.url),

  owner: async ({ server }, provide) => {
    await provide(await signUpPerson(server));
    Object.assign(server.switches, {
      anyHandleSignsIn: false,
      unauthorized: false,
      timeout: false,
    });
  },

  storageState: ({ baseURL, owner, signedIn }, provide) =>
    provide(signedIn ? signedInStorage(String(baseURL), owner) : undefined),

  page: async ({ page }, provide) => {
    const crashes: Error[] = [];
    page.on("pageerror", (error) => crashes.push(error));
    await provide(page);
    expect(crashes).toEqual([]);
  },

  wiki: async ({ server, owner }, provide) => provide(await createTestWiki(server, {}, owner)),

  agent: async ({ wiki }, provide) => {
    const agent = await wiki.connectAgent();
    await provide(agent);
    await agent.client.close();
  },

  openDevice: async ({ browser, baseURL, owner }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (person = owner) => {
      const context = await browser.newContext({
        storageState: signedInStorage(String(baseURL), person),
      });
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** The address of a node's Page. */
export function pageOf(wiki: TestWiki, nodeId: string): string {
  return `/wikis/${wiki.id}/pages/${nodeId}`;
}

/** Adds "Note 0" and onwards under the root, and gives their ids. */
export async function addMany(wiki: TestWiki, count: number): Promise<string[]> {
  const adds = Array.from({ length: count }, (_, index) => ({
    op: "add" as const,
    title: `Note ${index}`,
  }));
  const ids: string[] = [];
  while (adds.length > 0) {
    ids.push(...(await wiki.change(...adds.splice(0, 500))).nodes.map(({ id }) => id));
  }
  return ids;
}

/** Fails on anything that axe calls serious or critical. */
export async function expectAccessible(page: Page): Promise<void> {
  // Text that is still fading in has too little contrast.
  await page.waitForFunction(() =>
    document.getAnimations().every((one) => one.effect?.getTiming().iterations === Infinity),
  );
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect(serious).toEqual([]);
}
