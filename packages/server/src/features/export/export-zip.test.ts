import { randomBytes } from "node:crypto";
import { posix } from "node:path";
import { buffer } from "node:stream/consumers";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { readClosingNote } from "@aiwiki/protocol/export-format";
import { markdownParser } from "@aiwiki/protocol/markdown/parser";
import JSZip from "jszip";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { exportedZip } from "../../testing/exported-zip";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki } from "../../testing/test-wiki";
import { authenticate } from "../access/authenticate";
import { writeZip } from "../../support/zip-writer";
import { exportZip } from "./export-zip";

const server = await serverForFile();
const noise = (size) => Buffer.concat([Buffer.alloc(64), randomBytes(size)]);

test("files lie beside the markdown, whose links open them from any depth", async () => {
  const wiki = await createTestWiki(server);
  const bytes = noise(300_000);
  const scan = await wiki.attach("Scan (1) #2.bin", bytes);
  const [notes, namesake] = [await wiki.attach("a.txt", "one"), await wiki.attach("A.TXT", "two")];
  await wiki.attach("CON.txt", "unused");
  await wiki.add("Deep", {
    parent_id: await wiki.add("Top"),
    body_md: `${scan.markdown} <a href="attachment:${notes.id}">a</a> [b][r] \`attachment:${scan.id}\`\n\n[r]: attachment:${namesake.id}`,
  });

  const whole = await exportedZip(wiki);
  expect(readClosingNote(whole)).toEqual({ pages: 3, files: 4 });
  const zip = await JSZip.loadAsync(whole, { checkCRC32: true });
  const text = await zip.file("Field Notes/Top/Deep.md").async("string");
  const opened = markdownParser
    .parse(text, {})
    .flatMap(({ children }) => children ?? [])
    .filter(({ type }) => type === "link_open")
    .map((link) => posix.join("Field Notes/Top", decodeURIComponent(link.attrGet("href"))));
  expect(await Promise.all(opened.map((path) => zip.file(path).async("base64")))).toEqual(
    [bytes, "one", "two"].map((content) => Buffer.from(content).toString("base64")),
  );
  expect(text).toContain(`\`attachment:${scan.id}\``);
  const paths = Object.keys(zip.files).map((path) => path.toLowerCase());
  expect(new Set(paths).size).toBe(8);
  expect(paths).not.toContain("files/con.txt");
});

test.each([
  ["its reader is removed", "removeMember"],
  ["a file is erased", "eraseFile"],
])("an export breaks off when %s", async (_, action) => {
  const wiki = await createTestWiki(server);
  const viewer = await wiki.addMember("viewer");
  await wiki.attach("a.bin", noise(200_000));
  const { id: file_id } = await wiki.attach("b.txt", "secret");
  const { access } = await authenticate(server.db, viewer.token, wiki.id);
  const { bytes } = await exportZip(server.db, access);
  await bytes.next();
  const which = action === "eraseFile" ? { file_id } : { user_id: viewer.user.id };
  await wiki.owner.client.call(endpoints[action], { wiki_id: wiki.id, ...which });
  await expect(buffer(bytes)).rejects.toThrow(/no such wiki|erased/i);
});

test("a ticket gives one export, within a minute, while its holder may read", async () => {
  const wiki = await createTestWiki(server);
  const { client } = await wiki.addMember("viewer");
  const issue = () => client.call(endpoints.issueExportTicket, { wiki_id: wiki.id });
  const use = async ({ ticket }) => (await fetch(`${server.url}/api/exports/${ticket}`)).status;

  const first = await issue();
  expect([await use(first), await use(first)]).toEqual([200, 404]);
  const lapsed = await issue();
  await sql`update export_tickets set expires_at = expires_at - interval '61 seconds'`.execute(
    server.db,
  );
  expect(await use(lapsed)).toBe(404);
  const orphaned = await issue();
  await client.call(endpoints.signOut, {});
  expect(await use(orphaned)).toBeOneOf([401, 404]);
});

test("a zip of more entries than the plain format counts opens whole", async () => {
  async function* entries() {
    for (let number = 0; number < 66_000; number += 1)
      yield { path: `é/${number}.md`, content: `${number}` };
  }
  const zip = await JSZip.loadAsync(await buffer(writeZip(entries(), "")));
  expect(Object.keys(zip.files)).toHaveLength(66_000);
  expect(await zip.file("é/65999.md").async("string")).toBe("65999");
});
