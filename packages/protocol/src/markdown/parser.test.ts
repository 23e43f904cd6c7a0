import { expect, test } from "vitest";
import { findNodeLinks } from "./node-links";
import { createMarkdownParser } from "./parser";

const parser = createMarkdownParser();
parser.renderer.rules.node_link = (tokens, index) =>
  `{${tokens[index].info}:${tokens[index].content}}`;
parser.renderer.rules.task_box = (tokens, index) => `{${tokens[index].info}}`;
const html = (markdown) => parser.render(markdown).replaceAll("\n", "");

test.each([
  ["[[node:AB]] [[node:@Ref|a [b]]]", "<p>{ab:} {@Ref:a [b]}</p>"],
  ["`[[node:a|b]]` \\[[node:a]]", "<p><code>[[node:a|b]]</code> [[node:a]]</p>"],
  ["```\n[[node:a|b]]\n```", "<pre><code>[[node:a|b]]</code></pre>"],
  ["<script>x</script> a<br>b", "<p>&lt;script&gt;x&lt;/script&gt; a<br>b</p>"],
  ["a <!-- x --> b\n<!--\n# y\n\nz\n-->\nc <!-- open", "<p>a  b</p><p>c &lt;!-- open</p>"],
  ["[erased]: name", "<p>[erased]: name</p>"],
  ["[x](javascript:alert(1)) [y](file:///etc)", "<p>[x](javascript:alert(1)) [y](file:///etc)</p>"],
  [
    "README.md https://example.com",
    '<p>README.md <a href="https://example.com">https://example.com</a></p>',
  ],
  [
    "- [ ] a\n- [x] ~~b~~\n- [y] c",
    "<ul><li>{open}a</li><li>{done}<s>b</s></li><li>[y] c</li></ul>",
  ],
])("%j", (markdown, expected) => {
  expect(html(markdown)).toBe(expected);
});

test.each(["|", "\\|"])("a link's %s does not end a table's cell", (pipe) => {
  expect(html(`| a | b |\n|-|-|\n| [[node:x${pipe}Boss]] | 40 |`)).toContain(
    "<td>{x:Boss}</td><td>40</td>",
  );
});

test("links are found with their places, outside code only", () => {
  const markdown = "> `[[node:a]]` [[node:A|x]]\n\n    [[node:b]]\n\n| h |\n|-|\n| [[node:c]] |";
  expect(
    findNodeLinks(markdown).map(({ target, label, start, end }) => [
      target,
      label,
      markdown.slice(start, end),
    ]),
  ).toEqual([
    ["a", "x", "[[node:A|x]]"],
    ["c", null, "[[node:c]]"],
  ]);
});

test("wide tables of short rows keep their text, and make no more tokens than it warrants", () => {
  const markdown = `${"|h".repeat(250)}\n${"|-".repeat(250)}\n${"x\n".repeat(250)}\n`.repeat(10);
  expect(parser.parse(markdown, {}).length).toBeLessThan(markdown.length * 5);
  expect(html(markdown).match(/x/g)).toHaveLength(2500);
});

test("a long table of empty cells is whole", () => {
  const markdown = `${"|h".repeat(20)}\n${"|-".repeat(20)}\n${`${"|".repeat(21)}\n`.repeat(1000)}`;
  expect(html(markdown).match(/<td>/g)).toHaveLength(20_000);
});
