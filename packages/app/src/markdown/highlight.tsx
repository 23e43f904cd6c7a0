import type { MatchRanges } from "@aiwiki/protocol/search";
import { createContext, type ReactNode, use } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Marked } from "../components/ui/marked";
import { matchRanges } from "./find";

/** The words to highlight, from `findTerms`. */
export const Terms = createContext<readonly string[]>([]);

/** Text inside a `Text`, with the searched words marked. */
export function Highlighted({ text }: { text: string }): ReactNode {
  const terms = use(Terms);
  return terms.length === 0 ? text : <Matches text={text} ranges={matchRanges(text, terms)} />;
}

export function Matches(props: { text: string; ranges: MatchRanges }): ReactNode {
  return <Marked {...props} testID="match" style={styles.mark} />;
}

const styles = StyleSheet.create((theme) => ({
  mark: { backgroundColor: theme.colors.highlight, color: theme.colors.text, borderRadius: 2 },
}));
