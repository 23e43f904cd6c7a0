import { useState } from "react";
import { lineageOf, type TreeRow, wasMoved } from "./rows";

/** Rises when the row of this node, or of a node above it, has been moved. */
export function useTimesMoved(rows: readonly TreeRow[], nodeId: string | null): number {
  const lineage = lineageOf(rows, nodeId);
  const [last, setLast] = useState({ lineage, times: 0 });
  // A row is away for a moment while its new branch is read.
  if (lineage.length > 0 && JSON.stringify(lineage) !== JSON.stringify(last.lineage)) {
    setLast({ lineage, times: last.times + (wasMoved(last.lineage, lineage) ? 1 : 0) });
  }
  return last.times;
}
