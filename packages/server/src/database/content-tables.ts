import type { PartOf, VersionOp } from "@aiwiki/protocol/history";
import type { ActorKind } from "@aiwiki/protocol/nodes";
import type { ReviewKind } from "@aiwiki/protocol/review";
import type { Generated } from "kysely";
import type { Timestamp } from "./timestamp";

/** Null for what was written before lines were counted. */
interface CountedLines {
  added_lines: number | null;
  removed_lines: number | null;
}

/** What a wiki holds. */
export interface ContentTables {
  nodes: {
    id: string;
    wiki_id: string;
    parent_id: string | null;
    /** Orders siblings, with gaps. Deleted nodes keep theirs, so they come back in place. */
    position: number;
    title: string;
    /** Lowered by the server, since what SQL's `lower` does depends on the database's locale. */
    lower_title: string;
    body_md: string;
    /** What reading back through its versions costs, from the latest one that is stored whole. */
    difference_cost: number;
    version: number;
    updated_at: Timestamp;
    updated_by_kind: ActorKind;
    updated_by_id: string;
    deleted_at: Timestamp | null;
    /** The top of the subtree with which it was deleted. */
    deleted_with: string | null;
    /** For a deleted node: the one to which its links and addresses lead. */
    merged_into: string | null;
    lock: "node" | "subtree" | null;
  };
  /** A node as it stood before one step of a change. */
  node_versions: CountedLines & {
    id: Generated<string>;
    wiki_id: string;
    node_id: string;
    version: number;
    /** The change, and the step's order within it. */
    revision: number;
    step: number;
    op: VersionOp;
    snapshot_title: string;
    /** The body whole, or else how it differs from the next version's. Read them with `readTexts`. */
    snapshot_body: string | null;
    /** Null too where the step left the body as it was. */
    body_difference: string | null;
    snapshot_parent_id: string | null;
    snapshot_deleted_with: string | null;
    /** Whether the step changed its place. Only then is the sibling that it followed kept. */
    moved: boolean;
    snapshot_after_id: string | null;
    /** For a step of an undo: the version whose state it brought back. */
    reverts_to: number | null;
    /** For one that kept later edits instead: the versions whose steps it took back. */
    undoes: number[] | null;
    has_credential: boolean;
    part_of: PartOf | null;
    /** The node's `merged_into` after this step. */
    merged_into: string | null;
    actor_kind: ActorKind;
    actor_id: string;
    created_at: Timestamp;
  };
  /** Targets are kept whether or not they are live, so that a restore revives their backlinks. */
  links: { wiki_id: string; source_node_id: string; target_node_id: string };
  /** One write: the steps that share its revision. */
  changes: CountedLines & {
    wiki_id: string;
    id: string;
    revision: number;
    run_id: string;
    actor_kind: ActorKind;
    actor_id: string;
    created_at: Timestamp;
    version_count: number;
    is_undo: boolean;
    /** For an erasure, the number of places that held the text. */
    erased: number | null;
    note: string | null;
  };
  /** Changes by one actor that are listed and undone together. */
  runs: CountedLines & {
    wiki_id: string;
    id: string;
    actor_kind: ActorKind;
    actor_id: string;
    run_key: string | null;
    /** Of its latest change. */
    revision: number;
    started_at: Timestamp;
    ended_at: Timestamp;
    change_count: number;
    version_count: number;
    note: string | null;
  };
  /** The version of a node that a member last checked, and the one before, for taking the mark back. */
  review_marks: {
    wiki_id: string;
    user_id: string;
    node_id: string;
    version: number;
    earlier_version: number;
    mark_id: string | null;
  };
  /** How a node differs from what a member has checked. History and the marks can give it again. */
  review_pages: {
    wiki_id: string;
    user_id: string;
    node_id: string;
    version: number;
    /** Null where nothing differs. */
    kind: ReviewKind | null;
    /** With `since`, its place in the list. Null where it has none, as inside a new or deleted subtree. */
    rank: number | null;
    since: number;
    /** Grows with the number of its hunks and the text that they removed. */
    weight: number;
    /** A `Trail`, as JSON. */
    trail: string;
    /** What was added or deleted with it, once that has been counted. */
    extent: unknown;
  };
  /** The replies to recent writes, to give again when one is repeated. */
  requests: {
    wiki_id: string;
    actor_id: string;
    request_id: string;
    content_hash: string;
    result: unknown;
    created_at: Generated<Timestamp>;
  };
  /** One row for each live node. Lengths are in words, and vectors are read as their literals. */
  search_nodes: {
    wiki_id: string;
    node_id: string;
    length: number;
    title_length: number;
    title_key: string;
    title_words: string;
    words: string;
    later_words: string;
  };
  search_words: { wiki_id: string; word: string; stems: string[] };
  search_totals: { wiki_id: string; nodes: number; length: number };
}
