import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

// A browser makes room for its keyboard by itself.

export function KeyboardScroll({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView tabIndex={0} style={styles.scroll} contentContainerStyle={styles.grow}>
      {children}
    </ScrollView>
  );
}

export function AboveKeyboard({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.fill}>{children}</View>;
}

const styles = StyleSheet.create({
  scroll: { _web: { outlineOffset: -2 } },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
});
