import { once } from "node:events";
import { createServer } from "node:http";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { expect, onTestFinished, test } from "vitest";
import { createWikiClient } from "./wiki-client";

test("a reply that breaks off is a lost connection, not a foreign server", async () => {
  const server = createServer((_request, response) => {
    response.write('{"wikis":[', () => response.destroy());
  }).listen(0, "127.0.0.1");
  onTestFinished(() => void server.close());
  await once(server, "listening");

  const client = createWikiClient({ server: `http://127.0.0.1:${server.address().port}` });
  await expect(client.call(endpoints.listWikis, {})).rejects.toMatchObject({ code: "unreachable" });
});
