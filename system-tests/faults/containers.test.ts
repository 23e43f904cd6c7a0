import { existsSync } from "node:fs";
import { readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { clusterFolder } from "@aiwiki/server/database/cluster/cluster-folder";
import { pidFile } from "@aiwiki/server/database/cluster/pid-file";
import { temporaryFolder } from "@aiwiki/server/testing/temporary-folder";
import { describe, expect, test, vi } from "vitest";
import { launch, newDataDir, runAiwiki, serve } from "../support/aiwiki-process";
import { CAN_MAKE_CONTAINERS, inContainer } from "../support/container";
import { PATIENTLY } from "../support/form";
import { countEntries, openLedgers, startWriting, totalAcknowledged } from "../support/ledger";
import { oneLine } from "../support/one-line";
import { createOwnedWiki } from "../support/owned-wiki";
import { postgresProcesses, signalAll } from "../support/postgres-processes";

const SERVE = ["serve", "--port", "0"];

async function newVolume(subfolder = "") {
  const dataDir = await newDataDir(subfolder);
  const folder = clusterFolder(dataDir);
  const here = { env: { AIWIKI_DATA_DIR: dataDir }, cwd: await temporaryFolder() };
  return { dataDir, folder, here, recorded: () => readFile(pidFile(folder), "utf8") };
}

/** Leaves a running server as release 0.1.0 runs: with no locked file, no socket and no mark. */
async function stripToOldRelease({ dataDir, folder, recorded }) {
  const port = (await recorded()).split("\n")[3];
  await rm(path.join(dataDir, "lock"));
  await rm(folder.lockFile);
  await rm(path.join(folder.root, `.s.PGSQL.${port}`));
  await writeFile(path.join(folder.data, "postmaster.opts"), "postgres");
}

describe.runIf(CAN_MAKE_CONTAINERS)("on a volume that containers share", () => {
  test("a second serve is refused, other commands use the running Postgres, and no write is lost", async () => {
    const { here, recorded } = await newVolume("longer than a socket's path may be ".repeat(4));
    const server = await serve(here);
    const ledgers = await openLedgers(server, await createOwnedWiki(server));
    const writing = startWriting(server, ledgers);
    await vi.waitFor(() => expect(totalAcknowledged(ledgers)).toBeGreaterThan(20), PATIENTLY);
    const postmaster = await recorded();
    const backedUp = ledgers[0].acknowledged;

    const there = inContainer(here);
    expect(await runAiwiki(["backup", "wiki.backup"], there)).toMatchObject({ status: 0 });
    expect(await recorded()).toBe(postmaster);
    expect(await runAiwiki(SERVE, there)).toEqual(oneLine("Another aiwiki"));
    expect(await runAiwiki(["restore", "wiki.backup"], there)).toEqual(oneLine("not empty"));
    const reset = await runAiwiki(["reset-password", "kim"], { ...there, input: "long enough" });
    expect(reset).toEqual(oneLine("kim"));
    expect(await writing.stop()).toEqual([]);
    expect(await recorded()).toBe(postmaster);

    await server.stop();
    const restarted = await serve(here);
    for (const ledger of ledgers)
      expect(await countEntries(restarted, ledger)).toBe(ledger.acknowledged);
    const copy = { ...here, env: { AIWIKI_DATA_DIR: await newDataDir() } };
    await runAiwiki(["restore", "wiki.backup"], copy);
    expect(await countEntries(await serve(copy), ledgers[0])).toBeGreaterThanOrEqual(backedUp);
  });

  test("a Postgres that outlives its killed server still holds the folder, until its container ends", async () => {
    const { here, recorded } = await newVolume();
    const script =
      '"$@" & until [ -e kill ]; do sleep 0.1; done; kill -9 $!; wait; : >killed; sleep 600';
    const first = await serve(inContainer(here, script));
    await writeFile(path.join(here.cwd, "kill"), "");
    await vi.waitFor(() => expect(existsSync(path.join(here.cwd, "killed"))).toBe(true), PATIENTLY);

    const postmaster = await recorded();
    expect(await runAiwiki(SERVE, here)).toEqual(oneLine("still running .* another container"));
    expect(await runAiwiki(["backup", "wiki.backup"], here)).toMatchObject({ status: 0 });
    expect(await recorded()).toBe(postmaster);

    await first.stop("SIGKILL");
    expect((await serve(here)).signUpCode).toBe(first.signUpCode);
  });

  test("of servers that start at once on a new folder, one runs", async () => {
    const { here } = await newVolume();
    const all = [1, 2, 3].map(() => launch(SERVE, inContainer(here)));
    const outcomes = () =>
      all.map(({ output }) => /Sign up|Another aiwiki/.exec(output())?.[0]).sort();
    await vi.waitFor(() => expect(outcomes()).not.toContain(undefined), PATIENTLY);
    expect(outcomes()).toEqual(["Another aiwiki", "Another aiwiki", "Sign up"]);
  });

  test("a server of the release that had no lock is left alone, and is recovered from once dead", async () => {
    const volume = await newVolume();
    const { dataDir, here, recorded } = volume;
    const old = await serve(here);
    await stripToOldRelease(volume);
    const postmaster = await recorded();
    expect(await runAiwiki(["backup", "wiki.backup"], inContainer(here))).toEqual(
      oneLine("older aiwiki"),
    );
    expect(await runAiwiki(SERVE, here)).toEqual(oneLine("Another aiwiki"));
    expect(await recorded()).toBe(postmaster);

    const processes = await postgresProcesses(dataDir);
    await old.stop("SIGKILL");
    signalAll(Object.values(processes).flat(), "SIGKILL");
    expect((await serve(here)).signUpCode).toBe(old.signUpCode);
  });
});
