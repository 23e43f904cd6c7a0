import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useUnistyles } from "react-native-unistyles";
import { useWide } from "../styles/use-wide";

/** A stack whose screens draw their own headers. */
export function ScreenStack(): ReactNode {
  const { theme } = useUnistyles();
  const wide = useWide();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: wide ? "none" : "default",
        contentStyle: { backgroundColor: theme.colors.page },
      }}
    />
  );
}
