import { isUuid, readNodeId } from "@aiwiki/protocol/addresses";
import { createContext, type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Words } from "../components/ui/bare";
import { linkStyles, TextLink } from "../components/ui/text-link";
import { useWiki } from "../data/current-wiki";
import { links } from "../shell/links";
import { usePageLink } from "../shell/use-page-link";
import { Highlighted } from "./highlight";

/** The current title of each live node that is linked to; null until that is known. */
export const LinkTitles = createContext<Readonly<Record<string, string>> | null>(null);

export function NodeLink({ target, label }: { target: string; label: string }): ReactNode {
  const linkTo = usePageLink();
  const titles = use(LinkTitles);
  if (titles && !Object.hasOwn(titles, target)) return <MissingLink label={label} />;
  return (
    <Words {...linkTo(target)} style={linkStyles.link}>
      <Highlighted text={label || (titles?.[target] ?? "…")} />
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

/** An ordinary link. A relative one has nothing to be relative to, so it stays text. */
export function WebLink({ href, children }: { href: string; children: ReactNode }): ReactNode {
  const { wiki } = useWiki();
  const ours = href.startsWith(`${wiki.origin}/n/`) || href.startsWith("/n/");
  const nodeId = ours ? readNodeId(href) : null;
  if (nodeId && isUuid(nodeId)) return <TextLink href={links.node(nodeId)}>{children}</TextLink>;
  if (!/^(?:https?|mailto|tel):/i.test(href)) return children;
  return <TextLink href={href}>{children}</TextLink>;
}

const styles = StyleSheet.create((theme) => ({
  quiet: { color: theme.colors.quiet },
  struck: { textDecorationLine: "line-through" },
  note: { fontSize: 14 },
}));
