import { memo, type ReactNode } from "react";
import type { IconProps } from "./icon";
import { classOf } from "./style-class";
import { toneStyles } from "./text";

/** Takes its colour from a class, and so follows the theme without drawing again. */
export const Icon = memo(function Icon(props: IconProps): ReactNode {
  const { icon: Glyph, size = 18, tone = "quiet" } = props;
  return <Glyph aria-hidden size={size} strokeWidth={1.75} className={classOf(toneStyles[tone])} />;
});
