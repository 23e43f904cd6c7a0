import type { Authorship } from "@aiwiki/protocol/review";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Box } from "@/components/ui/bare";
import { Icon } from "@/components/ui/icon";
import { useRelativeTime } from "@/components/ui/relative-time";
import { Text } from "@/components/ui/text";
import { ACTOR_ICONS } from "@/features/history/ops";
import { size, space } from "@/styles/theme";

/** Who did it, when and why, beside what can be done about it. */
export function Byline({ of, children }: { of: Authorship; children?: ReactNode }): ReactNode {
  const { t } = useTranslation("review");
  const time = useRelativeTime(of.created_at);
  return (
    <Box style={styles.byline}>
      <Icon icon={ACTOR_ICONS[of.actor.kind]} size={14} />
      <Box style={styles.texts}>
        {Boolean(of.note) && (
          <Text kind="small" selectable>
            {of.note}
          </Text>
        )}
        <Text kind="caption" tone="quiet">
          {[of.actor.name, time, of.part_of && t(`partOf_${of.part_of}`)]
            .filter(Boolean)
            .join(" · ")}
        </Text>
      </Box>
      <Box style={styles.actions}>{children}</Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  byline: {
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
  texts: { flex: 1, minWidth: 0, paddingVertical: space.sm },
  actions: { flexDirection: "row", alignItems: "center", gap: space.xs },
});
