import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Pressable, View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { size, space } from "../../styles/theme";
import { Icon } from "./icon";
import { Spinner } from "./spinner";
import { Text, type Tone } from "./text";

type Kind = "primary" | "secondary" | "outline" | "ghost" | "danger";

const tones: Record<Kind, Tone> = {
  primary: "onFill",
  secondary: "text",
  outline: "text",
  ghost: "quiet",
  danger: "onFill",
};

interface Props {
  label: string;
  onPress: () => void;
  kind?: Kind;
  icon?: LucideIcon;
  /** Shows a spinner in place of the label, and ignores presses. */
  pending?: boolean;
  disabled?: boolean;
  /** For headers and rows: drawn lower, with the same touch target. */
  compact?: boolean;
  /** For a label that needs its row to make sense, such as "Revoke". */
  "aria-label"?: string;
  style?: ViewProps["style"];
}

export function Button(props: Props): ReactNode {
  const { label, kind = "secondary", icon, pending = false, disabled = false, compact } = props;
  return (
    <Pressable
      role="button"
      aria-label={props["aria-label"] ?? label}
      aria-busy={pending}
      disabled={disabled || pending}
      onPress={() => props.onPress()}
      style={[styles.target, compact && styles.compactTarget, props.style]}
    >
      {({ pressed, hovered }) => (
        <View
          style={[
            styles.face,
            styles[kind],
            compact && styles.compactFace,
            hovered && styles.hovered,
            pressed && styles.pressed,
            disabled && styles.disabled,
          ]}
        >
          <View style={[styles.content, pending && styles.hidden]}>
            {icon && <Icon icon={icon} size={16} tone={tones[kind]} />}
            <Text kind="label" tone={tones[kind]} style={styles.label}>
              {label}
            </Text>
          </View>
          {pending && (
            <View style={styles.spinner}>
              <Spinner tone={tones[kind]} />
            </View>
          )}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: { borderRadius: size.radius, justifyContent: "center", maxWidth: "100%" },
  compactTarget: { minHeight: { phone: size.touch, wide: size.pointer } },
  face: {
    minHeight: size.touch,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: size.radius,
    alignItems: "center",
    justifyContent: "center",
  },
  compactFace: { minHeight: size.pointer, paddingHorizontal: space.md },
  primary: { backgroundColor: theme.colors.primary },
  secondary: { backgroundColor: theme.colors.selected },
  outline: { borderWidth: 1, borderColor: theme.colors.outline },
  ghost: { backgroundColor: "transparent" },
  danger: { backgroundColor: theme.colors.dangerFill },
  hovered: { filter: "brightness(0.94)" },
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.5 },
  content: { flexDirection: "row", alignItems: "center", gap: space.sm, maxWidth: "100%" },
  label: { flexShrink: 1, textAlign: "center" },
  hidden: { opacity: 0 },
  spinner: { position: "absolute" },
}));
