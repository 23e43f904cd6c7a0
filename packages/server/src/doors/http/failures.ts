import { WikiError } from "@aiwiki/protocol/errors";
import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { errorCode, isDiskFull, READ_ONLY } from "../../support/system-error";
import { DatabaseAwayError } from "../../database/errors";
import { isRecord } from "../../support/read-input";

/** An error's message can quote a user's text, so the log gets only its kind and where it was thrown. */
export function logFailure(logger: Logger, error: unknown): void {
  const frames =
    error instanceof Error
      ? error.stack?.slice(error.stack.indexOf(error.message) + error.message.length).trim()
      : undefined;
  const code = isRecord(error) ? error["code"] : undefined;
  logger.error(
    { kind: error instanceof Error ? error.name : typeof error, code, frames },
    "request failed",
  );
}

/** What the caller is told about any error. Those that are our fault are logged. */
export function toRefusal(logger: Logger, error: unknown): WikiError {
  if (error instanceof WikiError) return error;
  if (error instanceof URIError)
    return new WikiError("invalid_input", "The address is not validly encoded.");
  if (error instanceof DatabaseAwayError) {
    logger.warn("the database is not reachable");
    return new WikiError(
      "unavailable",
      "The database is not reachable just now. Try again shortly; a write may have been kept, so read it back or resend it with the same request_id.",
      { retry_after_seconds: 1 },
    );
  }
  if (isDiskFull(error)) {
    logger.error("the database's disk is full");
    return new WikiError(
      "storage_full",
      "The server's disk is full, so nothing was saved. Tell whoever runs it, and try again once there is room.",
    );
  }
  if (errorCode(error) === READ_ONLY) {
    logger.error("the database is read-only");
    return new WikiError(
      "unavailable",
      "The server's database is read-only just now, so nothing was saved. Tell whoever runs it.",
    );
  }
  logFailure(logger, error);
  return new WikiError(
    "internal",
    "The server failed. Try again; if it goes on, tell whoever runs it.",
  );
}

export function answerFailure(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { status, code, message, details } = toRefusal(logger, error);
    if (response.headersSent) {
      // Ending it cleanly would pass off a streamed reply as whole.
      response.destroy();
      return;
    }
    if (details.retry_after_seconds !== undefined)
      response.set("Retry-After", String(details.retry_after_seconds));
    if (status === 401 && !response.get("WWW-Authenticate"))
      response.set("WWW-Authenticate", "Bearer");
    response
      .status(status)
      .set("Cache-Control", "no-store")
      .json({ error: { code, message, ...details } });
  };
}
