import type { NodeLabel } from "@aiwiki/protocol/nodes";
import type { ReactNode } from "react";
import type { PublicWiki } from "../../../features/publishing/public-wiki";
import type { Labels } from "../labels";
import { LinkItems } from "./frame";

const NEAREST = 2;

interface Props {
  wiki: PublicWiki;
  path: NodeLabel[];
  labels: Labels;
}

/** A long path shows the root and the nearest ancestors, and folds those between. */
export function Breadcrumbs({ wiki, path, labels }: Props): ReactNode {
  const folded = path.length > NEAREST + 2 ? path.slice(1, -NEAREST) : [];
  return (
    path.length > 0 && (
      <nav aria-label={labels.path}>
        <ol className="path quiet">
          <LinkItems wiki={wiki} nodes={path.slice(0, 1)} />
          {folded.length > 0 && (
            <li>
              <details>
                <summary aria-label={labels.wholePath}>…</summary>
                <ol>
                  <LinkItems wiki={wiki} nodes={folded} />
                </ol>
              </details>
            </li>
          )}
          <LinkItems wiki={wiki} nodes={path.slice(1 + folded.length)} />
        </ol>
      </nav>
    )
  );
}
