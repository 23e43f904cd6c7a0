import type { Image } from "@aiwiki/protocol/presentation/model";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Dimensions } from "react-native";
import type { Size } from "@/components/overlays/zoom-geometry";
import { Bitmap, measurePicture } from "@/components/ui/bitmap";
import { PictureFrame, type PicturePress } from "@/features/attachments/picture-frame";
import { ownSize, shownSize } from "@/features/attachments/picture-size";
import { PictureViewer } from "@/features/attachments/picture-viewer";
import { PictureStandIn } from "./picture-stand-in";

type State = "waiting" | "loading" | "failed" | { own: Size; shown: Size };

/** A picture that is not one of the wiki's files. Unless its address holds it, it waits for a press. */
export function RemotePicture({
  image,
  link,
}: {
  image: Image;
  link: PicturePress | undefined;
}): ReactNode {
  const { url, alt, width, loading } = image;
  const { t } = useTranslation(["markdown", "attachments"]);
  const [state, setState] = useState<State>(loading.when === "at-once" ? "loading" : "waiting");
  const [zooming, setZooming] = useState(false);
  useEffect(() => {
    if (state !== "loading") return;
    measurePicture(url)
      .then(ownSize)
      .then(
        (own) => setState({ own, shown: shownSize(own, width, Dimensions.get("window").height) }),
        () => setState("failed"),
      );
  }, [state, url, width]);

  if (typeof state === "object") {
    const label = alt || t("image");
    const bitmap = <Bitmap source={url} alt={label} />;
    return (
      <>
        <PictureFrame
          loaded
          size={state.shown}
          label={label}
          press={link ?? { onPress: () => setZooming(true) }}
        >
          {bitmap}
        </PictureFrame>
        {zooming && (
          <PictureViewer label={label} size={state.own} onClose={() => setZooming(false)}>
            {bitmap}
          </PictureViewer>
        )}
      </>
    );
  }
  if (loading.when !== "on-request") {
    return (
      state !== "loading" && <PictureStandIn alt={alt} hint={t("imageUnavailable")} link={link} />
    );
  }
  return (
    <PictureStandIn
      alt={alt}
      hint={state === "failed" ? t("attachments:failed") : t("loadImage", { host: loading.host })}
      link={link}
      loading={state === "loading"}
      onPress={() => setState("loading")}
    />
  );
}
