import { Redirect, router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { type ReactNode, useCallback } from "react";
import { View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { KeyboardScroll } from "@/components/ui/keyboard";
import { Text } from "@/components/ui/text";
import { useSession } from "@/data/session";
import { setWindowTitle } from "@/device/window";
import { afterSignIn } from "@/navigation/links";
import { space } from "@/styles/theme";
import { APP_NAME, MARK } from "@aiwiki/protocol/mark";

interface Props {
  title: string;
  submit: { onPress: () => void; pending: boolean };
  /** The way to the other of Sign in and Create account. A sign-up link's code goes along. */
  other: { label: string; pathname: string };
  children: ReactNode;
}

/** What Sign in and Create account share. Once someone is signed in, it leads on into the app. */
export function EntranceFrame({ title, submit, other, children }: Props): ReactNode {
  const { theme } = useUnistyles();
  const params = useLocalSearchParams<{ next?: string; code?: string }>();
  const signedIn = useSession((state) => state.account !== null);
  useFocusEffect(useCallback(() => setWindowTitle(`${title} · ${APP_NAME}`), [title]));
  if (signedIn) return <Redirect href={afterSignIn(params.next)} />;
  return (
    <View role="main" style={styles.screen}>
      <KeyboardScroll>
        <View style={styles.column}>
          <View style={styles.brand}>
            <View aria-hidden style={styles.mark}>
              <Svg width={28} height={28} viewBox="0 0 24 24">
                <Path
                  d={MARK.path}
                  fill="none"
                  stroke={theme.colors.onFill}
                  strokeWidth={MARK.strokeWidth}
                  strokeLinecap="round"
                />
              </Svg>
            </View>
            <Text kind="heading">{APP_NAME}</Text>
          </View>
          <Text kind="title" role="heading">
            {title}
          </Text>
          <View style={styles.fields}>{children}</View>
          <View style={styles.buttons}>
            <Button kind="primary" label={title} {...submit} />
            <Button
              kind="ghost"
              label={other.label}
              onPress={() => router.replace({ pathname: other.pathname, params })}
            />
          </View>
        </View>
      </KeyboardScroll>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: { flex: 1, paddingTop: runtime.insets.top, backgroundColor: theme.colors.page },
  column: {
    width: "100%",
    maxWidth: 408,
    alignSelf: "center",
    gap: space.xl,
    paddingHorizontal: space.xl,
    paddingTop: space.huge,
    paddingBottom: space.xl + runtime.insets.bottom,
  },
  brand: { flexDirection: "row", alignItems: "center", gap: space.md },
  mark: { padding: space.xs, borderRadius: 9, backgroundColor: theme.colors.primary },
  fields: { gap: space.lg },
  buttons: { gap: space.sm },
}));
