import { endpoints } from "@aiwiki/protocol/endpoints";
import { eraseText } from "../../features/erasing/erase";
import { lockNode } from "../../features/locks/locks";
import { markChecked, takeMarkBack } from "../../features/review/marks";
import { readReview } from "../../features/review/read-review";
import { type Route, wikiRoute } from "./route";

export const reviewRoutes: Route[] = [
  wikiRoute(endpoints.readReview, ({ db, access, input }) => readReview(db, access, input)),
  wikiRoute(endpoints.markChecked, ({ db, access, input }) => markChecked(db, access, input)),
  wikiRoute(endpoints.takeMarkBack, ({ db, access, input }) =>
    takeMarkBack(db, access, input.mark_id),
  ),
  wikiRoute(endpoints.lockNode, ({ db, access, input }) =>
    lockNode(db, access, input.node_id, input.lock),
  ),
  wikiRoute(endpoints.erase, ({ db, access, input }) =>
    eraseText(db, access, input.text, input.dry_run),
  ),
];
