import { type ReactNode, useCallback } from "react";
import type { BitmapProps } from "./bitmap";

export function Bitmap({ source, alt, onError }: BitmapProps): ReactNode {
  const show = useCallback(
    (element: HTMLImageElement) => {
      const address = typeof source === "string" ? source : URL.createObjectURL(source);
      element.src = address;
      return () => {
        if (address !== source) URL.revokeObjectURL(address);
      };
    },
    [source],
  );
  return <img ref={show} alt={alt} decoding="async" className="bitmap" onError={onError} />;
}

export function measurePicture(url: string): Promise<{ width: number; height: number }> {
  return new Promise((resolve, reject) => {
    const picture = new Image();
    picture.addEventListener("load", () =>
      resolve({ width: picture.naturalWidth, height: picture.naturalHeight }),
    );
    picture.addEventListener("error", reject);
    picture.src = url;
  });
}
