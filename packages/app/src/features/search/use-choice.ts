import { useState } from "react";
import type { TextInputKeyPressEvent } from "react-native";
import { hasUsedShortcut } from "@/device/shortcut";
import { useWide } from "@/styles/use-wide";
import { stepChoice } from "./hits";

interface Choice {
  /** The row that Enter opens, or -1. */
  index: number;
  /** Whether the first result is chosen as soon as there is one. */
  opensFirst: boolean;
  onKeyPress: (event: TextInputKeyPressEvent) => void;
}

/**
 * Lets the arrow keys of a search field choose among the rows under it. Beside a keyboard, a query's
 * first result is chosen from the start; a phone's Search key opens nothing.
 */
export function useChoice(query: string | null, count: number): Choice {
  const opensFirst = useWide() || hasUsedShortcut();
  const first = opensFirst && query !== null ? 0 : -1;
  const [moved, setMoved] = useState<{ query: string | null; index: number } | null>(null);
  const index = Math.min(moved?.query === query ? moved.index : first, count - 1);
  return {
    index,
    opensFirst,
    onKeyPress(event) {
      const { key } = event.nativeEvent;
      if (key !== "ArrowDown" && key !== "ArrowUp") return;
      event.preventDefault();
      setMoved({ query, index: stepChoice(index, key, count) });
    },
  };
}
