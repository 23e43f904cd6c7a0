import type { Sought } from "@aiwiki/protocol/matching/matches";
import type { Section } from "@aiwiki/protocol/nodes";
import { memo, type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Box } from "@/components/ui/bare";
import { DrawAtOnce, useGradual } from "@/components/ui/gradual";
import type { Menu } from "@/components/ui/menu";
import { MoreButton, type Paging } from "@/components/ui/more-button";
import { Text } from "@/components/ui/text";
import type { ReadableNode, ReadablePage } from "@/data/offline/stored-wiki";
import { Body } from "@/features/markdown/body";
import { Terms } from "@/features/markdown/highlight";
import { HeadingLinks, LinkTitles } from "@/features/markdown/links";
import type { Jump, Spot } from "@/features/markdown/spot";
import { FirstSteps } from "@/features/tree/first-steps";
import { space } from "@/styles/theme";
import { isWide, useRoomForContents } from "@/styles/use-wide";
import { AnchorElsewhere } from "./anchor-elsewhere";
import { Backlinks } from "./backlinks";
import { ContentsBeside, FoldedContents } from "./contents";
import { needsContents } from "./needs-contents";
import { Neighbours } from "./neighbours";
import { PageHead } from "./page-head";
import { placeBeforeReload } from "./place-over-reload";
import { ReadingScroll, useNearEnd } from "./reading-scroll";
import { SectionView, Subpages } from "./section-view";
import { type LoadedPage, useJump } from "./use-jump";
import { useMatch } from "./use-match";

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
  near: string;
  anchor: string;
  paging: Paging;
  sectionMenu: (section: Section) => Menu;
  onPastTitle: (past: boolean) => void;
}

function joinBatches(node: ReadableNode, sections: Section[], batches: ReadablePage[]): LoadedPage {
  return {
    id: node.id,
    nodes: [{ ...node, depth: 0 }, ...sections],
    titles: Object.fromEntries(batches.flatMap((batch) => Object.entries(batch.link_titles))),
    headingLinks: batches.flatMap((batch) => batch.heading_links ?? []),
  };
}

function spotIn(nodeId: string, jump: Jump | undefined): Spot | undefined {
  return jump?.nodeId === nodeId ? jump.spot : undefined;
}

export const Article = memo(function Article(props: Props): ReactNode {
  const { node, batches, paging } = props;
  const sections = useMemo(() => joinSections(batches), [batches]);
  const page = useMemo(() => joinBatches(node, sections, batches), [node, sections, batches]);
  // After a reload, where the reader was counts for more than where the address leads.
  const [reloaded] = useState(() => placeBeforeReload() && props);
  const anchor = reloaded?.anchor === props.anchor ? "" : props.anchor;
  const { jump, jumpTo, linkToHeading } = useJump(page, anchor);
  const match = useMatch(props.find, props.near, page.titles);
  const seeksMatch = match.terms.length > 0 && reloaded?.find !== props.find;
  const spot = !jump && seeksMatch ? match : spotIn(node.id, jump);

  const listed = useMemo(() => needsContents(page.nodes), [page]);
  const beside = useRoomForContents();
  const contents = { page, paging, onPick: jumpTo };
  return (
    <LinkTitles value={page.titles}>
      <HeadingLinks value={linkToHeading}>
        <ReadingScroll
          onPastTitle={props.onPastTitle}
          beside={listed && beside && <ContentsBeside {...contents} />}
        >
          <DrawAtOnce when={jump !== undefined}>
            <Opening node={node} terms={match.terms} spot={spot}>
              {listed && !beside && <FoldedContents {...contents} />}
            </Opening>
            <Sections
              node={node}
              batches={batches}
              sections={sections}
              jump={jump}
              paging={paging}
              menuFor={props.sectionMenu}
            />
          </DrawAtOnce>
        </ReadingScroll>
      </HeadingLinks>
      {anchor !== "" && !jump && <AnchorElsewhere key={anchor} nodeId={node.id} anchor={anchor} />}
    </LinkTitles>
  );
});

interface OpeningProps {
  node: ReadableNode;
  terms: readonly Sought[];
  spot: Spot | undefined;
  /** What stands between the title and the body. */
  children: ReactNode;
}

/** The node itself, which is where a search found its words. */
function Opening({ node, terms, spot, children }: OpeningProps): ReactNode {
  const blank = node.body_md.trim() === "" && node.child_count === 0;
  return (
    <Terms value={terms}>
      <PageHead node={node} />
      {children}
      <Body source={node.body_md} spot={spot} />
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
  sections: Section[];
  jump: Jump | undefined;
  menuFor: Props["sectionMenu"];
}

function Sections({ node, batches, sections, jump, paging, menuFor }: SectionsProps): ReactNode {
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
        <SectionView
          key={section.id}
          section={section}
          menuFor={menuFor}
          spot={spotIn(section.id, jump)}
        />
      ))}
      {complete && <MoreButton paging={paging} />}
      {complete && ("backlinks" in node ? <Backlinks node={node} /> : <Subpages section={node} />)}
      {complete && <Neighbours previous={batches[0]?.previous} next={batches.at(-1)?.next} />}
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingTop: space.xl } });
