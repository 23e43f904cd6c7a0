import type { PropsWithChildren, ReactNode } from "react";
import { Platform, ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { space } from "@/styles/theme";
import { Column } from "./column";

/** Lets rows' rounded fills reach into the gutters, so that their text lines up with the column. */
export function Bleed({ fill, children }: PropsWithChildren<{ fill?: boolean }>): ReactNode {
  return <View style={[styles.bleed, fill && styles.fill]}>{children}</View>;
}

/** The body of a screen that is a short or paged list of rows. */
export function RowList({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // In a browser, this would take the focus from a field whose arrow keys scroll the list.
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      contentContainerStyle={styles.grow}
    >
      <Column style={styles.column}>
        <View style={[styles.bleed, styles.grow]}>{children}</View>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create((_, runtime) => ({
  bleed: { marginHorizontal: -space.md },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { flexGrow: 1, paddingTop: space.sm, paddingBottom: space.xl + runtime.insets.bottom },
}));
