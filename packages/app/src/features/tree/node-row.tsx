import type { OutlineNode } from "@aiwiki/protocol/nodes";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Lock from "lucide-react-native/icons/lock";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Box, Target, Words } from "@/components/ui/bare";
import { Dot } from "@/components/ui/dot";
import { Icon } from "@/components/ui/icon";
import { MenuButton, type MenuItem, useMenuGestures } from "@/components/ui/menu";
import { Spinner } from "@/components/ui/spinner";
import { linkProps } from "@/components/ui/text-link";
import { Touchable } from "@/components/ui/touchable";
import { links } from "@/navigation/links";
import { font, size, space } from "@/styles/theme";
import type { TreeRow } from "./rows";

/** Deeper rows stay here, so that their titles keep some room. */
const DEEPEST_INDENT = 10;

interface Props extends TreeRow {
  wikiId: string;
  selected: boolean;
  itemsFor: (node: OutlineNode) => MenuItem[];
  onOpen: (href: string) => void;
  onToggle: (nodeId: string) => void;
}

export const NodeRow = memo(function NodeRow(props: Props): ReactNode {
  const { node, depth, state, selected } = props;
  const { t } = useTranslation(["tree", "common", "page"]);
  const { title, child_count: count } = node;
  const menu = {
    label: t("common:actionsFor", { name: title }),
    items: () => props.itemsFor(node),
  };
  const label = [
    count > 0 ? t("row", { title, count }) : title,
    node.locked && t("page:locked"),
    node.unchecked && t("unchecked"),
  ];
  const { ref, onLongPress } = useMenuGestures(menu);
  return (
    <Box ref={ref} style={[styles.row, selected && styles.selected]}>
      <Box style={styles.indent(Math.min(depth, DEEPEST_INDENT))} />
      {state === "leaf" ? (
        <Box style={styles.toggle} />
      ) : (
        <Touchable
          aria-label={t(state === "closed" ? "expand" : "collapse", { title })}
          aria-expanded={state !== "closed"}
          onPress={() => props.onToggle(node.id)}
          style={styles.toggle}
        >
          {state === "loading" ? (
            <Spinner />
          ) : (
            <Icon icon={state === "open" ? ChevronDown : ChevronRight} size={16} />
          )}
        </Touchable>
      )}
      <Target
        {...linkProps(links.page(props.wikiId, node.id), props.onOpen)}
        aria-label={label.filter(Boolean).join(", ")}
        aria-current={selected ? "page" : undefined}
        onLongPress={onLongPress}
        style={styles.link}
        pressedStyle={styles.pressed}
      >
        <Words numberOfLines={1} style={[styles.title, depth === 0 && styles.rootTitle]}>
          {title}
        </Words>
        {node.locked && <Icon icon={Lock} size={12} />}
        {node.unchecked && <Dot />}
        {count > 0 && <Words style={styles.count}>{count}</Words>}
      </Target>
      <Box style={styles.menu}>
        <MenuButton menu={menu} />
      </Box>
    </Box>
  );
});

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: { phone: space.xs, wide: space.sm },
    borderRadius: size.radius,
    _web: { _classNames: "reveals", _hover: { backgroundColor: theme.colors.selected } },
  },
  selected: { backgroundColor: theme.colors.selected },
  indent: (depth: number) => ({ width: depth * space.md }),
  toggle: {
    width: { phone: size.touch, wide: size.pointer },
    height: { phone: size.touch, wide: size.pointer },
    alignItems: "center",
    justifyContent: "center",
  },
  link: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    borderRadius: size.radius,
    _web: {
      outlineOffset: -2,
      userSelect: "none",
      WebkitTouchCallout: "none",
      _active: { opacity: 0.6 },
    },
  },
  pressed: { opacity: 0.6 },
  title: {
    flexShrink: 1,
    color: theme.colors.text,
    fontFamily: font.regular,
    fontSize: { phone: 16, wide: 14 },
  },
  rootTitle: { fontFamily: font.medium },
  count: { marginLeft: "auto", color: theme.colors.quiet, fontFamily: font.regular, fontSize: 12 },
  menu: { _web: { _classNames: "revealed" } },
}));
