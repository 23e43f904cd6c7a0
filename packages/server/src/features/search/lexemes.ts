/**
 * Every lexeme starts with its wiki's key, so that a search reads that wiki's part of the index
 * and no other. Two wikis can share a key: `inWiki` is what keeps them apart.
 */
export function wikiKey(wikiId: string): string {
  return wikiId.slice(0, 4).toLowerCase();
}

/** A word for a tsvector or tsquery. No word holds a quote or a backslash. */
export function lexeme(key: string, word: string): string {
  return `'${key}${word}'`;
}

/** Marks a node that has an unticked task. No word is spelt so. */
export function openTaskLexeme(key: string): string {
  return lexeme(key, "[]");
}

export function allOf(queries: readonly string[]): string {
  return `(${queries.join("&")})`;
}

export function anyOf(queries: readonly string[]): string {
  return `(${queries.join("|")})`;
}
