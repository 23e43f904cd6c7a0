import { markdownParser } from "@aiwiki/protocol/markdown/parser";
import { expect, test } from "vitest";
import { blocksOf, blockText } from "./blocks";

function keys(source) {
  return blocksOf(source).map((block) => block.key);
}

test("a body splits at its top level only", () => {
  const blocks = blocksOf("# One\n\n- a\n\n  b\n- c\n\n```\nx\n\ny\n```\n\n---");
  expect(blocks.map((block) => blockText(block).trim().replace(/\s+/g, " "))).toEqual([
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
  "blocks parsed in any order give the tokens of a whole parse, with the definition %j",
  (definition) => {
    const link = "[[node:0b9d2c1e-7a44-4c6b-9d55-3f2a6e8b1c70|a label]]";
    const source = [
      "# *One* &amp; https://example.com",
      "- [x] [a][late]\n  > quoted",
      `| a | b |\n| - | - |\n| ${link} | \`c\` <br> |`,
      definition,
      "```\ncode\n```\n\n---\n\n<!-- note -->\n\n![x](https://example.com/x.png)",
    ].join("\n\n");
    const parsed = blocksOf(source)
      .toReversed()
      .map((block) => block.tokens());
    expect(parsed.toReversed().flat()).toEqual(markdownParser.parse(source, {}));
  },
);
