// Flowcharts, state, class and ER diagrams are all read into this.
import { LIMITS } from "@aiwiki/protocol/limits";
import { requireAtMost } from "../fault";

export type Direction = "TB" | "BT" | "LR" | "RL";

export type Shape =
  | "box"
  | "rounded"
  | "stadium"
  | "subroutine"
  | "cylinder"
  | "circle"
  | "double-circle"
  | "diamond"
  | "hexagon"
  | "flag"
  | "lean-right"
  | "lean-left"
  | "trapezoid"
  | "funnel"
  | "bare"
  | "note"
  | "start"
  | "stop"
  | "bar"
  | "record"
  | "group";

export interface GraphNode {
  id: string;
  label: string;
  shape: Shape;
  parent?: GraphNode | undefined;
  /** A group's own. */
  direction?: Direction;
  /** Any CSS colour. */
  colour?: string | undefined;
  classes: string[];
  /** A record's line above its label, such as «interface». */
  annotation?: string;
  /** A record's compartments, each of rows, each of cells. */
  compartments: string[][][];
}

export type EdgeEnd =
  | "none"
  | "arrow"
  | "open"
  | "circle"
  | "cross"
  | "triangle"
  | "diamond"
  | "hollow-diamond"
  | "one"
  | "zero-or-one"
  | "one-or-more"
  | "zero-or-more";

export interface Stroke {
  line: "solid" | "dashed" | "thick" | "hidden";
  start: EdgeEnd;
  end: EdgeEnd;
}

export interface Edge extends Stroke {
  from: GraphNode;
  to: GraphNode;
  label: string;
  startLabel?: string;
  endLabel?: string;
  /** The least number of ranks that it spans. */
  length?: number;
}

export function directionOf(word: string): Direction {
  return (["BT", "LR", "RL"] as const).find((one) => one === word.toUpperCase()) ?? "TB";
}

export function isWithin(node: GraphNode, group: GraphNode): boolean {
  for (let above = node.parent; above; above = above.parent) if (above === group) return true;
  return false;
}

export class Graph {
  readonly kind = "graph";
  direction: Direction = "TB";
  readonly nodes = new Map<string, GraphNode>();
  readonly edges: Edge[] = [];
  readonly classColours = new Map<string, string | undefined>();
  readonly #usualShape: Shape;
  readonly #open: { group: GraphNode; mentioned: Set<GraphNode> }[] = [];

  constructor(usualShape: Shape) {
    this.#usualShape = usualShape;
  }

  /** The innermost group that is being read. */
  get openGroup(): GraphNode | undefined {
    return this.#open.at(-1)?.group;
  }

  /** Finds a node, or adds it. */
  mention(id: string): GraphNode {
    let node = this.nodes.get(id);
    if (!node) {
      node = { id, label: id, shape: this.#usualShape, classes: [], compartments: [] };
      this.nodes.set(id, node);
      requireAtMost(this.nodes.size, LIMITS.diagramNodes);
    }
    this.#open.at(-1)?.mentioned.add(node);
    return node;
  }

  connect(edge: Edge): void {
    requireAtMost(this.edges.push(edge), LIMITS.diagramEdges);
  }

  addNote(text: string, about?: GraphNode): void {
    // No written id has a line end.
    const note = Object.assign(this.mention(`\n${this.nodes.size}`), { label: text });
    note.shape = "note";
    if (about)
      this.connect({
        from: about,
        to: note,
        label: "",
        line: "dashed",
        start: "none",
        end: "none",
      });
  }

  enter(group: GraphNode): void {
    group.shape = "group";
    this.#open.push({ group, mentioned: new Set() });
  }

  /** As in Mermaid, a node belongs to the first group to end that mentions it. False if none is open. */
  leave(): boolean {
    const ended = this.#open.pop();
    if (!ended) return false;
    const { group, mentioned } = ended;
    for (const node of mentioned)
      if (node !== group && !isWithin(group, node)) node.parent ??= group;
    return true;
  }

  colourOf({ colour, classes }: GraphNode): string | undefined {
    return colour ?? classes.map((name) => this.classColours.get(name)).findLast(Boolean);
  }
}
