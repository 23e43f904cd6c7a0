import type { FindingGroup, FindingKind } from "@aiwiki/protocol/check";
import { itemsOf } from "../../support/workers/batches";
import { defineJob } from "../../support/workers/jobs";
import { brokenLinks } from "./broken-links";
import { type Place, worstFirst } from "./cursor";
import { likeBodies, likeTitles } from "./duplicates";
import { empty, overcrowded, oversized, untouched } from "./shape";
import type { Flaw, PackedSurvey, Survey } from "./survey";

interface Selection extends Pick<Survey, "topId" | "today"> {
  kinds: readonly FindingKind[];
  after: Place | undefined;
  limit: number;
}

export interface FlawGroup extends Omit<FindingGroup, "findings"> {
  flaws: Flaw[];
}

const FINDERS: Record<FindingKind, (survey: Survey) => Flaw[]> = {
  broken_links: (survey) => brokenLinks(survey, (reason) => reason !== "attachment"),
  missing_files: (survey) => brokenLinks(survey, (reason) => reason === "attachment"),
  like_titles: likeTitles,
  like_bodies: likeBodies,
  oversized,
  empty,
  overcrowded,
  untouched,
};

function findFlaws(
  packed: PackedSurvey,
  { kinds, after, limit, topId, today }: Selection,
): { nodeCount: number; groups: FlawGroup[] } {
  const survey = {
    ...packed,
    topId,
    today,
    nodes: itemsOf(packed.nodes),
    links: itemsOf(packed.links),
  };
  const groups = kinds.flatMap((kind) => {
    const all = FINDERS[kind](survey);
    if (all.length === 0) return [];
    const rest = all.filter((flaw) => !after || worstFirst(after, flaw) < 0).sort(worstFirst);
    return { kind, count: all.length, flaws: rest.slice(0, limit), has_more: rest.length > limit };
  });
  return { nodeCount: survey.nodes.length, groups };
}

export const findFlawsJob = defineJob(
  "find a wiki's flaws",
  findFlaws,
  ({ nodes, links }) => [...nodes.json, ...links.json].reduce((sum, { length }) => sum + length, 0),
  { isForReader: true },
);
