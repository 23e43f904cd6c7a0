import type { OutlineNode } from "@aiwiki/protocol/nodes";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Box } from "@/components/ui/bare";
import { Dot } from "@/components/ui/dot";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { linkProps } from "@/components/ui/text-link";
import { Touchable } from "@/components/ui/touchable";
import { useWiki } from "@/data/current-wiki";
import { links } from "@/navigation/links";
import { size, space } from "@/styles/theme";

interface Props {
  node: Pick<OutlineNode, "id" | "title" | "lock" | "locked" | "unchecked">;
}

/** The lines under a page's title: the way to its unchecked edits, and its lock. */
export function PageStanding({ node }: Props): ReactNode {
  const { t } = useTranslation("page");
  const { wiki } = useWiki();
  return (
    <Box style={styles.lines}>
      {node.unchecked && (
        <Touchable
          {...linkProps(links.review(wiki.id, node.id))}
          style={[styles.line, styles.link]}
        >
          <Dot />
          <Text kind="small" tone="link" style={styles.text}>
            {t("unchecked")}
          </Text>
        </Touchable>
      )}
      {node.locked && (
        <Box style={styles.line}>
          <Icon icon={Lock} size={14} />
          <Text kind="small" tone="quiet" style={styles.text}>
            {t("locked")}
          </Text>
        </Box>
      )}
    </Box>
  );
}

/** The same beside a section's title, as signs that take no line of their own. */
export function SectionStanding({ node }: Props): ReactNode {
  const { t } = useTranslation("page");
  const { wiki } = useWiki();
  return (
    <>
      {node.lock && node.lock !== "none" && (
        <Box accessible role="img" aria-label={t("locked")}>
          <Icon icon={Lock} size={14} />
        </Box>
      )}
      {node.unchecked && (
        <Touchable
          {...linkProps(links.review(wiki.id, node.id))}
          aria-label={t("unchecked")}
          tooltip={t("unchecked")}
          style={styles.sign}
        >
          <Dot />
        </Touchable>
      )}
    </>
  );
}

const target = { phone: size.touch, wide: size.pointer };

const styles = StyleSheet.create({
  lines: { flexDirection: "row", flexWrap: "wrap", columnGap: space.md },
  line: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 6 },
  link: { minHeight: target, marginLeft: -6, paddingHorizontal: 6 },
  text: { flexShrink: 1 },
  sign: { width: target, height: target, alignItems: "center", justifyContent: "center" },
});
