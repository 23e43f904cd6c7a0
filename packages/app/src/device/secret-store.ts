import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

export function readSecret(key: string): Promise<string | null> {
  return getItemAsync(key);
}

/** Null removes it. */
export function writeSecret(key: string, value: string | null): Promise<void> {
  return value === null ? deleteItemAsync(key) : setItemAsync(key, value);
}
