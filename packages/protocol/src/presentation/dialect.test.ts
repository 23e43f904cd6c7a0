import { describe, expect, test } from "vitest";
import { findAttachments } from "../markdown/attachments";
import { findNodeLinks } from "../markdown/node-links";
import { partsWithin } from "./parts";
import { presentBody } from "./present";
import { blocksText } from "./text";

const HERE = { level: 1, origin: "https://wiki.example", audience: "members" };

/** A part on one line, as `kind:facts(within)`. A paragraph is `p`. */
function sketch(part) {
  if (part.kind === "text") return part.text;
  if (part.kind === "break") return "⏎";
  const { kind, type, open, name, number, id, level, language, url, width, destination } = part;
  const facts = [type, open, name, number, id, level, language, url, width]
    .concat(Object.values(destination ?? {}).slice(1))
    .filter((fact) => fact !== undefined && fact !== null);
  const within = part.text ?? part.tex ?? part.alt ?? partsWithin(part).map(sketch).join("");
  return `${[kind === "paragraph" ? "p" : kind, ...facts].join(":")}(${within})`;
}

const shown = (markdown) => presentBody(markdown, HERE).map(sketch).join(" ");

const CASES = {
  code: [
    ["```Rust,ignore\nx\n```", "code-block:rust(x)"],
    ["```mermaid\ngraph TD\n```", "diagram(graph TD)"],
  ],
  maths: [
    ["$a_1 * b_2 * c$ and $$x$$.", "p(formula(a_1 * b_2 * c) and formula(x).)"],
    ["the $n$th, H$_2$O, $`y`$", "p(the formula(n)th, Hformula(_2)O, formula(y))"],
    ["So\n$$\na + b\n=\nc\n$$\nthen", "p(So) formula-block(a + b\n=\nc) p(then)"],
    ["- $$x$$\n\n```math\ny\n```", "list(item(formula-block(x))) formula-block(y)"],
    ["5$\\mu$M in $O(n log n)$", "p(5formula(\\mu)M in formula(O(n log n)))"],
    ["Lunch is $$ and dinner is $$$.", "p(Lunch is $$ and dinner is $$$.)"],
    ["$$ mid\n$$$ dear", "p($$ mid⏎$$$ dear)"],
    ["Costs $20 (or 25$)", "p(Costs $20 (or 25$))"],
    ["$$\nA\n=\nb\n$$. So", "formula-block(A\n=\nb.) p(So)"],
    ["> $$\n> x\n> $$", "quote(formula-block(x))"],
    ["$a\\$b$ \\$c$", "p(formula(a\\$b) $c$)"],
  ],
  "tags around blocks": [
    ["<details>\n\n- a\n  </details>\n\nb", "details:false(title()list(item(p(a)))) p(b)"],
    ["<details>\n\n> a</details>\n\nb", "details:false(title()quote(p(a))) p(b)"],
    [
      "<table><tr><td rowspan=2>a<td colspan=2>b<td>c<tr><td>d</table>",
      "table(row(cell(a)cell(b)cell()cell(c))row(cell()cell(d)))",
    ],
    ["<table><tr><td colspan=99999>a</table>", "table(row(cell(a)))"],
  ],
  callouts: [
    ["> [!WARNING]\n> Hot", "callout:warning(title()p(Hot))"],
    [
      "> [!tip]- *Try*\n> > [!bug]+",
      "callout:tip:false(title(italic(Try))callout:bug:true(title()))",
    ],
    [
      "> [!faq]\n> - a\n\n> [!recipe]",
      "callout:question(title(Faq)list(item(p(a)))) callout:note(title(Recipe))",
    ],
    ["> [!note](https://a.example)", "quote(p(link:https://a.example(!note)))"],
  ],
  footnotes: [
    [
      "[^b]: B\n\nx[^A] y[^b]\n\n[^a]: A\n\n    More",
      "p(xfootnote-mark:1() yfootnote-mark:2()) footnotes(footnote:1(p(A)p(More))footnote:2(p(B)))",
    ],
    ["x[^7]\n[^7]: Ibid.", "p(xfootnote-mark:7()) footnotes(footnote:7(p(Ibid.)))"],
    [
      "x[^1]\n\n[^1]: A\n\ny[^1]\n\n[^1]: B",
      "p(xfootnote-mark:1()) p(yfootnote-mark:2()) footnotes(footnote:1(p(A))footnote:2(p(B)))",
    ],
    ["[^why]: Uncited", "footnotes(footnote:1(p(why: Uncited)))"],
  ],
  "line ends": [
    ["Name: Kim\nRoom: 4", "p(Name: Kim⏎Room: 4)"],
    [
      "Kim Lee\n12 Long Acre Lane, flat 4\nLeeds\nkim@a.example",
      "p(Kim Lee⏎12 Long Acre Lane, flat 4⏎Leeds⏎link:mailto:kim@a.example(kim@a.example))",
    ],
    [
      `**Why:** ${"word ".repeat(15)}end\n**Who:** Kim`,
      `p(strong(Why:) ${"word ".repeat(15)}end⏎strong(Who:) Kim)`,
    ],
    ["milk\nbrown eggs", "p(milk⏎brown eggs)"],
    ["A short line that\ngoes on", "p(A short line that goes on)"],
    [`${"word ".repeat(14)}of\nLeeds`, `p(${"word ".repeat(14)}of Leeds)`],
    ["One<br>\nTwo  \nThree", "p(One⏎Two⏎Three)"],
    ["床前明月光\n疑是地上霜", "p(床前明月光⏎疑是地上霜)"],
    [`${"字".repeat(35)}\n字`, `p(${"字".repeat(36)})`],
  ],
  "styled text": [
    ["==a *b*== 这是==重点==内容", "p(marked(a italic(b)) 这是marked(重点)内容)"],
    ["**注意：**先", "p(strong(注意：)先)"],
  ],
  properties: [
    [
      '---\ntags: [a, "b, c"]\ncook: [[node:abc|Kim]]\nalso:\n  - x\n  - y\n---\nText',
      "properties:false(property:tags(a, b, c)property:cook(node-link:abc())property:also(x, y)) p(Text)",
    ],
    ["---\ntitle: a: b\n# aside\n---\n<!-- c -->", "properties:true(property:title(a: b))"],
    ["Text\n\n---\na: b\n---", "p(Text) rule() heading:2(a: b)"],
  ],
  tags: [
    [
      "<kbd>K</kbd> H<sub>2</sub> <ins><b>a</b></ins> <code>&lt;c</code>",
      "p(key(K) Hsubscript(2) underlined(strong(a)) code(<c))",
    ],
    [
      "<details open><summary>*S*</summary>\n\n```\n</details>\n```\n\n- a\n</details>\nb",
      "details:true(title(italic(S))code-block(</details>)list(item(p(a)))) p(b)",
    ],
    [
      '<p align="center">\n    <a href="#x">\n    <img src="attachment:f1" alt="A" width="80" onerror="x">\n    </a>\n</p>',
      "p(link:x( image:attachment:f1:80(A) ))",
    ],
    ['<a href="javascript:x">a</a> <img src="vbscript:x" alt="b">', "p(a b)"],
    [
      '<a id="x"></a>\n\n<h3 id="y">H</h3><hr>',
      "anchor:user-content-x() anchor:user-content-y() heading:3(H) rule()",
    ],
    ["<ol><li>a<li>b<ul><li>c</li></ul></ol>", "list(item(p(a))item(p(b)list(item(p(c)))))"],
    [
      "<table>\n  <tr><th>a</th></tr>\n  <tr>\n    <td><ul><li>b<li>c</ul>\n</table>",
      "table(row(cell(a))row(cell(• b⏎• c)))",
    ],
    ["| <p> | <ul><li>a</li><li>b</li></ul> |\n|-|-|", "table(row(cell(<p>)cell(• a⏎• b)))"],
    ["<pre><code>a &lt; *b*\n\n  c</code></pre>", "code-block(a < *b*\n\n  c)"],
    [
      '<Listing n="1" caption="A `Box<T>`">\n\n```\nx\n```\n\n</Listing>',
      "code-block(x) p(A code(Box<T>))",
    ],
    ['<aside>\n  a <span title="t">b</span>\n</aside>\n\n<Divider />\n\n</div>', "p(a b (t))"],
    ["- <div>\n- <b>", "list(item(p(<div>))item(p(<b>)))"],
  ],
};

describe.each(Object.entries(CASES))("%s", (_, cases) => {
  test.each(cases)("%j", (markdown, expected) => {
    expect(shown(markdown)).toBe(expected);
  });
});

test.each([
  "$5 and $10",
  "R$10 ou R$ 20, US$5",
  "$ x $ and $$ alone",
  "$HOME/$USER ${a}${b} $name.$ext",
  "x==1 and y==2, a == b == c, ===",
  "[^a-z] with no note",
  "Vec<T> and Fuse<I> and <B>b</B>",
  "Dear <your name>, use <b> or <img> in a <table>",
  "<script>alert(1)</script> <style>a</style> <blink>a</blink>",
  "<name>",
])("%j is text", (markdown) => {
  expect(shown(markdown)).toBe(`p(${markdown})`);
});

test("a script alone on its lines is text", () => {
  expect(shown("<script>\n\nx\n\n</script>")).toBe("p(<script>) p(x) p(</script>)");
});

test("plain text holds no markup", () => {
  const source =
    '---\nroom: "4"\n---\n> [!tip] <b>Try</b>[^1]\n> $\\frac{a}{b} \\le c^{2}$\n\n[^1]: ==Note==';
  expect(blocksText(presentBody(source, HERE), { titleOf: () => "", images: true })).toBe(
    "room: 4\nTry\na/b le c^2\nNote",
  );
});

test("links count in properties, titles, tags and footnotes, and not in formulas or attributes", () => {
  const source =
    '---\nk: [[node:a|A]]\n---\n> [!tip] [[node:b]]\n\n<div class="[[node:x]]">[[node:c]]</div> $[[node:y]]$\n\n[^1]: [[node:d]]';
  expect(findNodeLinks(source).map(({ target }) => target)).toEqual(["a", "b", "c", "d"]);
});

test("a file counts where it is drawn or linked", () => {
  const source =
    '![](attachment:a) <a href="attachment:b">b</a> [c] `[](attachment:x)` <!-- ![](attachment:y) -->\n\n[c]: attachment:c\n[d]: attachment:z';
  expect(findAttachments(source).map(({ start, end }) => source.slice(start, end))).toEqual([
    "attachment:a",
    "attachment:b",
    "attachment:c",
  ]);
});
