import { endpoints } from "@aiwiki/protocol/endpoints";
import { router, usePathname } from "expo-router";
import BookOpen from "lucide-react-native/icons/book-open";
import Clock from "lucide-react-native/icons/clock";
import FilePen from "lucide-react-native/icons/file-pen";
import ListChecks from "lucide-react-native/icons/list-checks";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useRefresh } from "@/actions/use-refresh";
import { Header } from "@/components/ui/header";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { WindowTitle } from "@/components/ui/window-title";
import { useWiki } from "@/data/current-wiki";
import { useOnline } from "@/data/online";
import { refreshQueries } from "@/data/query-client";
import { UNTIL_REVISED, useRead } from "@/data/queries";
import { api, useSession } from "@/data/session";
import { DraftsSheet } from "@/features/drafts/drafts-sheet";
import { useDraftList } from "@/features/drafts/use-drafts";
import { useNodeActions } from "@/features/node-actions/use-node-actions";
import { RecentPagesSheet } from "@/features/page/recent-pages";
import { Tree } from "@/features/tree/tree";
import { links } from "@/navigation/links";
import { size, space } from "@/styles/theme";
import { useWide } from "@/styles/use-wide";
import { WikiMenu } from "./wiki-menu";

/** The wiki's tree and its ways out: beside the page on wide screens, the Tree screen on phones. */
export function Sidebar({ inFront }: { inFront: boolean }): ReactNode {
  const { t } = useTranslation(["screens", "tree"]);
  const { wiki } = useWiki();
  const wide = useWide();
  const { itemsFor, sheets } = useNodeActions();
  const refresh = useRefresh(
    () => api().call(endpoints.readWiki, { wiki_id: wiki.id }),
    () => void refreshQueries(),
  );
  return (
    <View role={wide ? "navigation" : "main"} aria-label={wiki.title} style={styles.sidebar}>
      <Header>
        <WikiMenu />
      </Header>
      {!wide && <WindowTitle title={wiki.title} />}
      {!wide && <OfflineBanner />}
      <View style={styles.shortcuts}>
        <Shortcut icon={Search} label={t("search")} href={links.search(wiki.id)} />
        <ReviewShortcut />
        <Shortcut icon={Clock} label={t("changes")} href={links.changes(wiki.id)} />
        <RecentPagesShortcut />
        <DraftsShortcut />
      </View>
      <View style={styles.tree}>
        <Tree inFront={inFront} refresh={refresh} itemsFor={itemsFor} />
        {sheets}
      </View>
      <View style={styles.footer}>
        <ServerStatus />
        {/* A browser has no pull to refresh. */}
        {Platform.OS === "web" && (
          <IconButton
            icon={RefreshCw}
            label={t("tree:refresh")}
            disabled={refresh.pending}
            onPress={refresh.run}
          />
        )}
        <IconButton
          icon={Settings}
          label={t("settings")}
          onPress={() => router.push(links.settings())}
        />
      </View>
    </View>
  );
}

function Shortcut({
  href,
  ...row
}: Pick<ShortcutProps, "icon" | "label" | "count"> & { href: string }): ReactNode {
  const open = useCallback(() => router.navigate(href), [href]);
  return (
    <ShortcutRow
      {...row}
      selected={usePathname() === href}
      disabled={!useOnline()}
      onPress={open}
    />
  );
}

function ReviewShortcut(): ReactNode {
  const { t } = useTranslation("screens");
  const wiki_id = useWiki().wiki.id;
  const count = useRead(endpoints.readWiki, { wiki_id }, UNTIL_REVISED).data?.unchecked;
  return (
    <Shortcut icon={ListChecks} label={t("review")} count={count} href={links.review(wiki_id)} />
  );
}

/** Shows only while offline. Its sheet stays open when the server comes back. */
function RecentPagesShortcut(): ReactNode {
  const { t } = useTranslation("page");
  const online = useOnline();
  const [open, setOpen] = useState(false);
  return (
    <>
      {!online && (
        <ShortcutRow icon={BookOpen} label={t("recentlyRead")} onPress={() => setOpen(true)} />
      )}
      {open && <RecentPagesSheet onClose={() => setOpen(false)} />}
    </>
  );
}

/** Shows only while there is unsaved text on this device. */
function DraftsShortcut(): ReactNode {
  const { t } = useTranslation("drafts");
  const drafts = useDraftList();
  const [open, setOpen] = useState(false);
  return (
    drafts.length > 0 && (
      <>
        <ShortcutRow icon={FilePen} label={t("drafts")} onPress={() => setOpen(true)} />
        {open && <DraftsSheet drafts={drafts} onClose={() => setOpen(false)} />}
      </>
    )
  );
}

interface ShortcutProps {
  icon: LucideIcon;
  label: string;
  count?: number | undefined;
  selected?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

const ShortcutRow = memo(function ShortcutRow(props: ShortcutProps): ReactNode {
  const { icon, label, count, ...touchable } = props;
  return (
    <Touchable {...touchable} style={styles.shortcut}>
      <Icon icon={icon} size={16} />
      <Text tone={touchable.selected ? "text" : "quiet"} style={styles.shortcutLabel}>
        {label}
      </Text>
      {Boolean(count) && (
        <Text kind="label" tone="link">
          {count}
        </Text>
      )}
    </Touchable>
  );
});

function ServerStatus(): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const server = useSession((state) => state.lastServer ?? "");
  return (
    <View style={styles.status}>
      <View
        accessible
        role="img"
        aria-label={t(online ? "online" : "offline")}
        style={[styles.dot, online && styles.dotOnline]}
      />
      <Text kind="small" tone="quiet" numberOfLines={1} style={styles.server}>
        {server.replace(/^https?:\/\//, "")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  sidebar: {
    width: { phone: "100%", wide: size.sidebar },
    height: "100%",
    paddingBottom: runtime.insets.bottom,
    borderRightWidth: { phone: 0, wide: 1 },
    borderColor: theme.colors.border,
    backgroundColor: { phone: theme.colors.page, wide: theme.colors.sidebar },
  },
  shortcuts: { paddingVertical: space.sm, paddingHorizontal: { phone: space.xs, wide: space.sm } },
  shortcut: {
    minHeight: { phone: size.touch, wide: size.pointer },
    flexDirection: "row",
    alignItems: "center",
    gap: { phone: 14, wide: space.sm },
    paddingHorizontal: { phone: 14, wide: space.sm },
  },
  shortcutLabel: { flex: 1, fontSize: { phone: 16, wide: 14 } },
  tree: { flex: 1, borderTopWidth: 1, borderColor: theme.colors.border },
  footer: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.lg + space.xs,
    paddingRight: space.sm,
    borderTopWidth: 1,
    borderColor: theme.colors.border,
  },
  status: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.md },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: theme.colors.quiet },
  dotOnline: { backgroundColor: theme.colors.link },
  server: { flex: 1 },
}));
