import { endpoints } from "@aiwiki/protocol/endpoints";
import { listDeleted } from "../../features/history/deleted";
import { listChanges, listChangeVersions, listRuns } from "../../features/history/feed";
import { readNetDiff } from "../../features/history/net-diff";
import { undoChanges } from "../../features/history/undo/undo";
import { listVersions, readVersion } from "../../features/history/versions";
import { inPiecesIfLong } from "./long-reply";
import { type Route, wikiRoute } from "./route";

export const historyRoutes: Route[] = [
  wikiRoute(endpoints.listVersions, ({ db, access, input }) =>
    listVersions(db, access, input.node_id, input),
  ),
  wikiRoute(endpoints.readVersion, ({ db, access, input }) =>
    readVersion(db, access, input.node_id, input.version),
  ),
  wikiRoute(endpoints.listChanges, ({ db, access, input }) => listChanges(db, access, input)),
  wikiRoute(endpoints.listChangeVersions, ({ db, access, input }) =>
    listChangeVersions(db, access, input.change_id, input.cursor),
  ),
  wikiRoute(endpoints.listRuns, ({ db, access, input }) => listRuns(db, access, input)),
  wikiRoute(endpoints.readNetDiff, ({ db, access, input }) => readNetDiff(db, access, input)),
  wikiRoute(endpoints.listDeleted, ({ db, access, input }) =>
    listDeleted(db, access, input.cursor),
  ),
  wikiRoute(
    endpoints.undo,
    async ({ db, access, response, input: { wiki_id: _wikiId, ...request } }) =>
      inPiecesIfLong(response, await undoChanges(db, access, request)),
  ),
];
