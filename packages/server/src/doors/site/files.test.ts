import { endpoints } from "@aiwiki/protocol/endpoints";
import { publicFilePath } from "@aiwiki/protocol/files";
import { expect, test } from "vitest";
import { visit } from "../../testing/public-site";
import { lookAt, PLACE, samplePhoto } from "../../testing/sample-pictures";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki, signUpPerson } from "../../testing/test-wiki";
import { workbenchOf } from "../../testing/workbench";
import { escapeHtml } from "./span-html";

const server = await serverForFile();
const person = await signUpPerson(server);
const content = await samplePhoto("jpeg", 1000, 500);

async function scene() {
  const wiki = await createTestWiki(server, { visibility: "public" }, person);
  const owner = workbenchOf(server, wiki, person);
  const photo = await wiki.attach("Al's cove (1).jpg", content);
  async function htmlOf(body_md) {
    const id = await owner.add("Page", { body_md });
    return (await fetch(`${server.url}/w/${wiki.wiki.slug}/${id}`)).text();
  }
  return { wiki, owner, photo, htmlOf, path: publicFilePath(wiki.wiki.slug, photo) };
}

test("a file is public only while a live page of a public wiki shows it", async () => {
  const { owner, photo, path } = await scene();
  const statuses = (headers) =>
    Promise.all(
      [path, `${path}?width=160`, `${path}-misnamed`].map(
        async (one) => (await visit(server, one, headers)).status,
      ),
    );
  const HIDDEN = [404, 404, 404];
  await owner.add("Hidden", { body_md: `<!-- ${photo.markdown} -->\n\n    ${photo.markdown}` });
  await (await scene()).owner.add("Another wiki's", { body_md: photo.markdown });
  expect(await statuses()).toEqual(HIDDEN);

  const page = await owner.add("Shown", { body_md: photo.markdown });
  expect(await statuses()).toEqual([200, 200, 301]);
  const { headers } = await visit(server, path);
  expect(headers["cache-control"]).toBe("no-cache");
  const cached = { "If-None-Match": headers.etag };
  expect(await statuses(cached)).toEqual([304, 200, 301]);

  await owner.call(endpoints.updateWiki, { visibility: "team" });
  expect(await statuses(cached)).toEqual(HIDDEN);
  await owner.call(endpoints.updateWiki, { visibility: "public" });
  await owner.edit("delete", page);
  expect(await statuses(cached)).toEqual(HIDDEN);
});

test("a page holds a picture's space, and offers each width that it says it does", async () => {
  const { photo, htmlOf, path } = await scene();
  const [link] = /<a href="[^"]*files[^]*?<\/a>/.exec(await htmlOf(photo.markdown));
  expect(link).toContain(`<a href="${path}"><img alt="Al's cove (1).jpg" loading="lazy"`);
  expect(link).toContain('width="720" height="360"');
  const candidates = /srcset="(.*?)"/
    .exec(link)[1]
    .split(", ")
    .map((one) => one.split(" "));
  expect(candidates.at(-1)[1]).toBe("1000w");
  for (const [address, width] of [...candidates, [`${path}?width=161`, "320w"]]) {
    const { bytes } = await visit(server, address);
    expect([`${(await lookAt(bytes)).width}w`, bytes.includes(PLACE)]).toEqual([width, false]);
  }
});

test("a picture in a link, an embedded document and a missing file", async () => {
  const { wiki, photo, htmlOf } = await scene();
  const paper = await wiki.attach("paper.pdf", `%PDF-${"x".repeat(2000)}`);
  const html = await htmlOf(
    `[<img src="attachment:${photo.id}" width="100">](https://example.com) ![](attachment:${paper.id}) ![Gone](attachment:constructor)`,
  );
  expect(html).toMatch(
    /<a href="https:\/\/example.com"[^>]*><img [^>]*width="100" height="50"><\/a>/,
  );
  expect(html).toContain('paper.pdf">paper.pdf</a> <span class="quiet size">(2 KB)</span>');
  expect(html).toContain("<s>Gone</s> (missing)");
});

test.each(['"><b onclick=x>.txt', "[a]*b*_c_`d`&amp;==e==~~f~~|$g$ 100%#?.txt", "^1"])(
  "the name %s shows as it is, and its link works",
  async (name) => {
    const { wiki, htmlOf } = await scene();
    const file = await wiki.attach(name, "text");
    const path = publicFilePath(wiki.wiki.slug, file);
    expect(await htmlOf(file.markdown)).toContain(`<a href="${path}">${escapeHtml(name)}</a>`);
    expect(await visit(server, path)).toMatchObject({ status: 200, text: "text" });
  },
);
