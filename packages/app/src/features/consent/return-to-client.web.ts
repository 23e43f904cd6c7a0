/** Stays in this tab, which the client opened, and leaves no answered request behind Back. */
export function returnToClient(url: string): void {
  location.replace(url);
}
