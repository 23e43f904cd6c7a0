import type { OperationOf } from "@aiwiki/protocol/operations";
import { possibleTargets } from "../../links/link-targets";
import { defineJob } from "../../../support/workers/jobs";
import type { Effect } from "./effect";
import { fullTarget, requireBodyFits, type StoredBody, toEditedBody } from "./body";
import type { WorkingTree, WorkingNode } from "./working-tree";
import { appendText, closesComment, endingOf } from "./append-text";
import { appendUnder } from "./append-under";
import { linkByName } from "./link-by-name";
import { patchText, shortIdsIn } from "./patch-text";
import type { Step } from "./step";

interface Appended extends StoredBody {
  ending: string;
}

const appendJob = defineJob("append", appendText, (body) => body.length);
const endingJob = defineJob("find a body's ending", endingOf, (body) => body.length);
const appendUnderJob = defineJob(
  "append under a heading",
  appendUnder,
  (body, _heading, text) => body.length + text.length,
);
// Matching a whole body loosely costs about a tenth of parsing it.
const patchJob = defineJob(
  "patch",
  patchText,
  (body, edits) =>
    (edits.reduce((length, { replace }) => length + replace.length, body.length) * edits.length) /
    10,
);

async function toWrittenBody(
  tree: WorkingTree,
  before: string,
  markdown: string,
): Promise<StoredBody> {
  return toEditedBody(tree, before, await linkByName(tree, before, markdown));
}

/** The step that gives a node this text, or null if it has it. */
export function textStep(
  { id, ...old }: Pick<WorkingNode, "id" | "title" | "body_md">,
  title: string,
  { body_md, links }: StoredBody,
): Step | null {
  const step = { id, text: { title, body_md }, isRetitled: title !== old.title };
  if (body_md !== old.body_md) return { ...step, op: "rewrite", bodyBefore: old.body_md, links };
  return step.isRetitled ? { ...step, op: "rename" } : null;
}

async function storeText(
  tree: WorkingTree,
  node: WorkingNode,
  title: string,
  body: StoredBody,
): Promise<Effect> {
  const step = textStep(node, title, body);
  if (step) await tree.edit(node, step);
  return { changed: step !== null, targets: step?.op === "rewrite" ? body.targets : [] };
}

/** Gives a node this title and body. With the same body, it is a rename. */
export async function setText(
  tree: WorkingTree,
  node: WorkingNode,
  title: string,
  markdown: string,
): Promise<Effect> {
  const body = await toWrittenBody(tree, node.body_md, markdown);
  return storeText(tree, node, title, body);
}

export async function rewriteNode(
  tree: WorkingTree,
  node: WorkingNode,
  { title = node.title, body_md }: OperationOf<"rewrite">,
): Promise<Effect> {
  const { version, body_md: before } = node;
  const effect = await setText(tree, node, title, body_md);
  return {
    ...effect,
    shortened_from_version: node.body_md.length * 2 < before.length ? version : undefined,
  };
}

export async function patchNode(
  tree: WorkingTree,
  node: WorkingNode,
  { edits }: OperationOf<"patch">,
): Promise<Effect> {
  const shortIds = edits.flatMap(({ find }) => shortIdsIn(find));
  await tree.load([], shortIds);
  const fullIds = new Map(shortIds.map((id) => [id, fullTarget(tree, id)]));
  return setText(tree, node, node.title, await patchJob(node.body_md, edits, fullIds));
}

/**
 * Parses only the body's ending, as the previous append left it, with the new text. Gives nothing
 * where there is no such ending, or the new text changes what stands before it.
 */
async function extendEnding(
  tree: WorkingTree,
  node: WorkingNode,
  text: string,
): Promise<Appended | undefined> {
  if (node.ending === undefined || closesComment(node.body_md, text)) return undefined;
  const before = await endingJob(node.ending);
  const { body_md: ending, targets } = await toWrittenBody(
    tree,
    before,
    await appendJob(before, text),
  );
  if (!ending.startsWith(before)) return undefined;
  const body_md = node.body_md + ending.slice(before.length);
  requireBodyFits(body_md);
  const older = new Set(targets.length > 0 ? possibleTargets([node.body_md]) : []);
  return { body_md, targets: targets.filter((target) => !older.has(target)), ending };
}

async function extendWhole(tree: WorkingTree, node: WorkingNode, text: string): Promise<Appended> {
  const body = await toWrittenBody(tree, node.body_md, await appendJob(node.body_md, text));
  return { ...body, ending: body.body_md };
}

export async function appendToNode(
  tree: WorkingTree,
  node: WorkingNode,
  { text, heading }: OperationOf<"append">,
): Promise<Effect> {
  if (heading !== undefined)
    return setText(tree, node, node.title, await appendUnderJob(node.body_md, heading, text));
  const body = (await extendEnding(tree, node, text)) ?? (await extendWhole(tree, node, text));
  const effect = await storeText(tree, node, node.title, body);
  node.ending = body.ending;
  return effect;
}
