// A phone has no Ctrl or Cmd; the web twin does the work.

export function onShortcut(_letter: string, _handler: () => void): (() => void) | undefined {
  return undefined;
}
