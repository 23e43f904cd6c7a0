import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import type { Size } from "@/components/overlays/zoom-geometry";
import type { WordsProps } from "@/components/ui/bare";
import { grounds } from "./grounds";

/** What a press on a picture does: a link's props, or only `onPress`. */
export type PicturePress = Pick<WordsProps, "href" | "hrefAttrs" | "onPress">;

export interface PictureFrameProps {
  size: Size;
  /** Without one, its text names it. */
  label: string | undefined;
  loaded: boolean;
  /** None for a picture within text, which leaves presses to a link around it. */
  press: PicturePress | undefined;
  children: ReactNode;
}

const PRESSED = { opacity: 0.75 };

/** Holds a picture's space from the first moment. */
export function PictureFrame({
  size,
  label,
  loaded,
  press,
  children,
}: PictureFrameProps): ReactNode {
  const ground = loaded ? grounds.paper : grounds.waiting;
  if (!press) return <View style={[ground, size]}>{children}</View>;
  return (
    <Pressable
      role={press.href === undefined ? "button" : "link"}
      aria-label={label}
      onPress={() => press.onPress?.()}
      style={({ pressed }) => [{ width: size.width, maxWidth: "100%" }, pressed && PRESSED]}
    >
      {/* On the outer view, the height would follow the width from before `maxWidth`. */}
      <View style={[ground, { width: "100%", aspectRatio: size.width / size.height }]}>
        {children}
      </View>
    </Pressable>
  );
}
