import type { NodeLabel, Page } from "@aiwiki/protocol/nodes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Box } from "@/components/ui/bare";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { usePageLink } from "@/components/ui/use-page-link";
import { space } from "@/styles/theme";

/** The pages before and after this one, in the tree's reading order. */
export function Neighbours({ previous, next }: Pick<Page, "previous" | "next">): ReactNode {
  const { t } = useTranslation("page");
  const linkTo = usePageLink();
  if (!previous && !next) return null;

  function half(side: "previous" | "next", node: NodeLabel | null | undefined): ReactNode {
    const align = side === "next" && styles.right;
    return (
      <Box style={styles.half}>
        {node && (
          <Touchable {...linkTo(node.id)} style={styles.card}>
            <Text kind="caption" tone="quiet" style={align}>
              {t(side)}
            </Text>
            <Text kind="label" numberOfLines={2} style={align}>
              {node.title}
            </Text>
          </Touchable>
        )}
      </Box>
    );
  }

  return (
    <Box role="navigation" aria-label={t("readingOrder")} style={styles.neighbours}>
      {half("previous", previous)}
      {half("next", next)}
    </Box>
  );
}

const styles = StyleSheet.create((theme) => ({
  neighbours: { flexDirection: "row", gap: space.md, marginTop: space.huge },
  half: { flex: 1 },
  card: {
    flexGrow: 1,
    gap: 2,
    padding: space.md,
    borderWidth: 1,
    borderColor: theme.colors.border,
  },
  right: { textAlign: "right" },
}));
