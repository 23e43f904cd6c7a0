import { LIMITS } from "@aiwiki/protocol/limits";
import { blankDiagramNotes } from "@aiwiki/protocol/markdown/hidden-notes";
import { requireAtMost, Undrawable } from "../fault";
import { readClasses } from "./classes";
import { readEntities } from "./entities";
import { readFlowchart } from "./flowchart";
import type { Graph } from "./graph";
import { readLabel } from "./label";
import { Scanner } from "./scanner";
import { readSequence, type Sequence } from "./sequence";
import { readStates } from "./states";

export interface TitledDiagram {
  title: string;
  diagram: Graph | Sequence;
}

const KINDS: [RegExp, (scanner: Scanner) => Graph | Sequence][] = [
  [/(?:flowchart(?:-elk)?|graph)\b/y, readFlowchart],
  [/sequenceDiagram\b/y, readSequence],
  [/stateDiagram(?:-v2)?\b/y, readStates],
  [/classDiagram(?:-v2)?\b/y, readClasses],
  [/erDiagram\b/y, readEntities],
];

/** In front matter, or as a statement. */
const TITLE = /(?<![^])\n*---\n[^]*?\n---$|^title:? ["\p{L}\p{N}].*/gmu;
const LONGEST_LINE = 2000;

/** Reads Mermaid's syntax, or throws `Undrawable`. */
export function readDiagram(source: string): TitledDiagram {
  requireAtMost(source.length, LIMITS.diagramCharacters);
  // Short lines with single spaces leave the patterns little to try twice.
  const lines = blankDiagramNotes(source)
    .split("\n")
    .map((line) => line.replace(/\s+/g, " ").trim());
  for (const { length } of lines) requireAtMost(length, LONGEST_LINE);
  const text = lines.join("\n");
  let title = "";
  const scanner = new Scanner(
    text.replace(TITLE, (aside, at: number) => {
      // Inside braces, such a line is a class's member or an entity's attribute.
      if (aside.startsWith("title") && text.lastIndexOf("{", at) > text.lastIndexOf("}", at))
        return aside;
      title ||= /^title:? (.*)/m.exec(aside)?.[1] ?? "";
      return aside.replace(/.+/g, "");
    }),
  );
  scanner.nextStatement();
  const [, read] = KINDS.find(([keyword]) => scanner.take(keyword)) ?? [];
  if (!read) throw new Undrawable({ reason: "unsupported" });
  const diagram = read(scanner);
  const count = diagram.kind === "graph" ? diagram.nodes.size : diagram.participants.length;
  if (count === 0) scanner.fail();
  return { title: readLabel(title), diagram };
}
