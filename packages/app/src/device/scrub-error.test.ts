import { CallError } from "@aiwiki/client/call-error";
import { expect, test } from "vitest";
import { isFault, scrub } from "./scrub-error";

const SECRET = "Secret plan\n    at secret (secret.md:1:2)\naiwiki_session_secret";

test.each([
  [new TypeError(SECRET, { cause: SECRET }), "TypeError"],
  [
    new CallError("internal", SECRET, 500, {
      current: { version: 1, title: SECRET, body_md: SECRET },
    }),
    "CallError internal",
  ],
  [Object.assign(new Error(SECRET), { name: "Secret plan" }), "Error"],
  [SECRET, "A thrown string"],
])("no text of the wiki's is left in a report (%#)", (thrown, message) => {
  const safe = scrub(thrown);
  expect(safe.message).toBe(message);
  expect(JSON.stringify(safe, Object.getOwnPropertyNames(safe))).not.toMatch(/secret/i);
});

test("a report keeps where the error was thrown", () => {
  expect(scrub(new Error(SECRET)).stack.split("\n")[1]).toContain("scrub-error.test.ts");
});

test("refusals and lost connections are not faults", () => {
  const errors = [
    new CallError("unreachable", "", null),
    new CallError("version_conflict", "", 409),
    new CallError("internal", "", 500),
    new TypeError("x"),
  ];
  expect(errors.map(isFault)).toEqual([false, false, true, true]);
});
