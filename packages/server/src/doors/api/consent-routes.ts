import { endpoints } from "@aiwiki/protocol/endpoints";
import { readAuthorizationRequest, readConsent } from "../../features/grants/authorization-request";
import { approveRequest } from "../../features/grants/codes";
import { callerRoute, type Route, wikiRoute } from "./route";

export const consentRoutes: Route[] = [
  callerRoute(endpoints.readConsent, ({ db, caller, origin, input }) =>
    readConsent(db, caller, origin, input.request),
  ),
  wikiRoute(endpoints.giveConsent, async ({ db, access, origin, input }) => {
    const request = await readAuthorizationRequest(db, origin, input.request);
    return { redirect_url: await approveRequest(db, access, request, input.scope) };
  }),
];
