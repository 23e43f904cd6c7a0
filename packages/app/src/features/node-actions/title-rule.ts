import { LIMITS } from "@aiwiki/protocol/limits";
import { titleSchema } from "@aiwiki/protocol/nodes";
import { t } from "i18next";

/** What is wrong with a page's title, in the reader's language, or null. */
export function titleError(title: string): string | null {
  if (titleSchema.safeParse(title).success) return null;
  return t("titleRule", { ns: "nodeActions", max: LIMITS.titleCharacters });
}
