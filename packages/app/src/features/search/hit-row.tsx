import type { SearchHit } from "@aiwiki/protocol/search";
import { type ReactNode, useEffect, useRef } from "react";
import { Platform, type View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "@/components/ui/text";
import { linkProps } from "@/components/ui/text-link";
import { Touchable } from "@/components/ui/touchable";
import { Matches } from "@/features/markdown/highlight";
import { size, space } from "@/styles/theme";
import { shortPathText } from "./hits";

interface Props {
  hit: SearchHit;
  /** Chosen with the arrow keys. */
  chosen: boolean;
  /** Makes the row a link with a snippet. Without it, it is a choice in a picker. */
  href?: string;
  onPress: () => void;
}

export function HitRow({ hit, chosen, href, onPress }: Props): ReactNode {
  const row = useRef<View>(null);
  useEffect(() => {
    if (chosen && Platform.OS === "web" && row.current instanceof HTMLElement) {
      row.current.scrollIntoView({ block: "nearest" });
    }
  }, [chosen]);
  return (
    <Touchable
      ref={row}
      selected={chosen}
      aria-current={chosen ? true : undefined}
      {...(href === undefined ? { onPress } : linkProps(href, onPress))}
      style={styles.row}
    >
      <Text kind="heading" numberOfLines={2}>
        <Matches text={hit.title} ranges={hit.title_ranges} />
      </Text>
      {hit.path.length > 0 && (
        <Text kind="caption" tone="quiet" numberOfLines={1}>
          {shortPathText(hit.path)}
        </Text>
      )}
      {href !== undefined && hit.snippet.text !== "" && (
        <Text kind="small" tone="quiet" style={styles.snippet}>
          <Matches {...hit.snippet} />
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch, gap: 2, paddingHorizontal: space.md, paddingVertical: 10 },
  snippet: { marginTop: 2 },
});
