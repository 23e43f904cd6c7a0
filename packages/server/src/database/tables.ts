import type { Role, Scope, Visibility } from "@aiwiki/protocol/wikis";
import type { Generated } from "kysely";
import type { ContentTables } from "./content-tables";
import type { Timestamp } from "./timestamp";

/**
 * The tables that the query builder knows. Those that are only reached in SQL, in sets, are not
 * repeated here. A feature with tables of its own adds them with `db.withTables`.
 */
export interface Tables extends ContentTables {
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
  search_queries: {
    id: Generated<string>;
    user_id: string;
    wiki_id: string;
    text: string;
    created_at: Generated<Timestamp>;
  };
}
