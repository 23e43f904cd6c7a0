import { endpoints } from "@aiwiki/protocol/endpoints";
import { findNodeLinks } from "@aiwiki/protocol/markdown/node-links";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useWiki } from "@/data/current-wiki";
import { useRead } from "@/data/queries";
import { space } from "@/styles/theme";
import { Body } from "./body";
import { LinkTitles } from "./links";

/** Any markdown of the current wiki, such as a draft or a snapshot. It looks its links' titles up. */
export function Markdown({ source }: { source: string }): ReactNode {
  const { wiki } = useWiki();
  const ids = useMemo(
    () => [...new Set(findNodeLinks(source).map((link) => link.target))],
    [source],
  );
  const { data } = useRead(
    endpoints.readLinkTitles,
    { wiki_id: wiki.id, ids },
    { enabled: ids.length > 0 },
  );
  return (
    <LinkTitles value={data?.link_titles ?? null}>
      <View style={styles.body}>
        <Body source={source} />
      </View>
    </LinkTitles>
  );
}

// Takes back the space that the first block leaves above itself.
const styles = StyleSheet.create({ body: { marginTop: -space.lg } });
