import { createHash } from "node:crypto";
import {
  contentOf,
  type Drawable,
  drawingKey,
  isDrawable,
} from "@aiwiki/protocol/drawings/drawables";
import { languageOf } from "@aiwiki/protocol/drawings/languages";
import { allParts } from "@aiwiki/protocol/presentation/parts";
import { ANYWHERE, presentBody } from "@aiwiki/protocol/presentation/present";
import { defineJob } from "../../support/workers/jobs";

export interface Found {
  part: Drawable;
  /** Its key in a reply. */
  key: string;
  /** Its key in the cache, which no other content can be made to have. */
  digest: string;
}

export function digestOf(text: string): string {
  return createHash("sha256").update(text).digest("base64url");
}

/** What there is to draw in a body, in reading order. */
export function findDrawables(markdown: string): Found[] {
  return allParts(presentBody(markdown, ANYWHERE))
    .filter(isDrawable)
    .filter((part) => part.kind !== "code-block" || languageOf(part.language))
    .map((part) => ({ part, key: drawingKey(part), digest: digestOf(contentOf(part)) }));
}

export const findDrawablesJob = defineJob(
  "find what to draw",
  findDrawables,
  ({ length }) => length,
  {
    isForReader: true,
  },
);
