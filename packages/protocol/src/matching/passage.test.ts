import { expect, test } from "vitest";
import { findTerms } from "./find";
import { findPassage, findPassageAmong } from "./passage";

const FILLER = " Other words lie between.".repeat(20);

// ^ stands before the match that is to be found.
test.each([
  ["a phrase", `The dog was hot.${FILLER} Buy a ^hot dog here.`, "hot dog", "…Buy a hot dog here."],
  [
    "a repeated word",
    `C++ is old.${FILLER} Unlike ^C++, it is safe.`,
    "c++",
    "…Unlike C++, it is safe.",
  ],
  ["an emoji", `⚠️ Wet floor.${FILLER} ^⚠️ Mind the gap.`, "⚠", "…⚠️ Mind the gap."],
  [
    "an unspaced script",
    `备份很慢。${FILLER}我们的^备份策略很简单`,
    "备份",
    "…我们的备份策略很简单",
  ],
  [
    "the row that has all the words",
    "Right side\nShift key\n^Right-shift",
    "right shift",
    "…Right side Shift key Right-shift",
  ],
  [
    "a list, drawn with numbers",
    "1.\nPack tea\n2.\nBoil water\n3.\nPour ^tea\n4.\nDrink",
    "tea",
    "…[x] Boil water [ ] Pour tea [ ] Drink",
  ],
  [
    "an edited passage",
    `Tea is fine.${FILLER} We now buy ^tea from Kim.`,
    "tea",
    "…We buy tea from Ana.",
  ],
  [
    "the densest, where the passage is gone",
    `Tea.${FILLER} ^Green tea.`,
    "black green tea",
    "…Black.",
  ],
  [
    "the densest, with no snippet",
    `tea, tea.${FILLER} Tea is not green.${FILLER} ^Green tea.`,
    "green tea",
    "",
  ],
])("a page opens at %s", (_, marked, find, snippet) => {
  expect(findPassage(marked.replace("^", ""), findTerms(find), snippet)).toBe(marked.indexOf("^"));
});

test("the passage is found among blocks, also by its neighbours", () => {
  const terms = findTerms("done");
  const texts = ["Monday", "Done", "", "Tuesday", "Done"];
  expect(findPassageAmong(texts, terms, "…Tuesday Done")).toBe(4);
  expect(findPassageAmong(texts, terms)).toBe(1);
  expect(findPassageAmong(["nothing here"], terms, "Done")).toBe(-1);
});
