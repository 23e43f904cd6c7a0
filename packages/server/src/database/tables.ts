import type { VersionOp } from "@aiwiki/protocol/history";
import type { ActorKind } from "@aiwiki/protocol/nodes";
import type { Role, Scope, Visibility } from "@aiwiki/protocol/wikis";
import type { Generated } from "kysely";

/** Timestamps are read as ISO 8601 strings, as the API gives them. */
type Timestamp = string;

/**
 * The tables that the query builder knows. Those that are only reached in SQL, in sets, are not
 * repeated here. A feature with tables of its own adds them with `db.withTables`.
 */
export interface Tables {
  settings: { name: string; value: string };
  users: {
    id: string;
    /** The handle, folded so that case and accents don't matter. */
    auth_subject: string;
    handle: string;
    display_name: string;
    password_hash: string;
    created_at: Generated<Timestamp>;
  };
  sessions: { token_hash: string; user_id: string; created_at: Generated<Timestamp> };
  wikis: {
    id: string;
    slug: string;
    title: string;
    visibility: Visibility;
    owner_id: string;
    root_node_id: string;
    revision: Generated<number>;
    last_change_at: Generated<Timestamp>;
    created_at: Generated<Timestamp>;
  };
  /** Every slug that a wiki has or had, so that old public addresses keep working. */
  wiki_slugs: { slug: string; wiki_id: string };
  memberships: { wiki_id: string; user_id: string; role: Role; added_at: Generated<Timestamp> };
  agent_connections: {
    id: string;
    wiki_id: string;
    name: string;
    scope: Scope;
    token_hash: string;
    /** Null for a token that lasts until it is revoked. */
    token_expires_at: Timestamp | null;
    created_at: Generated<Timestamp>;
    last_used_at: Timestamp | null;
    revoked_at: Timestamp | null;
  };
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
  search_queries: {
    id: Generated<string>;
    user_id: string;
    wiki_id: string;
    text: string;
    created_at: Generated<Timestamp>;
  };
}
