import { type LinkTitles as Titles, resolveNodeLink } from "@aiwiki/protocol/presentation/links";
import type { Destination, NodeLink } from "@aiwiki/protocol/presentation/model";
import { createContext, type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Words } from "@/components/ui/bare";
import {
  type AnyLinkProps,
  anyLinkProps,
  type LinkProps,
  linkStyles,
} from "@/components/ui/text-link";
import { usePageLink } from "@/components/ui/use-page-link";
import { useWiki } from "@/data/current-wiki";
import { links } from "@/navigation/links";
import { Highlighted } from "./highlight";

/** Null until they are known. */
export const LinkTitles = createContext<Titles | null>(null);

export type LinkToHeading = (anchor: string) => LinkProps;

/** How `[text](#anchor)` is followed where a body is shown. */
export const HeadingLinks = createContext<LinkToHeading | null>(null);

export function NodeLinkView({ link }: { link: NodeLink }): ReactNode {
  const linkTo = usePageLink();
  const titles = use(LinkTitles);
  const live = titles ? resolveNodeLink(link, titles) : { text: link.label || "…" };
  if (!live) return <MissingLink label={link.label} />;
  return (
    <Words {...linkTo(link.id)} style={linkStyles.link}>
      <Highlighted text={live.text} />
    </Words>
  );
}

function MissingLink({ label }: { label: string }): ReactNode {
  const { t } = useTranslation("markdown");
  return (
    <Words style={styles.quiet}>
      <Words style={styles.struck}>{label || t("missing")}</Words>
      {label !== "" && <Words style={styles.note}> ({t("missing")})</Words>}
    </Words>
  );
}

export function LinkView({
  destination,
  children,
}: {
  destination: Destination;
  children: ReactNode;
}): ReactNode {
  const link = useLinkProps(destination);
  return link ? (
    <Words {...link} style={linkStyles.link}>
      {children}
    </Words>
  ) : (
    children
  );
}

export function useLinkProps(destination: Destination): AnyLinkProps | undefined {
  const { origin } = useWiki().wiki;
  switch (destination.kind) {
    case "outside":
      return anyLinkProps(destination.url);
    case "node":
      return anyLinkProps(links.node(destination.id, destination.anchor));
    case "public-page":
      return anyLinkProps(origin + destination.path);
    case "heading":
      return use(HeadingLinks)?.(destination.anchor);
    case "file":
      return undefined;
  }
}

const styles = StyleSheet.create((theme) => ({
  quiet: { color: theme.colors.quiet },
  struck: { textDecorationLine: "line-through" },
  note: { fontSize: 14 },
}));
