import { SetupError } from "../support/setup-error";

interface Session {
  query(text: string): Promise<{ rows: { pid?: number }[] }>;
}

export async function backendPid(session: Session): Promise<number | undefined> {
  return (await session.query("select pg_backend_pid() as pid")).rows[0]?.pid;
}

/**
 * Settings and prepared statements live in a session. A pooler that shares sessions either lends
 * the second client the first one's, or has to give the first another while the second holds it.
 * One that lends them in turn gives the first another at its next query.
 */
export async function requireOwnSessions(first: Session, second: Session): Promise<void> {
  const before = await backendPid(first);
  const again = [await backendPid(first), await backendPid(first)];
  // A pooler in statement mode refuses transactions.
  const hasBegun = await second.query("begin").then(
    () => true,
    () => false,
  );
  if (hasBegun) {
    const isOwn = (await backendPid(second)) !== before && (await backendPid(first)) === before;
    await second.query("rollback");
    if (isOwn && again.every((pid) => pid === before)) return;
  }
  throw new SetupError(
    "DATABASE_URL leads to a pooler in transaction or statement mode. Give the database's direct address, or a pooler in session mode.",
  );
}
