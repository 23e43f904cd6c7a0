import { type RawBuilder, sql } from "kysely";
import { rowsOf } from "../../database/connect";
import { type ChangeSummary, recordChange } from "./record-change";
import type { LockedWiki, Step } from "./step";

interface Twin {
  id: string;
  twin_id: string;
}

function replaceLinks(steps: readonly Step[]): RawBuilder<unknown> {
  const linking = steps.filter(({ links }) => links !== undefined);
  const sources = linking.flatMap(({ id, links = [] }) => links.map(() => id));
  const targets = linking.flatMap(({ links = [] }) => links);
  return sql`, link as (select * from unnest(${sources}::uuid[], ${targets}::uuid[]) as pair (source_id, target_id)),
    unlinked as (
      delete from links where source_node_id = any(${linking.map(({ id }) => id)}::uuid[])
        and (source_node_id, target_node_id) not in (select * from link)),
    linked as (insert into links select wiki_id, source_id, target_id from link, context on conflict do nothing)`;
}

/** One statement: snapshots each node as it is stored, then writes its new state and links. */
export function saveSteps(
  { db, wikiId, actor, revision, now }: LockedWiki,
  steps: readonly Step[],
  firstStep: number,
  change?: ChangeSummary,
): Promise<Twin[]> {
  const records = steps.map(
    ({ id, op, text, links, place, deletedWith, revertsTo, checksTitle }, index) => ({
      id,
      op,
      step: firstStep + index,
      title: text?.title,
      body_md: links && text?.body_md,
      ...place,
      sets_deleted: deletedWith !== undefined,
      deleted_with: deletedWith,
      reverts_to: revertsTo,
      checks_title: checksTitle,
    }),
  );
  const touchesLinks = steps.some(
    ({ op, links }) => links && (op !== "create" || links.length > 0),
  );
  return rowsOf(
    db,
    sql<Twin>`
    with context as not materialized (
      select ${wikiId}::uuid as wiki_id, ${revision}::bigint as revision, ${now}::timestamptz as at,
        ${actor.kind}::text as actor_kind, ${actor.id}::uuid as actor_id),
    step as (
      select s.*, old.version as old_version, old.title as old_title, old.body_md as old_body,
        old.parent_id as old_parent_id, old.position as old_position, old.deleted_at as old_deleted_at,
        old.deleted_with as old_deleted_with
      from json_to_recordset(${JSON.stringify(records)}) as s (id uuid, op text, step int, title text, body_md text,
        parent_id uuid, position bigint, followed uuid, sets_deleted boolean, deleted_with uuid, reverts_to int,
        checks_title boolean)
      left join lateral (select * from nodes where id = s.id offset 0) old on true),
    snapshots as (
      insert into node_versions (wiki_id, node_id, version, revision, step, op, snapshot_title, snapshot_body,
        snapshot_parent_id, snapshot_deleted_with, moved, snapshot_after_id, reverts_to, actor_kind, actor_id, created_at)
      select wiki_id, id, coalesce(old_version, 0), revision, step, op, coalesce(old_title, ''), coalesce(old_body, ''),
        old_parent_id, old_deleted_with, position is not null and op <> 'create', followed, reverts_to, actor_kind, actor_id, at
      from step, context),
    written as (
      insert into nodes (id, wiki_id, parent_id, position, title, body_md, version, updated_at, updated_by_kind,
        updated_by_id, deleted_at, deleted_with)
      select id, wiki_id, coalesce(parent_id, old_parent_id), coalesce(position, old_position), coalesce(title, old_title),
        coalesce(body_md, old_body), coalesce(old_version, 0) + 1, at, actor_kind, actor_id,
        case when not sets_deleted then old_deleted_at when deleted_with is not null then at end,
        case when sets_deleted then deleted_with else old_deleted_with end
      from step, context
      on conflict (id) do update set parent_id = excluded.parent_id, position = excluded.position, title = excluded.title,
        body_md = excluded.body_md, version = excluded.version, updated_at = excluded.updated_at,
        updated_by_kind = excluded.updated_by_kind, updated_by_id = excluded.updated_by_id,
        deleted_at = excluded.deleted_at, deleted_with = excluded.deleted_with)
    ${touchesLinks ? replaceLinks(steps) : sql``}
    ${change ? recordChange(change) : sql``}
    select step.id, twin.id as twin_id from step, lateral (
      select id from nodes where parent_id = step.parent_id and lower(title) = lower(step.title) and deleted_at is null
      limit 1) twin
    where step.checks_title`,
  );
}
