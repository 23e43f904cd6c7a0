import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { relativeTime } from "../../i18n/time";

const TICK_MS = 20_000;

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}

/** "5 min ago", kept current and in the reader's language. */
export function useRelativeTime(at: string): string {
  const { i18n } = useTranslation();
  return useSyncExternalStore(subscribe, () => relativeTime(at, Date.now(), i18n.language));
}
