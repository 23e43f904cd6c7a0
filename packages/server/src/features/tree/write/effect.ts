import type { Outcome } from "@aiwiki/protocol/operations";
import type { WorkingNode } from "./working-tree";

/** What one operation did. */
export interface Effect extends Pick<
  Outcome,
  | "changed"
  | "descendants"
  | "shortened_from_version"
  | "credentials"
  | "named_links"
  | "missing_files"
  | "broken_links"
  | "replaced"
  | "sections"
  | "undrawn_diagrams"
> {
  /** The targets of the links that it wrote. */
  targets?: string[];
  /** The node to report, if it is not the one that the operation named. */
  node?: WorkingNode;
}
