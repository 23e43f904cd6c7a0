import { defineStrings } from "@/i18n/define-strings";

export const fileStrings = defineStrings({
  en: {
    andMore: "and {{count}} more",
    copyMarkdown: "Copy markdown",
    count_one: "{{count}} file",
    count_other: "{{count}} files",
    empty: "No files yet. Attach one in Edit source, or ask an agent to.",
    erased: "The file is erased",
    eraseMessage:
      "No page or earlier version will show it. Backups and exports from before keep it. This cannot be undone.",
    eraseTitle: "Erase {{name}}?",
    stillUsed_one: "{{count}} page still uses it.",
    stillUsed_other: "{{count}} pages still use it.",
    unused: "Unused",
    unusedNote: "An earlier version, a deleted page or a draft may still name an unused file.",
    usage: "{{used}} of {{limit}} used",
    usedIn: "Used in",
  },
  es: {
    andMore: "y {{count}} más",
    copyMarkdown: "Copiar markdown",
    count_one: "{{count}} archivo",
    count_other: "{{count}} archivos",
    empty: "Aún no hay archivos. Adjunta uno al editar una página, o pídeselo a un agente.",
    erased: "El archivo se borró",
    eraseMessage:
      "No lo mostrará ninguna página ni versión anterior. Sigue en las copias de seguridad y exportaciones anteriores. No se puede deshacer.",
    eraseTitle: "¿Borrar {{name}}?",
    stillUsed_one: "{{count}} página aún lo usa.",
    stillUsed_other: "{{count}} páginas aún lo usan.",
    unused: "Sin usar",
    unusedNote:
      "Un archivo sin usar aún puede aparecer en una versión anterior, una página eliminada o un borrador.",
    usage: "{{used}} de {{limit}} en uso",
    usedIn: "Se usa en",
  },
  "pt-BR": {
    andMore: "e mais {{count}}",
    copyMarkdown: "Copiar markdown",
    count_one: "{{count}} arquivo",
    count_other: "{{count}} arquivos",
    empty: "Ainda não há arquivos. Anexe um ao editar uma página, ou peça a um agente.",
    erased: "O arquivo foi apagado",
    eraseMessage:
      "Nenhuma página ou versão anterior vai mostrá-lo. Backups e exportações anteriores o mantêm. Não é possível desfazer.",
    eraseTitle: "Apagar {{name}}?",
    stillUsed_one: "{{count}} página ainda o usa.",
    stillUsed_other: "{{count}} páginas ainda o usam.",
    unused: "Sem uso",
    unusedNote:
      "Um arquivo sem uso ainda pode aparecer em uma versão anterior, uma página excluída ou um rascunho.",
    usage: "{{used}} de {{limit}} em uso",
    usedIn: "Usado em",
  },
});
