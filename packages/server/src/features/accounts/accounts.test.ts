import { createWikiClient } from "@aiwiki/client/wiki-client";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { expect, test } from "vitest";
import { databaseContents } from "../../testing/database-contents";
import { codeOf } from "../../testing/outcome";
import { serverForFile } from "../../testing/server-for-file";
import { STAND_IN_TOKEN } from "../../testing/stand-in";
import { createTestWiki, signUpPerson, TEST_PASSWORD } from "../../testing/test-wiki";
import { resetPassword } from "./passwords";

const server = await serverForFile();
const second = await serverForFile({ databaseUrl: server.databaseUrl, openSignUp: true });
const clientWith = (token, url = server.url, timeoutMs = 60_000) =>
  createWikiClient({ server: url, token, timeoutMs });
const signIn = (handle, password = TEST_PASSWORD) =>
  clientWith().call(endpoints.signIn, { handle, password });

test("a handle is the same whatever its case, accents, spaces or @", async () => {
  const { user } = await signUpPerson(server, " João ");
  for (const typed of ["joao", "JOÃO", "Joa\u0303o ", "@joão"])
    expect((await signIn(typed)).user).toEqual({ ...user, handle: "João" });
  expect(await codeOf(signUpPerson(server, "JOAO"))).toBe("handle_taken");
});

test("an account is stored under its handle without any marks", async () => {
  const { user } = await signUpPerson(server, "バスガイド");
  const stored = server.db.selectFrom("users").select("auth_subject").where("id", "=", user.id);
  expect(await stored.execute()).toEqual([{ auth_subject: "ハスカイト" }]);
});

test("a wrong password and an unknown handle get the same answer", async () => {
  await signUpPerson(server, "known");
  expect(await signIn("known", "wrong").catch((error) => error)).toEqual(
    await signIn("unknown").catch((error) => error),
  );
  expect(await codeOf(signIn("known", "wrong"))).toBe("wrong_credentials");
});

test("sign-up needs the code, which is in the link and outlives a restart, unless it is open", async () => {
  const form = { handle: "newcomer", password: TEST_PASSWORD };
  for (const code of [undefined, "", "wrong"])
    expect(await codeOf(clientWith().call(endpoints.signUp, { ...form, code }))).toBe(
      "wrong_sign_up_code",
    );
  const { url } = await (await signUpPerson(server)).client.call(endpoints.signUpLink, {});
  expect(url).toBe(`${server.url}/sign-up?code=${server.signUpCode}`);
  expect(second.signUpCode).toBe(server.signUpCode);
  expect(await codeOf(clientWith(undefined, second.url).call(endpoints.signUp, form))).toBe("ok");
});

test("guesses are limited per handle across servers, until the password is reset", async () => {
  await signUpPerson(server, "target");
  const guesses = Array.from({ length: 14 }, (_, index) =>
    codeOf(
      clientWith(undefined, index % 2 ? server.url : second.url).call(endpoints.signIn, {
        handle: "Target",
        password: "guess",
      }),
    ),
  );
  expect((await Promise.all(guesses)).filter((code) => code === "wrong_credentials")).toHaveLength(
    10,
  );
  await expect(signIn("target")).rejects.toMatchObject({
    status: 429,
    details: { retry_after_seconds: expect.any(Number) },
  });
  await resetPassword(server.db, "target", "a new password");
  expect(await codeOf(signIn("target", "a new password"))).toBe("ok");
});

test("signing out ends that session, and a new password ends the others", async () => {
  const here = await signUpPerson(server, "traveller");
  const [phone, laptop] = [
    clientWith((await signIn("traveller")).token),
    clientWith((await signIn("traveller")).token),
  ];
  const states = () =>
    Promise.all(
      [here.client, phone, laptop].map((client) => codeOf(client.call(endpoints.listWikis, {}))),
    );
  await phone.call(endpoints.signOut, {});
  expect(
    await codeOf(
      here.client.call(endpoints.changePassword, {
        password: "wrong",
        new_password: "señha nueva",
      }),
    ),
  ).toBe("wrong_password");
  expect(await states()).toEqual(["ok", "unauthorized", "ok"]);
  await here.client.call(endpoints.changePassword, {
    password: TEST_PASSWORD,
    new_password: "señha nueva",
  });
  expect(await states()).toEqual(["ok", "unauthorized", "unauthorized"]);
  expect(await codeOf(signIn("traveller", "señha nueva".normalize("NFD")))).toBe("ok");
});

test("no token or password is stored", async () => {
  const wiki = await createTestWiki(server);
  const { token } = await wiki.createToken();
  const stored = JSON.stringify(await databaseContents(server.databaseUrl));
  expect(stored).toContain(wiki.owner.user.handle);
  for (const secret of [token, wiki.owner.token, TEST_PASSWORD])
    expect(stored).not.toContain(secret);
});

test("recent queries are each person's own, newest first, each once, and bounded", async () => {
  const wiki = await createTestWiki(server);
  const [wiki_id, viewer] = [wiki.id, await wiki.addMember("viewer")];
  const list = async ({ client }) =>
    (await client.call(endpoints.listQueries, { wiki_id })).queries.map(({ text }) => text);
  for (const number of [...Array(25).keys(), 20])
    await viewer.client.call(endpoints.saveQuery, { wiki_id, text: `query ${number}` });
  await wiki.owner.client.call(endpoints.saveQuery, { wiki_id, text: "mine" });
  expect((await list(viewer)).slice(0, 2)).toEqual(["query 20", "query 24"]);
  expect(await list(viewer)).toHaveLength(20);
  await viewer.client.call(endpoints.clearQueries, { wiki_id });
  expect([await list(viewer), await list(wiki.owner)]).toEqual([[], ["mine"]]);
});

test("the stand-in signs in any handle with a fixed token, and has switches for 401 and timeouts", async () => {
  server.switches.anyHandleSignsIn = true;
  expect(await signIn("anybody", "")).toMatchObject({
    token: STAND_IN_TOKEN,
    user: { handle: "anybody" },
  });
  const list = (timeoutMs) =>
    codeOf(clientWith(STAND_IN_TOKEN, server.url, timeoutMs).call(endpoints.listWikis, {}));
  expect(await list()).toBe("ok");
  Object.assign(server.switches, { anyHandleSignsIn: false, unauthorized: true });
  expect(await list()).toBe("unauthorized");
  Object.assign(server.switches, { unauthorized: false, timeout: true });
  expect(await list(300)).toBe("timeout");
  server.switches.timeout = false;
});
