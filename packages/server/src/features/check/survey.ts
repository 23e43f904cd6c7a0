import type { BrokenLink, Finding } from "@aiwiki/protocol/check";
import type { Batches } from "../../support/workers/batches";

export interface SurveyedNode {
  id: string;
  parent_id: string | null;
  title: string;
  /** Equal for titles that are alike. */
  titleKey: string;
  version: number;
  /** 0 for a body of only white space. */
  bytes: number;
  /** Days from 1970 to its last change. */
  day: number;
}

export interface SourcedLink extends BrokenLink {
  source_id: string;
}

/** All that a check knows of the live nodes in its scope. */
export interface Survey {
  topId: string;
  today: number;
  nodes: readonly SurveyedNode[];
  /** Of the nodes' bodies, in the nodes' order. */
  sketches: Uint16Array;
  links: readonly SourcedLink[];
}

/** A survey's lists, as they pass between threads. */
export interface PackedSurvey {
  nodes: Batches<SurveyedNode>;
  sketches: Uint16Array;
  links: Batches<SourcedLink>;
}

/** A finding before its nodes are described. The heaviest come first, and equals by `key`. */
export interface Flaw extends Pick<Finding, "amount" | "link"> {
  nodes: SurveyedNode[];
  weight: number;
  key: string;
}

export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
