import { z } from "zod";
import type { KeptPlace } from "./place-over-reload";

const STORED_AS = "reading place";
const storedSchema = z.object({ path: z.string(), block: z.number(), past: z.number() });

function readStored(): z.infer<typeof storedSchema> | null {
  try {
    const stored = sessionStorage.getItem(STORED_AS);
    sessionStorage.removeItem(STORED_AS);
    const [load] = performance.getEntriesByType("navigation");
    const isReturn = load instanceof PerformanceNavigationTiming && load.type !== "navigate";
    return isReturn && stored ? storedSchema.parse(JSON.parse(stored)) : null;
  } catch {
    return null;
  }
}

let kept = readStored();

/** Where the reader was in the page at the present address, until a page has gone back there. */
export function placeBeforeReload(): KeptPlace | null {
  return kept?.path === location.pathname ? kept : null;
}

/** Scrolls to a place. If its block is still to be loaded, scrolls to the end and gives false. */
export function returnTo({ block, past }: KeptPlace, scroll: HTMLElement): boolean {
  kept = null;
  const element = scroll.firstElementChild?.children[block];
  const top = (element?.getBoundingClientRect().top ?? 0) - scroll.getBoundingClientRect().top;
  scroll.scrollTop = element ? scroll.scrollTop + top + past : scroll.scrollHeight;
  return element !== undefined;
}

/** A phone's browser may drop a tab without warning once it is hidden, so the place is noted then. */
export function keepPlaceOnLeaving(scroll: HTMLElement, isInFront: () => boolean): () => void {
  function keep(): void {
    if (!document.hidden || !isInFront()) return;
    const { top } = scroll.getBoundingClientRect();
    const blocks = [...(scroll.firstElementChild?.children ?? [])];
    const block = blocks.findIndex((element) => element.getBoundingClientRect().bottom > top);
    const past = top - (blocks[block]?.getBoundingClientRect().top ?? top);
    try {
      sessionStorage.setItem(STORED_AS, JSON.stringify({ path: location.pathname, block, past }));
    } catch {
      // Without storage, a page reloads at its top.
    }
  }
  document.addEventListener("visibilitychange", keep);
  return () => document.removeEventListener("visibilitychange", keep);
}
