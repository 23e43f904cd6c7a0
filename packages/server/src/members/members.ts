import { WikiError } from "@aiwiki/protocol/errors";
import type { Member, Role } from "@aiwiki/protocol/wikis";
import { requireUser } from "../accounts/users";
import type { Database } from "../database/connect";

export function listMembers(db: Database, wikiId: string): Promise<Member[]> {
  return db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.user_id")
    .select(["user_id", "handle", "display_name", "role", "added_at"])
    .where("wiki_id", "=", wikiId)
    .orderBy("added_at")
    .execute();
}

export async function addMember(
  db: Database,
  wikiId: string,
  givenHandle: string,
  role: Role,
): Promise<Member> {
  const { id: user_id, handle, display_name } = await requireUser(db, givenHandle);
  const added = await db
    .insertInto("memberships")
    .values({ wiki_id: wikiId, user_id, role })
    .onConflict((conflict) => conflict.doNothing())
    .returning("added_at")
    .executeTakeFirst();
  if (added) return { user_id, handle, display_name, role, added_at: added.added_at };
  throw new WikiError(
    "already_member",
    `${handle} is already a member. Change their role instead.`,
    { field: "handle" },
  );
}

/** Gives a member another role or, with null, removes them. The wiki always keeps an owner. */
export function setMemberRole(
  db: Database,
  wikiId: string,
  userId: string,
  role: Role | null,
): Promise<Member> {
  return db.transaction().execute(async (trx) => {
    // Two owners who remove each other at once must not both succeed.
    await trx.selectFrom("wikis").select("id").where("id", "=", wikiId).forNoKeyUpdate().execute();
    const members = await listMembers(trx, wikiId);
    const member = members.find(({ user_id }) => user_id === userId.toLowerCase());
    if (!member) throw new WikiError("not_found", "That person is not a member of this wiki.");
    if (member.role === "owner" && role !== "owner") {
      const successor = members.find((other) => other.role === "owner" && other !== member);
      if (!successor)
        throw new WikiError(
          "last_owner",
          "A wiki needs an owner. Make someone else an owner first.",
        );
      await trx
        .updateTable("wikis")
        .set({ owner_id: successor.user_id })
        .where("id", "=", wikiId)
        .where("owner_id", "=", userId)
        .execute();
    }
    await (
      role === null
        ? trx.deleteFrom("memberships").where("wiki_id", "=", wikiId).where("user_id", "=", userId)
        : trx
            .updateTable("memberships")
            .set({ role })
            .where("wiki_id", "=", wikiId)
            .where("user_id", "=", userId)
    ).execute();
    return { ...member, role: role ?? member.role };
  });
}
