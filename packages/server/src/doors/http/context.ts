import type { Request, Response } from "express";
import ipaddr from "ipaddr.js";
import type { Logger } from "pino";
import type { SignUpPolicy } from "../../features/accounts/sign-up";
import type { Database } from "../../database/connect";

/** What every door of one running server shares. */
export interface ServerContext {
  db: Database;
  logger: Logger;
  signUp: SignUpPolicy;
  /** The origin under which others reach the server, where the operator has set one. */
  publicUrl: string | undefined;
  fileBytesPerWiki: number;
}

// A name or an IP address, and a port. Anything else never gets into an address that we give out.
const HOST = /^(?:[\w.-]{1,253}|\[[0-9a-f:.]{2,45}\])(?::\d{1,5})?$/i;

export function originOf({ publicUrl }: ServerContext, request: Request): string {
  if (publicUrl !== undefined) return publicUrl;
  const { host = "" } = request.headers;
  return `http://${HOST.test(host) ? host : `localhost:${request.socket.localPort}`}`;
}

export function bearerToken(request: Request): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
}

/** What limits are counted by. One subscriber has a whole /64 of IPv6, so that counts as one address. */
export function addressOf({ ip = "" }: Request): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.kind() === "ipv4"
    ? address.toString()
    : address.toByteArray().slice(0, 8).join(".");
}

/** Fires if the caller's connection closes before the reply is sent. */
export function hangUpSignal(response: Response): AbortSignal {
  if (response.closed) return AbortSignal.abort();
  const controller = new AbortController();
  response.once("close", () => {
    if (!response.writableFinished) controller.abort();
  });
  return controller.signal;
}
