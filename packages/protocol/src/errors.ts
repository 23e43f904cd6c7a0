import { z } from "zod";

export const ERROR_STATUS = {
  invalid_input: 400,
  limit_exceeded: 400,
  invalid_cursor: 400,
  illegal_move: 400,
  root_node: 400,
  not_a_sibling: 400,
  has_children: 400,
  patch_not_found: 400,
  patch_ambiguous: 400,
  ambiguous_title: 400,
  not_restorable: 400,
  wrong_slug: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  forbidden: 403,
  insufficient_scope: 403,
  node_locked: 403,
  wrong_password: 403,
  wrong_sign_up_code: 403,
  not_found: 404,
  unknown_handle: 404,
  version_conflict: 409,
  request_id_reused: 409,
  preview_outdated: 409,
  handle_taken: 409,
  slug_taken: 409,
  already_member: 409,
  last_owner: 409,
  node_deleted: 410,
  request_too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export function isErrorCode(code: unknown): code is ErrorCode {
  return typeof code === "string" && Object.hasOwn(ERROR_STATUS, code);
}

const errorDetailsSchema = z.object({
  /** The input at fault, as a dotted path. */
  field: z.string().optional(),
  /** The index, from 0, of the operation at fault. */
  operation: z.number().optional(),
  node_id: z.string().optional(),
  /** For a node that is gone through a merge: the live node that took its place. */
  merged_into: z.string().optional(),
  current: z.object({ version: z.number(), title: z.string(), body_md: z.string() }).optional(),
  retry_after_seconds: z.number().optional(),
});
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

export const errorReplySchema = z.object({
  error: errorDetailsSchema.extend({ code: z.string(), message: z.string() }),
});

/** A refusal that the caller can act on. Its message states the fact and the way out. */
export class WikiError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = "WikiError";
    this.code = code;
    this.details = details;
  }

  get status(): number {
    return ERROR_STATUS[this.code];
  }
}
