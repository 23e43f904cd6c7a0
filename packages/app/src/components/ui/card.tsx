import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { size, space } from "@/styles/theme";
import { InCard } from "./row";
import { Text } from "./text";

interface Props {
  label?: string;
  /** A quiet note under the card. */
  footer?: string;
  /** The rows are a set of choices. */
  choices?: boolean;
  children: ReactNode;
}

/** Rows in one border under a quiet label, with a line between each two. */
export function Card({ label, footer, choices, children }: Props): ReactNode {
  const rows = Children.toArray(children).filter((child) => isValidElement(child));
  return (
    <View style={styles.group}>
      {label !== undefined && (
        <Text kind="label" tone="quiet" role="heading" aria-level={2}>
          {label}
        </Text>
      )}
      <View
        role={choices ? "radiogroup" : undefined}
        aria-label={choices ? label : undefined}
        style={styles.card}
      >
        <InCard value>
          {rows.map((row, index) => (
            <View key={row.key} style={index > 0 && styles.divided}>
              {row}
            </View>
          ))}
        </InCard>
      </View>
      {footer !== undefined && (
        <Text kind="small" tone="quiet">
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  group: { gap: space.sm },
  card: {
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: size.radius,
    backgroundColor: theme.colors.card,
    overflow: "hidden",
  },
  divided: { borderTopWidth: 1, borderColor: theme.colors.border },
}));
