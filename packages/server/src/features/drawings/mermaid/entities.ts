import { type EdgeEnd, Graph, type GraphNode } from "./graph";
import { readLabel } from "./label";
import type { Scanner } from "./scanner";
import { readStatements } from "./statements";

const ENTITY =
  /("[^"\n]+"|[\p{L}\p{N}_]+(?:[-.][\p{L}\p{N}_]+)*)(?: ?\[([^\]\n]+)\])?(?::::([\w-]+))?/uy;
const ATTRIBUTE =
  /([^\s"{}(]+(?:\([^)\n]*\)[^\s"{}]*)?) ([^\s"{}]+)((?:,? ?\b[PFU]K\b)*)(?: ?"([^"\n]*)")?/y;

const COUNTS: [EdgeEnd, RegExp][] = [
  ["zero-or-one", / ?(?:\|o|o\||one or zero|zero or one) ?/y],
  ["one-or-more", / ?(?:\}\||\|\{|one or m(?:ore|any)|many\(1\)|1\+) ?/y],
  ["zero-or-more", / ?(?:\}o|o\{|zero or m(?:ore|any)|many(?:\(0\))?|0\+) ?/y],
  ["one", / ?(?:\|\||only one|one|1) ?/y],
];

function readCount(scanner: Scanner): EdgeEnd | undefined {
  return COUNTS.find(([, pattern]) => scanner.take(pattern))?.[0];
}

function readEntity(scanner: Scanner, graph: Graph): GraphNode {
  const [, name = "", alias, style] = scanner.expect(ENTITY);
  const node = graph.mention(readLabel(name));
  if (alias) node.label = readLabel(alias);
  if (style) node.classes.push(style);
  return node;
}

function readAttributes(scanner: Scanner, entity: GraphNode): void {
  const [rows = []] = entity.compartments;
  while (!(scanner.nextStatement() && scanner.take(/\}/y)))
    rows.push(
      scanner
        .expect(ATTRIBUTE)
        .slice(1)
        .map((cell) => cell.trim()),
    );
  entity.compartments = [rows];
}

export function readEntities(scanner: Scanner): Graph {
  const graph = new Graph("record");
  return readStatements(scanner, graph, () => {
    const from = readEntity(scanner, graph);
    if (scanner.take(/\s*\{/y)) return readAttributes(scanner, from);
    if (scanner.take(/(?=[\n;]|$)/y)) return;
    const start = readCount(scanner) ?? scanner.fail();
    const [, solid] = scanner.expect(/(--|to)|\.\.|\.-|-\.|optionally to/y);
    const end = readCount(scanner) ?? scanner.fail();
    const to = readEntity(scanner, graph);
    const label = readLabel(scanner.expect(/ ?:(.*)|$/my)[1] ?? "");
    graph.connect({ from, to, label, line: solid ? "solid" : "dashed", start, end });
  });
}
