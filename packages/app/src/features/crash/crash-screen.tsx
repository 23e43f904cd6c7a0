import { type ErrorBoundaryProps, router } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { reportError } from "@/device/crash-reports";
import { links } from "@/navigation/links";
import { space } from "@/styles/theme";

/** Takes the place of a screen that threw while it was drawn. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation(["crash", "common", "screens"]);
  useEffect(() => reportError(error), [error]);
  function leave(): void {
    router.replace(links.wikis());
    // Only once the router has left the screen that failed.
    setTimeout(() => void retry());
  }
  return (
    <View role="alert" style={styles.screen}>
      <Text kind="heading" role="heading">
        {t("title")}
      </Text>
      <Text kind="small" tone="quiet" style={styles.message}>
        {t("message")}
      </Text>
      <Button kind="primary" label={t("common:retry")} onPress={() => void retry()} />
      <Button kind="ghost" label={t("screens:allWikis")} onPress={leave} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.md,
    padding: space.xl,
    backgroundColor: theme.colors.page,
  },
  message: { textAlign: "center" },
}));
