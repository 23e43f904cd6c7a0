import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { space } from "@/styles/theme";
import { Sideways } from "../sideways";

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
  const room = useWindowDimensions().width - 2 * space.xl;
  const drawn = <View style={{ width: width * EM, height: height * EM }}>{children}</View>;
  return (
    <View accessible role="img" aria-label={tex}>
      <View style={{ maxWidth: room, top: depth * EM }}>
        {width * EM > room ? <Sideways>{drawn}</Sideways> : drawn}
      </View>
    </View>
  );
}
