import { expect, test } from "vitest";
import { isOutside, placesAmong } from "./places";

const children = ["a", "b", "c"].map((id) => ({ id, title: id }));

test("a node from elsewhere can go at the end, the start or between any two", () => {
  expect(placesAmong(children, "x").map(({ fields }) => fields)).toEqual([
    {},
    { before_id: "a" },
    { after_id: "a" },
    { after_id: "b" },
  ]);
  expect(placesAmong([], "x")).toEqual([{ key: "last", fields: {}, current: false }]);
});

test.each([
  ["a", "first"],
  ["b", "a"],
  ["c", "last"],
])("%s is not its own neighbour, and is now at %s", (id, key) => {
  const places = placesAmong(children, id);
  expect(places.flatMap(({ fields }) => Object.values(fields))).not.toContain(id);
  expect(places.filter(({ current }) => current)).toMatchObject([{ key }]);
});

test("a node and its descendants are no parent for it", () => {
  expect(isOutside({ id: "a", path: [] }, "a")).toBe(false);
  expect(isOutside({ id: "d", path: children }, "b")).toBe(false);
  expect(isOutside({ id: "d", path: children }, "x")).toBe(true);
});
