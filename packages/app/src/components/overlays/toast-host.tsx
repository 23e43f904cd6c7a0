import CircleAlert from "lucide-react-native/icons/circle-alert";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useEffect, useId } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { create } from "zustand";
import { useBannerHeight } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { dismissToast, type Toast, useShownToast } from "@/components/ui/toast-store";
import { space } from "@/styles/theme";
import { surface } from "./surface";

const NOTICE_MS = 4000;
const ACTION_MS = 15_000;

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/** A modal covers everything outside it, so each has a host, and only the topmost one draws. */
export function ToastHost(): ReactNode {
  const id = useId();
  const topmost = useHosts(({ ids }) => ids.at(-1) === id);
  const toast = useShownToast((state) => state.toast);
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return topmost && toast && <ToastCard toast={toast} />;
}

function ToastCard({ toast }: { toast: Toast }): ReactNode {
  const { t } = useTranslation();
  const { text, failed, action } = toast;
  const bannerHeight = useBannerHeight();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(dismissToast, toast.action || toast.failed ? ACTION_MS : NOTICE_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <View pointerEvents="box-none" style={[styles.host, { marginTop: bannerHeight }]}>
      <View role={failed ? "alert" : "status"} style={[surface.floating, styles.toast]}>
        {failed && <Icon icon={CircleAlert} tone="danger" />}
        <Text kind="small" style={styles.text}>
          {text}
        </Text>
        {action && (
          <Button
            compact
            label={action.label}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
        <IconButton icon={X} label={t("dismiss")} onPress={dismissToast} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((_, runtime) => ({
  // Under the header and its banner: the keyboard and a sheet's buttons both take the bottom.
  host: {
    position: "absolute",
    top: runtime.insets.top + 64,
    left: space.lg,
    right: space.lg,
    alignItems: "center",
  },
  toast: {
    maxWidth: { phone: "100%", wide: 520 },
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.xs,
  },
  text: { flexShrink: 1, paddingVertical: space.sm },
}));
