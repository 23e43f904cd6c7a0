import { randomUUID } from "node:crypto";
import { isShortId, isUuid, shortId } from "@aiwiki/protocol/addresses";
import { WikiError } from "@aiwiki/protocol/errors";
import { isRef } from "@aiwiki/protocol/operations";
import { sql } from "kysely";
import { rowsOf } from "../../database/connect";
import { ancestorIds, idRange } from "../fragments";
import { nameOf, nodeNotFound, requireLive } from "../refusals";
import type { LockedWiki, Step } from "./step";
import { StepLog } from "./step-log";

export interface DraftNode {
  id: string;
  parent_id: string | null;
  title: string;
  body_md: string;
  version: number;
  deleted: boolean;
  ancestor_ids: string[];
  /** The highest position among its children, deleted ones included. */
  last_position: number;
}

/** What a link needs to know of its target. */
interface Glimpse {
  id: string;
  deleted: boolean;
}

/** A random uuid that starts with a letter, so that no client takes its short form for a number. */
export function drawNodeId(): string {
  for (;;) {
    const id = randomUUID();
    if (id >= "a") return id;
  }
}

/** The wiki as one change sees it: stored nodes, read on demand, with the change's steps applied. */
export class Draft {
  readonly wiki: LockedWiki;
  readonly log: StepLog;
  /** The uuid of each "@name", including those of adds still to come. */
  readonly refs = new Map<string, string>();
  /** By short id. */
  readonly #nodes = new Map<string, DraftNode>();
  /** By the uuid or short id that was asked for; null where the wiki has no such node. */
  readonly #glimpses = new Map<string, Glimpse | null>();
  #isStale = false;

  constructor(wiki: LockedWiki) {
    this.wiki = wiki;
    this.log = new StepLog(wiki);
  }

  /** Reads, in one round trip, nodes that operations work on and ids whose mere existence matters. */
  async load(wanted: readonly string[], glimpsed: readonly string[] = []): Promise<void> {
    const isId = (given: string): boolean => isUuid(given) || isShortId(given);
    const whole = new Set(wanted.filter((given) => isId(given) && !this.#cached(given)));
    const asked = [
      ...new Set([
        ...whole,
        ...glimpsed.filter((given) => isId(given) && this.glimpse(given) === undefined),
      ]),
    ];
    if (asked.length === 0) return;
    if (this.#isStale) await this.log.flush();
    this.#isStale = false;
    const ranges = asked.map(idRange);
    const rows = await rowsOf(
      this.wiki.db,
      sql<DraftNode & { index: number; whole: boolean }>`
      select (asked.index - 1)::int as index, asked.index <= ${whole.size} as whole, n.id, n.deleted_at is not null as deleted, rest.*
      from unnest(${ranges.map(([low]) => low)}::uuid[], ${ranges.map(([, high]) => high)}::uuid[])
        with ordinality as asked (low, high, index)
      cross join lateral (select * from nodes where wiki_id = ${this.wiki.wikiId} and id between low and high limit 1) n
      left join lateral (
        select n.parent_id, n.title, n.body_md, n.version, ${ancestorIds("n.parent_id")} as ancestor_ids,
          coalesce((select position from nodes where parent_id = n.id order by position desc limit 1), 0) as last_position
        where asked.index <= ${whole.size} offset 0) rest on true`,
    );
    for (const given of asked) this.#glimpses.set(given, null);
    for (const { index, whole: isWhole, ...node } of rows) {
      this.#glimpses.set(asked[index] ?? node.id, { id: node.id, deleted: node.deleted });
      if (isWhole) this.#nodes.set(shortId(node.id), node);
    }
  }

  /** What is known of an id: undefined where it was never loaded, null where there is no such node. */
  glimpse(given: string): Glimpse | null | undefined {
    return this.#cached(given) ?? this.#glimpses.get(given);
  }

  /** A node, live or deleted, by uuid, short id or @ref. */
  async anyNode(given: string): Promise<DraftNode> {
    const id = this.refs.get(given) ?? given;
    await this.load([id]);
    const node = this.#cached(id);
    if (node) return node;
    if (!isRef(given)) throw nodeNotFound(given);
    throw new WikiError(
      "invalid_input",
      `${given} names no node yet. Give an earlier add in this change "ref": "${given.slice(1)}".`,
    );
  }

  async node(given: string): Promise<DraftNode> {
    const node = await this.anyNode(given);
    // The failure takes that deletion back, so the node must not be reported as gone.
    if (node.deleted && this.log.stepsOf(node.id) > 0) {
      throw new WikiError(
        "node_deleted",
        `An earlier operation of this change deletes ${nameOf(node)}, or a node above it. Put this operation before that one.`,
        { node_id: node.id },
      );
    }
    return requireLive(node, given);
  }

  async create(node: DraftNode, step: Step): Promise<void> {
    await this.log.add(step);
    this.#nodes.set(shortId(node.id), node);
  }

  /** Logs a step that changes only this node's text. */
  async edit(node: DraftNode, step: Step): Promise<void> {
    await this.log.add(step);
    Object.assign(node, step.text, { version: node.version + 1 });
  }

  /** Logs steps that move, delete or bring back nodes, after which all that was read is read anew. */
  async reshape(steps: Iterable<Step> | AsyncIterable<Step>): Promise<void> {
    for await (const step of steps) await this.log.add(step);
    this.#nodes.clear();
    this.#glimpses.clear();
    this.#isStale = true;
  }

  #cached(given: string): DraftNode | undefined {
    const node = this.#nodes.get(shortId(given));
    return node?.id.startsWith(given) ? node : undefined;
  }
}
