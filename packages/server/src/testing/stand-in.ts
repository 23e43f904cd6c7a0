import type { Socket } from "node:net";
import { signInSchema } from "@aiwiki/protocol/accounts";
import { WikiError } from "@aiwiki/protocol/errors";
import express, { type Express } from "express";
import { hashToken } from "../features/access/tokens";
import { hashPassword } from "../features/accounts/password-hash";
import { startSession } from "../features/accounts/sessions";
import { createAccount, findAccount } from "../features/accounts/users";
import { allowAnyOrigin } from "../doors/http/cors";
import { type AppOptions, createApp } from "../doors/app";
import type { ServerContext } from "../doors/http/context";
import { answerFailure } from "../doors/http/failures";
import { readSmallJsonBody } from "../doors/http/json-body";
import { readInput } from "../support/read-input";

export const STAND_IN_TOKEN = "stand-in-token";

/** Set these at any time during a test. */
export interface Switches {
  /** Sign-in takes any handle and password, and gives `STAND_IN_TOKEN`. */
  anyHandleSignsIn: boolean;
  /** Every call under /api answers 401. */
  unauthorized: boolean;
  /** Calls under /api and /auth are never answered. */
  timeout: boolean;
  /** The connections of those calls, which the test server drops when it closes. */
  unanswered: Socket[];
}

/** The real app behind the switches. Nothing that ships imports this file. */
export function standInApp(
  switches: Switches,
  context: ServerContext,
  options: AppOptions,
): Express {
  const { db } = context;
  const app = express().disable("x-powered-by");
  app.use(["/api", "/auth"], allowAnyOrigin, (request, _response, next) => {
    if (switches.unauthorized && request.baseUrl === "/api")
      throw new WikiError("unauthorized", "The stand-in's 401 switch is on.");
    if (switches.timeout) switches.unanswered.push(request.socket);
    else next();
  });
  app.post("/auth/sign-in", async (request, response, next) => {
    if (!switches.anyHandleSignsIn) return next();
    const { handle, password } = readInput(
      signInSchema,
      await readSmallJsonBody(request, response),
    );
    const account =
      (await findAccount(db, handle)) ??
      (await createAccount(db, { handle, display_name: handle }, await hashPassword(password)));
    await db.deleteFrom("sessions").where("token_hash", "=", hashToken(STAND_IN_TOKEN)).execute();
    response.json(account && (await startSession(db, account, STAND_IN_TOKEN)));
  });
  app.use(createApp(context, options));
  app.use(answerFailure(context.logger));
  return app;
}
