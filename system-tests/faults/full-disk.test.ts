import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { appendFile, readdir, rm } from "node:fs/promises";
import path from "node:path";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { clusterFolder } from "@aiwiki/server/database/cluster/cluster-folder";
import { emptyDatabase } from "@aiwiki/server/testing/empty-database";
import { temporaryFolder } from "@aiwiki/server/testing/temporary-folder";
import { queryOnce } from "@aiwiki/server/testing/throwaway-postgres";
import { expect, onTestFinished, test, vi } from "vitest";
import { runAiwiki, serve } from "../support/aiwiki-process";
import { PATIENTLY } from "../support/form";
import { countEntries, openLedgers, writeEntry } from "../support/ledger";
import { connectAgent } from "../support/mcp-agent";
import { oneLine } from "../support/one-line";
import { clientOf, createAgent, createOwnedWiki, OWNER } from "../support/owned-wiki";

const STORAGE_FULL = { status: 507, code: "storage_full" };

/** A real file system of 256 MB, and a way to leave it without a byte. */
async function smallDisk(skip) {
  const disk = await temporaryFolder();
  const mounted = spawnSync("mount", ["-t", "tmpfs", "-o", "size=256m,mode=755", "tmpfs", disk]);
  skip(mounted.status !== 0, "this account cannot mount a file system");
  onTestFinished(() => void spawnSync("umount", ["--lazy", disk]));
  const filler = path.join(disk, "filler");
  return {
    disk,
    fill: () => expect(appendFile(filler, Buffer.alloc(256 * 1024 ** 2))).rejects.toThrow("ENOSPC"),
    empty: () => rm(filler),
  };
}

test("on a full disk writes are refused by name, reads go on, and room ends it", async ({
  skip,
}) => {
  const { disk, fill, empty } = await smallDisk(skip);
  const dataDir = path.join(disk, "data");
  const options = { env: { AIWIKI_DATA_DIR: dataDir }, cwd: await temporaryFolder() };
  let server = await serve(options);
  const wiki = await createOwnedWiki(server);
  const { wiki_id, token } = wiki;
  await clientOf(server, token).call(endpoints.updateWiki, { wiki_id, visibility: "public" });
  const call = await connectAgent(server, (await createAgent(server, wiki)).token);
  const [ledger] = await openLedgers(server, wiki);
  await writeEntry(server, ledger);

  await fill();
  await expect(writeEntry(server, ledger)).rejects.toMatchObject(STORAGE_FULL);
  expect(await call("add_node", { title: "More" })).toMatch(/^507 storage_full: .*disk is full/);
  for (const [endpoint, input] of [
    [endpoints.createWiki, { title: "More", slug: "more" }],
    [endpoints.deleteWiki, { wiki_id, slug: wiki.slug }],
  ])
    await expect(clientOf(server, token).call(endpoint, input)).rejects.toMatchObject(STORAGE_FULL);
  expect(await call("search", { query: "left", limit: 50 })).toContain("Left 1");
  expect((await fetch(`${server.url}/w/${wiki.slug}`)).status).toBe(200);
  expect(await runAiwiki(["backup", "elsewhere"], options)).toMatchObject({ status: 0 });

  const { reserveFile } = clusterFolder(dataDir);
  await vi.waitFor(() => expect(existsSync(reserveFile)).toBe(false), PATIENTLY);
  await server.stop();
  server = await serve(options);
  expect(await countEntries(server, ledger)).toBe(1);
  await expect(writeEntry(server, ledger)).rejects.toMatchObject(STORAGE_FULL);

  await clientOf(server, token).call(endpoints.updateWiki, { wiki_id, visibility: "team" });
  await clientOf(server).call(endpoints.signIn, OWNER);

  await fill();
  expect(await countEntries(server, ledger)).toBe(1);
  expect(await runAiwiki(["backup", path.join(disk, "b")], options)).toEqual(
    oneLine("disk is full"),
  );
  const restore = ["restore", "elsewhere", "--data-dir", path.join(disk, "new")];
  expect(await runAiwiki(restore, options)).toEqual(oneLine("disk is full"));
  expect((await readdir(disk)).join()).not.toContain("partial");

  await empty();
  await writeEntry(server, ledger);
  expect(await countEntries(server, ledger)).toBe(2);
});

test("when your own Postgres says that its disk is full, every door says so too", async () => {
  const DATABASE_URL = await emptyDatabase();
  const server = await serve({ env: { DATABASE_URL } });
  const wiki = await createOwnedWiki(server);
  const call = await connectAgent(server, (await createAgent(server, wiki)).token);
  const [ledger] = await openLedgers(server, wiki);
  await queryOnce(
    DATABASE_URL,
    `create function no_room() returns trigger language plpgsql as $$ begin raise disk_full; end $$;
     create trigger no_room before insert on nodes execute function no_room();
     create trigger no_room before insert on oauth_clients execute function no_room();
     create trigger no_room before update on users execute function no_room()`,
  );

  await expect(writeEntry(server, ledger)).rejects.toMatchObject(STORAGE_FULL);
  expect(await call("add_node", { title: "More" })).toMatch(/^507 storage_full/);
  const registered = await fetch(`${server.url}/oauth/register`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ redirect_uris: ["http://127.0.0.1/callback"] }),
  });
  expect([registered.status, await registered.json()]).toEqual([
    507,
    {
      error: "temporarily_unavailable",
      error_description: expect.stringContaining("disk is full"),
    },
  ]);
  const reset = { env: { DATABASE_URL }, input: "a new password" };
  expect(await runAiwiki(["reset-password", "owner"], reset)).toEqual(oneLine("disk is full"));
  expect(await countEntries(server, ledger)).toBe(0);
});
