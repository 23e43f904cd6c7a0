import { CallError } from "@aiwiki/client/call-error";
import { createWikiClient } from "@aiwiki/client/wiki-client";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { failureCode } from "@/data/failure";
import { candidateOrigins } from "./server-address";

const TIMEOUT_MS = 8000;

interface FoundServer {
  origin: string;
  openSignUp: boolean;
}

/** Finds our server at a typed address, so that no password is sent to anything else. */
export async function findServer(typed: string): Promise<FoundServer> {
  const probes = candidateOrigins(typed).map((origin) =>
    createWikiClient({ server: origin, timeoutMs: TIMEOUT_MS })
      .call(endpoints.health, {})
      .then(
        (health) => ({ origin, openSignUp: health.open_sign_up }),
        // Our own server, with its database down, is worth a Retry; anything else is a wrong address.
        (error: unknown) => (failureCode(error) === "unavailable" ? { error } : null),
      ),
  );
  for (const probe of probes) {
    const outcome = await probe;
    if (outcome && "error" in outcome) throw outcome.error;
    if (outcome) return outcome;
  }
  throw new CallError("unreachable", "Server not reachable.", null);
}
