import { randomBytes } from "node:crypto";
import { createWikiClient, type WikiClient } from "@aiwiki/client/wiki-client";
import type { User } from "@aiwiki/protocol/accounts";
import { endpoints } from "@aiwiki/protocol/endpoints";
import type { AttachedFile } from "@aiwiki/protocol/files";
import type { WikiNode } from "@aiwiki/protocol/nodes";
import type { ChangeResult, Operation, OperationOf } from "@aiwiki/protocol/operations";
import type { Role, Scope, Wiki, WikiSettings } from "@aiwiki/protocol/wikis";
import { connectAgent, type TestAgent } from "./test-agent";

export const TEST_PASSWORD = "correct horse battery";

/** Any running server, in this process or another. */
export interface ServerAddress {
  url: string;
  signUpCode: string;
}

export interface TestPerson {
  user: User;
  token: string;
  client: WikiClient;
}

/** A wiki with its owner, driven through the real API. */
export interface TestWiki {
  id: string;
  rootId: string;
  wiki: Wiki;
  owner: TestPerson;
  /** One change by the owner. */
  change(...operations: Operation[]): Promise<ChangeResult>;
  /** Adds a node as the owner and gives its uuid. */
  add(title: string, fields?: Partial<OperationOf<"add">>): Promise<string>;
  read(nodeId: string): Promise<WikiNode>;
  attach(name: string, content: string | Uint8Array): Promise<AttachedFile>;
  addMember(role: Role, handle?: string): Promise<TestPerson>;
  createToken(scope?: Scope, name?: string): Promise<{ id: string; token: string }>;
  /** A new connection, with the official MCP client on it. */
  connectAgent(scope?: Scope, name?: string): Promise<TestAgent>;
}

function uniqueName(prefix: string): string {
  return `${prefix}-${randomBytes(4).toString("hex")}`;
}

export async function signUpPerson(
  server: ServerAddress,
  handle = uniqueName("person"),
): Promise<TestPerson> {
  const options = { server: server.url, timeoutMs: 120_000 };
  const { user, token } = await createWikiClient(options).call(endpoints.signUp, {
    handle,
    password: TEST_PASSWORD,
    code: server.signUpCode,
  });
  return { user, token, client: createWikiClient({ ...options, token }) };
}

export async function createTestWiki(
  server: ServerAddress,
  settings: Partial<WikiSettings> = {},
  givenOwner?: TestPerson,
): Promise<TestWiki> {
  const owner = givenOwner ?? (await signUpPerson(server));
  const { client } = owner;
  const wiki = await client.call(endpoints.createWiki, {
    title: "Field Notes",
    slug: uniqueName("wiki"),
    ...settings,
  });
  const wiki_id = wiki.id;
  const self: TestWiki = {
    id: wiki.id,
    rootId: wiki.root_node_id,
    wiki,
    owner,
    change: (...operations) => client.call(endpoints.applyChange, { wiki_id, operations }),
    add: async (title, fields) =>
      (await self.change({ op: "add", title, ...fields })).nodes[0]?.id ?? "",
    read: (node_id) => client.call(endpoints.readNode, { wiki_id, node_id }),
    attach: (name, content) => client.upload({ wiki_id, name }, new Blob([Buffer.from(content)])),
    async addMember(role, handle) {
      const person = await signUpPerson(server, handle);
      await client.call(endpoints.addMember, { wiki_id, handle: person.user.handle, role });
      return person;
    },
    createToken: (scope = "read_write", name = "Claude") =>
      client.call(endpoints.createConnection, { wiki_id, name, scope }),
    connectAgent: async (scope, name) =>
      connectAgent(server.url, (await self.createToken(scope, name)).token),
  };
  return self;
}
