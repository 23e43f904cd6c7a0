import type { Request } from "express";
import type { Logger } from "pino";
import type { SignUpPolicy } from "../accounts/sign-up";
import type { Database } from "../database/connect";

/** What every door of one running server shares. */
export interface ServerContext {
  db: Database;
  logger: Logger;
  signUp: SignUpPolicy;
  /** The origin under which others reach the server, where the operator has set one. */
  publicUrl: string | undefined;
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
