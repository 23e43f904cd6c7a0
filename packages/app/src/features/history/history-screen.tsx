import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Version } from "@aiwiki/protocol/history";
import { router, useIsFocused, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { MoreButton } from "@/components/ui/more-button";
import { useRelativeTime } from "@/components/ui/relative-time";
import { Row } from "@/components/ui/row";
import { RowList } from "@/components/ui/row-list";
import { Screen } from "@/components/ui/screen";
import { QueryState } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useWiki } from "@/data/current-wiki";
import { usePagedRead } from "@/data/queries";
import { links } from "@/navigation/links";
import { space } from "@/styles/theme";
import { DeletedBanner } from "./deleted-banner";
import { LineCounts } from "./diff/line-counts";
import { ACTOR_ICONS, deedOf, stepText, undoneText } from "./ops";

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation(["history", "page"]);
  const { wiki } = useWiki();
  const { nodeId } = useLocalSearchParams<{ nodeId: string }>();
  const query = usePagedRead(
    endpoints.listVersions,
    { wiki_id: wiki.id, node_id: nodeId },
    { subscribed: useIsFocused() },
  );
  const node = query.data?.pages[0]?.node;
  return (
    <Screen title={t("page:history")} back={links.page(wiki.id, nodeId)}>
      {query.data && node ? (
        <>
          <DeletedBanner node={node} />
          <RowList>
            <View style={styles.head}>
              <Text kind="title" role="heading" aria-level={2}>
                {node.title}
              </Text>
              <Text kind="small" tone="quiet">
                {t("nowAt", { version: node.version })}
              </Text>
            </View>
            {query.data.pages
              .flatMap((page) => page.versions)
              .map((step) => (
                <VersionRow
                  key={step.version}
                  step={step}
                  href={links.version(wiki.id, node.id, step.version)}
                />
              ))}
            <MoreButton paging={query} />
          </RowList>
        </>
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
}

function VersionRow({ step, href }: { step: Version; href: string }): ReactNode {
  const { t, i18n } = useTranslation("history");
  const time = useRelativeTime(step.created_at);
  return (
    <Row
      opens
      icon={ACTOR_ICONS[step.actor.kind]}
      title={t(`did.${deedOf(step, step)}`, { name: step.actor.name })}
      detail={
        <>
          {Boolean(step.note) && (
            <Text kind="small" numberOfLines={3}>
              {step.note}
            </Text>
          )}
          {step.undone_by && (
            <Text kind="small" tone="quiet">
              {undoneText(step.undone_by, i18n.language)}
            </Text>
          )}
          <Text kind="small" tone="quiet" style={styles.facts}>
            {`${stepText(step.version)} · ${time}`}
          </Text>
        </>
      }
      trailing={<LineCounts of={step} />}
      onPress={() => router.push(href)}
    />
  );
}

const styles = StyleSheet.create({
  facts: { marginBottom: space.xs },
  head: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingTop: { phone: space.md, wide: space.xl },
    paddingBottom: space.lg,
  },
});
