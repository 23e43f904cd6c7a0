import { queryOnce } from "@aiwiki/server/testing/throwaway-postgres";

/** Each query finds the rows that break the rule. */
const RULES = {
  "every live node is reached from its root through live nodes": `
    with recursive reached as (
      select root_node_id as id from wikis
      union select n.id from nodes n join reached r on n.parent_id = r.id where n.deleted_at is null)
    select from nodes where deleted_at is null and id not in (select id from reached)`,
  "live siblings have distinct places": `
    select from nodes where deleted_at is null and parent_id is not null
    group by parent_id, position having count(*) > 1`,
  "a node has one history row for each earlier version": `
    select from nodes n left join node_versions v on v.node_id = n.id group by n.id, n.version
    having count(v.version) <> n.version or max(v.version) <> n.version - 1`,
  "a change has all of its versions, and a version has its change": `
    select from changes c
    full join (select wiki_id, revision, count(*) as found from node_versions group by 1, 2) v
      using (wiki_id, revision)
    where c.version_count is distinct from coalesce(v.found, 0)`,
  "no change is ahead of its wiki's revision": `
    select from changes c join wikis w on w.id = c.wiki_id where c.revision > w.revision`,
  "backlinks match the bodies": `
    with written as (
      select id as source_node_id, found[1]::uuid as target_node_id
      from nodes, regexp_matches(body_md, '\\[\\[node:([0-9a-f-]{36})', 'g') found
      where deleted_at is null and found[1]::uuid <> id),
    stored as (
      select source_node_id, target_node_id from links join nodes on id = source_node_id
      where deleted_at is null and source_node_id <> target_node_id)
    (table written except table stored) union all (table stored except table written)`,
};

/** The rules that the stored tree breaks. Bodies must hold no node links inside code. */
export async function brokenInvariants(databaseUrl: string): Promise<string[]> {
  const broken = [];
  for (const [rule, query] of Object.entries(RULES)) {
    const rows = await queryOnce(databaseUrl, query);
    if (rows.length > 0) broken.push(`${rule} (${rows.length} rows)`);
  }
  return broken;
}
