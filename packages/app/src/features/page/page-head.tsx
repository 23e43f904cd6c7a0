import type { WikiNode } from "@aiwiki/protocol/nodes";
import Bot from "lucide-react-native/icons/bot";
import User from "lucide-react-native/icons/user";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Box } from "@/components/ui/bare";
import { Icon } from "@/components/ui/icon";
import { useRelativeTime } from "@/components/ui/relative-time";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { usePageLink } from "@/components/ui/use-page-link";
import type { ReadableNode } from "@/data/offline/stored-wiki";
import { Highlighted } from "@/features/markdown/highlight";
import { size, space } from "@/styles/theme";
import { PageStanding } from "./standing";

export function PageHead({ node }: { node: ReadableNode }): ReactNode {
  const { t } = useTranslation("page");
  const linkTo = usePageLink();
  return (
    <Box style={node.path.length > 0 ? styles.underPath : styles.head}>
      {node.path.length > 0 && (
        <Box role="navigation" aria-label={t("path")} style={styles.path}>
          {node.path.map(({ id, title }) => (
            <Box key={id} style={styles.step}>
              <Touchable
                {...linkTo(id)}
                style={[styles.crumb, id === node.parent_id && styles.parent]}
              >
                <Text kind="small" tone="quiet" numberOfLines={1}>
                  {title}
                </Text>
              </Touchable>
              <Text kind="small" tone="quiet" aria-hidden>
                /
              </Text>
            </Box>
          ))}
        </Box>
      )}
      <Text kind="title" role="heading" selectable>
        <Highlighted text={node.title} />
      </Text>
      {"updated_by" in node && <Byline node={node} />}
      {(node.unchecked || node.locked) && <PageStanding node={node} />}
    </Box>
  );
}

function Byline({ node }: { node: WikiNode }): ReactNode {
  const { t } = useTranslation("page");
  const time = useRelativeTime(node.updated_at);
  return (
    <Box style={styles.byline}>
      <Icon icon={node.updated_by.kind === "agent" ? Bot : User} size={14} />
      <Text kind="small" tone="quiet" style={styles.bylineText}>
        {t("changedBy", { name: node.updated_by.name, time })}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  head: { paddingTop: { phone: space.xl, wide: space.huge } },
  underPath: { paddingTop: { phone: space.xs, wide: space.xl } },
  path: { flexDirection: "row", flexWrap: "wrap", marginLeft: -6 },
  step: { flexDirection: "row", alignItems: "center" },
  crumb: {
    maxWidth: { phone: 156, wide: 240 },
    minHeight: { phone: size.touch, wide: size.pointer },
    justifyContent: "center",
    paddingHorizontal: 6,
  },
  parent: { maxWidth: 240 },
  byline: { flexDirection: "row", alignItems: "center", gap: 6, paddingVertical: space.sm },
  bylineText: { flexShrink: 1 },
});
