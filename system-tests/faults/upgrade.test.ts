import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { createWikiClient } from "@aiwiki/client/wiki-client";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { restoreBackup } from "@aiwiki/server/database/backup/restore-backup";
import {
  fetchReply,
  RECORDED_OWNER,
  RECORDED_SERVER,
  releaseRecordSchema,
  RELEASES_FOLDER,
} from "@aiwiki/server/releases/release-record";
import { databaseContents } from "@aiwiki/server/testing/database-contents";
import { emptyDatabase } from "@aiwiki/server/testing/empty-database";
import { queryOnce } from "@aiwiki/server/testing/throwaway-postgres";
import { Client } from "pg";
import { expect, test, vi } from "vitest";
import { launch, serve } from "../support/aiwiki-process";
import { PATIENTLY } from "../support/form";
import { brokenInvariants } from "../support/tree-invariants";

const releases = readdirSync(RELEASES_FOLDER)
  .filter((name) => name.endsWith(".backup"))
  .map((name) => path.basename(name, ".backup"));

/** Starts a server, stops its upgrade at a lock that `statement` takes, and kills it there. */
async function killAtLock(env, statement) {
  const holder = new Client(env.DATABASE_URL);
  await holder.connect();
  await holder.query(`begin; ${statement}`);
  const { child, finished } = launch(["serve", "--port", "0"], { env });
  const waiting = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock' and backend_xid is not null`;
  await vi.waitFor(
    async () => expect(await queryOnce(env.DATABASE_URL, waiting)).toHaveLength(1),
    PATIENTLY,
  );
  child.kill("SIGKILL");
  await finished;
  await holder.end();
}

test.each(releases)(
  "a database of %s opens whole after a kill in its migration and one in its rebuild",
  async (release) => {
    const DATABASE_URL = await emptyDatabase();
    const env = { DATABASE_URL };
    await restoreBackup(DATABASE_URL, path.join(RELEASES_FOLDER, `${release}.backup`));
    const before = await databaseContents(DATABASE_URL);

    // By the time that it reaches the links, the migration has rewritten the nodes.
    await killAtLock(env, "lock table links in access share mode");
    expect(await databaseContents(DATABASE_URL)).toEqual(before);

    await (await serve({ env })).stop();
    await queryOnce(DATABASE_URL, "update wikis set derived_version = 0");
    // By the time that it reaches the links, the rebuild has emptied a wiki's index.
    await killAtLock(env, "lock table links in share mode");

    const [server] = await Promise.all([serve({ env }), serve({ env })]);
    const text = readFileSync(path.join(RELEASES_FOLDER, `${release}.json`), "utf8");
    const record = JSON.parse(text.replaceAll(RECORDED_SERVER.publicUrl, server.url));
    const { replies, wiki_id } = releaseRecordSchema.parse(record);
    const visitor = createWikiClient({ server: server.url });
    const { token } = await visitor.call(endpoints.signIn, RECORDED_OWNER);
    for (const [route, reply] of Object.entries(replies)) {
      expect(await fetchReply(server.url, token, route), route).toMatchObject(reply);
    }
    const owner = createWikiClient({ server: server.url, token });
    const { results } = await owner.call(endpoints.search, { wiki_id, q: "feijao" });
    expect(results).toMatchObject([{ title: "North bed" }]);
    expect(await brokenInvariants(DATABASE_URL)).toEqual([]);
  },
);
