import type { ListedFile } from "@aiwiki/protocol/file-list";
import { formatBytes, isPicture } from "@aiwiki/protocol/files";
import Copy from "lucide-react-native/icons/copy";
import Eraser from "lucide-react-native/icons/eraser";
import FileIcon from "lucide-react-native/icons/file";
import { Fragment, memo, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Box } from "@/components/ui/bare";
import { copyText } from "@/components/ui/copy-text";
import { Icon } from "@/components/ui/icon";
import { MenuButton, useMenuGestures } from "@/components/ui/menu";
import { useRelativeTime } from "@/components/ui/relative-time";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { TextLink } from "@/components/ui/text-link";
import { useWiki } from "@/data/current-wiki";
import { useOnline } from "@/data/online";
import { widthWithin } from "@/features/attachments/picture-size";
import { StoredPicture } from "@/features/attachments/stored-picture";
import { useDownload } from "@/features/attachments/use-download";
import { links } from "@/navigation/links";
import { size, space } from "@/styles/theme";
import { EraseFileConfirmation } from "./erase-file-confirmation";

export const FileRow = memo(function FileRow({ file }: { file: ListedFile }): ReactNode {
  const { t, i18n } = useTranslation(["files", "common", "erase"]);
  const disabled = !useOnline();
  const when = useRelativeTime(file.created_at);
  const { pending, ...download } = useDownload(file);
  const [erasing, setErasing] = useState(false);
  const menu = {
    label: t("common:actionsFor", { name: file.name }),
    items: [
      { ...download, disabled },
      {
        label: t("copyMarkdown"),
        icon: Copy,
        onPress: () => void copyText(file.markdown),
      },
      { label: t("erase:erase"), icon: Eraser, disabled, onPress: () => setErasing(true) },
    ],
  };
  return (
    <Box ref={useMenuGestures(menu).ref} role="group" aria-label={file.name} style={styles.row}>
      <Box style={styles.thumbnail}>
        {isPicture(file) ? (
          <StoredPicture file={file} width={widthWithin(file, size.touch)} />
        ) : (
          <Icon icon={FileIcon} size={20} />
        )}
      </Box>
      <Box style={styles.texts}>
        <Text numberOfLines={2}>{file.name}</Text>
        <Text kind="small" tone="quiet">
          {[formatBytes(file.size, i18n.language), file.created_by.name, when].join(" · ")}
        </Text>
        <Uses file={file} />
      </Box>
      {pending && <Spinner />}
      <MenuButton menu={menu} />
      {erasing && <EraseFileConfirmation file={file} onClose={() => setErasing(false)} />}
    </Box>
  );
});

function Uses({ file: { used_in, use_count } }: { file: ListedFile }): ReactNode {
  const { t } = useTranslation("files");
  const { wiki } = useWiki();
  return (
    <Text kind="small" tone="quiet">
      {t(use_count === 0 ? "unused" : "usedIn")}
      {used_in.map(({ id, title }, index) => (
        <Fragment key={id}>
          {index === 0 ? " " : ", "}
          <TextLink href={links.page(wiki.id, id)}>{title}</TextLink>
        </Fragment>
      ))}
      {use_count > used_in.length && ` ${t("andMore", { count: use_count - used_in.length })}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    padding: space.md,
    paddingRight: { phone: 0, wide: space.md },
  },
  thumbnail: {
    width: size.touch,
    height: size.touch,
    alignItems: "center",
    justifyContent: "center",
  },
  texts: { flex: 1, gap: 2, marginLeft: space.md },
});
