import { classOf } from "./style-class";

/** A style's first use has the browser restyle everything, which would otherwise hold up a page's first paint. */
export function prepareWhenIdle(sheet: object): void {
  // Safari has no such callback.
  globalThis.requestIdleCallback?.(() => {
    for (const style of Object.values(sheet)) if (typeof style === "object") classOf(style);
  });
}
