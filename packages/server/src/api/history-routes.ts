import { endpoints } from "@aiwiki/protocol/endpoints";
import { listDeleted } from "../history/deleted";
import { listChanges, listChangeVersions, listRuns } from "../history/feed";
import { undoChanges } from "../history/undo/undo";
import { listVersions, readVersion } from "../history/versions";
import { type Route, wikiRoute } from "./route";

export const historyRoutes: Route[] = [
  wikiRoute(endpoints.listVersions, "read", ({ db, wikiId, input }) =>
    listVersions(db, wikiId, input.node_id, input),
  ),
  wikiRoute(endpoints.readVersion, "read", ({ db, wikiId, input }) =>
    readVersion(db, wikiId, input.node_id, input.version),
  ),
  wikiRoute(endpoints.listChanges, "read", ({ db, wikiId, input }) =>
    listChanges(db, wikiId, input),
  ),
  wikiRoute(endpoints.listChangeVersions, "read", ({ db, wikiId, input }) =>
    listChangeVersions(db, wikiId, input.change_id, input.cursor),
  ),
  wikiRoute(endpoints.listRuns, "read", ({ db, wikiId, input }) => listRuns(db, wikiId, input)),
  wikiRoute(endpoints.listDeleted, "read", ({ db, wikiId, input }) =>
    listDeleted(db, wikiId, input.cursor),
  ),
  wikiRoute(endpoints.undo, "restore", ({ db, access, input: { wiki_id: _wikiId, ...request } }) =>
    undoChanges(db, access, request),
  ),
];
