import { t } from "i18next";
import { copyText } from "@/components/ui/copy-text";
import { showToast } from "@/components/ui/toast-store";
import type { CurrentWiki } from "@/data/current-wiki";

export function publicAddress({ origin, slug }: CurrentWiki): string {
  return `${origin}/w/${slug}`;
}

export function copyPublicAddress(wiki: CurrentWiki): void {
  void copyText(publicAddress(wiki), t("linkCopied"));
}

/** Says who can read a wiki, as the server's reply to a save has it. */
export function announceSaved(wiki: CurrentWiki): void {
  if (wiki.visibility !== "public") return showToast({ text: t("wikis:savedPrivate") });
  showToast({
    text: t("wikis:savedPublic", { address: publicAddress(wiki) }),
    action: { label: t("copy"), onPress: () => copyPublicAddress(wiki) },
  });
}
