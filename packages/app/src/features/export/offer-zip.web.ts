// The browser reads the blob some time after the click.
const KEEP_MS = 60_000;

export async function offerZip(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes], { type: "application/zip" }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
}
