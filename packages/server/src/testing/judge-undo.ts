import type { UndoResult } from "@aiwiki/protocol/history";
import { expect } from "vitest";
import type { ModelNode, ModelWiki, Snapshot } from "./model-wiki";

/** One step of a node. A node's steps are listed by version. */
export interface LoggedStep {
  changeId: string;
  revertsTo: number | null;
  undoes?: number[] | null;
}

export interface UndoTrial {
  chosen: ReadonlySet<string>;
  /** Each node's steps before the undo. */
  log: ReadonlyMap<string, LoggedStep[]>;
  before: ModelWiki;
  after: ModelWiki;
  told: UndoResult;
}

/** The versions whose edits are still in a node, latest first: an undo hides those that it took back. */
function editsInEffect(steps: readonly LoggedStep[]): number[] {
  const versions: number[] = [];
  for (let version = steps.length - 1; version >= 0; version -= 1) {
    const revertsTo = steps[version]?.revertsTo ?? null;
    if (revertsTo === null) versions.push(version);
    else version = revertsTo;
  }
  return versions;
}

function shown(state: Snapshot | undefined): string {
  return state?.deleted_with === null ? `${state.title}: ${state.body_md}` : "not there";
}

function judgeNode({ chosen, log, before, after, told }: UndoTrial, was: ModelNode): void {
  const { id } = was;
  const now = after.find(id);
  const steps = log.get(id) ?? [];
  const undone = told.undone.find((node) => node.id === id);
  const skipped = told.skipped.find((node) => node.id === id);
  const reason = undone?.partly ?? skipped?.reason;
  const stateAt = (version: number): Snapshot | undefined => before.snapshot(id, version);
  const isChosen = (version: number): boolean => chosen.has(steps[version]?.changeId ?? "");
  const touched = [...steps.keys()].filter(isChosen);

  expect([undone, skipped].filter(Boolean), "listed once").toHaveLength(
    Math.min(touched.length, 1),
  );
  expect(now.version).toBe(was.version + (undone ? 1 : 0));
  if (undone) {
    const liveEffect = was.deleted_with ? "revived" : "reverted";
    expect(undone.effect).toBe(now.deleted_with ? "deleted" : liveEffect);
    const earlier = [...touched.map(stateAt), was].flatMap((state) => shown(state).split(/: |\n/));
    expect(earlier, "brings back only what it had").toEqual(
      expect.arrayContaining(shown(now).split(/: |\n/).filter(Boolean)),
    );
  } else expect([shown(now), now.parent_id]).toEqual([shown(was), was.parent_id]);

  // A change that is skipped whole counts as not chosen, which the rest does not know.
  if (
    [
      ...told.undone.map((node) => node.partly),
      ...told.skipped.map((node) => node.reason),
    ].includes("shares_text")
  )
    return;
  if (reason === "holds_kept_nodes") {
    expect(after.liveSubtree(now).length, "holds a page that stays").toBeGreaterThan(1);
    return;
  }
  if (reason === "would_cycle") {
    const oldParents = touched.map((version) => stateAt(version)?.parent_id);
    expect(after.subtree(now).some((inside) => oldParents.includes(inside.id))).toBe(true);
    return;
  }
  if (reason === "parent_deleted") expect(now.parent_id).toBe(after.root.id);

  const [first] = touched;
  if (first === undefined) return;
  // Where nobody else has touched the node since, it is as it was before the changes.
  if (touched.length === steps.length - first) {
    expect(reason).not.toBe("changed_since");
    expect(shown(now)).toBe(shown(stateAt(first)));
  }
  if (touched.some((version) => steps[version]?.revertsTo !== null)) return;
  // What merging leaves of a text is judged line by line in merge-back.test.ts.
  if (steps.slice(first).some(({ undoes }) => undoes)) return;

  const edits = editsInEffect(steps);
  const foreign = edits.findIndex((version) => !isChosen(version));
  const onTop = foreign < 0 ? edits : edits.slice(0, foreign);
  const covered = edits.slice(onTop.length).filter(isChosen);
  const oldest = onTop.at(-1);
  const underneath = [...covered.map(stateAt), oldest === undefined ? was : stateAt(oldest)];
  if (covered.length > 0 && underneath.every((state) => state?.deleted_with === null)) {
    expect(now.deleted_with, "a page that others have edited stays").toBeNull();
    const moves = edits.filter((version) => stateAt(version)?.followed !== undefined);
    const foreignMove = moves.findIndex((version) => !isChosen(version));
    const [earliest] = moves.slice(0, foreignMove < 0 ? undefined : foreignMove).reverse();
    const place = after.find((earliest === undefined ? was : stateAt(earliest))?.parent_id ?? id);
    if (was.parent_id)
      expect(now.parent_id, "takes back the moves on top").toBe(
        (place.deleted_with ? after.root : place).id,
      );
    if (foreignMove >= 0 && moves.slice(foreignMove).some(isChosen))
      expect(reason).toBe("changed_since");
    return;
  }
  expect(reason === "changed_since", "says so if others' edits cover some").toBe(
    covered.length > 0,
  );
  expect(undone !== undefined, "takes back what stands on top").toBe(oldest !== undefined);
  if (oldest === undefined) return;
  expect(shown(now)).toBe(shown(stateAt(oldest)));
  const firstMove = onTop.map(stateAt).findLast((state) => state?.followed !== undefined);
  const oldParent = after.find((firstMove ?? was).parent_id ?? id);
  if (oldParent.deleted_with && !now.deleted_with) {
    expect([now.parent_id, reason !== undefined]).toEqual([after.root.id, true]);
  } else expect(now.parent_id).toBe((firstMove ?? was).parent_id);
}

/** Asserts that all that an undo said of each node is true, and that it left nothing out. */
export function judgeUndo(trial: UndoTrial): void {
  for (const node of trial.before.nodes) judgeNode(trial, node);
}
