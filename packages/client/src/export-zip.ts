import { endpoints } from "@aiwiki/protocol/endpoints";
import JSZip from "jszip";
import type { WikiClient } from "./wiki-client";
import { withEntryCount } from "./zip64";

export type ExportProgress =
  | { step: "downloading"; bytes: number }
  | { step: "zipping"; files: number; percent: number };

export interface ExportOptions {
  signal?: AbortSignal;
  onProgress?: (progress: ExportProgress) => void;
}

export interface ExportZip {
  bytes: Uint8Array<ArrayBuffer>;
  fileCount: number;
}

// Setting up the compressor costs more than it saves on a file this short.
const SHORTEST_COMPRESSED = 1024;

// In React Native jszip's steps are microtasks, which would never let the screen draw.
const LONGEST_TURN_MS = 50;

function generate(zip: JSZip, files: number, options: ExportOptions): Promise<Uint8Array[]> {
  return new Promise((resolve, reject) => {
    const chunks: Uint8Array[] = [];
    const stream = zip.generateInternalStream({ type: "uint8array" });
    let turnStart = Date.now();
    stream
      .on("data", (chunk, { percent }) => {
        chunks.push(chunk);
        if (Date.now() - turnStart < LONGEST_TURN_MS) return;
        turnStart = Infinity;
        stream.pause();
        options.onProgress?.({ step: "zipping", files, percent: Math.floor(percent) });
        setTimeout(() => {
          turnStart = Date.now();
          if (options.signal?.aborted) reject(new Error("The export was cancelled."));
          else stream.resume();
        }, 0);
      })
      .on("error", reject)
      .on("end", () => resolve(chunks))
      .resume();
  });
}

function concatenate(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Downloads a wiki and zips it: one markdown file per node, in folders that match the tree. */
export async function exportZip(
  client: WikiClient,
  wikiId: string,
  options: ExportOptions = {},
): Promise<ExportZip> {
  const { signal, onProgress } = options;
  const { files } = await client.call(
    endpoints.exportWiki,
    { wiki_id: wikiId },
    {
      signal,
      timeoutMs: 0,
      onBytesReceived: (bytes) => onProgress?.({ step: "downloading", bytes }),
    },
  );
  onProgress?.({ step: "zipping", files: files.length, percent: 0 });
  const zip = new JSZip();
  const encoder = new TextEncoder();
  for (const { path, content } of files) {
    const compression = content.length < SHORTEST_COMPRESSED ? "STORE" : "DEFLATE";
    // Given text, jszip would cut it into blocks that can end in the middle of an emoji.
    zip.file(path, encoder.encode(content), { compression, createFolders: false });
  }
  const chunks = await generate(zip, files.length, options);
  onProgress?.({ step: "zipping", files: files.length, percent: 100 });
  return { bytes: concatenate(withEntryCount(chunks, files.length)), fileCount: files.length };
}
