import { lineSpans, linesOf } from "@aiwiki/protocol/diff/lines";
import type { NodeText } from "../tree/versions/read-texts";
import { carryBlame, type Blame, type BlamedLines, type Departed, departedKey } from "./blame";

/** A stretch of the body that is not as the member knows it. */
export interface Divergence extends Blame {
  line: number;
  count: number;
  /** The lines that they know in its place. */
  known: string[];
}

/** How a node's text at one version differs from what a member has checked or written. */
export interface Ledger {
  version: number;
  title: { known: string; by: number } | null;
  divergences: Divergence[];
  departed: Departed;
}

export function cleanLedger(version: number): Ledger {
  return { version, title: null, divergences: [], departed: {} };
}

export function isClean({ title, divergences, departed }: Ledger): boolean {
  return title === null && divergences.length === 0 && Object.keys(departed).length === 0;
}

/** The lines with these stretches put back as they were known, and the blame for each that came back. */
export function knownText(
  lines: readonly string[],
  divergences: readonly Divergence[],
): BlamedLines {
  const known: string[] = [];
  const blames: (Blame | undefined)[] = [];
  let done = 0;
  for (const divergence of divergences) {
    for (const line of lines.slice(done, divergence.line)) known.push(line);
    for (const line of divergence.known) blames[known.push(line) - 1] = divergence;
    done = divergence.line + divergence.count;
  }
  return { lines: [...known, ...lines.slice(done)], blames };
}

type Run = Blame & { count: number };

/** Among repeated lines, a comparison may pick one that has no blame. It goes with its neighbour. */
function runsOf(
  blames: readonly (Blame | undefined)[],
  [start, end]: [number, number],
  otherwise: Blame,
): Run[] {
  const runs: Run[] = [];
  for (let index = start; index < end; index += 1) {
    const last = runs.at(-1);
    const { origin, by, isTouchedUp } =
      blames[index] ?? last ?? blames.slice(start, end).find(Boolean) ?? otherwise;
    if (last?.origin === origin)
      Object.assign(last, {
        count: last.count + 1,
        by: Math.max(last.by, by),
        isTouchedUp: last.isTouchedUp ?? isTouchedUp,
      });
    else runs.push({ origin, by, isTouchedUp, count: 1 });
  }
  return runs;
}

/** Compares anew, and parts neighbouring lines that come from different edits, so each can be reverted alone. */
function divergencesBetween(known: BlamedLines, now: BlamedLines, otherwise: Blame): Divergence[] {
  const divergences: Divergence[] = [];
  for (const { from, to } of lineSpans(known.lines, now.lines)) {
    const [removed, added] = [
      runsOf(known.blames, from, otherwise),
      runsOf(now.blames, to, otherwise),
    ];
    const lastAdded = new Map(added.map(({ origin }, index) => [origin, index]));
    let [knownAt, line, next] = [from[0], to[0], 0];
    function emit(gone: Run | undefined, come: Run | undefined): void {
      const [origin, by] = [
        (gone ?? come ?? otherwise).origin,
        Math.max(gone?.by ?? 0, come?.by ?? 0),
      ];
      const lines = known.lines.slice(knownAt, (knownAt += gone?.count ?? 0));
      divergences.push({
        origin,
        by,
        isTouchedUp: come?.isTouchedUp,
        line,
        count: come?.count ?? 0,
        known: lines,
      });
      line += come?.count ?? 0;
    }
    for (const gone of removed) {
      const hasPartner = (lastAdded.get(gone.origin) ?? -1) >= next;
      if (hasPartner) while (added[next]?.origin !== gone.origin) emit(undefined, added[next++]);
      emit(gone, hasPartner ? added[next++] : undefined);
    }
    for (const come of added.slice(next)) emit(undefined, come);
  }
  return divergences;
}

function titleAfter(
  { title, version, departed }: Ledger,
  before: string,
  after: string,
  isOwn: boolean,
): Ledger["title"] {
  // A new page's first title replaces none.
  if (before === after || before === "") return title;
  if (title) departed[departedKey(`\n${before}`)] = { origin: title.by, by: title.by };
  const known = title?.known ?? before;
  const by = isOwn ? departed[departedKey(`\n${after}`)]?.by : version;
  return by === undefined || known === after ? null : { known, by };
}

/**
 * Uses the ledger up, and gives the next. What the member's own step changes becomes known, but a line that
 * someone else wrote stays theirs however the member touches it up.
 */
export function advance(ledger: Ledger, before: NodeText, after: NodeText, isOwn: boolean): Ledger {
  const { version } = ledger;
  const next = {
    ...ledger,
    version: version + 1,
    title: titleAfter(ledger, before.title, after.title, isOwn),
  };
  if (before.body_md === after.body_md || (isOwn && isClean(ledger))) return next;

  const [old, lines] = [linesOf(before.body_md), linesOf(after.body_md)];
  const oldBlames = old.map((): Blame | undefined => undefined);
  for (const divergence of ledger.divergences)
    oldBlames.fill(divergence, divergence.line, divergence.line + divergence.count);
  const step = { origin: version, by: version };
  const now = carryBlame(
    { lines: old, blames: oldBlames },
    lines,
    { version, isOwn },
    ledger.departed,
  );
  const known = knownText(old, ledger.divergences);
  for (const [index, line] of known.lines.entries())
    if (now.removed.has(line)) known.blames[index] ??= step;
  const all = divergencesBetween(known, now, (isOwn && ledger.divergences[0]) || step);
  return { ...next, divergences: isOwn ? all.filter(({ origin }) => origin !== version) : all };
}
