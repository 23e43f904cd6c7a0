import type { JSXElementConstructor, ReactNode } from "react";
import {
  type ImageStyle,
  type StyleProp,
  Text,
  type TextStyle,
  View,
  type ViewProps,
  type ViewStyle,
} from "react-native";

// A view and a text for what is drawn by the hundred: markdown and the tree's rows. On a phone they
// are React Native's own. The web twin draws them several times faster, as bare elements.

export interface BoxProps extends Pick<ViewProps, "role" | "accessible" | "collapsable"> {
  style?: StyleProp<ViewStyle & TextStyle & ImageStyle>;
  "aria-label"?: string;
  children?: ReactNode;
}

export interface PressEvent {
  nativeEvent: unknown;
  preventDefault: () => void;
}

export interface WordsProps extends Pick<BoxProps, "role" | "style" | "children"> {
  "aria-level"?: number;
  "aria-hidden"?: boolean;
  testID?: string;
  selectable?: boolean;
  numberOfLines?: 1;
  href?: string;
  hrefAttrs?: { target: string; rel: string };
  onPress?: (event?: PressEvent) => void;
}

export const Box: JSXElementConstructor<BoxProps> = View;
export const Words: JSXElementConstructor<WordsProps> = Text;
