import { type RefObject, useLayoutEffect, useRef } from "react";
import type { TextInput } from "react-native";
import { select, selectionOf } from "@/device/field-selection";
import { carrySelection } from "./carry-selection";
import type { Selection } from "./insert-link";

interface SelectionKeeper {
  /** Undefined until the caret has been placed. */
  read: () => Selection | undefined;
  noteMoved: (selection: Selection) => void;
  noteTyped: (text: string) => void;
  putAfter: (insertion: { body: string; caret: number }) => Selection;
}

/** A field throws its caret to the end when the app changes its text. This keeps it by its words. */
export function useSelection(
  field: RefObject<TextInput | null>,
  text: string,
  initial: Selection | undefined,
): SelectionKeeper {
  const selection = useRef(initial);
  /** The text that `selection` counts in. */
  const counted = useRef(text);
  const typed = useRef(text);

  useLayoutEffect(() => {
    if (text !== typed.current && selection.current) {
      selection.current = carrySelection(selection.current, counted.current, text);
      select(field.current, selection.current);
    }
    typed.current = text;
    counted.current = text;
  }, [field, text]);

  return {
    read: () => selectionOf(field.current) ?? selection.current,
    noteMoved(moved) {
      selection.current = moved;
    },
    noteTyped(next) {
      typed.current = next;
      selection.current = selectionOf(field.current) ?? selection.current;
    },
    putAfter({ body, caret }) {
      counted.current = body;
      selection.current = { start: caret, end: caret };
      return selection.current;
    },
  };
}
