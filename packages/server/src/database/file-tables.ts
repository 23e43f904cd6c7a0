import type { WikiFile } from "@aiwiki/protocol/files";
import type { ActorKind } from "@aiwiki/protocol/nodes";
import type { Timestamp } from "./timestamp";

/** A wiki's files. */
export interface FileTables {
  files: WikiFile & {
    wiki_id: string;
    /** Names its chunks. Files with the same `content_hash` share them. */
    content_id: string;
    content_hash: string;
    /** Whether a smaller copy can stand for it. */
    is_scalable: boolean;
    revision: number;
    actor_kind: ActorKind;
    actor_id: string;
    created_at: Timestamp;
  };
  /** `position` counts chunks from 0. All but the last are `CHUNK_BYTES` long. */
  file_chunks: { wiki_id: string; content_id: string; position: number; bytes: Buffer };
  /** A picture at a smaller width, made when it is first asked for. `preview_id` names its chunks. */
  file_previews: {
    wiki_id: string;
    content_id: string;
    width: number;
    preview_id: string;
    size: number;
    type: string;
  };
  /** What each body draws or links, whether or not the node is live or the file is there. */
  file_uses: { wiki_id: string; node_id: string; file_id: string };
  /** Upload addresses that have not been used. */
  file_uploads: {
    wiki_id: string;
    token_hash: string;
    connection_id: string;
    name: string;
    expires_at: Timestamp;
  };
}
