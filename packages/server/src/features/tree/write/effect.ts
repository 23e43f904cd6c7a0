import type { Outcome } from "@aiwiki/protocol/operations";

/** What one operation did. */
export interface Effect extends Pick<
  Outcome,
  "changed" | "descendants" | "shortened_from_version" | "credentials"
> {
  /** The targets of the links that it wrote. */
  targets?: string[];
}
