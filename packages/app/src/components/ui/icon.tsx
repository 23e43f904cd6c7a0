import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { useUnistyles } from "react-native-unistyles";
import type { Tone } from "./text";

interface Props {
  /** Import each one singly, as `lucide-react-native/icons/link`: the barrel adds megabytes. */
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
}

export function Icon({ icon: Glyph, size = 18, tone = "quiet" }: Props): ReactNode {
  const { theme } = useUnistyles();
  return <Glyph aria-hidden size={size} color={theme.colors[tone]} strokeWidth={1.75} />;
}
