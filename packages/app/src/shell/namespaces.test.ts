import { describe, expect, test } from "vitest";
import { namespaces } from "./namespaces";

/** Each key with the placeholders that its text uses. */
function shape(strings, prefix = "") {
  return Object.entries(strings)
    .flatMap(([key, value]) => {
      if (typeof value !== "string") return shape(value, `${prefix}${key}.`);
      const placeholders = [...new Set(value.match(/{{.*?}}/g))].sort();
      return `${prefix}${key} ${placeholders.join(" ")}${value.trim() === "" ? "(empty)" : ""}`;
    })
    .sort();
}

describe.each(Object.entries(namespaces))("the %s strings", (_, strings) => {
  test.each(["es", "pt-BR"])("have the English keys and placeholders in %s", (language) => {
    expect(shape(strings[language])).toEqual(shape(strings.en));
  });
});
