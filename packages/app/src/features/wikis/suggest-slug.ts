import { LIMITS } from "@aiwiki/protocol/limits";
import { foldText } from "@aiwiki/protocol/text";

/** Empty for a title with no Latin letter or digit. */
export function suggestSlug(title: string): string {
  const { min, max } = LIMITS.slugCharacters;
  const slug = foldText(title)
    .replace(/['’]/g, "")
    .replace(/[^a-z0-9]/g, " ")
    .trim()
    .replace(/ +/g, "-")
    .slice(0, max)
    .replace(/-$/, "");
  return slug !== "" && slug.length < min ? `${slug}-wiki` : slug;
}
