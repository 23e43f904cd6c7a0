import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { emptyDatabase } from "../testing/empty-database";
import { temporaryFolder } from "../testing/temporary-folder";
import { startTestServer } from "../testing/test-server";
import { createTestWiki } from "../testing/test-wiki";
import { queryOnce } from "../testing/throwaway-postgres";
import { accountFor } from "./cluster/account";
import { freePort } from "./cluster/postmaster";
import { withOwnConnection } from "./pool";
import { requireOwnSessions } from "./pooler";

const PGBOUNCER = ["pgbouncer", "/usr/sbin/pgbouncer"].find(
  (program) => spawnSync(program, ["--version"]).status === 0,
);
const REFUSAL =
  /^DATABASE_URL leads to a pooler in transaction or statement mode\. .*session mode\.$/;

test("two clients must have a session each", async () => {
  const url = await emptyDatabase();
  await withOwnConnection(url, async (first) => {
    await expect(requireOwnSessions(first, first)).rejects.toThrow(REFUSAL);
    await withOwnConnection(url, (second) => requireOwnSessions(first, second));
  });
});

/** The URL of an empty database behind PgBouncer. */
async function pooledDatabase(mode) {
  const direct = new URL(await emptyDatabase());
  const [folder, port] = [await temporaryFolder(), await freePort()];
  const target = `host=127.0.0.1 port=${direct.port} user=${direct.username} password=${direct.password}`;
  const file = path.join(folder, "pgbouncer.ini");
  const settings = `listen_addr=127.0.0.1\nlisten_port=${port}\nunix_socket_dir=\nauth_type=any\npool_mode=${mode}`;
  await writeFile(file, `[databases]\n*=${target}\n[pgbouncer]\n${settings}\n`);
  const pooler = spawn(PGBOUNCER, [file], { ...(await accountFor(folder)), stdio: "ignore" });
  const ended = once(pooler, "exit");
  onTestFinished(async () => {
    pooler.kill("SIGKILL");
    await ended;
  });
  const url = Object.assign(direct, { port }).href;
  await vi.waitFor(() => queryOnce(url, "select"), 60_000);
  return url;
}

describe.runIf(PGBOUNCER)("behind PgBouncer", () => {
  test.each(["transaction", "statement"])("the start is refused in %s mode", async (mode) => {
    const databaseUrl = await pooledDatabase(mode);
    await expect(startTestServer({ databaseUrl })).rejects.toThrow(REFUSAL);
  });

  test("the start is refused where sessions are lent in turn", async () => {
    const databaseUrl = await pooledDatabase("transaction\nserver_round_robin=1");
    await withOwnConnection(databaseUrl, async (holder) => {
      await holder.query("begin");
      await queryOnce(databaseUrl, "select");
      await holder.query("commit");
    });
    await expect(startTestServer({ databaseUrl })).rejects.toThrow(REFUSAL);
  });

  test("parallel calls work in session mode", async () => {
    const server = await startTestServer({ databaseUrl: await pooledDatabase("session") });
    onTestFinished(() => server.close());
    const wiki = await createTestWiki(server);
    const notes = Array.from({ length: 30 }, (_, index) => `Note ${index}`);
    const read = await Promise.all(notes.map(async (title) => wiki.read(await wiki.add(title))));
    expect(read.map(({ title }) => title)).toEqual(notes);
  });
});
