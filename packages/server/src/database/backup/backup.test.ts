import { readdir, readFile, stat, writeFile } from "node:fs/promises";
import path from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";
import { beforeAll, expect, onTestFinished, test } from "vitest";
import { databaseContents } from "../../testing/database-contents";
import { emptyDatabase } from "../../testing/empty-database";
import { temporaryFolder } from "../../testing/temporary-folder";
import {
  createThrowawayDatabase,
  queryOnce,
  startThrowawayPostgres,
} from "../../testing/throwaway-postgres";
import { connectDatabase } from "../connect";
import { migrate } from "../migrate";
import { restoreBackup } from "./restore-backup";
import { writeBackup } from "./write-backup";

const AWKWARD_TEXTS = [
  "\\.",
  "a\n\\.\nb",
  "\\N",
  "",
  "tab\tcr\r\n",
  "\u2028\u2029",
  "ação 备份 🌱",
];
const EMPTY = { schema: [], rows: {} };

let source;

async function backupOf(url) {
  const file = path.join(await temporaryFolder(), "wiki.backup");
  await writeBackup(url, file);
  return file;
}

beforeAll(async () => {
  source = await createThrowawayDatabase(process.env.TEST_DATABASE_URL);
  const db = connectDatabase(source.url);
  await migrate(db);
  await db.destroy();
  await queryOnce(source.url, "insert into settings select t, t from unnest($1::text[]) t", [
    AWKWARD_TEXTS,
  ]);
  await queryOnce(
    source.url,
    `insert into settings select n, repeat(md5(n::text) || 'é🌱', 100) from generate_series(1, 3000) n`,
  );
  return source.drop;
});

test("brings back every row and the whole schema, into the bundled Postgres and out again", async () => {
  const bundled = await startThrowawayPostgres("bundled");
  onTestFinished(bundled.stop);
  const original = await databaseContents(source.url);

  const there = await emptyDatabase(bundled.url);
  await restoreBackup(there, await backupOf(source.url));
  expect(await databaseContents(there)).toEqual(original);

  const back = await emptyDatabase();
  await restoreBackup(back, await backupOf(there));
  expect(await databaseContents(back)).toEqual(original);
});

test("only its owner can read a backup", async () => {
  expect((await stat(await backupOf(source.url))).mode & 0o077).toBe(0);
});

test("refuses a database that holds anything, and leaves it be", async () => {
  const before = await databaseContents(source.url);
  await expect(restoreBackup(source.url, await backupOf(source.url))).rejects.toThrow("not empty");
  expect(await databaseContents(source.url)).toEqual(before);
});

const edited = (bytes, from, to) => gzipSync(gunzipSync(bytes).toString().replace(from, to));

test.each([
  ["cut short", (bytes) => bytes.subarray(0, bytes.length / 2), "not a whole aiwiki backup"],
  [
    "with a bad checksum",
    (bytes) => bytes.with(bytes.length - 6, ~bytes.at(-6)),
    "not a whole aiwiki backup",
  ],
  ["without its last table", (bytes) => edited(bytes, /\\\.\n$/, ""), "not a whole aiwiki backup"],
  ["that is empty", () => "", "not a whole aiwiki backup"],
  ["that is some other file", () => "# Notes", "not a whole aiwiki backup"],
  ["with a bad row", (bytes) => edited(bytes, "\n7\t", "\n7\tx\t"), "The database refused"],
  ["of a newer release", (bytes) => edited(bytes, '"migration":"', "$&9"), "newer release"],
])("a backup %s restores nothing", async (_, spoil, message) => {
  const file = await backupOf(source.url);
  await writeFile(file, spoil(await readFile(file)));
  const url = await emptyDatabase();
  await expect(restoreBackup(url, file)).rejects.toThrow(message);
  expect(await databaseContents(url)).toEqual(EMPTY);
});

test("names another program's table instead of failing on it", async () => {
  const shared = await emptyDatabase();
  await restoreBackup(shared, await backupOf(source.url));
  await queryOnce(shared, "create table invoices (id serial); insert into invoices default values");
  const url = await emptyDatabase();
  expect((await restoreBackup(url, await backupOf(shared))).skippedTables).toEqual(["invoices"]);
  expect(await databaseContents(url)).toEqual(await databaseContents(source.url));
});

test("a failed backup says why and leaves no file", async () => {
  const folder = await temporaryFolder();
  await expect(writeBackup(await emptyDatabase(), path.join(folder, "a"))).rejects.toThrow(
    "holds no aiwiki data",
  );
  await expect(writeBackup(source.url, path.join(folder, "missing/a"))).rejects.toThrow("ENOENT");
  expect(await readdir(folder)).toEqual([]);
});
