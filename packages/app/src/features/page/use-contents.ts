import { contentsOf, type Place, placesOf } from "@aiwiki/protocol/presentation/places";
import { startTransition, useEffect, useState } from "react";
import { afterPaint } from "@/components/ui/after-paint";
import { withLandmarks } from "@/features/markdown/parsed-bodies";
import type { LoadedPage } from "./use-jump";

const SLICE_MS = 8;

/** A page's contents. They need every body parsed, which is done in slices after the first paint. */
export function useContents({ nodes, titles }: LoadedPage): readonly Place[] {
  const [contents, setContents] = useState<readonly Place[]>([]);
  useEffect(() => {
    let cancel = afterPaint(function parseSlice() {
      const until = Date.now() + SLICE_MS;
      if (!nodes.every((node) => Date.now() < until && withLandmarks(node))) {
        cancel = afterPaint(parseSlice);
        return;
      }
      // The room for them is taken already, so even a single heading is listed.
      startTransition(() => setContents(contentsOf(placesOf(nodes.map(withLandmarks), titles), 1)));
    });
    return () => cancel();
  }, [nodes, titles]);
  return contents;
}
