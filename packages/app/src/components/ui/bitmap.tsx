import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { PictureSource } from "@/device/picture-storage";

export interface BitmapProps {
  source: PictureSource;
  alt: string;
  onError?: () => void;
}

/** A picture that fills its parent. */
export function Bitmap({ source, alt, onError }: BitmapProps): ReactNode {
  return (
    typeof source === "string" && (
      <Image
        source={source}
        accessible={alt !== ""}
        role="img"
        accessibilityLabel={alt}
        contentFit="contain"
        // A copy in the library's own cache would outlast a sign-out.
        cachePolicy="none"
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

/** Loads the picture at an address, to learn its size. */
export async function measurePicture(url: string): Promise<{ width: number; height: number }> {
  const picture = await Image.loadAsync(url);
  const { width, height } = picture;
  picture.release();
  return { width, height };
}
