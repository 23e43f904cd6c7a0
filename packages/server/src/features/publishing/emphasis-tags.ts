import type { Emphasis } from "@aiwiki/protocol/presentation/model";

export const EMPHASIS_TAGS: Record<Emphasis, string> = {
  strong: "strong",
  italic: "em",
  struck: "s",
  underlined: "u",
  marked: "mark",
  subscript: "sub",
  superscript: "sup",
  key: "kbd",
};
