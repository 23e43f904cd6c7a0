import { LIMITS } from "@aiwiki/protocol/limits";
import { splitDocument } from "@aiwiki/protocol/markdown/sections";
import { expect, test, vi } from "vitest";
import { planNewNodes } from "../../features/tree/write/new-nodes";
import { JOBS } from "./jobs";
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
    [4000, 1],
  ]) {
    const document = "# Heron 🐦\n\nWades in the shallows.\n\n".repeat(sections);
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
  await expect(runInWorker(call, { deadlineMs: 1 })).rejects.toMatchObject({ code: "unavailable" });
  expect(await split("word ".repeat(25_000))).toHaveLength(2);
});

const splitting = (document) => ({ name: "split a document", args: ["Book", document] });

test("a job that waits starts once those before it have passed their deadline", async () => {
  const slow = splitting("[".repeat(LIMITS.documentBytes));
  const late = Array.from({ length: 4 }, () =>
    runInWorker(slow, { deadlineMs: 20 }).catch(() => "late"),
  );
  expect(await runInWorker(splitting("Text"))).toHaveProperty("result");
  expect(await Promise.all(late)).toEqual(["late", "late", "late", "late"]);
});

test("readers' jobs leave a thread for a write's", async () => {
  let done = 0;
  const reads = Array.from({ length: 24 }, () =>
    runInWorker(splitting("a\n\n".repeat(30_000)), { isForReader: true }).then(() => (done += 1)),
  );
  await runInWorker(splitting("Text"));
  // In line behind them all, it would have waited for twenty at least.
  expect(done).toBeLessThan(20);
  await Promise.all(reads);
});
