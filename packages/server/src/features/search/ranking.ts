import { createBreather } from "../../support/breather";
import { closeness, requiredTerms, type Term, type WeighedQuery } from "./terms";

/** A node on the shortlist. */
export interface Candidate {
  id: string;
  /** The score that put it there. */
  rough: number;
  /** In words: of title and body together, and of the title. */
  length: number;
  title_length: number;
  is_exact: boolean;
  in_title: boolean;
  is_whole: boolean;
  /** A tsvector of only the words that match the query. */
  positions: string;
}

interface Occurrence {
  position: number;
  closeness: number;
}

/** The usual values. */
export const BM25 = { k1: 1.2, b: 0.75 };
/** How many occurrences in a body of average length one in the title is worth. */
const TITLE_WEIGHT = 3;
/** About a sentence. */
const NEARBY_WORDS = 20;
const NEARBY_WEIGHT = 0.3;
const NEIGHBOUR_WEIGHT = 0.2;
/** About what the two add for a node that holds the query word for word. */
export const IN_ORDER_WEIGHT = NEARBY_WEIGHT + NEIGHBOUR_WEIGHT;

// The wiki's key, the word and its positions.
const LEXEME = /'.{4}([^']+)':(\S+)/g;

function occurrencesIn(vector: string, terms: readonly Term[]): Map<string, Occurrence[]> {
  const found = new Map(terms.map((term) => [term.text, { term, at: new Map<number, number>() }]));
  for (const [, word = "", positions = ""] of vector.matchAll(LEXEME)) {
    for (const { term, at } of found.values()) {
      const value = closeness(term, word);
      if (value === 0) continue;
      for (const entry of positions.split(",")) {
        const position = Number.parseInt(entry);
        at.set(position, Math.max(value, at.get(position) ?? 0));
      }
    }
  }
  return new Map(
    [...found].map(([text, { at }]) => [
      text,
      [...at].map(([position, value]) => ({ position, closeness: value })),
    ]),
  );
}

/** The most that different terms weigh within one stretch of text, leaving out the rarest. */
function nearbyScore(found: readonly { term: Term; at: Occurrence[] }[]): number {
  const all = found
    .flatMap(({ term, at }) => at.map((occurrence) => ({ term, occurrence })))
    .sort((one, other) => one.occurrence.position - other.occurrence.position);
  const lastSeen = new Map<Term, Occurrence>();
  let best = 0;
  for (const { term, occurrence } of all) {
    lastSeen.set(term, occurrence);
    let total = 0;
    let rarest = 0;
    for (const [other, seen] of lastSeen) {
      if (occurrence.position - seen.position >= NEARBY_WORDS) {
        lastSeen.delete(other);
      } else {
        total += other.rarity * seen.closeness;
        rarest = Math.max(rarest, other.rarity * seen.closeness);
      }
    }
    best = Math.max(best, total - rarest);
  }
  return best;
}

/** Rewards each two words that follow each other in the node as they do in the query. */
function neighbourScore(terms: readonly Term[], found: Map<string, Occurrence[]>): number {
  let score = 0;
  terms.forEach((term, index) => {
    const next = terms[index + 1];
    if (!next) return;
    const after = new Map(found.get(next.text)?.map((each) => [each.position, each.closeness]));
    let best = 0;
    for (const { position, closeness: value } of found.get(term.text) ?? []) {
      // The parts of an identifier share one position.
      best = Math.max(best, value * (after.get(position + 1) ?? after.get(position) ?? 0));
    }
    score += (best * (term.rarity + next.rarity)) / 2;
  });
  return score;
}

/** What a node is ordered by, most important first. */
function scoresOf(candidate: Candidate, { terms, averageLength }: WeighedQuery): number[] {
  const { k1, b } = BM25;
  const occurrences = occurrencesIn(candidate.positions, terms);
  const found = requiredTerms(terms).map((term) => ({
    term,
    at: occurrences.get(term.text) ?? [],
  }));
  const lengthFactor = 1 - b + (b * candidate.length) / averageLength;
  let score = 0;
  let titleFit = 0;
  for (const { term, at } of found) {
    let inTitle = 0;
    let inBody = 0;
    for (const { position, closeness: value } of at) {
      if (position <= candidate.title_length) inTitle = Math.max(inTitle, value);
      else inBody += value;
    }
    const count = inTitle * TITLE_WEIGHT + inBody / lengthFactor;
    score += (term.rarity * count * (k1 + 1)) / (count + k1);
    titleFit += inTitle / Math.sqrt(candidate.title_length || 1);
  }
  score +=
    NEARBY_WEIGHT * nearbyScore(found) + NEIGHBOUR_WEIGHT * neighbourScore(terms, occurrences);
  const { in_title, is_exact, is_whole } = candidate;
  return [Number(in_title && is_exact), in_title ? titleFit : 0, Number(is_whole), score];
}

/** An exact title, other title matches, whole matches and partial ones; within each, by score. */
export async function rank(
  candidates: readonly Candidate[],
  query: WeighedQuery,
): Promise<Candidate[]> {
  const breathe = createBreather();
  const scored: { candidate: Candidate; scores: number[] }[] = [];
  for (const candidate of candidates) {
    scored.push({ candidate, scores: scoresOf(candidate, query) });
    await breathe();
  }
  return scored
    .sort((one, other) => {
      const gaps = one.scores.map((score, index) => (other.scores[index] ?? 0) - score);
      return gaps.find((gap) => gap !== 0) ?? one.candidate.id.localeCompare(other.candidate.id);
    })
    .map(({ candidate }) => candidate);
}
