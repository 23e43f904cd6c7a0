import { openURL } from "expo-linking";

export function leaveAppFor(url: string): void {
  void openURL(url);
}
