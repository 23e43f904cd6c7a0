import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Wiki } from "@aiwiki/protocol/wikis";
import { requirePerson } from "../access/authenticate";
import type { Access } from "../access/permissions";
import { createConnection, listConnections, revokeConnection } from "../connections/connections";
import { bearerToken } from "../http/context";
import { addMember, listMembers, removeMember, setMemberRole } from "../members/members";
import { createWiki, deleteWiki, listWikis, updateWiki } from "../wikis/wikis";
import { callerRoute, type Route, wikiRoute } from "./route";

function toWiki({ wiki, role }: Access, origin: string): Wiki {
  return { ...wiki, role, origin };
}

export const wikiRoutes: Route[] = [
  callerRoute(endpoints.listWikis, async ({ db, caller, origin }) => ({
    wikis: (await listWikis(db, caller)).map((access) => toWiki(access, origin)),
  })),
  callerRoute(endpoints.createWiki, async ({ db, caller, input, origin }) =>
    toWiki(await createWiki(db, requirePerson(caller), input), origin),
  ),
  wikiRoute(endpoints.readWiki, "read", async ({ access, origin }) => toWiki(access, origin)),
  wikiRoute(endpoints.updateWiki, "manage", async ({ db, access, input, origin }) =>
    toWiki(await updateWiki(db, access, input), origin),
  ),
  wikiRoute(endpoints.deleteWiki, "manage", async ({ db, access, input }) => {
    await deleteWiki(db, access, input.slug);
    return {};
  }),

  wikiRoute(endpoints.listMembers, "manage", async ({ db, access }) => ({
    members: await listMembers(db, access),
  })),
  wikiRoute(endpoints.addMember, "manage", ({ db, access, input }) => addMember(db, access, input)),
  wikiRoute(endpoints.updateMember, "manage", ({ db, access, input }) =>
    setMemberRole(db, access, input.user_id, input.role),
  ),
  wikiRoute(endpoints.removeMember, "leave", async ({ db, access, input }) => {
    await removeMember(db, access, input.user_id);
    return {};
  }),

  wikiRoute(endpoints.listConnections, "manage", async ({ db, access }) => ({
    connections: await listConnections(db, access),
  })),
  wikiRoute(endpoints.createConnection, "manage", ({ db, access, input, request }) =>
    createConnection(db, access, input, bearerToken(request) ?? ""),
  ),
  wikiRoute(endpoints.revokeConnection, "manage", async ({ db, access, input }) => {
    await revokeConnection(db, access, input.connection_id);
    return {};
  }),
];
