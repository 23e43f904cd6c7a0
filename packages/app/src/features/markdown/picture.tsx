import { fileIn, type FilesById, isPicture, type WikiFile } from "@aiwiki/protocol/files";
import type { Destination, Image } from "@aiwiki/protocol/presentation/model";
import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { Words } from "@/components/ui/bare";
import { FileDetails } from "@/features/attachments/file-details";
import { FileLink } from "@/features/attachments/file-link";
import type { PicturePress } from "@/features/attachments/picture-frame";
import { fitsInText, ownSize } from "@/features/attachments/picture-size";
import { StoredPicture } from "@/features/attachments/stored-picture";
import { useDownload } from "@/features/attachments/use-download";
import { useLinkProps } from "./links";
import { PictureStandIn } from "./picture-stand-in";
import { RemotePicture } from "./remote-picture";

/** False for what `Picture` draws as part of the text: an icon, or a file that is no picture. */
export function standsAlone({ fileId, width }: Image, files: FilesById | null): boolean {
  const file = fileIn(files, fileId);
  return !file || (isPicture(file) && !fitsInText(ownSize(file), width));
}

export function Picture({ image, link }: { image: Image; link?: PicturePress }): ReactNode {
  const { t } = useTranslation(["attachments", "common"]);
  const files = use(FileDetails);
  const { fileId, url, alt, width } = image;
  if (fileId === null) return <RemotePicture key={url} image={image} link={link} />;
  const file = fileIn(files, fileId);
  if (!file)
    return <PictureStandIn alt={alt} hint={t(files ? "gone" : "common:loading")} link={link} />;
  if (!isPicture(file)) return <FileLink id={fileId} text={alt} />;
  const picture = { file, alt, width };
  if (standsAlone(image, files)) return <StoredPicture {...picture} link={link} />;
  const icon = <StoredPicture {...picture} inText />;
  if (!link) return icon;
  return (
    <Words role={link.href === undefined ? "button" : "link"} {...link}>
      {icon}
    </Words>
  );
}

export function LinkedPicture({ image, to }: { image: Image; to: Destination }): ReactNode {
  const link = useLinkProps(to);
  const file = fileIn(use(FileDetails), to.kind === "file" ? to.id : null);
  // A link to the picture itself asks for what zooming gives.
  if (file && file.id !== image.fileId) return <DownloadPicture image={image} file={file} />;
  return <Picture image={image} link={link} />;
}

function DownloadPicture({ image, file }: { image: Image; file: WikiFile }): ReactNode {
  return <Picture image={image} link={{ onPress: useDownload(file).onPress }} />;
}
