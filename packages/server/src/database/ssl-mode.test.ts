import { execFileSync, spawnSync } from "node:child_process";
import { chmod } from "node:fs/promises";
import path from "node:path";
import { sql } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";
import { emptyDatabase } from "../testing/empty-database";
import { temporaryFolder } from "../testing/temporary-folder";
import { accountFor, handOver } from "./cluster/account";
import { startPrivateCluster } from "./cluster/private-cluster";
import { connectDatabase, rowsOf } from "./connect";

const HAS_OPENSSL = spawnSync("openssl", ["version"]).status === 0;

async function outcomeOf(url, query) {
  const db = connectDatabase(`${url.split("?")[0]}?${query}`, 1);
  try {
    const [{ ssl }] = await rowsOf(
      db,
      sql`select ssl from pg_stat_ssl where pid = pg_backend_pid()`,
    );
    return ssl ? "encrypted" : "plain";
  } catch {
    return "refused";
  } finally {
    await db.destroy();
  }
}

async function outcomesOf(url, expected) {
  // A developer's own ~/.postgresql/root.crt would count, as it does for psql.
  vi.stubEnv("HOME", await temporaryFolder());
  onTestFinished(() => void vi.unstubAllEnvs());
  const found = {};
  for (const query of Object.keys(expected)) found[query] = await outcomeOf(url, query);
  return found;
}

function makeCertificate(folder, name) {
  const [cert, key] = ["crt", "key"].map((ending) => path.join(folder, `${name}.${ending}`));
  const request = `req -x509 -newkey rsa:2048 -nodes -days 2 -subj /CN=${name}`.split(" ");
  execFileSync("openssl", [...request, "-out", cert, "-keyout", key], { stdio: "ignore" });
  return { cert, key };
}

test.runIf(HAS_OPENSSL)("sslmode treats a provider's own certificate as psql does", async () => {
  const folder = await temporaryFolder();
  const own = makeCertificate(folder, "localhost");
  const other = makeCertificate(folder, "other");
  const dataDir = path.join(folder, "data");
  await chmod(own.key, 0o600);
  await handOver(own.key, await accountFor(dataDir));
  const settings = ["ssl=on", `ssl_cert_file=${own.cert}`, `ssl_key_file=${own.key}`, "fsync=off"];
  const cluster = await startPrivateCluster({ dataDir, settings });
  onTestFinished(cluster.stop);

  const expected = {
    "": "encrypted",
    "sslmode=disable": "plain",
    "sslmode=allow": "plain",
    "sslmode=prefer": "encrypted",
    "sslmode=require": "encrypted",
    [`sslmode=require&sslrootcert=${other.cert}`]: "refused",
    [`sslrootcert=${own.cert}&host=localhost`]: "encrypted",
    [`sslrootcert=${other.cert}&host=localhost`]: "refused",
    "sslmode=verify-ca": "refused",
    [`sslmode=verify-ca&sslrootcert=${own.cert}`]: "encrypted",
    [`sslmode=verify-ca&sslrootcert=${other.cert}`]: "refused",
    "sslmode=verify-full": "refused",
    // The certificate is for localhost, and the address is 127.0.0.1.
    [`sslmode=verify-full&sslrootcert=${own.cert}`]: "refused",
    [`sslmode=verify-full&sslrootcert=${own.cert}&host=localhost`]: "encrypted",
  };
  expect(await outcomesOf(cluster.url, expected)).toEqual(expected);
});

test("only the modes that allow it go on without TLS where the server has none", async () => {
  const expected = { "": "plain", "sslmode=prefer": "plain", "sslmode=require": "refused" };
  expect(await outcomesOf(await emptyDatabase(), expected)).toEqual(expected);
});
