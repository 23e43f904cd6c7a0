import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView } from "react-native";
import { StyleSheet } from "react-native-unistyles";

/** Scrolls what is wider than the page. */
export function Sideways({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal

      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  content: { flexGrow: 1 },
});
