import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

interface Props {
  text: string;
  /** Start and end offsets, in order. */
  ranges: readonly (readonly [number, number])[];
  style: TextProps["style"];
  testID?: string;
}

/** Text inside a `Text`, with some stretches of it styled. */
export function Marked({ text, ranges, style, testID }: Props): ReactNode {
  const parts: ReactNode[] = [];
  let from = 0;
  for (const [start, end] of ranges) {
    parts.push(
      text.slice(from, start),
      <Text key={start} testID={testID} style={style}>
        {text.slice(start, end)}
      </Text>,
    );
    from = end;
  }
  return [...parts, text.slice(from)];
}
