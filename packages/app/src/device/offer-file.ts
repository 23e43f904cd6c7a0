import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface OfferedFile {
  name: string;
  type: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** A file system takes 255 bytes, and a character up to four. */
const NAME_CHARACTERS = 63;

function folder(): Directory {
  return new Directory(Paths.cache, "offered");
}

/** Offers a file through the share sheet, which takes only local files. */
export async function offerFile({ name, type, bytes }: OfferedFile): Promise<void> {
  // On Android the chosen app reads the file after the sheet has closed, so it stays until the next.
  await clearOfferedFiles();
  const characters = [...name.replace(/[\p{Cc}"%*/:<>?[\\\]^`{|}]/gu, "_")];
  const file = new File(folder(), characters.slice(-NAME_CHARACTERS).join(""));
  file.create({ intermediates: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: type });
}

export async function clearOfferedFiles(): Promise<void> {
  if (folder().exists) folder().delete();
}
