import type { Tool } from "@modelcontextprotocol/server";
import { z } from "zod";
import type { Access, Reader } from "../../features/access/permissions";
import type { Scaled } from "../../features/files/pictures";
import { readByName } from "../../features/tree/names";
import type { Database } from "../../database/connect";
import { readInput } from "../../support/read-input";
import { advertise } from "./advertise";
import { loosen } from "./loosen";

export interface ReadingContext {
  db: Database;
  access: Reader;
  origin: string;
  /** How large a reply this client takes whole, as `sizeOf` counts. */
  room: number;
}

export interface ToolContext extends ReadingContext {
  access: Access;
  fileBytesPerWiki: number;
}

export type ToolReply = string | { text: string; picture: Scaled };

export interface WikiTool<Context = ToolContext> {
  listing: Tool;
  writes: boolean;
  /** Gives the reply, or throws a `WikiError`. */
  call(context: Context, given: unknown): Promise<ToolReply>;
}

interface ToolDefinition<Shape extends z.ZodRawShape, Context> {
  name: string;
  description: string;
  /** "adds" never removes or replaces anything; "changes" may. */
  effect: "reads" | "adds" | "changes";
  input: Shape;
  reply(context: Context, input: z.output<z.ZodObject<Shape>>): Promise<string>;
}

const HINTS = {
  reads: { readOnlyHint: true },
  adds: { destructiveHint: false },
  changes: { destructiveHint: true },
};

export function defineTool<
  Shape extends z.ZodRawShape,
  Context extends ReadingContext = ToolContext,
>({ name, description, effect, input, reply }: ToolDefinition<Shape, Context>): WikiTool<Context> {
  const schema = z.strictObject(input);
  return {
    listing: {
      name,
      description,
      inputSchema: advertise(input),
      annotations: { ...HINTS[effect], openWorldHint: false },
    },
    writes: effect !== "reads",
    call(context, given) {
      const request = readInput(schema, loosen(given ?? {}, schema));
      if (effect !== "reads") return reply(context, request);
      return readByName(context.db, context.access, request, (named) => reply(context, named));
    },
  };
}
