import { CallError } from "@aiwiki/client/call-error";
import { endpoints } from "@aiwiki/protocol/endpoints";
import type { RunningServer } from "./aiwiki-process";
import { change, clientOf, type OwnedWiki } from "./owned-wiki";

/**
 * One writer's numbered entries. Each is a single change that appends to two nodes and adds a
 * third, so a lost change leaves a gap and a half-applied one leaves the three unequal.
 */
export interface Ledger {
  wiki: OwnedWiki;
  leftId: string;
  rightId: string;
  acknowledged: number;
}

export async function openLedgers(server: RunningServer, wiki: OwnedWiki): Promise<Ledger[]> {
  const ledgers = [];
  for (let writer = 1; writer <= 8; writer++) {
    const { nodes } = await change(server, wiki, [
      { op: "add", title: `Left ${writer}` },
      { op: "add", title: `Right ${writer}` },
    ]);
    const [leftId = "", rightId = ""] = nodes.map((node) => node.id);
    ledgers.push({ wiki, leftId, rightId, acknowledged: 0 });
  }
  return ledgers;
}

/** Writes the first entry that has no acknowledgement, which may be one whose reply was lost. */
export async function writeEntry(server: RunningServer, ledger: Ledger): Promise<void> {
  const { wiki, leftId, rightId } = ledger;
  const text = String(ledger.acknowledged + 1);
  await change(
    server,
    wiki,
    [
      { op: "append", node_id: leftId, text },
      { op: "add", parent_id: leftId, title: text, body_md: `[[node:${rightId}]]` },
      { op: "append", node_id: rightId, text },
    ],
    `${leftId}-${text}`,
  );
  ledger.acknowledged++;
}

/** Keeps every writer going until told to stop or until its first failure, and gives the failures. */
export function startWriting(
  server: RunningServer,
  ledgers: Ledger[],
): { stop(): Promise<CallError[]> } {
  const stopped = new AbortController();
  async function write(ledger: Ledger): Promise<CallError[]> {
    try {
      while (!stopped.signal.aborted) await writeEntry(server, ledger);
      return [];
    } catch (error) {
      if (error instanceof CallError) return [error];
      throw error;
    }
  }
  const writers = Promise.all(ledgers.map(write));
  return {
    async stop() {
      stopped.abort();
      return (await writers).flat();
    },
  };
}

export function totalAcknowledged(ledgers: Ledger[]): number {
  return ledgers.reduce((sum, ledger) => sum + ledger.acknowledged, 0);
}

/** How many entries the server holds. Throws unless all three places read 1, 2, 3 and so on. */
export async function countEntries(server: RunningServer, ledger: Ledger): Promise<number> {
  const { wiki_id, token } = ledger.wiki;
  const client = clientOf(server, token);
  const left = await client.call(endpoints.readNode, { wiki_id, node_id: ledger.leftId });
  const right = await client.call(endpoints.readNode, { wiki_id, node_id: ledger.rightId });
  const expected = Array.from({ length: left.child_count }, (_, index) => index + 1).join(" ");
  for (const { title, body_md } of [left, right]) {
    const found = body_md.trim().split(/\s+/).join(" ");
    if (found !== expected) throw new Error(`${title} reads "${found}", not "${expected}"`);
  }
  return left.child_count;
}
