import type { Fault } from "@aiwiki/protocol/drawings/model";

/** Thrown for a source that is to be shown as it was written. */
export class Undrawable extends Error {
  readonly fault: Fault;

  constructor(fault: Fault) {
    super(`Not drawn: ${fault.reason}`);
    this.fault = fault;
  }
}

export function requireAtMost(count: number, limit: number): void {
  if (!(count <= limit)) throw new Undrawable({ reason: "too_large" });
}
