import type { ReactNode } from "react";
import type { FormulaFrameProps } from "./formula-frame";

export function FormulaFrame({
  width,
  height,
  depth,
  tex,
  children,
}: FormulaFrameProps): ReactNode {
  return (
    <span
      role="img"
      aria-label={tex}
      className="formula"
      style={{ width: `${width}em`, height: `${height}em`, verticalAlign: `${-depth}em` }}
    >
      {children}
    </span>
  );
}
