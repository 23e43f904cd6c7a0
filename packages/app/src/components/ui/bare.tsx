import type { JSXElementConstructor, ReactNode, Ref } from "react";
import {
  type ImageStyle,
  Pressable,
  type StyleProp,
  Text,
  type TextStyle,
  View,
  type ViewProps,
  type ViewStyle,
} from "react-native";

// A view, a text and a pressable with only the props that the app needs. On a phone they are React
// Native's own. The web twin draws them several times faster, as bare elements.

export interface BoxProps extends Pick<
  ViewProps,
  "role" | "testID" | "accessible" | "collapsable"
> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle & TextStyle & ImageStyle>;
  "aria-label"?: string;
  children?: ReactNode;
}

export interface PressEvent {
  nativeEvent: unknown;
  preventDefault: () => void;
}

export interface WordsProps extends Pick<BoxProps, "role" | "testID" | "style" | "children"> {
  ref?: ((view: unknown) => void) | undefined;
  "aria-level"?: number;
  "aria-hidden"?: boolean;
  selectable?: boolean;
  numberOfLines?: number;
  href?: string;
  hrefAttrs?: { target: string; rel: string };
  onPress?: (event?: PressEvent) => void;
}

export interface TargetProps extends Omit<BoxProps, "testID" | "accessible" | "collapsable"> {
  "aria-busy"?: boolean;
  "aria-checked"?: boolean;
  "aria-current"?: true | "page";
  "aria-expanded"?: boolean;
  href?: string;
  disabled?: boolean;
  /** Shown under a resting pointer. */
  tooltip?: string;
  /** On a phone. A browser shows a press through `_active` in `style`. */
  pressedStyle: BoxProps["style"];
  onPress: (event?: PressEvent) => void;
  onLongPress?: () => void;
}

export const Box: JSXElementConstructor<BoxProps> = View;
export const Words: JSXElementConstructor<WordsProps> = Text;

export function Target({ style, pressedStyle, ...rest }: TargetProps): ReactNode {
  return <Pressable {...rest} style={({ pressed }) => [style, pressed && pressedStyle]} />;
}
