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
import { postgresProcesses, signalAll } from "../support/postgres-processes";
import { brokenInvariants } from "../support/tree-invariants";

const ROUNDS = IS_FULL_FORM ? 50 : 4;
const VICTIMS = [
  ["server"],
  ["postmaster", "workers"],
  ["server", "postmaster", "workers"],
  ["workers"],
];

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
    signalAll(
      victims.flatMap((victim) => processes[victim] ?? []),
      "SIGKILL",
    );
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
