import { createContext, type ReactNode, use } from "react";
import type { ASTNode } from "react-native-markdown-display";
import { StyleSheet } from "react-native-unistyles";
import { Box } from "../components/ui/bare";
import { size, space } from "../styles/theme";
import { Sideways } from "./sideways";

const CHARACTER_WIDTH = 8.5;
const WIDTH_STEP = 32;
/** Stands in for a title, which the link doesn't hold. */
const TYPICAL_TITLE = "A page of this wiki";

const Widths = createContext<readonly number[]>([]);

export function nodeText(node: ASTNode): string {
  if (node.type === "node_link") return node.content || TYPICAL_TITLE;
  return node.children.length > 0 ? node.children.map(nodeText).join("") : node.content;
}

/** Rows are laid out apart from each other, so each column's width is estimated from its text. */
function columnWidths(table: ASTNode): number[] {
  const lengths: number[] = [];
  for (const row of table.children.flatMap((group) => group.children)) {
    row.children.forEach((cell, column) => {
      const text = nodeText(cell);
      const longestWord = text.split(" ").reduce((most, word) => Math.max(most, word.length), 0);
      const wanted = Math.max(Math.min(text.length, 26), Math.min(longestWord, 40));
      lengths[column] = Math.max(lengths[column] ?? 0, wanted);
    });
  }
  return lengths.map(
    (length) => Math.ceil((length * CHARACTER_WIDTH + 2 * space.md) / WIDTH_STEP) * WIDTH_STEP,
  );
}

export function Table({ node, children }: { node: ASTNode; children: ReactNode }): ReactNode {
  return (
    <Box style={styles.frame}>
      <Sideways>
        <Box role="table" style={styles.table}>
          <Widths value={columnWidths(node)}>{children}</Widths>
        </Box>
      </Sideways>
    </Box>
  );
}

export function TableRow({ head, children }: { head: boolean; children: ReactNode }): ReactNode {
  return (
    <Box role="row" style={head ? styles.headRow : styles.row}>
      {children}
    </Box>
  );
}

export function TableCell({ node, children }: { node: ASTNode; children: ReactNode }): ReactNode {
  const width = use(Widths)[node.index] ?? WIDTH_STEP;
  return (
    <Box role={node.type === "th" ? "columnheader" : "cell"} style={styles.cell(width)}>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: size.radius,
    overflow: "hidden",
  },
  table: { flexGrow: 1 },
  headRow: { flexDirection: "row", backgroundColor: theme.colors.fill },
  row: { flexDirection: "row", borderTopWidth: 1, borderColor: theme.colors.border },
  cell: (width: number) => ({
    width,
    flexGrow: width,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  }),
}));
