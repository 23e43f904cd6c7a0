import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView, KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { space } from "@/styles/theme";

const FILL = { flex: 1 };
const GROW = { flexGrow: 1 };

/** Scrolls, and keeps the focused field above the keyboard. */
export function KeyboardScroll({ children }: PropsWithChildren): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={space.huge}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={GROW}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** Fills its parent, less what the keyboard covers. */
export function AboveKeyboard({ children }: PropsWithChildren): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={FILL}>
      {children}
    </KeyboardAvoidingView>
  );
}
