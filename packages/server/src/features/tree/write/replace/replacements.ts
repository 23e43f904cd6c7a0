import { WikiError } from "@aiwiki/protocol/errors";
import { LIMITS } from "@aiwiki/protocol/limits";
import { titleSchema } from "@aiwiki/protocol/nodes";
import type { Edit, ReplaceCounts } from "@aiwiki/protocol/operations";
import { sql } from "kysely";
import { rowsOf } from "../../../../database/connect";
import { childrenOf } from "../../../../database/node-fragments";
import { createBreather } from "../../../../support/breather";
import type { LockedWiki } from "../../../transactions/wiki-lock";
import { nameOf } from "../../refusals";
import { type NodeText, readTexts } from "../../versions/read-texts";
import { requireBodyFits } from "../body";
import { replaceStretches } from "../stretches";
import { occurrencesIn } from "./occurrences";

type Wiki = Pick<LockedWiki, "db" | "wikiId" | "rootId">;

export interface Replacement {
  id: string;
  before: NodeText;
  after: NodeText;
  /** Where the body's first replaced text stands. */
  firstAt: number | undefined;
}

const NODES_PER_READ = 100;

async function holdersOf(
  { db, wikiId, rootId }: Wiki,
  topId: string,
  find: string,
): Promise<string[]> {
  const holds = sql`strpos(title, ${find}) > 0 or strpos(body_md, ${find}) > 0 as holds`;
  // Reading the whole wiki by its key is several times quicker than walking down it.
  const scope =
    topId === rootId
      ? sql`select id, ${holds} from nodes where wiki_id = ${wikiId} and deleted_at is null`
      : sql`select id, ${holds} from nodes where wiki_id = ${wikiId} and id = ${topId}
          union all
          select child.id, ${holds} from scope, ${childrenOf(wikiId, "scope.id")} child where child.deleted_at is null`;
  const rows = await rowsOf(
    db,
    sql<{ id: string }>`
    with recursive scope as (${scope}) select id from scope where holds limit ${sql.lit(LIMITS.nodesPerReplace + 1)}`,
  );
  if (rows.length <= LIMITS.nodesPerReplace) return rows.map(({ id }) => id);
  throw new WikiError(
    "limit_exceeded",
    `More than ${LIMITS.nodesPerReplace} nodes hold this text, which is the limit for one replace. Do one subtree at a time with under_id.`,
  );
}

function replaceIn(
  before: NodeText,
  { find, replace }: Edit,
  counts: ReplaceCounts,
): Omit<Replacement, "id"> | null {
  const [inTitle, inBody] = [
    occurrencesIn(before.title, find),
    occurrencesIn(before.body_md, find),
  ];
  counts.in_link_targets += inTitle.inTargets + inBody.inTargets;
  const title = titleSchema.safeParse(replaceStretches(before.title, inTitle.free, replace));
  if (!title.success)
    throw new WikiError("limit_exceeded", `Its title ${title.error.issues[0]?.message}.`);
  const after = {
    title: title.data,
    body_md: replaceStretches(before.body_md, inBody.free, replace),
  };
  requireBodyFits(after.body_md);
  if (after.title === before.title && after.body_md === before.body_md) return null;
  counts.nodes += 1;
  counts.matches += inTitle.free.length + inBody.free.length;
  return { before, after, firstAt: inBody.free[0]?.[0] };
}

/** Each node of a subtree that an edit changes, read a few at a time. `counts` grows as they come. */
export async function* replacementsUnder(
  wiki: Wiki,
  topId: string,
  edit: Edit,
  counts: ReplaceCounts,
): AsyncGenerator<Replacement> {
  const ids = await holdersOf(wiki, topId, edit.find);
  const breathe = createBreather();
  for (let start = 0; start < ids.length; start += NODES_PER_READ) {
    const batch = ids.slice(start, start + NODES_PER_READ).map((id) => ({ id, version: null }));
    const texts = await readTexts(wiki.db, wiki.wikiId, batch);
    for (const [index, { id }] of batch.entries()) {
      const text = texts[index];
      const replaced = text && inNode({ id, ...text }, () => replaceIn(text, edit, counts));
      if (replaced) yield { id, ...replaced };
      await breathe();
    }
  }
}

function inNode<Result>(node: { id: string; title: string }, work: () => Result): Result {
  try {
    return work();
  } catch (error) {
    if (!(error instanceof WikiError)) throw error;
    const message = `Nothing was replaced, because of ${nameOf(node)}. ${error.message}`;
    throw new WikiError(error.code, message, { node_id: node.id });
  }
}
