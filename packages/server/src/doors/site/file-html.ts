import {
  fileIn,
  type FilesById,
  formatBytes,
  isPicture,
  PICTURE_WIDTHS,
  pictureWidthFor,
  publicFilePath,
  type WikiFile,
} from "@aiwiki/protocol/files";
import { markdownParser } from "@aiwiki/protocol/markdown/parser";
import type { Block, Image } from "@aiwiki/protocol/presentation/model";
import { allParts } from "@aiwiki/protocol/presentation/parts";
import type { Labels } from "./labels";

const { escapeHtml } = markdownParser.utils;

export interface PageFiles {
  wikiSlug: string;
  files: FilesById | undefined;
  labels: Labels;
}

const COLUMN_WIDTH = 720;
const MARGINS = 32;
const CARD_WIDTH = 1440;
/** Link previews ignore a picture with a shorter side. */
const LEAST_CARD_SIDE = 200;

/** `label` is HTML. */
export function fileLinkHtml(
  file: WikiFile,
  label: string,
  { wikiSlug, labels }: PageFiles,
): string {
  const link = `<a href="${publicFilePath(wikiSlug, file)}">${label || escapeHtml(file.name)}</a>`;
  return `${link} <span class="quiet size">(${formatBytes(file.size, labels.language)})</span>`;
}

/** Lets the browser choose among the kept widths, up to the picture's own. */
function sources(file: WikiFile, ownWidth: number, shownWidth: number, wikiSlug: string): string {
  const candidates = PICTURE_WIDTHS.filter((width) => width <= pictureWidthFor(ownWidth)).map(
    (width) => `${publicFilePath(wikiSlug, file, width)} ${Math.min(width, ownWidth)}w`,
  );
  const sizes = `(max-width: ${shownWidth + MARGINS}px) calc(100vw - ${MARGINS}px), ${shownWidth}px`;
  return `src="${publicFilePath(wikiSlug, file, pictureWidthFor(shownWidth))}" srcset="${candidates.join(", ")}" sizes="${sizes}"`;
}

/** With both its sides stated, so that nothing jumps when it arrives. */
export function pictureHtml(image: Image, file: WikiFile, { wikiSlug }: PageFiles): string {
  const start = `<img alt="${escapeHtml(image.alt)}" loading="lazy" decoding="async"`;
  const original = `src="${publicFilePath(wikiSlug, file)}"`;
  if (file.width === null || file.height === null)
    return `${start} ${original}${image.width === null ? "" : ` width="${image.width}"`}>`;
  const width = Math.min(image.width ?? file.width, COLUMN_WIDTH);
  const height = Math.ceil((width * file.height) / file.width);
  const source =
    file.type === "image/svg+xml" ? original : sources(file, file.width, width, wikiSlug);
  return `${start} ${source} width="${width}" height="${height}">`;
}

/** One that is shown smaller than it is opens at its full size, which needs no script. */
export function openablePictureHtml(image: Image, file: WikiFile, page: PageFiles): string {
  const isShrunk = file.type !== "image/svg+xml" && (file.width ?? 0) > COLUMN_WIDTH;
  if (!isShrunk) return pictureHtml(image, file, page);
  const picture = pictureHtml({ ...image, alt: image.alt || file.name }, file, page);
  return `<a href="${publicFilePath(page.wikiSlug, file)}">${picture}</a>`;
}

/** For a link's preview: the first of the wiki's own pictures that is large enough, or else the first. None shows an SVG. */
export function firstPicture(
  blocks: readonly Block[],
  files: FilesById | undefined,
  wikiSlug: string,
): { path: string; width: number; height: number; alt: string } | undefined {
  const pictures = allParts(blocks).flatMap((part) => {
    if (part.kind !== "image") return [];
    const file = fileIn(files, part.fileId);
    if (!file?.width || !file.height || !isPicture(file) || file.type === "image/svg+xml")
      return [];
    const width = Math.min(file.width, CARD_WIDTH);
    const height = Math.round((width * file.height) / file.width);
    return { path: publicFilePath(wikiSlug, file, CARD_WIDTH), width, height, alt: part.alt };
  });
  return (
    pictures.find(({ width, height }) => Math.min(width, height) >= LEAST_CARD_SIDE) ?? pictures[0]
  );
}
