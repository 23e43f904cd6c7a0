import { sql } from "kysely";
import { hashToken } from "../access/tokens";
import type { Database } from "../../database/connect";
import { countAttempt, forgetAttempts, type RateLimit, refundAttempt } from "./rate-limit";
import { type Account, foldHandle } from "./users";

// Guesses at a password are counted apart for each place where its owner has signed in, so nobody
// can lock them out from elsewhere. All other places share one count per handle.
const AT_HANDLE: RateLimit = { what: "failed sign-ins", attempts: 10, seconds: 300 };
// Each guess costs a hash, so one address may not go on through ever new handles.
const FROM_ADDRESS: RateLimit = {
  what: "failed sign-ins from one address",
  attempts: 20,
  seconds: 300,
};

/** Where a guess comes from: a network address, or the session of someone who is signed in. */
export type Place = { address: string } | { sessionHash: string };

function addressHash(userId: string, address: string): string {
  return hashToken(`${userId} ${address}`);
}

/** A name for the place, if the account's owner is known there. */
async function knownPlace(
  db: Database,
  account: Account | undefined,
  place: Place,
): Promise<string | undefined> {
  if ("sessionHash" in place) return place.sessionHash;
  if (!account) return undefined;
  const found = await db
    .selectFrom("sign_in_places")
    .select("address_hash")
    .where("user_id", "=", account.user.id)
    .where("address_hash", "=", addressHash(account.user.id, place.address))
    .executeTakeFirst();
  return found?.address_hash;
}

/** Runs a guess at the password of `handle` within the limits. A right one doesn't count. */
export async function limitGuess(
  db: Database,
  { handle, account, place }: { handle: string; account: Account | undefined; place: Place },
  isRight: () => Promise<boolean>,
): Promise<boolean> {
  const known = await knownPlace(db, account, place);
  const strangerAt = known === undefined && "address" in place ? place.address : undefined;
  // No handle holds a line end.
  const subject = `${foldHandle(handle)}\n${known ?? ""}`;
  // Counted first, so that guesses sent all at once are limited too.
  if (strangerAt !== undefined) await countAttempt(db, FROM_ADDRESS, strangerAt);
  await countAttempt(db, AT_HANDLE, subject);
  if (!(await isRight())) return false;
  if (strangerAt !== undefined) await refundAttempt(db, FROM_ADDRESS, strangerAt);
  await forgetAttempts(db, AT_HANDLE, subject);
  return true;
}

/** Guesses at an old password don't count against the new one, from any place. */
export async function forgetGuesses(db: Database, handle: string): Promise<void> {
  const keyStart = `${AT_HANDLE.what}:${foldHandle(handle)}\n`;
  await sql`delete from rate_limits where starts_with(key, ${keyStart})`.execute(db);
}

export async function rememberPlace(db: Database, userId: string, address: string): Promise<void> {
  await db
    .insertInto("sign_in_places")
    .values({ user_id: userId, address_hash: addressHash(userId, address) })
    .onConflict((conflict) =>
      conflict.columns(["user_id", "address_hash"]).doUpdateSet({ last_used_at: sql`now()` }),
    )
    .execute();
}

export async function dropOldPlaces(db: Database): Promise<void> {
  await sql`delete from sign_in_places where last_used_at < now() - interval '1 year'`.execute(db);
}
