import type { ReactNode } from "react";
import { Modal, Platform } from "react-native";
import { useFocusReturn } from "@/device/focus";
import { noteDismissal } from "./after-dismissal";
import { type OpenOverlay, useOverlays } from "./overlay";
import { OverlayLayer } from "./overlay-layer";
import { ToastCard } from "./toast-card";
import { useTimedToast } from "./use-timed-toast";

/**
 * Draws every menu, sheet and confirmation in the app's only `Modal`, since iOS freezes when two
 * close together. The toast lies above them all.
 */
export function OverlayHost(): ReactNode {
  const stack = useOverlays((state) => state.stack);
  const toast = useTimedToast();
  const top = stack.at(-1);
  const toastCard = toast && <ToastCard toast={toast} />;
  // iOS reports a dismissal only to a modal that is still mounted.
  const mounted = top !== undefined || Platform.OS === "ios";
  return (
    <>
      {mounted && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          supportedOrientations={["portrait", "landscape"]}
          visible={top !== undefined}
          aria-label={top?.label}
          onRequestClose={() => top?.onClose()}
          onDismiss={noteDismissal}
        >
          <Layers stack={stack}>{toastCard}</Layers>
        </Modal>
      )}
      {!top && toastCard}
    </>
  );
}

/** `children` go into the top layer, which is all that a screen reader can reach. */
function Layers({ stack, children }: { stack: OpenOverlay[]; children: ReactNode }): ReactNode {
  useFocusReturn();
  return stack.map((overlay) => {
    const covered = overlay !== stack.at(-1);
    return (
      <OverlayLayer key={overlay.id} covered={covered} onClose={overlay.onClose}>
        {overlay.children}
        {!covered && children}
      </OverlayLayer>
    );
  });
}
