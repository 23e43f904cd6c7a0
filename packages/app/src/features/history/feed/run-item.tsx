import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Change, Run } from "@aiwiki/protocol/history";
import { useIsFocused } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Undo from "lucide-react-native/icons/undo-2";
import { memo, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { useGradual } from "@/components/ui/gradual";
import { Icon } from "@/components/ui/icon";
import { MoreButton } from "@/components/ui/more-button";
import { useRelativeTime } from "@/components/ui/relative-time";
import { QueryState } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useWiki } from "@/data/current-wiki";
import { useOnline } from "@/data/online";
import { usePagedRead } from "@/data/queries";
import { LineCounts } from "@/features/history/diff/line-counts";
import { ACTOR_ICONS } from "@/features/history/ops";
import { space } from "@/styles/theme";
import { ChangeItem } from "./change-item";
import type { UndoTarget } from "./undo-sheet";

const ROWS_PER_STEP = 24;

interface Props {
  run: Run;
  /** Missing for those who may not undo. */
  onUndo: ((target: UndoTarget) => void) | undefined;
}

/** Who worked, why and on what; it opens to the run's changes. */
export const RunItem = memo(function RunItem(props: Props): ReactNode {
  const { run } = props;
  const { t } = useTranslation("feed");
  const [open, setOpen] = useState(false);
  const time = useRelativeTime(run.ended_at);
  const note = run.erased === null ? run.note : t("erasedNote", { count: run.erased });
  const facts = [
    t("changes", { count: run.change_count }),
    t("versions", { count: run.version_count }),
    time,
  ];
  return (
    <View testID="run">
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.summary}>
        <View style={styles.icon}>
          <Icon icon={ACTOR_ICONS[run.actor.kind]} />
        </View>
        <View style={styles.texts}>
          <View style={styles.who}>
            <Text kind="heading" numberOfLines={1} style={styles.name}>
              {run.actor.name}
            </Text>
            <LineCounts of={run} />
          </View>
          <Text kind="small" tone="quiet">
            {facts.join(" · ")}
          </Text>
          {!open && Boolean(note) && (
            <Text kind="small" numberOfLines={3}>
              {note}
            </Text>
          )}
          {!open && (
            <Text kind="small" tone={note ? "quiet" : "text"} numberOfLines={1}>
              {run.nodes.map(({ title }) => title).join(" · ")}
            </Text>
          )}
        </View>
        <View style={styles.icon}>
          <Icon icon={open ? ChevronUp : ChevronDown} size={16} />
        </View>
      </Touchable>
      {open && <RunChanges {...props} />}
    </View>
  );
});

function weigh(change: Change): number {
  return 1 + change.versions.length;
}

function RunChanges({ run, onUndo }: Props): ReactNode {
  const { t } = useTranslation("feed");
  const { wiki } = useWiki();
  const online = useOnline();
  const query = usePagedRead(
    endpoints.listChanges,
    { wiki_id: wiki.id, run_id: run.id },
    { subscribed: useIsFocused() },
  );
  const changes = query.data?.pages.flatMap((page) => page.changes) ?? [];
  const drawn = useGradual(changes, weigh, ROWS_PER_STEP);
  return (
    <View style={styles.changes}>
      {onUndo && run.change_count > 1 && (
        <Button
          compact
          kind="outline"
          icon={Undo}
          label={t("undoRun", { count: run.change_count })}
          disabled={!online}
          onPress={() => onUndo({ run_id: run.id })}
          style={styles.undo}
        />
      )}
      {!query.data && <QueryState query={query} />}
      {drawn.map((change) => (
        <ChangeItem key={change.id} change={change} onUndo={onUndo} />
      ))}
      <MoreButton paging={query} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", gap: space.md, padding: space.md },
  icon: { height: 22, justifyContent: "center" },
  texts: { flex: 1, gap: 2 },
  who: { flexDirection: "row", alignItems: "center", gap: space.sm },
  name: { flexShrink: 1 },
  changes: {
    gap: space.sm,
    paddingLeft: { phone: space.md, wide: 42 },
    paddingRight: space.md,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
  undo: { alignSelf: "flex-start" },
});
