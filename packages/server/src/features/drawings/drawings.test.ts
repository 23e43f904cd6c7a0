import { publicPagePath } from "@aiwiki/protocol/addresses";
import { piecesOf } from "@aiwiki/protocol/drawings/code-runs";
import { drawingKey } from "@aiwiki/protocol/drawings/drawables";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { LIMITS } from "@aiwiki/protocol/limits";
import { expect, test, vi } from "vitest";
import { visit } from "../../testing/public-site";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki } from "../../testing/test-wiki";
import { GAVE_UP } from "./drawing";
import draw, { inTime } from "./thread";

const server = await serverForFile();
const wiki = await createTestWiki(server, { visibility: "public" });
const fenced = (language, text) => `\`\`\`${language}\n${text}\n\`\`\`\n\n`;
const typeset = async (tex) => (await draw({ kind: "formula", tex })).drawing;

function drawingsOf(node_id) {
  return vi.waitFor(async () => {
    const { drawings } = await wiki.owner.client.call(endpoints.readPage, {
      wiki_id: wiki.id,
      node_id,
    });
    expect(drawings?.pending).not.toBe(true);
    return drawings;
  }, 25_000);
}

test.each([
  ["c", 'return "a";'],
  ["cs", 'return "a";'],
  ["css", 'b { content: "a" }'],
  ["dart", 'return "a";'],
  ["dockerfile", 'ENV B "a"'],
  ["elixir", 'b = "a"'],
  ["go", 'var b = "a"'],
  ["html", '<script>b = "a"</script>'],
  ["java", 'String b = "a";'],
  ["json", '["a"]'],
  ["php", '$b = "a";'],
  ["python", 'b = "a"'],
  ["rust", 'let b = "a";'],
  ["sh", 'echo "a"'],
  ["sql", "select 'a'"],
  ["swift", 'let b = "a"'],
  ["toml", 'b = "a"'],
  ["tsx", 'const b: B = <i c={"a"} />'],
  ["xml", '<b c="a"/>'],
  ["yaml", 'b: "a"'],
])("%s has its strings coloured", async (language, text) => {
  const { drawing } = await draw({ kind: "code-block", language, text });
  const strings = piecesOf(drawing.runs, text.length).filter(({ tone }) => tone === "s");
  expect(strings.map(({ start, end }) => text.slice(start, end)).join("")).toMatch(/^["']a["']$/);
});

test("a formula's definitions reach no other, and none can link or load", async () => {
  const plain = await typeset(String.raw`\alpha`);
  expect(await typeset(String.raw`\def\alpha{xyz}\alpha`)).toEqual(await typeset("xyz"));
  expect(await typeset(String.raw`\alpha`)).toEqual(plain);
  for (const tex of [
    String.raw`\href{a}{b}`,
    String.raw`\require{html}`,
    String.raw`\def\a{\a\a}\a`,
    "x^",
  ])
    expect(await typeset(tex), tex).toHaveProperty("fault");
});

test("a percent sign after a number is no comment", async () => {
  expect(await typeset("5% n % unseen")).toEqual(await typeset(String.raw`5\% n`));
});

test("search finds a diagram's labels, and shows nothing else of it", async () => {
  const flow = 'graph TD\nA["<b>Wombat</b>\\nnumbat"]:::hot -->|digs| B[Burrow]';
  await wiki.add("Zoo", {
    body_md: fenced("mermaid", flow) + fenced("mermaid", "stateDiagram\n[*] --> Asleep"),
  });
  const { results } = await wiki.owner.client.call(endpoints.search, {
    wiki_id: wiki.id,
    q: "numbat",
  });
  expect(results[0].snippet.text.match(/[^\s·]+/g)).toEqual([
    "Wombat",
    "numbat",
    "Burrow",
    "digs",
    "Asleep",
  ]);
});

test("work that doesn't end is given up", () => {
  expect(inTime(() => /^(a+)+$/.test(`${"a".repeat(60)}b`), 20)).toBe(GAVE_UP);
});

test("a page brings its drawings, and the reason for each that it lacks", async () => {
  const huge = "x = 1\n".repeat(LIMITS.colouredCodeCharacters / 5).trim();
  const id = await wiki.add("Mixed", { body_md: fenced("diff", "+a\n-b") + fenced("py", huge) });
  await wiki.add("Section", { parent_id: id, body_md: `${fenced("mermaid", "gantt")}$x^2$ $y^$` });
  const { code, figures, faults, glyphs } = await drawingsOf(id);
  expect(Object.values(code)).toEqual(["2a1p2r"]);
  const formula = figures[drawingKey({ kind: "formula", tex: "x^2" })];
  expect(formula.glyphs.map(([key]) => key).sort()).toEqual(Object.keys(glyphs).sort());
  expect(
    Object.values(faults)
      .map(({ reason }) => reason)
      .sort(),
  ).toEqual(["not_understood", "too_large", "unsupported"]);
  expect(await drawingsOf(await wiki.add("Plain", { body_md: "$5 and $10" }))).toBeUndefined();
});

test("a write's reply names the diagrams that it leaves as code, once", async () => {
  const agent = await wiki.connectAgent();
  const body_md = fenced("mermaid", "graph TD\nA-->B") + fenced("mermaid", "graph TD\nA-->[");
  const reply = await agent.call("add_node", { title: "Flows", body_md });
  expect(reply).toMatch(/Shown as code: diagram 2 of \[\w+\] \(syntax error on its line 2\)\.?$/);
  expect(await agent.call("append_to_node", { node_id: "Flows", text: "More" })).not.toContain(
    "Shown",
  );
});

test("in public, users' text stays text inside code, diagrams and formulas", async () => {
  const text = "</svg><script>a</script>";
  const id = await wiki.add("Drawn", {
    body_md: `${fenced("html", text)}${fenced("mermaid", `graph TD\nA["${text}"]\n%% unseen\nclick A "https://example.com"`)}$$\n\\text{"${text}} % unseen\n$$`,
  });
  await drawingsOf(id);
  const page = await visit(server, publicPagePath(wiki.wiki.slug, await wiki.read(id)));
  expect(page.text).toMatch(
    /class="code-e">script<.*<figure class="diagram".*<div class="formula"/s,
  );
  expect(page.text.match(/<text [^>]*>[^<]*&lt;script&gt;/g)).toHaveLength(2);
  expect(page.text).not.toMatch(/<script>|unseen|example\.com| style="/);
});
