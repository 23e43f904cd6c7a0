import { shortId } from "@aiwiki/protocol/addresses";
import { WikiError } from "@aiwiki/protocol/errors";
import {
  type ChangeRequest,
  type ChangeResult,
  type Operation,
  type Outcome,
} from "@aiwiki/protocol/operations";
import { type Access, requirePermission } from "../../access/permissions";
import { createBreather } from "../../../support/breather";
import type { Database } from "../../../database/connect";
import { missingFilesIn } from "../../links/file-uses";
import { type BodyEdit, checkDiagrams } from "../../drawings/check-diagrams";
import { possibleTargets } from "../../links/link-targets";
import { nameOf } from "../refusals";
import { addNodes } from "./add-node";
import { countBrokenLinks, deleteNode } from "./delete-node";
import { WorkingTree, type WorkingNode } from "./working-tree";
import { appendToNode, patchNode, rewriteNode, setText } from "./edit-node";
import type { Effect } from "./effect";
import { mergeNode } from "./merge-node";
import { moveNode } from "./move-node";
import { type NewNode, planNewNodes, settleIds } from "./new-nodes";
import { replaceText } from "./replace/replace-text";
import { restoreNode } from "./restore-node";
import { splitNode } from "./split-node";
import type { LockedWiki } from "../../transactions/wiki-lock";
import { writeOnce } from "./write-once";

type NodeOperation = Exclude<Operation, { op: "add" | "replace" }>;

interface Applied extends Effect {
  node: WorkingNode;
  /** The node's version before the whole change. */
  startVersion: number;
}

function asApplied(tree: WorkingTree, effect: Effect & { node: WorkingNode }): Applied {
  return { ...effect, startVersion: effect.node.version - tree.log.stepsOf(effect.node.id) };
}

function namedIds(operation: Operation, rootId: string): string[] {
  if (operation.op === "replace") return [operation.under_id ?? rootId];
  const ids = [operation.op === "add" ? (operation.parent_id ?? rootId) : operation.node_id];
  if (operation.op === "move") ids.push(operation.parent_id);
  if (operation.op === "merge") ids.push(operation.into_id);
  const siblingId =
    "after_id" in operation || "before_id" in operation
      ? (operation.after_id ?? operation.before_id)
      : undefined;
  return siblingId === undefined ? ids : [...ids, siblingId];
}

function writtenTexts(operation: Operation): string[] {
  if (operation.op === "patch")
    return operation.edits.flatMap(({ find, replace }) => [find, replace]);
  if (operation.op === "append") return [operation.text];
  return "body_md" in operation ? [operation.body_md ?? ""] : [];
}

function addedText(operation: Operation): string {
  const texts =
    operation.op === "patch"
      ? operation.edits.map(({ replace }) => replace)
      : writtenTexts(operation);
  return texts.join("\n\n");
}

/** Reads in one round trip all that the operations name, and gives the new nodes their ids and refs. */
async function prepare(
  tree: WorkingTree,
  operations: readonly Operation[],
  newNodes: readonly NewNode[][],
): Promise<void> {
  await tree.load(
    operations.flatMap((operation) => namedIds(operation, tree.wiki.rootId)),
    [
      ...possibleTargets(operations.flatMap(writtenTexts)),
      ...newNodes.flat().map(({ id }) => shortId(id)),
    ],
  );
  await settleIds(tree, newNodes.flat());
  operations.forEach((operation, index) => {
    const top = newNodes[index]?.[0];
    if (operation.op !== "add" || operation.ref === undefined || !top) return;
    if (tree.refs.has(`@${operation.ref}`)) {
      throw new WikiError(
        "invalid_input",
        `Two adds have the ref "${operation.ref}". Give each its own.`,
        { operation: index },
      );
    }
    tree.refs.set(`@${operation.ref}`, top.id);
  });
}

function runOn(tree: WorkingTree, node: WorkingNode, operation: NodeOperation): Promise<Effect> {
  switch (operation.op) {
    case "rewrite":
      return rewriteNode(tree, node, operation);
    case "patch":
      return patchNode(tree, node, operation);
    case "append":
      return appendToNode(tree, node, operation);
    case "rename":
      return setText(tree, node, operation.title, node.body_md);
    case "move":
      return moveNode(tree, node, operation);
    case "delete":
      return deleteNode(tree, node, operation);
    case "merge":
      return mergeNode(tree, node, operation);
    case "split":
      return splitNode(tree, node);
    case "restore":
      return restoreNode(tree, node, operation);
  }
}

function versionConflict(node: WorkingNode, startVersion: number, expected: number): WikiError {
  const countsOwnSteps = expected > startVersion && expected <= node.version;
  const advice = countsOwnSteps
    ? "Earlier operations of the same change don't count, so"
    : "Redo your edit on its current text, keeping what has changed, and";
  return new WikiError(
    "version_conflict",
    `${nameOf(node)} is at version ${startVersion}, not ${expected}. ${advice} send it with expected_version ${startVersion}.`,
  );
}

// The refusals that a caller mends by looking at the text as it now stands.
const SHOWS_CURRENT_TEXT = ["version_conflict", "patch_not_found", "patch_ambiguous"];

/** Only an append takes a title: it could pass to another node between a read and a write. */
function subjectOf(tree: WorkingTree, { op, node_id }: NodeOperation): Promise<WorkingNode> {
  if (op === "restore") return tree.anyNode(node_id);
  return op === "append" ? tree.nodeNamed(node_id) : tree.node(node_id);
}

async function applyToNode(tree: WorkingTree, operation: NodeOperation): Promise<Applied> {
  const { node_id: given, expected_version: expected } = operation;
  const node = await subjectOf(tree, operation);
  const startVersion = node.version - tree.log.stepsOf(node.id);
  try {
    if (expected !== undefined && expected !== startVersion && !tree.refs.has(given)) {
      throw versionConflict(node, startVersion, expected);
    }
    const effect = await runOn(tree, node, operation);
    return effect.node
      ? asApplied(tree, { ...effect, node: effect.node })
      : { ...effect, node, startVersion };
  } catch (error) {
    if (error instanceof WikiError && SHOWS_CURRENT_TEXT.includes(error.code)) {
      error.details.node_id = node.id;
      // Earlier operations on the node are about to be rolled back, so their text is not current.
      if (node.version === startVersion)
        error.details.current = { version: startVersion, title: node.title, body_md: node.body_md };
    }
    throw error;
  }
}

async function applyOne(
  tree: WorkingTree,
  operation: Operation,
  newNodes: readonly NewNode[],
): Promise<Applied> {
  if (operation.op === "replace") return asApplied(tree, await replaceText(tree, operation));
  if (operation.op !== "add") return applyToNode(tree, operation);
  const effect = await addNodes(tree, operation, newNodes);
  return { ...effect, node: await tree.node(newNodes[0]?.id ?? ""), startVersion: 0 };
}

function unlessEmpty<Item>(list: Item[]): Item[] | undefined {
  return list.length > 0 ? list : undefined;
}

function toOutcome(
  tree: WorkingTree,
  { node, startVersion, targets = [], ...effect }: Applied,
): Outcome {
  const missing = [...new Set(targets)].filter((target) => tree.leadsNowhere(target));
  return {
    id: node.id,
    version: startVersion + tree.log.stepsOf(node.id),
    title: node.title,
    ...effect,
    same_title_id: startVersion === 0 ? tree.log.sameTitles.get(node.id) : undefined,
    missing_links: unlessEmpty(missing),
  };
}

/** For a feature that already holds the wiki's lock. `newNodes` is what `planNewNodes` gave. */
export async function applyUnderLock(
  wiki: LockedWiki,
  request: ChangeRequest,
  newNodes: readonly NewNode[][] = [],
): Promise<ChangeResult> {
  const { operations } = request;
  const tree = new WorkingTree(wiki, request);
  await prepare(tree, operations, newNodes);
  const breathe = createBreather();
  const applied: Applied[] = [];
  const diagramEdits: BodyEdit[][] = [];
  for (const [index, operation] of operations.entries()) {
    try {
      const one = await applyOne(tree, operation, newNodes[index] ?? []);
      await tree.log.requireUnlocked();
      const credentials = unlessEmpty([...new Set(tree.log.credentials.splice(0))]);
      applied.push({
        ...one,
        credentials,
        missing_files: unlessEmpty(
          await missingFilesIn(wiki.db, wiki.wikiId, addedText(operation)),
        ),
        named_links: unlessEmpty(
          Array.from(tree.namedLinks, ([name, matches]) => ({ name, matches })),
        ),
      });
      tree.namedLinks.clear();
      diagramEdits.push(tree.log.diagramEdits.splice(0));
    } catch (error) {
      if (!(error instanceof WikiError)) throw error;
      const which =
        operations.length > 1
          ? `operations.${index} (${operation.op}) failed, so nothing was written: `
          : "";
      throw new WikiError(error.code, which + error.message, {
        ...error.details,
        operation: index,
      });
    }
    await breathe();
  }
  await tree.load(
    [],
    applied.flatMap(({ targets = [] }) => targets),
  );
  const change_id = await tree.log.finish({ note: request.note, runKey: request.run_key });
  const deletes = applied.filter((_, index) => operations[index]?.op === "delete");
  const brokenLinks = await countBrokenLinks(
    wiki,
    deletes.map(({ node }) => node.id),
  );
  for (const one of deletes) one.broken_links = brokenLinks.get(one.node.id) || undefined;
  const undrawn = await checkDiagrams(wiki.wikiId, diagramEdits);
  for (const [index, one] of applied.entries())
    one.undrawn_diagrams = unlessEmpty(undrawn[index] ?? []);
  return {
    change_id,
    revision: wiki.revision,
    nodes: applied.map((one) => toOutcome(tree, one)),
  };
}

/** The one way in which any door writes nodes: all the operations, in order, or none. */
export async function applyChange(
  db: Database,
  access: Access,
  request: ChangeRequest,
): Promise<ChangeResult> {
  const action = request.operations.some(({ op }) => op === "restore") ? "restore" : "write";
  requirePermission(access, action);
  const newNodes = await planNewNodes(request.operations);
  return writeOnce(db, access, action, request, (wiki) => applyUnderLock(wiki, request, newNodes));
}
