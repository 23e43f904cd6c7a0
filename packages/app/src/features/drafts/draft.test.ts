import { expect, test } from "vitest";
import { bodyProblem, conflictsWith, rebased, startDraft, survivesIn } from "./draft";
import { DraftStore } from "./draft-store";

const draft = {
  ...startDraft({ title: "B", body_md: "Old", version: 4, parent_id: "a" }),
  body_md: "Mine",
};

const place = { wikiId: "w", nodeId: "b", slot: "one" };

function memory(items = new Map()) {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    getAllKeys: async () => [...items.keys()],
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}

test.each([
  [{ title: "B", body_md: "Old" }, false],
  [{ title: "B", body_md: "Mine" }, false],
  [{ title: "B", body_md: "Theirs" }, true],
  [{ title: "Renamed", body_md: "Old" }, true],
])("a newer version %j is a conflict: %s", (current, expected) => {
  expect(conflictsWith(draft, current)).toBe(expected);
});

test.each([
  [{ body_md: "Mine" }, { title: "Theirs", body_md: "Mine" }],
  [{ title: "Mine" }, { title: "Mine", body_md: "Theirs" }],
  [
    { title: "B ", body_md: "" },
    { title: "Theirs", body_md: "" },
  ],
])("of a newer version, the edit %j replaces only its own part", (edit, expected) => {
  const current = { title: "Theirs", body_md: "Theirs", version: 5 };
  const edited = { ...draft, body_md: "Old", ...edit };
  expect(rebased(edited, current)).toMatchObject({ ...expected, base: current });
});

test.each([
  [{ title: "B", body_md: "Mine" }, true],
  [{ title: "B", body_md: "Mine\n\nAppended" }, true],
  [{ title: "B", body_md: "Miners" }, false],
  [{ title: "B", body_md: "Mine\n\nCut" }, false],
  [{ title: "Renamed", body_md: "Mine" }, false],
])("a save that cut the last paragraph survives in %j: %s", (current, expected) => {
  const base = { ...draft.base, body_md: "Mine\n\nCut" };
  expect(survivesIn({ ...draft, base }, current)).toBe(expected);
});

test("a body is measured in bytes", () => {
  expect(bodyProblem("é".repeat(51_200))).toBeNull();
  expect(bodyProblem("é".repeat(51_201))).toEqual({ kind: "tooLong", size: 101, max: 100 });
  expect(bodyProblem("a\0b")).toEqual({ kind: "invalid" });
});

test("a draft belongs to one server, account and wiki", async () => {
  const storage = memory();
  const store = new DraftStore(storage, "s", "u");
  await store.write(place, draft);
  expect(await new DraftStore(storage, "s2", "u").list()).toEqual([]);
  expect(await new DraftStore(storage, "s", "u2").list()).toEqual([]);
  expect(await store.list("w2")).toEqual([]);
  await new DraftStore(storage, "s", "u2").clear();
  await store.clear("w2");
  expect(await store.list("w", "b")).toMatchObject([{ ...place, draft }]);
  await store.clear();
  expect(await storage.getAllKeys()).toEqual([]);
});

test("a draft stored by version 0.1 opens, and goes once it is released", async () => {
  const text =
    '{"title":"B","body_md":"Mine","parent_id":"a","base":{"title":"B","body_md":"Old","version":4}}';
  const storage = memory(new Map([["draft s u w b", text]]));
  const store = new DraftStore(storage, "s", "u");
  const [stored] = await store.list("w", "b");
  expect(stored.draft).toEqual(draft);
  await store.release(stored);
  expect(await storage.getAllKeys()).toEqual([]);
});

test("a draft that was typed on since it was read is not released", async () => {
  const store = new DraftStore(memory(), "s", "u");
  await store.write(place, draft);
  const stored = await store.read(place);
  await store.write(place, { ...draft, body_md: "More" });
  await store.release(stored);
  expect((await store.read(place)).draft.body_md).toBe("More");
});

test("the last of many quick writes wins, and a removal is final", async () => {
  const store = new DraftStore(memory(), "s", "u");
  for (const body_md of ["a", "ab", "abc"]) void store.write(place, { ...draft, body_md });
  expect((await store.read(place)).draft.body_md).toBe("abc");
  void store.write(place, draft);
  void store.write(place, null);
  expect(await store.read(place)).toBeNull();
});

test("a full storage is reported, loses no text, and doesn't block later writes", async () => {
  const storage = memory();
  const full = new DraftStore(
    { ...storage, setItem: () => Promise.reject(new Error("full")) },
    "s",
    "u",
  );
  await expect(full.write(place, draft)).rejects.toThrow("full");
  expect(await full.list()).toMatchObject([{ draft, unstored: true }]);
  const store = new DraftStore(storage, "s", "u");
  await store.write(place, draft);
  expect(await storage.getAllKeys()).toHaveLength(1);
  expect((await store.read(place)).unstored).toBe(false);
  expect((await store.read(place)).draft).toEqual(draft);
});
