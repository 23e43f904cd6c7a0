import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { size } from "@/styles/theme";
import { Target, type TargetProps } from "./bare";

interface Props extends Omit<TargetProps, "pressedStyle"> {
  selected?: boolean;
}

/** A rounded target that fills when hovered, pressed or selected. A button unless told otherwise. */
export function Touchable({ style, selected, role = "button", ...rest }: Props): ReactNode {
  return (
    <Target
      {...rest}
      role={role}
      pressedStyle={styles.filled}
      style={[
        styles.target,
        style,
        selected && styles.filled,
        rest.disabled ? styles.disabled : styles.enabled,
      ]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  target: { borderRadius: size.radius, _web: { outlineOffset: -2 } },
  enabled: {
    _web: {
      _hover: { backgroundColor: theme.colors.selected },
      _active: { backgroundColor: theme.colors.selected },
    },
  },
  filled: { backgroundColor: theme.colors.selected },
  disabled: { opacity: 0.5 },
}));
