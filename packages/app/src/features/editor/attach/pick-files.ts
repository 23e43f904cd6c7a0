import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import {
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";

export type FileSource = "camera" | "library" | "file";

export interface FileToAttach {
  name: string;
  size: number;
  /** On a phone, the address of the picker's copy. */
  content: string | Blob;
}

export const FILE_SOURCES: readonly FileSource[] = ["camera", "library", "file"];

const PHOTOS: ImagePickerOptions = {
  mediaTypes: "images",
  // Otherwise an iPhone gives HEIC, which neither the server nor most browsers can draw.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};
const CAMERA_QUALITY = 0.8;

function picked(uri: string, name: string | null | undefined): FileToAttach {
  const file = new File(uri);
  return { name: name || `photo${file.extension}`, size: file.size, content: uri };
}

/** None where the person cancels. The library and the files need no permission. */
export async function pickFiles(source: FileSource): Promise<FileToAttach[] | "denied"> {
  if (source === "file") {
    const { assets } = await getDocumentAsync({ multiple: true });
    return (assets ?? []).map(({ uri, name }) => picked(uri, name));
  }
  if (source === "library") {
    const { assets } = await launchImageLibraryAsync({ ...PHOTOS, allowsMultipleSelection: true });
    return (assets ?? []).map(({ uri, fileName }) => picked(uri, fileName));
  }
  if (!(await requestCameraPermissionsAsync()).granted) return "denied";
  const { assets } = await launchCameraAsync({ ...PHOTOS, quality: CAMERA_QUALITY });
  // Android names a new photo with a random id.
  return (assets ?? []).map(({ uri }) => picked(uri, null));
}

/** Removes the picker's copy, which still holds where a photo was taken. */
export function releasePicked({ content }: FileToAttach): void {
  if (typeof content !== "string" || !content.startsWith(Paths.cache.uri)) return;
  const file = new File(content);
  if (file.exists) file.delete();
}
