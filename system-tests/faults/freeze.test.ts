import { endpoints } from "@aiwiki/protocol/endpoints";
import { emptyDatabase } from "@aiwiki/server/testing/empty-database";
import { expect, onTestFinished, test, vi } from "vitest";
import { newDataDir, serve } from "../support/aiwiki-process";
import { IS_FULL_FORM, PATIENTLY } from "../support/form";
import { holdLock } from "../support/held-lock";
import {
  countEntries,
  openLedgers,
  startWriting,
  totalAcknowledged,
  writeEntry,
} from "../support/ledger";
import { clientOf, createOwnedWiki } from "../support/owned-wiki";
import { postgresProcesses, signalAll } from "../support/postgres-processes";

test("a server that freezes mid-write loses the wiki's lock, and says so when it wakes", async () => {
  const DATABASE_URL = await emptyDatabase();
  const [frozen, other] = await Promise.all([0, 1].map(() => serve({ env: { DATABASE_URL } })));
  const [cutOff, waiting] = await openLedgers(frozen, await createOwnedWiki(frozen));

  const lock = await holdLock(DATABASE_URL, "lock table node_versions in share mode");
  const unfinished = writeEntry(frozen, cutOff).catch((error) => error);
  await lock.awaited();
  frozen.child.kill("SIGSTOP");
  await lock.release();
  await writeEntry(other, waiting);

  frozen.child.kill("SIGCONT");
  expect(await unfinished).toMatchObject({ status: 503 });
  expect(await countEntries(other, cutOff)).toBe(0);
  await writeEntry(frozen, cutOff);
  expect([await countEntries(other, cutOff), await countEntries(frozen, waiting)]).toEqual([1, 1]);
});

test("while Postgres is frozen writes and /health answer 503, and afterwards nothing is lost", async () => {
  const dataDir = await newDataDir();
  const server = await serve({ env: { AIWIKI_DATA_DIR: dataDir } });
  const ledgers = await openLedgers(server, await createOwnedWiki(server));
  const writing = startWriting(server, ledgers);
  await vi.waitFor(() => expect(totalAcknowledged(ledgers)).toBeGreaterThan(30), PATIENTLY);
  const health = () => clientOf(server).call(endpoints.health, {});

  const processes = Object.values(await postgresProcesses(dataDir)).flat();
  onTestFinished(() => signalAll(processes, "SIGCONT"));
  signalAll(processes, "SIGSTOP");
  const frozenAt = performance.now();
  await vi.waitFor(() => expect(health()).rejects.toMatchObject({ status: 503 }), PATIENTLY);
  expect(new Set((await writing.stop()).map(({ status }) => status))).toEqual(new Set([503]));
  if (IS_FULL_FORM) expect(performance.now() - frozenAt).toBeLessThan(8000);

  signalAll(processes, "SIGCONT");
  await vi.waitFor(health, PATIENTLY);
  for (const ledger of ledgers) {
    await writeEntry(server, ledger);
    expect(await countEntries(server, ledger)).toBe(ledger.acknowledged);
  }
});
