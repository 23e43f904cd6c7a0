import Scan from "lucide-react-native/icons/scan";
import X from "lucide-react-native/icons/x";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { IconButton } from "@/components/ui/icon-button";
import { space } from "@/styles/theme";
import { Overlay } from "./overlay";
import { surface } from "./surface";
import { fitInto, type Size, ZOOM_STEP } from "./zoom-geometry";
import { type ZoomControls, ZoomStage } from "./zoom-stage";

interface Props {
  /** Names what is shown. */
  label: string;
  /** The child's own size. */
  size: Size;
  onClose: () => void;
  /** More icon buttons, beside Close. */
  actions?: ReactNode;
  /** Fills the box that it is given, and brings its own ground. */
  children: ReactNode;
}

/** Shows a picture or a diagram on the whole screen, to zoom. It is open while it is rendered. */
export function ZoomViewer(props: Props): ReactNode {
  const { label, onClose } = props;
  // The browser's Forward can cover the screen that it belongs to.
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) onClose();
  }, [focused, onClose]);
  return (
    <Overlay label={label} onClose={onClose}>
      <Viewer {...props} />
    </Overlay>
  );
}

function Viewer({ size, onClose, actions, children }: Props): ReactNode {
  const { t } = useTranslation();
  const stage = useRef<ZoomControls>(null);
  const [room, setRoom] = useState<Size>();
  const zoomBy = (factor: number): void => stage.current?.zoomBy(factor);
  return (
    <View style={[surface.cover, styles.dark]}>
      <View
        testID="zoom-room"
        style={styles.room}
        onLayout={(event) => setRoom(event.nativeEvent.layout)}
      >
        {room && (
          <ZoomStage ref={stage} room={room} fit={fitInto(room, size)} onClose={onClose}>
            {children}
          </ZoomStage>
        )}
      </View>
      <View style={[surface.floating, styles.buttons, styles.top]}>
        <IconButton icon={X} label={t("close")} onPress={onClose} />
        {actions}
      </View>
      <View style={[surface.floating, styles.buttons, styles.bottom]}>
        <IconButton icon={ZoomOut} label={t("zoom.out")} onPress={() => zoomBy(1 / ZOOM_STEP)} />
        <IconButton icon={Scan} label={t("zoom.fit")} onPress={() => zoomBy(0)} />
        <IconButton icon={ZoomIn} label={t("zoom.in")} onPress={() => zoomBy(ZOOM_STEP)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((_, { insets }) => ({
  dark: { backgroundColor: "#000000e6" },
  room: { flex: 1 },
  buttons: { position: "absolute", padding: { phone: 0, wide: space.xs } },
  top: {
    // Close is first, for the focus, and stands in the corner.
    flexDirection: "row-reverse",
    top: insets.top + space.md,
    right: insets.right + space.md,
  },
  bottom: { flexDirection: "row", alignSelf: "center", bottom: insets.bottom + space.md },
}));
