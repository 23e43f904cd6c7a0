import type { FileToAttach } from "./pick-files";

// A phone's field takes only text; the web twin does the work.

export function onOfferedFiles(
  _take: (files: FileToAttach[]) => void,
  _onHover: (hovering: boolean) => void,
): (() => void) | undefined {
  return undefined;
}
