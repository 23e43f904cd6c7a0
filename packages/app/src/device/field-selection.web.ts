import type { TextInput } from "react-native";
import type { FieldSelection } from "./field-selection";

/** A browser reports a move only some time after the key. */
export function selectionOf(field: TextInput | null): FieldSelection | undefined {
  return field instanceof HTMLTextAreaElement && field === document.activeElement
    ? { start: field.selectionStart, end: field.selectionEnd }
    : undefined;
}

export function select(field: TextInput | null, { start, end }: FieldSelection): void {
  if (field instanceof HTMLTextAreaElement) field.setSelectionRange(start, end);
}
