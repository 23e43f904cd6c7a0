import { WikiError } from "@aiwiki/protocol/errors";
import { z } from "zod";

// What callers, models above all, tend to send in place of our names.
const MEANT: Record<string, readonly string[]> = {
  body_md: ["content", "body", "markdown", "text"],
  text: ["content", "body", "markdown", "body_md"],
  node_id: ["id", "node", "page_id"],
  parent_id: ["parent", "new_parent_id"],
  expected_version: ["version"],
  title: ["name", "new_title"],
  query: ["q", "text"],
  find: ["old_text", "old_string", "search"],
  replace: ["new_text", "new_string", "replacement"],
};

function describeUnknownFields(unknown: readonly string[], fields: readonly string[]): string {
  const named = unknown.slice(0, 3).map((key) => {
    const meant = fields.find(
      (field) => Object.hasOwn(MEANT, field) && MEANT[field]?.includes(key),
    );
    return JSON.stringify(key.slice(0, 40)) + (meant ? ` (use "${meant}")` : "");
  });
  return `unknown field ${named.join(", ")}; the fields are: ${fields.join(", ") || "none"}`;
}

function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.code === "unrecognized_keys" && issue.inst instanceof z.ZodObject) {
    return describeUnknownFields(issue.keys, Object.keys(issue.inst.shape));
  }
  if (
    issue.inst instanceof z.ZodDiscriminatedUnion &&
    issue.code === "invalid_union" &&
    Array.isArray(issue["options"])
  ) {
    return `must be one of: ${issue["options"].join(", ")}`;
  }
  if (issue.code !== "invalid_type") return undefined;
  if (issue.input === undefined) return "is required";
  return `must be of type ${issue.expected === "int" ? "integer" : issue.expected}`;
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Null stands for a field that was left out. */
export function dropNulls(fields: Record<string, unknown>): Record<string, unknown> {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null));
}

/** Checks what came in from outside, and refuses it in words that name the field and the rule. */
export function readInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) return result.data;
  // A misnamed field is the cause of the missing one, so it comes first.
  const issues = result.error.issues
    .toSorted(
      (a, b) => Number(b.code === "unrecognized_keys") - Number(a.code === "unrecognized_keys"),
    )
    .slice(0, 3);
  const faults = issues.map(({ path, message }) =>
    path.length > 0 ? `${path.join(".")}: ${message}` : message,
  );
  const path = issues[0]?.path ?? [];
  throw new WikiError("invalid_input", `${faults.join(". ")}.`, {
    field: path.join(".") || undefined,
    operation: path[0] === "operations" && typeof path[1] === "number" ? path[1] : undefined,
  });
}
