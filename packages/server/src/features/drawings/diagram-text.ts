import { diagramWithoutComments } from "@aiwiki/protocol/markdown/hidden-notes";
import { Undrawable } from "./fault";
import type { Graph } from "./mermaid/graph";
import { readDiagram } from "./mermaid/read-diagram";
import type { Sequence, Step } from "./mermaid/sequence";

function labelsOfStep(step: Step): string[] {
  if (step.kind !== "frame") return "label" in step ? [step.label] : [];
  const labels = step.branches.flatMap(({ label, steps }) => [
    label,
    ...steps.flatMap(labelsOfStep),
  ]);
  // Its label is a colour.
  return step.type === "rect" ? labels.slice(1) : labels;
}

function labelsOf(diagram: Graph | Sequence): string[] {
  if (diagram.kind === "sequence")
    return [
      ...[...diagram.boxes, ...diagram.participants].map(({ label }) => label),
      ...diagram.steps.flatMap(labelsOfStep),
    ];
  return [
    ...[...diagram.nodes.values()].flatMap(({ label, compartments }) => [
      label,
      ...compartments.flat().map((row) => row.join(" ")),
    ]),
    ...diagram.edges.map(({ label }) => label),
  ];
}

/** What a reader sees of a diagram: each label on a line, or its source where it can't be drawn. */
export function diagramText(source: string): string {
  try {
    const { title, diagram } = readDiagram(source);
    const labels = [title, ...labelsOf(diagram)].map((label) => label.replace(/\s+/g, " ").trim());
    return labels.filter(Boolean).join("\n");
  } catch (error) {
    if (!(error instanceof Undrawable)) throw error;
    return diagramWithoutComments(source);
  }
}
