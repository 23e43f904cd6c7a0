import { endpoints } from "@aiwiki/protocol/endpoints";
import type { DeletedNode } from "@aiwiki/protocol/history";
import { router, useIsFocused } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { MoreButton } from "@/components/ui/more-button";
import { useRelativeTime } from "@/components/ui/relative-time";
import { Row } from "@/components/ui/row";
import { RowList } from "@/components/ui/row-list";
import { Screen } from "@/components/ui/screen";
import { Empty, QueryState } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useWiki } from "@/data/current-wiki";
import { useOnline } from "@/data/online";
import { usePagedRead } from "@/data/queries";
import {
  type Restoration,
  RestoreConfirmation,
  revival,
} from "@/features/history/restore-confirmation";
import { shortPathText } from "@/features/search/hits";
import { links } from "@/navigation/links";
import { space } from "@/styles/theme";

export function DeletedScreen(): ReactNode {
  const { t } = useTranslation("feed");
  const { wiki } = useWiki();
  const [asked, setAsked] = useState<Restoration | null>(null);
  const query = usePagedRead(
    endpoints.listDeleted,
    { wiki_id: wiki.id },
    { subscribed: useIsFocused() },
  );
  const nodes = query.data?.pages.flatMap((page) => page.nodes);
  return (
    <Screen title={t("deletedPages")} back={links.changes(wiki.id)}>
      <RowList>
        {!nodes && <QueryState query={query} />}
        {nodes?.length === 0 && <Empty text={t("noDeleted")} />}
        {nodes?.map((node) => (
          <DeletedRow key={node.id} node={node} onRestore={() => setAsked(revival(node))} />
        ))}
        <MoreButton paging={query} />
      </RowList>
      {asked && <RestoreConfirmation {...asked} onClose={() => setAsked(null)} />}
    </Screen>
  );
}

function DeletedRow({ node, onRestore }: { node: DeletedNode; onRestore: () => void }): ReactNode {
  const { t } = useTranslation(["feed", "history"]);
  const { wiki, isOwner } = useWiki();
  const online = useOnline();
  const time = useRelativeTime(node.deleted_at);
  return (
    <Row
      title={node.title}
      detail={
        <>
          <Text kind="caption" tone="quiet" numberOfLines={1}>
            {shortPathText(node.path)}
          </Text>
          <Text kind="small" tone="quiet">
            {`${t("deletedBy", { name: node.deleted_by.name })} · ${time}`}
          </Text>
          {node.merged_into && (
            <Text kind="small" tone="quiet">
              {t("mergedInto", { title: node.merged_into.title })}
            </Text>
          )}
          {node.parent_deleted && (
            <Text kind="small" tone="quiet">
              {t("parentDeleted")}
            </Text>
          )}
          {node.descendants > 0 && (
            <Text kind="small" tone="quiet">
              {t("withPages", { count: node.descendants })}
            </Text>
          )}
        </>
      }
      opens={!isOwner}
      action={
        isOwner && (
          <Button
            compact
            kind="outline"
            label={t("history:restore")}
            aria-label={t("restoreNamed", { title: node.title })}
            disabled={!online}
            onPress={onRestore}
            style={styles.restore}
          />
        )
      }
      onPress={() => router.push(links.version(wiki.id, node.id, node.version - 1))}
    />
  );
}

const styles = StyleSheet.create({ restore: { marginLeft: space.xs, marginRight: space.md } });
