import type { ReactNode } from "react";
import { View } from "react-native";

/** Its measures are in ems of the text around it. */
export interface FormulaFrameProps {
  width: number;
  height: number;
  /** How far it reaches below the text's baseline. */
  depth: number;
  tex: string;
  children: ReactNode;
}

const EM = 16;

/** A view within text stands on the baseline, and is shifted from there. */
export function FormulaFrame({
  width,
  height,
  depth,
  tex,
  children,
}: FormulaFrameProps): ReactNode {
  return (
    <View accessible role="img" aria-label={tex}>
      <View style={{ width: width * EM, height: height * EM, top: depth * EM }}>{children}</View>
    </View>
  );
}
