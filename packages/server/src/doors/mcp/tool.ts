import type { Tool } from "@modelcontextprotocol/server";
import { z } from "zod";
import type { Access } from "../../features/access/permissions";
import type { Scaled } from "../../features/files/pictures";
import { readByName } from "../../features/tree/names";
import type { Database } from "../../database/connect";
import { readInput } from "../../support/read-input";
import { advertise } from "./advertise";
import { loosen } from "./loosen";

export interface ToolContext {
  db: Database;
  access: Access;
  origin: string;
  /** How large a reply this client takes whole, as `sizeOf` counts. */
  room: number;
  fileBytesPerWiki: number;
}

export type ToolReply = string | { text: string; picture: Scaled };

export interface WikiTool {
  listing: Tool;
  writes: boolean;
  /** Gives the reply, or throws a `WikiError`. */
  call(context: ToolContext, given: unknown): Promise<ToolReply>;
}

interface ToolDefinition<Shape extends z.ZodRawShape> {
  name: string;
  description: string;
  /** "adds" never removes or replaces anything; "changes" may. */
  effect: "reads" | "adds" | "changes";
  input: Shape;
  reply(context: ToolContext, input: z.output<z.ZodObject<Shape>>): Promise<string>;
}

const HINTS = {
  reads: { readOnlyHint: true },
  adds: { destructiveHint: false },
  changes: { destructiveHint: true },
};

export function defineTool<Shape extends z.ZodRawShape>({
  name,
  description,
  effect,
  input,
  reply,
}: ToolDefinition<Shape>): WikiTool {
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
