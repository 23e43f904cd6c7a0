import { afterEach, expect, test, vi } from "vitest";
import { parseHost, parsePort, parsePublicUrl, switchFromEnv } from "./serve-settings";

afterEach(() => vi.unstubAllEnvs());

test.each([
  [parsePort, " 8080 ", 8080],
  [parseHost, "[::1]", "::1"],
  [parsePublicUrl, "HTTPS://Wiki.Example.com/", "https://wiki.example.com"],
])("%o reads %j", (parse, text, value) => {
  expect(parse(text)).toBe(value);
});

test.each([
  [parsePort, "65536"],
  [parsePort, ""],
  [parsePort, "80x"],
  [parseHost, ""],
  [parseHost, "http://localhost"],
  [parsePublicUrl, "wiki.example.com"],
  [parsePublicUrl, "localhost:4280"],
  [parsePublicUrl, "https://example.com/wiki"],
])("%o refuses %j", (parse, text) => {
  expect(() => parse(text)).toThrow(/^Use /);
});

test("a switch is on only when its value says so", () => {
  const values = { false: false, "0": false, off: false, TRUE: true, "1": true, "yes ": true };
  expect(switchFromEnv("SOME_SWITCH")).toBe(false);
  for (const [text, expected] of Object.entries(values)) {
    vi.stubEnv("SOME_SWITCH", text);
    expect(switchFromEnv("SOME_SWITCH")).toBe(expected);
  }
  vi.stubEnv("SOME_SWITCH", "nope");
  expect(() => switchFromEnv("SOME_SWITCH")).toThrow("must be true or false");
});
