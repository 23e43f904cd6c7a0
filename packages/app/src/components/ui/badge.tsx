import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { space } from "@/styles/theme";
import { Icon } from "./icon";
import { Text, type Tone } from "./text";

interface Props {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
}

export function Badge({ label, icon, tone = "quiet" }: Props): ReactNode {
  return (
    <View style={styles.badge}>
      {icon && <Icon icon={icon} size={12} tone={tone} />}
      <Text kind="caption" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: 999,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.fill,
  },
}));
