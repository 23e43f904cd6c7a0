import { isUuid } from "@aiwiki/protocol/addresses";
import { WikiError } from "@aiwiki/protocol/errors";
import type { AttachedFile } from "@aiwiki/protocol/files";
import { sql } from "kysely";
import { presentRole } from "../access/authenticate";
import { type Access, type Actor, permittedWikiId } from "../access/permissions";
import { hashToken, newSecret } from "../access/tokens";
import { type Database, requireRoom, rowsOf } from "../../database/connect";
import { type Upload, uploadFile } from "./upload";

export const ADDRESS_MINUTES = 10;

interface Arrival extends Omit<Upload, "name" | "claim"> {
  wikiId: string;
  secret: string;
  hungUp: AbortSignal;
}

function deadAddress(): WikiError {
  return new WikiError(
    "unauthorized",
    "This upload address is used, expired or wrong. Call attach_file for a new one; sending a file again never stores it twice.",
  );
}

/** The secret of an address to which an agent can send one file, without passing its token to a shell. */
export async function createUploadSecret(
  db: Database,
  agent: Access,
  name: string,
): Promise<string> {
  const wikiId = permittedWikiId(agent, "write");
  requireRoom(db);
  const secret = newSecret("upload");
  await sql`
    insert into file_uploads (wiki_id, token_hash, connection_id, name, expires_at)
    values (${wikiId}, ${hashToken(secret)}, ${agent.actor.id}, ${name}, now() + make_interval(mins => ${ADDRESS_MINUTES}))
  `.execute(db);
  return secret;
}

/** The upload is the agent's own, so it ends with the agent's access. Only a stored file spends the address. */
export async function uploadToAddress(
  db: Database,
  { wikiId, secret, hungUp, ...upload }: Arrival,
): Promise<AttachedFile> {
  if (!isUuid(wikiId)) throw deadAddress();
  const isThis = sql`wiki_id = ${wikiId} and token_hash = ${hashToken(secret)}`;
  const [address] = await rowsOf(
    db,
    sql<{ connection_id: string; name: string }>`
    select connection_id, name from file_uploads where ${isThis} and expires_at > now()`,
  );
  if (!address) throw deadAddress();
  const { name } = address;
  const actor: Actor = { kind: "agent", id: address.connection_id };
  const role = await presentRole(db, wikiId, { actor });
  async function claim(trx: Database): Promise<void> {
    // The name differs if a part of it has been erased since.
    const spent = await rowsOf(
      trx,
      sql`delete from file_uploads where ${isThis} and name = ${name} returning 1`,
    );
    if (spent.length === 0) throw deadAddress();
  }
  return uploadFile(db, { actor, role, wiki: { id: wikiId }, hungUp }, { ...upload, name, claim });
}

export async function dropExpiredUploadAddresses(db: Database): Promise<void> {
  // An upload that began in time may still be arriving.
  await sql`delete from file_uploads where expires_at < now() - make_interval(mins => ${ADDRESS_MINUTES})`.execute(
    db,
  );
}
