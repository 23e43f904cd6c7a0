import { endpoints } from "@aiwiki/protocol/endpoints";
import type { FilesById } from "@aiwiki/protocol/files";
import { createContext, type ReactNode } from "react";
import { useWiki } from "@/data/current-wiki";
import { useRead } from "@/data/queries";

/** The files that the text below names. Null until they are known. */
export const FileDetails = createContext<FilesById | null>(null);

/** For text that didn't come with its files, as a page does. */
export function WithFiles({ ids, children }: { ids: string[]; children: ReactNode }): ReactNode {
  const { data } = useRead(
    endpoints.readFileDetails,
    { wiki_id: useWiki().wiki.id, ids },
    { enabled: ids.length > 0 },
  );
  return <FileDetails value={data?.files ?? null}>{children}</FileDetails>;
}
