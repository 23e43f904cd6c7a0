import { type Endpoint, takesJson } from "@aiwiki/protocol/endpoints";
import { WikiError } from "@aiwiki/protocol/errors";
import { LIMITS } from "@aiwiki/protocol/limits";
import type { Request, Response } from "express";
import type { z } from "zod";
import { authenticate, type Caller, wikiNotFound } from "../../features/access/authenticate";
import type { Access } from "../../features/access/permissions";
import { readByName } from "../../features/tree/names";
import type { Database } from "../../database/connect";
import { bearerToken, hangUpSignal, originOf, type ServerContext } from "../http/context";
import { admitWithBody, readJsonBody, readSmallJsonBody } from "../http/json-body";
import { dropNulls, isRecord, readInput } from "../../support/read-input";

export interface Route {
  endpoint: Endpoint;
  /** Gives the JSON reply, or `STREAMED`. */
  answer(context: ServerContext, request: Request, response: Response): Promise<unknown>;
}

/** What a handler returns when it has written the response itself. */
export const STREAMED = Symbol("streamed");

interface Call<Input> {
  input: Input;
  db: Database;
  origin: string;
  context: ServerContext;
  request: Request;
  response: Response;
}

type Handler<Input extends z.ZodObject, Output extends z.ZodType, Extra> = (
  call: Call<z.output<Input>> & Extra,
) => Promise<z.input<Output> | typeof STREAMED>;

/** Null stands for a field that was left out, in a request and in each of its operations. */
function withoutNulls(fields: Record<string, unknown>): Record<string, unknown> {
  const kept = dropNulls(fields);
  const { operations } = kept;
  if (!Array.isArray(operations) || operations.length > LIMITS.operationsPerChange) return kept;
  return {
    ...kept,
    operations: operations.map((item: unknown) => (isRecord(item) ? dropNulls(item) : item)),
  };
}

function defineRoute<Input extends z.ZodObject, Output extends z.ZodType, Extra>(
  endpoint: Endpoint<Input, Output>,
  admit: (db: Database, request: Request, response: Response) => Promise<Extra>,
  readBody: typeof readJsonBody,
  handle: Handler<Input, Output, Extra>,
): Route {
  return {
    endpoint,
    async answer(context, request, response) {
      const { db } = context;
      const admitCaller = (): Promise<Extra> => admit(db, request, response);
      const [extra, fields = {}] = takesJson(endpoint)
        ? await admitWithBody(request, response, readBody, admitCaller)
        : [await admitCaller(), request.query];
      if (!isRecord(fields))
        throw new WikiError("invalid_input", "The body must be a JSON object.");
      const input = readInput(endpoint.input, { ...withoutNulls(fields), ...request.params });
      return handle({
        input,
        db,
        origin: originOf(context, request),
        context,
        request,
        response,
        ...extra,
      });
    },
  };
}

/** A route for anyone. */
export function openRoute<Input extends z.ZodObject, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
  handle: Handler<Input, Output, object>,
): Route {
  return defineRoute(endpoint, async () => ({}), readSmallJsonBody, handle);
}

/** A route for anyone with a valid token. */
export function callerRoute<Input extends z.ZodObject, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
  handle: Handler<Input, Output, { caller: Caller }>,
): Route {
  return defineRoute(
    endpoint,
    async (db, request) => ({ caller: await authenticate(db, bearerToken(request)) }),
    readSmallJsonBody,
    handle,
  );
}

/** A route under a wiki, for its members and agents. To outsiders the wiki does not exist. */
export function wikiRoute<Input extends z.ZodObject, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
  handle: Handler<Input, Output, { access: Access }>,
): Route {
  async function admit(
    db: Database,
    request: Request,
    response: Response,
  ): Promise<{ access: Access }> {
    const { access } = await authenticate(
      db,
      bearerToken(request),
      String(request.params["wiki_id"]),
    );
    if (!access) throw wikiNotFound();
    return { access: { ...access, hungUp: hangUpSignal(response) } };
  }
  return defineRoute(endpoint, admit, readJsonBody, (call) =>
    endpoint.method === "GET"
      ? readByName(call.db, call.access, call.input, (input) => handle({ ...call, input }))
      : handle(call),
  );
}
