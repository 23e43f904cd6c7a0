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
import type { ReadableNode } from "@/data/offline/stored-wiki";
import { Highlighted } from "@/features/markdown/highlight";
import { space } from "@/styles/theme";
import { PathTrail } from "./path-trail";
import { PageStanding } from "./standing";

export function PageHead({ node }: { node: ReadableNode }): ReactNode {
  return (
    <Box style={node.path.length > 0 ? styles.underPath : styles.head}>
      {node.path.length > 0 && <PathTrail path={node.path} />}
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
  byline: { flexDirection: "row", alignItems: "center", gap: 6, paddingVertical: space.sm },
  bylineText: { flexShrink: 1 },
});
