import { startThrowawayPostgres } from "./throwaway-postgres";

/** One Postgres for the whole run. Workers start later, so they inherit the variable. */
export default async function startTestPostgres(): Promise<() => Promise<void>> {
  const postgres = await startThrowawayPostgres();
  process.env.TEST_DATABASE_URL = postgres.url;
  return postgres.stop;
}
