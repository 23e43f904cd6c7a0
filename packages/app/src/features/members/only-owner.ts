import type { Member } from "@aiwiki/protocol/wikis";

export function isOnlyOwner(members: readonly Member[], userId: string): boolean {
  const owners = members.filter(({ role }) => role === "owner");
  return owners.length === 1 && owners[0]?.user_id === userId;
}
