import type { ReactNode } from "react";
import type { DiagramFrameProps } from "./diagram-frame";

/** A view would add a class for each size, and the browser would restyle everything. */
export function DiagramFrame({ width, height, onPress, children }: DiagramFrameProps): ReactNode {
  const style = { width, maxWidth: "100%", aspectRatio: width / height, cursor: "zoom-in" };
  return (
    <div role="presentation" className="box" style={style} onClick={onPress}>
      {children}
    </div>
  );
}
