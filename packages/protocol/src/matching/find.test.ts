import { expect, test } from "vitest";
import { findMatches, findTerms } from "./find";

function marked(text, find) {
  return findMatches(text, findTerms(find)).map(({ start, end }) => text.slice(start, end));
}

test.each([
  ["Ask João first", "joao", ["João"]],
  ["Ask Joa\u0303o first", "JOÃO", ["Joa\u0303o"]],
  ["Retention policy", "retenti", ["Retention"]],
  ["call refreshAccessToken()", "access token", ["Access", "Token"]],
  ["src/auth/session.ts and OPS-4412", "session.ts 4412", ["session", "ts", "4412"]],
  ["我们的备份策略很简单", "备份", ["备份"]],
  ["IT fixed its items", "IT", ["IT"]],
  ["a concatenated cat", "cat", ["cat"]],
  ["in C, and in C++", "c++", ["C++"]],
  ["⚠️ Mind the gap", "⚠️", ["⚠"]],
  ["备份的份额", "备份", ["备份"]],
  ["备份的份额", "额", ["额"]],
  ["anything", "( | !", []],
])("in %j, %j marks %j", (text, find, expected) => {
  expect(marked(text, find)).toEqual(expected);
});
