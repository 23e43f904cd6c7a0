import type { Publication } from "../../../features/publishing/public-wiki";
import type { ReadingContext } from "../tool";

/** One request to a public wiki's endpoint, which takes no token. */
export interface OpenContext extends ReadingContext, Publication {
  /** What its limits are counted by. */
  readerAddress: string;
}
