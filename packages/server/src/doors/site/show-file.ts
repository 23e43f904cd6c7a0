import { unescape as decodePercents } from "node:querystring";
import { pictureWidthFor, publicFilePath } from "@aiwiki/protocol/files";
import { openPublicFile } from "../../features/publishing/reading";
import { hangUpSignal } from "../http/context";
import { sendFile } from "../http/send-file";
import { redirect } from "./replies";
import type { Visit } from "./visit";

export async function showFile(visit: Visit, id: string): Promise<void> {
  const { request, response, wiki } = visit;
  const asked = Number(request.query["width"]);
  // Strangers get only the widths that are kept, so each picture is scaled a few times at most.
  const width = asked > 0 ? pictureWidthFor(asked) : undefined;
  const file = await openPublicFile(visit, { id, width, hungUp: hangUpSignal(response) });
  const named = { id, name: file.name };
  if (decodePercents(request.path) !== decodePercents(publicFilePath(wiki.slug, named)))
    return redirect(response, publicFilePath(wiki.slug, named, width));
  // A copy may be kept, but not used without asking whether the file is still public.
  await sendFile(request, response.set("Cache-Control", "no-cache"), file);
}
