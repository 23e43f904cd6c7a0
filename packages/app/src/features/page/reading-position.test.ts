import { expect, test, vi } from "vitest";
import { ReadingPosition } from "./reading-position";

vi.stubGlobal("requestAnimationFrame", (callback) => callback());

test.each([
  [200, []],
  [1000, [904]],
])("a match at %i, measured before the viewport is, scrolls to %j", (top, expected) => {
  const offsets = [];
  const position = new ReadingPosition(() => {});
  position.attach((offset) => offsets.push(offset));
  position.showMatch({ measure: (report) => report(0, top) });
  position.resized({ content: 5000, viewport: 800 });
  expect(offsets).toEqual(expected);
});
