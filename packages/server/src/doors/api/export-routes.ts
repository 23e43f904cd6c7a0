import { pipeline } from "node:stream/promises";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { type ExportedFile, exportFiles } from "../../features/export/export-files";
import { type Route, STREAMED, wikiRoute } from "./route";

type Batches = AsyncGenerator<ExportedFile[]>;

async function* asJson(first: ExportedFile[], rest: Batches): AsyncGenerator<string> {
  yield `{"files":[${JSON.stringify(first).slice(1, -1)}`;
  for await (const files of rest) yield `,${JSON.stringify(files).slice(1, -1)}`;
  yield "]}";
}

export const exportRoutes: Route[] = [
  wikiRoute(endpoints.exportWiki, async ({ db, access, response }) => {
    const batches = exportFiles(db, access);
    // Until the first batch is read, a failure can still be answered as an error.
    const { value: first = [] } = await batches.next();
    response.type("json");
    await pipeline(asJson(first, batches), response).catch((error: unknown) => {
      const wasCancelled =
        error instanceof Error && "code" in error && error.code === "ERR_STREAM_PREMATURE_CLOSE";
      if (!wasCancelled) throw error;
    });
    return STREAMED;
  }),
];
