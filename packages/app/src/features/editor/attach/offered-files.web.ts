import type { FileToAttach } from "./pick-files";

/** Cells and paragraphs copied from an office program come with a picture of themselves. */
function isText(data: DataTransfer): boolean {
  return data.types.includes("text/html") && /\S/.test(data.getData("text/plain"));
}

/** Takes the files that are pasted, or dropped anywhere on the window. Returns a way to stop. */
export function onOfferedFiles(
  take: (files: FileToAttach[]) => void,
  onHover: (hovering: boolean) => void,
): (() => void) | undefined {
  function offer(event: Event, data: DataTransfer | null): void {
    if (!data?.files.length) return;
    event.preventDefault();
    // A sheet may be about to write at a place in the text.
    if (document.querySelector("[aria-modal=true]")) return;
    take([...data.files].map((file) => ({ name: file.name, size: file.size, content: file })));
  }
  function paste(event: ClipboardEvent): void {
    if (event.clipboardData && !isText(event.clipboardData)) offer(event, event.clipboardData);
  }
  function hover(event: DragEvent): void {
    if (!event.dataTransfer?.types.includes("Files")) return;
    event.preventDefault();
    onHover(true);
  }
  function leave(event: DragEvent): void {
    if (!event.relatedTarget) onHover(false);
  }
  function drop(event: DragEvent): void {
    onHover(false);
    offer(event, event.dataTransfer);
  }
  const listening = new AbortController();
  const options = { signal: listening.signal };
  document.addEventListener("paste", paste, options);
  document.addEventListener("dragover", hover, options);
  document.addEventListener("dragleave", leave, options);
  document.addEventListener("drop", drop, options);
  return () => listening.abort();
}
