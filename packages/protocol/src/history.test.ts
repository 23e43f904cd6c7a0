import { expect, test } from "vitest";
import { undoRequestSchema } from "./history";

test("more change ids than a request can hold are refused as one fault", () => {
  const { error } = undoRequestSchema.safeParse({ change_ids: Array(300_000).fill(1) });
  expect(error.issues.length).toBe(1);
});
