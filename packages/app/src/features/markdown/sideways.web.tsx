import type { PropsWithChildren, ReactNode } from "react";

export function Sideways({ children }: PropsWithChildren): ReactNode {
  return (
    <div tabIndex={0} className="sideways">
      {children}
    </div>
  );
}
