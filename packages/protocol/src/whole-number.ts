import { z } from "zod";

/** A whole number in a range, given as a number or, as a query has it, as text. */
export function wholeNumber(min: number, max: number): z.ZodType<number, number | string> {
  const rule = `must be a whole number from ${min} to ${max}`;
  return z.preprocess(
    (given: number | string) => (typeof given === "string" ? Number(given) : given),
    z.int(rule).min(min, rule).max(max, rule),
  );
}
