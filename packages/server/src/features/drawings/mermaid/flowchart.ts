import { readNode } from "./flowchart-nodes";
import { directionOf, type Edge, type EdgeEnd, Graph, type GraphNode } from "./graph";
import { readLabel } from "./label";
import type { Scanner } from "./scanner";
import { readStatements } from "./statements";

type Link = Omit<Edge, "from" | "to">;

const PLAIN_LINK = /\s*(?:\w+@)?([<xo]?)(-{2,}[->xo]|={2,}[=>xo]|-?\.+-[>xo]?|~{3,})/y;
/** The first half of a link that has its label inside, as in `-- yes -->`. */
const LINK_OPENING = /\s*(?:\w+@)?([<xo]?)(--|==|-\.) ?/y;
const LINK_CLOSINGS: Record<string, RegExp> = {
  "--": /("[^"]*" ?|.*?)(-{2,}(?:[->]|[xo](?= )))/y,
  "==": /("[^"]*" ?|.*?)(={2,}[=>xo])/y,
  "-.": /("[^"]*" ?|.*?)(-?\.{1,9}-[>xo]?)/y,
};
const ENDS: Record<string, EdgeEnd> = { "<": "arrow", ">": "arrow", x: "cross", o: "circle" };
const LINES: Record<string, Link["line"]> = { ".": "dashed", "=": "thick", "~": "hidden" };
const LONGEST_LINK = 4;

function linkOf(start: string, arrow: string, label: string): Link {
  const dots = arrow.split(".").length - 1;
  return {
    label: readLabel(label),
    line: LINES[/[.=~]/.exec(arrow)?.[0] ?? ""] ?? "solid",
    start: ENDS[start] ?? "none",
    end: ENDS[arrow.slice(-1)] ?? "none",
    length: Math.min(dots || arrow.length - 2, LONGEST_LINK),
  };
}

function readLink(scanner: Scanner): Link | undefined {
  const plain = scanner.take(PLAIN_LINK);
  if (plain) {
    const [, start = "", arrow = ""] = plain;
    return linkOf(start, arrow, scanner.take(/ ?\|("[^"]*"|[^|\n]*)\|/y)?.[1] ?? "");
  }
  const [, start = "", opening = ""] = scanner.take(LINK_OPENING) ?? [];
  const closing = LINK_CLOSINGS[opening];
  if (!closing) return undefined;
  const [, label = "", arrow = ""] = scanner.expect(closing);
  return linkOf(start, arrow, label);
}

/** Reads `A & B`. */
function readNodes(scanner: Scanner, graph: Graph): GraphNode[] {
  scanner.take(/\s*/y);
  const nodes = [readNode(scanner, graph)];
  while (scanner.take(/ ?& ?/y)) nodes.push(readNode(scanner, graph));
  return nodes;
}

function readChain(scanner: Scanner, graph: Graph): void {
  let sources = readNodes(scanner, graph);
  for (let link = readLink(scanner); link; link = readLink(scanner)) {
    const targets = readNodes(scanner, graph);
    for (const from of sources) for (const to of targets) graph.connect({ from, to, ...link });
    sources = targets;
  }
}

function readSubgraph(scanner: Scanner, graph: Graph): GraphNode {
  if (scanner.take(/(?=[^\s"[;]+ ?\[)/y)) return readNode(scanner, graph);
  const [title = ""] = scanner.expect(/"[^"]*"|[^\n;]*/y);
  const group = graph.mention(title.trim() || `\n${graph.nodes.size}`);
  group.label = readLabel(/\[(.*)\]$/.exec(title)?.[1] ?? title);
  return group;
}

export function readFlowchart(scanner: Scanner): Graph {
  const graph = new Graph("box");
  graph.direction = directionOf(scanner.take(/ (TB|TD|BT|LR|RL)\b/iy)?.[1] ?? "");
  return readStatements(scanner, graph, () => {
    if (scanner.take(/subgraph\b ?/y)) graph.enter(readSubgraph(scanner, graph));
    else if (scanner.take(/end(?= ?(?:[\n;%]|$))/y)) {
      if (!graph.leave()) scanner.fail();
    }
    // Other than a link's own settings, as in `e1@{ animate: true }`.
    else if (!scanner.take(/\w+@\{ ?(?:animat|curve)[^}]*\}/y)) readChain(scanner, graph);
    scanner.expect(/ ?(?:;? ?%%.*|[\n;]|$)/y);
  });
}
