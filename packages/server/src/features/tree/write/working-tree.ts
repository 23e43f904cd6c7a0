import { randomUUID } from "node:crypto";
import { isShortId, isUuid, shortId } from "@aiwiki/protocol/addresses";
import { WikiError } from "@aiwiki/protocol/errors";
import type { NodeLabel } from "@aiwiki/protocol/nodes";
import { type ChangeRequest, isRef } from "@aiwiki/protocol/operations";
import { sql } from "kysely";
import { rowsOf } from "../../../database/connect";
import { survivorOf } from "../../../database/merge-fragments";
import { ancestorIds, idRange } from "../../../database/node-fragments";
import { onlyNamesake } from "../names";
import { nameOf, nodeNotFound, requireLive } from "../refusals";
import type { Gap, NodePosition } from "./positions";
import type { Step } from "./step";
import type { LockedWiki } from "../../transactions/wiki-lock";
import { StepLog } from "./step-log";
import { WorkingTitles } from "./working-titles";

/** That the wiki has a node, which is all that a link needs to know of its target. */
interface Presence {
  id: string;
  deleted: boolean;
  survivor: NodeLabel | null;
}

interface LoadedNode extends Presence {
  parent_id: string | null;
  position: number;
  title: string;
  body_md: string;
  version: number;
  ancestor_ids: string[];
  /** The highest position among its children, deleted ones included. */
  last_position: number;
}

export interface WorkingNode extends LoadedNode {
  /** The gaps between its children that this change has read, and the positions that it has given since. */
  gapsRead: Gap[];
  positionsGiven: number[];
  /** After an append: a text that ends as the body does, and that the next append parses in its place. */
  ending?: string | undefined;
}

function toWorkingNode(node: LoadedNode): WorkingNode {
  return { ...node, gapsRead: [], positionsGiven: [] };
}

/** A random uuid that starts with a letter, so that no client takes its short form for a number. */
export function drawNodeId(): string {
  for (;;) {
    const id = randomUUID();
    if (id >= "a") return id;
  }
}

/** The wiki as one change sees it: stored nodes, read on demand, with the change's steps applied. */
export class WorkingTree {
  readonly wiki: LockedWiki;
  readonly log: StepLog;
  /** The uuid of each "@name", including those of adds still to come. */
  readonly refs = new Map<string, string>();
  readonly titles: WorkingTitles;
  readonly newShortIds = new Set<string>();
  /** Whether links by title stay text. */
  readonly isVerbatim: boolean;
  /** How many nodes each link by title in the present operation has matched. */
  readonly namedLinks = new Map<string, "none" | "one" | "several">();
  /** By short id. */
  readonly #nodes = new Map<string, WorkingNode>();
  /** By the uuid or short id that was asked for; null where the wiki has no such node. */
  readonly #presences = new Map<string, Presence | null>();
  #isStale = false;

  constructor(wiki: LockedWiki, { verbatim = false }: Pick<ChangeRequest, "verbatim"> = {}) {
    this.wiki = wiki;
    this.log = new StepLog(wiki);
    this.titles = new WorkingTitles(wiki, this.log);
    this.isVerbatim = verbatim;
  }

  /** Reads, in one round trip, nodes that operations work on and ids whose mere existence matters. */
  async load(wanted: readonly string[], mentioned: readonly string[] = []): Promise<void> {
    const isId = (given: string): boolean => isUuid(given) || isShortId(given);
    const whole = new Set(wanted.filter((given) => isId(given) && !this.#cached(given)));
    const asked = [
      ...new Set([
        ...whole,
        ...mentioned.filter((given) => isId(given) && this.presenceOf(given) === undefined),
      ]),
    ];
    if (asked.length === 0) return;
    if (this.#isStale) await this.log.flush();
    this.#isStale = false;
    const { db, wikiId } = this.wiki;
    const ranges = asked.map(idRange);
    const rows = await rowsOf(
      db,
      sql<LoadedNode & { index: number; whole: boolean }>`
      select (asked.index - 1)::int as index, asked.index <= ${whole.size} as whole, n.id, n.deleted_at is not null as deleted,
        ${survivorOf(wikiId, "n.merged_into")} as survivor, rest.*
      from unnest(${ranges.map(([low]) => low)}::uuid[], ${ranges.map(([, high]) => high)}::uuid[])
        with ordinality as asked (low, high, index)
      cross join lateral (select * from nodes where wiki_id = ${wikiId} and id between low and high order by id limit 1) n
      left join lateral (
        select n.parent_id, n.position, n.title, n.body_md, n.version, ${ancestorIds(wikiId, "n.parent_id")} as ancestor_ids,
          coalesce((select position from nodes where wiki_id = ${wikiId} and parent_id = n.id
            order by position desc limit 1), 0) as last_position
        where asked.index <= ${whole.size} offset 0) rest on true`,
    );
    for (const given of asked) this.#presences.set(given, null);
    for (const { index, whole: isWhole, ...node } of rows) {
      this.#presences.set(asked[index] ?? node.id, {
        id: node.id,
        deleted: node.deleted,
        survivor: node.survivor,
      });
      if (isWhole) this.#nodes.set(shortId(node.id), toWorkingNode(node));
    }
  }

  /** What is known of an id: undefined where it was never loaded, null where there is no such node. */
  presenceOf(given: string): Presence | null | undefined {
    return this.#cached(given) ?? this.#presences.get(given);
  }

  /** Whether a link to this id, which must have been loaded, is broken. */
  leadsNowhere(given: string): boolean {
    const node = this.presenceOf(given);
    return !node || (node.deleted && !node.survivor);
  }

  /** A node, live or deleted, by uuid, short id or @ref. */
  async anyNode(given: string): Promise<WorkingNode> {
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

  async node(given: string): Promise<WorkingNode> {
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

  /** A live node by id or @ref, or else by a title that only it has. */
  async nodeNamed(given: string): Promise<WorkingNode> {
    await this.load([given]);
    if (this.refs.has(given) || this.#cached(given)) return this.node(given);
    const found = await this.titles.nodesTitled(given, "so far");
    return this.node(found.length === 0 ? given : onlyNamesake(given, found));
  }

  async create(fields: LoadedNode, step: Step): Promise<WorkingNode> {
    await this.log.add(step);
    const node = toWorkingNode(fields);
    this.#nodes.set(shortId(node.id), node);
    return node;
  }

  /** Logs a step that changes only this node's text. */
  async edit(node: WorkingNode, step: Step): Promise<void> {
    await this.log.add(step);
    if (step.isRetitled) this.titles.forget();
    Object.assign(node, step.text, { version: node.version + 1, ending: undefined });
  }

  /** Keeps the nodes that were read in step with positions that have been saved. */
  notePositions(moved: readonly NodePosition[]): void {
    for (const { id, position } of moved) {
      const node = this.#cached(id);
      if (node) node.position = position;
    }
  }

  /** Logs steps that move, delete or bring back nodes, after which all that was read is read anew. */
  async reshape(steps: Iterable<Step> | AsyncIterable<Step>): Promise<void> {
    for await (const step of steps) await this.log.add(step);
    this.#nodes.clear();
    this.#presences.clear();
    this.#isStale = true;
    this.titles.forget();
  }

  #cached(given: string): WorkingNode | undefined {
    const node = this.#nodes.get(shortId(given));
    return isShortId(given) || node?.id === given ? node : undefined;
  }
}
