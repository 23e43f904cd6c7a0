import { createWikiClient, type WikiClient } from "@aiwiki/client/wiki-client";
import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Operation } from "@aiwiki/protocol/operations";
import { consentRequestAt, ManualClient } from "../testing/oauth-client";
import { RECORDED_OWNER } from "./release-record";

interface SampleWiki {
  wiki_id: string;
  ownerToken: string;
  agentToken: string;
  assistant: { client_id: string; access_token: string; refresh_token: string };
  /** Requests whose replies together show all that was stored. */
  routes: string[];
}

const BEDS = `Three raised beds, rotated each spring.

## North bed

| Crop | Sown |
| --- | --- |
| Feijão-verde | April |

## South bed

- [x] Mulch the tomatoes 🍅
- [ ] Mend \`C:\\hose\\tap\`
`;

/** Connects through OAuth and refreshes once, so that a spent token is stored too. */
async function connectAssistant(
  server: string,
  owner: WikiClient,
  wiki_id: string,
): Promise<SampleWiki["assistant"]> {
  const client = await ManualClient.register(server);
  // The server is reached under another address than its public one.
  const anyResource = { resource: "" };
  const request = await consentRequestAt(client.authorizationUrl(anyResource));
  const answer = await owner.call(endpoints.giveConsent, { wiki_id, request, scope: "read_write" });
  const code = new URL(answer.redirect_url).searchParams.get("code") ?? "";
  const first = await client.redeem(code, anyResource);
  const { access_token, refresh_token } = await client.refresh(first, anyResource);
  return { client_id: client.id, access_token, refresh_token };
}

/** Fills a new server with every kind of account, operation and history that a release can store. */
export async function writeSampleWiki(server: string, code: string): Promise<SampleWiki> {
  const visitor = createWikiClient({ server });
  const { token } = await visitor.call(endpoints.signUp, { ...RECORDED_OWNER, code });
  await visitor.call(endpoints.signUp, { handle: "neighbour", password: "over-the-fence", code });
  const owner = createWikiClient({ server, token });
  const wiki = await owner.call(endpoints.createWiki, { title: "Allotment", slug: "plot-nine" });
  const wiki_id = wiki.id;
  await owner.call(endpoints.createWiki, { title: "Diary", slug: "diary" });
  await owner.call(endpoints.updateWiki, { wiki_id, slug: "allotment", visibility: "public" });
  await owner.call(endpoints.addMember, { wiki_id, handle: "neighbour", role: "viewer" });
  await owner.call(endpoints.saveQuery, { wiki_id, text: "tomatoes" });
  const retired = await owner.call(endpoints.createConnection, {
    wiki_id,
    name: "Old reader",
    scope: "read",
  });
  await owner.call(endpoints.revokeConnection, { wiki_id, connection_id: retired.id });
  const gardener = await owner.call(endpoints.createConnection, {
    wiki_id,
    name: "Gardener",
    scope: "read_write",
  });
  const agent = createWikiClient({ server, token: gardener.token });

  const assistant = await connectAssistant(server, owner, wiki_id);

  const planted = await agent.call(endpoints.applyChange, {
    wiki_id,
    note: "Lay out the plot",
    request_id: "plot",
    operations: [
      { op: "add", ref: "beds", title: "Beds", body_md: BEDS, split_headings: true },
      { op: "add", ref: "water", title: "Water", body_md: "Soak [[node:@beds|the beds]] weekly." },
      { op: "add", ref: "shed", title: "Shed", before_id: "@water" },
      { op: "add", title: "Spade", parent_id: "@shed", body_md: "Left of the door." },
      { op: "patch", node_id: "@water", edits: [{ find: "weekly", replace: "at dawn" }] },
      { op: "append", node_id: "@water", text: "El barril recoge la lluvia. 雨水" },
      { op: "rename", node_id: "@water", title: "Watering" },
      { op: "move", node_id: "@water", parent_id: "@beds" },
    ],
  });
  const [beds = "", water = "", shed = ""] = planted.nodes.map((node) => node.id);
  const edit = (operation: Operation): Promise<{ change_id: string | null }> =>
    owner.call(endpoints.applyChange, { wiki_id, operations: [operation] });
  await edit({ op: "rewrite", node_id: water, expected_version: 5, body_md: "Never mind." });
  await edit({ op: "restore", node_id: water, expected_version: 6, version: 5 });
  await edit({ op: "delete", node_id: shed, expected_version: 1, recursive: true });
  const slip = await edit({ op: "append", node_id: beds, text: "Pave it all." });
  await owner.call(endpoints.undo, { wiki_id, change_ids: [slip.change_id ?? ""] });

  const parts = [
    "members",
    "connections",
    "queries",
    "changes",
    "runs",
    "deleted",
    "export",
    `nodes/${wiki.root_node_id}/outline?depth=5`,
    `nodes/${beds}/page`,
    ...[beds, water, shed].map((id) => `nodes/${id}/versions`),
    ...[0, 1, 2, 3, 4, 5, 6].map((version) => `nodes/${water}/versions/${version}`),
    ...[1, 2].map((version) => `nodes/${beds}/versions/${version}`),
  ];
  const routes = ["/api/wikis", ...parts.map((part) => `/api/wikis/${wiki_id}/${part}`)];
  return { wiki_id, ownerToken: token, agentToken: gardener.token, assistant, routes };
}
