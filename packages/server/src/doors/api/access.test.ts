import { createWikiClient } from "@aiwiki/client/wiki-client";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { describe, expect, test } from "vitest";
import { TOOLS } from "../mcp/server";
import { consentRequestAt, ManualClient } from "../../testing/oauth-client";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki, signUpPerson, TEST_PASSWORD } from "../../testing/test-wiki";
import { startSession } from "../../features/accounts/sessions";
import { readAccount } from "../../features/accounts/users";
import { authenticate, authenticateAgent } from "../../features/access/authenticate";
import { uploadFile } from "../../features/files/upload";
import { createUploadSecret } from "../../features/files/upload-addresses";
import { API_ROUTES } from "./router";

const server = await serverForFile();
const people = {};
for (const name of ["owner", "editor", "viewer", "outsider", "guest"])
  people[name] = await signUpPerson(server, name);

const sessionOf = async ({ user }) =>
  startSession(server.db, await readAccount(server.db, user.id));

const ACTORS = [
  "owner",
  "editor",
  "viewer",
  "outsider",
  "anonymous",
  "read agent",
  "write agent",
  "revoked agent",
  "other wiki's agent",
];
const expecting = (...statuses) =>
  Object.fromEntries(ACTORS.map((actor, index) => [actor, statuses[index]]));
const ANYONE = expecting(200, 200, 200, 200, 200, 200, 200, 200, 200);
const ANY_TOKEN = expecting(200, 200, 200, 200, 401, 200, 200, 401, 200);
const PEOPLE = expecting(200, 200, 200, 200, 401, 403, 403, 401, 403);
const READERS = expecting(200, 200, 200, 404, 401, 200, 200, 401, 404);
const MEMBERS = expecting(200, 200, 200, 404, 401, 403, 403, 401, 404);
const WRITERS = expecting(200, 200, 403, 404, 401, 403, 200, 401, 404);
const OWNERS = expecting(200, 403, 403, 404, 401, 403, 403, 401, 404);

const consentRequest = await consentRequestAt(
  (await ManualClient.register(server.url)).authorizationUrl(),
);

let serial = 0;
const W = "/api/wikis/:wiki_id";
const change = (operation) => (scene) => ({
  operations: [{ node_id: scene.node_id, expected_version: 2, ...operation }],
});

/** Who gets what from each route, and the valid input to call it with. */
const ROUTES = [
  ["GET /health", ANYONE],
  [
    "POST /auth/sign-up",
    ANYONE,
    () => ({ handle: `new${(serial += 1)}`, password: TEST_PASSWORD, code: server.signUpCode }),
  ],
  ["POST /auth/sign-in", ANYONE, () => ({ handle: "guest", password: TEST_PASSWORD })],
  ["POST /auth/sign-out", PEOPLE],
  ["POST /auth/password", PEOPLE, () => ({ password: TEST_PASSWORD, new_password: TEST_PASSWORD })],
  ["GET /auth/sign-up-link", PEOPLE],
  ["GET /api/nodes/:node_id", READERS],
  // The wiki is private.
  ["GET /api/nodes/:node_id/public", expecting(...ACTORS.map(() => 404))],
  ["GET /api/wikis", ANY_TOKEN],
  ["POST /api/wikis", PEOPLE, () => ({ title: "New", slug: `new-${(serial += 1)}` })],
  [`GET ${W}`, READERS],
  [`PATCH ${W}`, OWNERS, () => ({ visibility: "public" })],
  [`DELETE ${W}`, OWNERS, (scene) => ({ slug: scene.slug })],
  [`GET ${W}/nodes/:node_id`, READERS],
  [`GET ${W}/nodes/:node_id/outline`, READERS],
  [`GET ${W}/nodes/:node_id/page`, READERS],
  [`GET ${W}/nodes/:node_id/backlinks`, READERS],
  [`GET ${W}/nodes/:node_id/versions`, READERS],
  [`GET ${W}/nodes/:node_id/versions/:version`, READERS],
  [`POST ${W}/link-titles`, READERS, (scene) => ({ ids: [scene.node_id] })],
  [`POST ${W}/drawings`, READERS, () => ({ body_md: "Plain" })],
  [`POST ${W}/read-nodes`, READERS, (scene) => ({ node_ids: [scene.node_id] })],
  [`POST ${W}/replace-preview`, WRITERS, () => ({ find: "secret", replace: "new" })],
  [`POST ${W}/changes`, WRITERS, change({ op: "rename", title: "Renamed" })],
  [`POST ${W}/changes`, OWNERS, change({ op: "restore", version: 1 })],
  [`GET ${W}/changes`, READERS],
  [`GET ${W}/changes/:change_id/versions`, READERS],
  [`GET ${W}/runs`, READERS],
  [`GET ${W}/diff`, READERS, () => ({ since: "2000-01-01T00:00:00Z" })],
  [`GET ${W}/deleted`, READERS],
  [`GET ${W}/check`, READERS],
  [`POST ${W}/undo`, OWNERS, (scene) => ({ change_ids: [scene.change_id] })],
  [`GET ${W}/review`, MEMBERS],
  [`POST ${W}/review`, MEMBERS, (scene) => ({ nodes: [{ id: scene.node_id, version: 2 }] })],
  [`DELETE ${W}/review`, MEMBERS, () => ({ mark_id: "any" })],
  [`POST ${W}/nodes/:node_id/lock`, OWNERS, () => ({ lock: "node" })],
  [`POST ${W}/erase`, OWNERS, () => ({ text: "secret" })],
  [`POST ${W}/erase`, OWNERS, () => ({ text: "secret", dry_run: true })],
  [`POST ${W}/files`, WRITERS, () => ({ name: "new.txt" })],
  // The address is the authority, and no token counts. Its maker's access is tested further down.
  [`POST ${W}/uploads/:secret`, ANYONE],
  [`GET ${W}/files`, READERS],
  [`GET ${W}/files/:file_id`, READERS],
  [`GET ${W}/files/:file_id`, READERS, () => ({ width: 160 })],
  [`POST ${W}/file-details`, READERS, (scene) => ({ ids: [scene.file_id] })],
  [`DELETE ${W}/files/:file_id`, OWNERS],
  [`GET ${W}/search`, READERS, () => ({ q: "secret" })],
  [`GET ${W}/queries`, MEMBERS],
  [`POST ${W}/queries`, MEMBERS, () => ({ text: "secret" })],
  [`DELETE ${W}/queries`, MEMBERS],
  [`GET ${W}/members`, OWNERS],
  [`POST ${W}/members`, OWNERS, () => ({ handle: "guest", role: "viewer" })],
  [`PATCH ${W}/members/:user_id`, OWNERS, () => ({ role: "editor" })],
  // The member in question is the viewer, who may leave.
  [`DELETE ${W}/members/:user_id`, { ...OWNERS, viewer: 200 }],
  [`GET ${W}/connections`, OWNERS],
  [`POST ${W}/connections`, OWNERS, () => ({ name: "New", scope: "read" })],
  [`DELETE ${W}/connections/:connection_id`, OWNERS],
  [`GET ${W}/export`, READERS],
  [`GET ${W}/export.zip`, READERS],
  [`POST ${W}/export-ticket`, MEMBERS],
  // As with an upload address, the ticket is the authority.
  ["GET /api/exports/:ticket", ANYONE],
  ["GET /api/consent", PEOPLE, () => ({ request: consentRequest })],
  [`POST ${W}/consent`, OWNERS, () => ({ request: consentRequest, scope: "read" })],
];

// People's tokens don't open /mcp. Another wiki's agent gets in, but finds no such node.
const TOOL_READERS = expecting(401, 401, 401, 401, 401, 200, 200, 401, 404);
const TOOL_WRITERS = expecting(401, 401, 401, 401, 401, 403, 200, 401, 404);
const on = (fields) => (scene) => ({ node_id: scene.node_id, ...fields });
const TOOL_ROWS = [
  ["read_outline", TOOL_READERS, on({})],
  ["read_node", TOOL_READERS, on({})],
  ["read_node", TOOL_READERS, (scene) => ({ node_id: scene.file_id })],
  ["read_history", TOOL_READERS, on({})],
  ["check_wiki", TOOL_READERS, (scene) => ({ under_id: scene.node_id })],
  ["search", TOOL_READERS, (scene) => ({ query: "secret", under_id: scene.node_id })],
  ["add_node", TOOL_WRITERS, (scene) => ({ title: "New", parent_id: scene.node_id })],
  ["rewrite_node", TOOL_WRITERS, on({ expected_version: 2, body_md: "new" })],
  [
    "patch_node",
    TOOL_WRITERS,
    on({ expected_version: 2, edits: [{ find: "secret", replace: "new" }] }),
  ],
  ["append_to_node", TOOL_WRITERS, on({ text: "new" })],
  ["rename_node", TOOL_WRITERS, on({ expected_version: 2, title: "New" })],
  [
    "move_node",
    TOOL_WRITERS,
    (scene) => ({ node_id: scene.node_id, expected_version: 2, parent_id: scene.sibling_id }),
  ],
  ["delete_node", TOOL_WRITERS, on({ expected_version: 2 })],
  ...[false, true].map((dry_run) => [
    "replace_text",
    TOOL_WRITERS,
    (scene) => ({ find: "secret", replace: "new", under_id: scene.node_id, dry_run }),
  ]),
  [
    "merge_node",
    TOOL_WRITERS,
    (scene) => ({ node_id: scene.node_id, expected_version: 2, into_id: scene.sibling_id }),
  ],
  ["split_node", TOOL_WRITERS, on({ expected_version: 2 })],
  // The other wiki's agent stores it in its own.
  ...[{ text: "new" }, { base64: "bmV3" }, {}].map((content) => [
    "attach_file",
    { ...TOOL_WRITERS, "other wiki's agent": 200 },
    () => ({ name: "new.txt", ...content }),
  ]),
  ["apply_changes", TOOL_WRITERS, change({ op: "rename", title: "New" })],
];

async function send(token, method, path, input, bytes) {
  const hasBody = (method === "POST" || method === "PATCH") && !bytes;
  const response = await fetch(
    `${server.url}${path}${hasBody ? "" : `?${new URLSearchParams(input)}`}`,
    {
      method,
      headers: {
        "Content-Type": "application/json",
        Accept: "application/json, text/event-stream",
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      ...(hasBody && { body: JSON.stringify(input) }),
      ...(bytes && { body: bytes }),
    },
  );
  return { status: response.status, text: await response.text() };
}

/** A new wiki for each cell, so that no call is coloured by an earlier one. */
async function sceneFor(actor) {
  const { token: ownerToken } = await sessionOf(people.owner);
  const owner = {
    ...people.owner,
    client: createWikiClient({ server: server.url, token: ownerToken }),
  };
  const wiki = await createTestWiki(server, {}, owner);
  const rows = ["editor", "viewer"].map((role) => ({
    wiki_id: wiki.id,
    user_id: people[role].user.id,
    role,
  }));
  await server.db.insertInto("memberships").values(rows).execute();
  const { change_id, nodes } = await wiki.change(
    { op: "add", title: "Secret", ref: "n" },
    { op: "add", title: "Sibling" },
    { op: "append", node_id: "@n", text: "secret\n\n# Part" },
  );
  const home = actor === "other wiki's agent" ? await createTestWiki(server, {}, owner) : wiki;
  const connection = await home.createToken(actor === "read agent" ? "read" : "read_write");
  if (actor === "revoked agent")
    await send(ownerToken, "DELETE", `/api/wikis/${wiki.id}/connections/${connection.id}`);
  const { access } = await authenticate(server.db, ownerToken, wiki.id);
  const secretFile = { name: "secret.txt", content: [Buffer.from("secret")], limitBytes: 100 };
  const file = await uploadFile(server.db, access, secretFile);
  const personToken = people[actor] && (await sessionOf(people[actor])).token;
  return {
    token: actor.endsWith("agent") ? connection.token : personToken,
    wiki_id: wiki.id,
    slug: wiki.wiki.slug,
    node_id: nodes[0].id,
    sibling_id: nodes[1].id,
    version: 1,
    change_id,
    user_id: people.viewer.user.id,
    connection_id: connection.id,
    file_id: file.id,
    wiki,
  };
}

async function statusesOf(call) {
  const statuses = {};
  for (const actor of ACTORS) {
    const scene = await sceneFor(actor);
    const revision = () =>
      server.db.selectFrom("wikis").select("revision").where("id", "=", scene.wiki_id).execute();
    const before = await revision();
    const { status, text } = await call(scene);
    if (status !== 200) {
      expect(text, actor).not.toMatch(/secret/i);
      expect(await revision(), actor).toEqual(before);
    }
    statuses[actor] = status;
  }
  return statuses;
}

async function uploadSecretOf({ token }) {
  return createUploadSecret(server.db, await authenticateAgent(server.db, token), "new.txt");
}

test("an upload address opens only its own wiki, and dies with its connection", async () => {
  const [scene, other] = [await sceneFor("write agent"), await sceneFor("owner")];
  const secret = await uploadSecretOf(scene);
  const sendTo = async ({ wiki_id }) =>
    (await send(other.token, "POST", `/api/wikis/${wiki_id}/uploads/${secret}`, {}, "new")).status;
  expect(await sendTo(other)).toBe(401);
  expect((await send(secret, "GET", `/api/wikis/${scene.wiki_id}/files`, {})).status).toBe(401);
  await send(
    other.token,
    "DELETE",
    `/api/wikis/${scene.wiki_id}/connections/${scene.connection_id}`,
  );
  expect(await sendTo(scene)).toBe(401);
});

test("every route and tool has a row", () => {
  expect(new Set(ROUTES.map(([route]) => route))).toEqual(
    new Set(API_ROUTES.map(({ endpoint }) => `${endpoint.method} ${endpoint.path}`)),
  );
  expect(new Set(TOOL_ROWS.map(([name]) => name))).toEqual(new Set(TOOLS.keys()));
});

describe("who may call", () => {
  test.for(ROUTES)("%s", async ([route, expected, input]) => {
    const [method, path] = route.split(" ");
    const { endpoint } = API_ROUTES.find(
      ({ endpoint: one }) => one.method === method && one.path === path,
    );
    const statuses = await statusesOf(async (scene) => {
      if (path.includes("/uploads/"))
        scene.secret = await uploadSecretOf(await scene.wiki.createToken());
      if (path.includes(":ticket"))
        Object.assign(
          scene,
          await scene.wiki.owner.client.call(endpoints.issueExportTicket, {
            wiki_id: scene.wiki_id,
          }),
        );
      return send(
        scene.token,
        method,
        path.replace(/:(\w+)/g, (_, name) => scene[name]),
        input?.(scene) ?? {},
        endpoint.bytes === "request" && "new",
      );
    });
    expect(statuses).toEqual(expected);
  });

  test.for(TOOL_ROWS)("%s", async ([name, expected, input]) => {
    const statuses = await statusesOf(async (scene) => {
      const reply = await send(scene.token, "POST", "/mcp", {
        jsonrpc: "2.0",
        id: 1,
        method: "tools/call",
        params: { name, arguments: input(scene) },
      });
      const toolError =
        reply.text.includes('"isError":true') && Number(/"text":"(\d{3}) /.exec(reply.text)[1]);
      return { ...reply, status: toolError || reply.status };
    });
    expect(statuses).toEqual(expected);
  });
});
