import type { Role, Scope, Visibility } from "@aiwiki/protocol/wikis";
import type { Generated } from "kysely";
import type { ContentTables } from "./content-tables";
import type { FileTables } from "./file-tables";
import type { Timestamp } from "./timestamp";

/** Every table: those of accounts and access here, and those of a wiki's content. */
export interface Tables extends ContentTables, FileTables {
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
  sessions: {
    token_hash: string;
    user_id: string;
    created_at: Generated<Timestamp>;
    last_used_at: Generated<Timestamp>;
    has_set_password: Generated<boolean>;
  };
  /** The network addresses from which a person has signed in. */
  sign_in_places: { user_id: string; address_hash: string; last_used_at: Generated<Timestamp> };
  rate_limits: { key: string; count: number; resets_at: Timestamp };
  wikis: {
    id: string;
    slug: string;
    title: string;
    visibility: Visibility;
    owner_id: string;
    root_node_id: string;
    /** The `DERIVED_VERSION` at which its search index and links were built. */
    derived_version: number;
    revision: Generated<number>;
    /** Spares the writes of a wiki with no lock the look for one. */
    has_locks: Generated<boolean>;
    erased_revision: Generated<number>;
    /** What its files take. Content that several share counts once. */
    file_bytes: Generated<number>;
    last_change_at: Generated<Timestamp>;
    created_at: Generated<Timestamp>;
  };
  /** Every slug that a wiki has or had, so that old public addresses keep working. */
  wiki_slugs: { slug: string; wiki_id: string };
  memberships: {
    wiki_id: string;
    user_id: string;
    role: Role;
    added_at: Generated<Timestamp>;
    /** All up to here counts as checked. */
    joined_revision: Generated<number>;
    /** The revision up to which their `review_pages` have been worked out, and how many are listed. */
    review_revision: Generated<number>;
    review_total: Generated<number>;
    mark_revision: Generated<number>;
  };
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
    /** The owner who made it. Null from before makers were recorded. */
    created_by: string | null;
  };
  /** Access tokens that a refresh has replaced, on which calls may still be in flight. */
  replaced_access_tokens: { token_hash: string; connection_id: string; expires_at: Timestamp };
  oauth_clients: {
    id: string;
    name: string;
    redirect_uris: string[];
    /** Null for a public client, which has only PKCE and its refresh token to show. */
    secret_hash: string | null;
    /** Null once an owner has approved it. */
    expires_at: Timestamp | null;
  };
  /** An owner's approval, waiting for its client. */
  oauth_codes: {
    code_hash: string;
    client_id: string;
    wiki_id: string;
    /** Null only for one that was redeemed before approvers were recorded. */
    approved_by: string | null;
    scope: Scope;
    redirect_uri: string;
    code_challenge: string;
    expires_at: Timestamp;
    spent_at: Timestamp | null;
    /** The connection that it has already made. */
    connection_id: string | null;
  };
  oauth_refresh_tokens: {
    token_hash: string;
    client_id: string;
    connection_id: string;
    expires_at: Timestamp;
    spent_at: Timestamp | null;
    /** With the spent token, gives the pair that replaced it. */
    salt: string | null;
  };
  /** Each lets a browser download one export in a session's name. */
  export_tickets: {
    ticket_hash: string;
    session_hash: string;
    user_id: string;
    wiki_id: string;
    expires_at: Timestamp;
  };
  search_queries: {
    id: Generated<string>;
    user_id: string;
    wiki_id: string;
    text: string;
    created_at: Generated<Timestamp>;
  };
}
