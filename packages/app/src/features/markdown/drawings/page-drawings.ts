import { mayHoldDrawables } from "@aiwiki/protocol/drawings/drawables";
import type { Drawings } from "@aiwiki/protocol/drawings/model";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { useQuery } from "@tanstack/react-query";
import { createContext } from "react";
import { useWiki } from "@/data/current-wiki";
import { readOptions } from "@/data/queries";

/** How soon to ask again while the server is still drawing. */
export const ASK_AGAIN_MS = 250;

/** What the server drew for the text below. Whatever it lacks is shown as its source. */
export const PageDrawings = createContext<Drawings | undefined>(undefined);

export function joinDrawings(batches: readonly (Drawings | undefined)[]): Drawings | undefined {
  return batches.reduce(
    (all, next) =>
      all && next
        ? {
            code: { ...all.code, ...next.code },
            figures: { ...all.figures, ...next.figures },
            faults: { ...all.faults, ...next.faults },
            glyphs: { ...all.glyphs, ...next.glyphs },
            pending: all.pending || next.pending,
          }
        : (all ?? next),
    undefined,
  );
}

/** For text that didn't come with its drawings, as a page does. */
export function useDrawings(source: string): Drawings | undefined {
  const { wiki } = useWiki();
  return useQuery({
    ...readOptions(endpoints.readDrawings, { wiki_id: wiki.id, body_md: source }),
    enabled: mayHoldDrawables(source),
    refetchInterval: ({ state }) =>
      state.status === "success" && state.data?.drawings?.pending && ASK_AGAIN_MS,
  }).data?.drawings;
}
