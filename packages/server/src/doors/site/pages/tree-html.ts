import { publicPagePath, shortId } from "@aiwiki/protocol/addresses";
import type { TreeLevel, TreeRow } from "../../../features/publishing/tree-around";
import type { Labels } from "../labels";
import { continuationQuery } from "../page-address";
import { concat, escapeHtml } from "../span-html";

export interface TreeView {
  levels: readonly TreeLevel[];
  /** The page that is open. */
  currentId?: string | undefined;
}

/** Written as text, since React would spend longer on these rows than on the rest of a page. */
export function treeHtml({ levels, currentId }: TreeView, slug: string, labels: Labels): string {
  function link(node: TreeRow, isOpen: boolean, text = node.title): string {
    const state = isOpen ? ' class="open"' : ' class="closed"';
    const current = node.id === currentId ? ' aria-current="page"' : "";
    return `<a href="${escapeHtml(publicPagePath(slug, node))}"${node.has_children ? state : ""}${current}>${escapeHtml(text)}</a>`;
  }

  function more(href: string, label: string): string {
    // Each page would give a crawler one more batch of the same list.
    return `<li><a class="quiet" href="${escapeHtml(href)}" rel="nofollow">${label}</a></li>`;
  }

  function items(depth: number): string {
    const level = levels[depth];
    if (!level) return "";
    const { parent, rows, hasEarlier, hasLater } = level;
    const listing = publicPagePath(slug, parent);
    const after = shortId(rows.at(-1)?.id ?? "");
    return (
      (hasEarlier ? more(listing, labels.earlierPages) : "") +
      concat(rows, (row) => {
        const below = levels[depth + 1]?.parent.id === row.id ? items(depth + 1) : "";
        return `<li>${link(row, below !== "")}${below && `<ul>${below}</ul>`}</li>`;
      }) +
      (hasLater ? more(listing + continuationQuery({ after }), labels.morePages) : "")
    );
  }

  const root = levels[0]?.parent;
  return root
    ? `<li>${link({ ...root, has_children: false }, false, labels.homePage)}</li>${items(0)}`
    : "";
}
