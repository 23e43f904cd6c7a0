import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Wiki } from "@aiwiki/protocol/wikis";
import type { Database } from "../../database/connect";
import type { Access } from "../../features/access/permissions";
import {
  createConnection,
  listConnections,
  revokeConnection,
} from "../../features/connections/connections";
import { bearerToken } from "../http/context";
import {
  addMember,
  listMembers,
  removeMember,
  setMemberRole,
} from "../../features/members/members";
import { countUnchecked } from "../../features/review/unchecked";
import { createWiki, deleteWiki, listWikis, updateWiki } from "../../features/wikis/wikis";
import { callerRoute, type Route, wikiRoute } from "./route";

async function toWiki(db: Database, access: Access, origin: string): Promise<Wiki> {
  return {
    ...access.wiki,
    role: access.role,
    unchecked: await countUnchecked(db, access),
    mark_revision: access.review?.markRevision ?? 0,
    origin,
  };
}

export const wikiRoutes: Route[] = [
  callerRoute(endpoints.listWikis, async ({ db, caller, origin }) => ({
    wikis: await Promise.all(
      (await listWikis(db, caller)).map((access) => toWiki(db, access, origin)),
    ),
  })),
  callerRoute(endpoints.createWiki, async ({ db, caller, input, origin }) =>
    toWiki(db, await createWiki(db, caller, input), origin),
  ),
  wikiRoute(endpoints.readWiki, ({ db, access, origin }) => toWiki(db, access, origin)),
  wikiRoute(endpoints.updateWiki, async ({ db, access, input, origin }) =>
    toWiki(db, await updateWiki(db, access, input), origin),
  ),
  wikiRoute(endpoints.deleteWiki, async ({ db, access, input }) => {
    await deleteWiki(db, access, input.slug);
    return {};
  }),

  wikiRoute(endpoints.listMembers, async ({ db, access }) => ({
    members: await listMembers(db, access),
  })),
  wikiRoute(endpoints.addMember, ({ db, access, input }) => addMember(db, access, input)),
  wikiRoute(endpoints.updateMember, ({ db, access, input }) =>
    setMemberRole(db, access, input.user_id, input.role),
  ),
  wikiRoute(endpoints.removeMember, async ({ db, access, input }) => {
    await removeMember(db, access, input.user_id);
    return {};
  }),

  wikiRoute(endpoints.listConnections, async ({ db, access }) => ({
    connections: await listConnections(db, access),
  })),
  wikiRoute(endpoints.createConnection, ({ db, access, input, request }) =>
    createConnection(db, access, input, bearerToken(request) ?? ""),
  ),
  wikiRoute(endpoints.revokeConnection, async ({ db, access, input }) => {
    await revokeConnection(db, access, input.connection_id);
    return {};
  }),
];
