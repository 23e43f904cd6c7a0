import { describe, expect, test } from "vitest";
import { planImport } from "./plan";
import { writeLinks } from "./write-links";

/** The planned nodes as indented titles with their bodies. A link shows as `[[node:Title]]`. */
function plan(files, isVault = false) {
  const source = Object.entries(files).map(([path, text]) => ({ path, text }));
  const { pages } = planImport({ files: source, localFiles: [], skipped: [], isVault });
  return pages
    .flatMap(({ nodes }) => nodes)
    .map(({ depth, title, body, links }) => [
      "  ".repeat(depth - 1) + title,
      writeLinks(body, links, (target) => target.title),
    ]);
}

function titles(files, isVault) {
  return plan(files, isVault).map(([title]) => title);
}

describe("the tree", () => {
  test("folders become nodes, and files are split at headings", () => {
    expect(
      plan({ "work/plan.md": "# The plan\n\nIntro\n\n## Goals\n\nShip\n\n### First\n\nSoon" }),
    ).toEqual([
      ["work", ""],
      ["  The plan", "Intro"],
      ["    Goals", "Ship"],
      ["      First", "Soon"],
    ]);
  });

  test.each(["guide/README.md", "guide/index.md", "guide/_index.md", "guide/guide.md", "guide.md"])(
    "%s is the folder's own page",
    (path) => {
      expect(plan({ [path]: "About", "guide/setup.md": "Steps" })).toEqual([
        ["guide", "About"],
        ["  setup", "Steps"],
      ]);
    },
  );

  test("a file stands for the folder beside it before the one around it", () => {
    expect(plan({ "tool/tool.md": "The package", "tool/tool/io.md": "" })).toEqual([
      ["tool", ""],
      ["  tool", "The package"],
      ["    io", ""],
    ]);
  });

  test("a comment in a heading moves to its body, unless it is code", () => {
    expect(
      plan({ "a.md": "## Contents <!-- omit in toc -->\n\n## The `<!-- x -->` form" }),
    ).toEqual([
      ["a", ""],
      ["  Contents", "<!-- omit in toc -->"],
      ["  The <!-- x --> form", ""],
    ]);
  });

  test("a second page for a folder stays a child of it", () => {
    expect(plan({ "a/README.md": "One", "a/index.md": "Two" })).toEqual([
      ["a", "One"],
      ["  index", "Two"],
    ]);
  });

  test("siblings follow a README, their front matter's order, then their names' numbers", () => {
    const files = {
      "10.md": "",
      "9.md": "",
      "README.md": "",
      "z.md": "---\nsidebar_position: 1\n---\n",
    };
    expect(titles(files)).toEqual(["README", "z", "9", "10"]);
  });

  test("siblings with the same heading are told apart by name", () => {
    expect(titles({ "en/index.md": "# Docs", "es/index.md": "# Docs" })).toEqual([
      "Docs (en)",
      "Docs (es)",
    ]);
  });
});

describe("titles", () => {
  test.each([
    ["a.md", "---\ntitle: 1.10\n---\nText", ["1.10"]],
    ["a.md", "---\ntitle: M&eacute;tricas\n---\n", ["Métricas"]],
    ["a.md", "---\ntitle: Same\n---\n# Same\nText", ["Same"]],
    ["a.md", "<!-- draft -->\n\n![logo](logo.png)\n\n# Tool", ["Tool"]],
    ["a.md", "# Setup {#install}", ["Setup"]],
    ["ch03-data-types.md", "## Data Types\n\nText", ["Data Types"]],
    ["2026-03-01.md", "## Tasks\n\nText", ["2026-03-01", "  Tasks"]],
    ["notes.md", "Text\n\n# To do", ["notes", "  To do"]],
    ["notes.md", "# One\n\n# Two", ["notes", "  One", "  Two"]],
    ["empty.md", "", ["empty"]],
  ])("%s holding %j", (path, text, expected) => {
    expect(titles({ [path]: text })).toEqual(expected);
  });

  test("in an Obsidian vault, a note's name is its title", () => {
    expect(titles({ "Ana.md": "# Contact" }, true)).toEqual(["Ana", "  Contact"]);
  });
});

test.each([
  ["A %%b --> c%% d", "A <!-- b --&gt; c --> d"],
  ["A %%b\n\n# c%%", "A <!-- b  # c -->"],
  ["A\n\n%%\nb\n\n# c", "A\n\n<!-- \nb\n\n# c -->"],
  ["`%%a%%`\n\n```mermaid\n%% b\n```", "`%%a%%`\n\n```mermaid\n%% b\n```"],
])("in a vault, what %j hides stays hidden", (text, body) => {
  expect(plan({ "a.md": text }, true)).toEqual([["a", body]]);
});

describe("front matter", () => {
  test("a title alone leaves no trace, and other fields are kept out of sight", () => {
    expect(plan({ "a.md": "---\ntitle: A\n---\n\nText" })).toEqual(plan({ "a.md": "# A\n\nText" }));
    expect(plan({ "a.md": "---\ntitle: A\ntags: [x]\n---\nText" })).toEqual([
      ["A", "<!--\ntags: [x]\n-->\n\nText"],
    ]);
  });

  test.each(["title: Plan: part 2\n", "title: *New*\n"])(
    "%j is not YAML, and is kept whole",
    (fields) => {
      expect(plan({ "a.md": `---\n${fields}---\nText` })).toEqual([
        ["a", `<!--\n${fields}-->\n\nText`],
      ]);
    },
  );

  test("two rules are no front matter", () => {
    const text = "---\n\nA thought.\n\n---\n\nAnother.";
    expect(plan({ "a.md": text })).toEqual([["a", text]]);
  });
});

describe("links", () => {
  const others = {
    "docs/Café plan.md": "---\naliases: [Coffee]\n---\n## Costs\n\n## Costs {#extra}\n\n### Beans",
    "docs/api/README.md": "# API",
  };
  function linked(text) {
    return plan({ ...others, "docs/here.md": text }).find(([title]) => title === "  here")[1];
  }

  test.each([
    ["[the plan](Caf%C3%A9%20plan.md)", "[[node:Café plan|the plan]]"],
    ["[Café plan](<./café plan.md>)", "[[node:Café plan]]"],
    ["[**see** `this`](../docs/Café%20plan.html#beans)", "[[node:Beans|see this]]"],
    ["[x](Café%20plan.md#extra) [y](Café%20plan.md#gone)", "[[node:Costs|x]] [[node:Café plan|y]]"],
    [
      "[a](api) [b](api/) [c](/docs/api/README.md) [d](../api/)",
      "[[node:API|a]] [[node:API|b]] [[node:API|c]] [[node:API|d]]",
    ],
    ['[a](api "Read first")', "[[node:API|a]]<!-- Read first -->"],
    ["> [two\n> lines](api)", "> [[node:API|two lines]]"],
    ["[a][ref] and [ref]\n\n[ref]: api", "[[node:API|a]] and [[node:API|ref]]\n\n[ref]: api"],
    ["[see [a](api)]", "[see [[node:API|a]]\\]"],
    [
      "[[Café plan]] [[coffee]] ![[API]]",
      "[[node:Café plan]] [[node:Café plan|coffee]] [[node:API]]",
    ],
    ["[[docs/Café plan#Beans|beans]]", "[[node:Beans|beans]]"],
    ["| a |\n|---|\n| [[API\\|x]] |", "| a |\n|---|\n| [[node:API|x]] |"],
    ["[[API]](old) [[1]](./api)", "[[node:API]](old) [[node:API|[1]]]"],
    ["[down](#below)\n\n## Below", "[[node:Below|down]]"],
  ])("%j becomes a node link", (text, expected) => {
    expect(linked(text)).toBe(expected);
  });

  test.each([
    "`[a](api)` `[[API]]`",
    "```\n[a](api)\n```",
    "    [a](api)",
    "<!-- [a](api) -->",
    "\\[a](api)",
    "![a](api)",
    "[a <!-- note -->](api)",
    "[![badge](b.svg)](api)",
    "[[API]](https://example.com/api)",
    "[a](https://example.com/api) [b](missing.md) [[Nowhere]] [c](#nowhere)",
    "[api][web]\n\n[api]: api\n[web]: https://example.com",
  ])("%j stays as it is", (text) => {
    expect(linked(text)).toBe(text);
  });

  test("of two notes with one name, the nearer is meant", () => {
    const files = { "a/Log.md": "# Log A", "b/Log.md": "# Log B", "b/x.md": "[[Log]]" };
    expect(plan(files).at(-1)[1]).toBe("[[node:Log B|Log]]");
  });

  test("a link to a file leads to the file, whatever its headings are", () => {
    const files = { "a.md": "[x](b.md) [[b]]", "b.md": "## 🎉\n\n## ???" };
    expect(plan(files)[0][1]).toBe("[[node:b|x]] [[node:b]]");
  });

  test("a heading's name tells it from those that differ only in signs", () => {
    const names = ["C", "C++", "1.10", "11.0", "Step", "Step", "Step 1", "🎉", "🔥"];
    const files = {
      "a.md": names.map((name) => `[[b#${name}|x]]`).join(""),
      "b.md": names.map((name) => `## ${name}`).join("\n"),
    };
    expect(plan(files)[0][1]).toBe(names.map((name) => `[[node:${name}|x]]`).join(""));
  });

  test.each([true, false])("a name means a note before a bare folder (vault: %s)", (isVault) => {
    const files = {
      "Home.md": "[[Projects]] [[Maps]]",
      "Maps/Projects.md": "---\ntitle: The note\n---\n",
      "Projects/Roof.md": "",
    };
    expect(plan(files, isVault)[0][1]).toBe("[[node:The note|Projects]] [[node:Maps]]");
  });

  test("links that would take a node past its limit stay as written, with a warning", () => {
    const files = [
      { path: "a.md", text: "[[b]] ".repeat(5000) },
      { path: "b.md", text: "" },
    ];
    const { pages, warnings } = planImport({ files, localFiles: [], skipped: [], isVault: false });
    expect(pages[0].nodes[0].links).toHaveLength(1810);
    expect(warnings).toMatchObject([
      { path: "a.md", reason: expect.stringContaining("3190 links") },
    ]);
  });
});
