import { gunzipSync } from "node:zlib";
import { publicPagePath } from "@aiwiki/protocol/addresses";
import { expect, test } from "vitest";
import { visit } from "../../testing/public-site";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki } from "../../testing/test-wiki";
import { PUBLIC_SEARCHES } from "../../features/publishing/searching";

const server = await serverForFile();

function publicWiki(settings) {
  return createTestWiki(server, { visibility: "public", ...settings });
}

async function open(wiki, id, headers) {
  return visit(server, publicPagePath(wiki.wiki.slug, await wiki.read(id)), headers);
}

function jsonLd(html) {
  return JSON.parse(/<script type="application\/ld\+json">(.*?)<\/script>/s.exec(html)[1]);
}

test("acceptance check 9: public page", async () => {
  const wiki = await publicWiki({ slug: "handbook" });
  const id = await wiki.add("Retention policy", { body_md: "Keep backups for **90 days**." });
  const path = `/w/handbook/${id}-retention-policy`;

  const { status, text } = await visit(server, path);
  expect(status).toBe(200);
  expect(text).toContain("<p>Keep backups for <strong>90 days</strong>.</p>");
  expect(text).toContain('<meta property="og:title" content="Retention policy"/>');
  expect(text).toContain(`<link rel="canonical" href="${server.url}${path}"/>`);
  expect(text).toContain('<meta name="description" content="Keep backups for 90 days."/>');
  expect(text).not.toContain("noindex");
  expect(jsonLd(text)).toMatchObject({ "@type": "Article", headline: "Retention policy" });

  const sitemap = `${server.url}/w/handbook/sitemap.xml`;
  expect((await visit(server, "/sitemap.xml")).text).toContain(`<loc>${sitemap}</loc>`);
  expect((await visit(server, "/w/handbook/sitemap.xml")).text).toContain(
    `<loc>${server.url}${path}</loc>`,
  );
  expect((await visit(server, "/robots.txt")).text).toContain(`Sitemap: ${server.url}/sitemap.xml`);
});

test("shows the path, sections in order, links and backlinks, and no member's name", async () => {
  const wiki = await publicWiki();
  const guide = await wiki.add("Guide");
  const a = await wiki.add("Alpha", { parent_id: guide });
  const c = await wiki.add("Gamma", { parent_id: guide });
  const b = await wiki.add("Beta", { parent_id: guide, after_id: a });
  const secret = await (await createTestWiki(server)).add("Secret plan");
  const source = await wiki.add("Source", {
    body_md: `[[node:${guide}]], [[node:${b}|the second]] and [[node:${secret}]]`,
  });

  const { text } = await open(wiki, guide);
  expect([...text.matchAll(/<section id="([^"]+)"/g)].map(([, id]) => id)).toEqual([a, b, c]);
  expect(text).toMatch(/<nav.*Field Notes<\/a>.*<\/nav>/);
  expect(text).toMatch(new RegExp(`Linked from.*${source}-source">Source</a>`));
  expect(text).not.toContain(wiki.owner.user.display_name);

  const links = (await open(wiki, source)).text;
  expect(links).toContain(`${guide}-guide">Guide</a>`);
  expect(links).toContain(`${b}-beta">the second</a>`);
  expect(links).toContain("<s>missing</s>");
  expect(links).not.toContain("Secret plan");
});

test("users' text stays text in HTML, attributes, JSON-LD, XML and results", async () => {
  const title = `</script><script>alert("t")</script> & <!--`;
  const wiki = await publicWiki({ title: `"><img src=x onerror=alert(1)>` });
  const id = await wiki.add(title, {
    body_md: [
      "<script>alert(1)</script> [x](javascript:alert(1)) [[node:00000000|<b>]]",
      '![" onload="x](https://example.com/a.png)',
      '```"><i>\n<u>\n```',
      "| a |\n|--:|\n| <b> |",
    ].join("\n\n"),
  });
  const base = `/w/${wiki.wiki.slug}`;
  const page = await open(wiki, id);
  const results = await visit(server, `${base}/search?q=${encodeURIComponent("<script>alert")}`);

  expect(jsonLd(page.text).headline).toBe(title);
  expect(results.text).toContain("<mark>script</mark>");
  for (const { text, headers } of [page, results, await open(wiki, wiki.rootId)]) {
    expect(text).not.toMatch(/<script>|<img src=x|<[biu]>|href="javascript|" onload="| style="/);
    expect(headers["content-security-policy"]).toMatch(/^default-src 'none'; style-src 'self';/);
  }
  expect((await visit(server, `${base}/sitemap.xml`)).text).not.toMatch(/<script|&(?!amp;)/);
});

test.each([
  ["es-MX,es;q=0.9,en;q=0.5", "es", "Buscar", "Esta página está vacía."],
  ["fr,pt-PT;q=0.8,en;q=0.5", "pt-BR", "Buscar", "Esta página está vazia."],
  ["de", "en", "Search", "This page is empty."],
])("labels follow Accept-Language: %s", async (accepted, language, search, empty) => {
  const wiki = await publicWiki();
  await open(wiki, wiki.rootId);
  const { text, headers } = await open(wiki, wiki.rootId, { "Accept-Language": accepted });
  expect(text).toContain(`<html lang="${language}">`);
  expect(text).toContain(`placeholder="${search}"`);
  expect(text).toContain(empty);
  expect(headers.vary).toContain("Accept-Language");
});

test("an ETag holds until the page changes, and a 3 KB article is under 15 KB", async () => {
  const wiki = await publicWiki();
  const id = await wiki.add("Article", { body_md: "Some *words* in a paragraph.\n\n".repeat(103) });
  const unrelated = await wiki.add("Unrelated");
  const first = await open(wiki, id);
  expect(first.bytes.length).toBeLessThan(15_000);
  expect(gunzipSync((await open(wiki, id, { "Accept-Encoding": "gzip" })).bytes)).toEqual(
    first.bytes,
  );

  const known = { "If-None-Match": first.headers.etag };
  await wiki.change({ op: "append", node_id: unrelated, text: "Elsewhere." });
  expect((await open(wiki, id, known)).status).toBe(304);
  await wiki.change({ op: "append", node_id: id, text: "News." });
  expect(await open(wiki, id, known)).toMatchObject({
    status: 200,
    text: expect.stringContaining("News."),
  });
});

test("one request's Host never reaches another reader", async () => {
  const wiki = await publicWiki();
  const paths = [
    publicPagePath(wiki.wiki.slug, await wiki.read(wiki.rootId)),
    `/w/${wiki.wiki.slug}/sitemap.xml`,
    "/sitemap.xml",
    "/robots.txt",
  ];
  for (const path of paths) {
    expect((await visit(server, path, { Host: "other.example" })).text).toContain("other.example");
    expect((await visit(server, path)).text).not.toContain("other.example");
  }
});

test("plain links reach every subpage and backlink of a large page, once", async () => {
  const wiki = await publicWiki();
  const hub = await wiki.add("Hub");
  const { nodes } = await wiki.change(
    ...Array.from({ length: 130 }, (_, n) => ({
      op: "add",
      parent_id: hub,
      title: `Note ${n}`,
      body_md: `[[node:${hub}]]`,
    })),
  );
  async function follow(more, item) {
    const found = [];
    for (let { text } = await open(wiki, hub); ;) {
      found.push(...item(text));
      const next = more.exec(text)?.[1];
      if (!next) return found;
      ({ text } = await visit(server, next));
    }
  }
  const ids = nodes.map(({ id }) => id);
  const sections = await follow(/"more" href="([^"]+\?after=\w+)"/, (html) =>
    html.match(/(?<=<li id=")[^"]+/g),
  );
  expect(sections).toEqual(ids);
  const backlinks = await follow(/"more" href="([^"]+\?links=[\w-]+)/, (html) =>
    html.split("<aside")[1].match(/[\w-]{36}(?=-note)/g),
  );
  expect(backlinks.sort()).toEqual(ids.sort());
});

test("a link to further sections that are no longer there leads to the page's start", async () => {
  const wiki = await publicWiki();
  const page = await wiki.add("Page", { body_md: "Its own text." });
  const section = await wiki.add("Section", { parent_id: page });
  const further = `${publicPagePath(wiki.wiki.slug, await wiki.read(page))}?after=${section.slice(0, 8)}`;
  const toStart = { status: 301, headers: { location: `/w/${wiki.wiki.slug}/${page}` } };

  expect(await visit(server, further)).toMatchObject(toStart);
  await wiki.change({ op: "delete", node_id: section, expected_version: 1 });
  expect(await visit(server, further)).toMatchObject(toStart);
});

test("serves its stylesheet and fonts itself, to be kept for ever", async () => {
  const wiki = await publicWiki();
  const [, stylesheet] = /rel="stylesheet" href="([^"]+)"/.exec(
    (await open(wiki, wiki.rootId)).text,
  );
  const css = await visit(server, stylesheet);
  expect(css.headers["cache-control"]).toContain("immutable");
  const fonts = css.text.match(/(?<=url\()(?!"data:)[^)]+/g);
  expect(fonts).toHaveLength(4);
  for (const font of fonts) expect((await visit(server, font)).text).toMatch(/^wOF2/);
});

test("search finds pages, explains a bad query, and is rate-limited", async () => {
  const wiki = await publicWiki();
  const id = await wiki.add("Retention policy");
  const search = (query) => visit(server, `/w/${wiki.wiki.slug}/search?${query}`);

  const { text } = await search("q=retention");
  expect(text).toContain(`${id}-retention-policy`);
  expect(text).toContain('<meta name="robots" content="noindex"/>');
  for (const bad of ["q=a", "q=%00%00"]) {
    expect(await search(bad)).toMatchObject({
      status: 400,
      text: expect.stringContaining("2 to 200"),
    });
  }
  const replies = await Promise.all(
    Array.from({ length: PUBLIC_SEARCHES.attempts }, () => search("q=policy")),
  );
  expect(replies.find(({ status }) => status === 429)?.headers["retry-after"]).toMatch(/^\d+$/);
});
