import type { Hunk, ReviewPage } from "@aiwiki/protocol/review";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { useGradual } from "@/components/ui/gradual";
import { useWiki } from "@/data/current-wiki";
import { HunkView, MoveView } from "./hunk-view";
import { useReverting } from "./reverting";

const HUNKS_PER_STEP = 10;
const HUNKS_PER_PRESS = 50;

interface Props {
  page: ReviewPage;
  titles: Record<string, string>;
  unfolded: boolean;
}

/** A hunk keeps its key while lines come and go above it, so that its Retry stays with it. */
function withKeys(hunks: readonly Hunk[]): [string, Hunk][] {
  const seen = new Map<string, number>();
  return hunks.map((hunk) => {
    const key = hunk.change_id + hunk.before + hunk.after;
    seen.set(key, (seen.get(key) ?? 0) + 1);
    return [`${seen.get(key)} ${key}`, hunk];
  });
}

/** Where something was altered, what was only added waits behind a button, so that it hides nothing. */
export function PageDifference({ page, titles, unfolded }: Props): ReactNode {
  const { t } = useTranslation("review");
  const { hunks, kind } = page;
  const altering = hunks.filter(({ effect }) => effect !== "adds").length;
  const [asked, setAsked] = useState(0);
  const shown = hunks.slice(
    0,
    Math.max(asked, Math.min((!unfolded && altering) || hunks.length, HUNKS_PER_STEP)),
  );
  const action = useReverting(page);
  const drawn = useGradual(shown, () => 1, HUNKS_PER_STEP);
  const reverting = useWiki().canEdit && kind !== "added" && kind !== "deleted" ? action : null;
  return (
    <>
      {page.moved && <MoveView page={page} move={page.moved} reverting={reverting} />}
      {withKeys(drawn).map(([key, hunk]) => (
        <HunkView key={key} hunk={hunk} titles={titles} reverting={reverting} />
      ))}
      {shown.length < hunks.length && (
        <Button
          kind="ghost"
          label={t(shown.length < altering ? "showDifferences" : "showAdditions", {
            count: hunks.length - shown.length,
          })}
          onPress={() => setAsked(shown.length + HUNKS_PER_PRESS)}
        />
      )}
    </>
  );
}
