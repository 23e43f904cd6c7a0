import { selectionAsync } from "expo-haptics";
import type { LucideIcon } from "lucide-react-native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { type ReactNode, type RefObject, useEffect, useRef } from "react";
import type { View } from "react-native";
import { create } from "zustand";
import { onRightClick } from "@/device/pointer";
import { IconButton } from "./icon-button";

export interface MenuItem {
  label: string;
  icon?: LucideIcon;
  disabled?: boolean;
  onPress: () => void;
}

export interface Menu {
  /** Names the menu and its button, such as "Actions for Roadmap". */
  label: string;
  /** A row of a long list gives a function, and so words its items only when they are wanted. */
  items: MenuItem[] | (() => MenuItem[]);
}

export interface OpenMenu {
  menu: Menu;
  /** The control that it hangs from, or the point that was pressed. */
  anchor: View | { pageX: number; pageY: number } | null;
  align: "start" | "end";
}

export const useOpenMenu = create<{ open: OpenMenu | null }>(() => ({ open: null }));

export function openMenu(open: OpenMenu): void {
  useOpenMenu.setState({ open });
}

export function closeMenu(): void {
  useOpenMenu.setState({ open: null });
}

/** The three dots. */
export function MenuButton({ menu }: { menu: Menu }): ReactNode {
  const ref = useRef<View>(null);
  return (
    <IconButton
      ref={ref}
      icon={Ellipsis}
      label={menu.label}
      onPress={() => openMenu({ menu, anchor: ref.current, align: "end" })}
    />
  );
}

interface Gestures {
  ref: RefObject<View | null>;
  onLongPress: (() => void) | undefined;
}

/** Opens a menu on a right click inside `ref`, and on the long press of a pressable. */
export function useMenuGestures(menu: Menu | undefined): Gestures {
  const ref = useRef<View>(null);
  useEffect(() => {
    if (!menu) return undefined;
    return onRightClick(ref.current, (anchor) => openMenu({ menu, anchor, align: "start" }));
  }, [menu]);
  return {
    ref,
    onLongPress:
      menu &&
      (() => {
        selectionAsync().catch(() => undefined);
        openMenu({ menu, anchor: ref.current, align: "end" });
      }),
  };
}
