import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Box } from "@/components/ui/bare";
import { Text } from "@/components/ui/text";

interface Props {
  of: { added_lines: number | null; removed_lines: number | null };
}

/** "+12 −3", or nothing where no line changed or none was counted. */
export function LineCounts({
  of: { added_lines: added, removed_lines: removed },
}: Props): ReactNode {
  const { t } = useTranslation("history");
  if (added === null || removed === null || added + removed === 0) return null;
  return (
    <Box
      accessible
      role="img"
      aria-label={t("lineCounts", { added, removed })}
      style={styles.counts}
    >
      <Text kind="mono" tone="added">{`+${added}`}</Text>
      <Text kind="mono" tone={removed ? "removed" : "quiet"}>{`−${removed}`}</Text>
    </Box>
  );
}

const styles = StyleSheet.create({ counts: { flexDirection: "row", gap: 6 } });
