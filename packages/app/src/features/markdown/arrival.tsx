import { findPassage } from "@aiwiki/protocol/matching/passage";
import type { Block, Footnote, FootnoteMark } from "@aiwiki/protocol/presentation/model";
import type { Part } from "@aiwiki/protocol/presentation/parts";
import type { Landmark } from "@aiwiki/protocol/presentation/places";
import { createContext, type ReactNode, use } from "react";
import { Box, Words } from "@/components/ui/bare";
import { bringIntoView, bringTextIntoView, whenLaidOut } from "@/device/into-view";
import { hides, type Spot } from "./spot";

interface Scope {
  /** Set in the one block to which the reader is being taken. */
  spot?: Spot | undefined;
  wanted?: Part | undefined;
  /** Goes from a footnote's mark to its text, or back. */
  follow?: (from: Footnote | FootnoteMark) => void;
}

/** What the parts of a top-level block share. */
export const BlockScope = createContext<Scope>({});

type ArrivalRef = (view: unknown) => (() => void) | undefined;

/** A block is drawn again after an edit or a long absence, which must not move the reader. */
const reached = new WeakSet<Spot>();

/** A ref that takes the reader to the view that gets it. */
export function arriveAt(spot: Spot): ArrivalRef {
  return (view) => {
    if (!view || reached.has(spot)) return undefined;
    return whenLaidOut(() => {
      reached.add(spot);
      if (spot.kind !== "match") bringIntoView(view);
      else bringTextIntoView(view, (text) => findPassage(text, spot.terms, spot.near));
    });
  };
}

/** That ref, for the part that is wanted. */
export function useArrival(part: Part): ArrivalRef | undefined {
  const { spot, wanted } = use(BlockScope);
  return spot && part === wanted ? arriveAt(spot) : undefined;
}

/** The spot, if it lies within this fold. */
export function useSpotWithin(fold: Block | undefined): Spot | undefined {
  const { spot, wanted } = use(BlockScope);
  return fold && spot && hides(fold, spot, wanted) ? spot : undefined;
}

/** A heading or a writer's id, which gets a view to scroll to while it is wanted. */
export function LandmarkView({
  part,
  children,
}: {
  part: Landmark;
  children?: ReactNode;
}): ReactNode {
  const ref = useArrival(part);
  if (!ref) return children;
  return part.kind === "heading" ? <Box ref={ref}>{children}</Box> : <Words ref={ref} />;
}
