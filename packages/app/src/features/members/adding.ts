import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Member } from "@aiwiki/protocol/wikis";
import { type Amend, Attempts, type Perform } from "@/actions/attempts";
import { failureCode, isGone } from "@/data/failure";
import { api } from "@/data/session";
import { newRequestId } from "@/device/request-id";

type Newcomer = Pick<Member, "handle" | "role">;

interface Adding {
  add: Perform<Newcomer, Member>;
  amend: Amend<Newcomer, Member>;
}

/** Adds one member, also where the form changes after a try whose reply was lost. */
export function addingTo(wiki_id: string): Adding {
  /** A replacement can lose its reply too, so each has tries of its own. */
  const replacements = new Map<Member, Attempts<Newcomer, Member>>();

  function add(newcomer: Newcomer, request_id: string): Promise<Member> {
    return api().call(endpoints.addMember, { wiki_id, ...newcomer, request_id });
  }

  /** The earlier member goes only once someone else is in, so a refusal changes nothing. */
  async function replace(earlier: Member, newcomer: Newcomer, requestId: string): Promise<Member> {
    const who = { wiki_id, user_id: earlier.user_id };
    const isSame = newcomer.handle.toLowerCase() === earlier.handle.toLowerCase();
    const member = await add(newcomer, requestId).catch((error: unknown) => {
      if (!isSame || failureCode(error) !== "already_member") throw error;
      return api().call(endpoints.updateMember, { ...who, role: newcomer.role });
    });
    if (member.user_id === earlier.user_id) return member;
    try {
      await api().call(endpoints.removeMember, who);
    } catch (error) {
      if (!isGone(error)) throw error;
    }
    return member;
  }

  function amend(earlier: Member, newcomer: Newcomer): Promise<Member> {
    const attempts = replacements.get(earlier) ?? new Attempts<Newcomer, Member>(newRequestId);
    replacements.set(earlier, attempts);
    return attempts.create(
      newcomer,
      (input, requestId) => replace(earlier, input, requestId),
      amend,
    );
  }

  return { add, amend };
}
