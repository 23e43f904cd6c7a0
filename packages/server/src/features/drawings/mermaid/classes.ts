import { type EdgeEnd, Graph, type GraphNode } from "./graph";
import { readLabel } from "./label";
import type { LineRule, Scanner } from "./scanner";
import { readStatements } from "./statements";

const NAME = "(`[^`\\n]+`|[\\p{L}\\p{N}_]+(?:[-.][\\p{L}\\p{N}_]+)*(?:~[\\w, ~]{1,60}~)?)";
const DECLARATION = new RegExp(
  String.raw`class ${NAME}(?:\[(".*?")\])?(?: ?::: ?([\w-]+))?(?: ?(<<.*?>>))?(?:\s*\{((?:\{\}|[^}])*)\})?`,
  "uy",
);
const RELATION = new RegExp(
  String.raw`^${NAME} ?("[^"]*")? ?(<\||[*o<]|\(\))?(--|\.\.)(\|>|[*>]|o(?=[ "])|\(\))? ?("[^"]*")? ?${NAME}(?: ?:(.*))?$`,
  "u",
);
const ENDS: Record<string, EdgeEnd> = {
  "<|": "triangle",
  "|>": "triangle",
  "*": "diamond",
  o: "hollow-diamond",
  "<": "open",
  ">": "open",
  "()": "circle",
};

/** `List~List~int~~` is `List<List<int>>`. A tilde at the start is a member's visibility. */
function withGenerics(text: string): string {
  return text.replace(/(?<=\w)~(?=\w)/g, "<").replace(/(?<=.)~/g, ">");
}

function addMember(node: GraphNode, written: string): void {
  const text = written.trim();
  const annotation = /^<<(.*)>>$/.exec(text)?.[1];
  if (annotation) node.annotation = `«${annotation}»`;
  else if (text) {
    const [fields = [], methods = []] = node.compartments;
    (text.includes("(") ? methods : fields).push([withGenerics(text)]);
    node.compartments = [fields, methods];
  }
}

export function readClasses(scanner: Scanner): Graph {
  const graph = new Graph("record");

  function mention(written: string): GraphNode {
    const name = written.replaceAll("`", "");
    const node = graph.mention(name.replace(/~.*/, ""));
    if (name !== node.id) node.label = withGenerics(name);
    return node;
  }

  const rules: LineRule[] = [
    [
      RELATION,
      (from, startLabel, start, line, end, endLabel, to, label) =>
        graph.connect({
          from: mention(from),
          to: mention(to),
          label: readLabel(label),
          line: line === "--" ? "solid" : "dashed",
          start: ENDS[start] ?? "none",
          end: ENDS[end] ?? "none",
          startLabel: readLabel(startLabel),
          endLabel: readLabel(endLabel),
        }),
    ],
    [
      /^namespace ([^\s{]+) ?\{$/,
      (label) => graph.enter(Object.assign(graph.mention(`\nnamespace ${label}`), { label })),
    ],
    [/^\}$/, () => graph.leave() || scanner.fail()],
    [
      new RegExp(`^note (?:for ${NAME} )?(".*")$`, "u"),
      (name, text) => graph.addNote(readLabel(text), name ? mention(name) : undefined),
    ],
    [new RegExp(`^(<<.*>>) ?${NAME}$`, "u"), (text, name) => addMember(mention(name), text)],
    [new RegExp(`^${NAME}:::([\\w-]+)$`, "u"), (name, style) => mention(name).classes.push(style)],
    [new RegExp(`^${NAME}(?: ?:(.*))?$`, "u"), (name, text) => addMember(mention(name), text)],
  ];

  return readStatements(scanner, graph, () => {
    const [, name, label, style, annotation = "", members = ""] = scanner.take(DECLARATION) ?? [];
    if (!name) return scanner.applyLine(rules);
    const node = mention(name);
    if (label) node.label = readLabel(label);
    if (style) node.classes.push(style);
    for (const member of [annotation, ...members.split("\n")]) addMember(node, member);
    scanner.expect(/ ?(?:[\n;]|$)/y);
  });
}
