import type { FileSource, FileToAttach } from "./pick-files";

/** A phone's browser offers the camera and the library in its own file chooser. */
export const FILE_SOURCES: readonly FileSource[] = ["file"];

export function pickFiles(): Promise<FileToAttach[]> {
  const input = document.createElement("input");
  Object.assign(input, { type: "file", multiple: true, hidden: true });
  // Safari reports no choice to an input that is outside the document.
  document.body.append(input);
  return new Promise((resolve) => {
    function finish(): void {
      const files = [...(input.files ?? [])];
      resolve(files.map((file) => ({ name: file.name, size: file.size, content: file })));
      input.remove();
    }
    input.addEventListener("change", finish);
    input.addEventListener("cancel", finish);
    input.click();
  });
}

export function releasePicked(): void {}
