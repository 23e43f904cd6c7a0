import { type ReactNode, type Ref, useImperativeHandle, useRef } from "react";
import { PixelRatio, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ResumableZoom, type ResumableZoomRefType } from "react-native-zoom-toolkit";
import type { Fit, Size } from "./zoom-geometry";

export interface ZoomControls {
  /** Stops at the limits, so 0 shows the whole again. */
  zoomBy: (factor: number) => void;
}

export interface ZoomStageProps {
  ref: Ref<ZoomControls>;
  room: Size;
  fit: Fit;
  onClose: () => void;
  children: ReactNode;
}

const FILL = { flex: 1 };
/** A drawing becomes a bitmap, and Android ends an app that draws one above 100 MB. */
const LONGEST_SIDE_PIXELS = 4096;

/** Pinch, double tap and drag. A swipe down closes it while it shows whole. */
export function ZoomStage({ ref, fit, onClose, children }: ZoomStageProps): ReactNode {
  const zoom = useRef<ResumableZoomRefType>(null);
  const scale = (): number => zoom.current?.getState().scale ?? 1;
  useImperativeHandle(ref, () => ({ zoomBy: (factor) => zoom.current?.zoom(scale() * factor) }));

  // A phone only stretches what it has drawn, so the child is drawn large and shown small.
  const { width, height, mostZoom } = fit;
  const longestSide = Math.max(width, height) * PixelRatio.get();
  const detail = Math.min(mostZoom, LONGEST_SIDE_PIXELS / longestSide);
  return (
    // Android gives a modal a window of its own, outside the app's gesture root.
    <GestureHandlerRootView style={FILL}>
      <ResumableZoom
        ref={zoom}
        extendGestures
        maxScale={mostZoom}
        onSwipe={(direction) => {
          if (direction === "down" && scale() === 1) onClose();
        }}
      >
        <View style={{ width, height, alignItems: "center", justifyContent: "center" }}>
          <View
            style={{
              width: width * detail,
              height: height * detail,
              transform: [{ scale: 1 / detail }],
            }}
          >
            {children}
          </View>
        </View>
      </ResumableZoom>
    </GestureHandlerRootView>
  );
}
