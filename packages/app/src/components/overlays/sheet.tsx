import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { IconButton } from "@/components/ui/icon-button";
import { AboveKeyboard } from "@/components/ui/keyboard";
import { Text } from "@/components/ui/text";
import { space } from "@/styles/theme";
import { useWide } from "@/styles/use-wide";
import { Backdrop } from "./backdrop";
import { BottomPanel } from "./bottom-panel";
import { Overlay } from "./overlay";
import { surface } from "./surface";

interface Props {
  title: string;
  /** Called for the cross, the backdrop, Escape, Android's back and a drag down. */
  onClose: () => void;
  /** Buttons that stay in view under the content, the main one last. */
  footer?: ReactNode;
  /** Gives the content a tall fixed frame and no scrolling, for a list that brings its own. */
  tall?: boolean;
  children: ReactNode;
}

/** A bottom sheet on phones, a centred card on wide screens. It is open while it is rendered. */
export function Sheet({ title, onClose, footer, tall = false, children }: Props): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const content = (
    <>
      <View style={styles.header}>
        <Text kind="heading" role="heading" aria-level={2} numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <IconButton icon={X} label={t("close")} onPress={onClose} />
      </View>
      {tall ? (
        <View style={[styles.body, styles.fill]}>{children}</View>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.scroll}>
          <View style={styles.body}>{children}</View>
        </ScrollView>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
  return (
    <Overlay label={title} onClose={onClose}>
      <AboveKeyboard>
        <View style={[styles.stage, wide && styles.centred]}>
          <Backdrop onPress={onClose} dim />
          {wide ? (
            <View style={[surface.floating, styles.card, tall && styles.tallCard]}>{content}</View>
          ) : (
            <BottomPanel tall={tall} onClose={onClose}>
              {content}
            </BottomPanel>
          )}
        </View>
      </AboveKeyboard>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: "flex-end" },
  centred: { justifyContent: "center", alignItems: "center", padding: space.xl },
  card: { width: 520, maxHeight: "100%" },
  tallCard: { height: 640 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: { phone: space.lg, wide: space.xl },
    paddingRight: { phone: space.xs, wide: space.lg },
    paddingTop: { phone: space.xs, wide: space.lg },
  },
  title: { flex: 1, minWidth: 0 },
  fill: { flex: 1 },
  scroll: { flexGrow: 0, flexShrink: 1 },
  body: {
    gap: space.lg,
    paddingHorizontal: { phone: space.lg, wide: space.xl },
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: space.sm,
    paddingHorizontal: { phone: space.lg, wide: space.xl },
    paddingBottom: { phone: space.lg, wide: space.xl },
  },
});
