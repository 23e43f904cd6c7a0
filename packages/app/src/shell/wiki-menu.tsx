import { router } from "expo-router";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import Bot from "lucide-react-native/icons/bot";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Download from "lucide-react-native/icons/download";
import Library from "lucide-react-native/icons/library";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Users from "lucide-react-native/icons/users";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "../components/ui/icon";
import { IconButton } from "../components/ui/icon-button";
import { openMenu } from "../components/ui/menu";
import { Text } from "../components/ui/text";
import { Touchable } from "../components/ui/touchable";
import { useWiki } from "../data/current-wiki";
import { useOnline } from "../data/online";
import { size, space } from "../styles/theme";
import { useWide } from "../styles/use-wide";
import { links } from "./links";

function showAllWikis(): void {
  router.dismissTo(links.wikis());
}

/** The wiki's name, which opens everything about the wiki as a whole. */
export function WikiMenu(): ReactNode {
  const { t } = useTranslation("shell");
  const { wiki, isOwner } = useWiki();
  const online = useOnline();
  const wide = useWide();
  const anchor = useRef<View>(null);
  const label = t("wikiMenu", { title: wiki.title });

  function open(): void {
    const screens = [
      { label: t("connections"), icon: Bot, href: links.connections(wiki.id), shown: isOwner },
      { label: t("members"), icon: Users, href: links.members(wiki.id), shown: isOwner },
      { label: t("export"), icon: Download, href: links.export(wiki.id), shown: true },
      {
        label: t("editWiki"),
        icon: SlidersHorizontal,
        href: links.editWiki(wiki.id),
        shown: isOwner,
      },
    ];
    const items = [
      ...screens
        .filter((screen) => screen.shown)
        .map((screen) => ({
          label: screen.label,
          icon: screen.icon,
          disabled: !online,
          onPress: () => router.navigate(screen.href),
        })),
      { label: t("allWikis"), icon: Library, onPress: showAllWikis },
    ];
    openMenu({ menu: { label, items }, anchor: anchor.current, align: "start" });
  }

  return (
    <>
      {!wide && <IconButton icon={ArrowLeft} label={t("allWikis")} onPress={showAllWikis} />}
      <Touchable ref={anchor} aria-label={label} onPress={open} style={styles.name}>
        <Text kind="heading" numberOfLines={1} style={styles.title}>
          {wiki.title}
        </Text>
        <Icon icon={ChevronDown} size={16} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  name: {
    flexShrink: 1,
    minHeight: { phone: size.touch, wide: size.pointer },
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
  title: { flexShrink: 1 },
});
