import { CallError } from "@aiwiki/client/call-error";
import type { WikiClient } from "@aiwiki/client/wiki-client";
import { endpoints } from "@aiwiki/protocol/endpoints";
import type { ErrorDetails } from "@aiwiki/protocol/errors";
import type { Operation } from "@aiwiki/protocol/operations";
import { failureCode } from "@/data/failure";

/** A node's text at one version. */
export type NodeText = NonNullable<ErrorDetails["current"]>;

/** Against an agent that writes the node without a pause, the conflict is shown in the end. */
const MOST_TRIES = 4;

/** For a write that can span tens of thousands of pages. */
export const LONG_WRITE = { timeoutMs: 180_000 };

/** The node as it stands now, if `error` is a version conflict. */
export function conflictOf(error: unknown): NodeText | undefined {
  return error instanceof CallError && error.code === "version_conflict"
    ? error.details.current
    : undefined;
}

export function readNodeText(
  client: WikiClient,
  wikiId: string,
  nodeId: string,
): Promise<NodeText> {
  return client.call(endpoints.readNode, { wiki_id: wikiId, node_id: nodeId });
}

interface Write {
  wikiId: string;
  operation: Exclude<Operation, { op: "add" | "replace" }>;
  requestId: string;
  /** Whether the operation still means the same on this newer version, and so goes through. */
  holdsOn: (current: NodeText) => boolean;
}

interface Written {
  /** Null if the operation changed nothing, or was made before. */
  changeId: string | null;
  /** An earlier try made it, and its reply can't be had again. */
  madeBefore: boolean;
}

/** Makes one operation. */
export async function writeNode(client: WikiClient, write: Write): Promise<Written> {
  let { operation } = write;
  const options = operation.op === "delete" ? LONG_WRITE : {};
  for (let tries = 1; ; tries++) {
    try {
      const input = { wiki_id: write.wikiId, operations: [operation], request_id: write.requestId };
      const { change_id } = await client.call(endpoints.applyChange, input, options);
      return { changeId: change_id, madeBefore: false };
    } catch (error) {
      // A request id serves one action, so this is a Retry after a later try lost only its reply.
      if (failureCode(error) === "request_id_reused") return { changeId: null, madeBefore: true };
      const current = conflictOf(error);
      if (!current || tries === MOST_TRIES || !write.holdsOn(current)) throw error;
      operation = { ...operation, expected_version: current.version };
    }
  }
}
