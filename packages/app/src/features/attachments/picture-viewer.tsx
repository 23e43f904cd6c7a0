import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { ZoomViewer } from "@/components/overlays/zoom-viewer";
import { grounds } from "./grounds";

const FILL = { flex: 1 };

export function PictureViewer({
  children,
  ...viewer
}: ComponentProps<typeof ZoomViewer>): ReactNode {
  return (
    <ZoomViewer {...viewer}>
      <View style={[grounds.paper, FILL]}>{children}</View>
    </ZoomViewer>
  );
}
