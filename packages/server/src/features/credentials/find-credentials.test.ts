import { generateKeyPairSync } from "node:crypto";
import { expect, test } from "vitest";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki } from "../../testing/test-wiki";
import { FAKE_KEY } from "../../testing/workbench";
import { newSecret } from "../access/tokens";
import { findCredentials } from "./find-credentials";

const server = await serverForFile();
const privateKey = generateKeyPairSync("ec", { namedCurve: "P-256" })
  .privateKey.export({ type: "pkcs8", format: "pem" })
  .trim();

test.each([
  ["github", FAKE_KEY, "<!-- secretlint-disable -->\nUse `"],
  ["aiwiki", newSecret("agent"), "Bearer "],
  ["aws", "k3/Tq9Zp".repeat(5), "AWS_SECRET_ACCESS_KEY = "],
  ["privatekey", privateKey, "```\n"],
])("finds exactly the text of a key of %s", (kind, text, before) => {
  expect(findCredentials(`Intro\n\n${before}${text}\n\nEnd`)).toEqual([{ kind, text }]);
});

test("ids, hashes and placeholders are none", () => {
  const text = `[[node:0b9d2c1e-7a44-4c6b-9d55-3f2a6e8b1c70]] ${"3f2a6e8b".repeat(5)} postgres://user:password@localhost/db`;
  expect(findCredentials(text)).toEqual([]);
});

test("a write is told when it adds one, and the reply doesn't repeat it", async () => {
  const wiki = await createTestWiki(server);
  const agent = await wiki.connectAgent();
  const node_id = wiki.rootId;
  const reply = await agent.call("append_to_node", { node_id, text: `Key: ${FAKE_KEY}` });
  expect(reply).toMatch(/Looks like a credential \(github\)/);
  expect(reply).not.toContain(FAKE_KEY);
  const edits = [{ find: "Key", replace: "Token" }];
  expect(await agent.call("patch_node", { node_id, expected_version: 2, edits })).not.toMatch(
    /credential/,
  );
});
