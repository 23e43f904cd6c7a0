import { expect, test } from "vitest";
import { CACHE_BOUNDS, ReplyCache } from "./reply-cache";

function memoryStorage() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    getAllKeys: async () => [...items.keys()],
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}

test("replies outlive a restart, for their own account only", async () => {
  const storage = memoryStorage();
  await new ReplyCache(storage, "server ana").write("wiki", "page", { title: "B" });
  expect(await new ReplyCache(storage, "server ana").read("wiki", "page")).toEqual({ title: "B" });
  expect(await new ReplyCache(storage, "server bea").read("wiki", "page")).toBeNull();
});

test("past its bounds, the replies that were seen longest ago go first", async () => {
  const storage = memoryStorage();
  const cache = new ReplyCache(storage, "ana");
  const page = "x".repeat(100_000);
  for (let number = 0; number < 40; number += 1) {
    await cache.write("wiki", `page ${number}`, page);
    await cache.write("wiki", "favourite", page);
  }
  expect([...storage.items.values()].join("").length).toBeLessThan(CACHE_BOUNDS.total);
  expect(await cache.read("wiki", "page 0")).toBeNull();
  expect(await cache.read("wiki", "page 39")).toBe(page);
  expect(await cache.read("wiki", "favourite")).toBe(page);
});

test("a reply too large to keep doesn't leave its older self behind", async () => {
  const cache = new ReplyCache(memoryStorage(), "ana");
  await cache.write("wiki", "page", "old");
  await cache.write("wiki", "page", "x".repeat(CACHE_BOUNDS.entry));
  expect(await cache.read("wiki", "page")).toBeNull();
});

test("forgetting one wiki keeps the others", async () => {
  const cache = new ReplyCache(memoryStorage(), "ana");
  await cache.write("lost", "a page", 1);
  await cache.write("kept", "a page", 2);
  await cache.forget((scope) => scope === "lost");
  expect([await cache.read("lost", "a page"), await cache.read("kept", "a page")]).toEqual([
    null,
    2,
  ]);
});

test("a reply that still waits to be written is read, and forgotten, like any other", async () => {
  const cache = new ReplyCache(memoryStorage(), "server ana");
  cache.writeSoon("kept", "a page", 1);
  cache.writeSoon("lost", "a page", 2);
  cache.writeSoon("kept", "another page", 3);
  await cache.forget((scope) => scope === "lost");
  expect([...(await cache.scopes())]).toEqual(["kept"]);
  expect(await cache.readScope("kept")).toEqual([1, 3]);
});

test("closing leaves nothing of the account, not even a late reply", async () => {
  const storage = memoryStorage();
  storage.items.set("language", "es");
  const cache = new ReplyCache(storage, "ana");
  await cache.write("wiki", "page", 1);
  await Promise.all([cache.close(), cache.write("wiki", "late", 2)]);
  expect([...storage.items.keys()]).toEqual(["language"]);
});

test("a full storage costs only that reply", async () => {
  const storage = memoryStorage();
  const cache = new ReplyCache(storage, "ana");
  await cache.write("wiki", "first", 1);
  storage.setItem = () => Promise.reject(new Error("Quota exceeded"));
  await cache.write("wiki", "second", 2);
  expect([await cache.read("wiki", "first"), await cache.read("wiki", "second")]).toEqual([
    1,
    null,
  ]);
});
