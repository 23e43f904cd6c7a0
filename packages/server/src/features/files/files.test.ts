import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { request as httpRequest } from "node:http";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { LIMITS } from "@aiwiki/protocol/limits";
import { parse } from "content-disposition";
import { sql } from "kysely";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { POOL_CONNECTIONS, rowsOf } from "../../database/connect";
import { lookAt, PLACE, pngClaiming, samplePhoto } from "../../testing/sample-pictures";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki, signUpPerson } from "../../testing/test-wiki";
import { CHUNK_BYTES } from "./chunks";

const MB = 1024 * 1024;
import { measurePicture } from "./pictures";

const server = await serverForFile();
const tight = await serverForFile({ fileBytesPerWiki: 1000 });
const owner = await signUpPerson(server);
const headers = { Authorization: `Bearer ${owner.token}` };

const newWiki = () => createTestWiki(server, {}, owner);
const filesUrl = (wiki) => `${server.url}/api/wikis/${wiki.id}/files`;
const call = (wiki, name, input) =>
  wiki.owner.client.call(endpoints[name], { wiki_id: wiki.id, ...input });
const get = (wiki, path, more) =>
  fetch(`${filesUrl(wiki)}/${path}`, { headers: { ...headers, ...more } });
const bytesOf = async (response) => Buffer.from(await (await response).arrayBuffer());

async function stored({ id }, { db } = server) {
  const count = (table) => sql`(select count(*) from ${sql.table(table)} where wiki_id = ${id})`;
  const [counts] = await rowsOf(
    db,
    sql`select ${count("files")} as files, ${count("file_chunks")} as chunks, ${count("file_previews")} as previews`,
  );
  return counts;
}
const NOTHING = { files: 0, chunks: 0, previews: 0 };

function startUpload(wiki, more = {}) {
  const request = httpRequest(`${filesUrl(wiki)}?name=slow.bin`, {
    method: "POST",
    headers: { ...headers, ...more },
  });
  request.on("error", () => {}).flushHeaders();
  const status = new Promise((resolve) =>
    request.on("response", ({ statusCode }) => resolve(statusCode)),
  );
  return { request, status: status.finally(() => request.destroy()) };
}

describe("storing", () => {
  test("a file comes back whole, and by ranges across its chunks", async () => {
    const wiki = await newWiki();
    const content = randomBytes(2 * CHUNK_BYTES + 5);
    const { id, ...rest } = await wiki.attach("data.bin", content);
    expect(rest).toMatchObject({ size: content.length, markdown: `[data.bin](attachment:${id})` });
    expect((await bytesOf(get(wiki, id))).equals(content)).toBe(true);
    for (const [range, start, end] of [
      ["0-0", 0, 1],
      [`${CHUNK_BYTES - 2}-${CHUNK_BYTES + 1}`, CHUNK_BYTES - 2, CHUNK_BYTES + 2],
      ["-7", content.length - 7, content.length],
      [`${2 * CHUNK_BYTES}-999999999`, 2 * CHUNK_BYTES, content.length],
    ]) {
      const part = await get(wiki, id, { Range: `bytes=${range}` });
      expect([part.status, part.headers.get("Content-Range"), await bytesOf(part)]).toEqual([
        206,
        `bytes ${start}-${end - 1}/${content.length}`,
        content.subarray(start, end),
      ]);
    }
    expect((await get(wiki, id, { Range: `bytes=${content.length}-` })).status).toBe(416);
    const changed = await get(wiki, id, { Range: "bytes=0-1", "If-Range": '"other"' });
    expect((await bytesOf(changed)).length).toBe(content.length);
  });

  test("a repeat gives the same file, and another name shares the content until both are erased", async () => {
    const wiki = await newWiki();
    const photo = await samplePhoto("jpeg");
    const [first, repeat, twin] = await Promise.all(
      ["a.jpg", "a.jpg", "b.jpg"].map((name) => wiki.attach(name, photo)),
    );
    expect(repeat).toEqual(first);
    await bytesOf(get(wiki, `${twin.id}?width=160`));
    expect(await stored(wiki)).toEqual({ files: 2, chunks: 2, previews: 1 });
    expect(await call(wiki, "listFiles")).toMatchObject({ total: 2, total_bytes: first.size });

    await call(wiki, "eraseFile", { file_id: first.id });
    expect((await get(wiki, `${first.id}?width=160`)).status).toBe(404);
    expect(await lookAt(await bytesOf(get(wiki, twin.id)))).toMatchObject({ width: 400 });
    await call(wiki, "eraseFile", { file_id: twin.id });
    expect(await stored(wiki)).toEqual(NOTHING);
    expect(await call(wiki, "listFiles")).toMatchObject({ files: [], total_bytes: 0 });
    const { revision, erased_revision } = await call(wiki, "readWiki");
    expect(erased_revision).toBe(revision);
  });

  test("a request_id can be repeated, but not used for another file", async () => {
    const { id: wiki_id } = await newWiki();
    const send = (text) =>
      owner.client.upload({ wiki_id, name: "a.txt", request_id: "one" }, new Blob([text]));
    expect(await send("first")).toEqual(await send("first"));
    await expect(send("second")).rejects.toMatchObject({ code: "request_id_reused" });
  });

  test("a file belongs to one wiki, and goes with it", async () => {
    const [wiki, other] = [await newWiki(), await newWiki()];
    const photo = await samplePhoto("png");
    const [{ id }, kept] = [await wiki.attach("a.png", photo), await other.attach("a.png", photo)];
    await bytesOf(get(wiki, `${id}?width=160`));
    expect((await get(other, id)).status).toBe(404);
    expect(await call(other, "readFileDetails", { ids: [id, "\0"] })).toEqual({ files: {} });
    await call(wiki, "deleteWiki", { slug: wiki.wiki.slug });
    expect(await stored(wiki)).toEqual(NOTHING);
    expect((await bytesOf(get(other, kept.id))).length).toBe(kept.size);
  });

  test("the list goes on in pages, newest first", async () => {
    const wiki = await newWiki();
    for (let count = 0; count <= 100; count += 1) await wiki.attach(`${count}.txt`, "same");
    const { files, next_cursor: cursor } = await call(wiki, "listFiles");
    expect([files.length, files[0].name]).toEqual([100, "100.txt"]);
    expect(await call(wiki, "listFiles", { cursor })).toMatchObject({
      files: [{ name: "0.txt" }],
      next_cursor: null,
    });
  });

  test("clients that stall, sending or reading, hold no connection", async () => {
    const wiki = await newWiki();
    const { id } = await wiki.attach("large.bin", Buffer.alloc(12 * MB));
    const stalled = [];
    for (let count = 0; count <= POOL_CONNECTIONS; count += 1) {
      const { request } = startUpload(wiki);
      request.write(Buffer.alloc(2 * CHUNK_BYTES));
      const download = httpRequest(`${filesUrl(wiki)}/${id}`, { headers }).end();
      await once(download, "response");
      stalled.push(request, download);
    }
    await wiki.add("Still served");
    expect(await wiki.attach("small.txt", "hello")).toMatchObject({ size: 5 });
    for (const request of stalled) request.destroy();
  });

  test("a download whose file is erased breaks off, and does not end as if whole", async () => {
    const wiki = await newWiki();
    const { id } = await wiki.attach("large.bin", Buffer.alloc(LIMITS.fileBytes));
    const response = await get(wiki, id);
    await call(wiki, "eraseFile", { file_id: id });
    await expect(response.arrayBuffer()).rejects.toThrow("terminated");
  });
});

describe("pictures", () => {
  test.each(["jpeg", "png", "webp", "avif"])(
    "a %s photo is upright and has no location, in any size",
    async (format) => {
      const wiki = await newWiki();
      const file = await wiki.attach("photo", await samplePhoto(format));
      expect(file).toMatchObject({ type: `image/${format}`, width: 400, height: 600 });
      for (const [query, width] of [
        ["", 400],
        ["?width=160", 160],
        ["?width=160", 160],
        ["?width=100", 100],
        ["?width=2160", 400],
      ]) {
        const bytes = await bytesOf(get(wiki, file.id + query));
        expect(bytes.includes(PLACE)).toBe(false);
        expect(await lookAt(bytes)).toEqual({ width, height: width * 1.5, isUpright: true });
      }
    },
  );

  test("a smaller copy stays transparent, and an animation stays whole", async () => {
    const wiki = await newWiki();
    const frame = (background) =>
      sharp({ create: { width: 400, height: 40, channels: 4, background } })
        .png()
        .toBuffer();
    const clear = await wiki.attach("clear.png", await frame("transparent"));
    expect(await sharp(await bytesOf(get(wiki, `${clear.id}?width=160`))).metadata()).toMatchObject(
      { width: 160, hasAlpha: true },
    );
    const gif = await sharp([await frame("red"), await frame("blue")], { join: { animated: true } })
      .gif()
      .toBuffer();
    const moving = await wiki.attach("moving.gif", gif);
    expect(moving).toMatchObject({ width: 400, height: 40 });
    expect(await bytesOf(get(wiki, `${moving.id}?width=160`))).toEqual(gif);
  });

  test.each([
    [
      '<?xml version="1.0"?>\n<!DOCTYPE svg>\n<!-- <svg> -->\n<svg width="30pt" height="15pt">',
      40,
      20,
    ],
    ['\uFEFF<svg stroke-width="2" viewBox="0,0 300.00 100.00">', 300, 100],
    ["<svg width='100%' height='50' viewBox='0 0 2 1'>", 100, 50],
    ['<svg width="1e99" height="9999999999">', null, null],
  ])("the SVG %j measures %s by %s", async (start, width, height) => {
    const file = await (await newWiki()).attach("drawing", `${start}</svg>`);
    expect(file).toMatchObject({ type: "image/svg+xml", width, height });
  });

  test("an SVG gets the namespace that it needs to be drawn, once", async () => {
    const wiki = await newWiki();
    const { id } = await wiki.attach("a.svg", '<!-- é --><svg width="9"></svg>');
    const served = await (await get(wiki, id)).text();
    expect(served).toBe('<!-- é --><svg xmlns="http://www.w3.org/2000/svg" width="9"></svg>');
    expect((await wiki.attach("a.svg", served)).id).toBe(id);
  });

  test.each([
    [8000, 6000, true],
    [65_500, 3800, false],
  ])(
    "a picture of %i by %i is scaled only if that takes bounded memory",
    async (width, height, is_scalable) => {
      expect(await measurePicture(await pngClaiming(width, height))).toEqual({
        width,
        height,
        is_scalable,
      });
    },
  );
});

describe("bad input", () => {
  test.each([
    ["page.png", "<!doctype html><script>alert(1)</script>", "text/plain"],
    ["feed.xml", '<html xmlns="http://www.w3.org/1999/xhtml"><script/></html>', "text/plain"],
    ["cars.bmp", "BMW and others", "text/plain"],
    ["logo.txt", "<svg><script>alert(1)</script></svg>", "image/svg+xml"],
    ["wide.csv", Buffer.from("\uFEFFa,b", "utf16le"), "application/octet-stream"],
    ["paper.jpg", "%PDF-1.4\n", "application/pdf"],
    ["app.js", Buffer.from([7, 0xff, 0, 7]), "application/octet-stream"],
  ])("%s has the type of its content, and can run no script", async (name, content, type) => {
    const wiki = await newWiki();
    const file = await wiki.attach(name, content);
    expect(file.type).toBe(type);
    expect(Object.fromEntries((await get(wiki, `${file.id}?width=160`)).headers)).toMatchObject({
      "content-type": expect.stringContaining(type),
      "content-disposition": expect.stringMatching(/^attachment/),
      "content-security-policy": expect.stringMatching(/^sandbox; default-src 'none'/),
      "x-content-type-options": "nosniff",
    });
  });

  test.each([
    ["../../etc/notes.txt", "notes.txt"],
    ["C:\\Users\\me\\notes.txt", "notes.txt"],
    ['a"; filename="b.exe\r\nX-Added: 1', 'a"; filename="b.exeX-Added: 1'],
    ["photo\u202Egpj.exe", "photogpj.exe"],
    ["re\u0301sume\u0301 备份 🌱.txt", "résumé 备份 🌱.txt"],
  ])("the name %j is kept as %j", async (given, name) => {
    const wiki = await newWiki();
    const file = await wiki.attach(given, "text");
    const { parameters } = parse((await get(wiki, file.id)).headers.get("Content-Disposition"));
    expect([file.name, parameters.filename]).toEqual([name, name]);
  });

  test.each([
    ["..", () => "text", "name: must be"],
    ["n".repeat(256), () => "text", "name: must be"],
    ["empty.txt", () => "", "is empty"],
    ["vast.png", () => pngClaiming(32_000, 32_000), "32000 by 32000 pixels"],
    ["thin.png", () => pngClaiming(900_000, 2), "900000 by 2 pixels"],
    ["cut.jpg", async () => (await samplePhoto("jpeg")).subarray(0, 90), "damaged"],
  ])("%.20s is refused", async (name, content, reason) => {
    const wiki = await newWiki();
    await expect(wiki.attach(name, await content())).rejects.toMatchObject({
      code: "invalid_input",
      message: expect.stringContaining(reason),
    });
    expect(await stored(wiki)).toEqual(NOTHING);
  });

  test("a form is refused, since its wrapping would be stored as the file", async () => {
    const body = new FormData();
    body.set("file", new Blob(["text"]));
    const response = await fetch(`${filesUrl(await newWiki())}?name=a`, {
      method: "POST",
      headers,
      body,
    });
    expect([response.status, await response.text()]).toEqual([
      400,
      expect.stringContaining("--data-binary"),
    ]);
  });

  test("too large a file is refused before it is sent, or as soon as it shows", async () => {
    const wiki = await newWiki();
    expect(await startUpload(wiki, { "Content-Length": LIMITS.fileBytes + 1 }).status).toBe(413);
    const { request, status } = startUpload(wiki);
    request.write(Buffer.alloc(LIMITS.fileBytes + 1));
    expect(await status).toBe(413);
    await expect(wiki.attach("a", Buffer.alloc(26 * MB))).rejects.toThrow("at most 25 MB");
    expect(await stored(wiki)).toEqual(NOTHING);
  });

  test("an upload that is cut off, or outlasts its sender's access, stores nothing", async () => {
    const wiki = await newWiki();
    const connection = await wiki.createToken();
    const cut = [startUpload(wiki), startUpload(wiki, { "Content-Length": MB })];
    const late = startUpload(wiki, { Authorization: `Bearer ${connection.token}` });
    for (const { request } of [...cut, late])
      await new Promise((resolve) => request.write(randomBytes(3 * CHUNK_BYTES), resolve));
    await call(wiki, "revokeConnection", { connection_id: connection.id });
    for (const { request } of cut) request.destroy();
    late.request.end();
    expect(await late.status).toBe(401);
    expect(await stored(wiki)).toEqual(NOTHING);
  });

  test("the wiki's limit holds for uploads at once, and still lets a repeat through", async () => {
    const wiki = await createTestWiki(tight);
    const names = ["a", "b", "c"];
    const results = await Promise.allSettled(
      names.map((name) => wiki.attach(name, name.repeat(600))),
    );
    const refusals = results.flatMap(({ reason }) => reason ?? []);
    expect(refusals).toMatchObject([{ code: "limit_exceeded" }, { code: "limit_exceeded" }]);
    const { value: file } = results.find(({ value }) => value);
    expect(await wiki.attach(file.name, file.name.repeat(600))).toEqual(file);
    expect(await stored(wiki, tight)).toEqual({ files: 1, chunks: 1, previews: 0 });
    await call(wiki, "eraseFile", { file_id: file.id });
    expect(await wiki.attach("d", "d".repeat(1000))).toMatchObject({ size: 1000 });
  });
});
