import { FORMULA_EMS_THAT_FIT } from "@aiwiki/protocol/drawings/model";
import type { ReactNode } from "react";
import type { FormulaFrameProps } from "./formula-frame";

export function FormulaFrame(props: FormulaFrameProps): ReactNode {
  const { width, height, depth } = props;
  return (
    <span
      role="img"
      aria-label={props.tex}
      tabIndex={width > FORMULA_EMS_THAT_FIT ? 0 : undefined}
      className="formula"
      style={{ verticalAlign: `${-depth}em` }}
    >
      <span style={{ width: `${width}em`, height: `${height}em` }}>{props.children}</span>
    </span>
  );
}
