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
export const LARGE = 24_000;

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
): (...args: Args) => Promise<Result> {
  JOBS.set(name, compute);
  return async (...args) => {
    if (sizeOf(...args) < LARGE) return compute(...args);
    // Loaded late, so that neither a worker nor a server with only small work pays for it.
    const { runInWorker } = await import("./pool");
    const answer = await runInWorker<JobAnswer<Result>>({ name, args });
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
