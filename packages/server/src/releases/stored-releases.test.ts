import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { createWikiClient } from "@aiwiki/client/wiki-client";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { describe, expect, onTestFinished, test } from "vitest";
import { version } from "../../../../package.json";
import { startServer } from "../start";
import { databaseContents } from "../testing/database-contents";
import { emptyDatabase } from "../testing/empty-database";
import { ManualClient } from "../testing/oauth-client";
import { passTime } from "../testing/pass-time";
import { startTestServer } from "../testing/test-server";
import { queryOnce } from "../testing/throwaway-postgres";
import { restoreBackup } from "../database/backup/restore-backup";
import {
  fetchReply,
  RECORDED_OWNER,
  RECORDED_SERVER,
  releaseRecordSchema,
  RELEASES_FOLDER,
} from "./release-record";

const releases = readdirSync(RELEASES_FOLDER)
  .filter((name) => name.endsWith(".backup"))
  .map((name) => path.basename(name, ".backup"));

async function storedDatabase(release) {
  const url = await emptyDatabase();
  await restoreBackup(url, path.join(RELEASES_FOLDER, `${release}.backup`));
  return url;
}

test("this version has a stored database (npm run store-release)", () => {
  expect(releases).toContain(version);
});

describe.each(releases)("a database of %s", (release) => {
  const text = readFileSync(path.join(RELEASES_FOLDER, `${release}.json`), "utf8");
  const record = releaseRecordSchema.parse(JSON.parse(text));
  const { wiki_id } = record;

  test("has the schema that it was released with: released migrations are never edited", async () => {
    expect((await databaseContents(await storedDatabase(release))).schema).toEqual(record.schema);
  });

  test("opens whole, and can be searched and written to", async () => {
    const databaseUrl = await storedDatabase(release);
    const server = await startServer({ ...RECORDED_SERVER, databaseUrl });
    onTestFinished(() => server.close());
    expect(server.signUpCode).toBe(record.sign_up_code);

    const visitor = createWikiClient({ server: server.url });
    const { token } = await visitor.call(endpoints.signIn, RECORDED_OWNER);
    for (const [route, reply] of Object.entries(record.replies)) {
      expect(await fetchReply(server.url, token, route), route).toMatchObject(reply);
    }

    const agent = createWikiClient({ server: server.url, token: record.agent_token });
    const [found] = (await agent.call(endpoints.search, { wiki_id, q: "feijao" })).results;
    expect(found.title).toBe("North bed");
    const operations = [{ op: "append", node_id: found.id, text: "Netted." }];
    const { nodes } = await agent.call(endpoints.applyChange, { wiki_id, operations });
    expect(nodes).toMatchObject([{ version: 2 }]);
  });

  test("brings back its deleted subtree, and takes back its undo", async () => {
    const databaseUrl = await storedDatabase(release);
    const server = await startServer({ ...RECORDED_SERVER, databaseUrl });
    onTestFinished(() => server.close());
    const visitor = createWikiClient({ server: server.url });
    const { token } = await visitor.call(endpoints.signIn, RECORDED_OWNER);
    const owner = createWikiClient({ server: server.url, token });

    const [shed] = (await owner.call(endpoints.listDeleted, { wiki_id })).nodes;
    const { changes } = await owner.call(endpoints.listChanges, { wiki_id });
    const restore = { op: "restore", node_id: shed.id, expected_version: 2, version: 1 };
    const restored = await owner.call(endpoints.applyChange, { wiki_id, operations: [restore] });
    expect(restored.nodes).toMatchObject([{ title: "Shed", descendants: 1 }]);

    const change_ids = [changes.find(({ is_undo }) => is_undo).id];
    const [beds] = (await owner.call(endpoints.undo, { wiki_id, change_ids })).undone;
    const { body_md } = await owner.call(endpoints.readNode, { wiki_id, node_id: beds.id });
    expect(body_md).toMatch(/Pave it all\.$/);
  });

  test.runIf(record.held)("keeps its owner signed in and its assistant connected", async () => {
    const databaseUrl = await storedDatabase(release);
    const server = await startTestServer({ databaseUrl });
    onTestFinished(() => server.close());
    const { held } = record;
    await passTime(server.db, `${Date.parse(held.at) - Date.now()} milliseconds`);

    expect((await fetchReply(server.url, held.session_token, "/api/wikis")).wikis).toHaveLength(2);
    const assistant = new ManualClient(server.url, held.client_id);
    expect(await assistant.isAdmitted(held)).toBe(true);
    expect(await assistant.isAdmitted(await assistant.refresh(held))).toBe(true);
  });
});

test("a database from a newer release is refused untouched", async () => {
  const databaseUrl = await storedDatabase(version);
  await queryOnce(databaseUrl, "insert into kysely_migration values ('9999-future', now())");
  const before = await databaseContents(databaseUrl);
  await expect(startServer({ ...RECORDED_SERVER, databaseUrl })).rejects.toThrow("newer release");
  expect(await databaseContents(databaseUrl)).toEqual(before);
});
