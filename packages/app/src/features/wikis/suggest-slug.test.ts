import { slugSchema } from "@aiwiki/protocol/wikis";
import { assert, property, string } from "fast-check";
import { expect, test } from "vitest";
import { suggestSlug } from "./suggest-slug";

test.each([
  ["Field Notes", "field-notes"],
  ["Configurações do João", "configuracoes-do-joao"],
  ["Año nuevo".normalize("NFD"), "ano-nuevo"],
  ["  Ana’s notes: Q3 / Q4! ", "anas-notes-q3-q4"],
  ["Straße", "strasse"],
  ["IT", "it-wiki"],
  ["备份 🙂", ""],
  [`${"a".repeat(39)} b`, "a".repeat(39)],
])("%j suggests %j", (title, slug) => {
  expect(suggestSlug(title)).toBe(slug);
});

test("a suggestion is empty or a slug that the server takes", () => {
  assert(
    property(string({ unit: "grapheme", maxLength: 80, size: "max" }), (title) => {
      const slug = suggestSlug(title);
      return slug === "" || slugSchema.safeParse(slug).data === slug;
    }),
    { seed: 1 },
  );
});
