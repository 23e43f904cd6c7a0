import { WikiError } from "@aiwiki/protocol/errors";
import type { Member, Role } from "@aiwiki/protocol/wikis";
import { type Access, requirePermission } from "../access/permissions";
import { requireUser } from "../accounts/users";
import { revokeWhere } from "../connections/connections";
import type { Database } from "../../database/connect";
import { forgetReviews } from "../review/marks";
import { once, type Repeatable } from "../transactions/once";
import { type LockedWiki, withLockedWiki } from "../transactions/wiki-lock";

function readMembers(db: Database, wikiId: string): Promise<Member[]> {
  return db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.user_id")
    .select(["user_id", "handle", "display_name", "role", "added_at"])
    .where("wiki_id", "=", wikiId)
    .orderBy("added_at")
    .execute();
}

export function listMembers(db: Database, access: Access): Promise<Member[]> {
  requirePermission(access, "manage");
  return readMembers(db, access.wiki.id);
}

async function admit(
  { db, wikiId, revision }: LockedWiki,
  givenHandle: string,
  role: Role,
): Promise<Member> {
  const { id: user_id, handle, display_name } = await requireUser(db, givenHandle);
  const added = await db
    .insertInto("memberships")
    .values({
      wiki_id: wikiId,
      user_id,
      role,
      joined_revision: revision,
      review_revision: revision,
    })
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

export function addMember(
  db: Database,
  access: Access,
  request: { handle: string; role: Role } & Repeatable,
): Promise<Member> {
  return withLockedWiki(db, access, "manage", (wiki) =>
    once(wiki, request, () => admit(wiki, request.handle, request.role)),
  );
}

/** The wiki always keeps an owner, and an agent never outlasts the ownership that let it in. */
async function endOwnership(wiki: LockedWiki, userId: string, members: Member[]): Promise<void> {
  const successor = members.find((other) => other.role === "owner" && other.user_id !== userId);
  if (!successor)
    throw new WikiError("last_owner", "A wiki needs an owner. Make someone else an owner first.");
  await wiki.db
    .updateTable("wikis")
    .set({ owner_id: successor.user_id })
    .where("id", "=", wiki.wikiId)
    .where("owner_id", "=", userId)
    .execute();
  await revokeWhere(wiki, "created_by", userId);
}

/** Finds a member who is about to have another role or, with null, none. */
async function stepDown(wiki: LockedWiki, userId: string, role: Role | null): Promise<Member> {
  const members = await readMembers(wiki.db, wiki.wikiId);
  const member = members.find(({ user_id }) => user_id === userId);
  if (!member) throw new WikiError("not_found", "That person is not a member of this wiki.");
  if (member.role === "owner" && role !== "owner") await endOwnership(wiki, userId, members);
  return member;
}

export function setMemberRole(
  db: Database,
  access: Access,
  userId: string,
  role: Role,
): Promise<Member> {
  return withLockedWiki(db, access, "manage", async (wiki) => {
    const member = await stepDown(wiki, userId, role);
    await wiki.db
      .updateTable("memberships")
      .set({ role })
      .where("wiki_id", "=", wiki.wikiId)
      .where("user_id", "=", userId)
      .execute();
    return { ...member, role };
  });
}

export function removeMember(db: Database, access: Access, userId: string): Promise<void> {
  const action = userId === access.actor.id ? "leave" : "manage";
  return withLockedWiki(db, access, action, async (wiki) => {
    await stepDown(wiki, userId, null);
    await wiki.db
      .deleteFrom("memberships")
      .where("wiki_id", "=", wiki.wikiId)
      .where("user_id", "=", userId)
      .execute();
    await forgetReviews(wiki.db, wiki.wikiId, userId);
  });
}
