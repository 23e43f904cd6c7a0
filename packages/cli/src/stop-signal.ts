import { constants } from "node:os";

const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"] as const;

/** The reason of a `stopSignal`. */
export class Interrupted extends Error {
  /** What a shell reports for a program that this signal ended. */
  readonly exitCode: number;

  constructor(signal: (typeof STOP_SIGNALS)[number]) {
    super("Interrupted. Nothing was changed.");
    this.exitCode = 128 + constants.signals[signal];
  }
}

/**
 * From now on a request to stop aborts this, and the command tidies up and ends by itself. It keeps
 * listening after the first: under npm, one Ctrl-C arrives twice.
 */
export function stopSignal(): AbortSignal {
  const stop = new AbortController();
  for (const signal of STOP_SIGNALS) process.on(signal, () => stop.abort(new Interrupted(signal)));
  return stop.signal;
}
