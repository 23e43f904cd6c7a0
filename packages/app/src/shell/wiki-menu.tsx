import { router } from "expo-router";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import Bot from "lucide-react-native/icons/bot";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Download from "lucide-react-native/icons/download";
import Globe from "lucide-react-native/icons/globe";
import Library from "lucide-react-native/icons/library";
import LogOut from "lucide-react-native/icons/log-out";
import Paperclip from "lucide-react-native/icons/paperclip";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import Users from "lucide-react-native/icons/users";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { openMenu } from "@/components/ui/menu";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useWiki } from "@/data/current-wiki";
import { useOnline } from "@/data/online";
import { eraseMenuItem } from "@/features/erase/erase-host";
import { LeaveConfirmation } from "@/features/members/leave-confirmation";
import { copyPublicAddress } from "@/features/wikis/public-address";
import { PublicBadge } from "@/features/wikis/public-badge";
import { links } from "@/navigation/links";
import { size, space } from "@/styles/theme";
import { useWide } from "@/styles/use-wide";

function showAllWikis(): void {
  router.dismissTo(links.wikis());
}

/** The wiki's name, which opens everything about the wiki as a whole. */
export function WikiMenu(): ReactNode {
  const { t } = useTranslation(["screens", "members", "wikis"]);
  const { wiki, isOwner } = useWiki();
  const online = useOnline();
  const wide = useWide();
  const anchor = useRef<View>(null);
  const [leaving, setLeaving] = useState(false);
  const isPublic = wiki.visibility === "public";
  const label = t("wikiMenu", { title: wiki.title });

  function open(): void {
    const screens = [
      { label: t("connections"), icon: Bot, href: links.connections(wiki.id), shown: isOwner },
      { label: t("members"), icon: Users, href: links.members(wiki.id), shown: isOwner },
      { label: t("files"), icon: Paperclip, href: links.files(wiki.id), shown: isOwner },
      { label: t("check"), icon: Stethoscope, href: links.check(wiki.id), shown: true },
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
      isOwner && eraseMenuItem(),
      isPublic && {
        label: t("wikis:copyPublicAddress"),
        icon: Globe,
        onPress: () => copyPublicAddress(wiki),
      },
      {
        label: t("members:leave"),
        icon: LogOut,
        disabled: !online,
        onPress: () => setLeaving(true),
      },
      { label: t("allWikis"), icon: Library, onPress: showAllWikis },
    ].filter((item) => item !== false);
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
      {isPublic && <PublicBadge />}
      {leaving && <LeaveConfirmation onClose={() => setLeaving(false)} />}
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
