import type { PartialReason, SkipReason } from "@aiwiki/protocol/history";
import type { KnownNode, PastStep } from "./facts";
import { parentBefore } from "./narrowing";

/** What came of taking buried steps out of a node's text. Steps are named by their versions. */
export interface Merge {
  changesText: boolean;
  /** Those whose title or body stays. */
  conflicts: number[];
  /** Those whose edit of the body this undo does not take out. */
  bodies: Record<number, "stays" | "is gone">;
}

/** What an undo does with one node that the changes touched. */
export interface Verdict {
  node: KnownNode;
  presentVersion: number;
  /** The version that it returns to. That is the present one where another change lies on top. */
  version: number;
  /** The steps that the tree takes back, oldest first: buried moves, then those from `version` on. */
  steps: PastStep[];
  parentId: string | null;
  /** The top of the subtree with which it is then deleted, or null if it is live. */
  deletedWith: string | null;
  obstacle?: Exclude<SkipReason, "already_undone"> | undefined;
  /** The changes' steps that are still in it at `version`, oldest first. */
  buried: PastStep[];
  /** False where it would be deleted, or one of those steps added it. */
  mayMerge: boolean;
  merge?: Merge;
}

export function changesNode({ steps, merge }: Verdict): boolean {
  return steps.length > 0 || merge?.changesText === true;
}

/** The changes' steps that are taken back, and those of which something stays. */
export function fatesOf({
  steps,
  version,
  buried,
  merge,
}: Verdict): Record<"taken" | "staying", PastStep[]> {
  const movedBack = new Set(steps.map((step) => step.version));
  const conflicts = new Set(merge?.conflicts);
  const stays = (step: PastStep): boolean =>
    !merge || conflicts.has(step.version) || (step.moved && !movedBack.has(step.version));
  return {
    taken: [
      ...buried.filter((step) => !stays(step)),
      ...steps.filter((step) => step.version >= version),
    ],
    staying: buried.filter(stays),
  };
}

/** Why some of the changes' work stays in the node. */
export function reasonOf(verdict: Verdict): Verdict["obstacle"] {
  return verdict.obstacle ?? (fatesOf(verdict).staying.length > 0 ? "changed_since" : undefined);
}

/** Why a node that goes back is not wholly as it was before the changes. */
export function partlyOf(verdict: Verdict): PartialReason | undefined {
  const { node, steps, parentId } = verdict;
  return (
    reasonOf(verdict) ?? (parentId === parentBefore(node, steps) ? undefined : "parent_deleted")
  );
}

/** Two verdicts with one gist take back the same steps with the same outcome. */
export function gistOf(verdict: Verdict): string {
  const { node, parentId, deletedWith, steps } = verdict;
  const taken = fatesOf(verdict).taken.map(({ version }) => version);
  const isMoved = steps.some(({ moved }) => moved);
  const outcome = changesNode(verdict) && [
    taken,
    isMoved && parentId,
    node.deleted_with === null,
    deletedWith === null,
  ];
  return JSON.stringify([node.id, outcome, partlyOf(verdict)]);
}
