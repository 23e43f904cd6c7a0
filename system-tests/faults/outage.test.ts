import { endpoints } from "@aiwiki/protocol/endpoints";
import { emptyDatabase } from "@aiwiki/server/testing/empty-database";
import { expect, test, vi } from "vitest";
import { serve } from "../support/aiwiki-process";
import { PATIENTLY } from "../support/form";
import {
  countEntries,
  openLedgers,
  startWriting,
  totalAcknowledged,
  writeEntry,
} from "../support/ledger";
import { clientOf, createAgent, createOwnedWiki, OWNER } from "../support/owned-wiki";
import { startRelay } from "../support/relay";

test("every door answers 503 while the database is away, then works with no restart", async () => {
  const relay = await startRelay(await emptyDatabase());
  const server = await serve({ env: { DATABASE_URL: relay.url } });
  const wiki = await createOwnedWiki(server);
  const { wiki_id, token } = wiki;
  await clientOf(server, token).call(endpoints.updateWiki, { wiki_id, visibility: "public" });
  const agent = await createAgent(server, wiki);
  const ledgers = await openLedgers(server, wiki);

  async function statuses() {
    const json = { "Content-Type": "application/json" };
    const replies = await Promise.all([
      fetch(`${server.url}/api/wikis`, { headers: { Authorization: `Bearer ${token}` } }),
      fetch(`${server.url}/auth/sign-in`, {
        method: "POST",
        headers: json,
        body: JSON.stringify(OWNER),
      }),
      fetch(`${server.url}/w/${wiki.slug}`),
      fetch(`${server.url}/mcp`, {
        method: "POST",
        headers: {
          ...json,
          Accept: "application/json, text/event-stream",
          Authorization: `Bearer ${agent.token}`,
        },
        body: JSON.stringify({ jsonrpc: "2.0", id: 1, method: "tools/list" }),
      }),
    ]);
    await Promise.all(replies.map((reply) => reply.text()));
    return replies.map((reply) => reply.status);
  }

  const writing = startWriting(server, ledgers);
  await vi.waitFor(() => expect(totalAcknowledged(ledgers)).toBeGreaterThan(30), PATIENTLY);
  relay.cut();
  expect(await statuses()).toEqual([503, 503, 503, 503]);
  expect(new Set((await writing.stop()).map(({ status }) => status))).toEqual(new Set([503]));

  relay.mend();
  expect(await statuses()).toEqual([200, 200, 200, 200]);
  for (const ledger of ledgers) {
    await writeEntry(server, ledger);
    expect(await countEntries(server, ledger)).toBe(ledger.acknowledged);
  }
});
