import { CallError, type FailureCode, isUnanswered } from "@aiwiki/client/call-error";

/** About as long as it takes to read a toast. */
const SHORT_WAIT_SECONDS = 2;

export function failureCode(error: unknown): FailureCode {
  return error instanceof CallError ? error.code : "internal";
}

export function isGone(error: unknown): boolean {
  const code = failureCode(error);
  return code === "not_found" || code === "node_deleted";
}

/** Whether a write that failed like this may have landed all the same. */
export function isInDoubt(error: unknown): boolean {
  return isUnanswered(error) || failureCode(error) === "internal";
}

/** How long the server asks us to wait. A minute, where it doesn't say. */
export function secondsToWait(error: unknown): number {
  return (error instanceof CallError ? error.details.retry_after_seconds : undefined) ?? 60;
}

/** Whether the same call can succeed if it is made again now. */
export function mayPass(error: unknown): boolean {
  if (failureCode(error) === "rate_limited") return secondsToWait(error) <= SHORT_WAIT_SECONDS;
  return isInDoubt(error);
}
