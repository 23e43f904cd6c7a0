import { openURL } from "expo-linking";

export function returnToClient(url: string): void {
  void openURL(url);
}
