import { onlyAdds, type ReviewPage } from "@aiwiki/protocol/review";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { memo, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Box } from "@/components/ui/bare";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useWiki } from "@/data/current-wiki";
import { useOnline } from "@/data/online";
import { useFocusHandOver } from "@/device/focus";
import { onFirstTap } from "@/device/second-tap";
import { LineCounts } from "@/features/history/diff/line-counts";
import { type Restoration, revival } from "@/features/history/restore-confirmation";
import { shortPathText } from "@/features/search/hits";
import { links } from "@/navigation/links";
import { size, space } from "@/styles/theme";
import { CredentialNotice } from "./credential-notice";
import { PageDifference } from "./page-difference";
import { useMarking } from "./use-marking";

/** A longer page that was deleted would push all the rest off the screen. */
const MOST_DELETED_SHOWN = 600;

interface Props {
  page: ReviewPage;
  /** That of the reply that it came in. */
  revision: number;
  titles: Record<string, string>;
  /** It is the only page on the screen, so nothing of it is folded. */
  alone: boolean;
  onRestore: (restoration: Restoration) => void;
}

function startsOpen(page: ReviewPage): boolean {
  if (page.kind === "deleted")
    return page.hunks.every(({ before }) => before.length <= MOST_DELETED_SHOWN);
  return !onlyAdds(page);
}

export const PageCard = memo(function PageCard({
  page,
  revision,
  titles,
  alone,
  onRestore,
}: Props): ReactNode {
  const { t } = useTranslation(["review", "history"]);
  const { wiki, isOwner } = useWiki();
  const disabled = !useOnline();
  const { id, title, version, kind } = page;
  const [open, setOpen] = useState(alone || startsOpen(page));
  // An edit can arrive in a part of the card that has been read, so it takes a press of its own.
  const [covered, setCovered] = useState({ version, revision });
  const marking = useMarking(() => {
    setCovered({ version, revision });
    return t(version === covered.version ? "checkedPage" : "checkedAsOpened", { title });
  });
  const check = onFirstTap(() => marking.run({ nodes: [{ id, ...covered }] }));
  const hasFoot = open || !onlyAdds(page);
  return (
    <Box
      ref={useFocusHandOver()}
      role="group"
      aria-label={title}
      testID="review-page"
      style={styles.card}
    >
      <Box style={styles.head}>
        <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.summary}>
          <Icon icon={open ? ChevronDown : ChevronRight} size={14} />
          <Summary page={page} />
          <LineCounts of={page} />
        </Touchable>
        {!hasFoot && (
          <IconButton icon={Check} label={t("checked")} disabled={disabled} onPress={check} />
        )}
      </Box>
      {page.credentials.map((credential) => (
        <CredentialNotice key={credential.text} {...credential} />
      ))}
      {open && <PageDifference page={page} titles={titles} unfolded={alone} />}
      {hasFoot && (
        <Box style={styles.foot}>
          {kind !== "deleted" && (
            <Button
              compact
              kind="ghost"
              label={t("history:openPage")}
              onPress={() => router.push(links.page(wiki.id, id))}
            />
          )}
          {kind === "deleted" && isOwner && (
            <Button
              compact
              kind="outline"
              label={t("history:restore")}
              disabled={disabled}
              onPress={() => onRestore(revival(page))}
            />
          )}
          <Button
            compact
            icon={Check}
            label={t("checked")}
            pending={marking.pending}
            disabled={disabled}
            onPress={check}
          />
        </Box>
      )}
    </Box>
  );
});

function Summary({ page }: Pick<Props, "page">): ReactNode {
  const { t } = useTranslation(["review", "feed"]);
  const { descendants, broken_links } = page;
  const origin = [
    page.actors.map(({ name }) => name).join(", "),
    shortPathText(page.path.slice(1)),
  ];
  const extent = [
    page.merged_into && t("feed:mergedInto", { title: page.merged_into.title }),
    descendants > 0 && t("feed:withPages", { count: descendants }),
    broken_links > 0 && t("brokenLinks", { count: broken_links }),
  ].filter(Boolean);
  return (
    <Box style={styles.texts}>
      <Text kind="heading" numberOfLines={2}>
        {page.title}
      </Text>
      <Text kind="caption" tone="quiet" numberOfLines={1}>
        {origin.filter(Boolean).join(" · ")}
      </Text>
      {extent.length > 0 && <Text kind="small">{extent.join(" · ")}</Text>}
    </Box>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    marginHorizontal: space.md,
    marginBottom: space.md,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: size.radius,
    overflow: "hidden",
  },
  head: { flexDirection: "row", alignItems: "center", backgroundColor: theme.colors.card },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: 0,
    _web: { outlineOffset: -2 },
  },
  texts: { flex: 1, minWidth: 0, gap: 2 },
  foot: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: { phone: 2, wide: space.sm },
    borderTopWidth: 1,
    borderColor: theme.colors.border,
  },
}));
