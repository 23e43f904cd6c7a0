import type { Message, Note, Participant, Sequence, Step } from "../mermaid/sequence";
import { setText, STYLES, type TextBlock } from "./text-block";

export const NOTE_PADDING = 10;
/** How far a message to oneself reaches out. */
export const LOOP_WIDTH = 32;
const TEXT_ROOM = 230;

export function setName({ label }: Participant): TextBlock {
  return setText(label, STYLES.node, 160);
}

export function headWidth(participant: Participant): number {
  return Math.max(setName(participant).width + 28, 72);
}

/** A label that spans more columns has more room before it breaks. */
export function setStepLabel(step: Message | Note): TextBlock {
  const [a, b] = step.kind === "message" ? [step.from, step.to] : [step.first, step.last];
  const span = Math.min(Math.abs(a.index - b.index), 4);
  const room = TEXT_ROOM + 110 * Math.max(span - 1, 0);
  return setText(step.label, STYLES.message, step.label.includes("\n") ? 1.4 * room : room);
}

/** The least distance between two columns. */
type Need = [left: number, right: number, width: number];

function needsOf(step: Step): Need[] {
  if (step.kind === "frame") return step.branches.flatMap(({ steps }) => steps.flatMap(needsOf));
  if (step.kind !== "message" && step.kind !== "note") return [];
  const ends = step.kind === "message" ? [step.from, step.to] : [step.first, step.last];
  const [left = 0, right = 0] = ends.map(({ index }) => index).sort((a, b) => a - b);
  const { width } = setStepLabel(step);
  if (step.kind === "message")
    return [left === right ? [left, left + 1, width + LOOP_WIDTH + 24] : [left, right, width + 32]];
  const room = width + 2 * NOTE_PADDING + 24;
  if (step.side === "left") return [[left - 1, left, room]];
  if (step.side === "right") return [[right, right + 1, room]];
  if (left < right) return [[left, right, width - 20]];
  return [
    [left - 1, left, room / 2],
    [left, left + 1, room / 2],
  ];
}

/** Where each participant's line runs, so that every label fits between the lines that it joins. */
export function placeColumns({ participants, steps, boxes }: Sequence): number[] {
  const widths = participants.map(headWidth);
  const air = boxes.length > 0 ? 36 : 20;
  const gaps = widths.slice(1).map((width, index) => (width + (widths[index] ?? 0)) / 2 + air);
  const needs = steps.flatMap(needsOf).filter(([left, right]) => left >= 0 && right <= gaps.length);
  // The narrow ones first, since they may widen the columns enough for the others.
  for (const [left, right, width] of needs.sort((a, b) => a[1] - a[0] - (b[1] - b[0]))) {
    const spanned = gaps.slice(left, right);
    const lack = Math.max(width - spanned.reduce((sum, gap) => sum + gap, 0), 0);
    gaps.splice(left, spanned.length, ...spanned.map((gap) => gap + lack / spanned.length));
  }
  let x = 0;
  return [0, ...gaps.map((gap) => (x += gap))];
}
