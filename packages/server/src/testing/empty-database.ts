import { onTestFinished } from "vitest";
import { createThrowawayDatabase } from "./throwaway-postgres";

/** The URL of an empty database that lasts for the current test. */
export async function emptyDatabase(
  adminUrl = process.env.TEST_DATABASE_URL ?? "",
): Promise<string> {
  const database = await createThrowawayDatabase(adminUrl);
  onTestFinished(database.drop);
  return database.url;
}
