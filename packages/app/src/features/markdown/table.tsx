import type { Table } from "@aiwiki/protocol/presentation/model";
import { spansText, type TextOptions } from "@aiwiki/protocol/presentation/text";
import { createContext, type ReactNode, use } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Box } from "@/components/ui/bare";
import { size, space } from "@/styles/theme";
import { holdsImage } from "./picture-flow";
import { Sideways } from "./sideways";

const CHARACTER_WIDTH = 8.5;
const WIDTH_STEP = 8;
/** A link doesn't hold its title, so a typical one stands in. */
const MEASURED_TEXT: TextOptions = { titleOf: () => "A page of this wiki", images: false };
/** A picture takes the room of these words, and shrinks to its column. */
const PICTURE_TEXT = "illustration of middling size ";

/** The room for a table on the narrowest phone. */
const NARROWEST = 286;

interface Column {
  least: number;
  /** Its share of any room that is left. */
  growth: number;
}

const Columns = createContext<readonly Column[]>([]);

function widthOf(characters: number): number {
  return Math.ceil((characters * CHARACTER_WIDTH + 2 * space.md) / WIDTH_STEP) * WIDTH_STEP;
}

/** Rows are laid out apart from each other, so each column's width is estimated from its text. */
function columnsOf({ head, rows }: Table): Column[] {
  const longest: { text: number; word: number }[] = [];
  for (const row of [head, ...rows]) {
    row?.cells.forEach((cell, column) => {
      const text =
        (cell.spans.some(holdsImage) ? PICTURE_TEXT : "") + spansText(cell.spans, MEASURED_TEXT);
      const most = (longest[column] ??= { text: 0, word: 0 });
      most.text = Math.max(most.text, Math.min(text.length, 80));
      for (const word of text.split(" "))
        most.word = Math.max(most.word, Math.min(word.length, 40));
    });
  }
  // Where wrapping is enough to show every column, the table doesn't scroll.
  const wrapped = longest.map(({ word }) =>
    Math.min(widthOf(word), longest.length > 2 ? NARROWEST : NARROWEST / 2),
  );
  const fits = wrapped.reduce((sum, width) => sum + width, 0) <= NARROWEST;
  return longest.map(({ text, word }, column) => {
    const least = (fits && wrapped[column]) || widthOf(Math.max(word, Math.min(text, 16)));
    return { least, growth: Math.max(1, widthOf(text) - least) };
  });
}

export function TableView({ table, children }: { table: Table; children: ReactNode }): ReactNode {
  return (
    <Box style={styles.frame}>
      <Sideways>
        <Box role="table" style={styles.table}>
          <Columns value={columnsOf(table)}>{children}</Columns>
        </Box>
      </Sideways>
    </Box>
  );
}

export function TableRow({ head, children }: { head: boolean; children: ReactNode[] }): ReactNode {
  // A row that is written in tags may be short.
  const missing = use(Columns).slice(children.length);
  const total = (field: keyof Column): number =>
    missing.reduce((sum, column) => sum + column[field], 0);
  return (
    <Box role="row" style={head ? styles.headRow : styles.row}>
      {children}
      {missing.length > 0 && <Box style={styles.cell(total("least"), total("growth"))} />}
    </Box>
  );
}

export function TableCell(props: {
  column: number;
  head: boolean;
  children: ReactNode;
}): ReactNode {
  const { least = 0, growth = 1 } = use(Columns)[props.column] ?? {};
  return (
    <Box role={props.head ? "columnheader" : "cell"} style={styles.cell(least, growth)}>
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
  // Its first row has no line above it.
  table: { flexGrow: 1, marginTop: -1 },
  headRow: { flexDirection: "row", backgroundColor: theme.colors.fill },
  row: { flexDirection: "row", borderTopWidth: 1, borderColor: theme.colors.border },
  cell: (width: number, flexGrow: number) => ({
    width,
    flexGrow,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  }),
}));
