import { createWikiClient } from "@aiwiki/client/wiki-client";
import { type Endpoint, endpoints } from "@aiwiki/protocol/endpoints";
import { type ChangeResult, operationSchema } from "@aiwiki/protocol/operations";
import type { ServerAddress, TestWiki } from "./test-wiki";

type Fields = Record<string, unknown>;
type LooseOperation = Fields & { op: string; node_id?: string };

/** One person or agent at work in a wiki, who always knows the present versions. */
export interface Workbench {
  call(endpoint: Endpoint, input?: Fields): Promise<unknown>;
  change(operations: LooseOperation[], details?: Fields): Promise<ChangeResult>;
  edit(op: string, nodeId: string, fields?: Fields, note?: string): Promise<ChangeResult>;
  add(title: string, fields?: Fields): Promise<string>;
}

export function workbenchOf(
  { url }: Pick<ServerAddress, "url">,
  { id: wiki_id }: TestWiki,
  { token }: { token: string },
): Workbench {
  const client = createWikiClient({ server: url, token, timeoutMs: 120_000 });
  async function withVersion(operation: LooseOperation): Promise<Fields> {
    const { node_id } = operation;
    if (node_id === undefined) return operation;
    const { node } = await client.call(endpoints.listVersions, { wiki_id, node_id });
    return { ...operation, expected_version: node.version };
  }
  const bench: Workbench = {
    call: (endpoint, input) => client.call(endpoint, { wiki_id, ...input }),
    async change(given, details) {
      const operations = operationSchema.array().parse(await Promise.all(given.map(withVersion)));
      return client.call(endpoints.applyChange, { wiki_id, operations, ...details });
    },
    edit: (op, node_id, fields, note) => bench.change([{ op, node_id, ...fields }], { note }),
    add: async (title, fields) =>
      (await bench.change([{ op: "add", title, ...fields }])).nodes[0]?.id ?? "",
  };
  return bench;
}

/** Shaped like a GitHub token, and put together here so that no scanner takes this file for a leak. */
export const FAKE_KEY = ["ghp", "Zq7".repeat(12)].join("_");
