import { findNodeLinks } from "@aiwiki/protocol/markdown/node-links";
import { expect, test } from "vitest";
import { insertLink } from "./insert-link";

// Braces stand for the selection, and ^ for the caret afterwards.
test.each([
  ["See {} now", "See [[node:id]]^ now"],
  ["See {the plan} now", "See [[node:id|the plan]]^ now"],
  ["See{ the plan }now", "See [[node:id|the plan]]^ now"],
  ["{two\nlines}", "two\nlines[[node:id]]^"],
  ["{a]]b}", "a]]b[[node:id]]^"],
  ["See {**the plan**} now", "See **[[node:id|the plan]]^** now"],
  ["See _{the plan}_ now", "See _[[node:id|the plan]]^_ now"],
  ["{- [ ] Renew}", "- [ ] [[node:id|Renew]]^"],
  ["{## snake_case}", "## [[node:id|snake_case]]^"],
  ["{the **big** plan}", "the **big** plan[[node:id]]^"],
  ["Run {`make`} now", "Run `make`[[node:id]]^ now"],
  ["Run `{make}` now", "Run `make`[[node:id]]^ now"],
  ["这是{**重点**}内容", "这是**[[node:id|重点]]^**内容"],
])("a link goes into %j", (given, expected) => {
  const selection = { start: given.indexOf("{"), end: given.indexOf("}") - 1 };
  const { body, caret } = insertLink(given.replace(/[{}]/g, ""), selection, "id");
  expect(`${body.slice(0, caret)}^${body.slice(caret)}`).toBe(expected);
  expect(findNodeLinks(body)).toHaveLength(1);
});
