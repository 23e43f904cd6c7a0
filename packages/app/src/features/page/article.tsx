import { findTerms } from "@aiwiki/protocol/matching/find";
import type { Section } from "@aiwiki/protocol/nodes";
import { memo, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Box } from "@/components/ui/bare";
import { useGradual } from "@/components/ui/gradual";
import type { Menu } from "@/components/ui/menu";
import { MoreButton, type Paging } from "@/components/ui/more-button";
import { Text } from "@/components/ui/text";
import type { ReadableNode, ReadablePage } from "@/data/offline/stored-wiki";
import { Body } from "@/features/markdown/body";
import { Terms } from "@/features/markdown/highlight";
import { LinkTitles } from "@/features/markdown/links";
import { FirstSteps } from "@/features/tree/first-steps";
import { space } from "@/styles/theme";
import { isWide } from "@/styles/use-wide";
import { Backlinks } from "./backlinks";
import { PageHead } from "./page-head";
import { ReadingScroll, useNearEnd, useScrollToMatch } from "./reading-scroll";
import { SectionView, Subpages } from "./section-view";

/** Sections are weighed in characters, which needs no parsing. */
function weigh(section: Section): number {
  return 300 + section.body_md.length + 100 * section.children.length;
}

/** A live edit between two batches can put a section in both. */
function joinSections(batches: ReadablePage[]): Section[] {
  const sections = batches.flatMap((batch) => batch.sections);
  return [...new Map(sections.map((section) => [section.id, section])).values()];
}

interface Props {
  node: ReadableNode;
  batches: ReadablePage[];
  find: string;
  paging: Paging;
  sectionMenu: (section: Section) => Menu;
  onPastTitle: (past: boolean) => void;
}

export const Article = memo(function Article(props: Props): ReactNode {
  const { node, batches, paging } = props;
  const titles = useMemo(
    () => Object.fromEntries(batches.flatMap((batch) => Object.entries(batch.link_titles))),
    [batches],
  );
  return (
    <LinkTitles value={titles}>
      <ReadingScroll onPastTitle={props.onPastTitle}>
        <Opening node={node} find={props.find} />
        <Sections node={node} batches={batches} paging={paging} menuFor={props.sectionMenu} />
      </ReadingScroll>
    </LinkTitles>
  );
});

/** The node itself, which is where a search found its words. */
function Opening({ node, find }: { node: ReadableNode; find: string }): ReactNode {
  const terms = useMemo(() => findTerms(find), [find]);
  const matchRef = useScrollToMatch();
  const blank = node.body_md.trim() === "" && node.child_count === 0;
  return (
    <Terms value={terms}>
      <PageHead node={node} />
      <Body source={node.body_md} target={{ terms, ref: matchRef }} />
      {blank && node.parent_id !== null && <EmptyNote />}
      {node.parent_id === null && node.child_count === 0 && (
        <Box style={styles.note}>
          <FirstSteps />
        </Box>
      )}
    </Terms>
  );
}

function EmptyNote(): ReactNode {
  const { t } = useTranslation("page");
  return (
    <Box style={styles.note}>
      <Text tone="quiet">{t("empty")}</Text>
    </Box>
  );
}

interface SectionsProps extends Pick<Props, "node" | "batches" | "paging"> {
  menuFor: Props["sectionMenu"];
}

function Sections({ node, batches, paging, menuFor }: SectionsProps): ReactNode {
  const sections = useMemo(() => joinSections(batches), [batches]);
  const screenful = isWide() ? 1500 : 1000;
  const drawn = useGradual(sections, weigh, screenful, node.body_md.length);
  const complete = drawn.length === sections.length;
  useNearEnd(
    complete && paging.hasNextPage && !paging.isFetching && !paging.isError,
    paging.fetchNextPage,
  );
  return (
    <>
      {drawn.map((section) => (
        <SectionView key={section.id} section={section} menuFor={menuFor} />
      ))}
      {complete && <MoreButton paging={paging} />}
      {complete && ("backlinks" in node ? <Backlinks node={node} /> : <Subpages section={node} />)}
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingTop: space.xl } });
