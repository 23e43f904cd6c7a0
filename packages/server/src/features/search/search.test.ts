import { highlightsOf } from "@aiwiki/protocol/matching/hits";
import { describe, expect, test } from "vitest";
import { searchIn, titlesFound } from "../../testing/search-in";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki, signUpPerson } from "../../testing/test-wiki";

const server = await serverForFile();
const owner = await signUpPerson(server);

async function wikiWith(bodies: Record<string, string>) {
  const wiki = await createTestWiki(server, {}, owner);
  await wiki.change(
    ...Object.entries(bodies).map(([title, body_md]) => ({ op: "add" as const, title, body_md })),
  );
  return wiki;
}

describe("text is found however it is written", async () => {
  const cases = [
    ["Falar com João amanhã", "joao", ["João"]],
    ["Falar com Simão amanhã".normalize("NFD"), "simão", ["Simão".normalize("NFD")]],
    ["As configurações", "configuracao", ["configurações"]],
    ["Duas reuniões", "reunião", ["reuniões"]],
    ["Os perfis", "perfil", ["perfis"]],
    ["Um papel", "papéis", ["papel"]],
    ["Las migraciones", "migracion", ["migraciones"]],
    ["Una validación", "validar", ["validación"]],
    ["Company policies", "policy", ["policies"]],
    ["We deployed it", "deploying", ["deployed"]],
    ["Ana bought a kayak", "buy kayak", ["bought", "kayak"]],
    ["In `src/auth/session.ts`", "session.ts", ["session", "ts"]],
    ["Ticket OPS-4412", "4412", ["4412"]],
    ["Call `refreshAccessToken`", "access token", ["AccessToken"]],
    ["Call `refreshAccessToken`", "accessToken", ["AccessToken"]],
    ["Call `refreshAccessToken`", "REFRESHACCESSTOKEN", ["refreshAccessToken"]],
    ["Set `max_retry_count`", "maxRetryCount", ["max", "retry", "count"]],
    ["Never run `git push -f` here", "git push -f", ["git", "push", "f"]],
    ["Wrap in <Suspense>", "suspense", ["Suspense"]],
    ["Ask IT", "IT", ["IT"]],
    ["Tickets for The Who", "the who", ["The", "Who"]],
    ["Written in C++", "c++", ["C++"]],
    ["Written in C#", "c#", ["C#"]],
    ["我们的备份策略很简单", "备份", ["备份"]],
    ["我们的备份策略很简单", "备份策略", ["备份策略"]],
    ["毎晩ﾊﾞｯｸｱｯﾌﾟを取る", "バックアップ", ["ﾊﾞｯｸｱｯﾌﾟ"]],
    ["매일 백업을 한다".normalize("NFD"), "백업", ["백업".normalize("NFD")]],
    ["ฉันไปที่ตลาด", "ที่", ["ที่"]],
    ["ฉันไปที่ตลาด", "ที่ตลาด", ["ที่ตลาด"]],
    ["यह ज़रूरी है", "जरूरी", ["ज़रूरी"]],
    ["كَتَبَ", "كتب", ["كَتَبَ"]],
    ["Hauptstraße 5", "hauptstrasse", ["Hauptstraße"]],
    ["Резервная копия", "КОПИЯ", ["копия"]],
    ["⚠️ Fragile", "⚠️", ["⚠"]],
    ["un**believ**able", "unbelievable", ["unbelievable"]],
    ["| Cell |\n| - |\n| [Handbook](https://example.com/x) |", "handbook", ["Handbook"]],
  ] as const;
  const texts = [...new Set(cases.map(([text]) => text))];
  const wiki = await wikiWith(Object.fromEntries(texts.map((text, at) => [`N${at}`, text])));

  test.each(cases)("%s by %s", async (text, query, highlighted) => {
    const { results, corrections } = await searchIn(wiki, query);
    expect(results[0]).toMatchObject({ title: `N${texts.indexOf(text)}`, partial: false });
    expect(highlightsOf(results[0])).toEqual(highlighted);
    expect(corrections).toEqual([]);
  });

  test.each(["C++ (draft", "a & | !", "''", '"session', "\\\\", "x:* <-> y", "--", '""', "%_"])(
    "%s is text, not syntax",
    async (query) => {
      await expect(searchIn(wiki, query)).resolves.toHaveProperty("results");
    },
  );
});

test.each([
  ["バス", "パス"],
  ["काम", "कम"],
  ["ข้าว", "ขาว"],
])("%s is not %s", async (one, other) => {
  const wiki = await wikiWith({ One: one, Other: other });
  for (const [query, title] of [
    [one, "One"],
    [other, "Other"],
  ]) {
    const { results } = await searchIn(wiki, query);
    expect(results.filter(({ partial }) => !partial)).toMatchObject([{ title }]);
  }
});

test("a code that no node holds is not sought by its single letters and digits", async () => {
  const wiki = await wikiWith({
    Notes: "It's 8 to 3 for team K. See PR-42 and `by_id` in Python 2.",
  });
  for (const code of ["k8s", "S3", "EC2", "3fa9c1"]) {
    expect(await titlesFound(wiki, code)).toEqual([]);
  }
  for (const name of ["PR42", "byId", "python2"]) {
    expect((await searchIn(wiki, name)).results).toMatchObject([{ partial: false }]);
  }
});

describe("Retention policy", async () => {
  const wiki = await wikiWith({
    "Retention policy": "Logs are kept for 30 days.",
    Lunch: "What is our favourite place? It is the one that is near.",
    Configuração: "",
  });

  test("is found by the start of a word, but only of the last", async () => {
    expect((await searchIn(wiki, "retenti")).results).toMatchObject([{ match: "title" }]);
    expect((await searchIn(wiki, "retention p")).results).toMatchObject([{ match: "title" }]);
    expect((await searchIn(wiki, "re policy")).results).toMatchObject([{ partial: true }]);
  });

  test.each(["retension", "etention", "rteention", "petention", "retenshon"])(
    "is found by %s, with a note",
    async (from) => {
      expect(await searchIn(wiki, from)).toMatchObject({
        results: [{ title: "Retention policy", title_ranges: [[0, 9]] }],
        corrections: [{ from, to: "retention" }],
      });
    },
  );

  test("a correction has its accents, and a far word has none", async () => {
    expect((await searchIn(wiki, "confguracao")).corrections).toEqual([
      { from: "confguracao", to: "configuração" },
    ]);
    expect(await searchIn(wiki, "rotation")).toMatchObject({ results: [], corrections: [] });
  });

  test("is the only answer to a question, whose stop words find nothing", async () => {
    expect((await searchIn(wiki, "what is our retention period?")).results).toMatchObject([
      { title: "Retention policy", match: "body", partial: true },
    ]);
  });

  test.each(["a", " a ", "x".repeat(201)])(
    "a query of the wrong length is a 400",
    async (query) => {
      await expect(searchIn(wiki, query)).rejects.toMatchObject({
        status: 400,
        message: expect.stringContaining("2 to 200 characters"),
      });
    },
  );
});

describe("order", () => {
  test("the exact title, other titles, bodies, then partial matches", async () => {
    const wiki = await wikiWith({
      Partial: "backup ".repeat(20),
      Body: "Our plan is one backup a day.",
      "The backup plan for staging": "backup plan ".repeat(20),
      "Plan backup": "",
      "Backup plan": "",
    });
    const { results } = await searchIn(wiki, "backup plan");
    expect(results.map(({ title, match, partial }) => [title, match, partial])).toEqual([
      ["Backup plan", "title", false],
      ["Plan backup", "title", false],
      ["The backup plan for staging", "title", false],
      ["Body", "body", false],
      ["Partial", "body", true],
    ]);
  });

  test("the word itself comes before its relatives and completions", async () => {
    const wiki = await wikiWith({ A: "Planets", B: "Planning", C: "Plan", D: "Plane" });
    expect((await titlesFound(wiki, "plan")).slice(0, 2)).toEqual(["C", "B"]);
    expect(await titlesFound(wiki, "plan?")).toEqual(["C", "B"]);
  });

  test("among hundreds of matches, the best are found wherever they were written", async () => {
    const wiki = await createTestWiki(server, {}, owner);
    for (const word of ["server", "cluster", "restart"]) {
      const sections = Array.from({ length: 700 }, (_, at) => `# Note ${at}\nAbout the ${word}.`);
      await wiki.add("Notes", { body_md: sections.join("\n"), split_headings: true });
    }
    await wiki.add("Rare", { body_md: "About the zeppelin." });
    await wiki.add("Common", { body_md: "Restart the server of a cluster." });
    await wiki.add("In order", { body_md: `A cluster server. ${"Filler. ".repeat(3)}` });
    await wiki.add("Note", { body_md: "" });

    expect(await titlesFound(wiki, "note", { limit: 1 })).toEqual(["Note"]);
    expect(await titlesFound(wiki, "cluster zeppelin", { limit: 1 })).toEqual(["Rare"]);
    expect(await titlesFound(wiki, "cluster server", { limit: 1 })).toEqual(["In order"]);
    expect(await titlesFound(wiki, "restart cluster server zeppelin")).toContain("Common");
    expect(await titlesFound(wiki, "about")).toHaveLength(50);
  });
});

test.each([
  ["3.7.12", "3.12.7"],
  ["10.0.1.2", "10.2.0.1"],
  ["2027-01-06", "2027-06-01"],
  ["$12.50", "$50.12"],
  ["kim.lee@example.com", "lee.kim@example.com"],
])("%s in a long node comes before %s in a short one", async (right, wrong) => {
  const filler = "Nothing of note is in this sentence. ".repeat(30);
  const wiki = await wikiWith({ [`Use ${wrong}`]: wrong, Right: `${filler}We use ${right} now.` });
  expect((await searchIn(wiki, right)).results).toMatchObject([
    { title: "Right", partial: false },
    { partial: true },
  ]);
  expect((await titlesFound(wiki, `who decided to use ${right}?`))[0]).toBe("Right");
});

describe("parts of compound words", async () => {
  const wiki = await wikiWith({
    Subfolders: "Keep subfolders, and more subfolders.",
    Filing: `${"Nothing of note. ".repeat(30)}There is one folder.`,
    Verträge: "Die Haftpflichtversicherung zahlt das Krankenhaus.",
    Help: "Ask support.",
  });

  test("are found after whole words", async () => {
    expect(await titlesFound(wiki, "folders")).toEqual(["Filing", "Subfolders"]);
  });

  test.each([
    ["Versicherung", "Haftpflichtversicherung"],
    ["Haftpflicht kündigen", "Haftpflichtversicherung"],
    ["Haus", "Krankenhaus"],
  ])("%s finds %s", async (query, compound) => {
    expect((await searchIn(wiki, query)).results.map(highlightsOf)).toEqual([[compound]]);
  });

  test("are not any four letters that end a word", async () => {
    expect(await titlesFound(wiki, "port")).toEqual([]);
  });
});

describe("a correction", async () => {
  const wiki = await wikiWith({
    Address: "Kim has a flat in Oslo, which Kim rents for now.",
    Sketch: "At the long meeting on Monday, Kim drew a line.",
    Line: "One line, and another line.",
  });

  test("is never to a stop word", async () => {
    expect(await searchIn(wiki, "Ford")).toMatchObject({ results: [], corrections: [] });
  });

  test("does not outrank what the other words find", async () => {
    expect(await titlesFound(wiki, "where does Kim live?")).toEqual(["Address", "Sketch"]);
    expect((await searchIn(wiki, "who can live in Oslo?")).corrections).toEqual([]);
    expect(await titlesFound(wiki, "live Oslo")).toEqual(["Address", "Line", "Sketch"]);
  });
});

describe("long nodes", () => {
  const filler = `${"Nothing of note is in this sentence. ".repeat(20)}\n\n`;

  test("rank by their best passage, before those that have every word somewhere", async () => {
    const scattered = ["The plumber came.", "We will replace it.", "A boiler.", "Finally."].join(
      filler,
    );
    const wiki = await wikiWith({
      ...Object.fromEntries(["A", "B", "C"].map((title) => [title, scattered])),
      ...Object.fromEntries(Array.from({ length: 9 }, (_, at) => [`Other ${at}`, filler])),
      Meeting: `${filler.repeat(9)}The plumber will replace the boiler in May.\n\n${filler}`,
    });
    const question = "when will the plumber finally replace the boiler?";
    expect(await titlesFound(wiki, question, { limit: 2 })).toEqual([
      "Meeting",
      expect.any(String),
    ]);
  });

  test("show the passage that answers, in whole sentences", async () => {
    const answer =
      "After some talk, Dr. Lee agreed that the boiler is replaced in May. It costs 900 in all.";
    const wiki = await wikiWith({ Meeting: `The boiler is old. ${filler}${answer}\n\n${filler}` });
    const [{ snippet }] = (await searchIn(wiki, "when is the boiler replaced?")).results;
    expect(snippet.text).toBe(`…${answer}…`);
  });
});

describe("phrases", () => {
  test("match as written, or else give partial matches", async () => {
    const wiki = await wikiWith({
      Written: "Rotate the Keys, weekly.",
      Inflected: "We rotated the key.",
      Apart: "The keys rotate.",
      "Please rotate": "The keys are here.",
    });
    expect(await titlesFound(wiki, '"rotate the keys"')).toEqual(["Written"]);
    expect(await titlesFound(wiki, "“rotate the keys” here")).toEqual(["Written"]);
    const { results } = await searchIn(wiki, '"keys the rotate"');
    expect(results.map(({ partial }) => partial)).toEqual([true, true, true, true]);
  });

  test("are found late in a long body, and only where they are", async () => {
    const wiki = await wikiWith({
      Long: `${"a b c the ".repeat(9000)}over the lazy dog, then home`,
      Repetitive: `${"the cat ".repeat(300)}the end`,
    });
    const { results } = await searchIn(wiki, '"the lazy dog"');
    expect(results).toMatchObject([{ title: "Long", partial: false }]);
    expect(results[0].snippet.text).toContain("the lazy dog");
    expect((await searchIn(wiki, '"the end"')).results).toMatchObject([{ partial: false }]);
    expect((await searchIn(wiki, '"dog lazy"')).results).toMatchObject([{ partial: true }]);
  });
});

describe("snippets", () => {
  test("show the passage with the most matches", async () => {
    const filler = "Nothing of note is in this sentence. ".repeat(30);
    const wiki = await wikiWith({
      Ops: `Backups exist. ${filler}Our **backups** are kept in [Oslo](https://example.com). ${filler}`,
    });
    const [{ snippet }] = (await searchIn(wiki, "where are backups kept?")).results;
    expect(snippet.text).toMatch(/^…Our backups are kept in Oslo\. Nothing .* \w+\.?…$/);
    expect(snippet.text.length).toBeLessThan(165);
  });

  test("show which tasks are done, but boxes are no words", async () => {
    const wiki = await wikiWith({ Errands: "- [ ] Renew passport\n- [x] Buy milk" });
    const { results } = await searchIn(wiki, "x passport");
    expect(results).toMatchObject([
      { partial: true, snippet: { text: "[ ] Renew passport [x] Buy milk" } },
    ]);
  });

  test("are the text that a reader sees", async () => {
    const wiki = await createTestWiki(server, {}, owner);
    const target = await wiki.add("Ada");
    const body_md = `Owner: [[node:${target}]] <script>x</script> <!-- secret -->`;
    await wiki.add("Service", { body_md });
    const [{ snippet }] = (await searchIn(wiki, "owner")).results;
    expect(snippet.text).toBe("Owner: Ada <script>x</script>");
    expect(await titlesFound(wiki, "secret")).toEqual([]);
    expect(await titlesFound(wiki, target.slice(0, 8))).toEqual([]);
  });
});

test.each([2, 1600])("under_id keeps to a subtree of %i sections", async (size) => {
  const wiki = await wikiWith({ Heron: "A heron outside." });
  const sections = Array.from({ length: size }, (_, at) => `# S${at}\nText.`);
  const body_md = `A heron on top.\n${sections.join("\n")}\n## Deep\nA heron deep down.`;
  const under_id = await wiki.add("Inside", { body_md, split_headings: true });
  expect((await titlesFound(wiki, "heron", { under_id })).sort()).toEqual(["Deep", "Inside"]);
  expect(await titlesFound(wiki, "heron", { under_id: wiki.rootId })).toHaveLength(3);

  await wiki.change({ op: "delete", node_id: under_id, expected_version: 1, recursive: true });
  await expect(searchIn(wiki, "heron", { under_id })).rejects.toMatchObject({ status: 410 });
});

test("acceptance check 7: search", async () => {
  const wiki = await wikiWith({ Logs: "Retention, retention and more retention." });
  const parent_id = await wiki.add("Handbook");
  const id = await wiki.add("Retention policy", { parent_id });
  const { results } = await searchIn(wiki, "retention");
  expect(results).toMatchObject([
    { id, match: "title", path: [{ title: "Field Notes" }, { title: "Handbook" }] },
    { title: "Logs", match: "body" },
  ]);
});
