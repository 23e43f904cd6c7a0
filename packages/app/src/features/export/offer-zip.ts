import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Offers the zip through the share sheet, which takes only local files. */
export async function offerZip(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  // The file stays for the system to clear: on Android the chosen app reads it after this returns.
  await shareAsync(file.uri, { mimeType: "application/zip", UTI: "public.zip-archive" });
}
