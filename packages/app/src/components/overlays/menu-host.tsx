import { flip, offset, shift, useFloating } from "@floating-ui/react-native";
import { usePathname } from "expo-router";
import { type ReactNode, useEffect, useLayoutEffect, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/icon";
import { closeMenu, type OpenMenu, useOpenMenu } from "@/components/ui/menu";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { size, space } from "@/styles/theme";
import { afterDismissal } from "./after-dismissal";
import { Backdrop } from "./backdrop";
import { Overlay } from "./overlay";
import { surface } from "./surface";
import { useMenuKeys } from "./use-menu-keys";

/** Draws the one open menu, so that a row pays nothing for having one. */
export function MenuHost(): ReactNode {
  const open = useOpenMenu((state) => state.open);
  return (
    open && (
      <Overlay label={open.menu.label} onClose={closeMenu}>
        <Backdrop onPress={closeMenu} />
        <MenuCard {...open} />
      </Overlay>
    )
  );
}

function MenuCard({ menu, anchor, align }: OpenMenu): ReactNode {
  const { refs, x, y, update } = useFloating({
    placement: `bottom-${align}`,
    sameScrollView: false,
    middleware: [offset(space.xs), flip(), shift({ padding: space.sm, crossAxis: true })],
  });
  const { setReference, setFloating } = refs;
  useMenuKeys();
  // The browser's Back can take away the screen that the menu belongs to.
  const path = usePathname();
  const [openedAt] = useState(path);
  useEffect(() => {
    if (path !== openedAt) closeMenu();
  }, [path, openedAt]);
  useLayoutEffect(() => {
    setReference(
      anchor && "pageX" in anchor
        ? {
            getBoundingClientRect: () => ({
              x: anchor.pageX,
              y: anchor.pageY,
              width: 0,
              height: 0,
            }),
          }
        : anchor,
    );
  }, [anchor, setReference]);
  return (
    <View
      ref={setFloating}
      collapsable={false}
      role="menu"
      aria-label={menu.label}
      onLayout={update}
      style={[surface.floating, styles.menu, styles.at(x, y)]}
    >
      {(Array.isArray(menu.items) ? menu.items : menu.items()).map((item) => (
        <Touchable
          key={item.label}
          role="menuitem"
          disabled={item.disabled}
          onPress={() => {
            closeMenu();
            afterDismissal(item.onPress);
          }}
          style={styles.item}
        >
          {item.icon && <Icon icon={item.icon} size={16} />}
          <Text kind="small">{item.label}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { position: "absolute", minWidth: 208, padding: space.xs },
  // The corner is where it waits to be measured.
  at: (left: number, top: number) => ({ left, top, opacity: left === 0 && top === 0 ? 0 : 1 }),
  item: {
    minHeight: { phone: size.touch, wide: 36 },
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.md,
  },
});
