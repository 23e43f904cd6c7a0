import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Wiki } from "@aiwiki/protocol/wikis";
import { requirePerson } from "../access/authenticate";
import type { Access } from "../access/permissions";
import { createConnection, listConnections, revokeConnection } from "../connections/connections";
import { addMember, listMembers, setMemberRole } from "../members/members";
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

  wikiRoute(endpoints.listMembers, "manage", async ({ db, wikiId }) => ({
    members: await listMembers(db, wikiId),
  })),
  wikiRoute(endpoints.addMember, "manage", ({ db, wikiId, input }) =>
    addMember(db, wikiId, input.handle, input.role),
  ),
  wikiRoute(endpoints.updateMember, "manage", ({ db, wikiId, input }) =>
    setMemberRole(db, wikiId, input.user_id, input.role),
  ),
  wikiRoute(endpoints.removeMember, "manage", async ({ db, wikiId, input }) => {
    await setMemberRole(db, wikiId, input.user_id, null);
    return {};
  }),

  wikiRoute(endpoints.listConnections, "manage", async ({ db, wikiId }) => ({
    connections: await listConnections(db, wikiId),
  })),
  wikiRoute(endpoints.createConnection, "manage", ({ db, wikiId, input }) =>
    createConnection(db, wikiId, input),
  ),
  wikiRoute(endpoints.revokeConnection, "manage", async ({ db, wikiId, input }) => {
    await revokeConnection(db, wikiId, input.connection_id);
    return {};
  }),
];
