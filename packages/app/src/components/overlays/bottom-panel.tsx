import BottomSheet, { BottomSheetView } from "@gorhom/bottom-sheet";
import { type ReactNode, useRef, useState } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useUnistyles } from "react-native-unistyles";
import { space } from "@/styles/theme";

export interface BottomPanelProps {
  tall: boolean;
  onClose: () => void;
  children: ReactNode;
}

const FILL = { flex: 1 };
const HANDLE_HEIGHT = 24;

/** The phone's sheet: as high as its content, and dragged down by its handle to close. */
export function BottomPanel({ tall, onClose, children }: BottomPanelProps): ReactNode {
  const { theme, rt } = useUnistyles();
  const sheet = useRef<BottomSheet>(null);
  const [stage, setStage] = useState(rt.screen.height);
  const room = stage - rt.insets.top - HANDLE_HEIGHT - space.xl;
  return (
    // Android gives a modal a window of its own, outside the app's gesture root.
    <GestureHandlerRootView
      style={FILL}
      pointerEvents="box-none"
      onLayout={(event) => setStage(event.nativeEvent.layout.height)}
    >
      <BottomSheet
        ref={sheet}
        accessible={false}
        enablePanDownToClose
        enableContentPanningGesture={false}
        onClose={() => {
          onClose();
          // The owner may keep the sheet, to ask about unsaved text first.
          requestAnimationFrame(() => sheet.current?.expand());
        }}
        backgroundStyle={{ backgroundColor: theme.colors.card }}
        handleIndicatorStyle={{ backgroundColor: theme.colors.outline }}
      >
        <BottomSheetView>
          <View
            style={{
              maxHeight: room,
              height: tall ? room : undefined,
              paddingBottom: rt.insets.bottom,
            }}
          >
            {children}
          </View>
        </BottomSheetView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}
