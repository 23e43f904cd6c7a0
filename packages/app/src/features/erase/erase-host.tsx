import { useIsFocused } from "expo-router";
import { t } from "i18next";
import Eraser from "lucide-react-native/icons/eraser";
import { type ReactNode, useEffect } from "react";
import { create } from "zustand";
import type { MenuItem } from "@/components/ui/menu";
import { useWiki } from "@/data/current-wiki";
import { useConnection } from "@/data/online";
import { selectedText } from "@/device/selection";
import { EraseSheet } from "./erase-sheet";

const useAsked = create<{ text: string | null }>(() => ({ text: null }));

export function askToErase(text: string): void {
  useAsked.setState({ text });
}

function close(): void {
  useAsked.setState({ text: null });
}

/** For a menu that is opening. It starts from what is selected at that moment. */
export function eraseMenuItem(): MenuItem {
  const selected = selectedText();
  const disabled = !useConnection.getState().online;
  return { label: t("erase:heading"), icon: Eraser, disabled, onPress: () => askToErase(selected) };
}

/** The sheet stands apart from what opened it, since erasing may take that off the screen. */
export function EraseHost(): ReactNode {
  const { isOwner } = useWiki();
  const { text } = useAsked();
  const focused = useIsFocused();
  useEffect(() => (focused ? close : undefined), [focused]);
  return isOwner && focused && text !== null && <EraseSheet start={text} onClose={close} />;
}
