import { endpoints } from "@aiwiki/protocol/endpoints";
import { possibleAttachments } from "@aiwiki/protocol/markdown/attachments";
import { findNodeLinks } from "@aiwiki/protocol/markdown/node-links";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, use, useCallback, useMemo, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { linkProps } from "@/components/ui/text-link";
import { useWiki } from "@/data/current-wiki";
import { useRead } from "@/data/queries";
import { WithFiles } from "@/features/attachments/file-details";
import { links } from "@/navigation/links";
import { space } from "@/styles/theme";
import { Body } from "./body";
import { PageDrawings, useDrawings } from "./drawings/page-drawings";
import { HeadingLinks, LinkTitles, type LinkToHeading } from "./links";
import { findJump, type Spot } from "./spot";

/** Any markdown of the current wiki, such as a draft or a snapshot. It asks for what it refers to. */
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
  const fileIds = useMemo(() => [...new Set(possibleAttachments(source))], [source]);
  const drawings = useDrawings(source);
  return (
    <LinkTitles value={data?.link_titles ?? null}>
      <WithFiles ids={fileIds}>
        <PageDrawings value={drawings}>
          <View style={styles.body}>
            <LinkedBody source={source} />
          </View>
        </PageDrawings>
      </WithFiles>
    </LinkTitles>
  );
}

/** A link to a heading that the text lacks opens the saved page, whose sections may have it. */
function LinkedBody({ source }: { source: string }): ReactNode {
  const { wiki } = useWiki();
  const { nodeId = wiki.root_node_id } = useLocalSearchParams<{ nodeId?: string }>();
  const titles = use(LinkTitles);
  const [spot, setSpot] = useState<Spot>();
  const linkToHeading = useCallback<LinkToHeading>(
    (anchor) =>
      linkProps(links.page(wiki.id, nodeId, { anchor }), (href) => {
        const nodes = [{ id: nodeId, title: "", depth: 0, body_md: source }];
        const found = findJump({ nodes, titles: titles ?? {} }, anchor)?.spot;
        if (!found) router.push(href);
        else setSpot(found.kind === "title" ? { kind: "landmark", block: 0, nth: -1 } : found);
      }),
    [wiki.id, nodeId, source, titles],
  );
  return (
    <HeadingLinks value={linkToHeading}>
      <Body source={source} spot={spot} />
    </HeadingLinks>
  );
}

// Takes back the space that the first block leaves above itself.
const styles = StyleSheet.create({ body: { marginTop: -space.lg } });
