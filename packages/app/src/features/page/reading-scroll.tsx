import { useIsFocused } from "expo-router";
import { createContext, type ReactNode, use, useEffect, useId, useState } from "react";
import { View } from "react-native";
import { create } from "zustand";
import { ReadingPosition } from "./reading-position";
import { Scroller } from "./scroller";

const PAGES_KEPT_DRAWN = 5;
const FILL = { flex: 1 };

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
  /** The contents list, where there is room for it beside the text. */
  beside: ReactNode;
  children: ReactNode;
}

export function ReadingScroll({ onPastTitle, beside, children }: Props): ReactNode {
  const [position] = useState(() => new ReadingPosition(onPastTitle));
  return (
    useKeptDrawn() && (
      <Position value={position}>
        <View style={FILL}>
          {beside}
          <Scroller position={position} roomBeside={Boolean(beside)}>
            {children}
          </Scroller>
        </View>
      </Position>
    )
  );
}

/** Calls `load` once the reader is within two screens of the end. */
export function useNearEnd(enabled: boolean, load: () => unknown): void {
  const position = use(Position);
  useEffect(() => (enabled ? position?.whenNearEnd(load) : undefined), [enabled, load, position]);
}
