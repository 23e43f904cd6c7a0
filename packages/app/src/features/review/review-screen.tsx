import { endpoints } from "@aiwiki/protocol/endpoints";
import { onlyAdds, type Review, type ReviewKind, type ReviewPage } from "@aiwiki/protocol/review";
import { router, useIsFocused, useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { useGradual } from "@/components/ui/gradual";
import { ListHeading } from "@/components/ui/list-heading";
import { MoreButton } from "@/components/ui/more-button";
import { RowList } from "@/components/ui/row-list";
import { Screen } from "@/components/ui/screen";
import { Empty, QueryState } from "@/components/ui/states";
import { dismissToast, useShownToast } from "@/components/ui/toast-store";
import { useWiki } from "@/data/current-wiki";
import { usePagedRead } from "@/data/queries";
import { onShortcut } from "@/device/shortcut";
import { type Restoration, RestoreConfirmation } from "@/features/history/restore-confirmation";
import { links } from "@/navigation/links";
import { CheckAllBar } from "./check-all-bar";
import { PageCard } from "./page-card";

const PAGES_PER_STEP = 8;

function groupOf({ kind, credentials }: ReviewPage): ReviewKind | "credential" {
  return credentials.length > 0 ? "credential" : kind;
}

/** Batches are read one after another, so a page that changed meanwhile can be in two. */
function entriesOf(batches: readonly Review[]): { page: ReviewPage; batch: Review }[] {
  const entries = batches.flatMap((batch) =>
    batch.pages.map((page) => [page.id, { page, batch }] as const),
  );
  return [...new Map(entries).values()];
}

/** The toast's button can be dozens of Tabs away, and doesn't stay for long. */
function useUndoShortcut(focused: boolean): void {
  const action = useShownToast(({ toast }) => (toast?.failed ? undefined : toast?.action));
  useEffect(() => {
    if (!action || !focused) return undefined;
    return onShortcut("z", () => {
      dismissToast();
      action.onPress();
    });
  }, [action, focused]);
}

/** All that differs from what the reader has checked, or with `node` that one page's difference. */
export function ReviewScreen(): ReactNode {
  const { t } = useTranslation(["review", "screens"]);
  const { wiki } = useWiki();
  const { node } = useLocalSearchParams<{ node?: string }>();
  const [restoring, setRestoring] = useState<Restoration | null>(null);
  const focused = useIsFocused();
  const query = usePagedRead(
    endpoints.readReview,
    { wiki_id: wiki.id, node_id: node },
    { subscribed: focused },
  );
  // A mark covers what was first drawn, so a list from an earlier visit is not.
  const batches = (query.isFetchedAfterMount && query.data?.pages) || [];
  const [first] = batches;
  const loaded = entriesOf(batches);
  const entries = useGradual(loaded, () => 1, PAGES_PER_STEP);
  useUndoShortcut(focused);
  const others = node !== undefined && Boolean(first?.total) && (
    <Button
      label={t("others", { count: first?.total })}
      onPress={() => router.replace(links.review(wiki.id))}
    />
  );
  return (
    <Screen
      title={t("screens:review")}
      back={node ? links.page(wiki.id, node) : links.tree(wiki.id)}
    >
      <RowList>
        {!first && <QueryState query={query} />}
        {first?.pages.length === 0 && (
          <Empty text={t(node ? "pageIsChecked" : "nothing")} action={others} />
        )}
        {entries.flatMap(({ page, batch }, index) => {
          const [group, above] = [groupOf(page), entries[index - 1]];
          return [
            (!above || groupOf(above.page) !== group) && (
              <ListHeading key={`above ${page.id}`} text={t(`groups.${group}`)} />
            ),
            <PageCard
              key={`${group} ${page.id}`}
              page={page}
              revision={batch.revision}
              titles={batch.link_titles}
              alone={node !== undefined}
              onRestore={setRestoring}
            />,
          ];
        })}
        <MoreButton paging={query} />
      </RowList>
      {!node && first && (
        <CheckAllBar
          {...first}
          unloaded={
            first.total - first.additions - loaded.filter(({ page }) => !onlyAdds(page)).length
          }
        />
      )}
      {restoring && <RestoreConfirmation {...restoring} onClose={() => setRestoring(null)} />}
    </Screen>
  );
}
