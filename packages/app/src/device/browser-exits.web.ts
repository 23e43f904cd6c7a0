/** A sheet can be open over a form. The latest hold is the one that asks. */
const holds = new Set<(event: PopStateEvent) => void>();

/** Must run before the router starts: only an earlier listener can keep a step from it. */
export function watchBrowserHistory(): void {
  addEventListener("popstate", (event) => [...holds].at(-1)?.(event));
}

function askBeforeUnload(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

/**
 * Until the returned function is called, the browser asks before it closes or reloads the tab, and
 * its Back and Forward lead to `ask`. The router never learns of those, so it can't hold them.
 */
export function holdBrowserExits(ask: (leave: () => void) => void): () => void {
  const { href } = location;
  const entry: unknown = history.state;

  function release(): void {
    holds.delete(onHistoryStep);
    if (holds.size === 0) removeEventListener("beforeunload", askBeforeUnload);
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

  addEventListener("beforeunload", askBeforeUnload);
  holds.add(onHistoryStep);
  return release;
}
