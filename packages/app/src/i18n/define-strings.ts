export const LANGUAGES = ["en", "es", "pt-BR"] satisfies Language[];

export type Language = "en" | "es" | "pt-BR";

type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};

interface Strings<English> {
  en: English;
  es: Translation<NoInfer<English>>;
  "pt-BR": Translation<NoInfer<English>>;
}

/** One feature's strings. The English ones fix the keys and placeholders for the type checker. */
export function defineStrings<const English>(strings: Strings<English>): Strings<English> {
  return strings;
}
