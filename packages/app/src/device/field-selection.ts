import type { TextInput } from "react-native";

export interface FieldSelection {
  start: number;
  end: number;
}

/** A phone's field can't be asked. It reports each move instead. */
export function selectionOf(_field: TextInput | null): FieldSelection | undefined {
  return undefined;
}

export function select(field: TextInput | null, { start, end }: FieldSelection): void {
  field?.setSelection(start, end);
}
