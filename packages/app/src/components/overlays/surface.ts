import { StyleSheet } from "react-native-unistyles";

export const surface = StyleSheet.create((theme) => ({
  /** Whatever lies above a screen: menus, toasts and sheets. */
  floating: {
    borderRadius: 12,
    borderWidth: 1,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.card,
    boxShadow: "0 8px 24px rgba(0, 0, 0, 0.16)",
  },
  cover: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 },
}));
