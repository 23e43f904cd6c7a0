import type { Database } from "../../database/connect";
import { allOf, anyOf } from "./lexemes";
import type { Candidate } from "./ranking";
import { type Search, shortlistBodies, shortlistTitles } from "./shortlist";
import { requiredTerms, type Term } from "./terms";

/** How many matches the first look for partial ones may score. */
const FIRST_LOOK = 1000;

function sum(numbers: readonly number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}

/** A tsquery for the nodes whose terms, given rarest first, may add up to more than `floor`. */
function ableToPass(terms: readonly Term[], floor: number): string | null {
  const ways = terms.flatMap((term, index) => {
    if (term.rarity > floor) return [term.core];
    const commoner = terms.slice(index + 1);
    const partners = commoner.filter(
      (_, from) => term.rarity + sum(commoner.slice(from).map(({ rarity }) => rarity)) > floor,
    );
    return partners.length > 0 ? [allOf([term.core, anyOf(partners.map(({ core }) => core))])] : [];
  });
  return ways.length > 0 ? anyOf(ways) : null;
}

/**
 * Scores the nodes that hold a rare word. Those with common words only are many, so of them it
 * scores just the ones whose words could outweigh the last result so far.
 */
async function findPartial(db: Database, search: Search): Promise<Candidate[]> {
  const terms = requiredTerms(search.terms)
    .filter(({ matches, isStopWord, phrase }) => matches > 0 && (!isStopWord || phrase !== null))
    .sort((one, other) => one.matches - other.matches);
  if (terms.length === 0) return [];
  const rare = terms.filter(
    (_, index) =>
      index === 0 || sum(terms.slice(0, index + 1).map(({ matches }) => matches)) <= FIRST_LOOK,
  );
  const common = terms.slice(rare.length);
  const found = new Map<string, Candidate>();

  /** Adds the best matches of a tsquery, and gives the score that it then takes to be a result. */
  async function look(query: string | null): Promise<number> {
    const candidates = query === null ? [] : await shortlistBodies(db, search, query);
    for (const candidate of candidates) found.set(candidate.id, candidate);
    const scores = Array.from(found.values(), ({ rough }) => rough);
    return scores.sort((one, other) => other - one)[search.limit - 1] ?? 0;
  }

  const floor = await look(anyOf(rare.map(({ core }) => core)));
  // Nodes with two common words are far fewer than those with one, and often enough.
  const oneWord = common[0]?.rarity ?? 0;
  const raised = await look(ableToPass(common, Math.max(floor, oneWord)));
  if (raised < oneWord) await look(ableToPass(common, raised));
  return [...found.values()];
}

/** Title matches, then whole matches, then partial ones, until there are enough to rank. */
export async function findCandidates(db: Database, search: Search): Promise<Candidate[]> {
  const required = requiredTerms(search.terms);
  const canBeWhole = required.every(({ matches, query, core }) => matches > 0 || query !== core);
  const looks = [
    ...(canBeWhole ? [shortlistTitles, shortlistBodies] : []),
    ...(required.length > 1 ? [findPartial] : []),
  ];
  const found = new Map<string, Candidate>();
  for (const look of looks) {
    for (const candidate of await look(db, search)) found.set(candidate.id, candidate);
    if (found.size >= search.limit) break;
  }
  return [...found.values()];
}
