import type { UndoneBy } from "@aiwiki/protocol/history";
import { type RawBuilder, sql } from "kysely";
import { changeAt, namedActor } from "../../database/node-fragments";
import type { Tables } from "../../database/tables";

type Undoing = Pick<Tables["node_versions"], "version" | "reverts_to" | "undoes">;

/** A step as it is read, with the undos that its node has had since, latest first. */
export type WithLaterUndos<Step> = Omit<Step, "undone_by"> & {
  version: number;
  later_undos: (Undoing & { by: UndoneBy })[] | null;
};

/** Whether a step is an undo of the one that left this version. */
function takesBack({ version: own, reverts_to, undoes }: Undoing, version: number): boolean {
  return reverts_to === null ? !!undoes?.includes(version) : reverts_to <= version && version < own;
}

/** For the step `v`. An erasure's step, which reverts to itself, is never undone. */
export function laterUndos(wikiId: string): RawBuilder<unknown> {
  return sql`(select json_agg(later) from (
    select u.version, u.reverts_to, u.undoes, json_build_object('change_id', undo.id,
      'actor', ${namedActor("u.actor_kind", "u.actor_id")}, 'created_at', u.created_at) as by
    from node_versions u, ${changeAt(wikiId, "u.revision")} undo
    where u.wiki_id = ${wikiId} and u.node_id = v.node_id and u.version > v.version
      and (u.reverts_to is not null or u.undoes is not null) and v.reverts_to is distinct from v.version
    order by u.version desc) later) as later_undos`;
}

/** An undo that has been undone itself counts for nothing. */
export function withUndoneBy<Step extends WithLaterUndos<object>>({
  later_undos,
  ...step
}: Step): Omit<Step, "later_undos"> & { undone_by: UndoneBy | null } {
  const inForce: Undoing[] = [];
  for (const undo of later_undos ?? []) {
    if (inForce.some((later) => takesBack(later, undo.version))) continue;
    if (takesBack(undo, step.version)) {
      return {
        ...step,
        undone_by: { ...undo.by, created_at: new Date(undo.by.created_at).toISOString() },
      };
    }
    inForce.push(undo);
  }
  return { ...step, undone_by: null };
}
