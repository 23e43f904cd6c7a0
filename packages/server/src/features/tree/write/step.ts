import type { PartOf, VersionOp } from "@aiwiki/protocol/history";
import type { NodeText } from "../versions/read-texts";

/** Takes one node to its next version. What is left out stays as it is. */
export interface Step {
  id: string;
  op: VersionOp;
  /** Given whenever the search index needs the text: when it changes, or the node comes back. */
  text?: NodeText;
  /** Given when an existing node's body changes: exactly the body that this one replaces. */
  bodyBefore?: string;
  isRetitled?: boolean;
  /** The uuids that the new body links to, if it has been parsed already. */
  links?: string[];
  /** `followed` is the sibling before it in its old place. */
  place?: { parent_id: string | null; position: number; followed: string | null };
  /** The top of the subtree with which it is deleted, or null to bring it back. */
  deletedWith?: string | null;
  mergedInto?: string;
  partOf?: PartOf;
  revertsTo?: number;
  undoes?: number[];
  /** Asks for `sameTitles` to name a sibling that already has this title. */
  checksTitle?: boolean;
}
