// Stores a small database for every later version to be tested on, under the version's number or
// the name that is given.
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { version } from "../../../../package.json";
import { startServer } from "../start";
import { databaseContents } from "../testing/database-contents";
import { startThrowawayPostgres } from "../testing/throwaway-postgres";
import { writeBackup } from "../database/backup/write-backup";
import { fetchReply, RECORDED_SERVER, RELEASES_FOLDER, type ReleaseRecord } from "./release-record";
import { writeSampleWiki } from "./sample-wiki";

const postgres = await startThrowawayPostgres();
try {
  const server = await startServer({ ...RECORDED_SERVER, databaseUrl: postgres.url });
  const sample = await writeSampleWiki(server.url, server.signUpCode);
  const record: ReleaseRecord = {
    schema: (await databaseContents(postgres.url)).schema,
    sign_up_code: server.signUpCode,
    wiki_id: sample.wiki_id,
    agent_token: sample.agentToken,
    held: { at: new Date().toISOString(), session_token: sample.ownerToken, ...sample.assistant },
    replies: {},
  };
  for (const route of sample.routes) {
    record.replies[route] = await fetchReply(server.url, sample.ownerToken, route);
  }
  await server.close();

  const file = path.join(RELEASES_FOLDER, process.argv[2] ?? version);
  await mkdir(RELEASES_FOLDER, { recursive: true });
  await writeBackup(postgres.url, `${file}.backup`);
  await writeFile(`${file}.json`, `${JSON.stringify(record, null, 2)}\n`);
  console.log(`Stored ${file}.backup and its record.`);
} finally {
  await postgres.stop();
}
