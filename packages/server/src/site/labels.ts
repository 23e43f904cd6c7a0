import type { Request } from "express";

const en = {
  done: "Done",
  empty: "This page is empty.",
  firstSections: "Back to the start",
  gone: "This page was deleted",
  home: "Go to the wiki's first page",
  image: "Image",
  linkedFrom: "Linked from",
  missing: "missing",
  more: (count: number): string => `${count} more`,
  moreSections: "More sections",
  noResults: "No results. Try other words.",
  notFound: "Page not found",
  partialMatches: "Some of the words",
  path: "Path",
  queryRule: (min: number, max: number): string => `Type ${min} to ${max} characters.`,
  search: "Search",
  searchedFor: (from: string, to: string): string => `Searched for “${to}” in place of “${from}”.`,
  sectionLink: "Link to this section",
  showMore: "Show more",
  storageFull: "The server's disk is full. Tell whoever runs it",
  textMatches: "In the text",
  titleMatches: "In the title",
  toDo: "To do",
  tooManySearches: "Too many searches. Try again in a minute",
  unavailable: "The page did not load. Try again shortly",
};

export type Labels = typeof en;

const es: Labels = {
  done: "Hecho",
  empty: "Esta página está vacía.",
  firstSections: "Volver al principio",
  gone: "Esta página se eliminó",
  home: "Ir a la primera página de la wiki",
  image: "Imagen",
  linkedFrom: "Enlazada desde",
  missing: "no existe",
  more: (count) => `${count} más`,
  moreSections: "Más secciones",
  noResults: "No hay resultados. Prueba con otras palabras.",
  notFound: "Página no encontrada",
  partialMatches: "Algunas de las palabras",
  path: "Ruta",
  queryRule: (min, max) => `Escribe entre ${min} y ${max} caracteres.`,
  search: "Buscar",
  searchedFor: (from, to) => `Se buscó “${to}” en lugar de “${from}”.`,
  sectionLink: "Enlace a esta sección",
  showMore: "Mostrar más",
  storageFull: "El disco del servidor está lleno. Avisa a quien lo administra",
  textMatches: "En el texto",
  titleMatches: "En el título",
  toDo: "Pendiente",
  tooManySearches: "Demasiadas búsquedas. Reintenta en un minuto",
  unavailable: "La página no se cargó. Reintenta en un momento",
};

const ptBR: Labels = {
  done: "Feito",
  empty: "Esta página está vazia.",
  firstSections: "Voltar ao início",
  gone: "Esta página foi excluída",
  home: "Ir para a primeira página da wiki",
  image: "Imagem",
  linkedFrom: "Citada em",
  missing: "ausente",
  more: (count) => `Mais ${count}`,
  moreSections: "Mais seções",
  noResults: "Nenhum resultado. Tente outras palavras.",
  notFound: "Página não encontrada",
  partialMatches: "Algumas das palavras",
  path: "Caminho",
  queryRule: (min, max) => `Digite de ${min} a ${max} caracteres.`,
  search: "Buscar",
  searchedFor: (from, to) => `Buscamos “${to}” no lugar de “${from}”.`,
  sectionLink: "Link para esta seção",
  showMore: "Mostrar mais",
  storageFull: "O disco do servidor está cheio. Avise quem o administra",
  textMatches: "No texto",
  titleMatches: "No título",
  toDo: "A fazer",
  tooManySearches: "Buscas demais. Tente de novo em um minuto",
  unavailable: "A página não carregou. Tente de novo em instantes",
};

export const LABELS = { en, es, "pt-BR": ptBR };
export type Language = keyof typeof LABELS;

const OFFERS = new Map<string, Language>([
  ["en", "en"],
  ["es", "es"],
  ["pt", "pt-BR"],
]);

/** The reader's favourite among our languages, in any of its regions. */
export function languageOf(request: Request): Language {
  return OFFERS.get(request.acceptsLanguages(...OFFERS.keys()) || "") ?? "en";
}
