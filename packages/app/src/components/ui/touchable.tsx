import type { ReactNode, Ref } from "react";
import { Pressable, type PressableProps, type View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { size } from "../../styles/theme";

interface Props extends Omit<PressableProps, "style"> {
  ref?: Ref<View>;
  style?: ViewProps["style"];
  selected?: boolean;
}

/** A rounded target that fills when hovered, pressed or selected. A button unless told otherwise. */
export function Touchable({ style, selected, role = "button", ...rest }: Props): ReactNode {
  return (
    <Pressable
      {...rest}
      role={role}
      style={({ pressed, hovered }) => [
        styles.target,
        style,
        (pressed || hovered || selected) && !rest.disabled && styles.filled,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  target: { borderRadius: size.radius, _web: { outlineOffset: -2 } },
  filled: { backgroundColor: theme.colors.selected },
  disabled: { opacity: 0.5 },
}));
