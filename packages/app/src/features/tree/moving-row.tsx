import { type ReactNode, useLayoutEffect } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { size } from "@/styles/theme";
import { entrance, MOTION_MS } from "./row-motion";

export interface MovingRowProps {
  id: string;
  index: number;
  children: ReactNode;
}

/** Slides a row to its place after a node is opened or closed. */
export function MovingRow({ id, index, children }: MovingRowProps): ReactNode {
  const shift = useSharedValue(0);
  const opacity = useSharedValue(1);
  useLayoutEffect(() => {
    const from = entrance(id, index);
    if (!from) return;
    shift.set(from.rows * size.touch);
    opacity.set(from.opacity);
    shift.set(withTiming(0, { duration: MOTION_MS }));
    opacity.set(withTiming(1, { duration: MOTION_MS }));
  }, [id, index, shift, opacity]);
  const style = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateY: shift.get() }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
