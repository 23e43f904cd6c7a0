import { CallError } from "@aiwiki/client/call-error";
import type { WikiClient } from "@aiwiki/client/wiki-client";
import { isUuid } from "@aiwiki/protocol/addresses";
import { type Endpoint, endpoints } from "@aiwiki/protocol/endpoints";
import { ERROR_STATUS } from "@aiwiki/protocol/errors";
import { z } from "zod";

const idSchema = z.object({ id: z.string() }).transform(({ id }) => id);
const topSchema = z.object({ id: z.string(), depth: z.literal(0) });

/** For each read that follows a merge, the node that its reply is about. */
const SUBJECTS = new Map<Endpoint, z.ZodType<string>>([
  [endpoints.readNode, idSchema],
  [endpoints.readPage, z.object({ node: idSchema }).transform(({ node }) => node)],
  [
    endpoints.readOutline,
    z.object({ nodes: z.tuple([topSchema], z.unknown()) }).transform(({ nodes }) => nodes[0].id),
  ],
]);

/**
 * The server answers for a merged node with its survivor. To the app it is gone, so that no open
 * editor or Delete sheet turns to another page unasked.
 */
export function withMergedAsGone(client: WikiClient): WikiClient {
  return {
    ...client,
    async call(endpoint, input, options) {
      const reply = await client.call(endpoint, input, options);
      const asked = String(input["node_id"]).toLowerCase();
      const subject = SUBJECTS.get(endpoint)?.safeParse(reply).data ?? asked;
      if (subject === asked || !isUuid(asked)) return reply;
      throw new CallError("node_deleted", "The page was merged.", ERROR_STATUS.node_deleted, {
        merged_into: subject,
      });
    },
  };
}

export function survivorIn(error: unknown): string | undefined {
  return error instanceof CallError ? error.details.merged_into : undefined;
}
