import { writeFile } from "node:fs/promises";
import path from "node:path";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { accountFor } from "@aiwiki/server/database/cluster/account";
import { findPrograms } from "@aiwiki/server/database/cluster/programs";
import { emptyDatabase } from "@aiwiki/server/testing/empty-database";
import { temporaryFolder } from "@aiwiki/server/testing/temporary-folder";
import { queryOnce } from "@aiwiki/server/testing/throwaway-postgres";
import { expect, test, vi } from "vitest";
import { newDataDir, privateDatabaseUrl, runAiwiki, serve } from "./support/aiwiki-process";
import { PATIENTLY } from "./support/form";
import { countEntries, openLedgers, startWriting, totalAcknowledged } from "./support/ledger";
import { oneLine } from "./support/one-line";
import { clientOf, createOwnedWiki, OWNER } from "./support/owned-wiki";
import { startRelay } from "./support/relay";
import { brokenInvariants } from "./support/tree-invariants";

test("a backup taken under eight writers restores to one whole moment, on the bundled Postgres", async () => {
  const env = { AIWIKI_DATA_DIR: await newDataDir() };
  const server = await serve({ env });
  const wiki = await createOwnedWiki(server);
  const ledgers = await openLedgers(server, wiki);
  const writing = startWriting(server, ledgers);
  await vi.waitFor(() => expect(totalAcknowledged(ledgers)).toBeGreaterThan(40), PATIENTLY);

  const cwd = await temporaryFolder();
  const before = ledgers.map((ledger) => ledger.acknowledged);
  expect(await runAiwiki(["backup", "wiki.backup"], { env, cwd })).toMatchObject({ status: 0 });
  expect(await writing.stop()).toEqual([]);

  const dataDir = await newDataDir();
  const target = { env: { AIWIKI_DATA_DIR: dataDir, AIWIKI_POSTGRES: "bundled" }, cwd };
  expect(await runAiwiki(["restore", "wiki.backup"], target)).toMatchObject({ status: 0 });
  const restored = await serve(target);
  expect(restored.signUpCode).toBe(server.signUpCode);
  expect(await brokenInvariants(await privateDatabaseUrl(dataDir))).toEqual([]);
  for (const [index, ledger] of ledgers.entries()) {
    expect(await countEntries(restored, ledger)).toBeGreaterThanOrEqual(before[index]);
  }
  const { token } = await clientOf(restored).call(endpoints.signIn, OWNER);
  const found = await clientOf(restored, token).call(endpoints.search, {
    wiki_id: wiki.wiki_id,
    q: "right",
  });
  expect(found.results.filter((result) => result.match === "title")).toHaveLength(8);
});

test("reset-password sets a new password and ends the old sessions", async () => {
  const env = { AIWIKI_DATA_DIR: await newDataDir() };
  const server = await serve({ env });
  const { token } = await createOwnedWiki(server);
  const reset = (handle, input) => runAiwiki(["reset-password", handle], { env, input });

  expect(await reset("nobody", "long enough\n")).toEqual(oneLine("nobody"));
  expect(await reset("owner", "short\n")).toEqual(oneLine("8 to 200 characters"));
  expect(await reset("Owner", "a new password\r\n")).toMatchObject({ status: 0 });

  const client = clientOf(server, token);
  await expect(client.call(endpoints.listWikis, {})).rejects.toMatchObject({ status: 401 });
  await expect(client.call(endpoints.signIn, OWNER)).rejects.toMatchObject({ status: 401 });
  const session = await client.call(endpoints.signIn, { ...OWNER, password: "a new password" });
  expect(session.user.handle).toBe("owner");
});

test("serve takes its settings from the environment, where blank means unset", async () => {
  const DATABASE_URL = await emptyDatabase();
  const env = { DATABASE_URL, AIWIKI_HOST: "", AIWIKI_SIGN_UP_CODE: "open sesame" };
  const closed = await serve({ env: { ...env, AIWIKI_OPEN_SIGN_UP: "false" } });
  expect([closed.signUpCode, new URL(closed.url).hostname]).toEqual(["open sesame", "127.0.0.1"]);
  await expect(clientOf(closed).call(endpoints.signUp, OWNER)).rejects.toThrow(/code/);

  const open = await serve({ env: { ...env, AIWIKI_OPEN_SIGN_UP: "true" } });
  expect((await clientOf(open).call(endpoints.signUp, OWNER)).user.handle).toBe("owner");
});

test("each mistake in setting up ends in one line that says what to do", async () => {
  const [AIWIKI_DATA_DIR, unused, cwd] = await Promise.all([
    newDataDir(),
    newDataDir(),
    temporaryFolder(),
  ]);
  const { port } = new URL((await serve({ env: { AIWIKI_DATA_DIR } })).url);
  const DATABASE_URL = await emptyDatabase();
  const away = await startRelay(DATABASE_URL);
  away.cut();
  const wrongPassword = Object.assign(new URL(DATABASE_URL), { password: "wrong" }).href;
  const own = await privateDatabaseUrl(AIWIKI_DATA_DIR);
  await queryOnce(own, "create role guest login password 'guest'");
  await queryOnce(own, "create database latin encoding 'LATIN1' template template0");
  await queryOnce(own, "create database theirs");
  const guest = { username: "guest", password: "guest", pathname: "/theirs" };
  const ownWith = (parts) => ({ DATABASE_URL: Object.assign(new URL(own), parts).href });
  await writeFile(path.join(cwd, "notes.md"), "# Notes");

  const mistakes = [
    [`serve --port ${port}`, { DATABASE_URL }, "--port"],
    ["serve --port http", { DATABASE_URL }, "0 to 65535"],
    ["serve --port 0", { AIWIKI_DATA_DIR }, "Another aiwiki"],
    ["serve --port 0", { DATABASE_URL: away.url }, "DATABASE_URL"],
    ["serve --port 0", { DATABASE_URL: wrongPassword }, "DATABASE_URL"],
    ["serve --port 0", { DATABASE_URL: "localhost/wiki" }, "postgres://"],
    ["serve --port 0", { DATABASE_URL: "postgres://me:pass#word@127.0.0.1/wiki" }, "%23"],
    ["serve --port 0", { DATABASE_URL: "postgres://127.0.0.1/wiki?sslmode=on" }, "verify-full"],
    ["serve --port 0", ownWith({ pathname: "/latin" }), "UTF8"],
    ["serve --port 0", ownWith(guest), "owner"],
    ["serve --port 0 --data-dir notes.md/data", {}, "--data-dir"],
    ["serve --port 0", { AIWIKI_DATA_DIR: unused, AIWIKI_POSTGRES: cwd }, "AIWIKI_POSTGRES"],
    ["backup notes.md", { AIWIKI_DATA_DIR }, "--force"],
    ["backup new.backup", { AIWIKI_DATA_DIR: unused }, "There is no database"],
    ["backup new.backup", { DATABASE_URL: away.url }, "DATABASE_URL"],
    ["restore missing.backup", { AIWIKI_DATA_DIR }, "no file missing.backup"],
    ["restore notes.md", { AIWIKI_DATA_DIR }, "not a whole aiwiki backup"],
    ["reset-password owner", { DATABASE_URL: away.url }, "DATABASE_URL"],
  ];
  for (const [line, env, advice] of mistakes) {
    const result = await runAiwiki(line.split(" "), { env, cwd, input: "long enough\n" });
    expect.soft(result, line).toEqual(oneLine(advice));
  }
});

test("a folder whose PostgreSQL has been replaced is carried over by the commands in the message", async ({
  skip,
}) => {
  const [dataDir, newFolder, cwd] = [
    await newDataDir(),
    await newDataDir(),
    await temporaryFolder(),
  ];
  const search = { account: await accountFor(dataDir), major: undefined, copyDir: cwd };
  const old = await findPrograms({ ...search, choice: undefined });
  const replacement = await findPrograms({ ...search, choice: "bundled" });
  skip(old.major === replacement.major, "this machine has only one version of PostgreSQL");

  const before = await serve({ env: { AIWIKI_DATA_DIR: dataDir, AIWIKI_POSTGRES: old.dir } });
  const { wiki_id, token } = await createOwnedWiki(before);
  await before.stop();

  const replaced = { AIWIKI_POSTGRES: "bundled" };
  const refusal = await runAiwiki(["serve", "--data-dir", dataDir], { env: replaced });
  expect(refusal).toEqual(oneLine(`postgresql-${old.major}`));
  const places = {
    "<its bin folder>": old.dir,
    "<this folder>": dataDir,
    "<new folder>": newFolder,
  };
  const steps = [...refusal.output.matchAll(/"(?:(\w+)=(<.*?>) )?aiwiki (.*?)"/g)].map(
    ([, variable, place, line]) => ({
      args: line.match(/<.*?>|\S+/g).map((word) => places[word] ?? word),
      env: { ...replaced, ...(variable && { [variable]: places[place] }) },
    }),
  );
  const last = steps.pop();
  for (const { args, env } of steps) {
    expect(await runAiwiki(args, { env, cwd })).toMatchObject({ status: 0 });
  }
  expect(last.args).toEqual(["serve", "--data-dir", newFolder]);
  const after = await serve({ env: { ...last.env, AIWIKI_DATA_DIR: newFolder } });
  expect((await clientOf(after, token).call(endpoints.readWiki, { wiki_id })).title).toBe(
    "Field Notes",
  );
});
