import { createBreather } from "../breather";

/**
 * A long list as pieces of JSON. Text passes between threads at the speed of a copy, where many
 * small objects would hold the event loop while they are cloned.
 */
export interface Batches<Item> {
  json: string[];
  /** Never set. It carries the type. */
  item?: Item;
}

export const BATCH_ITEMS = 1000;

export function toBatches<Item>(items: readonly Item[]): Batches<Item> {
  const json: string[] = [];
  for (let start = 0; start < items.length; start += BATCH_ITEMS)
    json.push(JSON.stringify(items.slice(start, start + BATCH_ITEMS)));
  return { json };
}

/** `toBatches` for the main thread, which answers other requests in between. */
export async function writeBatches<Item>(items: readonly Item[]): Promise<Batches<Item>> {
  const breathe = createBreather();
  const json: string[] = [];
  for (let start = 0; start < items.length; start += BATCH_ITEMS) {
    json.push(...toBatches(items.slice(start, start + BATCH_ITEMS)).json);
    await breathe();
  }
  return { json };
}

/** For a job, which may take its time. */
export function itemsOf<Item>({ json }: Batches<Item>): Item[] {
  return json.flatMap((batch): Item[] => JSON.parse(batch));
}

/** For the main thread, which answers other requests in between. */
export async function readBatches<Item>({ json }: Batches<Item>): Promise<Item[]> {
  const breathe = createBreather();
  const items: Item[] = [];
  for (const batch of json) {
    items.push(...itemsOf<Item>({ json: [batch] }));
    await breathe();
  }
  return items;
}
