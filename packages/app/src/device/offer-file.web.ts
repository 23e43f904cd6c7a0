import type { OfferedFile } from "./offer-file";

/** The browser reads the blob some time after the click. */
const KEEP_MS = 60_000;

export async function offerFile({ name, bytes }: OfferedFile): Promise<void> {
  const link = document.createElement("a");
  // Never the file's own type: the address has the app's origin, where HTML would run.
  link.href = URL.createObjectURL(new Blob([bytes], { type: "application/octet-stream" }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
}

export async function clearOfferedFiles(): Promise<void> {}
