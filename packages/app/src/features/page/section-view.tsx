import type { Section } from "@aiwiki/protocol/nodes";
import { titleLevel } from "@aiwiki/protocol/presentation/headings";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Box, Words } from "@/components/ui/bare";
import { type Menu, MenuButton } from "@/components/ui/menu";
import { usePageLink } from "@/components/ui/use-page-link";
import { arriveAt } from "@/features/markdown/arrival";
import { Body } from "@/features/markdown/body";
import { prose } from "@/features/markdown/prose";
import type { Spot } from "@/features/markdown/spot";
import { space } from "@/styles/theme";
import { PageLinks } from "./page-links";
import { SectionStanding } from "./standing";

interface Props {
  section: Section;
  menuFor: (section: Section) => Menu;
  spot: Spot | undefined;
}

/** A descendant, read as part of the page. Its heading opens it as a page of its own. */
export const SectionView = memo(function SectionView({ section, menuFor, spot }: Props): ReactNode {
  const linkTo = usePageLink();
  const level = titleLevel(section.depth);
  return (
    <>
      <Box
        ref={spot?.kind === "title" ? arriveAt(spot) : undefined}
        collapsable={false}
        style={styles.head(level === 2)}
      >
        <Words role="heading" aria-level={level} style={[prose.heading(level), styles.title]}>
          <Words {...linkTo(section.id)} style={styles.titleLink}>
            {section.title}
          </Words>
        </Words>
        {(section.unchecked || section.locked) && <SectionStanding node={section} />}
        <MenuButton menu={menuFor(section)} />
      </Box>
      <Body source={section.body_md} level={level} spot={spot} />
      <Subpages section={section} />
    </>
  );
});

/** The children that don't follow as subsections. */
export function Subpages({ section }: { section: Section }): ReactNode {
  return section.children.length > 0 && <SubpageLinks section={section} />;
}

function SubpageLinks({ section }: { section: Section }): ReactNode {
  const { t } = useTranslation("page");
  const count = section.child_count - section.children.length;
  const rest = count > 0 ? [{ id: section.id, title: t("moreSubpages", { count }) }] : [];
  return (
    <Box style={styles.subpages}>
      <PageLinks nodes={[...section.children, ...rest]} />
    </Box>
  );
}

const styles = StyleSheet.create((theme) => ({
  head: (top: boolean) => ({
    flexDirection: "row",
    alignItems: "center",
    paddingTop: top ? space.xxl : space.xl,
    marginRight: -space.sm,
    marginBottom: -space.sm,
  }),
  title: { flex: 1, minWidth: 0 },
  titleLink: { _web: { _hover: { color: theme.colors.link } } },
  subpages: {
    marginTop: space.lg,
    paddingLeft: space.lg,
    borderLeftWidth: 1,
    borderColor: theme.colors.border,
  },
}));
