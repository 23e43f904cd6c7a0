// A phone has no Ctrl or Cmd; the web twin does the work.

export function hasUsedShortcut(): boolean {
  return false;
}

export function onShortcut(_letter: string, _handler: () => void): (() => void) | undefined {
  return undefined;
}
