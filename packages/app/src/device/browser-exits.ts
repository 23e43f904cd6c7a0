// Only a browser has a history and tabs of its own; the web twin does the work.

export function watchBrowserHistory(): void {}

export function holdTab(): () => void {
  return () => undefined;
}

export function holdBrowserExits(_ask: (leave: () => void) => void): () => void {
  return () => undefined;
}
