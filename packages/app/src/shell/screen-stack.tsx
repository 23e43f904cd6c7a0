import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useUnistyles } from "react-native-unistyles";
import { CrashScreen } from "@/features/crash/crash-screen";
import { useWide } from "@/styles/use-wide";

/** A stack whose screens draw their own headers. One that fails to draw leaves the stack standing. */
export function ScreenStack(): ReactNode {
  const { theme } = useUnistyles();
  const wide = useWide();
  return (
    <Stack
      unstable_screenErrorBoundary={CrashScreen}
      screenOptions={{
        headerShown: false,
        animation: wide ? "none" : "default",
        contentStyle: { backgroundColor: theme.colors.page },
      }}
    />
  );
}
