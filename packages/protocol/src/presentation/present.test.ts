import { expect, test } from "vitest";
import { presentBody, presentLazily } from "./present";
import { blocksText } from "./text";

const ID = "0b9d2c1e-7a44-4c6b-9d55-3f2a6e8b1c70";
const HERE = { level: 1, origin: "https://wiki.example", audience: "members" };

const text = (words) => ({ kind: "text", text: words });
const paragraph = (words) => ({ kind: "paragraph", spans: [text(words)] });
const row = (...cells) => ({
  kind: "row",
  cells: cells.map(([align, ...spans]) => ({ kind: "cell", align, spans })),
});
const textOf = (blocks) => blocksText(blocks, { titleOf: () => "Title", images: true });

function spansOf(markdown, surroundings) {
  return presentBody(markdown, { ...HERE, ...surroundings })[0].spans;
}

test("every kind of block", () => {
  const source = "> a b\n\n---\n\n```js\nx\n```\n\n3. [x] c\n4. d\n\n| e | f |\n| - | -: |\n| g |";
  expect(presentBody(source, HERE)).toEqual([
    { kind: "quote", blocks: [paragraph("a b")] },
    { kind: "rule" },
    { kind: "code-block", text: "x", language: "js" },
    {
      kind: "list",
      start: 3,
      tight: true,
      items: [
        { kind: "item", task: "done", blocks: [paragraph("c")] },
        { kind: "item", task: null, blocks: [paragraph("d")] },
      ],
    },
    {
      kind: "table",
      head: row([null, text("e")], ["right", text("f")]),
      rows: [row([null, text("g")], ["right"])],
    },
  ]);
});

test("every kind of styled text", () => {
  expect(spansOf(`**a *b***~~c~~\`d\`<br>[[node:${ID}|e]]<!-- f -->`)).toEqual([
    { kind: "strong", spans: [text("a "), { kind: "italic", spans: [text("b")] }] },
    { kind: "struck", spans: [text("c")] },
    { kind: "code", text: "d" },
    { kind: "break" },
    { kind: "node-link", id: ID, label: "e" },
  ]);
});

test("a body's headings rank below the one that it stands under", () => {
  const levels = (level) =>
    presentBody("# a\n## b\n### c\n###### d", { ...HERE, level }).map((block) => block.level);
  expect(levels(1)).toEqual([2, 2, 3, 6]);
  expect(levels(4)).toEqual([5, 5, 6, 6]);
});

test.each([
  ["https://example.com/a", { kind: "outside", url: "https://example.com/a" }],
  ["mailto:kim@example.com", { kind: "outside", url: "mailto:kim@example.com" }],
  [`/n/${ID.toUpperCase()}`, { kind: "node", id: ID }],
  [`https://wiki.example/n/${ID}?from=mail`, { kind: "node", id: ID }],
  [
    `https://wiki.example.com/n/${ID}`,
    { kind: "outside", url: `https://wiki.example.com/n/${ID}` },
  ],
  [`/n/${ID}#goals`, { kind: "node", id: ID, anchor: "goals" }],
  ["/w/handbook", { kind: "public-page", path: "/w/handbook" }],
  ["#setup", { kind: "heading", anchor: "setup" }],
])("a link to %s is followed", (href, destination) => {
  expect(spansOf(`[a](${href} "b")`)).toEqual([
    { kind: "link", destination, title: "b", spans: [text("a")] },
  ]);
});

test.each(["other.md", "/api/me", "//example.com", "/n/../settings", "data:image/png;base64,AA"])(
  "a link to %s is only its text",
  (href) => {
    expect(spansOf(`See [a](${href}).`)).toEqual([text("See a.")]);
  },
);

test.each([
  ["data:image/png;base64,AA", { when: "at-once" }, "at-once"],
  ["https://kim@images.example/a.png", { when: "on-request", host: "images.example" }, "at-once"],
  ["http://nas.lan:8080/a.png", { when: "on-request", host: "nas.lan:8080" }, "never"],
  ["//images.example/a.png", { when: "never" }, "never"],
  ["/api/me", { when: "never" }, "never"],
  ["https://", { when: "never" }, "never"],
])("the image %s loads for members %j, and in public %s", (url, loading, when) => {
  expect(spansOf(`![*a*](${url})`)).toEqual([
    { kind: "image", url, fileId: null, alt: "a", width: null, loading },
  ]);
  expect(spansOf(`![a](${url})`, { audience: "public" })[0].loading).toEqual({ when });
});

test("a run of asterisks nests no deeper than its kinds", () => {
  const stars = "*".repeat(40_000);
  expect(spansOf(`${stars}a${stars}`)).toEqual([{ kind: "strong", spans: [text("a")] }]);
});

test("plain text has a line for each paragraph and cell", () => {
  const source = `# a\n\n- b<br>[[node:${ID}]]\n  > ![c](c.png)\n\n---\n\n| d | e |\n| - | - |`;
  expect(textOf(presentBody(source, HERE))).toBe("a\nb Title\nc\nd\ne");
});

function keys(source) {
  return presentLazily(source).map((block) => block.key);
}

test("a body splits at its top level only", () => {
  const blocks = presentLazily("# One\n\n- a\n\n  b\n- c\n\n```\nx\n\ny\n```\n\n---");
  expect(blocks.map((block) => textOf(block.present(HERE)).trim().replace(/\s+/g, " "))).toEqual([
    "One",
    "a b c",
    "x y",
    "",
  ]);
});

test("blocks keep their keys when text is added above them, and repeats differ", () => {
  const before = keys("same\n\nsame\n\n- item");
  expect(new Set(before).size).toBe(3);
  expect(keys("new\n\nsame\n\nsame\n\n- item").slice(1)).toEqual(before);
});

test.each([
  ["- [ ] task", "- [x] task"],
  ["# a", "## a"],
  ["1. a", "2. a"],
  ["[a]\n\n[a]: https://one.example", "[a]\n\n[a]: https://two.example"],
  ["| a |\n| :- |", "| a |\n| -: |"],
])("%j and %j have different keys", (one, other) => {
  expect(keys(one)).not.toEqual(keys(other));
});

test.each(["", "[late]: https://late.example", "> [late]: /quoted"])(
  "blocks parsed in any order are those of a whole parse, with the definition %j",
  (definition) => {
    const link = `[[node:${ID}|a label]]`;
    const source = [
      "# *One* &amp; https://example.com",
      "- [x] [a][late]\n  > quoted",
      `| a | b |\n| - | - |\n| ${link} | \`c\` <br> |`,
      definition,
      "```\ncode\n```\n\n---\n\n<!-- note -->\n\n![x](https://example.com/x.png)",
    ].join("\n\n");
    const parsed = presentLazily(source)
      .toReversed()
      .map((block) => block.present(HERE));
    expect(parsed.toReversed().flat()).toEqual(presentBody(source, HERE));
  },
);
