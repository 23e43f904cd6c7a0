import { Platform } from "react-native";

/** iOS reports a dismissal, but there is none while another overlay keeps the modal open. */
const LONGEST_WAIT_MS = Platform.OS === "ios" ? 300 : 0;

const waiting: (() => void)[] = [];

/**
 * Runs a step once the overlay that was just closed has gone. Until then a browser has not given
 * the focus back, and iOS can present nothing else, such as its share sheet.
 */
export function afterDismissal(step: () => void): void {
  waiting.push(step);
  setTimeout(noteDismissal, LONGEST_WAIT_MS);
}

export function noteDismissal(): void {
  for (const step of waiting.splice(0)) step();
}
