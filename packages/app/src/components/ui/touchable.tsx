import type { ReactNode, Ref } from "react";
import { Platform, Pressable, type PressableProps, type View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { size } from "../../styles/theme";

interface Props extends Omit<PressableProps, "style"> {
  ref?: Ref<View>;
  style?: ViewProps["style"];
  selected?: boolean;
}

/** A browser shows a press through `_active`: a change of style there restyles the whole document. */
export function showsPress(pressed: boolean): boolean {
  return pressed && Platform.OS !== "web";
}

/** A rounded target that fills when hovered, pressed or selected. A button unless told otherwise. */
export function Touchable({ style, selected, role = "button", ...rest }: Props): ReactNode {
  return (
    <Pressable
      {...rest}
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        (showsPress(pressed) || selected) && styles.filled,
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
