import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Change, ChangedNode } from "@aiwiki/protocol/history";
import { useIsFocused } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Undo from "lucide-react-native/icons/undo-2";
import { memo, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Gradual } from "@/components/ui/gradual";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { MoreButton } from "@/components/ui/more-button";
import { QueryState } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { linkProps } from "@/components/ui/text-link";
import { Touchable } from "@/components/ui/touchable";
import { useWiki } from "@/data/current-wiki";
import { useOnline } from "@/data/online";
import { usePagedRead } from "@/data/queries";
import { LineCounts } from "@/features/history/diff/line-counts";
import { DEED_ICONS, deedOf, stepText, undoneText } from "@/features/history/ops";
import { exactTime } from "@/i18n/time";
import { links } from "@/navigation/links";
import { size, space } from "@/styles/theme";
import type { UndoTarget } from "./undo-sheet";

/** Enough to tell what a large change is about, without pushing the next one off the screen. */
const FIRST_SHOWN = 3;

interface Props {
  change: Change;
  onUndo: ((target: UndoTarget) => void) | undefined;
}

/** One call: its note, and the versions that it made. */
export const ChangeItem = memo(function ChangeItem({ change, onUndo }: Props): ReactNode {
  const { t, i18n } = useTranslation("feed");
  const online = useOnline();
  const [whole, setWhole] = useState(false);
  const erasure = change.erased !== null && t("erasedNote", { count: change.erased });
  const note = change.is_undo ? t("undoNote") : erasure || change.note;
  const cut = change.version_count > FIRST_SHOWN + 1;
  return (
    <View testID="change" style={styles.change}>
      <View style={styles.head}>
        <View style={styles.texts}>
          {Boolean(note) && (
            <Text kind="label" selectable>
              {note}
            </Text>
          )}
          <Text kind="caption" tone="quiet">
            {exactTime(change.created_at, i18n.language)}
          </Text>
        </View>
        {change.version_count > 1 && <LineCounts of={change} />}
        {onUndo && change.erased === null && (
          <IconButton
            icon={Undo}
            label={t("undoChange")}
            disabled={!online}
            onPress={() => onUndo({ change_ids: [change.id] })}
          />
        )}
      </View>
      {whole ? (
        <AllSteps change={change} />
      ) : (
        <Steps
          change={change}
          steps={cut ? change.versions.slice(0, FIRST_SHOWN) : change.versions}
        />
      )}
      {cut && !whole && (
        <Button
          compact
          kind="ghost"
          label={t("moreVersions", { count: change.version_count - FIRST_SHOWN })}
          onPress={() => setWhole(true)}
        />
      )}
    </View>
  );
});

function AllSteps({ change }: Pick<Props, "change">): ReactNode {
  const { wiki } = useWiki();
  const query = usePagedRead(
    endpoints.listChangeVersions,
    { wiki_id: wiki.id, change_id: change.id },
    { subscribed: useIsFocused() },
  );
  return (
    <>
      <Steps
        change={change}
        steps={query.data?.pages.flatMap((page) => page.versions) ?? change.versions}
      />
      {query.data ? <MoreButton paging={query} /> : <QueryState query={query} />}
    </>
  );
}

function Steps({ change, steps }: { change: Change; steps: readonly ChangedNode[] }): ReactNode {
  return (
    <Gradual step={20}>
      {steps.map((step) => (
        <StepRow key={`${step.node_id} ${step.version}`} step={step} change={change} />
      ))}
    </Gradual>
  );
}

const StepRow = memo(function StepRow({
  step,
  change,
}: {
  step: ChangedNode;
  change: Change;
}): ReactNode {
  const { node_id, title, deleted, version } = step;
  const deed = deedOf(step, change);
  const { t, i18n } = useTranslation("feed");
  const { wiki } = useWiki();
  return (
    <Touchable {...linkProps(links.version(wiki.id, node_id, version))} style={styles.step}>
      <Icon icon={DEED_ICONS[deed]} size={16} />
      <View style={styles.stepTexts}>
        <Text kind="small" numberOfLines={1} style={[styles.title, deleted && styles.struck]}>
          {title}
        </Text>
        <Text kind="caption" tone="quiet">
          {[
            t(`done.${deed}`),
            stepText(version),
            step.undone_by && undoneText(step.undone_by, i18n.language),
          ]
            .filter(Boolean)
            .join(" · ")}
        </Text>
      </View>
      <LineCounts of={step} />
      <Icon icon={ChevronRight} size={16} />
    </Touchable>
  );
});

const styles = StyleSheet.create((theme) => ({
  change: {
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: size.radius,
    backgroundColor: theme.colors.card,
    overflow: "hidden",
  },
  head: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.md,
    paddingRight: { phone: 0, wide: 6 },
    borderBottomWidth: 1,
    borderColor: theme.colors.border,
  },
  texts: { flex: 1, gap: 2, paddingVertical: 10, paddingRight: space.sm },
  step: {
    minHeight: { phone: 48, wide: 36 },
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingLeft: space.md,
    paddingRight: 14,
    paddingVertical: space.xs,
    borderRadius: 0,
  },
  stepTexts: {
    flex: 1,
    flexDirection: { phone: "column", wide: "row" },
    alignItems: { phone: "stretch", wide: "center" },
    justifyContent: "space-between",
    columnGap: space.md,
  },
  title: { flexShrink: 1 },
  struck: { textDecorationLine: "line-through" },
}));
