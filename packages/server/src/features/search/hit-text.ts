import type { Block } from "@aiwiki/protocol/presentation/model";
import type { SearchHit } from "@aiwiki/protocol/search";
import { defineJob } from "../../support/workers/jobs";
import type { FileNames } from "../links/file-uses";
import { blocksOf, openTasksIn, shownText, withFileNames } from "./body-text";
import { type Excerpt, excerptOf } from "./excerpt";
import type { Filters } from "./filters";
import { marksIn, worth } from "./marks";
import { linesGained, type Writing } from "./period-texts";
import type { Term } from "./terms";

/** What a search wants to see of each hit. */
export interface View extends Filters {
  terms: readonly Term[];
  snippetLength: number;
}

interface Source {
  body: string;
  linkTitles: ReadonlyMap<string, string>;
  fileNames: FileNames;
  titleMatches: boolean;
  writing: Writing | undefined;
}

type HitText = Pick<SearchHit, "open_tasks" | "outside_period"> & { excerpt: Excerpt };

function matchingFirst(tasks: readonly string[], terms: readonly Term[]): string[] {
  return tasks
    .map((task) => ({ task, score: worth(marksIn(task, terms)) }))
    .sort((one, other) => other.score - one.score)
    .map(({ task }) => task);
}

function hitText(
  { body, linkTitles, fileNames, titleMatches, writing }: Source,
  { terms, snippetLength, openTasks }: View,
): HitText {
  const blocks = blocksOf(body);
  const shown = (parts: readonly Block[]): string =>
    withFileNames(shownText(parts, linkTitles), parts, fileNames);
  const text = shown(blocks);
  const tasks = openTasks && { open_tasks: matchingFirst(openTasksIn(blocks, linkTitles), terms) };
  if (!writing) return { ...tasks, excerpt: excerptOf(text, terms, snippetLength) };

  function textOf(version: string): string {
    return version === body ? text : shown(blocksOf(version));
  }
  const noted = linesGained(text, textOf(writing.before), textOf(writing.after));
  const excerpt = excerptOf(noted, terms, snippetLength);
  if (tasks) {
    const tasksOf = (version: string): Set<string> =>
      new Set(openTasksIn(blocksOf(version), linkTitles));
    const [had, got] = [tasksOf(writing.before), tasksOf(writing.after)];
    const gained = tasks.open_tasks.filter((task) => got.has(task) && !had.has(task));
    if (gained.length > 0) return { open_tasks: gained, excerpt, outside_period: false };
  }
  const isOnSubject = terms.length === 0 || titleMatches || excerpt.marks.length > 0;
  return !tasks && (noted === text || (noted !== "" && isOnSubject))
    ? { excerpt, outside_period: false }
    : { ...tasks, excerpt: excerptOf(text, terms, snippetLength), outside_period: true };
}

export const hitTextJob = defineJob(
  "find a hit's passage",
  hitText,
  ({ body, writing }) => body.length + (writing ? writing.before.length + writing.after.length : 0),
  { isForReader: true },
);
