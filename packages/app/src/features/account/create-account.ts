import { createWikiClient } from "@aiwiki/client/wiki-client";
import type { Session, signUpSchema } from "@aiwiki/protocol/accounts";
import { endpoints } from "@aiwiki/protocol/endpoints";
import type { z } from "zod";
import { failureCode } from "@/data/failure";

type NewAccount = z.output<typeof signUpSchema>;

/** An earlier try whose reply was lost may have made the account, with the password typed then. */
export async function createAccount(
  server: string,
  wanted: NewAccount,
  unconfirmed: readonly NewAccount[],
): Promise<Session> {
  try {
    return await createWikiClient({ server }).call(endpoints.signUp, wanted);
  } catch (error) {
    const [earlier, ...others] = unconfirmed.filter(({ handle }) => handle === wanted.handle);
    if (!earlier || failureCode(error) !== "handle_taken") throw error;
    const { password } = earlier;
    const session = await createAccount(server, { ...wanted, password }, others);
    const change = { password, new_password: wanted.password };
    await createWikiClient({ server, token: session.token }).call(endpoints.changePassword, change);
    return session;
  }
}
