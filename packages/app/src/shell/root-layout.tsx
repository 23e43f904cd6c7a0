import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { MenuHost } from "@/components/overlays/menu-host";
import { OverlayHost } from "@/components/overlays/overlay-host";
import { closeMenu } from "@/components/ui/menu";
import { dismissToast } from "@/components/ui/toast-store";
import { useChecks } from "@/data/live/use-checks";
import { queryClient } from "@/data/query-client";
import { followOtherTabs, restoreSession, useSession } from "@/data/session";
import { SecondTapCover } from "@/device/second-tap";
import { restoreLanguage, startTranslating } from "@/i18n/language";
import { useFontsReady } from "@/styles/fonts";
import { DeviceProviders } from "./device-providers";
import { namespaces } from "./namespaces";
import { ScreenStack } from "./screen-stack";

startTranslating(namespaces);

// A toast or a menu stands outside the screens, and could show or act on the last person's pages.
useSession.subscribe((now, before) => {
  if (now.account === before.account) return;
  dismissToast();
  closeMenu();
});

export function RootLayout(): ReactNode {
  const fontsReady = useFontsReady();
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    // What can't be read counts as not stored: the app then opens on Sign in.
    void Promise.allSettled([restoreSession(), restoreLanguage()]).then(() => setRestored(true));
    return followOtherTabs();
  }, []);
  useChecks(useSession((state) => state.account));
  return (
    <DeviceProviders>
      <QueryClientProvider client={queryClient}>
        <View style={styles.app}>
          <StatusBar />
          {fontsReady && restored && <ScreenStack />}
          <MenuHost />
          <OverlayHost />
          <SecondTapCover />
        </View>
      </QueryClientProvider>
    </DeviceProviders>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  app: {
    flex: 1,
    paddingLeft: runtime.insets.left,
    paddingRight: runtime.insets.right,
    backgroundColor: theme.colors.page,
  },
}));
