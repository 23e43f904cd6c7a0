import { hunkLines } from "@aiwiki/protocol/diff/hunks";
import type { Authorship, Credential, Hunk, Review, ReviewPage } from "@aiwiki/protocol/review";
import { sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";
import { changeAt, childrenOf, namedActor, nodeAt, pathTo } from "../../database/node-fragments";
import { wikiNotFound } from "../access/authenticate";
import { type Access, permittedWikiId } from "../access/permissions";
import { findCredentialsJob } from "../credentials/find-credentials";
import { possibleTargets, readLinkTitles } from "../links/link-targets";
import { readTexts } from "../tree/versions/read-texts";
import { FIRST_ADDING_RANK, ofMember } from "./fragments";
import { hunksOf } from "./hunks";
import { type ListedPage, readListed, type ReviewQuery } from "./listed";
import type { Trail } from "./trail";
import { tallyOf } from "./unchecked";

type Move = NonNullable<ReviewPage["moved"]>;

/** Gives a way to look up who made each of these steps, and why. */
async function readAuthors(
  db: Database,
  wikiId: string,
  steps: { id: string; version: number }[],
): Promise<(id: string, version: number) => Authorship> {
  const rows = await rowsOf(
    db,
    sql<Authorship & { key: string }>`
    select asked.id || ' ' || asked.version as key, ${namedActor("c.actor_kind", "c.actor_id")} as actor,
      c.note, c.id as change_id, c.created_at, v.part_of
    from (select distinct * from json_to_recordset(${JSON.stringify(steps)}) as given (id uuid, version int)) asked, lateral (
      select revision, part_of from node_versions where wiki_id = ${wikiId} and node_id = asked.id and version = asked.version offset 0) v,
    ${changeAt(wikiId, "v.revision")} c`,
  );
  const authors = new Map(rows.map(({ key, ...author }) => [key, author]));
  return (id, version) => {
    const author = authors.get(`${id} ${version}`);
    if (!author) throw wikiNotFound();
    return author;
  };
}

/** The sibling that a page followed may have left since. It then goes back to be the last. */
function readOldPlaces(
  db: Database,
  wikiId: string,
  places: object[],
): Promise<(Pick<Move, "from" | "back"> & { id: string })[]> {
  return rowsOf(
    db,
    sql`
    select old.id, ${pathTo(wikiId, "old.parent_id")} as from,
      case when parent.deleted_at is null then json_strip_nulls(json_build_object('parent_id', parent.id,
        'after_id', (select id from ${nodeAt(wikiId, "old.after_id")} sibling where parent_id = parent.id and deleted_at is null),
        'before_id', (select id from ${childrenOf(wikiId, "parent.id")} first
          where old.after_id is null and id <> old.id and deleted_at is null limit 1))) end as back
    from json_to_recordset(${JSON.stringify(places)}) as old (id uuid, parent_id uuid, after_id uuid),
      ${nodeAt(wikiId, "old.parent_id")} parent`,
  );
}

async function readCredentials(
  db: Database,
  wikiId: string,
  id: string,
  { credentials }: Trail,
): Promise<Credential[]> {
  const texts = await readTexts(
    db,
    wikiId,
    credentials.map((version) => ({ id, version: version + 1 })),
  );
  return findCredentialsJob(texts.flatMap((text) => [text?.title, text?.body_md]).join("\n"));
}

function countLines(hunks: readonly Hunk[], side: "before" | "after"): number {
  return hunks.reduce(
    (sum, hunk) => sum + (hunk.field === "body" ? hunkLines(hunk[side]).length : 0),
    0,
  );
}

async function describePages(
  db: Database,
  wikiId: string,
  listed: ListedPage[],
): Promise<ReviewPage[]> {
  if (listed.length === 0) return [];
  const texts = await readTexts(db, wikiId, listed);
  const drafts = listed.map((page, index) => {
    const text = texts[index];
    if (!text) throw wikiNotFound();
    const trail: Trail = JSON.parse(page.trail);
    return { ...page, title: text.title, trail, hunks: hunksOf(page.kind, trail, text) };
  });
  const steps = drafts.flatMap(({ id, trail, hunks }) =>
    [
      ...Object.values(trail.actors),
      ...hunks.flatMap(({ origin, by }) => [origin, by]),
      ...(trail.place ? [trail.place.by] : []),
    ].map((version) => ({ id, version })),
  );
  const authorOf = await readAuthors(db, wikiId, steps);
  const places = drafts.flatMap(({ id, trail: { place, isKnown } }) =>
    place && isKnown ? [{ id, ...place }] : [],
  );
  const oldPlaces = places.length > 0 ? await readOldPlaces(db, wikiId, places) : [];

  const pages: ReviewPage[] = [];
  for (const {
    id,
    title,
    path,
    version,
    kind,
    merged_into,
    extent,
    trail,
    hunks: bare,
  } of drafts) {
    const hunks = bare.map(({ origin, by, ...hunk }) => ({
      ...hunk,
      ...authorOf(id, by),
      first: origin === by ? null : authorOf(id, origin),
    }));
    const old = oldPlaces.find((place) => place.id === id);
    pages.push({
      id,
      title,
      path,
      version,
      kind,
      added_lines: countLines(hunks, "after"),
      removed_lines: countLines(hunks, "before"),
      actors: Object.values(trail.actors).map((step) => authorOf(id, step).actor),
      hunks,
      descendants: extent?.descendants ?? 0,
      broken_links: extent?.broken_links ?? 0,
      merged_into,
      moved:
        old && trail.place
          ? { from: old.from, back: old.back, ...authorOf(id, trail.place.by) }
          : null,
      credentials: await readCredentials(db, wikiId, id, trail),
    });
  }
  return pages;
}

/** The pages that differ from what the member has checked, the most doubtful first. */
export async function readReview(
  db: Database,
  access: Access,
  query: ReviewQuery,
): Promise<Review> {
  const wikiId = permittedWikiId(access, "review");
  const member = { wikiId, userId: access.actor.id };
  const { revision } = await tallyOf(db, access);
  const [listed, next_cursor] = await readListed(db, member, query);
  const [counts = { total: 0, additions: 0 }] = await rowsOf(
    db,
    sql<Pick<Review, "total" | "additions">>`
    select count(*) as total, count(*) filter (where rank >= ${sql.lit(FIRST_ADDING_RANK)}) as additions
    from (select rank from review_pages where ${ofMember(member)} and rank is not null order by rank offset 0) listed`,
  );
  const pages = await describePages(db, wikiId, listed);
  const shown = pages.flatMap(({ hunks }) =>
    hunks.flatMap(({ above, before, after, below }) => [above, before, after, below]),
  );
  return {
    revision,
    ...counts,
    pages,
    link_titles: await readLinkTitles(db, access, possibleTargets(shown)),
    next_cursor,
  };
}
