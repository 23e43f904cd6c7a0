import { type ReactNode, type Ref, use, useState } from "react";
import { Platform, TextInput, type TextInputProps, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { font, size, space } from "@/styles/theme";
import { FormPending } from "./form-pending";
import { Text } from "./text";
import { useTypedValue } from "./use-typed-value";

interface Props extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, as in a search box. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  mono?: boolean;
  /** Takes the height that is left, for a long text. */
  grow?: boolean;
  ref?: Ref<TextInput>;
}

export function Field(props: Props): ReactNode {
  const { label, hideLabel, hint, error, mono, grow, style, onFocus, onBlur, ...input } = props;
  const { theme } = useUnistyles();
  const pending = use(FormPending);
  const typed = useTypedValue(pending ? { value: input.value } : input);
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.field, grow && styles.grow]}>
      {!hideLabel && (
        <Text kind="label" tone="quiet" aria-hidden>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={theme.colors.quiet}
        // A phone takes the focus from a read-only field, so there the value is only put back.
        readOnly={pending && Platform.OS === "web" ? true : undefined}
        {...input}
        {...typed}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          mono && styles.mono,
          input.multiline && styles.multiline,
          grow && styles.grow,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
      {error ? (
        <Text kind="small" tone="danger" role="alert">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text kind="small" tone="quiet">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: space.sm },
  grow: { flexGrow: 1, flexShrink: 1 },
  input: {
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: size.radius,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.fill,
    color: theme.colors.text,
    fontFamily: font.regular,
    // Safari on a phone zooms in on any smaller field.
    fontSize: 16,
    _web: { outlineStyle: "none" },
  },
  // Source shows as typed: the face would join "-->" into an arrow.
  mono: {
    fontFamily: font.mono,
    fontSize: { phone: 16, wide: 14 },
    fontVariant: ["no-contextual"],
  },
  multiline: { paddingVertical: space.md, lineHeight: 22, textAlignVertical: "top" },
  focused: { borderColor: theme.colors.link },
  invalid: { borderColor: theme.colors.danger },
}));
