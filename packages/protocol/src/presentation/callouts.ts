import type { CalloutType } from "./model";

/** The palette's colour for each type. */
export const CALLOUT_TONES = {
  note: "info",
  abstract: "info",
  info: "info",
  todo: "info",
  tip: "link",
  success: "link",
  important: "accent",
  example: "accent",
  question: "warning",
  warning: "warning",
  caution: "danger",
  failure: "danger",
  danger: "danger",
  bug: "danger",
  quote: "quiet",
} as const satisfies Record<CalloutType, string>;

export type CalloutTone = (typeof CALLOUT_TONES)[CalloutType];

/** Obsidian's other names. Where GitHub has a type of the same name, that holds. */
const ALIASES = new Map<string, CalloutType>([
  ["summary", "abstract"],
  ["tldr", "abstract"],
  ["hint", "tip"],
  ["check", "success"],
  ["done", "success"],
  ["help", "question"],
  ["faq", "question"],
  ["attention", "warning"],
  ["fail", "failure"],
  ["missing", "failure"],
  ["error", "danger"],
  ["cite", "quote"],
]);

function isCalloutType(name: string): name is CalloutType {
  return Object.hasOwn(CALLOUT_TONES, name);
}

/** An unknown one is a note. */
export function calloutTypeOf(written: string): CalloutType {
  const name = written.toLowerCase();
  return isCalloutType(name) ? name : (ALIASES.get(name) ?? "note");
}
