import { shortId } from "@aiwiki/protocol/addresses";
import { WikiError } from "@aiwiki/protocol/errors";
import { LIMITS } from "@aiwiki/protocol/limits";
import { type DocumentSection, splitDocument } from "@aiwiki/protocol/markdown/sections";
import type { Operation } from "@aiwiki/protocol/operations";
import { createBreather } from "../../../support/breather";
import { defineJob } from "../../../support/workers/jobs";
import { type WorkingTree, drawNodeId } from "./working-tree";

export interface NewNode extends DocumentSection {
  id: string;
}

function requireFewEnough(count: number): void {
  if (count <= LIMITS.nodesAddedPerChange) return;
  throw new WikiError(
    "limit_exceeded",
    `One change may add at most ${LIMITS.nodesAddedPerChange} nodes. Send these in several changes.`,
  );
}

export const splitJob = defineJob(
  "split a document",
  (title: string, document: string) => {
    const sections = splitDocument(title, document, LIMITS.documentBlocks);
    // Refused here, so that they are never copied to the main thread.
    requireFewEnough(sections.length);
    return sections;
  },
  (_title, document) => document.length,
);

/** The nodes that each operation adds, with ids that `settleIds` has yet to check. It needs no lock. */
export async function planNewNodes(operations: readonly Operation[]): Promise<NewNode[][]> {
  const breathe = createBreather();
  const planned: NewNode[][] = [];
  let count = 0;
  for (const operation of operations) {
    let sections: DocumentSection[] = [];
    if (operation.op === "add") {
      const { title, body_md: body = "" } = operation;
      sections = operation.split_headings
        ? await splitJob(title, body)
        : [{ title, body, parent: null }];
    }
    count += sections.length;
    requireFewEnough(count);
    planned.push(sections.map((section) => ({ ...section, id: drawNodeId() })));
    await breathe();
  }
  return planned;
}

/** Draws again each id whose short form the wiki, or another new node, already has. */
export async function settleIds(tree: WorkingTree, newNodes: readonly NewNode[]): Promise<void> {
  const taken = tree.newShortIds;
  requireFewEnough(taken.size + newNodes.length);
  for (const node of newNodes) {
    while (taken.has(shortId(node.id)) || tree.presenceOf(shortId(node.id)) !== null) {
      node.id = drawNodeId();
      await tree.load([], [shortId(node.id)]);
    }
    taken.add(shortId(node.id));
    tree.titles.plan(node);
  }
}
