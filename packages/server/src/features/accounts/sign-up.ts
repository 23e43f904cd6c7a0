import { randomBytes } from "node:crypto";
import type { Session, signUpSchema } from "@aiwiki/protocol/accounts";
import { signUpPath } from "@aiwiki/protocol/addresses";
import { WikiError } from "@aiwiki/protocol/errors";
import type { z } from "zod";
import { type Caller, requirePerson } from "../access/authenticate";
import { hashToken } from "../access/tokens";
import type { Database } from "../../database/connect";
import { rememberPlace } from "./guesses";
import { hashPassword } from "./password-hash";
import { countAttempt, forgetAttempts, type RateLimit } from "./rate-limit";
import { signIn, startSession } from "./sessions";
import { createAccount, findAccount } from "./users";

export interface SignUpPolicy {
  code: string;
  isOpen: boolean;
}

const WRONG_CODES: RateLimit = { what: "wrong sign-up codes", attempts: 30, seconds: 300 };
const OPEN_SIGN_UPS: RateLimit = { what: "sign-ups", attempts: 40, seconds: 300 };

export function signUpLink(caller: Caller, { code }: SignUpPolicy, origin: string): string {
  requirePerson(caller);
  return origin + signUpPath(code);
}

/** The code that was generated at the first start. Servers that start together agree on one. */
export async function storedSignUpCode(db: Database): Promise<string> {
  const { value } = await db
    .insertInto("settings")
    .values({ name: "sign_up_code", value: randomBytes(10).toString("hex") })
    .onConflict((conflict) => conflict.column("name").doUpdateSet({ name: "sign_up_code" }))
    .returning("value")
    .executeTakeFirstOrThrow();
  return value;
}

async function requireCode(
  db: Database,
  policy: SignUpPolicy,
  given: string,
  remoteAddress: string,
): Promise<void> {
  await countAttempt(db, WRONG_CODES, remoteAddress);
  // Comparing hashes gives away nothing through timing. Phones capitalise what is typed.
  if (hashToken(given.toLowerCase()) !== hashToken(policy.code.trim().toLowerCase())) {
    throw new WikiError(
      "wrong_sign_up_code",
      "The sign-up code is missing or wrong. Ask someone on this server for the sign-up link.",
      { field: "code" },
    );
  }
  await forgetAttempts(db, WRONG_CODES, remoteAddress);
}

/** A repeat after a lost reply finds the handle taken, with that very spelling and password. */
async function repeatSignUp(
  db: Database,
  credentials: { handle: string; password: string },
  remoteAddress: string,
): Promise<Session> {
  try {
    const holder = await findAccount(db, credentials.handle);
    if (holder?.user.handle === credentials.handle)
      return await signIn(db, credentials, remoteAddress);
  } catch (error) {
    const isRefused = error instanceof WikiError && [401, 429].includes(error.status);
    if (!isRefused) throw error;
  }
  throw new WikiError("handle_taken", "That handle is taken. Choose another, or sign in.", {
    field: "handle",
  });
}

export async function signUp(
  db: Database,
  policy: SignUpPolicy,
  { handle, password, code = "", display_name = handle }: z.infer<typeof signUpSchema>,
  remoteAddress: string,
): Promise<Session> {
  await (policy.isOpen
    ? countAttempt(db, OPEN_SIGN_UPS, remoteAddress)
    : requireCode(db, policy, code, remoteAddress));
  const account = await createAccount(db, { handle, display_name }, await hashPassword(password));
  if (!account) return repeatSignUp(db, { handle, password }, remoteAddress);
  await rememberPlace(db, account.user.id, remoteAddress);
  return startSession(db, account);
}
