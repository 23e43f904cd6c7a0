import { randomUUID } from "node:crypto";
import type { User } from "@aiwiki/protocol/accounts";
import { WikiError } from "@aiwiki/protocol/errors";
import { foldText } from "@aiwiki/protocol/text";
import type { Database } from "../../database/connect";

export interface Account {
  user: User;
  passwordHash: string;
}

/** Equal for handles that look alike. Accounts are stored under it, so it must never change. */
export function foldHandle(handle: string): string {
  return foldText(handle).replace(/\p{M}/gu, "");
}

async function findBy(
  db: Database,
  column: "id" | "auth_subject",
  value: string,
): Promise<Account | undefined> {
  const row = await db
    .selectFrom("users")
    .select(["id", "handle", "display_name", "password_hash"])
    .where(column, "=", value)
    .executeTakeFirst();
  if (!row) return undefined;
  const { password_hash: passwordHash, ...user } = row;
  return { user, passwordHash };
}

export function findAccount(db: Database, handle: string): Promise<Account | undefined> {
  return findBy(db, "auth_subject", foldHandle(handle));
}

export async function readAccount(db: Database, userId: string): Promise<Account> {
  const account = await findBy(db, "id", userId);
  if (!account) throw new Error("Accounts are never removed");
  return account;
}

export async function requireUser(db: Database, handle: string): Promise<User> {
  const account = await findAccount(db, handle);
  if (account) return account.user;
  throw new WikiError(
    "unknown_handle",
    `Nobody on this server has the handle "${handle}". Send them the sign-up link first.`,
    { field: "handle" },
  );
}

/** Gives nothing where the handle is taken. */
export async function createAccount(
  db: Database,
  profile: Omit<User, "id">,
  passwordHash: string,
): Promise<Account | undefined> {
  const user = await db
    .insertInto("users")
    .values({
      ...profile,
      id: randomUUID(),
      auth_subject: foldHandle(profile.handle),
      password_hash: passwordHash,
    })
    .onConflict((conflict) => conflict.column("auth_subject").doNothing())
    .returning(["id", "handle", "display_name"])
    .executeTakeFirst();
  return user && { user, passwordHash };
}
