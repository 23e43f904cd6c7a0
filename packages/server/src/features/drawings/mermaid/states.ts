import { Graph, type GraphNode } from "./graph";
import { readLabel } from "./label";
import type { LineRule, Scanner } from "./scanner";
import { readStatements } from "./statements";

const STATE = String.raw`((?:\[\*\]|(?:[^\s:{}"<>-]|-(?!->))+)(?: ?::: ?[\w-]+)?)`;

function line(pattern: string): RegExp {
  return new RegExp(`^${pattern}$`, "u");
}

export function readStates(scanner: Scanner): Graph {
  const graph = new Graph("rounded");
  const described = new Set<GraphNode>();
  /** How many `--` each group has had. Each of its regions has a start and a stop of its own. */
  const regions = new Map<GraphNode | undefined, number>();

  function state(written: string, terminal: "start" | "stop" = "start"): GraphNode {
    const [id = "", name] = written.split(/ ?::: ?/);
    const { openGroup } = graph;
    const region = `${openGroup?.id} ${regions.get(openGroup)}`;
    const node = graph.mention(id === "[*]" ? `\n${terminal} ${region}` : id);
    if (id === "[*]") Object.assign(node, { shape: terminal, label: "" });
    if (name) node.classes.push(name);
    return node;
  }

  function describe(node: GraphNode, text: string): void {
    node.label = (described.has(node) ? `${node.label}\n` : "") + readLabel(text);
    described.add(node);
  }

  const rules: LineRule[] = [
    [
      line(`${STATE} ?--> ?${STATE}(?: ?:(.*))?`),
      (from, to, label) =>
        graph.connect({
          from: state(from),
          to: state(to, "stop"),
          label: readLabel(label),
          line: "solid",
          start: "none",
          end: "arrow",
        }),
    ],
    [
      line(String.raw`state ${STATE} ?(?:<<|\[\[)(choice|fork|join)(?:>>|\]\])`),
      (id, role) =>
        Object.assign(state(id), { label: "", shape: role === "choice" ? "diamond" : "bar" }),
    ],
    [
      line(String.raw`state (?:("[^"]*") as )?${STATE}(?: ?:(.*))? ?(\{)?`),
      (name, id, text, brace) => {
        const node = state(id);
        if (name || text) describe(node, name || text);
        if (brace || scanner.take(/\n\{/y)) graph.enter(node);
      },
    ],
    [/^\}$/, () => graph.leave() || scanner.fail()],
    [/^--$/, () => regions.set(graph.openGroup, (regions.get(graph.openGroup) ?? 0) + 1)],
    [
      line(`note (?:left|right) of ${STATE}(?: ?:(.+))?`),
      (id, text) =>
        graph.addNote(readLabel(text || (scanner.expect(/(.*?)\nend note/sy)[1] ?? "")), state(id)),
    ],
    [/^hide empty description$|^scale \d+ width$/, () => undefined],
    [line(`${STATE} ?:(?!::)(.+)`), (id, text) => describe(state(id), text)],
    [line(STATE), (id) => state(id)],
  ];
  return readStatements(scanner, graph, () => scanner.applyLine(rules));
}
