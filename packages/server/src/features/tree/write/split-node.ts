import { shortId } from "@aiwiki/protocol/addresses";
import { WikiError } from "@aiwiki/protocol/errors";
import { createBreather } from "../../../support/breather";
import { nameOf } from "../refusals";
import { createNode } from "./add-node";
import type { Effect } from "./effect";
import { settleIds, splitJob } from "./new-nodes";
import type { Slot } from "./positions";
import { drawNodeId, type WorkingNode, type WorkingTree } from "./working-tree";

/** Makes a child of each heading's section. They go before its older children, as their text did. */
export async function splitNode(tree: WorkingTree, node: WorkingNode): Promise<Effect> {
  const { id, title, body_md: bodyBefore } = node;
  const [opening, ...sections] = await splitJob(title, bodyBefore);
  if (!opening || sections.length === 0) {
    throw new WikiError(
      "invalid_input",
      `${nameOf(node)} has no headings to split at. Patch some in, such as "## Topic", then split it.`,
    );
  }
  const newNodes = sections.map((section) => ({ ...section, id: drawNodeId() }));
  await tree.load(
    [],
    newNodes.map((each) => shortId(each.id)),
  );
  await settleIds(tree, newNodes);
  const text = { title, body_md: opening.body };
  await tree.edit(node, { id, op: "rewrite", text, bodyBefore, partOf: "split" });

  const breathe = createBreather();
  const placed = [node];
  let slot: Slot = "first";
  for (const section of newNodes) {
    const parent = placed[section.parent ?? 0] ?? node;
    const created = await createNode(tree, section, parent, parent === node ? slot : "last", {
      partOf: "split",
    });
    if (parent === node) slot = { side: "after", sibling: created.node };
    placed.push(created.node);
    await breathe();
  }
  return {
    changed: true,
    descendants: newNodes.length,
    sections: newNodes
      .filter(({ parent }) => parent === 0)
      .map((each) => ({ id: each.id, title: each.title })),
  };
}
