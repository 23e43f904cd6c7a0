import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { size, space } from "../../styles/theme";
import { Icon } from "./icon";
import { Text } from "./text";

interface Props {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  action?: ReactNode;
  /** Spans the screen under the header, with square corners. */
  edgeToEdge?: boolean;
}

export function Banner({ title, detail, icon, action, edgeToEdge }: Props): ReactNode {
  return (
    <View role="status" style={[styles.banner, !edgeToEdge && styles.rounded]}>
      {icon && <Icon icon={icon} size={16} tone="text" />}
      <View style={styles.texts}>
        <Text kind="label" style={styles.text}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text kind="small" tone="quiet" style={styles.text}>
            {detail}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: theme.colors.notice,
  },
  rounded: { borderRadius: size.radius, paddingVertical: space.md },
  texts: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
  text: { flexShrink: 1, maxWidth: "100%" },
}));
