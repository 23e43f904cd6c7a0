import { CallError, isUnanswered } from "@aiwiki/client/call-error";
import { pictureWidthFor, type WikiFile } from "@aiwiki/protocol/files";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import pLimit from "p-limit";
import { useWiki } from "@/data/current-wiki";
import type { PictureKey } from "@/data/offline/picture-cache";
import { useConnection } from "@/data/online";
import { currentAccount } from "@/data/session";
import type { PictureSource } from "@/device/picture-storage";

/** A browser has six connections to a server. With none free, the app would take itself for offline. */
const inTurn = pLimit(3);

/** The server sends these as they are, whatever width is asked for. */
const ONE_SIZE = new Set(["image/svg+xml", "image/gif"]);

async function loadPicture(key: PictureKey, signal: AbortSignal): Promise<PictureSource> {
  const { client, pictures } = currentAccount();
  const stored = await pictures.find(key);
  if (stored) return stored;
  try {
    if (!useConnection.getState().online) throw new CallError("unreachable", "Offline.", null);
    const input = { wiki_id: key.wikiId, file_id: key.fileId, width: key.width };
    return await pictures.keep(
      key,
      inTurn(() => client.download(input, { signal })),
    );
  } catch (error) {
    const smaller = isUnanswered(error) && (await pictures.find({ ...key, width: 0 }));
    if (smaller) return smaller;
    throw error;
  }
}

/** One of the wiki's pictures, sharp enough to fill a width of so many pixels. */
export function usePicture(file: WikiFile, pixels: number): UseQueryResult<PictureSource> {
  const wikiId = useWiki().wiki.id;
  const wanted = ONE_SIZE.has(file.type) ? Infinity : pixels;
  const width = pictureWidthFor(Math.min(wanted, file.width ?? Infinity));
  return useQuery({
    queryKey: [wikiId, "picture", file.id, width],
    queryFn: ({ signal }) => loadPicture({ wikiId, fileId: file.id, width }, signal),
    // A file never changes, so only one that failed is read again when its wiki is refreshed.
    staleTime: ({ state }) => (state.data === undefined ? 0 : "static"),
    gcTime: 60_000,
  });
}
