import { createStore, delMany, get, keys, set } from "idb-keyval";
import { dataAddress } from "./data-address";
import type { PictureBytes, PictureSource, PictureStorage } from "./picture-storage";

const RASTER = /^image\/(?:png|jpeg|gif|webp|avif)$/;

// IndexedDB, since a browser withholds the Cache API over plain HTTP.
const store = createStore("aiwiki-pictures", "pictures");

/** A blob's address has the app's origin, so an SVG opened from one in a tab could run script there. */
function inMemory({ type, bytes }: PictureBytes): PictureSource {
  return RASTER.test(type) ? new Blob([bytes], { type }) : dataAddress({ type, bytes });
}

export const pictureStorage: PictureStorage = {
  names: async () => keys<string>(store),
  async read(name) {
    const picture = await get<PictureBytes>(name, store);
    return picture && inMemory(picture);
  },
  async write(name, { type, bytes }) {
    await set(name, { type, bytes }, store);
    return inMemory({ type, bytes });
  },
  remove: async (names) => delMany(names, store),
  inMemory,
};
