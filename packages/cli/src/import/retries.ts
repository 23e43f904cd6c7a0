import { setTimeout as sleep } from "node:timers/promises";
import { isUnanswered } from "@aiwiki/client/call-error";

const DELAYS_MS = [500, 2000, 5000];

/** Makes a call again while its reply is lost. It must be one that lands only once. */
export async function withRetries<Reply>(call: () => Promise<Reply>): Promise<Reply> {
  for (const delay of DELAYS_MS) {
    try {
      return await call();
    } catch (error) {
      if (!isUnanswered(error)) throw error;
      await sleep(delay);
    }
  }
  return call();
}
