import { clusterFolder } from "@aiwiki/server/database/cluster/cluster-folder";
import { findPostmaster } from "@aiwiki/server/database/cluster/postmaster";
import { queryOnce } from "@aiwiki/server/testing/throwaway-postgres";
import { expect, test, vi } from "vitest";
import { newDataDir, privateDatabaseUrl, serve } from "../support/aiwiki-process";
import { IS_FULL_FORM, PATIENTLY } from "../support/form";
import {
  countEntries,
  openLedgers,
  startWriting,
  totalAcknowledged,
  writeEntry,
} from "../support/ledger";
import { createOwnedWiki } from "../support/owned-wiki";
import { brokenInvariants } from "../support/tree-invariants";

const ROUNDS = IS_FULL_FORM ? 50 : 4;
const VICTIMS = [
  ["server"],
  ["postmaster", "workers"],
  ["server", "postmaster", "workers"],
  ["workers"],
];

async function postgresProcesses(dataDir) {
  const workers = await queryOnce(
    await privateDatabaseUrl(dataDir),
    "select pid from pg_stat_activity where pid <> pg_backend_pid() and backend_type <> 'autovacuum worker'",
  );
  const { pid } = await findPostmaster(clusterFolder(dataDir));
  return { postmaster: [pid], workers: workers.map((worker) => worker.pid) };
}

function kill(pid) {
  try {
    process.kill(pid, "SIGKILL");
  } catch (error) {
    // Postgres ends its other workers as soon as one is killed.
    if (error.code !== "ESRCH") throw error;
  }
}

test(`${ROUNDS} rounds of kill -9 under eight writers lose no edit and half apply none`, async () => {
  const dataDir = await newDataDir();
  const launch = { env: { AIWIKI_DATA_DIR: dataDir } };
  let server = await serve(launch);
  const ledgers = await openLedgers(server, await createOwnedWiki(server));

  for (let round = 0; round < ROUNDS; round++) {
    const victims = VICTIMS[round % VICTIMS.length];
    const target = totalAcknowledged(ledgers) + 20 + ((round * 37) % 60);
    const writing = startWriting(server, ledgers);
    await vi.waitFor(() => expect(totalAcknowledged(ledgers)).toBeGreaterThan(target), PATIENTLY);

    const processes = await postgresProcesses(dataDir);
    victims.flatMap((victim) => processes[victim] ?? []).forEach(kill);
    if (victims.includes("server")) await server.stop("SIGKILL");
    for (const failure of await writing.stop()) {
      expect(["unreachable", "unavailable"]).toContain(failure.code);
    }
    if (victims.includes("server")) server = await serve(launch);

    for (const ledger of ledgers) {
      // The entry whose reply was lost may or may not be there; sent again, it is there once.
      const found = await vi.waitFor(() => countEntries(server, ledger), PATIENTLY);
      expect([ledger.acknowledged, ledger.acknowledged + 1]).toContain(found);
      await writeEntry(server, ledger);
      expect(await countEntries(server, ledger)).toBe(ledger.acknowledged);
    }
  }
  expect(await brokenInvariants(await privateDatabaseUrl(dataDir))).toEqual([]);
  console.log(`${totalAcknowledged(ledgers)} acknowledged changes, all kept`);
});
