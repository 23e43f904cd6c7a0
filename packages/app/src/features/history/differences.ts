import type { VersionDetail } from "@aiwiki/protocol/history";
import { pathText } from "@/features/search/hits";
import { withNamedLinks } from "./diff/named-links";

export interface Difference {
  part: "title" | "path" | "body";
  before: string;
  after: string;
}

function bodies(step: VersionDetail, before: string, after: string): Difference[] {
  const named = (body: string): string => withNamedLinks(body, step.link_titles);
  return before === after ? [] : [{ part: "body", before: named(before), after: named(after) }];
}

function titles(before: string, after: string): Difference[] {
  return before === after ? [] : [{ part: "title", before, after }];
}

function changedParent(step: VersionDetail): boolean {
  return step.moved && step.snapshot_parent_id !== step.after.path.at(-1)?.id;
}

/** Whether the step changed the node's place under the same parent. */
export function isReorder(step: VersionDetail): boolean {
  return step.op !== "create" && step.moved && !changedParent(step);
}

/** What the step itself did. A deleted node counts as having no text. */
export function editDifferences(step: VersionDetail): Difference[] {
  const { op, after } = step;
  const path: Difference = {
    part: "path",
    before: op === "create" ? "" : pathText(step.snapshot_path),
    after: pathText(after.path),
  };
  return [
    ...titles(step.snapshot_title, after.title),
    ...((op === "create" ? after.path.length > 0 : changedParent(step)) ? [path] : []),
    ...bodies(
      step,
      step.snapshot_deleted ? "" : step.snapshot_body,
      op === "delete" ? "" : after.body_md,
    ),
  ];
}

/** What has changed from the snapshot to the node as it is now. */
export function currentDifferences(step: VersionDetail): Difference[] {
  return [
    ...titles(step.snapshot_title, step.current.title),
    ...bodies(step, step.snapshot_body, step.current.body_md),
  ];
}

/** Where the current body has the first line that the step wrote, if it still does. */
export function firstWrittenOffset({
  snapshot_body,
  after,
  current,
}: VersionDetail): number | undefined {
  const old = new Set(snapshot_body.split("\n"));
  const written = after.body_md.split("\n").find((line) => line.trim() !== "" && !old.has(line));
  const offset = written === undefined ? -1 : `\n${current.body_md}\n`.indexOf(`\n${written}\n`);
  return offset === -1 ? undefined : offset;
}
