import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView } from "react-native";
import { StyleSheet } from "react-native-unistyles";

/** Scrolls what is wider than the page, by touch or by the arrow keys. */
export function Sideways({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, _web: { outlineOffset: -2 } },
  content: { flexGrow: 1 },
});
