import type { FigureText } from "@aiwiki/protocol/drawings/model";
import { textWidth } from "../text-width";
import type { Size } from "./geometry";

export type TextStyle = Pick<FigureText, "size" | "face" | "ink">;

export interface TextBlock extends Size {
  lines: string[];
  style: TextStyle;
}

export const STYLES = {
  title: { size: 15, face: "strong", ink: "text" },
  name: { size: 14, face: "strong", ink: "text" },
  node: { size: 14, face: "regular", ink: "text" },
  message: { size: 13, face: "regular", ink: "text" },
  aside: { size: 13, face: "regular", ink: "quiet" },
  heading: { size: 12, face: "strong", ink: "quiet" },
  member: { size: 12, face: "mono", ink: "text" },
  detail: { size: 12, face: "mono", ink: "quiet" },
} satisfies Record<string, TextStyle>;

/** A word with the space after it, a piece of a very long one, or one character of Chinese or Japanese. */
const UNBROKEN =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]\p{P}* *|[^ \p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]{1,60} */gu;

export function lineHeightOf({ size }: TextStyle): number {
  return size + 5;
}

function wrap(line: string, style: TextStyle, room: number): string[] {
  const lines = [""];
  let used = 0;
  for (const word of line.match(UNBROKEN) ?? []) {
    if (used > 0 && used + textWidth(word.trimEnd(), style) > room) {
      lines.push("");
      used = 0;
    }
    lines[lines.length - 1] += word;
    used += textWidth(word, style);
  }
  return lines.map((text) => text.trimEnd());
}

/** A label as lines, which break between words to fit in `room`. */
export function setText(label: string, style: TextStyle, room = Infinity): TextBlock {
  const lines = label === "" ? [] : label.split("\n").flatMap((line) => wrap(line, style, room));
  return {
    lines,
    style,
    width: Math.max(0, ...lines.map((line) => textWidth(line, style))),
    height: lines.length * lineHeightOf(style),
  };
}
