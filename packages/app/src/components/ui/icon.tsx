import { palette } from "@aiwiki/protocol/palette";
import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import type { Tone } from "./text";

export interface IconProps {
  /** Import each one singly, as `lucide-react-native/icons/link`: the barrel adds megabytes. */
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 18,
  tone = "quiet",
}: IconProps): ReactNode {
  const colors = useColorScheme() === "dark" ? palette.dark : palette.light;
  return <Glyph aria-hidden size={size} color={colors[tone]} strokeWidth={1.75} />;
});
