import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import type { Size } from "@/components/overlays/zoom-geometry";

export interface DiagramFrameProps extends Size {
  onPress: () => void;
  children: ReactNode;
}

/** Narrows a diagram to fit. It is no button, so that a screen reader can read the labels within. */
export function DiagramFrame({ width, height, onPress, children }: DiagramFrameProps): ReactNode {
  return (
    <Pressable accessible={false} onPress={onPress} style={{ width, maxWidth: "100%" }}>
      <View style={{ width: "100%", aspectRatio: width / height }}>{children}</View>
    </Pressable>
  );
}
