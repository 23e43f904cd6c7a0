import { execFileSync, spawn } from "node:child_process";
import { chmod, mkdir, readdir, stat, writeFile } from "node:fs/promises";
import path from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { temporaryFolder } from "../../testing/temporary-folder";
import { queryOnce } from "../../testing/throwaway-postgres";
import { clusterFolder } from "./cluster-folder";
import { findPostmaster } from "./postmaster";
import { borrowPrivateCluster, startPrivateCluster } from "./private-cluster";

async function start(options) {
  const cluster = await startPrivateCluster(options);
  onTestFinished(cluster.stop);
  return cluster;
}

test.each([undefined, "bundled"])(
  "keeps its data, privately, on Postgres: %s",
  async (postgres) => {
    const dataDir = path.join(await temporaryFolder(), "João's wiki data");
    const first = await start({ dataDir, postgres });
    await queryOnce(first.url, "CREATE TABLE kept AS SELECT 'ação' AS word");
    await first.stop();
    expect(await findPostmaster(clusterFolder(dataDir))).toBeUndefined();

    // With no choice given, the version that made the folder is the one found.
    const { url } = await start({ dataDir });
    const rows = await queryOnce(
      url,
      `SELECT length(word), current_setting('fsync') AS fsync,
       current_setting('listen_addresses') AS addresses FROM kept`,
    );
    expect(rows).toEqual([{ length: 4, fsync: "on", addresses: "127.0.0.1" }]);
    expect((await stat(clusterFolder(dataDir).root)).mode & 0o077).toBe(0);
    const guess = Object.assign(new URL(url), { password: "guess" });
    await expect(queryOnce(guess.href, "SELECT 1")).rejects.toThrow(
      "password authentication failed",
    );
  },
);

test("refuses a second server on the folder, and lends the first one's Postgres", async () => {
  const dataDir = await temporaryFolder();
  const { url } = await start({ dataDir });
  await expect(startPrivateCluster({ dataDir })).rejects.toThrow("Another aiwiki is using");
  const borrowed = await borrowPrivateCluster({ dataDir });
  expect(borrowed.url).toBe(url);
  await borrowed.stop();
  expect(await queryOnce(url, "SELECT 1 AS alive")).toEqual([{ alive: 1 }]);
});

test("brings a killed Postgres back at the same address", async () => {
  const dataDir = await temporaryFolder();
  const onRestart = vi.fn();
  const { url } = await start({ dataDir, onRestart });
  process.kill((await findPostmaster(clusterFolder(dataDir))).pid, "SIGKILL");
  await vi.waitFor(() => expect(onRestart).toHaveBeenCalled(), { timeout: 30_000 });
  await vi.waitFor(() => queryOnce(url, "SELECT 1"), { timeout: 60_000, interval: 200 });
});

test("starts when a stale pid file names another program, and leaves that program be", async () => {
  const dataDir = await temporaryFolder();
  await (await start({ dataDir })).stop();
  const { data } = clusterFolder(dataDir);
  const { uid, gid } = await stat(data);
  const bystander = spawn("sleep", ["300"], { uid, gid });
  onTestFinished(() => void bystander.kill());
  await writeFile(path.join(data, "postmaster.pid"), `${bystander.pid}\n${data}\n`);
  await start({ dataDir });
  expect(bystander.signalCode).toBeNull();
});

test("a copy of a running folder starts without stopping the original", async () => {
  const [dataDir, copy] = [await temporaryFolder(), await temporaryFolder()];
  await start({ dataDir });
  const original = await findPostmaster(clusterFolder(dataDir));
  execFileSync("cp", ["-Rp", clusterFolder(dataDir).root, copy]);
  await start({ dataDir: copy });
  expect(await findPostmaster(clusterFolder(dataDir))).toEqual(original);
});

test("says which version a data folder needs", async () => {
  const dataDir = await temporaryFolder();
  await (await start({ dataDir })).stop();
  await writeFile(path.join(clusterFolder(dataDir).data, "PG_VERSION"), "99\n");
  await expect(startPrivateCluster({ dataDir })).rejects.toThrow("needs PostgreSQL 99");
});

test("clears what an interrupted first start left", async () => {
  const dataDir = await temporaryFolder();
  await mkdir(path.join(dataDir, "postgres-unfinished-abc/data"), { recursive: true });
  await start({ dataDir });
  expect(await readdir(dataDir)).not.toContain("postgres-unfinished-abc");
});

test("names a data folder that cannot be written", async () => {
  const file = path.join(await temporaryFolder(), "file");
  await writeFile(file, "");
  await expect(startPrivateCluster({ dataDir: path.join(file, "data") })).rejects.toThrow(
    /^Cannot write to the data folder .* --data-dir\.$/,
  );
});

test.runIf(process.getuid?.() === 0)("as root, never opens up a closed folder", async () => {
  const home = await temporaryFolder();
  await writeFile(path.join(home, "diary.txt"), "");
  await chmod(home, 0o700);
  for (const dataDir of [home, path.join(home, "wiki")]) {
    await expect(startPrivateCluster({ dataDir })).rejects.toThrow("other accounts cannot enter");
  }
  expect((await stat(home)).mode & 0o077).toBe(0);
});
