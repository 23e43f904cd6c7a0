import { randomUUID } from "node:crypto";
import type { WikiClient } from "@aiwiki/client/wiki-client";
import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Operation, Outcome } from "@aiwiki/protocol/operations";
import { withRetries } from "./retries";

export type ChangeSender = (operations: Operation[]) => Promise<Outcome[]>;

const TIMEOUT_MS = 120_000;

/**
 * Sends changes as one run that nothing else joins. A change is sent again when its reply is lost,
 * and its request id keeps it from landing twice.
 */
export function createChangeSender(client: WikiClient, wikiId: string, note: string): ChangeSender {
  const run_key = randomUUID();
  return async function send(operations) {
    // The import has led its links itself, by file names. What it left as text must stay so.
    const change = {
      wiki_id: wikiId,
      operations,
      note,
      run_key,
      verbatim: true,
      request_id: randomUUID(),
    };
    const { nodes } = await withRetries(() =>
      client.call(endpoints.applyChange, change, { timeoutMs: TIMEOUT_MS }),
    );
    return nodes;
  };
}
