import { CallError, type FailureCode } from "@aiwiki/client/call-error";

export function failureCode(error: unknown): FailureCode {
  return error instanceof CallError ? error.code : "internal";
}

/** A proxy in front of a stopped server answers too, but not as our server does. */
const NO_SERVER = new Set<FailureCode>([
  "unreachable",
  "timeout",
  "unexpected_reply",
  "unavailable",
]);

export function isConnectionFailure(error: unknown): boolean {
  return NO_SERVER.has(failureCode(error));
}

export function isGone(error: unknown): boolean {
  const code = failureCode(error);
  return code === "not_found" || code === "node_deleted";
}
