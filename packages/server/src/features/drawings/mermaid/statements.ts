import { INTERACTION } from "@aiwiki/protocol/markdown/hidden-notes";
import { directionOf, type Graph, type GraphNode } from "./graph";
import type { Scanner } from "./scanner";

const DIRECTION = /direction (TB|TD|BT|LR|RL)\b/y;
const STYLE = /(style|classDef) ([^\s,]+(?:, ?[^\s,]+)*) ([\w-]+ ?:[^\n;]*)/y;
const CLASSES = /(?:class|cssClass) "?([^\s",;]+(?:, ?[^\s",;]+)*)"? ([\w-]+) ?(?=[\n;]|$)/y;
/** These make a diagram interactive or restyle its lines, and say nothing that a drawing shows. */
const IGNORED = new RegExp(`${INTERACTION.source}|linkStyle [^\\n;]*`, "uy");

function colourIn(properties: string): string | undefined {
  const valueOf = (name: string): string | undefined =>
    new RegExp(`(?:^|[ ,])${name} ?: ?(\\w+\\([^)]*\\)|[#\\w]+)`).exec(properties)?.[1];
  return valueOf("fill") ?? valueOf("stroke");
}

/** Reads a graph to its end: the statements that every kind has, and with `readOwn` all others. */
export function readStatements(scanner: Scanner, graph: Graph, readOwn: () => void): Graph {
  // A style may come before its node, and adds none.
  const restyles: [ids: string, apply: (node: GraphNode) => void][] = [];

  function readShared(): boolean {
    const [, direction] = scanner.take(DIRECTION) ?? [];
    if (direction) {
      (graph.openGroup ?? graph).direction = directionOf(direction);
      return true;
    }
    const [, keyword, names = "", properties = ""] = scanner.take(STYLE) ?? [];
    if (keyword) {
      const colour = colourIn(properties);
      if (keyword === "style") restyles.push([names, (node) => (node.colour = colour)]);
      else for (const name of names.split(/, ?/)) graph.classColours.set(name, colour);
      return true;
    }
    const [, ids = "", name] = scanner.take(CLASSES) ?? [];
    if (name) restyles.push([ids, (node) => node.classes.push(name)]);
    return Boolean(name ?? scanner.take(IGNORED));
  }

  while (scanner.nextStatement()) if (!readShared()) readOwn();
  if (graph.openGroup) scanner.fail();
  for (const [ids, apply] of restyles)
    ids
      .split(/, ?/)
      .flatMap((id) => graph.nodes.get(id) ?? [])
      .forEach(apply);
  return graph;
}
