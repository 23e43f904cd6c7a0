import { LIMITS } from "@aiwiki/protocol/limits";
import { splitDocument } from "@aiwiki/protocol/markdown/sections";
import { expect, test, vi } from "vitest";
import { planNewNodes } from "../../features/tree/write/new-nodes";
import { JOBS, LARGE } from "./jobs";
import { runInWorker } from "./pool";

vi.mock("./pool", { spy: true });

const split = async (body_md) =>
  (await planNewNodes([{ op: "add", title: "Book", body_md, split_headings: true }]))[0];

test("the worker knows every job that the server defines", async () => {
  await import("../../worker");
  const known = [...JOBS.keys()];
  await import("../../start");
  expect([...JOBS.keys()]).toEqual(known);
});

test("small work stays here and large work goes to a thread, with the same result", async () => {
  vi.mocked(runInWorker).mockClear();
  for (const [sections, threadsUsed] of [
    [3, 0],
    [LARGE / 10, 1],
  ]) {
    const document = "# Heron 🐦\n\nWades.\n\n".repeat(sections);
    expect(await split(document)).toMatchObject(splitDocument("Book", document));
    expect(runInWorker).toHaveBeenCalledTimes(threadsUsed);
  }
});

test("a refusal in a thread keeps its code", async () => {
  await expect(split("a\n\n".repeat(LIMITS.documentBlocks + 1))).rejects.toMatchObject({
    name: "WikiError",
    code: "limit_exceeded",
    status: 400,
  });
});

test("work past its deadline is refused, and the pool goes on", async () => {
  const call = { name: "split a document", args: ["Book", "[".repeat(LIMITS.documentBytes)] };
  await expect(runInWorker(call, 1)).rejects.toMatchObject({ code: "unavailable" });
  expect(await split("word ".repeat(LARGE / 4))).toHaveLength(1);
});
