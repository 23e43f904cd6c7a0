import { sourceOf } from "@aiwiki/protocol/drawings/drawables";
import type { UndrawnDiagram } from "@aiwiki/protocol/drawings/model";
import { LIMITS } from "@aiwiki/protocol/limits";
import { defineJob } from "../../support/workers/jobs";
import { orderDrawings } from "./drawing-queue";
import { Undrawable } from "./fault";
import { findDrawables, type Found } from "./find-drawables";
import { readDiagram } from "./mermaid/read-diagram";

export interface BodyEdit {
  id: string;
  before: string;
  after: string;
}

const DRAWN_AHEAD = 20;

export function mayHoldDiagrams(markdown: string): boolean {
  return /mermaid/i.test(markdown);
}

function diagramsIn(markdown: string): Found[] {
  return mayHoldDiagrams(markdown)
    ? findDrawables(markdown).filter(({ part }) => part.kind === "diagram")
    : [];
}

function sortNewDiagrams(edits: BodyEdit[]): { sound: Found[]; undrawn: UndrawnDiagram[] } {
  const sound: Found[] = [];
  const undrawn: UndrawnDiagram[] = [];
  for (const { id, before, after } of edits) {
    const older = new Set(diagramsIn(before).map(({ digest }) => digest));
    for (const [index, found] of diagramsIn(after).entries()) {
      if (older.has(found.digest)) continue;
      try {
        readDiagram(sourceOf(found.part));
        sound.push(found);
      } catch (error) {
        if (!(error instanceof Undrawable)) throw error;
        undrawn.push({ node_id: id, number: index + 1, ...error.fault });
      }
    }
  }
  return { sound: sound.slice(0, DRAWN_AHEAD), undrawn: undrawn.slice(0, LIMITS.findings) };
}

const sortJob = defineJob("check diagrams", sortNewDiagrams, (edits) =>
  edits.reduce((size, { before, after }) => size + before.length + after.length, 0),
);

/**
 * For each operation of a change, the diagrams that it wrote and that will show as code. They are
 * only read, so the write waits for no layout. The others are drawn meanwhile, for their first reader.
 */
export async function checkDiagrams(
  wikiId: string,
  editsByOperation: readonly BodyEdit[][],
): Promise<UndrawnDiagram[][]> {
  const byNode = new Map<string, BodyEdit & { operation: number }>();
  for (const [operation, edits] of editsByOperation.entries())
    for (const edit of edits)
      byNode.set(edit.id, { ...edit, before: (byNode.get(edit.id) ?? edit).before, operation });
  if (byNode.size === 0) return [];
  const { sound, undrawn } = await sortJob([...byNode.values()]);
  orderDrawings(wikiId, sound);
  return editsByOperation.map((_, index) =>
    undrawn.filter(({ node_id }) => byNode.get(node_id)?.operation === index),
  );
}
