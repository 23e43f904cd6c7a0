import { t } from "i18next";
import { Platform, Share } from "react-native";
import { copyText } from "@/components/ui/copy-text";

/** Offers a link through the share sheet, or copies it where there is none, as over plain HTTP. */
export async function shareLink(url: string, title: string): Promise<void> {
  if (Platform.OS === "web" && !("share" in navigator)) return copyText(url, t("linkCopied"));
  try {
    // Android shares only `message`.
    await Share.share(Platform.OS === "android" ? { title, message: url } : { title, url });
  } catch (error) {
    const cancelled = error instanceof Error && error.name === "AbortError";
    if (!cancelled) await copyText(url, t("linkCopied"));
  }
}
