import { WikiError } from "@aiwiki/protocol/errors";
import express, { type Express, type RequestHandler } from "express";
import { apiRouter } from "./api/router";
import { mcpRouter } from "./mcp/router";
import { oauthRouter } from "./oauth/router";
import { siteRouter } from "./site/router";
import type { ServerContext } from "./http/context";
import { answerFailure } from "./http/failures";
import { webApp } from "./http/web-app";

const SERVER_PATHS = ["/api", "/auth", "/mcp", "/oauth", "/w", "/.well-known"];

export interface AppOptions {
  /** The app's web build. Without it, only the API, MCP and public pages are served. */
  webDir?: string | undefined;
}

const noSuchRoute: RequestHandler = (request) => {
  throw new WikiError("not_found", `There is no such ${request.method} route.`);
};

export function createApp(context: ServerContext, { webDir }: AppOptions): Express {
  const app = express();
  app.disable("x-powered-by");
  app.disable("etag");
  // A proxy on this machine or its private network names the reader, for rate limits.
  if (context.publicUrl !== undefined) app.set("trust proxy", "loopback, uniquelocal");
  app.use((_request, response, next) => {
    response.setHeader("X-Content-Type-Options", "nosniff");
    next();
  });
  // First, so that the busiest route is not matched against all the others.
  app.use(siteRouter(context));
  app.use(mcpRouter(context));
  app.use(apiRouter(context));
  app.use(oauthRouter(context));
  app.use(SERVER_PATHS, noSuchRoute);
  if (webDir !== undefined) app.use(webApp(webDir));
  app.use(noSuchRoute);
  app.use(answerFailure(context.logger));
  return app;
}
