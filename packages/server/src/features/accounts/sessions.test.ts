import { stat } from "node:fs/promises";
import { createWikiClient } from "@aiwiki/client/wiki-client";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { expect, test } from "vitest";
import { holdLock } from "../../testing/held-lock";
import { codeOf } from "../../testing/outcome";
import { passTime } from "../../testing/pass-time";
import { serverForFile } from "../../testing/server-for-file";
import { signUpPerson, TEST_PASSWORD } from "../../testing/test-wiki";
import { hashPassword } from "./password-hash";
import { dropExpiredSessions } from "./sessions";

// With a public address, the server believes its proxy about where a call comes from.
const server = await serverForFile({ publicUrl: "https://wiki.example" });
const visitor = createWikiClient({ server: server.url, timeoutMs: 0 });

async function signInFrom(address, handle, password = TEST_PASSWORD) {
  const response = await fetch(`${server.url}/auth/sign-in`, {
    method: "POST",
    headers: { "X-Forwarded-For": address },
    body: JSON.stringify({ handle, password }),
  });
  return (await response.json()).error?.code ?? "ok";
}
const times = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));
const countOf = (codes, wanted) => codes.filter((code) => code === wanted).length;

/** A change of password that has not been committed yet. */
async function beginReset({ user }) {
  const values = [user.id, await hashPassword("another password")];
  return holdLock(server.databaseUrl, "update users set password_hash = $2 where id = $1", values);
}

test("a sign-in with the old password, while it is being changed, starts no session", async () => {
  const person = await signUpPerson(server);
  const reset = await beginReset(person);
  const signingIn = signInFrom("203.0.113.1", person.user.handle);
  await Promise.race([reset.untilWaiting(1), signingIn]);
  await reset.release();
  expect(await signingIn).toBe("wrong_credentials");
});

test("a change of password that began before a reset doesn't overwrite it", async () => {
  const person = await signUpPerson(server);
  const reset = await beginReset(person);
  const change = { password: TEST_PASSWORD, new_password: "the thief's own" };
  const changing = codeOf(person.client.call(endpoints.changePassword, change));
  await reset.untilWaiting(1);
  await reset.release();
  expect(await changing).toBe("wrong_password");
  expect(await signInFrom("203.0.113.1", person.user.handle, "another password")).toBe("ok");
});

test("a session ends after 90 days unused, and lives on while it is used", async () => {
  const [idle, busy] = [await signUpPerson(server), await signUpPerson(server)];
  const state = ({ client }) => codeOf(client.call(endpoints.listWikis, {}));
  await passTime(server.db, "60 days");
  expect(await state(busy)).toBe("ok");
  await passTime(server.db, "31 days");
  expect([await state(idle), await state(busy)]).toEqual(["unauthorized", "ok"]);
  await dropExpiredSessions(server.db);
  const left = await server.db.selectFrom("sessions").select("user_id").execute();
  expect(left).toEqual([{ user_id: busy.user.id }]);
});

test.each([
  ["an address", () => "203.0.113.2"],
  ["an IPv6 network", (index) => `2001:db8:0:1::${index + 1}`],
])("sign-ins with unknown handles are limited for %s, and for it alone", async (_, addressOf) => {
  const codes = await times(40, (index) => signInFrom(addressOf(index), `nobody-${index}`));
  expect([countOf(codes, "wrong_credentials"), countOf(codes, "rate_limited")]).toEqual([20, 20]);
  expect(await signInFrom("2001:db8:0:2::1", "nobody")).toBe("wrong_credentials");
});

test("guesses from elsewhere don't lock an owner out of the places where they have signed in", async () => {
  const person = await signUpPerson(server);
  const { handle } = person.user;
  expect(await signInFrom("203.0.113.3", handle)).toBe("ok");
  const guesses = await times(12, (index) => signInFrom(`198.51.100.${index}`, handle, "guess"));
  expect(countOf(guesses, "wrong_credentials")).toBe(10);

  expect(await signInFrom("203.0.113.3", handle)).toBe("ok");
  expect(await codeOf(visitor.call(endpoints.signIn, { handle, password: TEST_PASSWORD }))).toBe(
    "ok",
  );
  // Their own success gives the guesser no fresh tries.
  expect(await signInFrom("198.51.100.99", handle)).toBe("rate_limited");
  const change = { password: TEST_PASSWORD, new_password: "a longer password" };
  expect(await codeOf(person.client.call(endpoints.changePassword, change))).toBe("ok");
});

test("hashing leaves threads for reading files and compressing", async () => {
  let hashed = 0;
  const hashing = times(12, () => hashPassword("password").then(() => (hashed += 1)));
  await new Promise((resolve) => setImmediate(resolve));
  await stat(".");
  // Behind all twelve in the threads' queue, it would wait for nine of them.
  expect(hashed).toBeLessThan(9);
  await hashing;
});

test("a sign-up or a change of password that is sent again, after a lost reply, succeeds", async () => {
  const first = await signUpPerson(server, "Twice");
  expect((await signUpPerson(server, "Twice")).user).toEqual(first.user);
  const other = { handle: "Twice", password: "someone else's", code: server.signUpCode };
  expect(await codeOf(visitor.call(endpoints.signUp, other))).toBe("handle_taken");

  const change = { password: TEST_PASSWORD, new_password: "a longer password" };
  const changing = () => codeOf(first.client.call(endpoints.changePassword, change));
  expect([...(await times(2, changing)), await changing()]).toEqual(["ok", "ok", "ok"]);
});

test("a wrong current password is refused though the new one is the present one", async () => {
  const { client } = await signUpPerson(server);
  const change = { password: "not my password", new_password: TEST_PASSWORD };
  expect(await codeOf(client.call(endpoints.changePassword, change))).toBe("wrong_password");
});
