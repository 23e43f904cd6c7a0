import { endpoints } from "@aiwiki/protocol/endpoints";
import { formatBytes } from "@aiwiki/protocol/files";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card } from "@/components/ui/card";
import { MoreButton } from "@/components/ui/more-button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Empty, QueryState } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useWiki } from "@/data/current-wiki";
import { usePagedRead } from "@/data/queries";
import { OwnerScreen } from "@/features/wikis/owner-screen";
import { space } from "@/styles/theme";
import { FileRow } from "./file-row";

export function FilesScreen(): ReactNode {
  const { t } = useTranslation("screens");
  return (
    <OwnerScreen title={t("files")}>
      <Files />
    </OwnerScreen>
  );
}

function Files(): ReactNode {
  const { t, i18n } = useTranslation("files");
  const query = usePagedRead(
    endpoints.listFiles,
    { wiki_id: useWiki().wiki.id },
    { subscribed: useIsFocused() },
  );
  const batches = query.data?.pages ?? [];
  const latest = batches.at(-1);
  if (!latest) return <QueryState query={query} />;
  if (latest.total === 0) return <Empty text={t("empty")} />;
  const usage = t("usage", {
    used: formatBytes(latest.total_bytes, i18n.language),
    limit: formatBytes(latest.limit_bytes, i18n.language),
  });
  return (
    <>
      <View style={styles.usage}>
        <Text>{usage}</Text>
        <ProgressBar label={usage} share={latest.total_bytes / latest.limit_bytes} />
      </View>
      <Card label={t("count", { count: latest.total })} footer={t("unusedNote")}>
        {batches.flatMap(({ files }) => files.map((file) => <FileRow key={file.id} file={file} />))}
      </Card>
      <MoreButton paging={query} />
    </>
  );
}

const styles = StyleSheet.create({ usage: { gap: space.xs } });
