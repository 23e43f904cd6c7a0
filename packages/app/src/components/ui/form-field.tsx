import type { ComponentProps, ReactNode } from "react";
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
  type UseFormSetError,
} from "react-hook-form";
import type { FailureCode } from "@aiwiki/client/call-error";
import { errorText } from "@/data/error-text";
import { failureCode } from "@/data/failure";
import { Field } from "./field";

const REFUSED = "refused";

/** For names, addresses and codes, which a phone's keyboard must leave as they are typed. */
export const VERBATIM = { autoCapitalize: "none", autoCorrect: false } as const;

interface Props<Values extends FieldValues, Checked> extends ComponentProps<typeof Field> {
  control: Control<Values, unknown, Checked>;
  name: FieldPath<Values>;
  /** What the form's schema asks of this field, in the reader's language. */
  rule: string;
  /** Shown while the form holds no value for the field: what the server has now. */
  untouched?: string;
}

/** A text field of a form. It shows its rule when it breaks it, or why the server refused it. */
export function FormField<Values extends FieldValues, Checked>(
  props: Props<Values, Checked>,
): ReactNode {
  const { control, name, rule, untouched, onChangeText, ...rest } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field
      {...rest}
      ref={ref}
      value={value ?? untouched}
      error={error && (error.type === REFUSED ? error.message : rule)}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}

/** Puts a refusal under the field that `fields` gives for its code, and says whether there is one. */
export function showRefusal<Values extends FieldValues>(
  form: { setError: UseFormSetError<Values> },
  error: unknown,
  fields: Partial<Record<FailureCode, FieldPath<Values>>>,
): boolean {
  const name = fields[failureCode(error)];
  if (name === undefined) return false;
  form.setError(name, { type: REFUSED, message: errorText(error) }, { shouldFocus: true });
  return true;
}
