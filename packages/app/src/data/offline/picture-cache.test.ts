import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { PICTURE_BOUNDS, PictureCache } from "./picture-cache";

let stored;
let storage;
let cache;

beforeEach(() => {
  let clock = 0;
  vi.spyOn(Date, "now").mockImplementation(() => ++clock);
  stored = new Map();
  storage = {
    names: async () => [...stored.keys()],
    read: async (name) => stored.get(name),
    write: async (name, { type }) => stored.set(name, type).get(name),
    remove: async (names) => names.forEach((name) => stored.delete(name)),
    inMemory: ({ type }) => `unstored ${type}`,
  };
  cache = new PictureCache(storage, "ana");
});

afterEach(() => void vi.restoreAllMocks());

function key(fileId, width = 800, wikiId = "notes") {
  return { wikiId, fileId, width };
}

/** The type stands for the content. */
async function picture(type, length = 10) {
  return { type, bytes: { length } };
}

test("the smallest copy that is wide enough is found, by its own account alone", async () => {
  await cache.keep(key("map", 1600), picture("large"));
  await cache.keep(key("map", 800), picture("small"));
  expect(await cache.find(key("map", 400))).toBe("small");
  expect(await cache.find(key("map", 801))).toBe("large");
  expect(await cache.find(key("map", 1601))).toBeUndefined();
  expect(await cache.find(key("map", 800, "other"))).toBeUndefined();
  expect(await new PictureCache(storage, "bo").find(key("map"))).toBeUndefined();
});

test("the oldest go when the bytes or the pictures are too many", async () => {
  for (const id of ["a", "b", "c"])
    await cache.keep(key(id), picture(id, PICTURE_BOUNDS.bytes / 2));
  expect([...stored.values()]).toEqual(["b", "c"]);
  for (let index = 0; index <= PICTURE_BOUNDS.pictures; index++) {
    await cache.keep(key(`n${index}`), picture(`n${index}`));
  }
  expect(stored.size).toBe(PICTURE_BOUNDS.pictures);
  expect([...stored.values()][0]).toBe("n1");
});

test("a forgotten wiki loses its pictures, also one that was on its way", async () => {
  await cache.keep(key("a"), picture("a"));
  await cache.keep(key("b", 800, "other"), picture("b"));
  let arrive;
  const download = new Promise((resolve) => (arrive = resolve));
  const late = [cache.keep(key("c"), download), cache.keep(key("c", 800, "other"), download)];
  await cache.forget((id) => id === "notes");
  arrive(picture("c"));
  expect(await Promise.all(late)).toEqual(["unstored c", "c"]);
  expect([...stored.values()]).toEqual(["b", "c"]);

  await cache.close();
  await cache.keep(key("d"), picture("d"));
  expect(stored.size).toBe(0);
});

test("a picture still shows where it can't be stored", async () => {
  expect(await cache.keep(key("../up"), picture("a"))).toBe("unstored a");
  storage.names = () => Promise.reject(new Error("Blocked"));
  expect(await cache.find(key("b"))).toBeUndefined();
  expect(await cache.keep(key("b"), picture("b"))).toBe("unstored b");
});
