import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";

const DOUBLE_TAP_MS = 400;

const useCovered = create(() => false);

/** For a button that gives way to another when pressed, which a double tap would press too. */
export function onFirstTap(onPress: () => void): () => void {
  return () => {
    useCovered.setState(true);
    onPress();
  };
}

/** Lies over the app for a moment after such a press, and takes the second tap. */
export function SecondTapCover(): ReactNode {
  const covered = useCovered();
  useEffect(() => {
    if (!covered) return undefined;
    const timer = setTimeout(() => useCovered.setState(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [covered]);
  return covered && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
