import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import { isIPv6 } from "node:net";
import { LIMITS } from "@aiwiki/protocol/limits";
import { isRecord } from "../../support/read-input";
import { SetupError } from "../../support/setup-error";

export interface Listener {
  url: string;
  port: number;
  /** Stops taking connections and waits for the requests in flight. */
  close(): Promise<void>;
}

const GRACE_MS = 30_000;
const TIMEOUTS = {
  // Longer than clients and proxies keep a connection idle, so none reuses one that is just closing.
  keepAliveTimeout: 75_000,
  requestTimeout: LIMITS.uploadMinutes * 60_000,
};

function explain(error: unknown, host: string, port: number): unknown {
  const code = isRecord(error) ? error["code"] : undefined;
  if (code === "EADDRINUSE")
    return new SetupError(
      `Port ${port} is taken. Stop what is using it, or choose another with --port.`,
    );
  if (code === "EACCES")
    return new SetupError(
      `This account may not listen on port ${port}. Choose one above 1023 with --port.`,
    );
  if (code === "EADDRNOTAVAIL" || code === "ENOTFOUND" || code === "EAI_AGAIN") {
    return new SetupError(
      `${host} is not an address of this machine. Use --host 127.0.0.1, or 0.0.0.0 for the whole network.`,
    );
  }
  return error;
}

export async function listen(app: RequestListener, host: string, port: number): Promise<Listener> {
  const server = createServer(TIMEOUTS, app);
  try {
    await once(server.listen(port, host), "listening");
  } catch (error) {
    throw explain(error, host, port);
  }
  const address = server.address();
  const boundPort = typeof address === "object" && address ? address.port : port;
  const reachable = host === "0.0.0.0" || host === "::" ? "127.0.0.1" : host;
  return {
    url: `http://${isIPv6(reachable) ? `[${reachable}]` : reachable}:${boundPort}`,
    port: boundPort,
    async close() {
      const closed = once(server.close(), "close");
      server.prependListener("request", (_request, response) =>
        response.setHeader("Connection", "close"),
      );
      const sweeping = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
      await closed;
      clearInterval(sweeping);
      clearTimeout(deadline);
    },
  };
}
