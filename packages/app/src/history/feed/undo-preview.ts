import type { SkipReason, UndoResult } from "@aiwiki/protocol/history";

type Group = "skipped" | UndoResult["undone"][number]["effect"];

export type PreviewRow =
  | { key: string; group: Group; count: number }
  | { key: string; title: string; reason?: SkipReason };

/** What could surprise comes first. */
const GROUPS: Group[] = ["skipped", "deleted", "revived", "reverted"];

export interface Preview {
  /** Each group that has pages, with their number. */
  counts: { group: Group; count: number }[];
  /** Each of those groups' heading, then its pages. */
  rows: PreviewRow[];
}

export function previewOf({ undone, skipped }: Pick<UndoResult, "undone" | "skipped">): Preview {
  const groups = GROUPS.map((group) => ({
    group,
    pages:
      group === "skipped"
        ? skipped.map(({ id, title, reason }) => ({ key: id, title, reason }))
        : undone
            .filter(({ effect }) => effect === group)
            .map(({ id, title }) => ({ key: id, title })),
  })).filter(({ pages }) => pages.length > 0);
  return {
    counts: groups.map(({ group, pages }) => ({ group, count: pages.length })),
    rows: groups.flatMap(({ group, pages }) => [
      { key: group, group, count: pages.length },
      ...pages,
    ]),
  };
}
