import { createBreather } from "../../support/breather";
import { type Occurrence, occurrencesIn, requiredTraces, type Trace } from "./occurrences";
import { areInOneParagraph, closenessInTitle, passageScore } from "./passages";
import { isSentence } from "./query";
import { isInCompound, type Term, type WeighedQuery } from "./terms";

/** A node among the results. */
export interface Found {
  id: string;
  in_title: boolean;
  is_whole: boolean;
}

/** A node on the shortlist. */
export interface Candidate extends Found {
  /** The score that put it there. */
  rough: number;
  /** In words: of title and body together, and of the title. */
  length: number;
  title_length: number;
  is_exact: boolean;
  has_figures: boolean;
  /** A tsvector of only the words that match the query. */
  positions: string;
}

/** The usual values. */
export const BM25 = { k1: 1.2, b: 0.75 };
/** How many occurrences in a body of average length one in the title is worth. */
const TITLE_WEIGHT = 3;
/** The best passage's share of a node's score. The whole node has the rest. */
export const PASSAGE_SHARE = 0.6;
/** What the numbers of 3.7.12 still count for in 3.12.7. */
const OUT_OF_FIGURE = 0.2;
/** About a sentence. */
const NEARBY_WORDS = 20;
const NEARBY_WEIGHT = 0.3;
const NEIGHBOUR_WEIGHT = 0.2;
/** About what the two add for a node that holds the query word for word. */
export const IN_ORDER_WEIGHT = NEARBY_WEIGHT + NEIGHBOUR_WEIGHT;

/** The most that different terms weigh within one stretch of text, leaving out the rarest. */
function nearbyScore(found: readonly Trace[]): number {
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

/** BM25 of the whole node. */
function wholeScore(
  traces: readonly Trace[],
  { length, title_length }: Candidate,
  averageLength: number,
): number {
  const { k1, b } = BM25;
  const lengthFactor = 1 - b + (b * length) / averageLength;
  let score = 0;
  for (const trace of traces) {
    const inBody = trace.at.reduce(
      (total, each) => total + (each.position > title_length ? each.closeness : 0),
      0,
    );
    const count = closenessInTitle(trace, title_length) * TITLE_WEIGHT + inBody / lengthFactor;
    score += (trace.term.rarity * count * (k1 + 1)) / (count + k1);
  }
  return score;
}

function withoutFigure({ term, at }: Trace): Trace {
  return {
    term: term.figure === null ? term : { ...term, rarity: term.rarity * OUT_OF_FIGURE },
    at,
  };
}

/** What a node is ordered by, most important first. */
function scoresOf(candidate: Candidate, { terms, averageLength }: WeighedQuery): number[] {
  const { in_title, is_exact, is_whole, has_figures, title_length } = candidate;
  const occurrences = occurrencesIn(candidate.positions, terms);
  const traces = requiredTraces(terms, occurrences)
    .filter(({ at }) => at.length > 0)
    .map((trace) => (has_figures ? trace : withoutFigure(trace)));
  const inTitle = traces.reduce((total, trace) => total + closenessInTitle(trace, title_length), 0);
  const needsCompound = traces.some(({ at }) => at.every((each) => isInCompound(each.closeness)));
  const holdsTypedWord = traces.some(({ term }) => !term.isGuess && !term.isStopWord);
  return [
    Number(in_title && is_exact),
    in_title ? inTitle / Math.sqrt(title_length || 1) : 0,
    Number(is_whole),
    Number(is_whole && !needsCompound),
    Number(holdsTypedWord),
    (1 - PASSAGE_SHARE) * wholeScore(traces, candidate, averageLength) +
      PASSAGE_SHARE * passageScore(traces, title_length) +
      NEARBY_WEIGHT * nearbyScore(traces) +
      NEIGHBOUR_WEIGHT * neighbourScore(terms, occurrences),
  ];
}

/** A long node holds most words somewhere. It matches a sentence wholly only if they are together. */
export function partialIfScattered(candidate: Candidate, terms: readonly Term[]): Candidate {
  if (!candidate.is_whole || candidate.in_title || !isSentence(terms)) return candidate;
  const traces = requiredTraces(terms, occurrencesIn(candidate.positions, terms));
  return { ...candidate, is_whole: areInOneParagraph(traces, candidate.title_length) };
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
