import { expect } from "vitest";
import type { Finished } from "./aiwiki-process";

/** Matches a command that failed with one line, which holds the pattern `advice`. */
export function oneLine(advice: string, status = 1): Finished {
  return { status, output: expect.stringMatching(new RegExp(`^error: .*${advice}.*\\n$`)) };
}
