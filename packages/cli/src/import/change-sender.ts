import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { isUnanswered } from "@aiwiki/client/call-error";
import type { WikiClient } from "@aiwiki/client/wiki-client";
import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Operation, Outcome } from "@aiwiki/protocol/operations";

export type ChangeSender = (operations: Operation[]) => Promise<Outcome[]>;

const RETRY_DELAYS_MS = [500, 2000, 5000];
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
    for (let attempt = 0; ; attempt += 1) {
      try {
        return (await client.call(endpoints.applyChange, change, { timeoutMs: TIMEOUT_MS })).nodes;
      } catch (error) {
        const delay = RETRY_DELAYS_MS[attempt];
        if (!isUnanswered(error) || !delay) throw error;
        await sleep(delay);
      }
    }
  };
}
