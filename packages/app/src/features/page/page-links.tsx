import type { NodeLabel } from "@aiwiki/protocol/nodes";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Words } from "@/components/ui/bare";
import { Gradual } from "@/components/ui/gradual";
import { usePageLink } from "@/components/ui/use-page-link";
import { font } from "@/styles/theme";

/** Pages as links, one to a line. */
export function PageLinks({ nodes }: { nodes: readonly NodeLabel[] }): ReactNode {
  const linkTo = usePageLink();
  return (
    <Gradual step={25}>
      {nodes.map(({ id, title }) => (
        <Words key={id} {...linkTo(id)} style={styles.link}>
          {title}
        </Words>
      ))}
    </Gradual>
  );
}

const styles = StyleSheet.create((theme) => ({
  link: {
    paddingVertical: { phone: 11, wide: 5 },
    color: theme.colors.link,
    fontFamily: font.regular,
    fontSize: 16,
    lineHeight: 22,
    _web: { _hover: { textDecorationLine: "underline" }, textUnderlineOffset: "3px" },
  },
}));
