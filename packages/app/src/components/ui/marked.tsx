import { markRanges } from "@aiwiki/protocol/matching/matches";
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
  return markRanges(text, ranges, (stretch, start) => (
    <Words key={start} testID={testID} style={style}>
      {stretch}
    </Words>
  ));
}
