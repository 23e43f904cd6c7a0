import type { PropsWithChildren, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

const FILL = { flex: 1 };

export function DeviceProviders({ children }: PropsWithChildren): ReactNode {
  return (
    <GestureHandlerRootView style={FILL}>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}
