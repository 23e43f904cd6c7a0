import { setImmediate } from "node:timers/promises";

const TURN_MS = 4;

/** Await the result between the steps of a long computation, and other requests get their turn. */
export function createBreather(): () => Promise<void> | undefined {
  let lastTurn = performance.now();
  async function giveTurn(): Promise<void> {
    await setImmediate();
    lastTurn = performance.now();
  }
  return () => (performance.now() - lastTurn < TURN_MS ? undefined : giveTurn());
}
