import { endpoints } from "@aiwiki/protocol/endpoints";
import { WikiError } from "@aiwiki/protocol/errors";
import { fileNameSchema, formatBytes } from "@aiwiki/protocol/files";
import { LIMITS } from "@aiwiki/protocol/limits";
import { storableText } from "@aiwiki/protocol/text";
import { z } from "zod";
import { uploadFile } from "../../features/files/upload";
import { ADDRESS_MINUTES, createUploadSecret } from "../../features/files/upload-addresses";
import { fileLine } from "./format";
import { defineTool, type ToolContext, type WikiTool } from "./tool";

/** Also takes a `data:` address, line ends and the URL-safe alphabet. Node alone would skip what it can't read. */
function decodeBase64(given: string): Buffer {
  const digits = given.replace(/^data:[^,]{0,200};base64,|\s/g, "").replace(/==?$/, "");
  if (!/[^\w+/-]/.test(digits) && digits.length % 4 !== 1) return Buffer.from(digits, "base64");
  throw new WikiError(
    "invalid_input",
    "base64: is not valid base64. Leave it out to get an address to which the file can be sent as it is.",
    { field: "base64" },
  );
}

function shellQuoted(text: string): string {
  return `'${text.replaceAll("'", String.raw`'\''`)}'`;
}

async function addressReply({ db, access, origin }: ToolContext, name: string): Promise<string> {
  const path = endpoints.uploadToAddress.path
    .replace(":wiki_id", access.wiki.id)
    .replace(":secret", await createUploadSecret(db, access, name));
  return [
    `Upload address: ${origin}${path}`,
    `POST the file's bytes to it, once, within ${ADDRESS_MINUTES} minutes (at most ${formatBytes(LIMITS.fileBytes)}, no token):`,
    `curl -sS --data-binary ${shellQuoted(`@./${name}`)} ${shellQuoted(origin + path)}`,
    "Then put the reply's markdown in a body.",
  ].join("\n");
}

export const attachTool: WikiTool = defineTool({
  name: "attach_file",
  description:
    "Store a picture or file; gives markdown to put in a body. Send a small one as text or base64, or neither to get an upload address for curl.",
  effect: "adds",
  input: { name: fileNameSchema, text: storableText.optional(), base64: z.string().optional() },
  async reply(context, { name, text, base64 }) {
    if (text !== undefined && base64 !== undefined)
      throw new WikiError("invalid_input", "Give text or base64, not both.");
    if (text === undefined && base64 === undefined) return addressReply(context, name);
    const content = [base64 === undefined ? Buffer.from(text ?? "") : decodeBase64(base64)];
    const { db, access, fileBytesPerWiki: limitBytes } = context;
    const file = await uploadFile(db, access, { name, content, limitBytes });
    return `Stored ${fileLine(file)}. No page shows it until a body holds:\n${file.markdown}`;
  },
});
