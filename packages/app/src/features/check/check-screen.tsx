import { endpoints } from "@aiwiki/protocol/endpoints";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { RowList } from "@/components/ui/row-list";
import { Screen } from "@/components/ui/screen";
import { Empty, QueryState } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useWiki } from "@/data/current-wiki";
import { useRead } from "@/data/queries";
import { links } from "@/navigation/links";
import { space } from "@/styles/theme";
import { FindingList } from "./finding-list";

export function CheckScreen(): ReactNode {
  const { t } = useTranslation(["check", "screens"]);
  const { wiki } = useWiki();
  const query = useRead(endpoints.checkWiki, { wiki_id: wiki.id }, { subscribed: useIsFocused() });
  const report = query.data;
  return (
    <Screen title={t("screens:check")} back={links.tree(wiki.id)}>
      <RowList>
        {!report && <QueryState query={query} />}
        {report?.groups.length === 0 && <Empty text={t("nothing")} />}
        {report && report.groups.length > 0 && (
          <Text kind="small" tone="quiet" style={styles.summary}>
            {t("summary", { count: report.node_count })}
          </Text>
        )}
        {report?.groups.map((group) => (
          <FindingList key={group.kind} group={group} />
        ))}
      </RowList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: space.md, paddingTop: space.sm },
});
