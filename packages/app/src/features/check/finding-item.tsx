import type { Finding, FindingKind, FoundNode } from "@aiwiki/protocol/check";
import { router } from "expo-router";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useWiki } from "@/data/current-wiki";
import { shortPathText } from "@/features/search/hits";
import { links } from "@/navigation/links";
import { space } from "@/styles/theme";

interface Props {
  kind: FindingKind;
  finding: Finding;
}

function faultText(
  t: TFunction<"check">,
  { kind, finding }: Props,
  node: FoundNode,
): string | null {
  const { link, amount = 0 } = finding;
  if (link)
    return t(`links.${link.reason}`, { target: link.target, title: link.node?.title ?? "" });
  if (kind === "oversized") return t("size", { kilobytes: Math.round(amount / 1000) });
  if (kind === "overcrowded") return t("children", { total: amount });
  return kind === "untouched" ? t("lastChanged", { date: new Date(node.updated_at) }) : null;
}

/** A row that opens the page to mend. Pages that are alike share a card. */
export function FindingItem(props: Props): ReactNode {
  const { t } = useTranslation("check");
  const { wiki } = useWiki();
  const { nodes, amount = 0, link } = props.finding;
  const find = link?.reason === "title" ? link.target : undefined;
  const rows = nodes.map((node) => {
    const fault = faultText(t, props, node);
    return (
      <Row
        key={node.id}
        title={node.title}
        detail={
          <>
            {node.path.length > 0 && (
              <Text kind="caption" tone="quiet" numberOfLines={1}>
                {shortPathText(node.path)}
              </Text>
            )}
            {fault !== null && (
              <Text kind="small" tone="quiet" numberOfLines={2}>
                {fault}
              </Text>
            )}
          </>
        }
        opens
        onPress={() => router.push(links.page(wiki.id, node.id, { find }))}
      />
    );
  });
  if (nodes.length === 1) return rows;
  return (
    <View style={styles.alike}>
      <Card>
        {rows}
        {amount > nodes.length && <Row title={t("others", { total: amount - nodes.length })} />}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  alike: { marginHorizontal: space.md, marginVertical: space.xs },
});
