import { Router } from "express";
import type { ServerContext } from "../http/context";
import { allowAnyOrigin } from "../http/cors";
import { accountRoutes } from "./account-routes";
import { checkRoutes } from "./check-routes";
import { consentRoutes } from "./consent-routes";
import { exportRoutes } from "./export-routes";
import { fileRoutes } from "./file-routes";
import { historyRoutes } from "./history-routes";
import { nodeRoutes } from "./node-routes";
import { reviewRoutes } from "./review-routes";
import { type Route, STREAMED } from "./route";
import { wikiRoutes } from "./wiki-routes";

export const API_ROUTES: readonly Route[] = [
  ...accountRoutes,
  ...wikiRoutes,
  ...consentRoutes,
  ...nodeRoutes,
  ...historyRoutes,
  ...reviewRoutes,
  ...checkRoutes,
  ...fileRoutes,
  ...exportRoutes,
];

const METHODS = { GET: "get", POST: "post", PATCH: "patch", DELETE: "delete" } as const;

export function apiRouter(context: ServerContext): Router {
  const router = Router();
  router.use(["/api", "/auth", "/health"], allowAnyOrigin);
  for (const route of API_ROUTES) {
    router[METHODS[route.endpoint.method]](route.endpoint.path, async (request, response) => {
      const reply = await route.answer(context, request, response);
      if (reply !== STREAMED) response.json(reply);
    });
  }
  return router;
}
