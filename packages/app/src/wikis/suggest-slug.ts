import { LIMITS } from "@aiwiki/protocol/limits";
import { foldText } from "@aiwiki/protocol/text";

/** Latin letters that are more than a plain letter with an accent. */
const SPELLINGS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ł: "l",
  ı: "i",
};

/** Empty for a title with no Latin letter or digit. */
export function suggestSlug(title: string): string {
  const { min, max } = LIMITS.slugCharacters;
  const slug = foldText(title)
    .replace(/['’]/g, "")
    .replace(/[^a-z0-9]/g, (letter) => SPELLINGS[letter] ?? " ")
    .trim()
    .replace(/ +/g, "-")
    .slice(0, max)
    .replace(/-$/, "");
  return slug !== "" && slug.length < min ? `${slug}-wiki` : slug;
}
