import { createContext, type ReactNode, startTransition, use, useEffect, useState } from "react";
import { afterPaint } from "./after-paint";

/** How often a scroll view has found its first screen unfilled. Each time doubles what is drawn. */
export const TimesUnfilled = createContext(0);

export const AtOnce = createContext(false);

/** Draws all that is within in one go, for a reader who is about to be taken far down. */
export function DrawAtOnce({ when, children }: { when: boolean; children: ReactNode }): ReactNode {
  return <AtOnce value={use(AtOnce) || when}>{children}</AtOnce>;
}

/**
 * How much of something long to draw now. It starts at one `step` and grows by another after each
 * paint, so the first screen comes at once and no task is long. It ends a step past `total`, so
 * that a live edit doesn't take the end away for a moment.
 */
function useDrawBudget(total: number, step: number): number {
  const timesUnfilled = use(TimesUnfilled);
  const [timesAtFirst] = useState(timesUnfilled);
  const [grown, setGrown] = useState(total <= step ? total + step : step);
  if (use(AtOnce) && grown < total) setGrown(total + step);
  const budget = Math.max(grown, step * 2 ** (timesUnfilled - timesAtFirst));
  useEffect(() => {
    if (budget >= total) return undefined;
    const next = budget + step >= total ? total + step : budget + step;
    return afterPaint(() => startTransition(() => setGrown(next)));
  }, [budget, total, step]);
  return budget;
}

/** The leading items that start within a growing budget, of which `spent` goes to what is above. */
export function useGradual<Item>(
  items: readonly Item[],
  weigh: (item: Item) => number,
  step: number,
  spent = 0,
): readonly Item[] {
  let total = spent;
  const starts: number[] = [];
  for (const item of items) {
    starts.push(total);
    total += weigh(item);
  }
  const budget = useDrawBudget(total, step);
  return items.filter((_, index) => (starts[index] ?? 0) < budget);
}

/** Draws many children a few at a time. */
export function Gradual({ step, children }: { step: number; children: ReactNode[] }): ReactNode {
  return children.slice(0, useDrawBudget(children.length, step));
}
