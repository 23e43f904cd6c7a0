let onHistoryStep: ((event: PopStateEvent) => void) | null = null;

/** Must run before the router starts: only an earlier listener can keep a step from it. */
export function watchBrowserHistory(): void {
  addEventListener("popstate", (event) => onHistoryStep?.(event));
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
    onHistoryStep = null;
    removeEventListener("beforeunload", askBeforeUnload);
  }

  addEventListener("beforeunload", askBeforeUnload);
  onHistoryStep = (event) => {
    if (location.href === href) return;
    event.stopImmediatePropagation();
    // A step can't be cancelled, so our entry goes back on top of the one that it led to.
    history.pushState(entry, "", href);
    ask(() => {
      release();
      history.back();
    });
  };
  return release;
}
