import type { OperationOf } from "@aiwiki/protocol/operations";
import { toEditedBody } from "../body";
import { textStep } from "../edit-node";
import type { Effect } from "../effect";
import type { Step } from "../step";
import type { WorkingNode, WorkingTree } from "../working-tree";
import { replacementsUnder } from "./replacements";

/** Replaces a literal text in every title and body of a subtree. */
export async function replaceText(
  tree: WorkingTree,
  { under_id, ...edit }: OperationOf<"replace">,
): Promise<Effect & { node: WorkingNode }> {
  const top = await tree.nodeNamed(under_id ?? tree.wiki.rootId);
  await tree.log.flush();
  const replaced = { nodes: 0, matches: 0, in_link_targets: 0 };
  const targets = new Set<string>();
  async function* steps(): AsyncGenerator<Step> {
    for await (const { id, before, after } of replacementsUnder(
      tree.wiki,
      top.id,
      edit,
      replaced,
    )) {
      const body = await toEditedBody(tree, before.body_md, after.body_md);
      for (const target of body.targets) targets.add(target);
      const step = textStep({ id, ...before }, after.title, body);
      if (step) yield { ...step, partOf: "replace" };
    }
  }
  await tree.reshape(steps());
  return {
    changed: replaced.nodes > 0,
    replaced,
    targets: [...targets],
    node: await tree.node(top.id),
  };
}
