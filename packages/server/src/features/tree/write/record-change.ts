import { type RawBuilder, sql } from "kysely";
import type { LineCounts } from "./measure-step";

export interface ChangeSummary extends LineCounts {
  id: string;
  note: string | null;
  isUndo: boolean;
  /** Names a run of the actor's that holds only the changes with this key. */
  runKey?: string | undefined;
  erased?: number | undefined;
  stepCount: number;
}

/** The run that a change joins: the actor's with its key, or their latest unkeyed one if that is recent. */
function joinedRun(wikiId: string, runKey: string | undefined): RawBuilder<unknown> {
  const ofActor = sql`runs where wiki_id = ${wikiId} and actor_id = c.actor_id`;
  if (runKey !== undefined) {
    // An ordered range ties the plan to the index of keys, however small the table was when it was made.
    return sql`select id from ${ofActor} and run_key between ${runKey} and ${runKey} order by run_key limit 1`;
  }
  return sql`
    select id from (select * from ${ofActor} and run_key is null order by started_at desc limit 1) latest
    where ended_at > c.at - interval '10 minutes'`;
}

/** Writes the change's row, and joins or starts its run. */
export function recordChange(wikiId: string, change: ChangeSummary): RawBuilder<unknown> {
  const { id, note, isUndo, runKey, erased, stepCount, added_lines, removed_lines } = change;
  return sql`run as (
      insert into runs as r (id, wiki_id, actor_kind, actor_id, revision, started_at, ended_at, change_count, version_count, note, run_key,
        added_lines, removed_lines)
      select coalesce((${joinedRun(wikiId, runKey)}), gen_random_uuid()),
        wiki_id, actor_kind, actor_id, revision, at, at, 1, ${stepCount}, ${note}, ${runKey ?? null}, ${added_lines}, ${removed_lines}
      from context c
      on conflict (wiki_id, id) do update set revision = excluded.revision, ended_at = excluded.ended_at,
        change_count = r.change_count + 1, version_count = r.version_count + excluded.version_count,
        added_lines = r.added_lines + excluded.added_lines, removed_lines = r.removed_lines + excluded.removed_lines,
        note = coalesce(excluded.note, r.note)
      returning id),
    change as (
      insert into changes (id, wiki_id, revision, run_id, actor_kind, actor_id, created_at, version_count, is_undo, note,
        added_lines, removed_lines, erased)
      select ${id}, wiki_id, revision, run.id, actor_kind, actor_id, at, ${stepCount}, ${isUndo}, ${note},
        ${added_lines}, ${removed_lines}, ${erased ?? null}
      from context, run)`;
}
