import i18next from "i18next";
import { useSyncExternalStore } from "react";
import { relativeTime } from "@/i18n/time";

const TICK_MS = 20_000;

function subscribe(onChange: () => void): () => void {
  const timer = setInterval(onChange, TICK_MS);
  i18next.on("languageChanged", onChange);
  return () => {
    clearInterval(timer);
    i18next.off("languageChanged", onChange);
  };
}

/** "5 min ago", kept current and in the reader's language. */
export function useRelativeTime(at: string): string {
  return useSyncExternalStore(subscribe, () => relativeTime(at, Date.now(), i18next.language));
}
