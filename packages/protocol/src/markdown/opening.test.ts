import { expect, test } from "vitest";
import { presentBody } from "../presentation/present";
import { openingOf } from "./opening";

const present = (markdown) => presentBody(markdown, { level: 1, origin: "", audience: "members" });

test("front matter is never cut", () => {
  expect(openingOf("---\nroom: 4\nname: Kim\n---\nText", 8)).toBe("---\nroom: 4\nname: Kim\n---");
});

test.each([
  "Hello\n\n<!--\nprivate\n\nnote\n-->",
  "Hello <!-- a\nprivate\nnote -->",
  "```mermaid\ngraph TD\n\nA --> B\n```",
  "$$\na + b + c\n= d\n$$",
  "| a | b |\n|---|---|",
  "A claim[^1] and [a Link]",
])("the opening of %j shows it as the whole body does", (start) => {
  const body = `${start}\n\n${"More.\n\n".repeat(9)}[^1]: Note\n\n[a link]: https://example.com`;
  const opening = openingOf(body, 8);
  expect(opening).not.toContain("More");
  expect(present(opening).filter(({ kind }) => kind !== "footnotes")).toEqual(
    present(body).slice(0, 1),
  );
});
