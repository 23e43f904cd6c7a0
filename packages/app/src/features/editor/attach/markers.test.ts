import { expect, test } from "vitest";
import { carrySelection } from "../carry-selection";
import { insertMarkers, markersIn, newMarker, replaceMarker } from "./markers";

const A = newMarker("0000000a", "a.png");
const B = newMarker("0000000b", "b [1]\n.pdf");

test.each([
  ["", undefined, `${A.text}|`],
  ["```\nx\n```", undefined, `\`\`\`\nx\n\`\`\`\n\n${A.text}|`],
  ["One\n", undefined, `One\n\n${A.text}|`],
  ["Look! Here", 5, `Look! ${A.text}| Here`],
  ["- \n- b", 2, `- ${A.text}|\n- b`],
  ["# Text", 0, `${A.text}|\n\n# Text`],
])("a marker goes into %j at %s", (body, at, expected) => {
  const inserted = insertMarkers(body, at, [A]);
  expect(inserted).toEqual({ body: expected.replace("|", ""), caret: expected.indexOf("|") });
});

test("a label typed during the upload is kept", () => {
  const body = `${A.text} ${A.text.replace("a.png", () => "The $& lease")}`;
  expect(replaceMarker(body, A, "![a.png](attachment:a)")).toBe(
    "![a.png](attachment:a) ![The $& lease](attachment:a)",
  );
});

test("each marker is found and replaced by itself, whatever its file is called", () => {
  const { body } = insertMarkers("", 0, [A, B]);
  expect(markersIn(body)).toEqual([A, B]);
  expect(replaceMarker(body, B, "[$& $1](attachment:b)")).toBe(
    `${A.text}\n\n[$& $1](attachment:b)`,
  );
});

test.each([
  ["o|ne [m] two", "o|ne ![picture] two"],
  ["one |[m] two", "one |![picture] two"],
  ["one [m]| two", "one ![picture]| two"],
  ["one [m] tw|o", "one ![picture] tw|o"],
  ["one [|m] two", "one | two"],
  ["one [m] two|", "one  two|"],
])("the caret of %j stays by its text", (before, after) => {
  const [from, to] = [before, after].map((text) => text.indexOf("|"));
  expect(
    carrySelection({ start: from, end: from }, before.replace("|", ""), after.replace("|", "")),
  ).toEqual({ start: to, end: to });
});
