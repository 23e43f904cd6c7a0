import { z } from "zod";

/** The little of JSON Schema that we advertise. Every client and model takes it, and it costs few tokens. */
export type Advertised = {
  type: "string" | "integer" | "boolean" | "array" | "object";
  enum?: string[];
  items?: Advertised;
  properties?: Record<string, Advertised>;
  required?: string[];
};

type Schema = z.core.$ZodType;

// Restoring is for owners, and so for no agent.
const UNADVERTISED_OPERATION = "restore";

/** The schema that says what type a value has, inside its default and the checks around it. */
export function typeSchemaOf(schema: Schema): Schema {
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodDefault)
    return typeSchemaOf(schema.unwrap());
  if (!(schema instanceof z.ZodPipe)) return schema;
  return typeSchemaOf(schema.out instanceof z.ZodTransform ? schema.in : schema.out);
}

export function isOptional(field: Schema): boolean {
  return field instanceof z.ZodOptional || field instanceof z.ZodDefault;
}

/** The fields of each operation in a union of them, by its `op`. */
export function fieldsByOperation({
  options,
}: z.ZodDiscriminatedUnion): Map<string, z.ZodRawShape> {
  return new Map(
    options
      .filter((option) => option instanceof z.ZodObject)
      .map(({ shape }) => [shape["op"].value, shape]),
  );
}

function propertiesOf(fields: [string, Schema][]): Record<string, Advertised> {
  return Object.fromEntries(fields.map(([name, field]) => [name, advertiseField(field)]));
}

/** One flat object in place of a union, which several clients refuse. zod still checks each kind. */
function advertiseOperations(union: z.ZodDiscriminatedUnion): Advertised {
  const operations = fieldsByOperation(union);
  operations.delete(UNADVERTISED_OPERATION);
  const fields = [...operations.values()].flatMap(({ op: _op, ...own }) => Object.entries(own));
  return {
    type: "object",
    properties: { op: { type: "string", enum: [...operations.keys()] }, ...propertiesOf(fields) },
    required: ["op"],
  };
}

function advertiseField(field: Schema): Advertised {
  const schema = typeSchemaOf(field);
  if (schema instanceof z.ZodString) return { type: "string" };
  if (schema instanceof z.ZodNumber) return { type: "integer" };
  if (schema instanceof z.ZodBoolean) return { type: "boolean" };
  if (schema instanceof z.ZodArray) return { type: "array", items: advertiseField(schema.element) };
  if (schema instanceof z.ZodObject) return advertise(schema.shape);
  if (schema instanceof z.ZodDiscriminatedUnion) return advertiseOperations(schema);
  throw new Error(`A tool's argument cannot be a ${schema.constructor.name}`);
}

/** `z.toJSONSchema` would give unions and bounds, and nothing for a list that is counted before it is read. */
export function advertise(shape: z.ZodRawShape): Advertised & { type: "object" } {
  const fields = Object.entries(shape);
  const required = fields.filter(([, field]) => !isOptional(field)).map(([name]) => name);
  return {
    type: "object",
    properties: propertiesOf(fields),
    ...(required.length > 0 && { required }),
  };
}
