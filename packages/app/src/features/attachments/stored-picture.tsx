import { PICTURE_WIDTHS, type WikiFile } from "@aiwiki/protocol/files";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Dimensions } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { surface } from "@/components/overlays/surface";
import { Box } from "@/components/ui/bare";
import { Bitmap } from "@/components/ui/bitmap";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useOnline } from "@/data/online";
import type { PictureSource } from "@/device/picture-storage";
import { size, space } from "@/styles/theme";
import { PictureFrame, type PicturePress } from "./picture-frame";
import { ownSize, shownSize } from "./picture-size";
import { PictureViewer } from "./picture-viewer";
import { useDownload } from "./use-download";
import { usePicture } from "./use-picture";

const SHARPEST = Math.max(...PICTURE_WIDTHS);

interface Props {
  file: WikiFile;
  alt?: string;
  /** The writer's, where there is one. */
  width: number | null;
  /** Takes the place of zooming. */
  link?: PicturePress | undefined;
  inText?: boolean;
}

/** One of the wiki's own pictures. It loads at once, and a press opens it to zoom. */
export function StoredPicture({ file, alt, width, link, inText }: Props): ReactNode {
  // Read once: a keyboard or a browser's toolbar changes the height, and the page must not jump.
  const [screen] = useState(() => Dimensions.get("window"));
  const shown = shownSize(ownSize(file), width, screen.height);
  const picture = usePicture(file, Math.min(shown.width, screen.width, size.column) * screen.scale);
  const [undrawable, setUndrawable] = useState(false);
  const [zooming, setZooming] = useState(false);
  const label = alt || file.name;
  const source = undrawable ? undefined : picture.data;
  const failed = undrawable || (picture.isError && !picture.isFetching && !source);

  function onPress(): void {
    if (failed) void picture.refetch().then(() => setUndrawable(false));
    else if (source) setZooming(true);
  }

  return (
    <>
      <PictureFrame
        size={shown}
        label={failed ? undefined : label}
        loaded={source !== undefined}
        press={inText ? undefined : (link ?? { onPress })}
      >
        {source && <Bitmap source={source} alt={label} onError={() => setUndrawable(true)} />}
        {failed && <Failure label={label} />}
      </PictureFrame>
      {zooming && source && (
        <Zoomed file={file} label={label} first={source} onClose={() => setZooming(false)} />
      )}
    </>
  );
}

function Failure({ label }: { label: string }): ReactNode {
  const { t } = useTranslation("attachments");
  return (
    <Box style={[surface.cover, styles.failure]}>
      <Text kind="small" numberOfLines={1}>
        {label}
      </Text>
      <Text kind="caption" tone="quiet" style={styles.reason}>
        {t(useOnline() ? "failed" : "notStored")}
      </Text>
    </Box>
  );
}

interface ZoomedProps {
  file: WikiFile;
  label: string;
  /** The page's copy, which shows until a sharper one is there. */
  first: PictureSource;
  onClose: () => void;
}

function Zoomed({ file, label, first, onClose }: ZoomedProps): ReactNode {
  const sharp = usePicture(file, SHARPEST).data;
  const { pending, ...download } = useDownload(file);
  const online = useOnline();
  const own = ownSize(file);
  return (
    <PictureViewer
      label={label}
      size={shownSize(own, Math.min(own.width, SHARPEST), Infinity)}
      actions={<IconButton {...download} disabled={pending || !online} />}
      onClose={onClose}
    >
      <Bitmap source={sharp ?? first} alt={label} />
    </PictureViewer>
  );
}

const styles = StyleSheet.create({
  failure: { alignItems: "center", justifyContent: "center", paddingHorizontal: space.sm },
  reason: { textAlign: "center" },
});
