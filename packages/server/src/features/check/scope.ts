import { type RawBuilder, sql } from "kysely";
import { childrenOf } from "../../database/node-fragments";

/** The part of a wiki to check: a live node with all below it, or else the whole. */
export interface Scope {
  wikiId: string;
  underId: string | undefined;
}

/** A subquery for the `id` and `bytes` of each. `octet_length` reads no long body. */
export function liveNodes({ wikiId, underId }: Scope): RawBuilder<unknown> {
  const columns = sql.raw("n.id, octet_length(n.body_md) as bytes");
  if (underId === undefined)
    return sql`(select ${columns} from nodes n where wiki_id = ${wikiId} and deleted_at is null)`;
  return sql`(with recursive down as (
      select ${columns} from nodes n where wiki_id = ${wikiId} and id = ${underId}
      union all
      select ${columns} from down, ${childrenOf(wikiId, "down.id")} n where n.deleted_at is null)
    select * from down)`;
}
