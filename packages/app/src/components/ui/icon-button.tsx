import type { LucideIcon } from "lucide-react-native";
import type { ReactNode, Ref } from "react";
import type { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { size } from "@/styles/theme";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

interface Props {
  icon: LucideIcon;
  /** Read by screen readers, and shown as a tooltip on the web. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
  ref?: Ref<View>;
}

export function IconButton({ icon, label, onPress, disabled, ref }: Props): ReactNode {
  return (
    <Touchable
      ref={ref}
      aria-label={label}
      tooltip={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon icon={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: { phone: size.touch, wide: size.pointer },
    height: { phone: size.touch, wide: size.pointer },
    alignItems: "center",
    justifyContent: "center",
  },
});
