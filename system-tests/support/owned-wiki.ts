import { createWikiClient, type WikiClient } from "@aiwiki/client/wiki-client";
import { endpoints } from "@aiwiki/protocol/endpoints";
import type { ChangeResult, Operation } from "@aiwiki/protocol/operations";
import type { RunningServer } from "./aiwiki-process";

export const OWNER = { handle: "owner", password: "plum-lantern-41" };

/** A wiki and its owner's session, which both outlive any one server process. */
export interface OwnedWiki {
  wiki_id: string;
  slug: string;
  rootId: string;
  token: string;
}

export function clientOf(server: { url: string }, token?: string): WikiClient {
  return createWikiClient({ server: server.url, token, timeoutMs: 90_000 });
}

export async function createOwnedWiki(server: RunningServer): Promise<OwnedWiki> {
  const account = { ...OWNER, code: server.signUpCode };
  const { token } = await clientOf(server).call(endpoints.signUp, account);
  const settings = { title: "Field Notes", slug: "field-notes" };
  const wiki = await clientOf(server, token).call(endpoints.createWiki, settings);
  return { wiki_id: wiki.id, slug: wiki.slug, rootId: wiki.root_node_id, token };
}

export function change(
  server: { url: string },
  { wiki_id, token }: OwnedWiki,
  operations: Operation[],
  request_id?: string,
): Promise<ChangeResult> {
  return clientOf(server, token).call(endpoints.applyChange, { wiki_id, operations, request_id });
}

export function createAgent(
  server: RunningServer,
  { wiki_id, token }: OwnedWiki,
  name = "Agent",
): Promise<{ id: string; token: string }> {
  const settings = { wiki_id, name, scope: "read_write" } as const;
  return clientOf(server, token).call(endpoints.createConnection, settings);
}
