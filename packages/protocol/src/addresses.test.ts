import { expect, test } from "vitest";
import { isLoopback, publicPagePath, readNodeId } from "./addresses";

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

test.each([
  ["http://localhost:4280/mcp", true],
  ["https://127.8.0.1", true],
  ["http://[::1]:80", true],
  ["http://localhost.example.com", false],
  ["http://localhost@example.com", false],
  ["http://192.168.1.2", false],
])("%s is loopback: %s", (address, expected) => {
  expect(isLoopback(address)).toBe(expected);
});
