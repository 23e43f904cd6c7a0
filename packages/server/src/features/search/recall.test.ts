import { sql } from "kysely";
import { describe, expect, test } from "vitest";
import { searchIn, titlesFound } from "../../testing/search-in";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki, signUpPerson } from "../../testing/test-wiki";
import { searchWiki } from "./search";

const server = await serverForFile();
const owner = await signUpPerson(server);

describe("a period", async () => {
  const wiki = await createTestWiki(server, {}, owner);
  async function on(time: string, operation) {
    const { revision, nodes } = await wiki.change(operation);
    for (const table of ["changes", "node_versions"]) {
      await sql`update ${sql.table(table)} set created_at = ${`2020-03-${time}Z`}
        where wiki_id = ${wiki.id} and revision = ${revision}`.execute(server.db);
    }
    return nodes[0].id;
  }
  const log = await on("01T09:00", { op: "add", title: "Log", body_md: "The boiler is old." });
  const manual = await on("01T10:00", { op: "add", title: "Manual", body_md: "A boiler manual." });
  const house = await on("01T11:00", { op: "add", title: "House", body_md: "It has a boiler." });
  await on("09T00:00", {
    op: "add",
    title: "Quote",
    body_md: "A boiler is 900.",
    parent_id: house,
  });
  await on("10T09:00", { op: "move", node_id: manual, expected_version: 1, parent_id: house });
  await on("11T09:00", { op: "append", node_id: house, text: "The roof is new." });
  const gone = await on("12T09:00", { op: "add", title: "Gone", body_md: "boiler" });
  await on("15T23:59:59.9995", { op: "append", node_id: log, text: "- [ ] Mend the boiler" });
  await on("16T00:00", { op: "add", title: "Later", body_md: "boiler" });
  await wiki.change({ op: "append", node_id: log, text: "The boiler works." });
  await wiki.change({ op: "delete", node_id: gone, expected_version: 1 });
  const week = { since: "2020-03-09", until: "2020-03-15" };

  test("lists what was written in it, newest first, whatever was written since", async () => {
    const { results, total } = await searchIn(wiki, undefined, week);
    expect(
      results.map((hit) => [hit.title, hit.written_at.slice(0, 10), hit.snippet.text]),
    ).toEqual([
      ["Log", "2020-03-15", "[ ] Mend the boiler"],
      ["House", "2020-03-11", "The roof is new."],
      ["Quote", "2020-03-09", "A boiler is 900."],
    ]);
    expect(total).toBe(3);
  });

  test("narrows a query, and says where the match is from another time", async () => {
    const reply = await (await wiki.connectAgent()).call("search", { query: "boiler", ...week });
    expect(reply.match(/ v\d\]/g)).toHaveLength(3);
    expect(reply).toContain("(2020-03-15)\n[ ] Mend the boiler");
    expect(reply).toContain("(2020-03-11; text below is not from then)\nIt has a boiler.");
  });

  test("may have one end, and joins the other filters", async () => {
    expect(await titlesFound(wiki, undefined, { until: "2020-03-01T10:00" })).toEqual([
      "Manual",
      "Log",
    ]);
    expect((await titlesFound(wiki, "boiler", { since: "2020-03-16" })).sort()).toEqual([
      "Later",
      "Log",
    ]);
    expect(await titlesFound(wiki, undefined, { ...week, under_id: house })).toEqual([
      "House",
      "Quote",
    ]);
    expect(await titlesFound(wiki, undefined, { ...week, open_tasks: true })).toEqual(["Log"]);
  });

  test.each([
    {},
    { open_tasks: false },
    { since: "last week" },
    { since: week.until, until: week.since },
  ])("%j is no search", async (options) => {
    await expect(searchIn(wiki, undefined, options)).rejects.toMatchObject({ status: 400 });
  });

  test("is history, and so not for visitors", async () => {
    const search = searchWiki(server.db, { role: "visitor", wiki }, { ...week, limit: 5 });
    await expect(search).rejects.toMatchObject({ code: "forbidden" });
  });
});

describe("open tasks", () => {
  test("are the unticked items that a reader sees, until they are ticked", async () => {
    const wiki = await createTestWiki(server, {}, owner);
    const kim = await wiki.add("Kim", { body_md: "- [x] Get a passport" });
    const hidden = "```\n- [ ] In code\n```\n\n<!--\n- [ ] In a comment\n-->\n\n[ ] No item\n\n";
    await wiki.add("Syntax", { body_md: hidden });
    const items = `- [x] Buy milk\n  - [ ] Pay [[node:${kim}]]\n\n> 1. [ ] Renew **passport**`;
    const node_id = await wiki.add("Trip", { body_md: hidden + items });

    expect((await searchIn(wiki, undefined, { open_tasks: true })).results).toMatchObject([
      { title: "Trip", open_tasks: ["Pay Kim", "Renew passport"] },
    ]);
    const agent = await wiki.connectAgent();
    expect(await agent.call("search", { query: "passport", open_tasks: true })).toMatch(
      /^Trip .*\n- \[ \] Renew passport\n- \[ \] Pay Kim$/,
    );

    await wiki.change({ op: "rewrite", node_id, expected_version: 1, body_md: "- [x] Pay" });
    expect(await titlesFound(wiki, undefined, { open_tasks: true })).toEqual([]);
  });

  test("that a reply has no room for are counted", async () => {
    const agent = await (await createTestWiki(server, {}, owner)).connectAgent();
    await agent.add("Backlog", { body_md: "- [ ] Water the plants\n".repeat(2000) });
    const reply = await agent.call("search", { open_tasks: true });
    const [, hidden] = /^(\d+) more open tasks/m.exec(reply);
    expect(reply.match(/^- \[ \]/gm).length + Number(hidden)).toBe(2000);
  });
});

describe("pages", async () => {
  const wiki = await createTestWiki(server, {}, owner);
  const sections = Array.from({ length: 66 }, (_, at) => {
    return `# ${at < 7 ? "Acme Corp" : "Note"} ${at}\n- [ ] Call Acme Corp${" again".repeat(at % 9)}`;
  });
  const under_id = await wiki.add("Calls", { body_md: sections.join("\n"), split_headings: true });

  test.each([
    ['"acme corp"', { limit: 50 }],
    ["acme corp", { limit: 5 }],
    ["acme", { limit: 11, under_id }],
    ["acme zeppelin", { limit: 20 }],
    ['"corp acme"', { limit: 20 }],
    [undefined, { limit: 33, open_tasks: true }],
    [undefined, { limit: 20, open_tasks: true, since: "2020-01-01" }],
  ])("of %s with %j give each of 66 nodes once", async (query, options) => {
    const ids = [];
    let cursor;
    do {
      const page = await searchIn(wiki, query, { ...options, cursor });
      expect(page).toMatchObject({ total: 66, total_is_estimate: false });
      expect(page.results).not.toEqual([]);
      ids.push(...page.results.map(({ id }) => id));
      cursor = page.next_cursor;
    } while (cursor !== null);
    expect([ids.length, new Set(ids).size]).toEqual([66, 66]);
  });

  test("end in a count and a cursor, after which the limit may change", async () => {
    const agent = await wiki.connectAgent();
    const first = await agent.call("search", { query: "acme", limit: 16 });
    const [, cursor] = /\n66 hits\. More: call again with cursor "(.+)"\.$/.exec(first);
    const rest = await agent.call("search", { query: "acme", limit: 50, cursor });
    expect(new Set((first + rest).match(/\[\w{8} v1\]/g)).size).toBe(66);
    expect(rest).not.toContain("cursor");
  });

  test.each(["x", "5", "5-0", "5-51"])("refuse the cursor %s", async (cursor) => {
    await expect(searchIn(wiki, "acme", { cursor })).rejects.toMatchObject({
      code: "invalid_cursor",
    });
  });

  test("of thousands of titles have an estimate at first, and then the count", async () => {
    const large = await createTestWiki(server, {}, owner);
    const body_md = "# Heron\n".repeat(1800);
    for (const title of ["One", "Two"]) await large.add(title, { body_md, split_headings: true });
    const { total, total_is_estimate, next_cursor: cursor } = await searchIn(large, "heron");
    expect(total_is_estimate).toBe(true);
    expect(Math.abs(total - 3600)).toBeLessThan(1800);
    expect(await searchIn(large, "heron", { cursor })).toMatchObject({
      total: 3600,
      total_is_estimate: false,
    });
  });
});

test("in a period, what was noted then comes first, and older text is never passed off as new", async () => {
  const wiki = await createTestWiki(server);
  const old = [];
  for (const title of ["House", "Cellar"])
    old.push(await wiki.add(title, { body_md: "boiler boiler\n\n- [ ] Old task" }));
  const long = await wiki.add("Manual", { body_md: "# Heating\n\nThe boiler" });
  const since = new Date(Date.parse((await wiki.read(long)).updated_at) + 1).toISOString();
  await wiki.change(
    { op: "append", node_id: old[0], text: "The roof" },
    { op: "append", node_id: old[1], text: "- [ ] New task" },
    { op: "split", node_id: long, expected_version: 1 },
    {
      op: "add",
      title: "Diary",
      body_md: "We found that the boiler must be replaced before winter.",
    },
  );
  const agent = await wiki.connectAgent();
  expect(await agent.call("search", { query: "boiler", since, limit: 1 })).toMatch(
    /^Diary[^]*\n3 hits/,
  );
  const tasks = await agent.call("search", { open_tasks: true, since });
  expect(tasks.match(/.{5}\n- \[ ] .*/g).sort()).toEqual([
    expect.stringMatching(/\d\)\n- \[ ] New task/),
    "then)\n- [ ] Old task",
  ]);
});
