import { t } from "i18next";
import { waitText } from "@/i18n/time";
import { failureCode, secondsToWait } from "./failure";

/** What went wrong, in the reader's language. The server's own message is English, so it isn't used. */
export function errorText(error: unknown): string {
  return t(failureCode(error), { ns: "errors", wait: waitText(secondsToWait(error)) });
}
