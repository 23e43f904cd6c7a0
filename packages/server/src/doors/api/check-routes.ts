import { endpoints } from "@aiwiki/protocol/endpoints";
import { checkWiki } from "../../features/check/check-wiki";
import { type Route, wikiRoute } from "./route";

export const checkRoutes: Route[] = [
  wikiRoute(endpoints.checkWiki, ({ db, access, input }) => checkWiki(db, access, input)),
];
