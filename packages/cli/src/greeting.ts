import { isIPv6 } from "node:net";
import { networkInterfaces } from "node:os";

interface Greeting {
  host: string;
  port: number;
  publicUrl: string | undefined;
  /** Undefined where sign-up is open. */
  signUpCode: string | undefined;
  database: string;
}

/** Bridges to containers and virtual machines, which no phone is on. */
const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|vboxnet)/;

/** What `serve` prints once it listens. */
export function greeting(server: Greeting, interfaces = networkInterfaces()): string {
  const isEveryNetwork = server.host === "0.0.0.0" || server.host === "::";
  const origin = (host: string): string =>
    `http://${isIPv6(host) ? `[${host}]` : host}:${server.port}`;
  const local = origin(isEveryNetwork ? "127.0.0.1" : server.host);
  const address = server.publicUrl ?? local;
  const query = server.signUpCode ? `?code=${encodeURIComponent(server.signUpCode)}` : "";
  const lan = Object.entries(isEveryNetwork ? interfaces : {})
    .flatMap(([name, entries]) => (VIRTUAL_INTERFACE.test(name) ? [] : (entries ?? [])))
    .filter((entry) => entry.family === "IPv4" && !entry.internal);

  return [
    `AI Editable Wiki is running at ${address}`,
    "",
    `  Sign up     ${address}/sign-up${query}`,
    ...lan.map((entry) => `  On a phone  ${origin(entry.address)}`),
    ...(server.publicUrl ? [`  Listening   ${local}`] : []),
    `  Data        ${server.database}`,
    "",
  ].join("\n");
}
