import { openSettings } from "expo-linking";
import Camera from "lucide-react-native/icons/camera";
import FileIcon from "lucide-react-native/icons/file";
import Images from "lucide-react-native/icons/images";
import Paperclip from "lucide-react-native/icons/paperclip";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { openMenu } from "@/components/ui/menu";
import { showToast } from "@/components/ui/toast-store";
import { reportError } from "@/device/crash-reports";
import { ToolButton } from "../tool-button";
import { FILE_SOURCES, type FileSource, type FileToAttach, pickFiles } from "./pick-files";

const ICONS = { camera: Camera, library: Images, file: FileIcon };

interface Props {
  disabled: boolean;
  onPick: (files: FileToAttach[]) => void;
}

export function AttachButton({ disabled, onPick }: Props): ReactNode {
  const { t } = useTranslation("attach");
  const anchor = useRef<View>(null);

  async function pick(source: FileSource): Promise<void> {
    const picked = await pickFiles(source).catch((error: unknown) => {
      reportError(error);
      showToast({ text: t("pickFailed"), failed: true });
      return [];
    });
    if (picked !== "denied") return onPick(picked);
    const action = { label: t("openSettings"), onPress: () => void openSettings() };
    return showToast({ text: t("cameraDenied"), failed: true, action });
  }

  function open(): void {
    if (FILE_SOURCES.length === 1) return void pick("file");
    const items = FILE_SOURCES.map((source) => ({
      label: t(`sources.${source}`),
      icon: ICONS[source],
      onPress: () => void pick(source),
    }));
    openMenu({ menu: { label: t("attach"), items }, anchor: anchor.current, align: "end" });
  }

  return (
    <View ref={anchor} collapsable={false}>
      <ToolButton icon={Paperclip} label={t("attach")} disabled={disabled} onPress={open} />
    </View>
  );
}
