import { endpoints } from "@aiwiki/protocol/endpoints";
import { clusterFolder } from "@aiwiki/server/database/cluster/cluster-folder";
import { findPostmaster } from "@aiwiki/server/database/cluster/postmaster";
import { expect, test, vi } from "vitest";
import { newDataDir, privateDatabaseUrl, serve } from "../support/aiwiki-process";
import { PATIENTLY } from "../support/form";
import { holdLock } from "../support/held-lock";
import { countEntries, openLedgers, startWriting, totalAcknowledged } from "../support/ledger";
import { change, clientOf, createOwnedWiki } from "../support/owned-wiki";

test("SIGTERM finishes the write in flight, then stops the private Postgres", async () => {
  const dataDir = await newDataDir();
  const launch = { env: { AIWIKI_DATA_DIR: dataDir } };
  const server = await serve(launch);
  const wiki = await createOwnedWiki(server);

  const lock = await holdLock(await privateDatabaseUrl(dataDir), "select from wikis for update");
  const write = change(server, wiki, [{ op: "add", title: "Last words" }]);
  await lock.awaited();

  const stopped = server.stop("SIGTERM");
  const health = () => clientOf(server).call(endpoints.health, {});
  await vi.waitFor(() => expect(health()).rejects.toThrow("not reachable"), PATIENTLY);
  await lock.release();
  const [{ id: node_id }] = (await write).nodes;
  expect((await stopped).status).toBe(0);
  expect(await findPostmaster(clusterFolder(dataDir))).toBeUndefined();

  const client = clientOf(await serve(launch), wiki.token);
  const node = await client.call(endpoints.readNode, { wiki_id: wiki.wiki_id, node_id });
  expect(node.title).toBe("Last words");
});

test("writers that never pause don't keep the server up, and each kept write was answered", async () => {
  const launch = { env: { AIWIKI_DATA_DIR: await newDataDir() } };
  const server = await serve(launch);
  const ledgers = await openLedgers(server, await createOwnedWiki(server));
  const writing = startWriting(server, ledgers);
  await vi.waitFor(() => expect(totalAcknowledged(ledgers)).toBeGreaterThan(30), PATIENTLY);
  expect((await server.stop("SIGINT")).status).toBe(0);
  await writing.stop();

  const restarted = await serve(launch);
  for (const ledger of ledgers) {
    expect(await countEntries(restarted, ledger)).toBe(ledger.acknowledged);
  }
});
