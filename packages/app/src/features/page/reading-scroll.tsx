import { useIsFocused } from "expo-router";
import { createContext, type ReactNode, use, useEffect, useId, useState } from "react";
import type { View } from "react-native";
import { create } from "zustand";
import { ReadingPosition } from "./reading-position";
import { Scroller } from "./scroller";

const PAGES_KEPT_DRAWN = 5;

const Position = createContext<ReadingPosition | null>(null);
const useRecentPages = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Every page that was read stays in the stack, but only the last few keep their text drawn. */
function useKeptDrawn(): boolean {
  const focused = useIsFocused();
  const id = useId();
  useEffect(() => {
    if (!focused) return;
    useRecentPages.setState(({ ids }) => ({
      ids: [id, ...ids.filter((other) => other !== id)].slice(0, PAGES_KEPT_DRAWN),
    }));
  }, [focused, id]);
  return useRecentPages(({ ids }) => focused || ids.includes(id));
}

interface Props {
  /** Only the first one given is called. */
  onPastTitle: (past: boolean) => void;
  children: ReactNode;
}

export function ReadingScroll({ onPastTitle, children }: Props): ReactNode {
  const [position] = useState(() => new ReadingPosition(onPastTitle));
  return (
    useKeptDrawn() && (
      <Position value={position}>
        <Scroller position={position}>{children}</Scroller>
      </Position>
    )
  );
}

/** Calls `load` once the reader is within two screens of the end. */
export function useNearEnd(enabled: boolean, load: () => unknown): void {
  const position = use(Position);
  useEffect(() => (enabled ? position?.whenNearEnd(load) : undefined), [enabled, load, position]);
}

/** A ref for the block to open the page at. Only the first one given is scrolled to. */
export function useScrollToMatch(): (view: View | null) => void {
  return use(Position)?.showMatch ?? ignore;
}

function ignore(): void {}
