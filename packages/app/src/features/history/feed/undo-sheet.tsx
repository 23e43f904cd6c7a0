import type { UndoRequest } from "@aiwiki/protocol/history";
import { FlashList } from "@shopify/flash-list";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAction } from "@/actions/use-action";
import { useWhileOpen } from "@/actions/use-while-open";
import { Sheet } from "@/components/overlays/sheet";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { QueryState } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { dismissToast } from "@/components/ui/toast-store";
import { useWiki } from "@/data/current-wiki";
import { useOnline } from "@/data/online";
import { callUndo, undoReport, useAnnounce } from "@/features/node-actions/use-announce";
import { links } from "@/navigation/links";
import { space } from "@/styles/theme";
import { type Preview, previewOf, type PreviewRow } from "./undo-preview";

export type UndoTarget = Pick<UndoRequest, "change_ids" | "run_id">;

/** A longer preview is virtualised, in a tall sheet. */
const MOST_PLAIN_ROWS = 12;

/** Shows what an undo would do, kept current. Confirmed, it does what was shown or nothing. */
export function UndoSheet({
  target,
  onClose,
}: {
  target: UndoTarget;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation(["feed", "nodeActions", "common"]);
  const { wiki } = useWiki();
  const whileOpen = useWhileOpen();
  const online = useOnline();
  const announce = useAnnounce();
  // An earlier toast may offer an Undo of its own, of something else.
  useEffect(dismissToast, []);
  const confirmed = useRef(0);
  const undo = useAction(
    (revision: number, request_id) => callUndo(wiki.id, { ...target, revision, request_id }),
    {
      onSuccess(result) {
        whileOpen(onClose);
        announce(undoReport(result), result.change_id);
      },
      // After a lost reply the preview moves on, but Retry is about the one that was confirmed.
      retry: () => confirm(confirmed.current),
    },
  );
  function confirm(revision: number): void {
    confirmed.current = revision;
    undo.run(revision);
  }
  const dryRun = useQuery({
    queryKey: [wiki.id, "undo preview", target],
    queryFn: () => callUndo(wiki.id, { ...target, dry_run: true }),
    enabled: !undo.pending,
    // An earlier preview must not be confirmed, and comparing lists this long would stall the screen.
    gcTime: 0,
    structuralSharing: false,
  });
  const preview = useMemo(() => dryRun.data && previewOf(dryRun.data), [dryRun.data]);
  const possible = Boolean(dryRun.data?.undone.length);
  const tall = (preview?.rows.length ?? 0) > MOST_PLAIN_ROWS;
  return (
    <Sheet
      tall={tall}
      title={t(target.run_id ? "undoRunHeading" : "undoChangeHeading")}
      onClose={onClose}
      footer={
        <>
          <Button label={t("common:cancel")} onPress={onClose} />
          <Button
            kind="primary"
            label={t("nodeActions:undo")}
            pending={undo.pending}
            disabled={!possible || !online}
            onPress={() => dryRun.data && confirm(dryRun.data.revision)}
          />
        </>
      }
    >
      {preview ? (
        <>
          <Text kind="small" tone="quiet">
            {t(possible ? "undoMessage" : "nothingToUndo")}
          </Text>
          {tall ? (
            <LongPreview {...preview} onLeave={onClose} />
          ) : (
            <View>
              {preview.rows.map((row) => (
                <PreviewLine key={row.key} row={row} onLeave={onClose} />
              ))}
            </View>
          )}
        </>
      ) : (
        <QueryState query={dryRun} />
      )}
    </Sheet>
  );
}

function LongPreview({ counts, rows, onLeave }: Preview & { onLeave: () => void }): ReactNode {
  const { t } = useTranslation("feed");
  return (
    <>
      {/* The later groups may be thousands of rows down. */}
      {counts.length > 1 && (
        <View style={styles.counts}>
          {counts.map(({ group, count }) => (
            <Badge key={group} tone="text" label={t(`effects.${group}`, { count })} />
          ))}
        </View>
      )}
      <View style={styles.list}>
        <FlashList
          tabIndex={0}
          data={rows}
          keyExtractor={(row) => row.key}
          getItemType={(row) => ("group" in row ? "group" : "page")}
          renderItem={({ item }) => <PreviewLine row={item} onLeave={onLeave} />}
        />
      </View>
    </>
  );
}

function PreviewLine({ row, onLeave }: { row: PreviewRow; onLeave: () => void }): ReactNode {
  const { t } = useTranslation(["feed", "editor"]);
  const { wiki } = useWiki();
  if ("group" in row) {
    return (
      <Text kind="label" tone="quiet" role="heading" aria-level={3} style={styles.group}>
        {t(`effects.${row.group}`, { count: row.count })}
      </Text>
    );
  }
  const remark = row.partly ? t(`partly.${row.partly}`) : row.reason && t(`reasons.${row.reason}`);
  const { key, conflict_version: version } = row;
  return (
    <View style={styles.page}>
      <View style={styles.texts}>
        <Text kind="small" numberOfLines={2}>
          {row.title}
        </Text>
        {remark && (
          <Text kind="caption" tone="quiet">
            {remark}
          </Text>
        )}
      </View>
      {version !== undefined && (
        <Button
          compact
          kind="outline"
          label={t("editor:compare")}
          onPress={() => {
            onLeave();
            router.push(links.conflict(wiki.id, key, version));
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  counts: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  list: { flex: 1 },
  group: {
    paddingTop: space.md,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderColor: theme.colors.border,
  },
  page: { flexDirection: "row", alignItems: "center", gap: space.sm },
  texts: { flex: 1, paddingVertical: 6 },
}));
