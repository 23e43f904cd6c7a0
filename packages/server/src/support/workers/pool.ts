import { availableParallelism } from "node:os";
import { WikiError } from "@aiwiki/protocol/errors";
import pLimit from "p-limit";
import { Piscina } from "piscina";

const DEADLINE_SECONDS = 60;
const MOST_WAITING = 200;
const THREADS = Math.min(Math.max(availableParallelism() - 1, 2), 4);

// The build puts the bundled worker beside the command. Run from source, it needs a loader.
const WORKER_FILE = import.meta.url.endsWith(".ts") ? "./from-source.mjs" : "./worker.mjs";

const pool = new Piscina({
  filename: new URL(WORKER_FILE, import.meta.url).href,
  // An idle server keeps no thread, and gets back all the memory that they took. Starting one takes
  // a quarter of a second, so they outlast the pauses in an agent's work.
  minThreads: 0,
  idleTimeout: 5 * 60_000,
  maxThreads: THREADS,
  recordTiming: false,
});
// A thread that dies with a job fails that job. One that dies idle is replaced when it is needed.
pool.on("error", () => {});

// Jobs wait here, since the pool's own queue keeps no order and stalls once its threads have been ended.
const anyThread = pLimit(THREADS);
// A write may hold its wiki's lock while it waits, so reads, which anyone can ask for, leave it a thread.
const readersThread = pLimit(THREADS - 1);

function tooBusy(cause: string): WikiError {
  return new WikiError("unavailable", `${cause}, so nothing was done. Try again shortly.`, {
    retry_after_seconds: 5,
  });
}

/** The deadline covers the wait for a thread too. Passing it ends the thread. */
export async function runInWorker<Answer>(
  call: object,
  {
    isForReader = false,
    deadlineMs = DEADLINE_SECONDS * 1000,
  }: { isForReader?: boolean; deadlineMs?: number } = {},
): Promise<Answer> {
  if ((isForReader ? readersThread : anyThread).pendingCount >= MOST_WAITING)
    throw tooBusy("The server has too much long work waiting");
  const signal = AbortSignal.timeout(deadlineMs);
  const run = (): Promise<Answer> => anyThread(() => pool.run(call, { signal }));
  try {
    return await (isForReader ? readersThread(run) : run());
  } catch (error) {
    throw signal.aborted ? tooBusy("This took the server too long") : error;
  }
}
