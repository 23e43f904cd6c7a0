import type { Wiki } from "@aiwiki/protocol/wikis";
import { router } from "expo-router";
import Globe from "lucide-react-native/icons/globe";
import HardDrive from "lucide-react-native/icons/hard-drive";
import Lock from "lucide-react-native/icons/lock";
import Plus from "lucide-react-native/icons/plus";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useRefresh } from "@/actions/use-refresh";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { useRelativeTime } from "@/components/ui/relative-time";
import { Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { Empty, QueryState } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useOnline } from "@/data/online";
import { links } from "@/navigation/links";
import { size, space } from "@/styles/theme";
import { useWikiList } from "./use-wiki-list";

const VISIBILITY_ICONS = { public: Globe, team: Lock, self_hosted: HardDrive };

function createWiki(): void {
  router.push(links.newWiki());
}

export function WikiListScreen(): ReactNode {
  const { t } = useTranslation(["wikis", "screens"]);
  const online = useOnline();
  const query = useWikiList();
  const refresh = useRefresh(() => query.refetch({ throwOnError: true }));
  return (
    <Screen
      title={t("listTitle")}
      actions={
        <>
          <IconButton icon={Plus} label={t("create")} disabled={!online} onPress={createWiki} />
          <IconButton
            icon={Settings}
            label={t("screens:settings")}
            onPress={() => router.push(links.settings())}
          />
        </>
      }
    >
      {query.data ? (
        <FlatList
          data={query.data.wikis}
          renderItem={({ item }) => <WikiRow wiki={item} />}
          refreshing={refresh.pending}
          onRefresh={refresh.run}
          contentContainerStyle={styles.list}
          ListEmptyComponent={
            <Empty
              text={t("empty")}
              action={
                <Button
                  kind="primary"
                  label={t("createFirst")}
                  disabled={!online}
                  onPress={createWiki}
                />
              }
            />
          }
        />
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
}

function WikiRow({ wiki }: { wiki: Wiki }): ReactNode {
  const { t } = useTranslation(["wikis", "members"]);
  const changed = useRelativeTime(wiki.last_change_at);
  return (
    <View style={styles.row}>
      <Row
        opens
        title={wiki.title}
        detail={
          <Text kind="small" tone="quiet">
            {`${t(`members:role.${wiki.role}`)} · ${changed}`}
            {wiki.unchecked > 0 && (
              <Text
                kind="label"
                tone="link"
              >{` · ${t("toCheck", { total: wiki.unchecked })}`}</Text>
            )}
          </Text>
        }
        trailing={
          <Badge
            label={t(`visibility.${wiki.visibility}`)}
            icon={VISIBILITY_ICONS[wiki.visibility]}
          />
        }
        onPress={() => router.push(links.tree(wiki.id))}
      />
    </View>
  );
}

const styles = StyleSheet.create((_, runtime) => ({
  list: {
    flexGrow: 1,
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingTop: { phone: space.sm, wide: space.xl },
    paddingBottom: space.xl + runtime.insets.bottom,
  },
  row: { width: "100%", maxWidth: size.column + 2 * space.md, alignSelf: "center" },
}));
