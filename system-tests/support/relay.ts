import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";
import { freePort } from "@aiwiki/server/database/cluster/postmaster";
import { onTestFinished } from "vitest";

export interface Relay {
  /** The database's URL by way of the relay. */
  url: string;
  /** Drops every connection, and each new one. */
  cut(): void;
  mend(): void;
}

/** Stands between a server and its database as a network that can fail. */
export async function startRelay(databaseUrl: string): Promise<Relay> {
  const { hostname, port } = new URL(databaseUrl);
  const open = new Set<Socket>();
  let isCut = false;
  const relay = createServer((near) => {
    if (isCut) return void near.resetAndDestroy();
    const far = connect(Number(port), hostname);
    near.pipe(far).pipe(near);
    for (const socket of [near, far]) {
      open.add(socket.setNoDelay());
      socket.on("error", () => {});
      socket.on("close", () => [near, far].forEach((end) => open.delete(end.destroy())));
    }
  });
  const url = Object.assign(new URL(databaseUrl), { port: String(await freePort()) });
  await once(relay.listen(Number(url.port), "127.0.0.1"), "listening");

  function cut(): void {
    isCut = true;
    for (const socket of open) socket.destroy();
  }
  onTestFinished(() => {
    cut();
    relay.close();
  });
  return { url: url.href, cut, mend: () => void (isCut = false) };
}
