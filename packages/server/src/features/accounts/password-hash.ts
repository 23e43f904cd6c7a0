import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";
import { WikiError } from "@aiwiki/protocol/errors";
import pLimit from "p-limit";

// 16 MB and five passes, one of the settings that OWASP lists as equal. Each hash records its own.
const COST = { N: 2 ** 14, r: 8, p: 5 };

// Node reads files and compresses on the four threads that also hash, so two always stay free.
const inTurn = pLimit(2);
const MOST_WAITING = 100;

function derive(password: string, salt: string, cost: typeof COST): Promise<Buffer> {
  if (inTurn.pendingCount >= MOST_WAITING) {
    throw new WikiError(
      "unavailable",
      "Too many people are signing in just now. Try again shortly.",
      {
        retry_after_seconds: 10,
      },
    );
  }
  return inTurn(
    () =>
      new Promise<Buffer>((resolve, reject) => {
        // Keyboards differ in how they compose accents.
        scrypt(password.normalize("NFKC"), salt, 32, cost, (error, key) =>
          error ? reject(error) : resolve(key),
        );
      }),
  );
}

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString("base64url");
  const key = await derive(password, salt, COST);
  return ["scrypt", COST.N, COST.r, COST.p, salt, key.toString("base64url")].join("$");
}

export async function matchesPassword(password: string, hash: string): Promise<boolean> {
  const [, N, r, p, salt = "", key = ""] = hash.split("$");
  const given = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(given, Buffer.from(key, "base64url"));
}
