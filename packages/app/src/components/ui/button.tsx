import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { size, space } from "@/styles/theme";
import { Box, type BoxProps, Target } from "./bare";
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
  style?: BoxProps["style"];
}

export function Button(props: Props): ReactNode {
  const { label, kind = "secondary", icon, pending = false, disabled = false, compact } = props;
  return (
    <Target
      role="button"
      aria-label={props["aria-label"] ?? label}
      aria-busy={pending}
      // A browser takes the focus from a disabled button, so a pending one only ignores presses.
      disabled={disabled}
      onPress={() => {
        if (!pending) props.onPress();
      }}
      style={[
        styles.target,
        compact && styles.compactTarget,
        !disabled && !pending && styles.enabled,
        props.style,
      ]}
      pressedStyle={styles.pressed}
    >
      <Box
        style={[
          styles.face,
          styles[kind],
          compact && styles.compactFace,
          disabled && styles.disabled,
        ]}
      >
        <Box style={[styles.content, pending && styles.hidden]}>
          {icon && <Icon icon={icon} size={16} tone={tones[kind]} />}
          <Text kind="label" tone={tones[kind]} style={styles.label}>
            {label}
          </Text>
        </Box>
        {pending && (
          <Box style={styles.spinner}>
            <Spinner tone={tones[kind]} />
          </Box>
        )}
      </Box>
    </Target>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: { borderRadius: size.radius, justifyContent: "center", maxWidth: "100%" },
  compactTarget: { minHeight: { phone: size.touch, wide: size.pointer } },
  face: {
    position: "relative",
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
  enabled: { _web: { _hover: { filter: "brightness(0.94)" }, _active: { opacity: 0.75 } } },
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.5 },
  content: { flexDirection: "row", alignItems: "center", gap: space.sm, maxWidth: "100%" },
  label: { flexShrink: 1, textAlign: "center" },
  hidden: { opacity: 0 },
  spinner: { position: "absolute" },
}));
