import fc from "fast-check";
import { expect, test } from "vitest";
import { splitDocument } from "../markdown/sections";
import { allParts, partsWithin } from "./parts";
import { landmarksIn } from "./places";
import { presentBody, presentLazily } from "./present";

const HERE = { level: 1, origin: "https://wiki.example", audience: "public" };
const RUNS = {
  seed: Number(process.env.FUZZ_SEED ?? 17),
  numRuns: Number(process.env.FUZZ_RUNS ?? 600),
};

const TAGS = "details summary div p table tr td ul li h2 pre b code sup span Tab".split(" ");
const LINE_STARTS = [
  "\n",
  "\n",
  "\n\n",
  "\n> ",
  "\n- ",
  "\n  ",
  "\n# ",
  "\n---\n",
  "---\nk: ",
  "\n> [!note]- ",
];
const SIGNS = [
  "$",
  "\n$$\n",
  "==",
  "*",
  "[^1] ",
  "\n[^1]: ",
  "\n[^b]: ",
  "<hr>",
  '<a id="x">',
  "</a>",
];
const MARKUP = [
  ...TAGS.flatMap((name) => [`<${name}>`, `</${name}>`, `\n<${name}>\n`, `\n</${name}>\n`]),
  ...LINE_STARTS,
  ...SIGNS,
];

/** Markup with a numbered word, made by `word`, after some of its pieces. */
function documents(word) {
  return fc
    .array(fc.tuple(fc.constantFrom(...MARKUP), fc.boolean()), { maxLength: 25, size: "max" })
    .map((pieces) => pieces.map(([mark, has], index) => mark + (has ? word(index) : "")).join(""));
}

const plain = documents((index) => `w${index}w`);
const wordsIn = (text) => (text.match(/w\d+w/g) ?? []).toSorted();

test("every word shows once, whatever the markup around it", () => {
  fc.assert(
    fc.property(plain, (markdown) => {
      expect(wordsIn(JSON.stringify(presentBody(markdown, HERE)))).toEqual(wordsIn(markdown));
    }),
    RUNS,
  );
});

test("a split keeps every word", () => {
  fc.assert(
    fc.property(plain, (markdown) => {
      const kept = wordsIn(JSON.stringify(splitDocument("Doc", markdown)));
      expect([...new Set(kept)]).toEqual(wordsIn(markdown));
    }),
    RUNS,
  );
});

test("a body drawn block by block is the whole body", () => {
  fc.assert(
    fc.property(plain, (markdown) => {
      const [whole, lazy] = [presentBody(markdown, HERE), presentLazily(markdown)];
      expect(lazy.flatMap((block) => block.landmarks(HERE))).toEqual(landmarksIn(whole));
      expect(lazy.flatMap((block) => block.present(HERE))).toEqual(whole);
    }),
    RUNS,
  );
});

test.each(["<!-- secret -->", "x<!-- secret\n<div>\n$$\nsecret\n$$\nsecret -->"])(
  "the comment %j shows nowhere",
  (comment) => {
    fc.assert(
      fc.property(
        documents(() => comment),
        (markdown) => {
          // A heading ends with its line, and a comment in it must too.
          fc.pre(!(comment.includes("\n") && markdown.includes("# ")));
          expect(JSON.stringify(presentBody(markdown, HERE))).not.toContain("secret");
        },
      ),
      RUNS,
    );
  },
);

test("a tag passes on no attribute but its own few, and no address that could run", () => {
  const address = fc.constantFrom(
    "javascript:x",
    " JaVa\tscript:x",
    "&#106;avascript:x",
    "data:text/html,x",
    "data:image/svg+xml;x",
    "https://a.example",
  );
  const name = fc.constantFrom("href", "src", "HREF", "onclick", "style", "srcset", "class");
  const attributes = fc.array(fc.tuple(name, fc.constantFrom('"', "'"), address), { maxLength: 3 });
  fc.assert(
    fc.property(fc.constantFrom("a", "img", ...TAGS.slice(0, -1)), attributes, (tag, given) => {
      const written = given.map(([key, quote, value]) => ` ${key}=${quote}${value}${quote}`);
      const parts = allParts(presentBody(`<${tag}${written.join("")}>a</${tag}>`, HERE));
      const followed = parts.flatMap(({ destination, url, loading }) =>
        loading?.when === "at-once" ? url : (destination?.url ?? []),
      );
      expect(followed.filter((url) => url !== "https://a.example")).toEqual([]);
      expect(JSON.stringify(parts)).not.toMatch(/onclick|style|srcset|class/);
    }),
    RUNS,
  );
});

const depthOf = (parts) =>
  parts.reduce((most, part) => Math.max(most, 1 + depthOf(partsWithin(part))), 0);

test.each(["details", "ul", "b"])(
  "5,000 nested <%s> keep their text, at a depth that can be drawn",
  (tag) => {
    const blocks = presentBody(`${`<${tag}>`.repeat(5000)}word${`</${tag}>`.repeat(5000)}`, HERE);
    expect(depthOf(blocks)).toBeLessThan(100);
    expect(JSON.stringify(blocks)).toContain("word");
  },
);
