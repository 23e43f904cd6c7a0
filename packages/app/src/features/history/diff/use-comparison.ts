import { finish } from "@aiwiki/protocol/diff/lines";
import { startTransition, useEffect, useMemo, useState } from "react";
import { compareInSlices, type Comparison, comparisonSteps } from "./compare";

/** Texts this short are compared at once, so that nothing on screen shifts when the result comes. */
const SHORT = 3000;

/** Null while it is being worked out. */
export function useComparison(before: string, after: string): Comparison | null {
  const atOnce = useMemo(
    () => (before.length + after.length < SHORT ? finish(comparisonSteps(before, after)) : null),
    [before, after],
  );
  const [done, setDone] = useState<{ before: string; after: string; result: Comparison }>();
  useEffect(() => {
    if (atOnce) return undefined;
    return compareInSlices(before, after, (result) =>
      startTransition(() => setDone({ before, after, result })),
    );
  }, [atOnce, before, after]);
  return done?.before === before && done.after === after ? done.result : atOnce;
}
