import type { ReviewKind } from "@aiwiki/protocol/review";
import type { Tables } from "../../database/tables";
import { isAddition } from "./hiding";
import { cleanLedger, isClean, type Ledger } from "./ledger";

const MOST_REMEMBERED = 10;

export type TrailStep = Pick<
  Tables["node_versions"],
  | "version"
  | "revision"
  | "op"
  | "actor_id"
  | "moved"
  | "has_credential"
  | "snapshot_parent_id"
  | "snapshot_after_id"
> & { was_live: boolean; is_erasure: boolean; keeps_text: boolean };

/** What has happened to a node since a member checked it. A step is named by the version that it left. */
export interface Trail {
  checked: number;
  /** Whether the member knows it as a live page. */
  isKnown: boolean;
  /** Whether they ever did, and whether they have written in it. */
  wasKnown: boolean;
  holdsOwnText: boolean;
  /** The latest step that added, deleted or restored it. */
  arrivedOrLeft: number | null;
  /** Where they know it to stand, if others have moved it. */
  place: { parent_id: string | null; after_id: string | null; by: number } | null;
  /** The same from before their own latest move, which an undo may take back. */
  formerPlace?: Trail["place"];
  /** The revision of the first step by someone else. */
  since: number | null;
  /** One step for each of those actors. */
  actors: Record<string, number>;
  /** Their steps that wrote something like a credential. */
  credentials: number[];
  /** It lags behind where `needsText` is false. */
  text: Ledger;
  hidesText: boolean;
}

export function startTrail({ version, was_live }: TrailStep): Trail {
  return {
    checked: version,
    isKnown: was_live,
    wasKnown: version > 0,
    holdsOwnText: false,
    arrivedOrLeft: null,
    place: null,
    since: null,
    actors: {},
    credentials: [],
    text: cleanLedger(version),
    hidesText: false,
  };
}

function noteOthersStep(trail: Trail, step: TrailStep): void {
  const { version, snapshot_parent_id: parent_id, snapshot_after_id: after_id } = step;
  trail.since ??= step.revision;
  if (Object.keys(trail.actors).length < MOST_REMEMBERED) trail.actors[step.actor_id] = version;
  if (step.has_credential)
    trail.credentials = [version, ...trail.credentials].slice(0, MOST_REMEMBERED);
  if (step.moved) trail.place = { parent_id, after_id, ...trail.place, by: version };
}

function noteOwnStep(trail: Trail, { op, moved }: TrailStep): void {
  trail.holdsOwnText ||= op === "rewrite";
  if (op === "move") [trail.place, trail.formerPlace] = [null, trail.place];
  else if (moved) trail.place ??= trail.formerPlace ?? null;
}

/** A page that is wholly new to the member is shown whole, and not as a difference. */
export function needsText({ isKnown, holdsOwnText }: Trail): boolean {
  return isKnown || holdsOwnText;
}

/** Takes in the next steps, as far as that needs no text. */
export function followSteps(
  trail: Trail,
  steps: readonly TrailStep[],
  isLive: boolean,
  userId: string,
): void {
  for (const [index, step] of steps.entries()) {
    const isOwn = step.actor_id === userId;
    const leavesLive = steps[index + 1]?.was_live ?? isLive;
    if (leavesLive !== step.was_live) {
      trail.arrivedOrLeft = step.version;
      trail.wasKnown ||= isOwn && step.op === "create";
      if (isOwn) trail.isKnown = leavesLive && (trail.wasKnown || trail.holdsOwnText);
      trail.holdsOwnText &&= !isOwn;
    }
    if (!step.is_erasure) (isOwn ? noteOwnStep : noteOthersStep)(trail, step);
    const needsNoText = step.keeps_text || (isOwn && isClean(trail.text));
    if (needsNoText && trail.text.version === step.version) trail.text.version += 1;
  }
}

/** Null where the node is as the member knows it. */
export function kindOf(trail: Trail, isLive: boolean): ReviewKind | null {
  const { isKnown, place, credentials, hidesText } = trail;
  const { title, divergences } = trail.text;
  // A credential stays in history whatever came of its page.
  const leaks = credentials.length > 0;
  if (!isLive) return needsText(trail) || leaks ? "deleted" : null;
  const losesText = hidesText || divergences.some(({ known }) => known.join("").trim() !== "");
  if (!isKnown) return needsText(trail) && losesText ? "changed" : "added";
  if (title || hidesText || !divergences.every(isAddition)) return "changed";
  if (place) return "moved";
  if (divergences.length > 0) return "extended";
  return leaks ? "changed" : null;
}
