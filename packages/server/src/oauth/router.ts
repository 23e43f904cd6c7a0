import OAuth2Server from "@node-oauth/oauth2-server";
import { type ErrorRequestHandler, type Request, type Response, Router, text } from "express";
import type { Logger } from "pino";
import { allowAnyOrigin } from "../api/router";
import { originOf, type ServerContext } from "../http/context";
import { toRefusal } from "../http/failures";
import { readSmallJsonBody } from "../http/json-body";
import { packQuery, readAuthorizationRequest } from "./authorization-request";
import { registerClient } from "./clients";
import { PATHS, resourceMetadata, serverMetadata } from "./metadata";
import { parametersOf } from "./parameters";
import { refusal } from "./refusal";
import { answerTokenRequest } from "./token-endpoint";

const CODES_BY_STATUS: Record<number, string> = {
  429: "too_many_requests",
  500: "server_error",
  503: "temporarily_unavailable",
};

const parseForm = text({ type: "application/x-www-form-urlencoded", limit: "16kb" });

function readForm(request: Request, response: Response): Promise<string> {
  return new Promise((resolve, reject) => {
    parseForm(request, response, () => {
      if (typeof request.body === "string") resolve(request.body);
      else reject(refusal("invalid_request", "The body must be a URL-encoded form under 16 KB."));
    });
  });
}

/** Answers in OAuth's form. Clients drop their tokens on `invalid_grant`, so no failure of ours may be one. */
function answerInOAuthForm(logger: Logger, badInputCode: string): ErrorRequestHandler {
  return (thrown: unknown, request, response, _next) => {
    const error = thrown instanceof OAuth2Server.ServerError ? (thrown.inner ?? thrown) : thrown;
    if (error instanceof OAuth2Server.OAuthError && error.code < 500) {
      if (error.code === 401 && request.headers.authorization)
        response.set("WWW-Authenticate", 'Basic realm="aiwiki"');
      response.status(error.code).json({ error: error.name, error_description: error.message });
      return;
    }
    const { status, message, details } = toRefusal(logger, error);
    if (details.retry_after_seconds !== undefined)
      response.set("Retry-After", String(details.retry_after_seconds));
    response
      .status(status)
      .json({ error: CODES_BY_STATUS[status] ?? badInputCode, error_description: message });
  };
}

/** Anyone can register any address, so a fault is told to the person and never sent on to it. */
function answerInPlainWords(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { status, message } = toRefusal(logger, error);
    response
      .status(status)
      .type("text")
      .send(
        `Could not connect. Remove this wiki from your assistant and add it again.\n\n${message}\n`,
      );
  };
}

/** The authorization server for `/mcp`. The owner's part is in `api/consent-routes.ts`. */
export function oauthRouter(context: ServerContext): Router {
  const { db, logger } = context;
  const router = Router();
  router.use(
    [PATHS.resourceMetadata, PATHS.serverMetadata, PATHS.register, PATHS.token],
    allowAnyOrigin,
  );

  router.get(`${PATHS.resourceMetadata}{/mcp}`, (request, response) => {
    response.json(resourceMetadata(originOf(context, request)));
  });
  router.get(PATHS.serverMetadata, (request, response) => {
    response.json(serverMetadata(originOf(context, request)));
  });

  router.post(PATHS.register, async (request, response) => {
    const body = await readSmallJsonBody(request, response);
    response.status(201).json(await registerClient(db, body, request.ip ?? ""));
  });
  router.use(PATHS.register, answerInOAuthForm(logger, "invalid_client_metadata"));

  router.get(PATHS.authorize, async (request, response) => {
    const origin = originOf(context, request);
    const packed = packQuery(new URL(request.url, origin).search);
    await readAuthorizationRequest(db, origin, packed);
    response.redirect(`/connect?request=${packed}`);
  });
  router.use(PATHS.authorize, answerInPlainWords(logger));

  router.post(PATHS.token, async (request, response) => {
    const form = parametersOf(await readForm(request, response));
    response.json(await answerTokenRequest(db, originOf(context, request), request.headers, form));
  });
  router.use(PATHS.token, answerInOAuthForm(logger, "invalid_request"));
  return router;
}
