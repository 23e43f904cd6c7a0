import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ActionBar } from "@/components/ui/action-bar";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { KeyboardScroll } from "@/components/ui/keyboard";
import { type Draft, type PageText, touches } from "@/features/drafts/draft";
import { DiffPanel } from "@/features/history/diff/diff-panel";
import { useComparison } from "@/features/history/diff/use-comparison";
import type { NodeText } from "@/features/node-actions/write-node";
import { space } from "@/styles/theme";

interface Props {
  current: NodeText;
  mine: Draft;
  cause: "conflict" | "putBack";
  pending: boolean;
  canSave: boolean;
  onKeepMine: () => void;
  onDiscard: () => void;
}

export function ConflictView({ current, mine, pending, ...props }: Props): ReactNode {
  const { t } = useTranslation("editor");
  return (
    <>
      <KeyboardScroll>
        <View style={styles.body}>
          <Banner icon={TriangleAlert} title={t(props.cause)} detail={t(`${props.cause}Detail`)} />
          {current.title !== mine.title.trim() && (
            <Part part="title" current={current} mine={mine} />
          )}
          <Part key={current.version} part="body_md" current={current} mine={mine} />
        </View>
      </KeyboardScroll>
      <ActionBar fullWidth>
        <Button label={t("discard")} disabled={pending} onPress={props.onDiscard} />
        <Button
          kind="primary"
          label={t("keepMine")}
          pending={pending}
          disabled={!props.canSave}
          onPress={props.onKeepMine}
        />
      </ActionBar>
    </>
  );
}

/** Both texts, each with what the other lacks marked: side by side, or stacked on a phone. */
function Part(props: Pick<Props, "current" | "mine"> & { part: keyof PageText }): ReactNode {
  const { t } = useTranslation("editor");
  const { part, current, mine } = props;
  const contested = touches(mine, part);
  const [before, after] = contested ? [current, mine] : [mine, current];
  const comparison = useComparison(before[part], after[part]);
  const label = t(part === "title" ? "currentTitle" : "currentText", { version: current.version });
  if (!contested) return <DiffPanel label={t("stays", { label })} comparison={comparison} />;
  return (
    <View style={styles.pair}>
      <View style={styles.side}>
        <DiffPanel label={label} comparison={comparison} without="added" />
      </View>
      <View style={styles.side}>
        <DiffPanel
          label={t(part === "title" ? "yourTitle" : "yourText")}
          comparison={comparison}
          without="removed"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.lg, padding: { phone: space.lg, wide: space.xl } },
  pair: { flexDirection: { phone: "column", wide: "row" }, gap: space.md },
  side: { flexGrow: 1, flexShrink: 1, flexBasis: { phone: "auto", wide: 0 } },
});
