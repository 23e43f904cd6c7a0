import type { ReactNode } from "react";
import { Words, type WordsProps } from "./bare";

interface Props {
  text: string;
  /** Start and end offsets, in order. */
  ranges: readonly (readonly [number, number])[];
  style: WordsProps["style"];
  testID?: string;
}

/** Text inside a `Text`, with some stretches of it styled. */
export function Marked({ text, ranges, style, testID }: Props): ReactNode {
  const parts: ReactNode[] = [];
  let from = 0;
  for (const [start, end] of ranges) {
    parts.push(
      text.slice(from, start),
      <Words key={start} testID={testID} style={style}>
        {text.slice(start, end)}
      </Words>,
    );
    from = end;
  }
  return [...parts, text.slice(from)];
}
