import { openURL } from "expo-linking";
import { router } from "expo-router";
import { t } from "i18next";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { type PressEvent, Words, type WordsProps } from "./bare";
import { showToast } from "./toast-store";

export interface LinkProps {
  role: "link";
  href: string;
  onPress: (event?: PressEvent) => void;
}

/** Props that make a text or pressable a real link in a browser, where it can open in a new tab. */
export function linkProps(href: string, go: (href: string) => void = router.push): LinkProps {
  return {
    role: "link",
    href,
    onPress(event) {
      if (Platform.OS === "web" && event?.nativeEvent instanceof MouseEvent) {
        const { ctrlKey, metaKey, shiftKey } = event.nativeEvent;
        if (ctrlKey || metaKey || shiftKey) return;
        event.preventDefault();
      }
      go(href);
    },
  };
}

export function openOutside(url: string): void {
  openURL(url).catch(() => showToast({ text: t("openFailed"), failed: true }));
}

const NEW_TAB = { target: "_blank", rel: "noopener noreferrer" };

/** A browser follows an outside link by itself. */
export type AnyLinkProps = Pick<LinkProps, "role" | "href"> &
  Pick<WordsProps, "hrefAttrs" | "onPress">;

interface Props {
  children: ReactNode;
  /** A screen of this app, or an address outside it. */
  href: string;
}

/** Props for a link to a screen of this app, or to an address outside it. */
export function anyLinkProps(href: string): AnyLinkProps {
  if (href.startsWith("/")) return linkProps(href);
  return Platform.OS === "web"
    ? { role: "link", href, hrefAttrs: NEW_TAB }
    : linkProps(href, openOutside);
}

/** A link within a run of text. */
export function TextLink({ href, children }: Props): ReactNode {
  return (
    <Words {...anyLinkProps(href)} style={linkStyles.link}>
      {children}
    </Words>
  );
}

export const linkStyles = StyleSheet.create((theme) => ({
  link: {
    color: theme.colors.link,
    textDecorationLine: "underline",
    _web: { textDecorationThickness: "1px", textUnderlineOffset: "3px" },
  },
}));
