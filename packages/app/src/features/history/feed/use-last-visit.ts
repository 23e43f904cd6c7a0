import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useState } from "react";
import { currentAccount } from "@/data/session";

function keyOf(wikiId: string): string {
  const { server, user } = currentAccount();
  return `seen ${server} ${user.id} ${wikiId}`;
}

/**
 * The revision that the reader had reached on this device when the screen opened, or null until
 * that is known. It holds for the whole visit, while `shown` is stored for the next one.
 */
export function useLastVisit(wikiId: string, shown: number | undefined): number | null {
  const [key] = useState(() => keyOf(wikiId));
  const [seen, setSeen] = useState<number | null>(null);
  useEffect(() => {
    // Without storage, nothing is marked.
    AsyncStorage.getItem(key).then(
      (stored) => setSeen(Number(stored)),
      () => undefined,
    );
  }, [key]);
  useEffect(() => {
    if (seen === null || shown === undefined || shown <= seen) return;
    AsyncStorage.setItem(key, String(shown)).catch(() => undefined);
  }, [key, seen, shown]);
  return seen;
}
