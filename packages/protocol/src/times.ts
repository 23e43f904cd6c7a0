import { z } from "zod";

const dateOrTime = z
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
  );

/** The first instant of a period. */
export const sinceSchema = dateOrTime.transform((time) => new Date(time).toISOString());

/** The last instant of a period, to Postgres's microsecond. A date includes its whole day. */
export const untilSchema = dateOrTime.transform((time) =>
  new Date(z.regexes.date.test(time) ? `${time}T23:59:59.999Z` : time)
    .toISOString()
    .replace("Z", "999Z"),
);
