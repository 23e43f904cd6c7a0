import { expect, test } from "vitest";
import { publicPagePath, readNodeId } from "./addresses";

const id = "a1b2c3d4-0000-4000-8000-000000000001";
const wikiId = "ffffffff-0000-4000-8000-000000000002";

test.each([
  ` ${id.toUpperCase()} `,
  `[[node:${id}|x]]`,
  `aiwiki://n/${id}`,
  `http://h/wikis/${wikiId}/pages/${id}/edit`,
  `https://h/w/notes/${id}-title#part`,
])("%s names the node", (given) => expect(readNodeId(given)).toBe(id));

test.each(["", "a1b2c3d", "Meeting notes", `http://h/wikis/${wikiId}`])("%j names none", (given) =>
  expect(readNodeId(given)).toBeNull(),
);

test.each([
  ["Why? A/B: tests", "-why-ab-tests"],
  ["Reunião", "-reuni%C3%A3o"],
  ["❤️ 🎉", ""],
])("the public address of %s", (title, end) => {
  expect(publicPagePath("notes", { id, title })).toBe(`/w/notes/${id}${end}`);
});
