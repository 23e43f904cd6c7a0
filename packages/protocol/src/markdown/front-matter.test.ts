import { expect, test } from "vitest";
import { frontMatterAsCode, splitFrontMatter } from "./front-matter";
import { markdownParser } from "./parser";

test.each([
  ["---\ntitle: A\n---\n", "title: A\n"],
  ["---\ntitle:A\n---\n", "title:A\n"],
  ["--- \n# Note\ntítulo: A\n\ntags: [\n  b\n]\n...\n", "# Note\ntítulo: A\n\ntags: [\n  b\n]\n"],
  ['---\n"due date": 1\n---\n', '"due date": 1\n'],
])("%j is front matter", (opening, yaml) => {
  expect(splitFrontMatter(`${opening}Text`)).toEqual({ yaml, hasFields: true, body: "Text" });
});

test.each(["---\n---\n", "---\n# title: A\n---\n"])("%j has no fields", (opening) => {
  expect(splitFrontMatter(opening)).toMatchObject({ hasFields: false, body: "" });
});

test.each([
  "---\nA paragraph between rules.\n\n---\n",
  "---\nNote: this is prose.\n\nSo is this.\n\n---\n",
  "---\n# Intro\n\nOwner: Ana\n\n## Goals\n\n- ship\n\n---\n",
  "---\nMeeting date: Monday\nWe met and talked.\n\n# Decisions\n---\n",
  "---\ntitle: Never closed\n",
  "Text\n---\ntitle: A\n---\n",
])("%j is ordinary markdown", (markdown) => {
  expect(splitFrontMatter(markdown)).toBeNull();
});

test("no line of the front matter ends its block of code", () => {
  const yaml = "sample: |\n  ~~~~\n  # Not a heading\n";
  expect(markdownParser.parse(frontMatterAsCode(yaml), {})).toMatchObject([{ content: yaml }]);
});
