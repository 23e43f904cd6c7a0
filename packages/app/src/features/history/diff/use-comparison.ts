import { startTransition, useEffect, useState } from "react";
import { compareInSlices, type Comparison } from "./compare";

/** Null while it is being worked out. */
export function useComparison(before: string, after: string): Comparison | null {
  const [done, setDone] = useState<{ before: string; after: string; result: Comparison }>();
  useEffect(
    () =>
      compareInSlices(before, after, (result) =>
        startTransition(() => setDone({ before, after, result })),
      ),
    [before, after],
  );
  return done?.before === before && done.after === after ? done.result : null;
}
