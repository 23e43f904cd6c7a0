import { WikiError } from "@aiwiki/protocol/errors";
import { fileMarkdown, isPicture, readFileId } from "@aiwiki/protocol/files";
import { z } from "zod";
import { fileNotFound } from "../../features/files/chunks";
import { findFiles, type StoredFile } from "../../features/files/file-details";
import { pictureForModel } from "../../features/files/previews";
import { isTextFile, readText } from "../../features/files/text-files";
import { numberCursor } from "../../support/paging";
import { fileLine, goOn } from "./format";
import { pieceEnd, sizeOf } from "./reply-size";
import type { ToolContext, ToolReply, WikiTool } from "./tool";

const fileRequestSchema = z.object({ node_id: z.string(), cursor: z.coerce.string().nullish() });

async function fileReply(
  { db, room }: ToolContext,
  file: StoredFile,
  cursor?: string,
): Promise<ToolReply> {
  const header = `File ${fileLine(file)}\nMarkdown: ${fileMarkdown(file)}`;
  if (!isTextFile(file)) {
    const picture = await pictureForModel(db, file);
    if (picture) return { text: header, picture };
    return `${header}\n${isPicture(file) ? "It is damaged, or has too many pixels to be shown here." : "Its content can't be shown here."}`;
  }
  const start = numberCursor(cursor, 0);
  const text = await readText(db, file, start, room);
  const piece = text.slice(0, pieceEnd(text, 0, room - sizeOf(header)));
  const end = start + Buffer.byteLength(piece);
  if (start === 0 && end === file.size) return `${header}\nText:\n${piece}`;
  const rest = end < file.size ? ` ${goOn(String(end))}` : "";
  return `${header}\nText, bytes ${start} to ${end} of ${file.size}.${rest}\n${piece}`;
}

/** Lets the tool's `node_id` name a file. As a node's id does, that wins over a title. */
export function alsoReadingFiles(tool: WikiTool): WikiTool {
  return {
    ...tool,
    async call(context, given) {
      const request = fileRequestSchema.safeParse(given).data;
      const id = request && readFileId(request.node_id);
      if (!id) return tool.call(context, given);
      const [file] = await findFiles(context.db, context.access, [id]);
      if (file) return fileReply(context, file, request.cursor || undefined);
      return tool.call(context, given).catch((error: unknown) => {
        throw error instanceof WikiError && error.code === "not_found" ? fileNotFound() : error;
      });
    },
  };
}
