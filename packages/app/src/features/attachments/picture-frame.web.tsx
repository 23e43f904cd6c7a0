import type { ReactNode } from "react";
import { classOf } from "@/components/ui/style-class";
import { grounds } from "./grounds";
import type { PictureFrameProps } from "./picture-frame";

export function PictureFrame({
  size,
  label,
  loaded,
  press,
  children,
}: PictureFrameProps): ReactNode {
  const frame = {
    className: `picture ${classOf(loaded ? grounds.paper : grounds.waiting)}`,
    // Inline, since each picture would otherwise add a class to the style sheet.
    style: { width: size.width, aspectRatio: size.width / size.height },
    children,
  };
  if (!press) return <span {...frame} />;
  const control = { ...frame, "aria-label": label, onClick: press.onPress };
  if (press.href === undefined) return <button type="button" {...control} />;
  return <a href={press.href} {...press.hrefAttrs} {...control} />;
}
