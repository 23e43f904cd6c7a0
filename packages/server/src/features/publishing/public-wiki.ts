import { WikiError } from "@aiwiki/protocol/errors";
import { sql } from "kysely";
import { type Database, rowsOf } from "../../database/connect";

export interface PublicWiki {
  id: string;
  slug: string;
  title: string;
  root_node_id: string;
  revision: number;
}

type WikiFinder = (slug: string) => Promise<PublicWiki | undefined>;

/** A wiki that was public when a reader asked for it, with the means to ask again. */
export interface Publication {
  db: Database;
  findWiki: WikiFinder;
  wiki: PublicWiki;
}

export function noSuchPage(): WikiError {
  return new WikiError("not_found", "There is no such public page.");
}

/** Checks afterwards, since what is read, or found missing, may date from after the wiki turned private. */
export function whilePublic<Result>(
  { findWiki, wiki }: Publication,
  read: () => Promise<Result>,
): Promise<Result> {
  return read().finally(async () => {
    if ((await findWiki(wiki.slug))?.id !== wiki.id) throw noSuchPage();
  });
}

async function readPublicWiki(db: Database, slug: string): Promise<PublicWiki | undefined> {
  const [wiki] = await rowsOf(
    db,
    sql<PublicWiki>`
      select w.id, w.slug, w.title, w.root_node_id, w.revision
      from wiki_slugs s, lateral (select * from wikis where id = s.wiki_id offset 0) w
      where s.slug = ${slug} and w.visibility = 'public'`,
  );
  return wiki;
}

/**
 * Finds a public wiki by its present or a former slug. The answer always comes from a query that
 * started after the call, so a wiki that turned private is never served. Calls that arrive while a
 * query runs share the next one.
 */
export function createWikiFinder(db: Database): WikiFinder {
  const lookups = new Map<
    string,
    { running: ReturnType<WikiFinder>; next?: ReturnType<WikiFinder> }
  >();

  function start(slug: string): ReturnType<WikiFinder> {
    const running = readPublicWiki(db, slug).finally(() => {
      if (!lookups.get(slug)?.next) lookups.delete(slug);
    });
    lookups.set(slug, { running });
    return running;
  }

  return function findWiki(slug) {
    const lookup = lookups.get(slug);
    if (!lookup) return start(slug);
    lookup.next ??= lookup.running.then(
      () => start(slug),
      () => start(slug),
    );
    return lookup.next;
  };
}

export function listPublicWikis(db: Database, limit: number): Promise<PublicWiki[]> {
  return rowsOf(
    db,
    sql<PublicWiki>`select id, slug, title, root_node_id, revision from wikis
      where visibility = 'public' order by slug limit ${limit}`,
  );
}
