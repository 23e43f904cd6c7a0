import JSZip from "jszip";
import { expect, test } from "vitest";
import { exportZip } from "./export-zip";

function clientOf(files) {
  return { call: async () => ({ files }) };
}

test("keeps names and text whole, with an emoji across the edge of a block", async () => {
  const files = [
    { path: "Café.md", content: `x${"😀".repeat(20_000)}` },
    { path: "Café/🙂.md", content: "short" },
  ];
  const steps = [];
  const { bytes, fileCount } = await exportZip(clientOf(files), "w", {
    onProgress: (progress) => steps.push(progress),
  });

  const entries = Object.values((await JSZip.loadAsync(bytes, { checkCRC32: true })).files);
  const unzipped = entries.map(async (entry) => ({
    path: entry.name,
    content: new TextDecoder().decode(await entry.async("uint8array")),
  }));
  expect(await Promise.all(unzipped)).toEqual(files);
  expect(fileCount).toBe(2);
  expect(steps.at(-1)).toEqual({ step: "zipping", files: 2, percent: 100 });
});

test("states the true count of more than 65,535 files", async () => {
  const files = Array.from({ length: 65_540 }, (_, n) => ({ path: `${n}.md`, content: "" }));
  const { bytes } = await exportZip(clientOf(files), "w");

  const zip = Buffer.from(bytes);
  const zip64Record = Number(zip.readBigUInt64LE(zip.length - 22 - 20 + 8));
  expect(zip.readBigUInt64LE(zip64Record + 32)).toBe(65_540n);
  expect(Object.keys((await JSZip.loadAsync(bytes)).files)).toHaveLength(65_540);
});
