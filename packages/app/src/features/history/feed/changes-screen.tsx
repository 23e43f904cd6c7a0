import { endpoints } from "@aiwiki/protocol/endpoints";
import type { ActorKind } from "@aiwiki/protocol/nodes";
import { router, useIsFocused } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/column";
import { MoreButton } from "@/components/ui/more-button";
import { RowList } from "@/components/ui/row-list";
import { Screen } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { Empty, QueryState } from "@/components/ui/states";
import { useWiki } from "@/data/current-wiki";
import { useOnline } from "@/data/online";
import { usePagedRead } from "@/data/queries";
import { links } from "@/navigation/links";
import { space } from "@/styles/theme";
import { RunItem } from "./run-item";
import { UndoSheet, type UndoTarget } from "./undo-sheet";

type Filter = ActorKind | "all";
const FILTERS: Filter[] = ["all", "agent", "user"];

export function ChangesScreen(): ReactNode {
  const { t } = useTranslation(["feed", "screens"]);
  const { wiki, isOwner } = useWiki();
  const online = useOnline();
  const focused = useIsFocused();
  const [filter, setFilter] = useState<Filter>("all");
  const [undoing, setUndoing] = useState<UndoTarget | null>(null);
  const query = usePagedRead(
    endpoints.listRuns,
    { wiki_id: wiki.id, actor_kind: filter === "all" ? undefined : filter },
    { subscribed: focused },
  );
  const runs = query.data?.pages.flatMap((page) => page.runs);

  return (
    <Screen
      title={t("screens:changes")}
      back={links.tree(wiki.id)}
      actions={
        <Button
          compact
          kind="ghost"
          icon={Trash}
          label={t("deleted")}
          disabled={!online}
          onPress={() => router.push(links.deleted(wiki.id))}
        />
      }
    >
      <Column style={styles.filter}>
        <Segmented
          label={t("madeBy")}
          options={FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </Column>
      <RowList key={filter}>
        {!runs && <QueryState query={query} />}
        {runs?.length === 0 && <Empty text={t(`noChanges.${filter}`)} />}
        {runs?.map((run) => (
          <RunItem key={run.id} run={run} onUndo={isOwner ? setUndoing : undefined} />
        ))}
        <MoreButton paging={query} />
      </RowList>
      {undoing && <UndoSheet target={undoing} onClose={() => setUndoing(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingTop: { phone: space.md, wide: space.xl }, paddingBottom: space.xs },
});
