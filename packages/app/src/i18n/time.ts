import { t } from "i18next";

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** Worded from our own strings, since Hermes has no `Intl.RelativeTimeFormat`. */
export function relativeTime(at: string, now: number, language: string): string {
  const age = now - Date.parse(at);
  if (age < MINUTE) return t("time.now");
  if (age < HOUR) return t("time.minutes", { count: Math.floor(age / MINUTE) });
  if (age < DAY) return t("time.hours", { count: Math.floor(age / HOUR) });
  if (age < 7 * DAY) return t("time.days", { count: Math.floor(age / DAY) });
  return new Date(at).toLocaleDateString(language, { dateStyle: "medium" });
}

/** Rounded up, so that whoever waits this long is not refused again. */
export function waitText(seconds: number): string {
  return seconds < 60
    ? t("wait.seconds", { count: Math.max(1, Math.ceil(seconds)) })
    : t("wait.minutes", { count: Math.ceil(seconds / 60) });
}

export function exactTime(at: string, language: string): string {
  return new Date(at).toLocaleString(language, { dateStyle: "medium", timeStyle: "short" });
}
