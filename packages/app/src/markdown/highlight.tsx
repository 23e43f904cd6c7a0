import { createContext, type ReactNode, use } from "react";
import { Text } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { matchRanges } from "./find";

/** The words to highlight, from `findTerms`. */
export const Terms = createContext<readonly string[]>([]);

/** Text inside a `Text`, with the searched words marked. */
export function Highlighted({ text }: { text: string }): ReactNode {
  const terms = use(Terms);
  if (terms.length === 0) return text;
  const parts: ReactNode[] = [];
  let from = 0;
  for (const [start, end] of matchRanges(text, terms)) {
    parts.push(
      text.slice(from, start),
      <Text key={start} testID="match" style={styles.mark}>
        {text.slice(start, end)}
      </Text>,
    );
    from = end;
  }
  return [...parts, text.slice(from)];
}

const styles = StyleSheet.create((theme) => ({
  mark: { backgroundColor: theme.colors.highlight, color: theme.colors.text, borderRadius: 2 },
}));
