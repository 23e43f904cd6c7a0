import { expect, test } from "vitest";
import { createThrowawayDatabase, queryOnce } from "./throwaway-postgres";

test("a throwaway database is UTF-8, and gone once dropped", async () => {
  const database = await createThrowawayDatabase(process.env.TEST_DATABASE_URL);
  expect(await queryOnce(database.url, "SHOW server_encoding")).toEqual([
    { server_encoding: "UTF8" },
  ]);
  await database.drop();
  await expect(queryOnce(database.url, "SELECT 1")).rejects.toThrow("does not exist");
});
