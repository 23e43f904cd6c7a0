import { type Drawable, sourceOf } from "@aiwiki/protocol/drawings/drawables";
import { LIMITS } from "@aiwiki/protocol/limits";
import { LRUCache } from "lru-cache";
import pLimit, { type LimitFunction } from "p-limit";
import { type Drawing, GAVE_UP, type TimedDrawing } from "./drawing";
import { digestOf, type Found } from "./find-drawables";

interface Result {
  drawing: Drawing;
  characters: number;
}

/** A drawing that a page has asked for. */
export interface Order extends Found {
  /** Set once it is `ready`, unless its wiki had too much waiting. */
  result?: Result | undefined;
  ready?: Promise<void>;
}

const LONGEST: Record<Drawable["kind"], number> = {
  "code-block": LIMITS.colouredCodeCharacters,
  diagram: LIMITS.diagramCharacters,
  formula: LIMITS.formulaCharacters,
  "formula-block": LIMITS.formulaCharacters,
};
const CACHE_CHARACTERS = 8_000_000;
/** About what an order costs beside its text. */
const OVERHEAD = 200;
const RETRY_AFTER_MS = 10 * 60_000;
const MS_PER_PAGE = 10_000;
/** One fewer than there are, so that no wiki can keep another from being drawn. */
const THREADS_PER_WIKI = 2;
const WAITING_CHARACTERS_PER_WIKI = 4_000_000;

// These go by wiki and content. So a drawing is found only through a body that still holds its source.
const finished = new LRUCache<string, Result>({ maxSize: CACHE_CHARACTERS });
const pagesUnderWay = new Map<string, Order[]>();
const pagesOutOfTime = new LRUCache<string, true>({ max: 1000, ttl: RETRY_AFTER_MS });

const lanes = new Map<string, { inTurn: LimitFunction; characters: number }>();

const SKIPPED: Result = { drawing: GAVE_UP, characters: 0 };

async function draw(part: Drawable): Promise<TimedDrawing> {
  if (sourceOf(part).length > LONGEST[part.kind])
    return { drawing: { fault: { reason: "too_large" } }, tookMs: 0 };
  const start = performance.now();
  // Loaded late, so that a server with nothing to draw pays nothing. A thread that runs out of memory dies.
  return import("./threads")
    .then(({ drawInThread }) => drawInThread(part))
    .catch(() => ({ drawing: GAVE_UP, tookMs: performance.now() - start }));
}

function keep(id: string, drawing: Drawing): Result {
  const result = { drawing, characters: JSON.stringify(drawing).length };
  const ttl = "mayPass" in drawing ? RETRY_AFTER_MS : 0;
  finished.set(id, result, { size: result.characters + OVERHEAD, ttl });
  return result;
}

/** Orders the drawings of one page. They are made one after another, so that pages take turns. */
export function orderDrawings(wikiId: string, wanted: readonly Found[]): Order[] {
  const idOf = ({ digest }: Found): string => `${wikiId} ${digest}`;
  const orders = wanted.map((found): Order => ({ ...found, result: finished.get(idOf(found)) }));
  const open = orders.filter(({ result }) => !result);
  if (open.length === 0) return orders;
  const pageId = digestOf(wanted.map(idOf).join());
  if (pagesOutOfTime.has(pageId))
    return orders.map((order) => ({ ...order, result: order.result ?? SKIPPED }));
  const lane = lanes.get(wikiId) ?? { inTurn: pLimit(THREADS_PER_WIKI), characters: 0 };
  if (pagesUnderWay.has(pageId) || lane.characters > WAITING_CHARACTERS_PER_WIKI)
    return pagesUnderWay.get(pageId) ?? orders;

  let spentMs = 0;
  async function make(order: Order): Promise<Result> {
    if (spentMs > MS_PER_PAGE) return SKIPPED;
    const { drawing, tookMs } = await lane.inTurn(() => draw(order.part));
    if ((spentMs += tookMs) > MS_PER_PAGE) pagesOutOfTime.set(pageId, true);
    return keep(idOf(order), drawing);
  }

  const weight = open.reduce((sum, { part }) => sum + sourceOf(part).length + OVERHEAD, 0);
  lane.characters += weight;
  lanes.set(wikiId, lane);
  pagesUnderWay.set(pageId, orders);
  let last = Promise.resolve();
  for (const order of open) {
    last = order.ready = last.then(async () => {
      order.result = finished.get(idOf(order)) ?? (await make(order));
    });
  }
  void last.finally(() => {
    pagesUnderWay.delete(pageId);
    if ((lane.characters -= weight) === 0) lanes.delete(wikiId);
  });
  return orders;
}
