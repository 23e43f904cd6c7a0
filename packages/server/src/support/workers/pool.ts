import { availableParallelism } from "node:os";
import { WikiError } from "@aiwiki/protocol/errors";
import { Piscina } from "piscina";

const DEADLINE_SECONDS = 60;
const MOST_WAITING = 200;

// The build puts the bundled worker beside the command. Run from source, it needs a loader.
const WORKER_FILE = import.meta.url.endsWith(".ts") ? "./from-source.mjs" : "./worker.mjs";

const pool = new Piscina({
  filename: new URL(WORKER_FILE, import.meta.url).href,
  // An idle server keeps no thread, and gets back all the memory that they took.
  minThreads: 0,
  idleTimeout: 60_000,
  // Two at least, so that one long job never holds up all the others.
  maxThreads: Math.min(Math.max(availableParallelism() - 1, 2), 4),
  recordTiming: false,
});
// A thread that dies with a job fails that job. One that dies idle is replaced when it is needed.
pool.on("error", () => {});

function tooBusy(cause: string): WikiError {
  return new WikiError("unavailable", `${cause}, so nothing was done. Try again shortly.`, {
    retry_after_seconds: 5,
  });
}

/** The deadline covers the wait for a thread too. Passing it ends the thread. */
export async function runInWorker<Answer>(
  call: object,
  deadlineMs = DEADLINE_SECONDS * 1000,
): Promise<Answer> {
  if (pool.queueSize >= MOST_WAITING) throw tooBusy("The server has too much long work waiting");
  const signal = AbortSignal.timeout(deadlineMs);
  try {
    return await pool.run(call, { signal });
  } catch (error) {
    throw signal.aborted ? tooBusy("This took the server too long") : error;
  }
}
