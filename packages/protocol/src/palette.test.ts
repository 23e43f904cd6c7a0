import { describe, expect, test } from "vitest";
import { palette } from "./palette";

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => Number.parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const grounds = ["page", "card", "fill", "selected", "sidebar", "notice"];
const pairs = [
  ...["text", "quiet", "link", "danger", "info", "accent", "warning"].flatMap((ink) =>
    grounds.map((ground) => [ink, ground]),
  ),
  ...["added", "removed"].flatMap((ink) => [
    [ink, "page"],
    [ink, `${ink}Tint`],
    [ink, `${ink}Mark`],
    ["text", `${ink}Mark`],
  ]),
  ["onFill", "primary"],
  ["onFill", "dangerFill"],
  ["text", "highlight"],
];

describe.each(Object.entries(palette))("the %s palette", (_, colors) => {
  test("keeps text at a contrast of 4.5 or more", () => {
    expect(pairs.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual(
      [],
    );
  });
});
