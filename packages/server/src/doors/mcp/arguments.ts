import { storableText } from "@aiwiki/protocol/text";
import { z } from "zod";

export const cursor = storableText.max(200).optional();

export const since = z
  .string()
  .trim()
  // A time with no zone is in UTC, like those in replies.
  .overwrite((time) => time.replace(" ", "T").replace(/T[\d:.]+$/, "$&Z"))
  .refine(
    // `Date` alone would take 31 February for a day in March.
    (time) =>
      /^[12]/.test(time) &&
      z.regexes.date.test(time.slice(0, 10)) &&
      !Number.isNaN(Date.parse(time)),
    "must be a date or time such as 2027-01-31 or 2027-01-31T09:00Z",
  )
  .transform((time) => new Date(time).toISOString());
