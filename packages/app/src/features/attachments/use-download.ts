import type { WikiFile } from "@aiwiki/protocol/files";
import type { LucideIcon } from "lucide-react-native";
import Download from "lucide-react-native/icons/download";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useAction } from "@/actions/use-action";
import { useWiki } from "@/data/current-wiki";
import { currentAccount, isCurrent } from "@/data/session";
import { offerFile } from "@/device/offer-file";

interface Downloading {
  label: string;
  icon: LucideIcon;
  pending: boolean;
  onPress: () => void;
}

/** A browser saves the file, and a phone offers it in the share sheet. */
export function useDownload({ id, name }: WikiFile): Downloading {
  const { t } = useTranslation("attachments");
  const input = { wiki_id: useWiki().wiki.id, file_id: id };
  const { run, pending } = useAction(
    async () => {
      const account = currentAccount();
      const content = await account.client.download(input);
      if (isCurrent(account)) await offerFile({ name, ...content });
    },
    { refresh: false },
  );
  const saves = Platform.OS === "web";
  return {
    label: t(saves ? "download" : "share"),
    icon: saves ? Download : Share,
    pending,
    onPress: () => run(),
  };
}
