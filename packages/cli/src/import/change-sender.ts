import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { CallError, type FailureCode } from "@aiwiki/client/call-error";
import type { WikiClient } from "@aiwiki/client/wiki-client";
import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Operation, Outcome } from "@aiwiki/protocol/operations";

export type ChangeSender = (operations: Operation[]) => Promise<Outcome[]>;

const PASSING_FAILURES = new Set<FailureCode>(["unreachable", "timeout", "unavailable"]);
const RETRY_DELAYS_MS = [500, 2000, 5000];
const TIMEOUT_MS = 120_000;

/** Whether no answer came from the server, so that a change may have landed or not. */
export function isUnanswered(error: unknown): boolean {
  if (!(error instanceof CallError)) return false;
  const isFromProxy = error.code === "unexpected_reply" && Number(error.status) >= 500;
  return isFromProxy || PASSING_FAILURES.has(error.code);
}

/** Sends a change again when its reply is lost. Its request id keeps it from landing twice. */
export function createChangeSender(client: WikiClient, wikiId: string, note: string): ChangeSender {
  return async function send(operations) {
    const change = { wiki_id: wikiId, operations, note, request_id: randomUUID() };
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
