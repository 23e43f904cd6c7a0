import { queryOnce } from "./throwaway-postgres";

export interface HistorySize {
  /** On disk: the tables of versions, changes and runs, with their indexes and long values. */
  total: number;
  /** Of that, the old bodies and differences, as Postgres compressed them. */
  text: number;
}

export async function historySize(databaseUrl: string): Promise<HistorySize> {
  // A run's row is updated by each change, and when its dead copies are reused is up to vacuum.
  await queryOnce(databaseUrl, "vacuum full runs");
  const [size] = await queryOnce<HistorySize>(
    databaseUrl,
    `select (select sum(pg_total_relation_size(name))::float8
        from unnest('{node_versions,changes,runs}'::regclass[]) name) as total,
      (select coalesce(sum(coalesce(pg_column_size(snapshot_body), pg_column_size(body_difference))), 0)::float8
        from node_versions) as text`,
  );
  return size ?? { total: 0, text: 0 };
}
