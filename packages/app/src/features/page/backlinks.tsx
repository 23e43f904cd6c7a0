import { endpoints } from "@aiwiki/protocol/endpoints";
import type { WikiNode } from "@aiwiki/protocol/nodes";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Box } from "@/components/ui/bare";
import { Button } from "@/components/ui/button";
import { MoreButton } from "@/components/ui/more-button";
import { QueryState } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useWiki } from "@/data/current-wiki";
import { usePagedRead } from "@/data/queries";
import { space } from "@/styles/theme";
import { PageLinks } from "./page-links";

export function Backlinks({ node }: { node: WikiNode }): ReactNode {
  const { t } = useTranslation(["page", "common"]);
  const [expanded, setExpanded] = useState(false);
  const cursor = node.backlinks_cursor;
  return (
    <Box role="region" aria-label={t("linkedFrom")} style={styles.backlinks}>
      <Text kind="label" tone="quiet" role="heading" aria-level={2} style={styles.label}>
        {t("linkedFrom")}
      </Text>
      {node.backlinks.length === 0 && (
        <Text kind="small" tone="quiet">
          {t("noBacklinks")}
        </Text>
      )}
      <PageLinks nodes={node.backlinks} />
      {cursor !== null && expanded && <LaterBacklinks nodeId={node.id} cursor={cursor} />}
      {cursor !== null && !expanded && (
        <Button kind="ghost" label={t("common:showMore")} onPress={() => setExpanded(true)} />
      )}
    </Box>
  );
}

function LaterBacklinks({ nodeId, cursor }: { nodeId: string; cursor: string }): ReactNode {
  const { wiki } = useWiki();
  const query = usePagedRead(
    endpoints.listBacklinks,
    { wiki_id: wiki.id, node_id: nodeId, cursor },
    { keepPrevious: true },
  );
  if (!query.data) return <QueryState query={query} />;
  return (
    <>
      <PageLinks nodes={query.data.pages.flatMap((batch) => batch.backlinks)} />
      <MoreButton paging={query} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  backlinks: {
    marginTop: space.huge,
    paddingTop: space.lg,
    borderTopWidth: 1,
    borderColor: theme.colors.border,
  },
  label: { marginBottom: space.xs },
}));
