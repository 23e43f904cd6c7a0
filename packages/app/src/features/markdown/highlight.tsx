import { findMatches } from "@aiwiki/protocol/matching/find";
import { rangesOf, type Sought } from "@aiwiki/protocol/matching/matches";
import type { MatchRanges } from "@aiwiki/protocol/search";
import { createContext, type ReactNode, use } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Marked } from "@/components/ui/marked";

/** The words to highlight, from `findTerms`. */
export const Terms = createContext<readonly Sought[]>([]);

/** Text inside a `Text`, with the searched words marked. */
export function Highlighted({ text }: { text: string }): ReactNode {
  const terms = use(Terms);
  if (terms.length === 0) return text;
  return <Matches text={text} ranges={rangesOf(findMatches(text, terms))} />;
}

export function Matches(props: { text: string; ranges: MatchRanges }): ReactNode {
  return <Marked {...props} testID="match" style={styles.mark} />;
}

const styles = StyleSheet.create((theme) => ({
  mark: { backgroundColor: theme.colors.highlight, color: theme.colors.text, borderRadius: 2 },
}));
