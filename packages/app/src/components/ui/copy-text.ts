import { t } from "i18next";
import { writeClipboard } from "@/device/clipboard";
import { showToast } from "./toast-store";

/** Copies, and says in a toast whether that worked. */
export async function copyText(text: string, done: string = t("copied")): Promise<void> {
  const copied = await writeClipboard(text).catch(() => false);
  showToast(copied ? { text: done } : { text: t("copyFailed"), failed: true });
}
