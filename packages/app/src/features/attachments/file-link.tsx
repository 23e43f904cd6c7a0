import { fileIn, formatBytes, type WikiFile } from "@aiwiki/protocol/files";
import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Words } from "@/components/ui/bare";
import { linkStyles } from "@/components/ui/text-link";
import { FileDetails } from "./file-details";
import { useDownload } from "./use-download";

interface Props {
  id: string;
  /** What `children` say. The file's name is added unless they say just that. */
  text: string;
  children?: ReactNode;
}

/** A link to one of the wiki's files, within a run of text. */
export function FileLink({ id, text, children = text }: Props): ReactNode {
  const { t } = useTranslation("attachments");
  const files = use(FileDetails);
  const file = fileIn(files, id);
  if (file) {
    return (
      <LiveLink file={file} named={text === "" || text === file.name}>
        {text === "" ? file.name : children}
      </LiveLink>
    );
  }
  if (!files) return children;
  return (
    <Words style={styles.quiet}>
      <Words style={styles.struck}>{children}</Words>
      <Words style={styles.note}> ({t("goneNote")})</Words>
    </Words>
  );
}

function LiveLink(props: { file: WikiFile; named: boolean; children: ReactNode }): ReactNode {
  const { file, named, children } = props;
  const { t, i18n } = useTranslation("attachments");
  const { pending, onPress } = useDownload(file);
  const size = formatBytes(file.size, i18n.language).replace(" ", "\u00A0");
  const facts = [!named && file.name, size, pending && t("downloading")].filter(Boolean);
  return (
    <>
      <Words role="button" onPress={onPress} style={linkStyles.link}>
        {children}
      </Words>
      <Words style={[styles.quiet, styles.note]}> ({facts.join(" · ")})</Words>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  quiet: { color: theme.colors.quiet },
  struck: { textDecorationLine: "line-through" },
  note: { fontSize: 14 },
}));
