import { LIMITS } from "@aiwiki/protocol/limits";
import { z } from "zod";
import { dropNulls, isRecord } from "../../support/read-input";
import { fieldsByOperation, isOptional, typeSchemaOf } from "./advertise";

type Schema = z.core.$ZodType;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // Left as it is, it is refused with the type that was wanted.
    return text;
  }
}

/** What a model in strict mode, which must send every field, sends for one that it doesn't mean. */
function isBlank(value: unknown): boolean {
  if (!Array.isArray(value)) return !value;
  return value.every((item) => isRecord(item) && !Object.values(item).some(Boolean));
}

/** A blank stands for an optional field left out, unless the field has a use for it, as `depth` has for 0. */
function isLeftOut(value: unknown, field: Schema, sendsEveryField: boolean): boolean {
  if (!isBlank(value) || !isOptional(field)) return false;
  if (value === "" || !z.safeParse(field, value).success) return true;
  return sendsEveryField && field instanceof z.ZodDefault;
}

function loosenFields(given: Record<string, unknown>, shape: z.ZodRawShape): unknown {
  const fields = dropNulls(given);
  const sendsEveryField = Object.keys(shape).every((name) => name in fields);
  return Object.fromEntries(
    Object.entries(fields).flatMap(([name, sent]) => {
      const field = Object.hasOwn(shape, name) ? shape[name] : undefined;
      if (!field) return [[name, sent]];
      const value = loosen(sent, field);
      return isLeftOut(value, field, sendsEveryField) ? [] : [[name, value]];
    }),
  );
}

/** The fields of all operations are advertised as one object, so each comes with blanks for the others'. */
function loosenOperation(given: Record<string, unknown>, union: z.ZodDiscriminatedUnion): unknown {
  const operations = fieldsByOperation(union);
  const { op } = given;
  const shape = typeof op === "string" && operations.get(op);
  if (!shape) return given;
  const kept = Object.entries(given).filter(([name, sent]) => {
    if (Object.hasOwn(shape, name)) return true;
    const field = [...operations.values()].find((other) => Object.hasOwn(other, name))?.[name];
    return !field || !isBlank(loosen(sent, field));
  });
  return loosenFields(Object.fromEntries(kept), shape);
}

/**
 * Reads arguments as models send them: null or a blank for what they leave out, numbers and lists
 * inside strings, a number for a title. What should be a string is never parsed.
 */
export function loosen(given: unknown, field: Schema): unknown {
  const schema = typeSchemaOf(field);
  if (schema instanceof z.ZodString) return typeof given === "number" ? String(given) : given;
  const value = typeof given === "string" ? parseJson(given) : given;
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    const isOversized = value.length > LIMITS.operationsPerChange;
    return isOversized ? value : value.map((item) => loosen(item, schema.element));
  }
  if (!isRecord(value)) return value;
  if (schema instanceof z.ZodDiscriminatedUnion) return loosenOperation(value, schema);
  return schema instanceof z.ZodObject ? loosenFields(value, schema.shape) : value;
}
