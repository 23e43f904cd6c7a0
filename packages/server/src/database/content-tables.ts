import type { VersionOp } from "@aiwiki/protocol/history";
import type { ActorKind } from "@aiwiki/protocol/nodes";
import type { Timestamp } from "./timestamp";

/** What a wiki holds. */
export interface ContentTables {
  nodes: {
    id: string;
    wiki_id: string;
    parent_id: string | null;
    /** Orders siblings, with gaps. Deleted nodes keep theirs, so they come back in place. */
    position: number;
    title: string;
    body_md: string;
    version: number;
    updated_at: Timestamp;
    updated_by_kind: ActorKind;
    updated_by_id: string;
    deleted_at: Timestamp | null;
    /** The top of the subtree with which it was deleted. */
    deleted_with: string | null;
  };
  /** A node as it stood before one step of a change. */
  node_versions: {
    wiki_id: string;
    node_id: string;
    version: number;
    /** The change, and the step's order within it. */
    revision: number;
    step: number;
    op: VersionOp;
    snapshot_title: string;
    snapshot_body: string;
    snapshot_parent_id: string | null;
    snapshot_deleted_with: string | null;
    /** Whether the step changed its place. Only then is the sibling that it followed kept. */
    moved: boolean;
    snapshot_after_id: string | null;
    /** For a step of an undo: the version whose state it brought back. */
    reverts_to: number | null;
    actor_kind: ActorKind;
    actor_id: string;
    created_at: Timestamp;
  };
  /** Targets are kept whether or not they are live, so that a restore revives their backlinks. */
  links: { wiki_id: string; source_node_id: string; target_node_id: string };
}
