import { expect, test, vi } from "vitest";
import { orderDrawings } from "./drawing-queue";
import { findDrawables } from "./find-drawables";

vi.mock("./threads", () => ({
  drawInThread: async ({ tex }) => ({
    drawing: { runs: tex },
    tookMs: tex === "slow" ? 60_000 : 1,
  }),
}));

async function drawn(body) {
  const orders = orderDrawings("wiki", findDrawables(body));
  await Promise.all(orders.map(({ ready }) => ready));
  return orders.map(({ result }) => result.drawing.runs);
}

test("what one page has no time left for is still drawn for another", async () => {
  expect(await drawn("$slow$ $x$")).toEqual(["slow", undefined]);
  expect(await drawn("$slow$ $x$")).toEqual(["slow", undefined]);
  expect(await drawn("$x$")).toEqual(["x"]);
});
