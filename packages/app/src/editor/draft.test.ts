import { expect, test } from "vitest";
import { bodyProblem, conflictsWith, startDraft } from "./draft";
import { DraftStore } from "./draft-store";

const draft = {
  ...startDraft({ title: "B", body_md: "Old", version: 4, parent_id: "a" }),
  body_md: "Mine",
};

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

test("a body is measured in bytes", () => {
  expect(bodyProblem("é".repeat(51_200))).toBeNull();
  expect(bodyProblem("é".repeat(51_201))).toEqual({ kind: "tooLong", size: 101, max: 100 });
  expect(bodyProblem("a\0b")).toEqual({ kind: "invalid" });
});

test("a draft belongs to one server, account and wiki", async () => {
  const storage = memory();
  await new DraftStore(storage, "s", "u", "w").write("b", draft);
  expect(await new DraftStore(storage, "s", "u", "w").list()).toEqual([{ id: "b", title: "B" }]);
  for (const owner of [
    ["s2", "u", "w"],
    ["s", "u2", "w"],
    ["s", "u", "w2"],
  ]) {
    expect(await new DraftStore(storage, ...owner).list()).toEqual([]);
  }
});

test("the last of many quick writes wins, and a removal is final", async () => {
  const store = new DraftStore(memory(), "s", "u", "w");
  for (const body_md of ["a", "ab", "abc"]) void store.write("b", { ...draft, body_md });
  expect((await store.read("b")).body_md).toBe("abc");
  void store.write("b", draft);
  void store.write("b", null);
  expect(await store.read("b")).toBeNull();
});

test("a full storage is reported, and doesn't block later writes", async () => {
  const storage = memory();
  const full = { ...storage, setItem: () => Promise.reject(new Error("full")) };
  await expect(new DraftStore(full, "s", "u", "w").write("b", draft)).rejects.toThrow("full");
  const store = new DraftStore(storage, "s", "u", "w");
  await store.write("b", draft);
  expect(await store.read("b")).toEqual(draft);
});
