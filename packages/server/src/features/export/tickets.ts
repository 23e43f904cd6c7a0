import { WikiError } from "@aiwiki/protocol/errors";
import { sql } from "kysely";
import { type Access, permittedWikiId } from "../access/permissions";
import { hashToken, newSecret } from "../access/tokens";
import { type Database, rowsOf } from "../../database/connect";
import type { Exporter } from "./snapshot";

/**
 * A browser saves a download straight to disk only from a plain address, which can carry no header.
 * A ticket stands for the session there: for one export of one wiki, begun within a minute.
 */
export async function issueExportTicket(db: Database, access: Access): Promise<string> {
  const wikiId = permittedWikiId(access, "export_by_ticket");
  const ticket = newSecret("export");
  await sql`
    with lapsed as (delete from export_tickets where expires_at < now())
    insert into export_tickets
    select ${hashToken(ticket)}, ${access.sessionHash}, ${access.actor.id}, id, now() + interval '1 minute'
    from wikis where id = ${wikiId} for key share`.execute(db);
  return ticket;
}

/** Says only whose it was. The export asks whether they still may. */
export async function redeemExportTicket(db: Database, ticket: string): Promise<Exporter> {
  const [found] = await rowsOf(
    db,
    sql<{ session_hash: string; user_id: string; wiki_id: string }>`
    delete from export_tickets where ticket_hash = ${hashToken(ticket)} and expires_at > now()
    returning session_hash, user_id, wiki_id`,
  );
  if (!found) {
    throw new WikiError("not_found", "This address has been used, or has expired. Export again.");
  }
  return {
    actor: { kind: "user", id: found.user_id },
    sessionHash: found.session_hash,
    wiki: { id: found.wiki_id },
  };
}
