import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Wiki } from "@aiwiki/protocol/wikis";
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
import { createWiki, deleteWiki, listWikis, updateWiki } from "../../features/wikis/wikis";
import { callerRoute, type Route, wikiRoute } from "./route";

function toWiki({ wiki, role }: Access, origin: string): Wiki {
  return { ...wiki, role, origin };
}

export const wikiRoutes: Route[] = [
  callerRoute(endpoints.listWikis, async ({ db, caller, origin }) => ({
    wikis: (await listWikis(db, caller)).map((access) => toWiki(access, origin)),
  })),
  callerRoute(endpoints.createWiki, async ({ db, caller, input, origin }) =>
    toWiki(await createWiki(db, caller, input), origin),
  ),
  wikiRoute(endpoints.readWiki, async ({ access, origin }) => toWiki(access, origin)),
  wikiRoute(endpoints.updateWiki, async ({ db, access, input, origin }) =>
    toWiki(await updateWiki(db, access, input), origin),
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
