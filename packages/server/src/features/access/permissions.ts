import { WikiError } from "@aiwiki/protocol/errors";
import type { ActorKind } from "@aiwiki/protocol/nodes";
import type { Role, Wiki } from "@aiwiki/protocol/wikis";

export interface Actor {
  kind: ActorKind;
  id: string;
}

export type WikiRecord = Omit<Wiki, "role" | "origin" | "unchecked" | "mark_revision">;

/** An actor in one wiki. A read agent is a viewer of its wiki, and a read-write agent an editor. */
export interface Access {
  actor: Actor;
  role: Role;
  wiki: WikiRecord;
  /** The session by which a person came in. */
  sessionHash?: string;
  /** A person's count of pages to review, as it stood at a revision. */
  review?: { revision: number; total: number; markRevision: number };
  /** Fires when nobody is left to hear the answer. */
  hungUp?: AbortSignal;
}

/** A visitor is anyone at all, reading a public wiki. */
type Standing = Pick<Access, "actor" | "role"> | { actor?: undefined; role: "visitor" };

export type Reader = Standing & { wiki: { id: string } };

const MEMBERS: readonly Role[] = ["owner", "editor", "viewer"];

/** Who may do what. Every feature asks here. */
const PERMISSIONS = {
  read: { roles: [...MEMBERS, "visitor"], agents: true, what: "read this wiki" },
  read_history: { roles: MEMBERS, agents: true, what: "read this wiki's history" },
  check: { roles: MEMBERS, agents: true, what: "check this wiki" },
  export: { roles: MEMBERS, agents: true, what: "export this wiki" },
  read_files: { roles: MEMBERS, agents: true, what: "read this wiki's files" },
  export_by_ticket: { roles: MEMBERS, agents: false, what: "export through a browser" },
  keep_queries: { roles: MEMBERS, agents: false, what: "keep recent queries" },
  review: { roles: MEMBERS, agents: false, what: "review edits" },
  write: { roles: ["owner", "editor"], agents: true, what: "change this wiki" },
  restore: { roles: ["owner"], agents: false, what: "restore or undo" },
  lock: { roles: ["owner"], agents: false, what: "lock or unlock a page" },
  erase: { roles: ["owner"], agents: false, what: "erase text or files" },
  leave: { roles: MEMBERS, agents: false, what: "leave this wiki" },
  disconnect: { roles: MEMBERS, agents: true, what: "give up a connection" },
  manage: { roles: ["owner"], agents: false, what: "manage this wiki" },
} satisfies Record<string, { roles: readonly Standing["role"][]; agents: boolean; what: string }>;

export type Action = keyof typeof PERMISSIONS;

/** Whether it may take someone's access away, and so waits for no edit. */
export function changesAccess(action: Action): boolean {
  return ["manage", "lock", "leave", "disconnect"].includes(action);
}

export function isAllowed({ actor, role }: Standing, action: Action): boolean {
  const { roles, agents } = PERMISSIONS[action];
  return (agents || actor?.kind !== "agent") && roles.some((allowed) => allowed === role);
}

export function requirePermission(access: Standing, action: Action): void {
  if (isAllowed(access, action)) return;
  const { agents, what } = PERMISSIONS[action];
  if (access.actor?.kind !== "agent") {
    throw new WikiError("forbidden", `As ${access.role} you cannot ${what}. Ask an owner.`);
  }
  throw agents
    ? new WikiError(
        "insufficient_scope",
        "This connection is read-only. Ask the wiki's owner for a read-write one.",
      )
    : new WikiError(
        "forbidden",
        `An agent cannot ${what}. Ask the wiki's owner to do it in the app.`,
      );
}

/** A feature learns which wiki to read only by asking for permission. */
export function permittedWikiId(reader: Reader, action: Action): string {
  requirePermission(reader, action);
  return reader.wiki.id;
}
