import type { OperationOf } from "@aiwiki/protocol/operations";
import { possibleTargets } from "../links";
import type { Effect } from "./effect";
import { fullTarget, toStoredBody } from "./body";
import type { Draft, DraftNode } from "./draft";
import { appendText, patchText, shortIdsIn } from "./text-edits";

/** Gives a node this title and body. With the same body, it is a rename. */
export async function setText(
  draft: Draft,
  node: DraftNode,
  title: string,
  markdown: string,
): Promise<Effect> {
  const stored = markdown === node.body_md ? undefined : await toStoredBody(draft, markdown);
  if (!stored || stored.body_md === node.body_md) {
    if (title === node.title) return { changed: false };
    await draft.edit(node, { id: node.id, op: "rename", text: { title, body_md: node.body_md } });
    return { changed: true };
  }
  const { body_md, links, targets } = stored;
  // The agent is told only of missing links that it has just written.
  const older = new Set(possibleTargets([node.body_md]));
  await draft.edit(node, { id: node.id, op: "rewrite", text: { title, body_md }, links });
  return { changed: true, targets: targets.filter((target) => !older.has(target)) };
}

export async function rewriteNode(
  draft: Draft,
  node: DraftNode,
  { title = node.title, body_md }: OperationOf<"rewrite">,
): Promise<Effect> {
  const { version, body_md: before } = node;
  const effect = await setText(draft, node, title, body_md);
  return {
    ...effect,
    shortened_from_version: node.body_md.length * 2 < before.length ? version : undefined,
  };
}

export async function patchNode(
  draft: Draft,
  node: DraftNode,
  { edits }: OperationOf<"patch">,
): Promise<Effect> {
  await draft.load(
    [],
    edits.flatMap(({ find }) => shortIdsIn(find)),
  );
  return setText(
    draft,
    node,
    node.title,
    patchText(node.body_md, edits, (id) => fullTarget(draft, id)),
  );
}

export function appendToNode(
  draft: Draft,
  node: DraftNode,
  { text }: OperationOf<"append">,
): Promise<Effect> {
  return setText(draft, node, node.title, appendText(node.body_md, text));
}
