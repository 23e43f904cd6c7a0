import { type LinkTitles as Titles, resolveNodeLink } from "@aiwiki/protocol/presentation/links";
import type { Destination, NodeLink } from "@aiwiki/protocol/presentation/model";
import { createContext, type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Words } from "@/components/ui/bare";
import { linkStyles, TextLink } from "@/components/ui/text-link";
import { usePageLink } from "@/components/ui/use-page-link";
import { useWiki } from "@/data/current-wiki";
import { links } from "@/navigation/links";
import { Highlighted } from "./highlight";

/** Null until they are known. */
export const LinkTitles = createContext<Titles | null>(null);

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
  const href = hrefOf(destination, useWiki().wiki.origin);
  return href === null ? children : <TextLink href={href}>{children}</TextLink>;
}

function hrefOf(destination: Destination, origin: string): string | null {
  switch (destination.kind) {
    case "outside":
      return destination.url;
    case "node":
      return links.node(destination.id);
    case "public-page":
      return origin + destination.path;
    // A page here has no anchors to scroll to.
    case "heading":
    case "file":
      return null;
  }
}

const styles = StyleSheet.create((theme) => ({
  quiet: { color: theme.colors.quiet },
  struck: { textDecorationLine: "line-through" },
  note: { fontSize: 14 },
}));
