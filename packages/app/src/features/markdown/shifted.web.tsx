import type { ReactNode } from "react";
import type { ShiftedProps } from "./shifted";

export function Shifted({ to, children }: ShiftedProps): ReactNode {
  return to === "superscript" ? <sup>{children}</sup> : <sub>{children}</sub>;
}
