import {
  ERROR_STATUS,
  type ErrorCode,
  type ErrorDetails,
  errorReplySchema,
  isErrorCode,
} from "@aiwiki/protocol/errors";
import { isAxiosError } from "axios";

/** The server's own codes, and the ways in which a call can fail without an answer from it. */
export type FailureCode = ErrorCode | "unreachable" | "timeout" | "unexpected_reply";

export class CallError extends Error {
  readonly code: FailureCode;
  /** The HTTP status, or null where no reply came. */
  readonly status: number | null;
  readonly details: ErrorDetails;

  constructor(
    code: FailureCode,
    message: string,
    status: number | null,
    details: ErrorDetails = {},
  ) {
    super(message);
    this.name = "CallError";
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

/** A proxy in front of a stopped server answers too, but not as our server does. */
const NO_ANSWER = new Set<FailureCode>([
  "unreachable",
  "timeout",
  "unexpected_reply",
  "unavailable",
]);

/** Whether the server gave no answer to the call itself, so that a write may have landed or not. */
export function isUnanswered(error: unknown): boolean {
  return error instanceof CallError && NO_ANSWER.has(error.code);
}

export function unexpectedReply(status: number): CallError {
  return new CallError(
    "unexpected_reply",
    `The reply (HTTP ${status}) is not from an AI Editable Wiki server.`,
    status,
  );
}

/** Axios errors hold the request, token included, so none of them leaves the client. */
export function toCallError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  // A failure with a successful status is a reply that broke off.
  if (!error.response || error.response.status < 300) {
    return error.code === "ECONNABORTED" || error.code === "ETIMEDOUT"
      ? new CallError("timeout", "The server took too long to answer.", null)
      : new CallError("unreachable", "Server not reachable.", null);
  }
  return refusalOf(error.response.status, error.response.data);
}

function asJson(body: unknown): unknown {
  const isBytes = body instanceof ArrayBuffer || body instanceof Uint8Array;
  const text = isBytes ? new TextDecoder().decode(body) : body;
  try {
    return typeof text === "string" ? JSON.parse(text) : text;
  } catch {
    return undefined;
  }
}

/** The error in a reply that failed. Its body may be parsed, text or bytes. */
export function refusalOf(status: number, body: unknown): CallError {
  const reply = errorReplySchema.safeParse(asJson(body));
  if (!reply.success) {
    return status === ERROR_STATUS.request_too_large
      ? new CallError("request_too_large", "A proxy refused the request as too large.", status)
      : unexpectedReply(status);
  }
  const { code, message, ...details } = reply.data.error;
  return new CallError(isErrorCode(code) ? code : "internal", message, status, details);
}
