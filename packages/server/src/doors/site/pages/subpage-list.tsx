import { publicPagePath } from "@aiwiki/protocol/addresses";
import type { NodeLabel } from "@aiwiki/protocol/nodes";
import type { ReactNode } from "react";
import type { PublicWiki } from "../../../features/publishing/public-wiki";
import type { Subpages } from "../../../features/publishing/subpages";
import type { Labels } from "../labels";
import { continuationQuery } from "../page-address";
import type { PageAnchors } from "../page-anchors";
import { More } from "./frame";

interface Props {
  wiki: PublicWiki;
  parent: NodeLabel;
  subpages: Subpages;
  anchors: PageAnchors;
  labels: Labels;
}

/** A large page's contents. An entry has the anchors that it had as a section, while the page was small. */
export function SubpageList({ wiki, parent, subpages, anchors, labels }: Props): ReactNode {
  const { entries, next_cursor } = subpages;
  const link = (node: NodeLabel): ReactNode => (
    <a id={anchors.of(node.id)} href={publicPagePath(wiki.slug, node)}>
      {node.title}
    </a>
  );
  return (
    <section className="subpages">
      <h2 className="label">{labels.contents}</h2>
      <ol>
        {entries.map(({ summary, children, child_count, ...entry }) => (
          <li key={entry.id} id={entry.id} dir="auto">
            <h3>{link(entry)}</h3>
            {summary && <p className="quiet">{summary}</p>}
            {children.length > 0 && (
              <ul>
                {children.map((child) => (
                  <li key={child.id} id={child.id}>
                    {link(child)}
                  </li>
                ))}
                {child_count > children.length && (
                  <li>
                    <a className="quiet" href={publicPagePath(wiki.slug, entry)}>
                      {labels.more(child_count - children.length)}
                    </a>
                  </li>
                )}
              </ul>
            )}
          </li>
        ))}
      </ol>
      {next_cursor !== null && (
        <More
          href={publicPagePath(wiki.slug, parent) + continuationQuery({ after: next_cursor })}
          label={labels.morePages}
        />
      )}
    </section>
  );
}
