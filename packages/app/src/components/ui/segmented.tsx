import { type ReactNode, use } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { size, space } from "@/styles/theme";
import { FormPending } from "./form-pending";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface Props<Value extends string> {
  label: string;
  /** Draws the label above, as a field of a form. */
  showLabel?: boolean;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>(props: Props<Value>): ReactNode {
  const pending = use(FormPending);
  return (
    <View style={styles.field}>
      {props.showLabel && (
        <Text kind="label" tone="quiet" aria-hidden>
          {props.label}
        </Text>
      )}
      <View role="radiogroup" aria-label={props.label} style={styles.track}>
        {props.options.map(({ value, label }) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === props.value}
            selected={value === props.value}
            onPress={() => !pending && props.onChange(value)}
            style={styles.segment}
          >
            <Text kind="label" tone={value === props.value ? "text" : "quiet"} style={styles.text}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: space.sm },
  track: {
    flexDirection: "row",
    gap: 2,
    padding: 2,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: size.radius + 3,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: { phone: size.touch, wide: size.pointer },
    justifyContent: "center",
    paddingHorizontal: space.md,
  },
  text: { textAlign: "center" },
}));
