import type { AttachedFile } from "@aiwiki/protocol/files";
import type { TestWiki } from "@aiwiki/server/testing/test-wiki";
import { expect, type Locator, type Page } from "@playwright/test";
import sharp from "sharp";

export function png(width: number, height: number): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: "teal" } })
    .png()
    .toBuffer();
}

export function upload(
  wiki: TestWiki,
  name: string,
  content: Buffer | string,
): Promise<AttachedFile> {
  return wiki.owner.client.upload({ wiki_id: wiki.id, name }, new Blob([Buffer.from(content)]));
}

/** Waits until the browser has decoded the picture. */
export async function drawnPicture(page: Page, name: string): Promise<Locator> {
  const picture = page.getByRole("img", { name, exact: true });
  await expect(picture).toBeVisible();
  await expect(picture).not.toHaveJSProperty("naturalWidth", 0);
  return picture;
}

/** The ids of the files of which the browser keeps a copy. */
export async function storedPictures(page: Page): Promise<string[]> {
  const names = await page.evaluate<string[]>(`new Promise((resolve) => {
    const opening = indexedDB.open("aiwiki-pictures");
    opening.onupgradeneeded = () => opening.result.createObjectStore("pictures");
    opening.onsuccess = () => {
      const keys = opening.result.transaction("pictures").objectStore("pictures").getAllKeys();
      keys.onsuccess = () => resolve(keys.result);
    };
  })`);
  return [...new Set(names.map((name) => name.split(".")[2] ?? ""))].sort();
}
