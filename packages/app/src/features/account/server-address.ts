import { isLoopback } from "@aiwiki/protocol/addresses";

// 100.64.0.0/10 is where mesh VPNs put their machines.
const PRIVATE_IPV4 =
  /^(?:10\.\d+|192\.168|169\.254|172\.(?:1[6-9]|2\d|3[01])|100\.(?:6[4-9]|[7-9]\d|1[01]\d|12[0-7]))\.\d+\.\d+$/;
const PRIVATE_IPV6 = /^\[(?:f[cd][0-9a-f]{2}|fe80):/;
const PRIVATE_NAME = /^[^.:]+$|\.(?:local|lan|internal|test|localhost|home\.arpa)$/;

/** Whether only this device or its own network can reach the address. */
export function isPrivate(origin: string): boolean {
  const { hostname } = new URL(origin);
  return (
    isLoopback(origin) ||
    [PRIVATE_IPV4, PRIVATE_IPV6, PRIVATE_NAME].some((kind) => kind.test(hostname))
  );
}

function parseUrl(text: string): URL | null {
  try {
    const url = new URL(text);
    return /^https?:$/.test(url.protocol) ? url : null;
  } catch {
    return null;
  }
}

/**
 * The origins that a typed address may stand for, best first. Without a scheme, plain HTTP is tried
 * on a private network only, so that a password never crosses the internet in the clear unasked.
 */
export function candidateOrigins(typed: string): string[] {
  const address = typed.replace(/\s/g, "").toLowerCase();
  const schemes = address.includes("://") ? [""] : ["https://", "http://"];
  return schemes.flatMap((scheme) => {
    const origin = parseUrl(scheme + address)?.origin;
    return origin && (scheme !== "http://" || isPrivate(origin)) ? origin : [];
  });
}

export function withoutScheme(origin: string): string {
  return origin.replace(/^https?:\/\//, "");
}

/** The code in a sign-up link, with the server that the link names; or the text, as a bare code. */
export function readInvitation(typed: string): { code: string; server?: string } {
  const link = /\S*\/sign-up\/?\?\S*/i.exec(typed)?.[0];
  if (link === undefined) return { code: typed.trim() };
  const code = new URLSearchParams(link.slice(link.indexOf("?"))).get("code") ?? "";
  return { code, server: parseUrl(link)?.origin };
}
