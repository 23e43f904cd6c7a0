import { afterAll } from "vitest";
import type { ServerOptions } from "../start";
import { startTestServer, type TestServer } from "./test-server";

/** One server for a Vitest file. Await it at the top of the file. */
export async function serverForFile(options?: Partial<ServerOptions>): Promise<TestServer> {
  const server = await startTestServer(options);
  afterAll(() => server.close());
  return server;
}
