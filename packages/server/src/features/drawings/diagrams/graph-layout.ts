import type { Ink } from "@aiwiki/protocol/drawings/inks";
import {
  type EdgeLabel,
  Graph as Layout,
  type GraphLabel,
  layout,
  type NodeLabel,
} from "@dagrejs/dagre";
import { hueOf } from "../hues";
import { type Direction, type Edge, type Graph, type GraphNode, isWithin } from "../mermaid/graph";
import { drawConnector } from "./connectors";
import { drawEdgeLabel, drawEndLabels, loopBends, setEdgeLabel } from "./edges";
import { beyond, boxPath, cornersOf, type Place, plus, type Point, type Size } from "./geometry";
import { recordPiece } from "./records";
import { type Piece, shapePiece } from "./shapes";
import type { Sketch } from "./sketch";
import { setText, STYLES, type TextBlock } from "./text-block";

const GROUP_PADDING = 16;
const TITLE_HEIGHT = 26;

/**
 * The nodes of a graph, or of one of its groups, as dagre places them together. A group that no edge
 * enters or leaves is a level of its own, with its own direction, and a single node of the one above.
 */
export class Level {
  readonly size: Size;
  readonly #graph: Graph;
  readonly #direction: Direction;
  readonly #layout = new Layout<GraphLabel, NodeLabel, EdgeLabel>({
    compound: true,
    multigraph: true,
  });
  /** Dagre keeps nodes in plain objects, where an id such as "constructor" would go astray. */
  readonly #names = new Map<GraphNode, string>();
  readonly #pieces = new Map<GraphNode, Piece>();
  readonly #edges: { edge: Edge; label: TextBlock; placed: EdgeLabel }[] = [];

  constructor(graph: Graph, group?: GraphNode, direction = graph.direction) {
    this.#graph = graph;
    this.#direction = direction;
    const hasRecords = [...graph.nodes.values()].some(({ shape }) => shape === "record");
    const whole: GraphLabel = {
      rankdir: direction,
      nodesep: 36,
      edgesep: 22,
      ranksep: hasRecords ? 72 : 48,
    };
    this.#layout.setGraph(whole);
    for (const node of this.#childrenOf(group)) this.#addNode(node);
    // Half of this is all that a group has above its nodes, and its title goes there.
    if (this.#names.size > this.#pieces.size) whole.ranksep = hasRecords ? 72 : 58;
    for (const edge of graph.edges)
      if (this.#names.has(edge.from) && this.#names.has(edge.to)) this.#addEdge(edge);
    if (this.#names.size > 0) layout(this.#layout, { useDynamic: false });
    this.size = { width: whole.width ?? 0, height: whole.height ?? 0 };
  }

  /** `corner` is where its top left goes. */
  draw(sketch: Sketch, corner: Point): void {
    const turn = this.#intoWrittenOrder();
    const middleOf = ({ x = 0, y = 0 }: Partial<Point>): Point => plus(corner, turn({ x, y }));
    const placeOf = (node: GraphNode): Place => {
      const room = this.#layout.node(this.#nameOf(node));
      const { width, height } = this.#pieces.get(node) ?? room;
      return { ...middleOf(room), width, height };
    };
    const leave = (node: GraphNode, route: Point[]): Point[] =>
      beyond((this.#pieces.get(node)?.outline ?? cornersOf)(placeOf(node)), route);

    for (const node of this.#names.keys()) {
      sketch.include(cornersOf(placeOf(node)));
      if (!this.#pieces.has(node)) this.#drawGroup(sketch, node, placeOf(node));
    }
    for (const { edge, label, placed } of this.#edges) {
      const [from, to] = this.#anchorsOf(edge);
      const bends =
        from === to
          ? loopBends(placeOf(from), { ...label, ...middleOf(placed) })
          : (placed.points ?? []).slice(1, -1).map(middleOf);
      // An edge of a group ends at its border, unless the other end lies inside it.
      const start = isWithin(to, edge.from) ? from : edge.from;
      const end = isWithin(from, edge.to) ? to : edge.to;
      const route = leave(
        start,
        leave(end, [placeOf(from), ...bends, placeOf(to)].reverse()).reverse(),
      );
      drawConnector(sketch, edge, route);
      drawEndLabels(sketch, edge, route);
    }
    for (const { edge, label, placed } of this.#edges)
      drawEdgeLabel(sketch, label, middleOf(placed), this.#groundUnder(edge));
    for (const [node, piece] of this.#pieces) piece.draw(sketch, placeOf(node));
  }

  /** Dagre often puts a node's first branch last. Where it mostly did, this mirrors the layout. */
  #intoWrittenOrder(): (point: Point) => Point {
    const [along, across] = this.#isSideways ? (["x", "y"] as const) : (["y", "x"] as const);
    const nodes = [...this.#pieces.keys()].map((node) => this.#layout.node(this.#nameOf(node)));
    let inOrder = 0;
    for (const [index, earlier] of nodes.entries())
      for (const later of nodes.slice(index + 1))
        if (later[along] === earlier[along])
          inOrder += Math.sign((later[across] ?? 0) - (earlier[across] ?? 0));
    const breadth = this.#isSideways ? this.size.height : this.size.width;
    return (point) => (inOrder < 0 ? { ...point, [across]: breadth - point[across] } : point);
  }

  get #isSideways(): boolean {
    return this.#direction === "LR" || this.#direction === "RL";
  }

  #nameOf(node: GraphNode): string {
    return this.#names.get(node) ?? "";
  }

  #childrenOf(group: GraphNode | undefined): GraphNode[] {
    return [...this.#graph.nodes.values()].filter(({ parent }) => parent === group);
  }

  /** `leastWidth` is the room that it keeps for the titles of the groups around it. */
  #addNode(node: GraphNode, leastWidth = 0): void {
    const name = `n${this.#names.size}`;
    this.#names.set(node, name);
    const isOpenGroup =
      node.shape === "group" &&
      this.#graph.edges.some(({ from, to }) => isWithin(from, node) !== isWithin(to, node));
    if (!isOpenGroup) {
      const piece = this.#pieceOf(node);
      this.#pieces.set(node, piece);
      this.#layout.setNode(name, {
        width: Math.max(piece.width, leastWidth),
        height: piece.height,
      });
      return;
    }
    this.#layout.setNode(name, { width: 0, height: 0 });
    const titleWidth = Math.max(titleOf(node).width - 2 * GROUP_PADDING, leastWidth);
    for (const [index, child] of this.#childrenOf(node).entries()) {
      this.#addNode(child, index === 0 ? titleWidth : 0);
      this.#layout.setParent(this.#nameOf(child), name);
    }
  }

  #pieceOf(node: GraphNode): Piece {
    const hue = hueOf(this.#graph.colourOf(node));
    if (node.shape === "record") return recordPiece(node, hue);
    if (node.shape !== "group") return shapePiece(node.shape, node.label, hue, this.#isSideways);
    const inner = new Level(this.#graph, node, node.direction ?? this.#direction);
    const { width, height } = inner.size;
    return {
      width: Math.max(width, titleOf(node).width) + 2 * GROUP_PADDING,
      height: height + TITLE_HEIGHT + GROUP_PADDING + 6,
      outline: cornersOf,
      draw: (sketch, place) => {
        this.#drawGroup(sketch, node, place);
        const bottom = place.y + place.height / 2 - GROUP_PADDING;
        inner.draw(sketch, { x: place.x - width / 2, y: bottom - height });
      },
    };
  }

  /** Dagre joins no groups, so an edge leaves from a group's last node, and goes to its first. */
  #anchorsOf({ from, to }: Edge): [GraphNode, GraphNode] {
    const inside = (end: GraphNode, other: GraphNode): GraphNode[] => {
      const nodes = [...this.#pieces.keys()].filter((node) => isWithin(node, end));
      return nodes.length > 1 ? nodes.filter((node) => node !== other) : nodes;
    };
    return [inside(from, to).at(-1) ?? from, inside(to, from)[0] ?? to];
  }

  #addEdge(edge: Edge): void {
    const [from, to] = this.#anchorsOf(edge);
    const label = setEdgeLabel(edge);
    // Only a label with a size is given a place, and a loop is drawn towards that.
    const least = from === to ? 1 : 0;
    const placed: EdgeLabel = {
      width: Math.max(label.width, least),
      height: Math.max(label.height, least),
      labelpos: "c",
      minlen: edge.length ?? 1,
    };
    this.#layout.setEdge(this.#nameOf(from), this.#nameOf(to), placed, `e${this.#edges.length}`);
    this.#edges.push({ edge, label, placed });
  }

  #fillOf(group: GraphNode): Ink {
    const hue = hueOf(this.#graph.colourOf(group));
    return hue ? `${hue}Tint` : "panel";
  }

  #groundUnder({ from, to }: Edge): Ink {
    let group = from.parent;
    while (group && !isWithin(to, group)) group = group.parent;
    return group ? this.#fillOf(group) : "ground";
  }

  #drawGroup(sketch: Sketch, group: GraphNode, place: Place): void {
    const title = titleOf(group);
    sketch.path(boxPath(place, 8), { fill: this.#fillOf(group), stroke: "faint" }, "back");
    sketch.write(title, {
      x: place.x - (place.width - title.width) / 2 + 12,
      y: place.y - (place.height - TITLE_HEIGHT) / 2 + 2,
    });
  }
}

function titleOf({ label }: GraphNode): TextBlock {
  return setText(label.replaceAll("\n", " "), STYLES.heading);
}
