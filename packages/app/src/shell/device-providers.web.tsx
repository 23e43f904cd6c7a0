import type { PropsWithChildren, ReactNode } from "react";

/** A browser has its own gestures and keyboard handling, and is spared the libraries for them. */
export function DeviceProviders({ children }: PropsWithChildren): ReactNode {
  return children;
}
