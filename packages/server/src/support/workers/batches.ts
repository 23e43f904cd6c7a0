import { createBreather } from "../breather";

/**
 * A long list as pieces of JSON. They lie in memory that threads share, since cloning many small
 * objects, or copying megabytes of text, would hold the event loop.
 */
export interface Batches<Item> {
  json: Uint8Array[];
  /** Never set. It carries the type. */
  item?: Item;
}

export const BATCH_ITEMS = 250;

export function sharedText(text: string): Uint8Array {
  const bytes = Buffer.from(new SharedArrayBuffer(Buffer.byteLength(text)));
  bytes.write(text);
  return bytes;
}

export function toBatches<Item>(items: readonly Item[]): Batches<Item> {
  const json: Uint8Array[] = [];
  for (let start = 0; start < items.length; start += BATCH_ITEMS)
    json.push(sharedText(JSON.stringify(items.slice(start, start + BATCH_ITEMS))));
  return { json };
}

/** `toBatches` for the main thread, which answers other requests in between. */
export async function writeBatches<Item>(items: readonly Item[]): Promise<Batches<Item>> {
  const breathe = createBreather();
  const json: Uint8Array[] = [];
  for (let start = 0; start < items.length; start += BATCH_ITEMS) {
    json.push(...toBatches(items.slice(start, start + BATCH_ITEMS)).json);
    await breathe();
  }
  return { json };
}

/** For a job, which may take its time. */
export function itemsOf<Item>({ json }: Batches<Item>): Item[] {
  return json.flatMap((batch): Item[] => JSON.parse(Buffer.from(batch.buffer).toString()));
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
