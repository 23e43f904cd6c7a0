import CircleAlert from "lucide-react-native/icons/circle-alert";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useBannerHeight } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { dismissToast, type Toast } from "@/components/ui/toast-store";
import { space } from "@/styles/theme";
import { surface } from "./surface";

export function ToastCard({ toast }: { toast: Toast }): ReactNode {
  const { t } = useTranslation();
  const { text, failed, action } = toast;
  const bannerHeight = useBannerHeight();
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
