import Copy from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { size, space } from "@/styles/theme";
import { copyText } from "./copy-text";
import { IconButton } from "./icon-button";
import { Text } from "./text";

interface Props {
  text: string;
  /** Names the copy button, such as "Copy token". */
  copyLabel: string;
}

/** Text that is meant to be pasted elsewhere, in full, beside its copy button. */
export function CopyBlock({ text, copyLabel }: Props): ReactNode {
  return (
    <View style={styles.block}>
      <Text kind="mono" selectable style={styles.text}>
        {text}
      </Text>
      <IconButton icon={Copy} label={copyLabel} onPress={() => void copyText(text)} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  block: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: space.xs,
    paddingVertical: { phone: 0, wide: 6 },
    paddingRight: { phone: 0, wide: 6 },
    paddingLeft: space.md,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: size.radius,
    backgroundColor: theme.colors.fill,
  },
  text: {
    flex: 1,
    minWidth: 0,
    paddingVertical: { phone: space.md, wide: 6 },
    _web: { fontVariantLigatures: "none" },
  },
}));
