import type { Request } from "express";

export type Language = "en" | "es" | "pt-BR";

const OFFERS = new Map<string, Language>([
  ["en", "en"],
  ["es", "es"],
  ["pt", "pt-BR"],
]);

/** The reader's favourite among our languages, in any of its regions. */
export function languageOf(request: Request): Language {
  return OFFERS.get(request.acceptsLanguages(...OFFERS.keys()) || "") ?? "en";
}
