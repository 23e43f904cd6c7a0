import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { space } from "@/styles/theme";
import { Text } from "./text";

/** The quiet label over a group of rows, in line with their text. */
export function ListHeading({ text, action }: { text: string; action?: ReactNode }): ReactNode {
  return (
    <View style={styles.heading}>
      <Text kind="label" tone="quiet" role="heading" aria-level={2} style={styles.text}>
        {text}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", paddingTop: space.sm },
  text: { flex: 1, paddingHorizontal: space.md, paddingVertical: space.sm },
});
