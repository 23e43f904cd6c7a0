import { mayHoldDrawables } from "@aiwiki/protocol/drawings/drawables";
import type { Drawings } from "@aiwiki/protocol/drawings/model";
import { LIMITS } from "@aiwiki/protocol/limits";
import type { Page } from "@aiwiki/protocol/nodes";
import { LRUCache } from "lru-cache";
import { permittedWikiId, type Reader } from "../access/permissions";
import { type Order, orderDrawings } from "./drawing-queue";
import { digestOf, findDrawablesJob, type Found } from "./find-drawables";

/** How long a reply waits for what is not drawn yet, in milliseconds. */
export interface Patience {
  figures: number;
  colours: number;
}

/** Figures take room, so a page would jump if they came late. Colours can follow. */
const LAYOUT_FIRST: Patience = { figures: 2000, colours: 15 };
/** For a reader that can't ask again. */
export const ALL_AT_ONCE: Patience = { figures: 2000, colours: 2000 };

/** What a device can still store beside the page's text. */
const CHARACTERS_PER_REPLY = 400_000;

const parsedBodies = new LRUCache<string, Found[]>({ maxSize: 4_000_000 });

async function drawablesIn(body: string): Promise<Found[]> {
  const digest = digestOf(body);
  let found = parsedBodies.get(digest);
  if (!found) {
    found = await findDrawablesJob(body);
    // A source is a slice of its body, and keeps the whole of that in memory.
    parsedBodies.set(digest, found, { size: body.length + 200 * (found.length + 1) });
  }
  return found;
}

async function waitFor(orders: readonly Order[], milliseconds: number): Promise<void> {
  const awaited = orders.flatMap(({ result, ready }) => (ready && !result ? [ready] : []));
  if (awaited.length === 0) return;
  let timer: NodeJS.Timeout | undefined;
  await Promise.race([
    Promise.all(awaited),
    new Promise((resolve) => (timer = setTimeout(resolve, milliseconds))),
  ]);
  clearTimeout(timer);
}

function gather(orders: readonly Order[]): Drawings {
  const drawings: Drawings = { code: {}, figures: {}, faults: {}, glyphs: {}, pending: false };
  let room = CHARACTERS_PER_REPLY;
  for (const { key, result } of orders) {
    if (!result) {
      drawings.pending = true;
      continue;
    }
    const { drawing, characters } = result;
    const glyphs = ("glyphs" in drawing && drawing.glyphs) || {};
    const cost = Object.keys(glyphs).reduce(
      (sum, glyph) => sum - (drawings.glyphs[glyph]?.length ?? 0),
      characters,
    );
    if ("fault" in drawing) drawings.faults[key] = drawing.fault;
    else if (cost > room) drawings.faults[key] = { reason: "too_large" };
    else {
      room -= cost;
      if ("runs" in drawing) drawings.code[key] = drawing.runs;
      else drawings.figures[key] = drawing.figure;
      Object.assign(drawings.glyphs, glyphs);
    }
  }
  return drawings;
}

/** The code colours, diagrams and formulas of these bodies. Undefined where they have none. */
export async function drawBodies(
  reader: Reader,
  bodies: readonly string[],
  patience = LAYOUT_FIRST,
): Promise<Drawings | undefined> {
  const wikiId = permittedWikiId(reader, "read");
  const unique = new Map<string, Found>();
  for (const body of bodies.filter(mayHoldDrawables))
    for (const found of await drawablesIn(body)) unique.set(found.key, found);
  if (unique.size === 0) return undefined;
  const all = [...unique.values()].slice(0, LIMITS.drawingsPerPage);
  const figures = all.filter(({ part }) => part.kind !== "code-block");
  const code = all.filter(({ part }) => part.kind === "code-block");
  const orders = orderDrawings(wikiId, [...figures, ...code]);
  await Promise.all([
    waitFor(orders.slice(0, figures.length), patience.figures),
    waitFor(orders.slice(figures.length), patience.colours),
  ]);
  return gather(orders);
}

export async function withDrawings<Read extends Page>(
  reader: Reader,
  page: Read,
  patience?: Patience,
): Promise<Read> {
  const bodies = [page.node, ...page.sections].map(({ body_md }) => body_md);
  return { ...page, drawings: await drawBodies(reader, bodies, patience) };
}
