import { expect, test } from "vitest";
import { contentsOf, findPlace, placesOf } from "./places";
import { presentLazily } from "./present";

function placesIn(...nodes) {
  const shown = nodes.map(([title, depth, body], index) => {
    const surroundings = { level: depth + 1, origin: "", audience: "members" };
    const landmarks = presentLazily(body).map((block) => block.landmarks(surroundings));
    return { id: `n${index}`, title, depth, landmarks };
  });
  return placesOf(shown, {});
}

const places = placesIn(
  ["Set up", 0, 'Text\n\n## Set up\n\n<a id="Café"></a>'],
  ["Set up", 1, "## `C++` & Café\n\n### Deep"],
  ["Café", 1, '<span id="Old_name">a</span>'],
);

test.each([
  ["set-up", "n0", 1],
  ["set-up-1", "n1", null],
  ["c--caf%C3%A9", "n1", 0],
  ["Caf%C3%A9", "n2", null],
  ["user-content-café", "n0", 2],
  ["Old_name", "n2", 0],
  ["100%", undefined, undefined],
])("#%s leads to %s, block %s", (anchor, nodeId, block) => {
  const place = findPlace(places, anchor);
  expect([place?.nodeId, place?.block]).toEqual([nodeId, block]);
});

test("contents are the top two levels, where there are several", () => {
  expect(contentsOf(places).map(({ text }) => text)).toEqual([
    "Set up",
    "Set up",
    "C++ & Café",
    "Café",
  ]);
  expect(contentsOf(placesIn(["Page", 0, "## One\n\n## Two"]))).toEqual([]);
});
