import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Response } from "express";
import { type ExportedPage, exportPages } from "../../features/export/export-pages";
import { exportZip, type ExportZip } from "../../features/export/export-zip";
import { issueExportTicket, redeemExportTicket } from "../../features/export/tickets";
import { sendStream } from "../http/send-stream";
import { openRoute, type Route, STREAMED, wikiRoute } from "./route";

async function* asJson(batches: AsyncIterable<ExportedPage[]>): AsyncGenerator<string> {
  let before = `{"files":[`;
  for await (const pages of batches) {
    yield before + JSON.stringify(pages).slice(1, -1);
    before = ",";
  }
  yield "]}";
}

async function sendZip(response: Response, { name, bytes }: ExportZip): Promise<typeof STREAMED> {
  // Otherwise nginx takes up to a gigabyte onto its own disk for a slow reader.
  await sendStream(response.attachment(name).set("X-Accel-Buffering", "no"), bytes);
  return STREAMED;
}

export const exportRoutes: Route[] = [
  wikiRoute(endpoints.exportWiki, async ({ db, access, response }) => {
    const batches = await exportPages(db, access);
    await sendStream(response.type("json"), asJson(batches));
    return STREAMED;
  }),
  wikiRoute(endpoints.exportZip, async ({ db, access, response }) =>
    sendZip(response, await exportZip(db, access)),
  ),
  wikiRoute(endpoints.issueExportTicket, async ({ db, access }) => ({
    ticket: await issueExportTicket(db, access),
  })),
  openRoute(endpoints.exportZipByTicket, async ({ db, input, response }) =>
    sendZip(response, await exportZip(db, await redeemExportTicket(db, input.ticket))),
  ),
];
