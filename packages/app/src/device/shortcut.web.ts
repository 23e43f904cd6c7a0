let used = false;

/** Shows that there is a real keyboard, however narrow the window is. */
export function hasUsedShortcut(): boolean {
  return used;
}

/** Calls `handler` for Ctrl or Cmd with this letter, in place of the browser's own action. */
export function onShortcut(letter: string, handler: () => void): (() => void) | undefined {
  function listener(event: KeyboardEvent): void {
    if (!(event.ctrlKey || event.metaKey) || event.altKey || event.shiftKey) return;
    if (event.key.toLowerCase() !== letter) return;
    event.preventDefault();
    used = true;
    // A sheet keeps the keyboard to itself.
    if (!document.querySelector("[aria-modal=true]")) handler();
  }
  // Text fields stop key events from bubbling.
  document.addEventListener("keydown", listener, true);
  return () => document.removeEventListener("keydown", listener, true);
}
