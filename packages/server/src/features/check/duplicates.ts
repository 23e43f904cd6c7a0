import { shortId } from "@aiwiki/protocol/addresses";
import { bandKey, LEAST_LETTERS, likeness, SKETCH_BANDS } from "./sketch";
import { type Flaw, groupBy, type Survey, type SurveyedNode } from "./survey";

interface Candidate {
  node: SurveyedNode;
  /** Of its sketch. */
  index: number;
}

/** About one word in twenty differs. */
const NEAR_DUPLICATE = 0.75;
/** Enough shared wording to show that one title in two places means one subject. */
const SAME_SUBJECT = 0.5;
/** A title under this many parents is part of a template, as "Summary" is. */
const TEMPLATE_PARENTS = 4;
const NODES_NAMED = 5;
const CELLS_PER_BODY = 8;

function isTemplate(namesakes: readonly Candidate[]): boolean {
  if (namesakes.length < TEMPLATE_PARENTS) return false;
  return new Set(namesakes.map(({ node }) => node.parent_id)).size >= TEMPLATE_PARENTS;
}

/** "Part (1)" and "Part (2)" are no copies, where there is no "Part". */
function isSeries(namesakes: readonly Candidate[]): boolean {
  const titles = namesakes.map(({ node }) => node.title);
  return titles.every((title) => /\(\d\)$/.test(title)) && new Set(titles).size === titles.length;
}

function candidatesOf({ nodes }: Survey): Candidate[] {
  return nodes.map((node, index) => ({ node, index }));
}

function flawOf(alike: readonly Candidate[], weight: number): Flaw {
  const nodes = alike
    .map(({ node }) => node)
    .sort((a, b) => b.bytes - a.bytes || (a.id < b.id ? -1 : 1));
  return {
    nodes: nodes.slice(0, NODES_NAMED),
    amount: nodes.length,
    weight,
    key: shortId(nodes[0]?.id ?? ""),
  };
}

/** Siblings with like titles, and then nodes elsewhere that also seem to share a subject. */
export function likeTitles(survey: Survey): Flaw[] {
  const { nodes, sketches, topId } = survey;
  // A node with no text of its own is a folder, whose children are pages and not its sections.
  const folderIds = new Set<string | null>([topId]);
  for (const { id, parent_id, bytes } of nodes)
    if (parent_id === topId && bytes === 0) folderIds.add(id);

  function shareSubject(one: Candidate, other: Candidate, key: string): boolean {
    const arePages = folderIds.has(one.node.parent_id) && folderIds.has(other.node.parent_id);
    return (
      (arePages && key.includes(" ")) || likeness(sketches, one.index, other.index) >= SAME_SUBJECT
    );
  }

  const flaws: Flaw[] = [];
  for (const [key, namesakes] of groupBy(candidatesOf(survey), ({ node }) => node.titleKey)) {
    if (namesakes.length < 2 || isSeries(namesakes)) continue;
    const families = [...groupBy(namesakes, ({ node }) => node.parent_id).values()];
    for (const siblings of families)
      if (siblings.length > 1) flaws.push(flawOf(siblings, siblings.length));
    if (isTemplate(namesakes)) continue;
    const apart = families.flatMap((siblings) => siblings.slice(0, 1));
    const related = apart.filter((one) =>
      apart.some((other) => other !== one && shareSubject(one, other, key)),
    );
    if (related.length > 0) flaws.push(flawOf(related, 1));
  }
  return flaws;
}

/** Each body is compared with at most one other for each band, so the time grows with their number. */
export function likeBodies(survey: Survey): Flaw[] {
  const { sketches } = survey;
  const candidates = [...groupBy(candidatesOf(survey), ({ node }) => node.titleKey).values()]
    .filter((namesakes) => !isTemplate(namesakes))
    .flat()
    .filter(({ node }) => node.bytes >= LEAST_LETTERS);
  const groupOf = new Map<Candidate, Candidate[]>();
  function join(one: Candidate, other: Candidate): void {
    const [first, second] = [groupOf.get(one) ?? [one], groupOf.get(other) ?? [other]];
    if (first === second) return;
    const [larger, smaller] = first.length < second.length ? [second, first] : [first, second];
    for (const member of smaller) larger.push(member);
    for (const member of [one, other, ...smaller]) groupOf.set(member, larger);
  }

  // A table of the last candidate with each key. Keys that share a cell only cost a band its chance.
  const cells = new Int32Array(candidates.length * CELLS_PER_BODY);
  for (let band = 0; band < SKETCH_BANDS; band += 1) {
    cells.fill(-1);
    const keys = candidates.map(({ index }) => bandKey(sketches, index, band));
    candidates.forEach((candidate, at) => {
      const key = keys[at] ?? 0;
      if (key === 0) return;
      const cell = (key >>> 1) % cells.length;
      const held = cells[cell] ?? -1;
      const last = held >= 0 && keys[held] === key && candidates[held];
      if (last && likeness(sketches, last.index, candidate.index) >= NEAR_DUPLICATE)
        join(last, candidate);
      cells[cell] = at;
    });
  }
  return [...new Set(groupOf.values())].map((alike) =>
    flawOf(
      alike,
      alike.reduce((most, { node }) => Math.max(most, node.bytes), 0),
    ),
  );
}
