import { existsSync, readFileSync } from "node:fs";
import { homedir } from "node:os";
import path from "node:path";
import type { ConnectionOptions } from "node:tls";
import { Client, type ClientConfig } from "pg";
import { SetupError } from "../support/setup-error";
import { errorCode } from "../support/system-error";

// The driver reads `sslmode` in a way of its own, and even its libpq mode never falls back.

type Ssl = ConnectionOptions | false;

export interface ConnectionPlan {
  config: ClientConfig;
  /** What `allow` and `prefer` try when the server turns down `config.ssl`. */
  fallback?: Ssl;
}

/** Each file's parameter, and the name under `~/.postgresql` that serves when it is not given. */
const FILES = {
  sslrootcert: "root.crt",
  sslcrl: "root.crl",
  sslcert: "postgresql.crt",
  sslkey: "postgresql.key",
};

const SSL_PARAMETER = /^(?:ssl\w*|uselibpqcompat)=/;

/** Reads a URL's TLS parameters, and the PGSSL* variables behind them, as `psql` does. */
export function planConnection(url: string): ConnectionPlan {
  const [, address = url, query = ""] = /^([^?]*)\?(.*)$/s.exec(url) ?? [];
  const given = new URLSearchParams(query);
  // `ssl` is the driver's own way to ask for TLS, and keeps its meaning.
  const mode = given.get("sslmode") ?? (given.has("ssl") ? undefined : defaultMode(given));
  if (mode === undefined) return { config: { connectionString: url } };

  const others = query.split("&").filter((part) => !SSL_PARAMETER.test(part));
  const connectionString = `${address}?${others.join("&")}`;
  const isSocket = new Client({ connectionString }).host.startsWith("/");
  const [ssl, fallback] = attemptsFor(isSocket ? "disable" : mode, given);
  const sslnegotiation = ssl && given.get("sslnegotiation") === "direct" ? "direct" : undefined;
  return { config: { connectionString, ssl, sslnegotiation }, fallback };
}

/** Unlike `psql`, a URL that names a certificate never falls back to plain text by default. */
function defaultMode(given: URLSearchParams): string {
  const isStrict =
    Object.keys(FILES).some((name) => given.has(name)) ||
    given.get("sslnegotiation") === "direct" ||
    setting(given, "sslrootcert") === "system";
  return setting(given, "sslmode") ?? (isStrict ? "verify-full" : "prefer");
}

function attemptsFor(mode: string, given: URLSearchParams): [Ssl, Ssl?] {
  if (mode === "disable") return [false];
  const usesSystem = setting(given, "sslrootcert") === "system";
  const ca = usesSystem ? undefined : readFile(given, "sslrootcert");
  const full: ConnectionOptions = {
    ca,
    crl: ca && readFile(given, "sslcrl"),
    cert: readFile(given, "sslcert"),
    key: readFile(given, "sslkey"),
    passphrase: given.get("sslpassword") ?? undefined,
    rejectUnauthorized: true,
  };
  // A public authority signs for anyone, so its word counts only along with the host's name.
  const signed = ca ? { ...full, checkServerIdentity: () => undefined } : full;
  const unchecked = { ...full, rejectUnauthorized: false };
  const encrypted = ca || usesSystem ? signed : unchecked;
  switch (mode) {
    case "allow":
      return [false, encrypted];
    case "prefer":
      return [encrypted, false];
    case "require":
      return [encrypted];
    case "verify-ca":
      return [signed];
    case "verify-full":
      return [full];
    case "no-verify":
      return [unchecked];
    default:
      throw new SetupError(
        "The sslmode for DATABASE_URL must be disable, allow, prefer, require, verify-ca or verify-full.",
      );
  }
}

function setting(given: URLSearchParams, name: string): string | undefined {
  return given.get(name) || process.env[`PG${name.toUpperCase()}`] || undefined;
}

function readFile(given: URLSearchParams, name: keyof typeof FILES): Buffer | undefined {
  const named = setting(given, name);
  const file = named ?? path.join(homedir(), ".postgresql", FILES[name]);
  try {
    return named || existsSync(file) ? readFileSync(file) : undefined;
  } catch (error) {
    throw new SetupError(
      `Cannot read ${file} (${errorCode(error)}), the ${name} for DATABASE_URL.`,
    );
  }
}
