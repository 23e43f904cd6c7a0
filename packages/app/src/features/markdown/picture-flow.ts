import type { Image, Span } from "@aiwiki/protocol/presentation/model";

// On a phone, a picture within text can't take its width from the column, so text is cut at each one.

export function holdsImage(span: Span): boolean {
  return span.kind === "image" || ("spans" in span && span.spans.some(holdsImage));
}

/** The image that a span is, or that is all of its link's content. */
export function imageOf(span: Span): Image | undefined {
  const inner = span.kind === "link" && span.spans.length === 1 ? span.spans[0] : span;
  return inner?.kind === "image" ? inner : undefined;
}

/** Cuts links and emphasis at their images, so that `imageOf` finds each among the spans given back. */
export function liftImages(spans: Span[]): Span[] {
  return spans.flatMap(cutAtImages);
}

function cutAtImages(span: Span): Span[] {
  if (!("spans" in span) || !holdsImage(span)) return [span];
  const pieces: Span[] = [];
  let words: Span[] | undefined;
  for (const inner of liftImages(span.spans)) {
    const image = imageOf(inner);
    if (image) {
      pieces.push(span.kind === "link" ? { ...span, spans: [image] } : inner);
      words = undefined;
    } else if (words) words.push(inner);
    else pieces.push({ ...span, spans: (words = [inner]) });
  }
  return pieces;
}

/** A stretch of a paragraph's spans: text, or pictures side by side. */
export interface Run {
  pictures: boolean;
  indexes: number[];
}

function isBlank(span: Span): boolean {
  if ("spans" in span) return span.spans.length > 0 && span.spans.every(isBlank);
  return span.kind === "break" || (span.kind === "text" && span.text.trim() === "");
}

/** Spaces and breaks beside a picture are left out. A break between two starts a new row. */
export function runsOf(spans: readonly Span[], standsAlone: (image: Image) => boolean): Run[] {
  const runs: Run[] = [];
  let blanks: number[] = [];
  for (const [index, span] of spans.entries()) {
    if (isBlank(span)) {
      blanks.push(index);
      continue;
    }
    const image = imageOf(span);
    const pictures = image !== undefined && standsAlone(image);
    const last = runs.at(-1);
    const newRow = pictures && blanks.some((at) => spans[at]?.kind === "break");
    if (last?.pictures !== pictures || newRow) runs.push({ pictures, indexes: [index] });
    else last.indexes.push(...(pictures ? [] : blanks), index);
    blanks = [];
  }
  return runs;
}
