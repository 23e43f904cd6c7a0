import OAuth2Server from "@node-oauth/oauth2-server";
import { type ErrorRequestHandler, type Request, type Response, Router, text } from "express";
import type { Logger } from "pino";
import { allowAnyOrigin } from "../http/cors";
import { addressOf, originOf, type ServerContext } from "../http/context";
import { toRefusal } from "../http/failures";
import { readSmallJsonBody } from "../http/json-body";
import { type Language, languageOf } from "../http/language";
import { packQuery, readAuthorizationRequest } from "../../features/grants/authorization-request";
import { registerClient } from "../../features/grants/clients";
import { PATHS, resourceMetadata, serverMetadata } from "./metadata";
import { parametersOf } from "../../features/grants/parameters";
import { refusal } from "../../features/grants/refusal";
import { answerRevocation } from "./revocation-endpoint";
import { answerTokenRequest } from "./token-endpoint";

const CODES_BY_STATUS: Record<number, string> = {
  429: "too_many_requests",
  500: "server_error",
  503: "temporarily_unavailable",
  507: "temporarily_unavailable",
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

const ADVICE: Record<Language, { badRequest: string; ourFault: string }> = {
  en: {
    badRequest: "Could not connect. Remove this wiki from your assistant and add it again.",
    ourFault: "Could not connect, because the server is in trouble. Try again shortly.",
  },
  es: {
    badRequest: "No se pudo conectar. Quita esta wiki de tu asistente y vuelve a añadirla.",
    ourFault: "No se pudo conectar porque el servidor tiene problemas. Inténtalo en un momento.",
  },
  "pt-BR": {
    badRequest:
      "Não foi possível conectar. Remova esta wiki do seu assistente e adicione-a de novo.",
    ourFault:
      "Não foi possível conectar porque o servidor está com problemas. Tente daqui a pouco.",
  },
};

/**
 * Anyone can register any address, so a fault is told to the person and never sent on to it. The
 * second line is for the client's maker, in the protocol's own words.
 */
function answerInPlainWords(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { status, message } = toRefusal(logger, error);
    const language = languageOf(request);
    const advice = ADVICE[language][status < 500 ? "badRequest" : "ourFault"];
    response.status(status).set("Content-Language", language).vary("Accept-Language");
    response.type("text").send(`${advice}\n\n${message}\n`);
  };
}

/** The authorization server for `/mcp`. The owner's part is in `api/consent-routes.ts`. */
export function oauthRouter(context: ServerContext): Router {
  const { db, logger } = context;
  const router = Router();
  router.use(
    [PATHS.resourceMetadata, PATHS.serverMetadata, PATHS.register, PATHS.token, PATHS.revoke],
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
    response.status(201).json(await registerClient(db, body, addressOf(request)));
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
  router.post(PATHS.revoke, async (request, response) => {
    await answerRevocation(db, request.headers, parametersOf(await readForm(request, response)));
    response.json({});
  });
  router.use([PATHS.token, PATHS.revoke], answerInOAuthForm(logger, "invalid_request"));
  return router;
}
