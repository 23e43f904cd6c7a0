import type { LucideIcon } from "lucide-react-native";
import { type ReactNode, useEffect, useId } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { create } from "zustand";
import { size, space } from "@/styles/theme";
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

const useHeights = create<Record<string, number>>(() => ({}));

function forgetHeight(id: string): void {
  const { [id]: _gone, ...rest } = useHeights.getState();
  useHeights.setState(rest, true);
}

/** How far the banners under a header reach, so that a toast can stay clear of them. */
export function useBannerHeight(): number {
  return useHeights((heights) => Math.max(0, ...Object.values(heights)));
}

export function Banner({ title, detail, icon, action, edgeToEdge }: Props): ReactNode {
  const id = useId();
  useEffect(() => () => forgetHeight(id), [id]);
  return (
    <View
      role="status"
      style={[styles.banner, !edgeToEdge && styles.rounded]}
      onLayout={({ nativeEvent }) => {
        if (edgeToEdge) useHeights.setState({ [id]: nativeEvent.layout.height });
      }}
    >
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
