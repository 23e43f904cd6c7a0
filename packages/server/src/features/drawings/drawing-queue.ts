import { type Drawable, sourceOf } from "@aiwiki/protocol/drawings/drawables";
import { LIMITS } from "@aiwiki/protocol/limits";
import { LRUCache } from "lru-cache";
import pLimit, { type LimitFunction } from "p-limit";
import { type Drawing, GAVE_UP } from "./drawing";
import type { Found } from "./find-drawables";

/** A drawing that has been asked for. */
export interface Order {
  /** Set once it is `ready`. */
  result?: { drawing: Drawing; characters: number };
  ready: Promise<void>;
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

// Both go by wiki and content. So a drawing is found only through a body that still holds its source.
const finished = new LRUCache<string, Order>({ maxSize: CACHE_CHARACTERS });
const underWay = new Map<string, Order>();

const lanes = new Map<string, { inTurn: LimitFunction; characters: number }>();

async function draw(part: Drawable, page: { spentMs: number }): Promise<Drawing> {
  if (sourceOf(part).length > LONGEST[part.kind]) return { fault: { reason: "too_large" } };
  if (page.spentMs > MS_PER_PAGE) return GAVE_UP;
  // Loaded late, so that a server with nothing to draw pays nothing for it.
  const { drawInThread } = await import("./threads");
  const { drawing, tookMs } = await drawInThread(part);
  page.spentMs += tookMs;
  return drawing;
}

function finish(id: string, order: Order, drawing: Drawing): void {
  const characters = JSON.stringify(drawing).length;
  order.result = { drawing, characters };
  underWay.delete(id);
  finished.set(id, order, {
    size: characters + OVERHEAD,
    ttl: "mayPass" in drawing ? RETRY_AFTER_MS : 0,
  });
}

/**
 * Gives a function that orders the drawings of one page. They are made one after another, so that
 * pages take turns. It gives nothing while the wiki has too much waiting.
 */
export function orderDrawings(wikiId: string): (found: Found) => Order | undefined {
  const page = { spentMs: 0, last: Promise.resolve() };
  return ({ part, digest }) => {
    const id = `${wikiId} ${digest}`;
    const known = finished.get(id) ?? underWay.get(id);
    if (known) return known;
    const lane = lanes.get(wikiId) ?? { inTurn: pLimit(THREADS_PER_WIKI), characters: 0 };
    if (lane.characters > WAITING_CHARACTERS_PER_WIKI) return undefined;
    const weight = sourceOf(part).length + OVERHEAD;
    lanes.set(wikiId, lane);
    lane.characters += weight;
    const order: Order = {
      ready: page.last.then(async () => {
        // A thread that runs out of memory dies.
        finish(id, order, await lane.inTurn(() => draw(part, page)).catch(() => GAVE_UP));
        lane.characters -= weight;
        if (lane.characters === 0) lanes.delete(wikiId);
      }),
    };
    page.last = order.ready;
    underWay.set(id, order);
    return order;
  };
}
