import { z } from "zod";
import { LIMITS } from "./limits";
import { nextCursorSchema, nodeLabelSchema, pathSchema } from "./nodes";
import { lineOfText } from "./text";

const { min, max } = LIMITS.queryCharacters;

/** A pasted query may hold line ends. */
export const querySchema = z
  .string()
  .overwrite((query) => query.replace(/\s+/g, " "))
  .pipe(lineOfText(max, min));

/** Start and end offsets, in UTF-16 code units, of the matches in a text. */
const rangesSchema = z.array(z.tuple([z.number(), z.number()]));
export type MatchRanges = z.infer<typeof rangesSchema>;

const searchHitSchema = nodeLabelSchema.extend({
  version: z.number(),
  updated_at: z.string(),
  /** With `since` or `until`: when it was last written to in that period. */
  written_at: z.string().optional(),
  /** With `since` or `until`: whether the snippet's text was written at another time. */
  outside_period: z.boolean().optional(),
  /** With `open_tasks`: its unticked items, those that match the query first. */
  open_tasks: z.array(z.string()).optional(),
  path: pathSchema,
  match: z.enum(["title", "body"]),
  /** Whether the node holds only some of the query's words. */
  partial: z.boolean(),
  title_ranges: rangesSchema,
  snippet: z.object({ text: z.string(), ranges: rangesSchema }),
});
export type SearchHit = z.infer<typeof searchHitSchema>;

export const searchResultsSchema = z.object({
  results: z.array(searchHitSchema),
  /** Words that had no results, each with the word that was searched for in its place. */
  corrections: z.array(z.object({ from: z.string(), to: z.string() })),
  /** The number of results on all pages together. */
  total: z.number(),
  total_is_estimate: z.boolean(),
  next_cursor: nextCursorSchema,
});
export type SearchResults = z.infer<typeof searchResultsSchema>;

export const recentQueriesSchema = z.object({
  queries: z.array(z.object({ text: z.string(), created_at: z.string() })),
});
export type RecentQueries = z.infer<typeof recentQueriesSchema>;
