import { LIMITS } from "@aiwiki/protocol/limits";
import { MENU } from "@aiwiki/protocol/markdown/hidden-notes";
import { requireAtMost } from "../fault";
import type { EdgeEnd, Stroke } from "./graph";
import { readLabel } from "./label";
import type { LineRule, Scanner } from "./scanner";

export interface Participant {
  /** From the left. */
  index: number;
  label: string;
  isPerson: boolean;
}

export interface Message extends Stroke {
  kind: "message";
  from: Participant;
  to: Participant;
  label: string;
}

export interface Note {
  kind: "note";
  side: "left" | "right" | "over";
  first: Participant;
  last: Participant;
  label: string;
}

/** A loop, a choice or the like. Its `type` is its keyword; a `rect` only tints what it holds. */
export interface Frame {
  kind: "frame";
  type: string;
  branches: { label: string; steps: Step[] }[];
}

export type Step = Message | Note | Frame | { kind: "activate" | "deactivate"; who: Participant };

export interface Sequence {
  kind: "sequence";
  participants: Participant[];
  /** Participants that stand together under a label, which may open with a colour. */
  boxes: { label: string; members: Participant[] }[];
  steps: Step[];
}

const MESSAGE = /^([^:<>]+?) ?(<<)?(--?)(>>|>|\)|x(?![^:]*->)) ?([+-]?) ?([^:<>]+?) ?(?::(.*))?$/;
const IGNORED = new RegExp(`^${MENU.source}|^destroy [^:<>]+$`, "i");
const ENDS: Record<string, EdgeEnd> = { ">>": "arrow", ")": "open", x: "cross" };

export function readSequence(scanner: Scanner): Sequence {
  const participants = new Map<string, Participant>();
  const sequence: Sequence = { kind: "sequence", participants: [], boxes: [], steps: [] };
  const frames: Frame[] = [];
  let openBox: Participant[] | undefined;
  let numbering: { next: number; by: number } | undefined;
  let stepCount = 0;

  function mention(id: string): Participant {
    const known = participants.get(id);
    if (known) return known;
    const participant = { index: participants.size, label: readLabel(id), isPerson: false };
    participants.set(id, participant);
    requireAtMost(sequence.participants.push(participant), LIMITS.diagramNodes);
    return participant;
  }

  function add(step: Step): void {
    requireAtMost((stepCount += 1), LIMITS.diagramEdges);
    (frames.at(-1)?.branches.at(-1) ?? sequence).steps.push(step);
  }

  function numbered(label: string): string {
    if (!numbering) return label;
    const { next, by } = numbering;
    numbering = { next: next + by, by };
    return `${next}. ${label}`;
  }

  const rules: LineRule[] = [
    [
      /^(?:create )?(participant|actor) (?!--?[>x)])(.+?)(?:@\{[^}]*\})?(?: as (.+))?$/i,
      (keyword, id, label) => {
        const participant = mention(id);
        if (label) participant.label = readLabel(label);
        participant.isPerson = keyword.toLowerCase() === "actor";
        openBox?.push(participant);
      },
    ],
    [
      /^note (left of|right of|over) ([^:,]+?)(?: ?, ?([^:,]+?))? ?:(.*)$/i,
      (place, first, last, label) =>
        add({
          kind: "note",
          side:
            (["left", "right"] as const).find((side) => place.toLowerCase().startsWith(side)) ??
            "over",
          first: mention(first),
          last: mention(last || first),
          label: readLabel(label),
        }),
    ],
    [
      /^(loop|alt|opt|par|critical|break|rect)(?:_over)?(?: (?!--?[>x)])(.*))?$/i,
      (type, label) => {
        const branches = [{ label: readLabel(label), steps: [] }];
        const frame: Frame = { kind: "frame", type: type.toLowerCase(), branches };
        add(frame);
        frames.push(frame);
      },
    ],
    [
      /^(?:else|and|option)(?: (?!--?[>x)])(.*))?$/i,
      (label) => {
        const { branches } = frames.at(-1) ?? scanner.fail();
        requireAtMost(branches.push({ label: readLabel(label), steps: [] }), LIMITS.diagramEdges);
      },
    ],
    [
      /^box(?: (?!--?[>x)])(.*))?$/i,
      (label) => sequence.boxes.push({ label: readLabel(label), members: (openBox = []) }),
    ],
    [
      /^end$/i,
      () => {
        if (!openBox && !frames.pop()) scanner.fail();
        openBox = undefined;
      },
    ],
    [
      /^(de)?activate ([^:<>]+)$/i,
      (ends, id) => add({ kind: ends ? "deactivate" : "activate", who: mention(id) }),
    ],
    [/^autonumber off$/i, () => (numbering = undefined)],
    [
      /^autonumber(?: (\d{1,9}))?(?: (\d{1,9}))?$/i,
      (first, by) => (numbering = { next: Number(first || 1), by: Number(by || 1) }),
    ],
    [IGNORED, () => undefined],
    [
      MESSAGE,
      (fromId, back, dashes, head, activation, toId, label) => {
        const [from, to] = [mention(fromId), mention(toId)];
        add({
          kind: "message",
          from,
          to,
          label: numbered(readLabel(label)),
          line: dashes === "-" ? "solid" : "dashed",
          start: back ? "arrow" : "none",
          end: ENDS[head] ?? "none",
        });
        if (activation === "+") add({ kind: "activate", who: to });
        if (activation === "-") add({ kind: "deactivate", who: from });
      },
    ],
  ];

  // A semicolon is a message's text, unless another message follows it.
  const statement = /.*?(?=;[^:;\n]{1,40}->>?[^:;\n]{1,40}:|$)/my;
  while (scanner.nextStatement()) scanner.applyLine(rules, statement);
  if (frames.length > 0 || openBox) scanner.fail();
  return sequence;
}
