import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { surface } from "./surface";

/** Catches a press beside a sheet or menu. Not a control, so it never takes the focus. */
export function Backdrop({ onPress, dim }: { onPress: () => void; dim?: boolean }): ReactNode {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onPress()}
      style={[surface.cover, dim && styles.dim]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({ dim: { backgroundColor: theme.colors.scrim } }));
