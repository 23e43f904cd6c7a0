import { endpoints } from "@aiwiki/protocol/endpoints";
import { requirePerson } from "../../features/access/authenticate";
import { readAuthorizationRequest, toConsent } from "../../features/grants/authorization-request";
import { approveRequest } from "../../features/grants/codes";
import { callerRoute, type Route, wikiRoute } from "./route";

export const consentRoutes: Route[] = [
  callerRoute(endpoints.readConsent, async ({ db, caller, origin, input }) => {
    requirePerson(caller);
    return toConsent(await readAuthorizationRequest(db, origin, input.request));
  }),
  wikiRoute(endpoints.giveConsent, async ({ db, access, origin, input }) => {
    const request = await readAuthorizationRequest(db, origin, input.request);
    return { redirect_url: await approveRequest(db, access, request, input.scope) };
  }),
];
