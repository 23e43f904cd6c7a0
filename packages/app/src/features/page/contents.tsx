import type { Place } from "@aiwiki/protocol/presentation/places";
import { memo, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, type View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Box } from "@/components/ui/bare";
import { Gradual } from "@/components/ui/gradual";
import { MoreButton, type Paging } from "@/components/ui/more-button";
import { prepareWhenIdle } from "@/components/ui/prepare-styles";
import { Text } from "@/components/ui/text";
import { linkProps } from "@/components/ui/text-link";
import { Touchable } from "@/components/ui/touchable";
import { useWiki } from "@/data/current-wiki";
import { FramedFold } from "@/features/markdown/fold";
import { links } from "@/navigation/links";
import { size, space } from "@/styles/theme";
import { useContents } from "./use-contents";
import { useHeadingInView } from "./use-heading-in-view";
import type { LoadedPage } from "./use-jump";

interface Props {
  page: LoadedPage;
  paging: Paging;
  onPick: (anchor: string) => void;
}

/** Under the title, where there is no room beside the text. */
export function FoldedContents(props: Props): ReactNode {
  const { t } = useTranslation("page");
  const title = (
    <Text kind="small" tone="quiet">
      {t("contents")}
    </Text>
  );
  return (
    <Box role="navigation" aria-label={t("contents")} style={styles.folded}>
      <FramedFold open={false} title={title}>
        <Unfolded {...props} />
      </FramedFold>
    </Box>
  );
}

function Unfolded(props: Props): ReactNode {
  return (
    <Box style={styles.unfolded}>
      <Entries {...props} contents={useContents(props.page)} />
    </Box>
  );
}

export function ContentsBeside(props: Props): ReactNode {
  const { t } = useTranslation("page");
  const contents = useContents(props.page);
  const list = useRef<View>(null);
  const current = useHeadingInView(list, contents);
  return (
    contents.length > 0 && (
      <Box ref={list} role="navigation" aria-label={t("contents")} style={styles.beside}>
        <ScrollView contentContainerStyle={styles.besideContent}>
          <Text kind="caption" tone="quiet" style={styles.label}>
            {t("contents")}
          </Text>
          <Entries {...props} contents={contents} current={current} />
        </ScrollView>
      </Box>
    )
  );
}

function Entries(
  props: Props & { contents: readonly Place[]; current?: string | undefined },
): ReactNode {
  const { page, contents, current, onPick } = props;
  const top = contents.reduce((least, { level }) => Math.min(least, level ?? least), Infinity);
  return (
    <>
      <Gradual step={20}>
        {contents.map(({ anchor, text, level }) => (
          <Entry
            key={anchor}
            nodeId={page.id}
            anchor={anchor}
            text={text}
            indented={level !== top}
            current={anchor === current}
            onPick={onPick}
          />
        ))}
      </Gradual>
      {contents.length > 0 && <MoreButton paging={props.paging} />}
    </>
  );
}

interface EntryProps extends Pick<Place, "anchor" | "text" | "nodeId">, Pick<Props, "onPick"> {
  indented: boolean;
  current: boolean;
}

const Entry = memo(function Entry({
  nodeId,
  anchor,
  text,
  indented,
  current,
  onPick,
}: EntryProps): ReactNode {
  const href = links.page(useWiki().wiki.id, nodeId, { anchor });
  return (
    <Touchable
      {...linkProps(href, () => onPick(anchor))}
      aria-current={current || undefined}
      style={[styles.entry, indented && styles.indented]}
    >
      <Text kind="small" tone={current ? "link" : "quiet"} numberOfLines={2}>
        {text}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  folded: { paddingTop: space.sm },
  unfolded: { marginHorizontal: -space.sm, marginTop: -space.xs, marginBottom: -space.sm },
  beside: {
    position: "absolute",
    zIndex: 1,
    top: 0,
    right: space.md,
    width: size.contents - space.xs,
    maxHeight: "100%",
    _web: { right: `max(${space.md}px, 50% - ${size.column / 2 + space.xl + size.contents}px)` },
  },
  besideContent: { paddingTop: space.xxl, paddingBottom: space.xl },
  label: { paddingHorizontal: space.sm, paddingBottom: space.xs },
  entry: {
    minHeight: { phone: size.touch, wide: 0 },
    justifyContent: "center",
    paddingHorizontal: space.sm,
    paddingVertical: 5,
  },
  indented: { marginLeft: space.md },
});
prepareWhenIdle(styles);
