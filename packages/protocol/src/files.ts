import { z } from "zod";
import { LIMITS } from "./limits";
import { composeUpTo, firstCharacters, storableText } from "./text";

export const FILE_ID = "f[0-9a-f]{11}";
const WHOLE_FILE_ID = new RegExp(`^${FILE_ID}$`);
// Control characters, and those that reverse the text after them and so disguise an extension.
const UNSEEN = /[\p{Cc}\u2028-\u202E\u2066-\u2069]/gu;

/** The widths in which the server keeps a picture. Others are made anew each time. */
export const PICTURE_WIDTHS = [160, 320, 480, 720, 1080, 1440, 2160] as const;

const PICTURE_TYPES = new Set(
  ["jpeg", "png", "webp", "gif", "avif", "svg+xml"].map((kind) => `image/${kind}`),
);

export function isFileId(text: string): boolean {
  return WHOLE_FILE_ID.test(text);
}

/** The id in a file's id or address, or null where there is none. */
export function readFileId(text: string): string | null {
  const id = text.trim().replace(/^attachment:|^\S{0,400}?\/files\/(\w+)(?:[/?].*)?$/, "$1");
  return isFileId(id) ? id : null;
}

/** It needs no escape in HTML or markdown. */
export function publicFilePath(
  wikiSlug: string,
  { id, name }: Pick<WikiFile, "id" | "name">,
  width?: number,
): string {
  const escaped = encodeURIComponent(name).replace(
    /[!'()*]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`,
  );
  return `/w/${wikiSlug}/files/${id}/${escaped}${width === undefined ? "" : `?width=${width}`}`;
}

/** Whether every browser and phone can draw it. */
export function isPicture({ type }: { type: string }): boolean {
  return PICTURE_TYPES.has(type);
}

/** The kept width to ask for where a picture is to fill this many pixels. */
export function pictureWidthFor(pixels: number): number {
  return PICTURE_WIDTHS.find((width) => width >= pixels) ?? Math.max(...PICTURE_WIDTHS);
}

/** Takes a name or a path, and gives the name. */
export const fileNameSchema = storableText
  .overwrite((given) => {
    const name = given.slice(Math.max(given.lastIndexOf("/"), given.lastIndexOf("\\")) + 1);
    return composeUpTo(name.replace(UNSEEN, "").trim(), LIMITS.fileNameCharacters);
  })
  .refine(
    (name) => /[^.]/.test(name) && firstCharacters(name, LIMITS.fileNameCharacters) === name,
    `must be a file's name of 1 to ${LIMITS.fileNameCharacters} characters`,
  );

export const fileSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** The media type, which the server tells from the content. */
  type: z.string(),
  size: z.number(),
  /** A picture's size in pixels, once it is upright. Null for other files, and for an SVG that states none. */
  width: z.number().nullable(),
  height: z.number().nullable(),
});
export type WikiFile = z.infer<typeof fileSchema>;

/** By id. A file that is not in it is missing. */
export const filesByIdSchema = z.record(z.string(), fileSchema);
export type FilesById = z.infer<typeof filesByIdSchema>;

export function fileIn(
  files: FilesById | null | undefined,
  id: string | null,
): WikiFile | undefined {
  return files && id !== null && Object.hasOwn(files, id) ? files[id] : undefined;
}

export const attachedFileSchema = fileSchema.extend({ markdown: z.string() });
export type AttachedFile = z.infer<typeof attachedFileSchema>;

/** A name, as the text of a link or image. */
export function escapeLabel(name: string): string {
  // An underscore between letters or digits marks nothing up.
  return name.replace(/[\\[\]`*<$~=^|]|&(?=#?\w+;)|(?<![\p{L}\d])_|_(?![\p{L}\d])/gu, "\\$&");
}

/** What draws a picture in a body, or links to any other file. */
export function fileMarkdown(file: Pick<WikiFile, "id" | "name" | "type">): string {
  return `${isPicture(file) ? "!" : ""}[${escapeLabel(file.name)}](attachment:${file.id})`;
}

/** Such as "1.4 MB". */
export function formatBytes(bytes: number, language = "en"): string {
  const units = ["B", "KB", "MB", "GB", "TB"];
  const step = Math.min(Math.floor(Math.log2(Math.max(bytes, 1)) / 10), units.length - 1);
  const amount = bytes / 1024 ** step;
  const digits = { maximumFractionDigits: amount < 100 && step > 1 ? 1 : 0 };
  return `${amount.toLocaleString(language, digits)} ${units[step]}`;
}
