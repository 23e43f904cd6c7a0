import { LIMITS } from "@aiwiki/protocol/limits";
import { OPERATION_FIELDS } from "@aiwiki/protocol/operations";
import type { z } from "zod";
import { isRecord } from "../read-input";

/** The little of JSON Schema that we advertise. Every client and model takes it, and it costs few tokens. */
export type Advertised = {
  type: "string" | "integer" | "boolean" | "array" | "object";
  description?: string;
  enum?: string[];
  items?: Advertised;
  properties?: Record<string, Advertised>;
  required?: string[];
};

const TEXT: Advertised = { type: "string" };
const WHOLE: Advertised = { type: "integer" };
const FLAG: Advertised = { type: "boolean" };

// Restoring is for owners, and so for no agent.
const { restore: _restore, ...AGENT_OPERATIONS } = OPERATION_FIELDS;

// An argument means the same in every tool. Any that is not listed is a string.
const TYPES: Record<string, Advertised> = {
  depth: WHOLE,
  limit: WHOLE,
  version: WHOLE,
  expected_version: WHOLE,
  split_headings: FLAG,
  recursive: FLAG,
  edits: {
    type: "array",
    items: {
      type: "object",
      properties: { find: TEXT, replace: TEXT },
      required: ["find", "replace"],
    },
  },
};

function propertiesOf(names: readonly string[]): Record<string, Advertised> {
  return Object.fromEntries(names.map((name) => [name, TYPES[name] ?? TEXT]));
}

// One flat object in place of a union, which several clients refuse. zod still checks each kind.
TYPES["operations"] = {
  type: "array",
  items: {
    type: "object",
    properties: {
      op: { type: "string", enum: Object.keys(AGENT_OPERATIONS) },
      ...propertiesOf(Object.values(AGENT_OPERATIONS).flatMap(Object.keys)),
    },
    required: ["op"],
  },
};

export function advertise(schema: z.ZodObject): Advertised & { type: "object" } {
  const fields: [string, z.ZodType][] = Object.entries(schema.shape);
  const required = fields
    .filter(([, field]) => !field.safeParse(undefined).success)
    .map(([name]) => name);
  return {
    type: "object",
    properties: propertiesOf(fields.map(([name]) => name)),
    ...(required.length > 0 && { required }),
  };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // Left as it is, it is refused with the type that was wanted.
    return text;
  }
}

// Empty, these can only mean that they were left out.
const NEVER_EMPTY = /^(?:cursor|since|ref|.*_id)$/;

/**
 * Reads arguments as models send them: null for what they leave out, numbers and lists inside
 * strings, a number for a title. What is advertised as a string is never parsed.
 */
export function loosen(given: unknown, schema: Advertised): unknown {
  if (schema.type === "string") return typeof given === "number" ? String(given) : given;
  const value = typeof given === "string" ? parseJson(given) : given;
  const { items, properties } = schema;
  if (items && Array.isArray(value) && value.length <= LIMITS.operationsPerChange)
    return value.map((item) => loosen(item, items));
  if (!properties || !isRecord(value)) return value;
  return Object.fromEntries(
    Object.entries(value)
      .filter(([name, field]) => field !== null && !(field === "" && NEVER_EMPTY.test(name)))
      .map(([name, field]) => {
        const wanted = Object.hasOwn(properties, name) ? properties[name] : undefined;
        return [name, wanted ? loosen(field, wanted) : field];
      }),
  );
}
