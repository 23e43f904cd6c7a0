import type { Hunk, ReviewPage } from "@aiwiki/protocol/review";
import Eraser from "lucide-react-native/icons/eraser";
import EyeOff from "lucide-react-native/icons/eye-off";
import Undo from "lucide-react-native/icons/undo-2";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import type { Action } from "@/actions/use-action";
import { Confirmation } from "@/components/overlays/confirmation";
import { Badge } from "@/components/ui/badge";
import { Box } from "@/components/ui/bare";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useWiki } from "@/data/current-wiki";
import { useOnline } from "@/data/online";
import { useFocusHandOver } from "@/device/focus";
import { onFirstTap } from "@/device/second-tap";
import { selectedText } from "@/device/selection";
import { askToErase } from "@/features/erase/erase-host";
import { withNamedLinks } from "@/features/history/diff/named-links";
import { UndoSheet } from "@/features/history/feed/undo-sheet";
import { pathText } from "@/features/search/hits";
import { space } from "@/styles/theme";
import { AddedFiles } from "./added-files";
import { Byline } from "./byline";
import { Passage } from "./passage";
import { type Reversal, reversalOf } from "./reverting";

interface Props {
  hunk: Hunk;
  titles: Record<string, string>;
  /** Null for a reader who may not edit, and for a page that is new or gone as a whole. */
  reverting: Action<Reversal> | null;
}

/** Earlier versions may hold the secret without the lines around it, so more than one line won't do. */
function soleLineOf({ before, after }: Hunk): string {
  const text = (after || before).trim();
  return text.includes("\n") ? "" : text;
}

export function HunkView({ hunk, titles, reverting }: Props): ReactNode {
  const { t } = useTranslation(["review", "erase", "history", "feed"]);
  const { isOwner } = useWiki();
  const disabled = !useOnline();
  const [asking, setAsking] = useState(false);
  const [undoing, setUndoing] = useState(false);
  // Reverting one end of moved text would lose it, or leave it twice.
  const moving = [hunk, hunk.first].find(
    (edit) => edit?.part_of === "merge" || edit?.part_of === "split",
  );
  const isShared = hunk.has_own_edits || (hunk.first ?? hunk).actor.name !== hunk.actor.name;
  const revert = onFirstTap(() => {
    setAsking(false);
    reverting?.run((node) => reversalOf(hunk, node));
  });
  const named = (text: string): string => withNamedLinks(text, titles);
  return (
    <Box ref={useFocusHandOver()} testID="hunk" style={styles.hunk}>
      {hunk.first && <Byline of={hunk.first} />}
      <Byline of={hunk}>
        {isOwner && (
          <IconButton
            icon={Eraser}
            label={t("erase:heading")}
            disabled={disabled}
            onPress={() => askToErase(selectedText() || soleLineOf(hunk))}
          />
        )}
        {moving && isOwner && (
          <IconButton
            icon={Undo}
            label={t("feed:undoChange")}
            disabled={disabled}
            onPress={() => setUndoing(true)}
          />
        )}
        {reverting && !moving && (
          <Button
            compact
            kind="outline"
            label={t("revert")}
            pending={reverting.pending}
            disabled={disabled}
            onPress={isShared ? () => setAsking(true) : revert}
          />
        )}
      </Byline>
      {hunk.effect === "hides" && (
        <Box style={styles.remark}>
          <Badge icon={EyeOff} tone="danger" label={t("hides")} />
        </Box>
      )}
      {hunk.field === "title" && (
        <Box style={styles.remark}>
          <Badge label={t("history:parts.title")} />
        </Box>
      )}
      <Passage
        above={named(hunk.above)}
        before={named(hunk.before)}
        after={named(hunk.after)}
        below={named(hunk.below)}
      />
      <AddedFiles hunk={hunk} />
      {undoing && moving && (
        <UndoSheet
          target={{ change_ids: [...new Set([moving.change_id, hunk.change_id])] }}
          onClose={() => setUndoing(false)}
        />
      )}
      {asking && (
        <Confirmation
          title={t("revertSharedHeading")}
          message={t(hunk.has_own_edits ? "revertOwn" : "revertShared")}
          confirmLabel={t("revert")}
          onConfirm={revert}
          onClose={() => setAsking(false)}
        />
      )}
    </Box>
  );
}

export function MoveView({
  page,
  move,
  reverting,
}: Pick<Props, "reverting"> & {
  page: ReviewPage;
  move: NonNullable<ReviewPage["moved"]>;
}): ReactNode {
  const { t } = useTranslation(["review", "history"]);
  const disabled = !useOnline();
  const parentId = page.path.at(-1)?.id;
  const reversal: Reversal = ({ id, version, parent_id }) =>
    move.back && parent_id === parentId
      ? { op: "move", node_id: id, expected_version: version, ...move.back }
      : null;
  return (
    <Box ref={useFocusHandOver()} style={styles.hunk}>
      <Byline of={move}>
        {reverting && move.back && (
          <Button
            compact
            kind="outline"
            label={t("moveBack")}
            pending={reverting.pending}
            disabled={disabled}
            onPress={onFirstTap(() => reverting.run(reversal))}
          />
        )}
      </Byline>
      {move.from.at(-1)?.id === parentId ? (
        <Box style={styles.remark}>
          <Text kind="small" tone="quiet">
            {t("history:reordered")}
          </Text>
        </Box>
      ) : (
        <Passage above="" before={pathText(move.from)} after={pathText(page.path)} below="" />
      )}
    </Box>
  );
}

const styles = StyleSheet.create((theme) => ({
  hunk: { paddingBottom: space.sm, borderTopWidth: 1, borderColor: theme.colors.border },
  remark: { alignItems: "flex-start", paddingHorizontal: space.md, paddingBottom: space.sm },
}));
