import { readFile } from "node:fs/promises";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { clusterFolder } from "@aiwiki/server/database/cluster/cluster-folder";
import { queryOnce } from "@aiwiki/server/testing/throwaway-postgres";
import { expect, test } from "vitest";
import { newDataDir, privateDatabaseUrl, serve } from "../support/aiwiki-process";
import { connectAgent, firstNode } from "../support/mcp-agent";
import { change, clientOf, createAgent, createOwnedWiki, OWNER } from "../support/owned-wiki";

const TEXT = "marzipan";

test("neither the server's log nor Postgres's holds a token, a password or wiki text", async () => {
  const dataDir = await newDataDir();
  const server = await serve({ env: { AIWIKI_DATA_DIR: dataDir } });
  const databaseUrl = await privateDatabaseUrl(dataDir);
  const wiki = await createOwnedWiki(server);
  const { wiki_id, token } = wiki;
  const agent = await createAgent(server, wiki);
  const call = await connectAgent(server, agent.token);
  const client = clientOf(server, token);
  await client.call(endpoints.updateWiki, { wiki_id, visibility: "public" });
  const note = { title: TEXT, body_md: TEXT };
  const { node_id } = firstNode(await call("add_node", note));
  const { id } = await client.call(endpoints.readNode, { wiki_id, node_id });

  function useEveryDoor() {
    const headers = { "Content-Type": "application/json", Authorization: `Bearer ${agent.token}` };
    const post = (path, body) => fetch(server.url + path, { method: "POST", headers, body });
    return Promise.allSettled([
      change(server, wiki, [{ op: "add", ...note }]),
      call("add_node", { ...note, note: TEXT }),
      call("rewrite_node", { node_id, expected_version: 9, body_md: TEXT }),
      call("search", { query: TEXT }),
      client.call(endpoints.search, { wiki_id, q: TEXT }),
      client.call(endpoints.signIn, OWNER),
      client.call(endpoints.signIn, { handle: OWNER.password, password: OWNER.password }),
      post("/auth/sign-in", `{"password": ${OWNER.password}}`),
      post("/mcp", `{"params": ${TEXT}}`),
      fetch(`${server.url}/w/${wiki.slug}/${id}-${TEXT}`).then((reply) => reply.text()),
      fetch(`${server.url}/w/${wiki.slug}/${TEXT}%`).then((reply) => reply.text()),
      fetch(`${server.url}/w/${wiki.slug}/search?q=${TEXT}`).then((reply) => reply.text()),
    ]);
  }
  await useEveryDoor();
  // Postgres quotes the whole row when a constraint fails.
  await queryOnce(databaseUrl, "alter table nodes add constraint sabotage check (false) not valid");
  const [failedWrite] = await useEveryDoor();
  expect(failedWrite.reason.status).toBe(500);
  await queryOnce(databaseUrl, "alter table nodes rename to misplaced");
  await useEveryDoor();

  const serverLog = (await server.stop()).output;
  const postgresLog = await readFile(clusterFolder(dataDir).logFile, "utf8");
  expect(serverLog).toMatch(/sabotage|23514/);
  expect(postgresLog).toContain("sabotage");
  for (const secret of [TEXT, token, agent.token, OWNER.password, new URL(databaseUrl).password]) {
    expect(serverLog).not.toContain(secret);
    expect(postgresLog).not.toContain(secret);
  }
});
