/** A sheet can be open over a form. The latest hold is the one that asks. */
const holds = new Set<(event: PopStateEvent) => void>();

/** Must run before the router starts: only an earlier listener can keep a step from it. */
export function watchBrowserHistory(): void {
  addEventListener("popstate", (event) => [...holds].at(-1)?.(event));
}

/** Until the returned function is called, the browser asks before it closes or reloads the tab. */
export function holdTab(): () => void {
  const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
  addEventListener("beforeunload", ask);
  return () => removeEventListener("beforeunload", ask);
}

/**
 * Until the returned function is called, the browser asks before it closes or reloads the tab, and
 * its Back and Forward lead to `ask`. The router never learns of those, so it can't hold them.
 */
export function holdBrowserExits(ask: (leave: () => void) => void): () => void {
  const { href } = location;
  const entry: unknown = history.state;
  const releaseTab = holdTab();

  function release(): void {
    holds.delete(onHistoryStep);
    releaseTab();
  }

  function onHistoryStep(event: PopStateEvent): void {
    if (location.href === href) return;
    event.stopImmediatePropagation();
    // A step can't be cancelled, so our entry goes back on top of the one that it led to.
    history.pushState(entry, "", href);
    ask(() => {
      release();
      history.back();
    });
  }

  holds.add(onHistoryStep);
  return release;
}
