import { exec } from "node:child_process";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { countTokens } from "gpt-tokenizer/encoding/o200k_base";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { lookAt, PLACE, samplePhoto } from "../../testing/sample-pictures";
import { serverForFile } from "../../testing/server-for-file";
import { temporaryFolder } from "../../testing/temporary-folder";
import { createTestWiki } from "../../testing/test-wiki";

const server = await serverForFile();
const wiki = await createTestWiki(server);
const agent = await wiki.connectAgent();
const photo = await samplePhoto("jpeg", 1200, 1800);

const idIn = (reply) => /\(attachment:(\w+)\)/.exec(reply)[1];
const addressFor = async (name) => /http\S+/.exec(await agent.call("attach_file", { name }))[0];
const post = (address, body) => fetch(address, { method: "POST", body });

async function pictureOf(node_id) {
  const { content } = await agent.client.callTool({ name: "read_node", arguments: { node_id } });
  expect(content).toMatchObject([{ type: "text" }, { type: "image", mimeType: "image/jpeg" }]);
  const bytes = Buffer.from(content[1].data, "base64");
  return { ...(await lookAt(bytes)), hasPlace: bytes.includes(PLACE) };
}
const AS_A_MODEL_SEES_IT = { width: 1045, height: 1568, isUpright: true, hasPlace: false };

test("a photo sent as base64 is read back as a picture", async () => {
  const base64 = photo.toString("base64");
  const reply = await agent.call("attach_file", { name: "cove.jpg", base64 });
  expect(reply).toMatch(/1200x1800.*\n!\[cove\.jpg\]\(attachment:\w+\)$/);
  expect(await pictureOf(idIn(reply))).toEqual(AS_A_MODEL_SEES_IT);
  const wrapped = `data:image/png;base64,${base64.replace(/.{76}/g, "$&\n")}`;
  expect(await agent.call("attach_file", { name: "cove.jpg", text: "", base64: wrapped })).toBe(
    reply,
  );
});

test("a photo sent with the curl line is read back, whatever its name", async () => {
  const name = `Al's "$(echo x)" cove.jpg`;
  const cwd = await temporaryFolder();
  await writeFile(path.join(cwd, name), photo);
  const reply = await agent.call("attach_file", { name });
  expect(reply).not.toContain(agent.token);
  const env = { ...process.env, no_proxy: "127.0.0.1" };
  const { stdout } = await promisify(exec)(/^curl .*/m.exec(reply)[0], { cwd, env });
  expect(JSON.parse(stdout)).toMatchObject({ name, type: "image/jpeg" });
  expect(await pictureOf(`attachment:${idIn(stdout)}`)).toEqual(AS_A_MODEL_SEES_IT);
});

test("a long text is read back exactly, piece by piece", async () => {
  const text = `\uFEFF${"ação,备份,🌱\r\n".repeat(8000)}`;
  const node_id = idIn(await agent.call("attach_file", { name: "rows.csv", text }));
  let [read, cursor] = ["", undefined];
  do {
    const [, , heading, ...lines] = (await agent.call("read_node", { node_id, cursor })).split(
      "\n",
    );
    read += lines.join("\n");
    cursor = /cursor "(\d+)"/.exec(heading)?.[1];
  } while (cursor);
  expect(read === text).toBe(true);
});

test("other files are described, and a file's id wins over a title only while the file is there", async () => {
  const { id } = await wiki.attach("paper.pdf", "%PDF-1.4\n");
  await agent.add(id);
  await agent.add("f00000000000", { body_md: "A node" });
  expect(await agent.call("read_node", { node_id: id })).toMatch(
    /application\/pdf, 9 B[^]*can't be shown/,
  );
  expect(await agent.call("read_node", { node_ids: [id] })).toMatch(/paper\.pdf.*node_id/);
  expect(await agent.call("read_node", { node_id: "f00000000000" })).toMatch(/A node$/);
  await expect(agent.call("read_node", { node_id: "f11111111111" })).rejects.toThrow(
    /^404.*no such file/,
  );
});

test.each([
  [{ text: "a", base64: "YQ==" }, "not both"],
  [{ base64: "<the photo's bytes>" }, "not valid base64"],
  [{ base64: "YWJjZ" }, "not valid base64"],
])("%j is refused", async (content, reason) => {
  await expect(agent.call("attach_file", { name: "a", ...content })).rejects.toThrow(reason);
});

test("an address outlasts a refused file, and takes one file even from a crowd", async () => {
  const address = await addressFor("once.txt");
  expect((await post(address, "")).status).toBe(400);
  const replies = await Promise.all(["a", "b", "c"].map((body) => post(address, body)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  expect((await post(address, "a")).status).toBe(401);
});

test("an address lasts ten minutes", async () => {
  const [early, late] = [await addressFor("early.txt"), await addressFor("late.txt")];
  const pass = (time) =>
    sql`update file_uploads set expires_at = expires_at - ${time}::interval`.execute(server.db);
  await pass("9 minutes");
  expect((await post(early, "a")).status).toBe(200);
  await pass("1 minute");
  expect((await post(late, "a")).status).toBe(401);
});

test("tools/list stays within 2,200 tokens", async () => {
  const { tools } = await agent.client.listTools();
  expect(countTokens(JSON.stringify(tools))).toBeLessThanOrEqual(2200);
});
