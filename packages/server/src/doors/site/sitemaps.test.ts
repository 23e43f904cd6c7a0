import { expect, test } from "vitest";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki } from "../../testing/test-wiki";

const server = await serverForFile();

async function read(path) {
  const response = await fetch(server.url + path);
  return { status: response.status, text: await response.text() };
}

test("there is an index of sitemaps, and robots.txt names it, only while a wiki is public", async () => {
  await createTestWiki(server);
  expect((await read("/sitemap.xml")).status).toBe(404);
  expect((await read("/robots.txt")).text).toMatch(/^User-agent: \*\n(Disallow: \S+\n)+$/);

  await createTestWiki(server, { slug: "open", visibility: "public" });
  expect((await read("/sitemap.xml")).text).toContain(`<loc>${server.url}/w/open/sitemap.xml<`);
  expect((await read("/robots.txt")).text).toContain(`\nSitemap: ${server.url}/sitemap.xml\n`);
});
