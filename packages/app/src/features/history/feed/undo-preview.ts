import type { PartialReason, SkipReason, UndoResult } from "@aiwiki/protocol/history";

type Group = "skipped" | UndoResult["undone"][number]["effect"];

export type PreviewRow =
  | { key: string; group: Group; count: number }
  | {
      key: string;
      title: string;
      reason?: SkipReason;
      partly?: PartialReason | undefined;
      conflict_version?: number | undefined;
    };

/** What could surprise comes first, as do the pages of a group that go back only in part. */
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
        ? skipped.map(({ id, ...page }) => ({ key: id, ...page }))
        : undone
            .filter(({ effect }) => effect === group)
            .map(({ id, effect: _effect, ...page }) => ({ key: id, ...page }))
            .sort((a, b) => Number(!a.partly) - Number(!b.partly)),
  })).filter(({ pages }) => pages.length > 0);
  return {
    counts: groups.map(({ group, pages }) => ({ group, count: pages.length })),
    rows: groups.flatMap(({ group, pages }) => [
      { key: group, group, count: pages.length },
      ...pages,
    ]),
  };
}
