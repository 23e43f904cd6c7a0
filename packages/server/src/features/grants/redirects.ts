import { isLoopback } from "@aiwiki/protocol/addresses";

// Printable ASCII, without the "#" of a fragment or the backslash that browsers read as a slash.
const PLAIN_ADDRESS = /^[!"$-[\]-~]{1,500}$/;

function isLocalHttp(address: string): boolean {
  return address.startsWith("http://") && isLoopback(address);
}

/** MCP allows HTTPS, and plain HTTP to the person's own machine. */
export function isAllowedRedirect(address: string): boolean {
  if (!PLAIN_ADDRESS.test(address) || !URL.canParse(address)) return false;
  const { username, password } = new URL(address);
  return username + password === "" && (address.startsWith("https://") || isLocalHttp(address));
}

function withoutLoopbackPort(address: string): string {
  return isLocalHttp(address)
    ? address.replace(/^(http:\/\/[^/?]+?):\d+(?=[/?]|$)/, "$1")
    : address;
}

/** Character for character, but that a desktop program listens on whichever port is free. */
export function isRegisteredRedirect(registered: readonly string[], address: string): boolean {
  return (
    isAllowedRedirect(address) &&
    registered.map(withoutLoopbackPort).includes(withoutLoopbackPort(address))
  );
}
