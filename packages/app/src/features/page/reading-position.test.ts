import { expect, test } from "vitest";
import { ReadingPosition } from "./reading-position";

test("a page that is drawn again follows its growth back to the reader's place, then lets go", () => {
  const offsets = [];
  const position = new ReadingPosition(() => {});
  const detach = position.attach(() => {});
  position.scrolled(3000);
  detach();
  position.attach((offset) => offsets.push(offset));
  for (const content of [1800, 5000, 9000]) position.resized({ content, viewport: 800 });
  expect(offsets).toEqual([1000, 3000]);
});
