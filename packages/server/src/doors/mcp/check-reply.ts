import { isUuid, shortId } from "@aiwiki/protocol/addresses";
import type {
  BrokenLink,
  CheckReport,
  Finding,
  FindingGroup,
  FindingKind,
} from "@aiwiki/protocol/check";
import type { NodeLabel } from "@aiwiki/protocol/nodes";
import { mention, nodeLine } from "./format";
import { cutToTokens, mostTokens } from "./most-tokens";

const REPLY_TOKENS = 1000;
/** For the first line, and for each kind's heading and last line, without its cursor. */
const OWN_WORDS_TOKENS = 22;
const TITLE_TOKENS = 28;
const TARGET_TOKENS = 64;
const WORST_FEW = 3;
const ALIKE_SHOWN = 3;

const HEADINGS: Record<FindingKind, [name: string, mend: string]> = {
  broken_links: ["Broken links", "patch_node"],
  missing_files: ["Missing files", "attach_file and patch_node"],
  like_titles: ["Like titles", "merge_node or rename_node"],
  like_bodies: ["Near-duplicate bodies", "merge_node"],
  oversized: ["Oversized", "split_node"],
  empty: ["Empty", "append_to_node or delete_node"],
  overcrowded: ["Overcrowded", "group with move_node"],
  untouched: ["Longest untouched", "patch_node if outdated"],
};

function briefly<Node extends NodeLabel>(node: Node): Node {
  return { ...node, title: cutToTokens(node.title, TITLE_TOKENS) };
}

function targetLine({ reason, target, node }: BrokenLink): string {
  if (reason === "deleted" && node) return `To deleted ${mention(briefly(node))}, in:`;
  const written = cutToTokens(
    isUuid(target) ? shortId(target) : target.replace(/\s/g, " "),
    TARGET_TOKENS,
  );
  if (reason === "unknown") return `To unknown node ${written}, in:`;
  return `${written}${node ? ` (may mean ${shortId(node.id)})` : ""}, in:`;
}

function findingText(
  kind: FindingKind,
  { nodes, amount = 0, link }: Finding,
  previous: Finding | undefined,
): string {
  const named = `  ${nodes
    .slice(0, ALIKE_SHOWN)
    .map((node) => nodeLine(briefly(node)))
    .join(", ")}`;
  if (link) return link.target === previous?.link?.target ? named : `${targetLine(link)}\n${named}`;
  if (kind === "oversized") return `${named} ${Math.round(amount / 1000)} KB`;
  if (kind === "overcrowded") return `${named} ${amount} children`;
  if (kind === "untouched") return `${named} ${nodes[0]?.updated_at.slice(0, 10)}`;
  return amount > ALIKE_SHOWN ? `${named} and ${amount - ALIKE_SHOWN} more` : named;
}

/** A kind's first `count` findings, and the cursor for the rest if there are any. */
function excerpt(
  { kind, findings, has_more }: FindingGroup,
  count: number,
): { lines: string[]; cursor: string } {
  const hasRest = has_more || count < findings.length;
  return {
    lines: findings
      .slice(0, count)
      .map((finding, index) => findingText(kind, finding, findings[index - 1])),
    cursor: hasRest ? (findings[count - 1]?.cursor ?? kind) : "",
  };
}

function excerptTokens(group: FindingGroup, count: number): number {
  const { lines, cursor } = excerpt(group, count);
  return mostTokens([...lines, cursor].join("\n"));
}

/** The kinds take turns until each has its worst few. What room is left goes to the earlier kinds. */
function shareRoom(groups: readonly FindingGroup[]): Map<FindingGroup, number> {
  const counts = new Map<FindingGroup, number>();
  let left = REPLY_TOKENS - OWN_WORDS_TOKENS;
  for (const group of groups) left -= OWN_WORDS_TOKENS + excerptTokens(group, 0);
  function showAnother(group: FindingGroup): boolean {
    const count = counts.get(group) ?? 0;
    if (count === group.findings.length) return false;
    const cost = excerptTokens(group, count + 1) - excerptTokens(group, count);
    if (cost > left) return false;
    left -= cost;
    counts.set(group, count + 1);
    return true;
  }
  for (let round = 0; round < WORST_FEW; round += 1) groups.forEach(showAnother);
  for (const group of groups) while (showAnother(group));
  return counts;
}

export function checkReply({ node_count, groups }: CheckReport, isOfOneKind: boolean): string {
  if (isOfOneKind && groups.every(({ findings }) => findings.length === 0))
    return "No more of this kind.";
  const counts = shareRoom(groups);
  const sections = groups.flatMap((group) => {
    const [name, mend] = HEADINGS[group.kind];
    const { lines, cursor } = excerpt(group, counts.get(group) ?? 0);
    return [
      `${name}: ${group.count} (${mend})`,
      ...lines,
      ...(cursor ? [`More: cursor "${cursor}"`] : []),
    ];
  });
  const checked = `Nodes checked: ${node_count}.`;
  if (sections.length === 0) return `${checked} Nothing found.`;
  return [
    isOfOneKind ? checked : `${checked} Kinds not listed have no findings.`,
    ...sections,
  ].join("\n");
}
