import fc from "fast-check";
import { expect, test } from "vitest";
import { LIMITS } from "../limits";
import { byteLength } from "../text";
import { markdownParser } from "./parser";
import { splitDocument } from "./sections";

const split = (markdown, title = "Doc") =>
  splitDocument(title, markdown).map(({ parent, title: name, body }) => [parent, name, body]);

test("a first heading that repeats the title is the document's own", () => {
  expect(split("# `DOC`\n\nIntro\n\n## Part\n\nText\n")).toEqual([
    [null, "Doc", "Intro"],
    [0, "Part", "Text"],
  ]);
});

test.each([
  "> # quoted\n\n- # listed\n\n<!--\n# hidden\n-->",
  "---\ntags: a\n---\nText",
  "$$\na + b\n=\nc\n$$",
  "> [!note] Title\n> # Inside",
  "<details>\n<summary>More</summary>\n\n# Inside\n\n</details>",
  "<pre>\n# a prompt\n\n# another\n</pre>",
  "a[^1]\n\n[^1]: Note\n\n    # Inside",
])("no heading is found in %j", (body) => {
  expect(split(body)).toEqual([[null, "Doc", body]]);
});

test("a wrapper around a whole document doesn't keep it from splitting", () => {
  expect(split("<div>\n\n# A\n\na\n\n</div>").map(([, title]) => title)).toEqual(["Doc", "A"]);
});

test("a title holds no markup, and what it can't hold stays in the body", () => {
  const formula = "Cost $O(n \\log n)$";
  const headings = ['<a name="x"></a>==Set== <kbd>up</kbd>', formula, "Vec<T>"];
  expect(split(headings.map((heading) => `# ${heading}`).join("\n")).slice(1)).toEqual([
    [0, "Set up", '<a id="x"></a>'],
    [0, "Cost O(n log n)", formula],
    [0, "Vec<T>", ""],
  ]);
});

test("footnotes follow the sections that cite them, with what they use themselves", () => {
  const notes = "[^1]: [One][l][^2]\n\n    More\n\n[^2]: Two\n[^3]: Spare\n\n[l]: /l";
  expect(split(`# A\n\na[^1]\n\n# B\n\nb[^2]\n\n# Notes\n\n${notes}`).slice(1)).toEqual([
    [0, "A", "a[^1]\n\n[l]: /l\n[^1]: [One][l][^2]\n\n    More\n[^2]: Two"],
    [0, "B", "b[^2]\n\n[^2]: Two"],
    [0, "Notes", "[^3]: Spare"],
  ]);
});

test("sections that each have a footnote of one label keep their own", () => {
  expect(split("# A\n\na[^1]\n\n[^1]: One\n\n# B\n\nb[^1]\n\n[^1]: Two").slice(1)).toEqual([
    [0, "A", "a[^1]\n\n[^1]: One"],
    [0, "B", "b[^1]\n\n[^1]: Two"],
  ]);
});

test("a heading that a title can't hold also stays in the body", () => {
  const long = "x".repeat(201);
  expect(split(`# See [this](https://example.com)\n\n# ${long}\n\n#\n\ntext`).slice(1)).toEqual([
    [0, "See this", "See [this](https://example.com)"],
    [0, long.slice(1), long],
    [0, "…", "text"],
  ]);
});

test("a definition that nothing uses stays where it is", () => {
  expect(split("# A\n\n[x][USED]\n\n# B\n\n[used]: /u\n[spare]: /s").slice(1)).toEqual([
    [0, "A", "[x][USED]\n\n[used]: /u"],
    [0, "B", "[spare]: /s"],
  ]);
});

test.each([
  ["paragraphs", "word é\n\n".repeat(40_000), "paragraph_open"],
  ["one line", "word 😀 ".repeat(40_000), "paragraph_open"],
  ["a fence", `\`\`\`js\n${"# word\n".repeat(40_000)}\`\`\``, "fence"],
  ["a table", `| h |\n|---|\n${"| word |\n".repeat(40_000)}`, "table_open"],
])("an oversized section of %s goes on in further nodes of the same kind", (_, text, kind) => {
  const sections = splitDocument("Doc", text);
  expect(sections[1]).toMatchObject({ title: "Doc (2)", parent: 0 });
  for (const { body } of sections) {
    expect(byteLength(body)).toBeLessThanOrEqual(LIMITS.bodyBytes);
    expect(body.isWellFormed()).toBe(true);
    expect(markdownParser.parse(body, {})[0].type).toBe(kind);
  }
  expect(sections.flatMap(({ body }) => body.match(/word/g) ?? [])).toHaveLength(40_000);
});

test("no word is lost or reordered, whatever the document", () => {
  const start = fc.constantFrom(
    "",
    "",
    "# ",
    "## ",
    "#### ",
    "> ",
    "- ",
    "    ",
    "```\n",
    "===\n",
    "---\n",
    "\n",
    "| ",
    "1. # ",
  );
  fc.assert(
    fc.property(fc.array(start, { maxLength: 30 }), (starts) => {
      const markdown = starts.map((mark, index) => `${mark}w${index}`).join("\n");
      const kept = splitDocument("Doc", markdown).map(({ title, body }) => `${title} ${body}`);
      expect(kept.join(" ").match(/w\d+/g)).toEqual(markdown.match(/w\d+/g));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("what starts like front matter and never closes is ordinary text", () => {
  const markdown = `---\nFlags: all\n${"--verbose: says more\n".repeat(100)}The end`;
  expect(split(markdown)).toEqual([[null, "Doc", markdown]]);
});

test("a URL in a heading puts no NUL in the title", () => {
  expect(split("# https://example.com/%00a")[1]).toEqual([
    0,
    "https://example.com/ a",
    "https://example.com/%00a",
  ]);
});

test("an escaped bracket uses no definition", () => {
  expect(split("# A\n\n\\[a] \\\\[b]\n\n# B\n\n[a]: /a\n[b]: /b").slice(1)).toEqual([
    [0, "A", "\\[a] \\\\[b]\n\n[b]: /b"],
    [0, "B", "[a]: /a"],
  ]);
});

test("an unused definition of very many lines is kept", () => {
  const sections = splitDocument("Doc", `[a]: /a '${"x\n".repeat(150_000)}'`);
  expect(sections.flatMap(({ body }) => body.match(/x/g) ?? [])).toHaveLength(150_000);
});
