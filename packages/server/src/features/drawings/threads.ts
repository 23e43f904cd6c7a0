import type { Drawable } from "@aiwiki/protocol/drawings/drawables";
import pLimit from "p-limit";
import { Piscina } from "piscina";
import type { TimedDrawing } from "./drawing";

const THREADS = 3;
const THREAD_FILE = import.meta.url.endsWith(".ts") ? "./from-source.mjs" : "./drawing/thread.mjs";

// Drawing has threads of its own, so that no write, search or undo ever waits behind it.
const pool = new Piscina<Drawable, TimedDrawing>({
  filename: new URL(THREAD_FILE, import.meta.url).href,
  minThreads: 0,
  maxThreads: THREADS,
  idleTimeout: 5 * 60_000,
  resourceLimits: { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 8 },
  recordTiming: false,
});
// A thread that dies fails its drawing, and is replaced when it is needed.
pool.on("error", () => {});

const anyThread = pLimit(THREADS);

export function drawInThread(part: Drawable): Promise<TimedDrawing> {
  return anyThread(() => pool.run(part));
}
