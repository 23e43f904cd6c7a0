import { setStringAsync } from "expo-clipboard";

export function writeClipboard(text: string): Promise<boolean> {
  return setStringAsync(text);
}
