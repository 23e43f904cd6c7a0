import { fileIn, isPicture } from "@aiwiki/protocol/files";
import { possibleAttachments } from "@aiwiki/protocol/markdown/attachments";
import type { Hunk } from "@aiwiki/protocol/review";
import { type ReactNode, use } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Box } from "@/components/ui/bare";
import { Text } from "@/components/ui/text";
import { FileDetails, WithFiles } from "@/features/attachments/file-details";
import { FileLink } from "@/features/attachments/file-link";
import { widthWithin } from "@/features/attachments/picture-size";
import { StoredPicture } from "@/features/attachments/stored-picture";
import { space } from "@/styles/theme";

const LONGEST_SIDE = 240;

/** The files that a hunk brings in, of which its lines show only the ids. */
export function AddedFiles({ hunk: { before, after } }: { hunk: Hunk }): ReactNode {
  const known = new Set(possibleAttachments(before));
  const ids = [...new Set(possibleAttachments(after))].filter((id) => !known.has(id));
  return (
    ids.length > 0 && (
      <WithFiles ids={ids}>
        <Box style={styles.files}>
          {ids.map((id) => (
            <AddedFile key={id} id={id} />
          ))}
        </Box>
      </WithFiles>
    )
  );
}

function AddedFile({ id }: { id: string }): ReactNode {
  const files = use(FileDetails);
  const file = fileIn(files, id);
  if (file && isPicture(file))
    return <StoredPicture file={file} width={widthWithin(file, LONGEST_SIDE)} />;
  return (
    files && (
      <Text kind="small" style={styles.name}>
        <FileLink id={id} text={file ? "" : id} />
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  files: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.sm,
    paddingTop: space.sm,
    paddingHorizontal: space.md,
  },
  name: { maxWidth: "100%" },
});
