import { useLayoutEffect, useState } from "react";
import type { TextInputProps } from "react-native";

type Controlled = Pick<TextInputProps, "value" | "onChangeText">;

/**
 * In a sheet, the owner's new value reaches a field one commit after the key, by way of the overlay
 * host. This holds the typed text for that commit. A phone would otherwise put the old text back,
 * which moves the caret and ends a composition.
 */
export function useTypedValue({ value, onChangeText }: Controlled): Controlled {
  const [typed, setTyped] = useState<string>();
  useLayoutEffect(() => {
    // oxlint-disable-next-line react/set-state-in-effect -- It joins the commit that brings the value.
    if (typed !== undefined) setTyped(undefined);
  }, [typed]);
  return {
    value: typed ?? value,
    onChangeText(text) {
      setTyped(text);
      onChangeText?.(text);
    },
  };
}
