import { type ErrorCode, type ErrorDetails, WikiError } from "@aiwiki/protocol/errors";

export interface JobCall {
  name: string;
  args: unknown[];
}

/** An error loses its class between threads, so a refusal travels as data. */
export type JobAnswer<Result> =
  | { result: Result }
  | { refusal: { code: ErrorCode; message: string; details: ErrorDetails } };

/** Above this many characters, markdown built to be slow could hold the event loop for over 30 ms. */
const LARGE = 24_000;
/** Up to a page's size, ordinary markdown takes far less time than starting a thread does. */
const PAGE_SIZED = 110_000;
const SLOW_MS = 30;
const WARY_FOR_MS = 60_000;

/** Until this time, page-sized work goes to a thread too, since some has just proved slow. */
let waryUntil = 0;

function runHere<Result>(work: () => Result): Result {
  const start = performance.now();
  try {
    return work();
  } finally {
    if (performance.now() - start > SLOW_MS) waryUntil = start + WARY_FOR_MS;
  }
}

/** Every job of the modules that this thread has loaded. */
export const JOBS = new Map<string, (...args: never) => unknown>();

/**
 * Makes a pure function run here while its input is small, and in a worker thread once it is large.
 * `sizeOf` counts characters of markdown, or other work of about that cost. The arguments and the
 * result must be plain data, and `worker.ts` must import the module.
 */
export function defineJob<Args extends unknown[], Result>(
  name: string,
  compute: (...args: Args) => Result,
  sizeOf: (...args: Args) => number,
  options: { isForReader?: boolean } = {},
): (...args: Args) => Promise<Result> {
  JOBS.set(name, compute);
  return async (...args) => {
    const size = sizeOf(...args);
    if (size < LARGE) return compute(...args);
    if (size < PAGE_SIZED && performance.now() > waryUntil) return runHere(() => compute(...args));
    // Loaded late, so that neither a worker nor a server with only small work pays for it.
    const { runInWorker } = await import("./pool");
    const answer = await runInWorker<JobAnswer<Result>>({ name, args }, options);
    if ("result" in answer) return answer.result;
    const { code, message, details } = answer.refusal;
    throw new WikiError(code, message, details);
  };
}

/** The worker thread's side of a call. */
export function answerCall({ name, args }: JobCall): JobAnswer<unknown> {
  const compute = JOBS.get(name);
  if (!compute) throw new Error(`worker.ts does not import the job "${name}"`);
  try {
    return { result: Reflect.apply(compute, undefined, args) };
  } catch (error) {
    if (!(error instanceof WikiError)) throw error;
    return { refusal: { code: error.code, message: error.message, details: error.details } };
  }
}
