import type { TextDiff } from "@aiwiki/protocol/history";
import type { Database } from "../../database/connect";
import { createBreather } from "../../support/breather";
import { wikiNotFound } from "../access/authenticate";
import { permittedWikiId, type Reader } from "../access/permissions";
import { readTexts } from "../tree/versions/read-texts";
import { changedLinesJob } from "./changed-lines";

/** Two versions that a node has had. Version 0 is before it was added. */
export interface VersionRange {
  id: string;
  from_version: number;
  version: number;
}

const RANGES_PER_READ = 20;

/** Each range with how its last text differs from its first. */
export async function withTextDiffs<Range extends VersionRange>(
  db: Database,
  reader: Reader,
  ranges: readonly Range[],
): Promise<(Range & TextDiff)[]> {
  const wikiId = permittedWikiId(reader, "read_history");
  const breathe = createBreather();
  const diffs: (Range & TextDiff)[] = [];
  for (let start = 0; start < ranges.length; start += RANGES_PER_READ) {
    const batch = ranges.slice(start, start + RANGES_PER_READ);
    const wanted = batch.flatMap(({ id, from_version, version }) => [
      { id, version: from_version },
      { id, version },
    ]);
    const texts = await readTexts(db, wikiId, wanted);
    for (const [index, range] of batch.entries()) {
      const [before, after] = [texts[index * 2], texts[index * 2 + 1]];
      if (!before || !after) throw wikiNotFound();
      diffs.push({
        ...range,
        title: after.title,
        old_title: range.from_version > 0 && before.title !== after.title ? before.title : null,
        hunks: await changedLinesJob(before.body_md, after.body_md),
      });
      await breathe();
    }
  }
  return diffs;
}
