import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { open, readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { clusterFolder } from "@aiwiki/server/database/cluster/cluster-folder";
import { findPostmaster } from "@aiwiki/server/database/cluster/postmaster";
import { temporaryFolder } from "@aiwiki/server/testing/temporary-folder";
import { queryOnce } from "@aiwiki/server/testing/throwaway-postgres";
import { expect, onTestFinished, test, vi } from "vitest";
import {
  launch,
  newDataDir,
  privateDatabaseUrl,
  runAiwiki,
  serve,
} from "../support/aiwiki-process";
import { PATIENTLY } from "../support/form";
import { holdLock } from "../support/held-lock";
import { oneLine } from "../support/one-line";
import { createOwnedWiki } from "../support/owned-wiki";

async function servedWiki() {
  const dataDir = await newDataDir();
  const options = { env: { AIWIKI_DATA_DIR: dataDir }, cwd: await temporaryFolder() };
  const server = await serve(options);
  await createOwnedWiki(server);
  return { dataDir, options, server };
}

test("a backup that is interrupted, or loses its database, says so and leaves no file", async () => {
  const { dataDir, options, server } = await servedWiki();
  const lock = await holdLock(await privateDatabaseUrl(dataDir), "lock table wikis");
  const [interrupted, cutOff] = ["a", "b"].map((name) => launch(["backup", name], options));
  await lock.awaited();
  await vi.waitFor(async () => expect(await readdir(options.cwd)).toHaveLength(2), PATIENTLY);

  interrupted.child.kill("SIGINT");
  expect(await interrupted.finished).toEqual(oneLine("Interrupted", 130));
  await server.stop();
  expect(await cutOff.finished).toEqual(oneLine("database"));
  expect(await readdir(options.cwd)).toEqual([]);
});

test("an interrupted restore stops the Postgres that it started, and can be run again", async () => {
  const { options } = await servedWiki();
  await runAiwiki(["backup", "wiki.backup"], options);
  const dataDir = await newDataDir();
  const target = { ...options, env: { AIWIKI_DATA_DIR: dataDir } };

  // A pipe that gives all but the backup's end keeps the restore in the middle of its work.
  const pipe = path.join(options.cwd, "pipe");
  execFileSync("mkfifo", [pipe]);
  const restore = launch(["restore", pipe], target);
  const feed = await open(pipe, "w");
  onTestFinished(() => feed.close());
  await feed.write((await readFile(path.join(options.cwd, "wiki.backup"))).subarray(0, -8));
  const url = await privateDatabaseUrl(dataDir);
  const copying = "select from pg_stat_activity where query like 'copy%'";
  await vi.waitFor(async () => expect(await queryOnce(url, copying)).not.toEqual([]), PATIENTLY);

  restore.child.kill("SIGTERM");
  await vi.waitFor(() => expect(restore.output()).not.toBe(""), PATIENTLY);
  await feed.close();
  expect(await restore.finished).toEqual(oneLine("Interrupted", 143));
  expect(await findPostmaster(clusterFolder(dataDir))).toBeUndefined();
  expect(await runAiwiki(["restore", "wiki.backup"], target)).toMatchObject({ status: 0 });
});

test.each([
  ["backup", "wiki.backup"],
  ["reset-password", "owner"],
])("%s, interrupted as its Postgres starts, stops it again", async (...args) => {
  const { dataDir, options, server } = await servedWiki();
  await server.stop();
  const command = launch(args, { ...options, input: "a new password" });
  const pidFile = path.join(clusterFolder(dataDir).data, "postmaster.pid");
  await vi.waitFor(() => expect(existsSync(pidFile)).toBe(true), { ...PATIENTLY, interval: 1 });
  command.child.kill("SIGHUP");

  // On a busy machine the signal can come too late, and then the command has done its job.
  const done = { status: 0, output: expect.any(String) };
  expect(await command.finished).toBeOneOf([oneLine("Interrupted", 129), done]);
  expect(existsSync(pidFile)).toBe(false);
  expect((await readdir(options.cwd)).filter((name) => name.endsWith(".partial"))).toEqual([]);
});
