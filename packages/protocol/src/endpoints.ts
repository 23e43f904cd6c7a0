import { z } from "zod";
import {
  handleSchema,
  passwordChangeSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
} from "./accounts";
import { checkReportSchema } from "./check";
import { erasableTextSchema, erasureSchema } from "./erasing";
import { fileListSchema } from "./file-list";
import { attachedFileSchema, fileNameSchema, filesByIdSchema } from "./files";
import {
  changedNodeSchema,
  changeListSchema,
  deletedListSchema,
  netDiffSchema,
  runListSchema,
  undoRequestSchema,
  undoResultSchema,
  versionDetailSchema,
  versionListSchema,
} from "./history";
import { LIMITS } from "./limits";
import {
  actorSchema,
  bodySchema,
  lockSchema,
  nextCursorSchema,
  nodeIdSchema,
  nodeNameSchema,
  nodeLabelSchema,
  nodeSchema,
  outlineSchema,
  pageSchema,
} from "./nodes";
import {
  boundedList,
  httpChangeRequestSchema,
  changeResultSchema,
  requestIdSchema,
  OPERATION_FIELDS,
  replacePreviewSchema,
} from "./operations";
import { markRequestSchema, reviewSchema } from "./review";
import { querySchema, recentQueriesSchema, searchResultsSchema } from "./search";
import { storableText } from "./text";
import { sinceSchema, untilSchema } from "./times";
import { wholeNumber } from "./whole-number";
import {
  connectionSchema,
  connectionSettingsSchema,
  consentSchema,
  memberSchema,
  roleSchema,
  scopeSchema,
  visibilitySchema,
  wikiSchema,
  wikiSettingsSchema,
} from "./wikis";

export type Method = "GET" | "POST" | "PATCH" | "DELETE";

/**
 * One HTTP route, from which both the server and the client take their types. `input` holds the
 * path's parameters together with the query (GET, DELETE) or the JSON body (POST, PATCH).
 */
export interface Endpoint<
  Input extends z.ZodObject = z.ZodObject,
  Output extends z.ZodType = z.ZodType,
> {
  method: Method;
  path: string;
  input: Input;
  output: Output;
  /** The side that is raw bytes, not JSON. Beside such a request, the fields go in the query. */
  bytes?: "request" | "reply";
}

function endpoint<Shape extends z.ZodRawShape, Output extends z.ZodType>(
  method: Method,
  path: string,
  input: Shape,
  output: Output,
): Endpoint<z.ZodObject<Shape, z.core.$strict>, Output> {
  return { method, path, input: z.strictObject(input), output };
}

function withBytes<Input extends z.ZodObject, Output extends z.ZodType>(
  side: "request" | "reply",
  plain: Endpoint<Input, Output>,
): Endpoint<Input, Output> {
  return { ...plain, bytes: side };
}

export function takesJson({ method, bytes }: Pick<Endpoint, "method" | "bytes">): boolean {
  return (method === "POST" || method === "PATCH") && bytes !== "request";
}

const W = "/api/wikis/:wiki_id";
const N = `${W}/nodes/:node_id`;
const wiki = { wiki_id: z.string() };
const node = { ...wiki, node_id: nodeNameSchema };
const paged = { cursor: storableText.max(200).optional() };
const byActor = { actor_kind: actorSchema.shape.kind.optional() };
const repeatable = { request_id: requestIdSchema.optional() };
const member = { ...wiki, user_id: z.guid().toLowerCase() };
const file = { ...wiki, file_id: z.string() };
const done = z.object({});

export const endpoints = {
  health: endpoint(
    "GET",
    "/health",
    {},
    z.object({ name: z.literal("aiwiki"), version: z.string(), open_sign_up: z.boolean() }),
  ),

  signUp: endpoint("POST", "/auth/sign-up", signUpSchema.shape, sessionSchema),
  signIn: endpoint("POST", "/auth/sign-in", signInSchema.shape, sessionSchema),
  signOut: endpoint("POST", "/auth/sign-out", {}, done),
  changePassword: endpoint("POST", "/auth/password", passwordChangeSchema.shape, done),
  signUpLink: endpoint("GET", "/auth/sign-up-link", {}, z.object({ url: z.string() })),

  locateNode: endpoint(
    "GET",
    "/api/nodes/:node_id",
    { node_id: nodeIdSchema },
    z.object({ wiki_id: z.string() }),
  ),
  locatePublicPage: endpoint(
    "GET",
    "/api/nodes/:node_id/public",
    { node_id: nodeIdSchema },
    z.object({ path: z.string().startsWith("/w/") }),
  ),
  listWikis: endpoint("GET", "/api/wikis", {}, z.object({ wikis: z.array(wikiSchema) })),
  createWiki: endpoint(
    "POST",
    "/api/wikis",
    { ...wikiSettingsSchema.shape, visibility: visibilitySchema.default("team"), ...repeatable },
    wikiSchema,
  ),
  readWiki: endpoint("GET", W, wiki, wikiSchema),
  updateWiki: endpoint("PATCH", W, { ...wiki, ...wikiSettingsSchema.partial().shape }, wikiSchema),
  deleteWiki: endpoint("DELETE", W, { ...wiki, slug: storableText.trim().toLowerCase() }, done),

  readNode: endpoint("GET", N, node, nodeSchema),
  readNodes: endpoint(
    "POST",
    `${W}/read-nodes`,
    { ...wiki, node_ids: boundedList(nodeNameSchema, LIMITS.nodesPerRead) },
    z.object({ nodes: z.array(nodeSchema) }),
  ),
  readOutline: endpoint(
    "GET",
    `${N}/outline`,
    {
      ...node,
      depth: wholeNumber(0, LIMITS.outlineDepth).default(2),
      limit: wholeNumber(1, LIMITS.outlineNodes).default(LIMITS.outlineNodes),
      ...paged,
    },
    outlineSchema,
  ),
  readPage: endpoint(
    "GET",
    `${N}/page`,
    { ...node, ...paged, anchor: z.string().max(2000).optional() },
    pageSchema,
  ),
  listBacklinks: endpoint(
    "GET",
    `${N}/backlinks`,
    { ...node, ...paged },
    z.object({ backlinks: z.array(nodeLabelSchema), next_cursor: nextCursorSchema }),
  ),
  listVersions: endpoint("GET", `${N}/versions`, { ...node, ...paged }, versionListSchema),
  readVersion: endpoint(
    "GET",
    `${N}/versions/:version`,
    { ...node, version: wholeNumber(0, 2 ** 31 - 1) },
    versionDetailSchema,
  ),
  readLinkTitles: endpoint(
    "POST",
    `${W}/link-titles`,
    { ...wiki, ids: z.array(z.string().max(65)).max(5000) },
    pageSchema.pick({ link_titles: true }),
  ),
  readDrawings: endpoint(
    "POST",
    `${W}/drawings`,
    { ...wiki, body_md: bodySchema },
    pageSchema.pick({ drawings: true }),
  ),

  applyChange: endpoint(
    "POST",
    `${W}/changes`,
    { ...wiki, ...httpChangeRequestSchema.shape },
    changeResultSchema,
  ),
  previewReplace: endpoint(
    "POST",
    `${W}/replace-preview`,
    { ...wiki, ...OPERATION_FIELDS.replace },
    replacePreviewSchema,
  ),
  listChanges: endpoint(
    "GET",
    `${W}/changes`,
    { ...wiki, ...byActor, run_id: z.guid().optional(), ...paged },
    changeListSchema,
  ),
  listChangeVersions: endpoint(
    "GET",
    `${W}/changes/:change_id/versions`,
    { ...wiki, change_id: z.guid(), ...paged },
    z.object({ versions: z.array(changedNodeSchema), next_cursor: nextCursorSchema }),
  ),
  listRuns: endpoint("GET", `${W}/runs`, { ...wiki, ...byActor, ...paged }, runListSchema),
  readNetDiff: endpoint(
    "GET",
    `${W}/diff`,
    {
      ...wiki,
      since: sinceSchema,
      node_id: nodeNameSchema.optional(),
      ...paged,
    },
    netDiffSchema,
  ),
  listDeleted: endpoint("GET", `${W}/deleted`, { ...wiki, ...paged }, deletedListSchema),
  undo: endpoint("POST", `${W}/undo`, { ...wiki, ...undoRequestSchema.shape }, undoResultSchema),

  checkWiki: endpoint(
    "GET",
    `${W}/check`,
    {
      ...wiki,
      under_id: nodeNameSchema.optional(),
      limit: wholeNumber(1, LIMITS.findings).default(5),
      ...paged,
    },
    checkReportSchema,
  ),

  readReview: endpoint(
    "GET",
    `${W}/review`,
    { ...wiki, node_id: nodeIdSchema.optional(), ...paged },
    reviewSchema,
  ),
  markChecked: endpoint(
    "POST",
    `${W}/review`,
    { ...wiki, ...markRequestSchema.shape },
    z.object({ mark_id: z.string(), total: z.number() }),
  ),
  takeMarkBack: endpoint(
    "DELETE",
    `${W}/review`,
    { ...wiki, mark_id: requestIdSchema },
    z.object({ total: z.number() }),
  ),
  lockNode: endpoint(
    "POST",
    `${N}/lock`,
    { ...wiki, node_id: nodeIdSchema, lock: lockSchema },
    z.object({ lock: lockSchema, revision: z.number() }),
  ),
  erase: endpoint(
    "POST",
    `${W}/erase`,
    { ...wiki, text: erasableTextSchema, dry_run: z.boolean().optional() },
    erasureSchema,
  ),

  uploadFile: withBytes(
    "request",
    endpoint(
      "POST",
      `${W}/files`,
      { ...wiki, name: fileNameSchema, ...repeatable },
      attachedFileSchema,
    ),
  ),
  uploadToAddress: withBytes(
    "request",
    endpoint("POST", `${W}/uploads/:secret`, { ...wiki, secret: z.string() }, attachedFileSchema),
  ),
  downloadFile: withBytes(
    "reply",
    endpoint(
      "GET",
      `${W}/files/:file_id`,
      { ...file, width: wholeNumber(1, 10_000).optional() },
      done,
    ),
  ),
  listFiles: endpoint("GET", `${W}/files`, { ...wiki, ...paged }, fileListSchema),
  readFileDetails: endpoint(
    "POST",
    `${W}/file-details`,
    { ...wiki, ids: z.array(z.string().max(64)).max(5000) },
    z.object({ files: filesByIdSchema }),
  ),
  eraseFile: endpoint("DELETE", `${W}/files/:file_id`, file, done),

  search: endpoint(
    "GET",
    `${W}/search`,
    {
      ...wiki,
      ...paged,
      q: querySchema.optional(),
      since: sinceSchema.optional(),
      until: untilSchema.optional(),
      open_tasks: z.union([z.boolean(), z.stringbool()], "must be true or false").optional(),
      under_id: nodeNameSchema.optional(),
      limit: wholeNumber(1, LIMITS.searchResults).default(LIMITS.searchResults),
    },
    searchResultsSchema,
  ),
  listQueries: endpoint("GET", `${W}/queries`, wiki, recentQueriesSchema),
  saveQuery: endpoint("POST", `${W}/queries`, { ...wiki, text: querySchema }, done),
  clearQueries: endpoint("DELETE", `${W}/queries`, wiki, done),

  listMembers: endpoint("GET", `${W}/members`, wiki, z.object({ members: z.array(memberSchema) })),
  addMember: endpoint(
    "POST",
    `${W}/members`,
    { ...wiki, handle: handleSchema, role: roleSchema, ...repeatable },
    memberSchema,
  ),
  updateMember: endpoint(
    "PATCH",
    `${W}/members/:user_id`,
    { ...member, role: roleSchema },
    memberSchema,
  ),
  removeMember: endpoint("DELETE", `${W}/members/:user_id`, member, done),

  listConnections: endpoint(
    "GET",
    `${W}/connections`,
    wiki,
    z.object({ connections: z.array(connectionSchema) }),
  ),
  createConnection: endpoint(
    "POST",
    `${W}/connections`,
    { ...wiki, ...connectionSettingsSchema.shape, ...repeatable },
    connectionSchema.extend({ token: z.string() }),
  ),
  revokeConnection: endpoint(
    "DELETE",
    `${W}/connections/:connection_id`,
    { ...wiki, connection_id: z.guid() },
    done,
  ),
  readConsent: endpoint("GET", "/api/consent", { request: z.string() }, consentSchema),
  giveConsent: endpoint(
    "POST",
    `${W}/consent`,
    { ...wiki, request: z.string(), scope: scopeSchema },
    z.object({ redirect_url: z.string() }),
  ),

  exportWiki: endpoint(
    "GET",
    `${W}/export`,
    wiki,
    z.object({ files: z.array(z.object({ path: z.string(), content: z.string() })) }),
  ),
  exportZip: withBytes("reply", endpoint("GET", `${W}/export.zip`, wiki, done)),
  issueExportTicket: endpoint("POST", `${W}/export-ticket`, wiki, z.object({ ticket: z.string() })),
  exportZipByTicket: withBytes(
    "reply",
    endpoint("GET", "/api/exports/:ticket", { ticket: z.string() }, done),
  ),
};
