import { defineStrings } from "./define-strings";

/** The names of screens, for their own headers and for whatever leads to them. */
export const screenStrings = defineStrings({
  en: {
    allWikis: "All wikis",
    changes: "Recent changes",
    connections: "Agent connections",
    editWiki: "Edit wiki",
    export: "Export",
    members: "Members",
    notFound: "Not found",
    opening: "Opening",
    search: "Search",
    settings: "Settings",
    wikiMenu: "{{title}}: wiki menu",
  },
  es: {
    allWikis: "Todas las wikis",
    changes: "Cambios recientes",
    connections: "Conexiones de agentes",
    editWiki: "Editar wiki",
    export: "Exportar",
    members: "Miembros",
    notFound: "No encontrado",
    opening: "Abriendo",
    search: "Buscar",
    settings: "Ajustes",
    wikiMenu: "{{title}}: menú de la wiki",
  },
  "pt-BR": {
    allWikis: "Todas as wikis",
    changes: "Alterações recentes",
    connections: "Conexões de agentes",
    editWiki: "Editar wiki",
    export: "Exportar",
    members: "Membros",
    notFound: "Não encontrado",
    opening: "Abrindo",
    search: "Buscar",
    settings: "Configurações",
    wikiMenu: "{{title}}: menu da wiki",
  },
});
