import { readNodeId } from "@aiwiki/protocol/addresses";
import { lineSpans, linesOf } from "@aiwiki/protocol/diff/lines";
import {
  findNamedLinks,
  mayHoldNamedLinks,
  type NamedLink,
  possibleNamedLinks,
} from "@aiwiki/protocol/markdown/named-links";
import { replaceLinksIn } from "@aiwiki/protocol/markdown/node-links";
import { createBreather } from "../../../support/breather";
import { defineJob } from "../../../support/workers/jobs";
import type { WorkingTree } from "./working-tree";

const MOST_REPORTED = 50;

/** Those in changed lines, less any that the replaced lines held too. */
function addedLinks(before: string, after: string): NamedLink[] {
  const [oldLines, newLines] = [linesOf(before), linesOf(after)];
  const changed = lineSpans(oldLines, newLines);
  const spans = changed.filter(({ to }) => newLines.slice(...to).some(mayHoldNamedLinks));
  if (spans.length === 0) return [];
  const replaced = new Set(
    possibleNamedLinks(changed.flatMap(({ from }) => oldLines.slice(...from)).join("\n")),
  );
  const lineStarts = [0];
  for (const line of newLines) lineStarts.push((lineStarts.at(-1) ?? 0) + line.length + 1);
  const links = findNamedLinks(after).values();
  const added: NamedLink[] = [];
  let link = links.next().value;
  for (const { to } of spans) {
    for (; link && link.start < (lineStarts[to[1]] ?? 0); link = links.next().value) {
      const isInSpan = link.start >= (lineStarts[to[0]] ?? 0);
      if (isInSpan && !replaced.has(after.slice(link.start, link.end))) added.push(link);
    }
  }
  return added;
}

const addedLinksJob = defineJob("find added links", addedLinks, (_before, after) => after.length);

/** The live nodes that a name stands for. An id wins over a title. */
async function idsNamed(tree: WorkingTree, name: string): Promise<string[]> {
  const id = readNodeId(name) ?? "";
  const node = tree.presenceOf(id);
  if (node) return tree.leadsNowhere(id) ? [] : [node.id];
  const ref = tree.refs.get(name);
  if (ref) return [ref];
  return (await tree.titles.nodesTitled(name, "in the end")).map((found) => found.id);
}

/** Makes a node link of each link by name that a write adds, if it names exactly one node. */
export async function linkByName(
  tree: WorkingTree,
  before: string,
  after: string,
): Promise<string> {
  if (tree.isVerbatim || !mayHoldNamedLinks(after)) return after;
  const links = await addedLinksJob(before, after);
  const names = [...new Set(links.map(({ name }) => name))];
  await tree.load(
    [],
    names.flatMap((name) => readNodeId(name) ?? []),
  );
  await tree.titles.load(names);
  const breathe = createBreather();
  const ids = new Map<string, string[]>();
  for (const name of names) {
    const found = await idsNamed(tree, name);
    ids.set(name, found);
    if (tree.namedLinks.size < MOST_REPORTED)
      tree.namedLinks.set(name, (["none", "one"] as const)[found.length] ?? "several");
    await breathe();
  }
  return replaceLinksIn(after, links, ({ name, ending }, source) => {
    const [id, other] = ids.get(name) ?? [];
    return id && !other ? `[[node:${id}${ending}]]` : source;
  });
}
