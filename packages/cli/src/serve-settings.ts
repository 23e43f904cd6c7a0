import { SetupError } from "@aiwiki/server/support/setup-error";
import { InvalidArgumentError } from "commander";
import { z } from "zod";

export function parsePort(text: string): number {
  if (/^\d+$/.test(text.trim()) && Number(text) <= 65_535) return Number(text);
  throw new InvalidArgumentError("Use a number from 0 to 65535.");
}

/** Node would take a blank host to mean every network. */
export function parseHost(text: string): string {
  const host = text.trim().replace(/^\[(.*)\]$/, "$1");
  if (/^[\w.:%-]+$/.test(host)) return host;
  throw new InvalidArgumentError("Use an address such as 127.0.0.1 or 0.0.0.0.");
}

export function parsePublicUrl(text: string): string {
  const url = URL.canParse(text) ? new URL(text) : undefined;
  if (url && /^https?:$/.test(url.protocol) && url.href === `${url.origin}/`) return url.origin;
  throw new InvalidArgumentError("Use an address with no path, such as https://wiki.example.com.");
}

/** commander would take any value, even "false", to turn a flag on. */
export function switchFromEnv(name: string): boolean {
  const parsed = z.stringbool().default(false).safeParse(process.env[name]?.trim());
  if (parsed.success) return parsed.data;
  throw new SetupError(`${name} must be true or false.`);
}

/** Gives bytes, or nothing where the variable is not set. */
export function megabytesFromEnv(name: string): number | undefined {
  const text = process.env[name]?.trim();
  if (!text) return undefined;
  if (/^\d{1,9}$/.test(text)) return Number(text) * 1024 * 1024;
  throw new SetupError(`${name} must be a whole number of megabytes, such as 2048.`);
}
