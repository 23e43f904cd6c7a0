import type { Database } from "../../database/connect";
import { allOf, anyOf } from "./lexemes";
import type { Candidate } from "./ranking";
import {
  type Criteria,
  RUNNERS_UP,
  type Search,
  shortlistBodies,
  shortlistTitles,
  wholeMatch,
} from "./shortlist";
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

/** Gathers the shortlists of one search. */
class Gathering {
  readonly found = new Map<string, Candidate>();
  /** The tsqueries that bodies were asked for, and how many nodes match any of them. */
  readonly queries: string[] = [];
  matches = 0;

  constructor(
    readonly db: Database,
    readonly search: Search,
  ) {}

  add(candidates: readonly Candidate[]): void {
    for (const candidate of candidates) this.found.set(candidate.id, candidate);
  }

  async look(criteria: Criteria): Promise<Candidate[]> {
    const { best, uncounted } = await shortlistBodies(this.db, this.search, criteria, this.queries);
    this.add(best);
    this.queries.push(criteria.query);
    this.matches += uncounted;
    return best;
  }
}

/**
 * Scores the nodes that hold a rare word. Those with common words only are many, so of them it
 * scores just the ones whose words could outweigh the last result so far.
 */
async function gatherPartial(gathering: Gathering): Promise<void> {
  const { phrases, limit } = gathering.search;
  const terms = requiredTerms(gathering.search.terms)
    .filter(({ matches, isStopWord, phrase }) => matches > 0 && (!isStopWord || phrase !== null))
    .sort((one, other) => one.matches - other.matches);
  if (terms.length === 0) return;
  const rare = terms.filter(
    (_, index) =>
      index === 0 || sum(terms.slice(0, index + 1).map(({ matches }) => matches)) <= FIRST_LOOK,
  );
  const common = terms.slice(rare.length);
  const scores = new Map<string, number>();

  /** Adds the best matches of a tsquery, and gives the score that it then takes to be a result. */
  async function look(query: string | null): Promise<number> {
    const candidates = query === null ? [] : await gathering.look({ query, phrases });
    for (const { id, rough } of candidates) scores.set(id, rough);
    return [...scores.values()].sort((one, other) => other - one)[limit - 1] ?? 0;
  }

  const floor = await look(anyOf(rare.map(({ core }) => core)));
  // Nodes with two common words are far fewer than those with one, and often enough.
  const oneWord = common[0]?.rarity ?? 0;
  const raised = await look(ableToPass(common, Math.max(floor, oneWord)));
  if (raised < oneWord) await look(ableToPass(common, raised));
}

export interface Candidates {
  candidates: Candidate[];
  /** What all results hold, those beyond the candidates too. */
  all: Criteria;
  /** How many results there are, where finding the candidates has shown it. */
  total: number | null;
}

/** Title matches, then whole matches, then partial ones, until there are enough to rank. */
export async function findCandidates(db: Database, search: Search): Promise<Candidates> {
  const { terms, phrases, figures, scope, limit } = search;
  const required = requiredTerms(terms);
  const canBeWhole = required.every(({ matches, query, core }) => matches > 0 || query !== core);
  const gathering = new Gathering(db, search);
  const { found, queries } = gathering;
  const whole = wholeMatch(search);
  if (canBeWhole) {
    gathering.add(await shortlistTitles(db, search));
    if (found.size >= limit) return { candidates: [...found.values()], all: whole, total: null };
    await gathering.look(whole);
  }
  const needsPartial =
    [...found.values()].filter(({ is_whole }) => is_whole).length < limit &&
    (required.length > 1 || figures.length > 0);
  if (needsPartial) await gatherPartial(gathering);
  const candidates = [...found.values()];
  const all = needsPartial ? { query: anyOf([whole.query, ...queries]), phrases } : whole;
  if (candidates.length < limit + RUNNERS_UP) return { candidates, all, total: candidates.length };
  // The running count knows of no scope, nor that a figure's words can match in another order.
  const isCounted = scope === null && figures.length === 0;
  return { candidates, all, total: isCounted ? gathering.matches : null };
}
