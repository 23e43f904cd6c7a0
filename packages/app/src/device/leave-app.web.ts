/** Stays in this tab, and leaves nothing behind Back that would only lead here again. */
export function leaveAppFor(url: string): void {
  location.replace(url);
}
