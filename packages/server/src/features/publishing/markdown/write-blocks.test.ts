import { diagramWithoutComments, texWithoutComments } from "@aiwiki/protocol/markdown/hidden-notes";
import { presentBody } from "@aiwiki/protocol/presentation/present";
import fc from "fast-check";
import { expect, test } from "vitest";
import { plainSpans } from "./plain-spans";
import { blocksMarkdown, propertiesAsList } from "./write-blocks";

const ID = "abcdef12-1111-4111-8111-111111111111";
const GONE = ID.replace("a", "b");
const ORIGIN = "https://wiki.example";
const LINKS = {
  origin: ORIGIN,
  wikiSlug: "guide",
  titles: { [ID]: "Fees *due*" },
  files: { f00000000001: { id: "f00000000001", name: "a (1).png", type: "image/png" } },
  headingPath: (anchor) => `/w/guide/here#${anchor}`,
  footnotePrefix: "",
};
const RUNS = {
  seed: Number(process.env.FUZZ_SEED ?? 19),
  numRuns: Number(process.env.FUZZ_RUNS ?? 1500),
};

const present = (markdown) =>
  presentBody(markdown, { level: 1, origin: ORIGIN, audience: "public" });
const rewrite = (markdown) => blocksMarkdown(present(markdown), LINKS);

test.each([
  "Keep **90 days** of *all* `logs`, ~~not 30~~, in snake_case or C:\\temp & so on. Go!",
  "## Steps\n\n1. One\n   - [x] Done\n   - [ ] Open\n2. Two\n   ```sh\n   ls\n   ```",
  "> [!WARNING]- Mind the gap\n> It is **wide**.",
  "| A | B |\n| --- | --: |\n| `a\\|b` | $x^2$ |",
  "A claim.[^1]\n\n$$\na + b\n$$\n\n[^1]: Its source, <https://a.example/x>.",
  '[A *site*](https://a.example "Its title") and ![a plan](https://a.example/p.png)',
])("ordinary markdown comes back as it was: %j", (markdown) => {
  expect(rewrite(markdown)).toBe(markdown);
});

test.each([
  [`[[node:${ID}]]`, `[Fees \\*due\\*](${ORIGIN}/w/guide/${ID}-fees-due)`],
  [`[x](/n/${ID}#late)`, `[x](${ORIGIN}/w/guide/${ID}-fees-due#late)`],
  [`[[node:${GONE}|old]]`, "old (missing)"],
  ["[x][r]\n\n[r]: /w/other", `[x](${ORIGIN}/w/other)`],
  ["[x](#fees)", `[x](${ORIGIN}/w/guide/here#fees)`],
  ["![x](attachment:f00000000001)", `![x](${ORIGIN}/w/guide/files/f00000000001/a%20%281%29.png)`],
  ["[x](attachment:f00000000002)", "x (missing)"],
])("%j gets a whole address, or none", (markdown, written) => {
  expect(rewrite(markdown)).toBe(written);
});

test.each([
  "Shown<!-- secret -->",
  "Shown\n\n[unused]: https://secret.example",
  '<div class="secret" data-note="secret">Shown</div>',
  "[Shown](secret.md)",
  "![Shown](http://secret.example/a.png)",
  "```js secret\nShown\n```",
  "```mermaid\n---\n# secret\ntitle: T\n---\n%%{init: {\n'secret': 1}}%%\ngraph TD\n%% secret\nShown %% secret\n```",
  "$$\nShown % secret\n$$",
])("what %j hides is left out", (markdown) => {
  expect(rewrite(markdown)).toContain("Shown");
  expect(rewrite(markdown)).not.toContain("secret");
});

function isShown({ kind, spans, items }) {
  return kind === "paragraph" ? spans.length > 0 : kind !== "anchor" && items?.length !== 0;
}

/** What a reader gets from a part. The space between a list's items doesn't count. */
function meaningOf(part) {
  if (Array.isArray(part)) return part.map(meaningOf).filter(isShown);
  if (typeof part !== "object" || part === null) return part;
  if (part.kind === "properties") return meaningOf(propertiesAsList(part.items));
  if (part.kind === "diagram") return { ...part, text: diagramWithoutComments(part.text) };
  if (part.kind === "formula-block") return { ...part, tex: texWithoutComments(part.tex) };
  return Object.fromEntries(
    Object.entries(part)
      .filter(([key]) => key !== "tight")
      .map(([key, value]) => [key, key === "spans" ? plainSpans(value, LINKS) : meaningOf(value)]),
  );
}

const TAGS = "details summary div table tr td th ul li h2 pre b i s code sup kbd".split(" ");
const INLINE = [
  'word é 字 7 😀 * ** _ ~ ~~ == = ` `` $ $$ \\ ! [ ] ( ) < > # | : . - + & @ % ^ "'.split(" "),
  [" ", " ", "word", "&amp;", "&#10;", "&nbsp;", "\\*", "<br>", "<!--", "-->", "[^1]", "[^b]"],
  ["](https://a.example/x_(y))", '](#top "t")', "](attachment:f00000000001)", "![", "$x$"],
  ["https://a.example/a_b", "kim@a.example", `[[node:${ID}]]`, `[[node:${GONE}|old]]`],
  ['<a id="x">', '<a href="/w/other">', "</a>", '<img src="https://a.example/p" width="9">'],
].flat();
const BLOCKS = [
  ["\n", "\n\n", "\n> ", "\n- ", "\n* ", "\n3. ", "- [x] ", "\n  ", "\n    ", "\n# ", "\n---\n"],
  ["---\nk: ", "\n> [!tip]- ", "\n> [!odd]", "\n$$\n", "\n```\n", "\n~~~mermaid\n", "\t"],
  ["\n[^1]: ", "\n[^b]: ", "\n| a | b |\n|:-:|---|\n| "],
].flat();
const TAG_MARKS = TAGS.flatMap((name) => [`<${name}>`, `</${name}>`]);

test.each([
  ["a line", [...INLINE, ...TAG_MARKS.slice(-12)]],
  ["blocks", [...BLOCKS, ...BLOCKS, "word", "word", ...TAG_MARKS.map((tag) => `\n${tag}\n`)]],
  ["anything", [...INLINE, ...BLOCKS, ...TAG_MARKS]],
])("what is written of %s presents the same again", (_, pieces) => {
  const documents = fc.array(fc.constantFrom(...pieces), { maxLength: 20, size: "max" });
  fc.assert(
    fc.property(documents, (chosen) => {
      const markdown = chosen.join("");
      const written = rewrite(markdown);
      expect(meaningOf(present(written)), written).toEqual(meaningOf(present(markdown)));
    }),
    RUNS,
  );
});
