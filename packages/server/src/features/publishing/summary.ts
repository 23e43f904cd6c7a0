import { type LinkTitles, linkTitle } from "@aiwiki/protocol/presentation/links";
import type { Block } from "@aiwiki/protocol/presentation/model";
import { presentLazily } from "@aiwiki/protocol/presentation/present";
import { blocksText } from "@aiwiki/protocol/presentation/text";
import { firstCharacters } from "@aiwiki/protocol/text";
import { defineJob } from "../../support/workers/jobs";

const SUMMARY_CHARACTERS = 160;
const PROSE = new Set<Block["kind"]>(["paragraph", "list", "quote"]);

/** The start of some blocks' prose, as one short line of plain text. */
export function summaryOf(blocks: Iterable<Block>, titles: LinkTitles): string {
  const options = {
    titleOf: (id: string) => linkTitle(id, titles) ?? "",
    images: false,
    diagramText: () => "",
  };
  let text = "";
  for (const block of blocks) {
    if (!PROSE.has(block.kind)) continue;
    text = `${text} ${blocksText([block], options)}`.replace(/\s+/g, " ").trim();
    const start = firstCharacters(text, SUMMARY_CHARACTERS - 1);
    if (start !== text) return `${start.replace(/[.,:;]? \S{0,24}$/, "")}…`;
  }
  return text;
}

function* blocksAsNeeded(body: string): Generator<Block> {
  for (const { present } of presentLazily(body))
    yield* present({ level: 1, origin: "", audience: "public" });
}

export const summariesJob = defineJob(
  "summarise public pages",
  (bodies: string[], titles: LinkTitles): string[] =>
    bodies.map((body) => summaryOf(blocksAsNeeded(body), titles)),
  (bodies) => bodies.reduce((size, body) => size + body.length, 0),
  { isForReader: true },
);
