import { endpoints } from "@aiwiki/protocol/endpoints";
import { eraseFile } from "../../features/files/erase-file";
import { readFileDetails } from "../../features/files/file-details";
import { listFiles } from "../../features/files/list-files";
import { openFile } from "../../features/files/open-file";
import { uploadFile } from "../../features/files/upload";
import { uploadToAddress } from "../../features/files/upload-addresses";
import { hangUpSignal } from "../http/context";
import { rawBody } from "../http/raw-body";
import { sendFile } from "../http/send-file";
import { openRoute, type Route, STREAMED, wikiRoute } from "./route";

export const fileRoutes: Route[] = [
  wikiRoute(endpoints.uploadFile, ({ db, access, input, context, request }) =>
    uploadFile(db, access, {
      name: input.name,
      request_id: input.request_id,
      limitBytes: context.fileBytesPerWiki,
      ...rawBody(request),
    }),
  ),
  openRoute(endpoints.uploadToAddress, ({ db, input, context, request, response }) =>
    uploadToAddress(db, {
      wikiId: input.wiki_id.toLowerCase(),
      secret: input.secret,
      limitBytes: context.fileBytesPerWiki,
      hungUp: hangUpSignal(response),
      ...rawBody(request),
    }),
  ),
  wikiRoute(endpoints.downloadFile, async ({ db, access, input, request, response }) => {
    const wanted = { id: input.file_id, width: input.width, hungUp: access.hungUp };
    await sendFile(request, response, await openFile(db, access, wanted));
    return STREAMED;
  }),
  wikiRoute(endpoints.listFiles, async ({ db, access, input, context }) => ({
    ...(await listFiles(db, access, input.cursor)),
    limit_bytes: context.fileBytesPerWiki,
  })),
  wikiRoute(endpoints.readFileDetails, async ({ db, access, input }) => ({
    files: await readFileDetails(db, access, input.ids),
  })),
  wikiRoute(endpoints.eraseFile, async ({ db, access, input }) => {
    await eraseFile(db, access, input.file_id);
    return {};
  }),
];
