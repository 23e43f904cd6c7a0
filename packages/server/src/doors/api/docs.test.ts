import { readFileSync } from "node:fs";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { ERROR_STATUS } from "@aiwiki/protocol/errors";
import { OPERATION_FIELDS, operationSchema } from "@aiwiki/protocol/operations";
import { expect, test } from "vitest";
import { TOOLS } from "../mcp/server";

/** The rows of the table whose header starts with `heading`, without backticks. */
function table(file, heading) {
  const text = readFileSync(new URL(`../../../../../docs/${file}`, import.meta.url), "utf8");
  const [rows] = new RegExp(`^\\| ${heading} +\\|.*\\n(?:\\|.*\\n)+`, "m").exec(text);
  return rows
    .replaceAll("`", "")
    .trim()
    .split("\n")
    .slice(2)
    .map((row) =>
      row
        .split("|")
        .slice(1, -1)
        .map((cell) => cell.trim()),
    );
}

const listed = (names, isRequired) =>
  names.map((name) => (isRequired(name) ? name : `${name}?`)).join(", ");

test("docs/api.md lists every route with its fields", () => {
  const objects = Object.fromEntries(table("api.md", "Object"));
  const documented = table("api.md", "Route").map(([route, takes, gives]) => [
    route,
    takes,
    objects[gives] ?? gives,
  ]);
  const actual = Object.values(endpoints).map(({ method, path, input, output, bytes }) => [
    `${method} ${path.replace("/api/wikis/:wiki_id", "W")}`,
    listed(
      Object.keys(input.shape).filter((name) => !path.includes(`:${name}`)),
      (name) => !input.shape[name].safeParse(undefined).success,
    ),
    bytes === "reply" ? "The bytes" : Object.keys(output.shape).join(", "),
  ]);
  expect(documented.sort()).toEqual(actual.sort());
});

test("docs/api.md lists every operation with its fields", () => {
  const sample = {
    node_id: "abcdef12",
    parent_id: "abcdef12",
    expected_version: 1,
    version: 1,
    title: "T",
    body_md: "",
    text: "",
    find: "a",
    replace: "",
    into_id: "abcdef12",
    edits: [{ find: "a", replace: "" }],
  };
  const actual = Object.entries(OPERATION_FIELDS).map(([op, fields]) => {
    const without = (missing) =>
      Object.fromEntries(
        Object.entries(sample).filter(([name]) => name in fields && name !== missing),
      );
    return [
      op,
      listed(
        Object.keys(fields),
        (name) => !operationSchema.safeParse({ op, ...without(name) }).success,
      ),
    ];
  });
  expect(table("api.md", "`op`")).toEqual(actual);
});

test("docs/api.md lists every error code under its status", () => {
  const documented = table("api.md", "Status").flatMap(([status, codes]) =>
    codes.split(", ").map((code) => [code, Number(status)]),
  );
  expect(Object.fromEntries(documented)).toEqual(ERROR_STATUS);
});

test("docs/mcp.md lists every tool with its arguments", () => {
  const actual = [...TOOLS].map(([name, { listing }]) => {
    const { properties, required = [] } = listing.inputSchema;
    return [name, listed(Object.keys(properties), (field) => required.includes(field))];
  });
  expect(table("mcp.md", "Tool")).toEqual(actual);
});
