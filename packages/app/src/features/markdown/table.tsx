import type { Table } from "@aiwiki/protocol/presentation/model";
import { spansText, type TextOptions } from "@aiwiki/protocol/presentation/text";
import { createContext, type ReactNode, use } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Box } from "@/components/ui/bare";
import { size, space } from "@/styles/theme";
import { Sideways } from "./sideways";

const CHARACTER_WIDTH = 8.5;
const WIDTH_STEP = 32;
/** A link doesn't hold its title, so a typical one stands in. */
const MEASURED_TEXT: TextOptions = { titleOf: () => "A page of this wiki", images: true };

const Widths = createContext<readonly number[]>([]);

/** Rows are laid out apart from each other, so each column's width is estimated from its text. */
function columnWidths({ head, rows }: Table): number[] {
  const lengths: number[] = [];
  for (const row of [head, ...rows]) {
    row.cells.forEach((cell, column) => {
      const text = spansText(cell.spans, MEASURED_TEXT);
      const longestWord = text.split(" ").reduce((most, word) => Math.max(most, word.length), 0);
      const wanted = Math.max(Math.min(text.length, 26), Math.min(longestWord, 40));
      lengths[column] = Math.max(lengths[column] ?? 0, wanted);
    });
  }
  return lengths.map(
    (length) => Math.ceil((length * CHARACTER_WIDTH + 2 * space.md) / WIDTH_STEP) * WIDTH_STEP,
  );
}

export function TableView({ table, children }: { table: Table; children: ReactNode }): ReactNode {
  return (
    <Box style={styles.frame}>
      <Sideways>
        <Box role="table" style={styles.table}>
          <Widths value={columnWidths(table)}>{children}</Widths>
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

export function TableCell(props: {
  column: number;
  head: boolean;
  children: ReactNode;
}): ReactNode {
  const width = use(Widths)[props.column] ?? WIDTH_STEP;
  return (
    <Box role={props.head ? "columnheader" : "cell"} style={styles.cell(width)}>
      {props.children}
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
