import type { Graph, GraphNode, Shape } from "./graph";
import { readLabel } from "./label";
import type { Scanner } from "./scanner";

/** A dash or a dot belongs to an id unless a link starts with it. */
const ID = /(?:[^\s[\](){}<>|&;"@=~:.-]|-(?![-.>])|\.(?![-.])|:(?!::))+/uy;
const QUOTED = / ?([[({>][[({/\\]{0,2}) ?("[^"]*") ?([\])}/\\]{1,3})/y;
const PROPERTIES = /@\{((?:"[^"]*"|[^"}])*)\}/y;
const CLOSERS: Record<string, string> = { "[": "]", "(": ")", "{": "}", ">": "]" };

/** The longer brackets first. Then the names that `@{ shape: … }` has for it, or for its like. */
const SHAPES: [shape: Shape, open: string, close: string, names: string][] = [
  ["double-circle", "(((", ")))", "dbl-circ double-circle"],
  ["circle", "((", "))", "circle circ"],
  ["stadium", "([", "])", "stadium pill terminal"],
  ["subroutine", "[[", "]]", "subroutine subproc subprocess fr-rect framed-rectangle"],
  ["cylinder", "[(", ")]", "cyl cylinder db database das h-cyl lin-cyl disk"],
  ["hexagon", "{{", "}}", "hex hexagon prepare"],
  ["lean-right", "[/", "/]", "lean-r lean-right in-out"],
  ["lean-left", "[\\", "\\]", "lean-l lean-left out-in"],
  ["trapezoid", "[/", "\\]", "trap-b trapezoid trapezoid-bottom priority"],
  ["funnel", "[\\", "/]", "trap-t inv-trapezoid trapezoid-top manual"],
  ["box", "[", "]", ""],
  ["rounded", "(", ")", "rounded event"],
  ["diamond", "{", "}", "diam diamond decision question"],
  ["flag", ">", "]", "odd"],
  ["bare", "", "", "text"],
  ["start", "", "", "start sm-circ small-circle f-circ junction"],
  ["stop", "", "", "stop fr-circ framed-circle"],
  ["bar", "", "", "fork join"],
];

/** From an opening bracket to the one that closes it. */
function takeBracketed(scanner: Scanner): string | undefined {
  const quoted = scanner.take(QUOTED);
  if (quoted) return quoted.slice(1).join("");
  const [, open] = scanner.take(/ ?([[({])/y) ?? scanner.take(/(>)/y) ?? [];
  if (!open) return undefined;
  let text = open;
  for (let depth = 1; depth > 0;) {
    const [piece = "", bracket] = scanner.expect(/[^[\](){}]*([[\](){}])/y);
    text += piece;
    if (bracket === open) depth += 1;
    if (bracket === CLOSERS[open]) depth -= 1;
  }
  return text;
}

function readShape(scanner: Scanner, node: GraphNode): Shape | undefined {
  const text = takeBracketed(scanner);
  if (text !== undefined) {
    const [shape, open, close] =
      SHAPES.find(([, first, last]) => first && text.startsWith(first) && text.endsWith(last)) ??
      scanner.fail();
    node.label = readLabel(text.slice(open.length, -close.length));
    return shape;
  }
  const [, properties] = scanner.take(PROPERTIES) ?? [];
  if (properties === undefined) return undefined;
  node.label = readLabel(/\blabel: ?("[^"]*"|[^,\n]*)/.exec(properties)?.[1] ?? node.label);
  const name = /\bshape: ?"?([\w-]+)/.exec(properties)?.[1];
  return SHAPES.find(([, , , names]) => name && names.split(" ").includes(name))?.[0];
}

/** Reads `A`, `A[Label]` or `A@{ shape: … }`, with any `:::class` after it. */
export function readNode(scanner: Scanner, graph: Graph): GraphNode {
  const [id = ""] = scanner.expect(ID);
  const node = graph.mention(id);
  const shape = readShape(scanner, node);
  if (shape && node.shape !== "group") node.shape = shape;
  const [, name] = scanner.take(/:::(\w+(?:-\w+)*)/y) ?? [];
  if (name) node.classes.push(name);
  return node;
}
