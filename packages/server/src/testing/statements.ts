import { Client, type QueryConfig } from "pg";
import { vi } from "vitest";

/** The statements that this process sends through Kysely while `work` runs. */
export async function statementsDuring(work: () => Promise<unknown>): Promise<QueryConfig[]> {
  const spy = vi.spyOn(Client.prototype, "query");
  try {
    await work();
    const sent: (string | QueryConfig)[] = spy.mock.calls.map(([statement]) => statement);
    return sent.filter((statement) => typeof statement === "object");
  } finally {
    spy.mockRestore();
  }
}
