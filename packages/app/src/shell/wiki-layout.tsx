import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Wiki } from "@aiwiki/protocol/wikis";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { FormScreen } from "@/components/ui/screen";
import { QueryState } from "@/components/ui/states";
import { type CurrentWiki, WikiContext } from "@/data/current-wiki";
import { isGone } from "@/data/failure";
import { noteOpened } from "@/data/live/check";
import { useWatchedWiki } from "@/data/live/use-checks";
import { readOptions } from "@/data/queries";
import { StrandedDrafts } from "@/features/drafts/stranded-drafts";
import { EraseHost } from "@/features/erase/erase-host";
import { useSearchShortcut } from "@/features/search/use-search-shortcut";
import { useDeparted } from "@/features/wikis/departure";
import { links } from "@/navigation/links";
import { useWide } from "@/styles/use-wide";
import { ScreenStack } from "./screen-stack";
import { Sidebar } from "./sidebar";

function withoutRevision(wiki: Wiki): CurrentWiki {
  const { id, slug, title, visibility, role, root_node_id, origin } = wiki;
  return { id, slug, title, visibility, role, root_node_id, origin };
}

export function WikiLayout(): ReactNode {
  const { t } = useTranslation("screens");
  const { wikiId } = useLocalSearchParams<{ wikiId: string }>();
  const { queryKey, queryFn } = readOptions(endpoints.readWiki, { wiki_id: wikiId });
  const query = useQuery({
    queryKey,
    queryFn: async (context) => {
      const wiki = await queryFn(context);
      noteOpened(wiki);
      return wiki;
    },
    select: withoutRevision,
  });
  if (useDeparted(wikiId, isGone(query.error))) return null;
  if (query.data && !isGone(query.error)) return <WikiFrame key={wikiId} wiki={query.data} />;
  return (
    <FormScreen title={t(isGone(query.error) ? "notFound" : "opening")} back={links.wikis()}>
      <QueryState query={query} />
      {isGone(query.error) && <StrandedDrafts wikiId={wikiId} />}
    </FormScreen>
  );
}

// The layout renders again at each step within the wiki, which the sidebar need not.
const WikiFrame = memo(function WikiFrame({ wiki }: { wiki: CurrentWiki }): ReactNode {
  const wide = useWide();
  useWatchedWiki(wiki.id);
  useSearchShortcut(wiki.id);
  return (
    <WikiContext value={wiki}>
      <View style={styles.frame}>
        {wide && <Sidebar inFront />}
        <View style={styles.screens}>
          <ScreenStack />
        </View>
      </View>
      <EraseHost />
    </WikiContext>
  );
});

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: "row" },
  screens: { flex: 1 },
});
