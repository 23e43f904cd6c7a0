import { type ReactNode, useMemo } from "react";
import type { ReadablePage } from "@/data/offline/stored-wiki";
import { FileDetails } from "@/features/attachments/file-details";
import { joinDrawings, PageDrawings } from "@/features/markdown/drawings/page-drawings";

/** Hands the files and drawings that came with a page's batches to its bodies. */
export function WithFilesAndDrawings({
  batches,
  children,
}: {
  batches: ReadablePage[];
  children: ReactNode;
}): ReactNode {
  const files = useMemo(
    () => Object.fromEntries(batches.flatMap((batch) => Object.entries(batch.files ?? {}))),
    [batches],
  );
  const drawings = useMemo(() => joinDrawings(batches.map((batch) => batch.drawings)), [batches]);
  return (
    <FileDetails value={files}>
      <PageDrawings value={drawings}>{children}</PageDrawings>
    </FileDetails>
  );
}
