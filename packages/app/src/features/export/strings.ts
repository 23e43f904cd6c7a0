import { defineStrings } from "@/i18n/define-strings";

export const exportStrings = defineStrings({
  en: {
    done_one: "Exported {{count}} page",
    done_other: "Exported {{count}} pages",
    downloading: "Downloading: {{megabytes, number}} MB",
    explanation:
      "A zip with one markdown file for each page, in folders that match the tree. Links between pages keep working. History is not included.",
    start: "Export zip",
    zipping: "Zipping: {{percent}}%",
  },
  es: {
    done_one: "Se exportó {{count}} página",
    done_other: "Se exportaron {{count}} páginas",
    downloading: "Descargando: {{megabytes, number}} MB",
    explanation:
      "Un zip con un archivo markdown por página, en carpetas que siguen el árbol. Los enlaces entre páginas siguen funcionando. No incluye el historial.",
    start: "Exportar zip",
    zipping: "Comprimiendo: {{percent}} %",
  },
  "pt-BR": {
    done_one: "{{count}} página exportada",
    done_other: "{{count}} páginas exportadas",
    downloading: "Baixando: {{megabytes, number}} MB",
    explanation:
      "Um zip com um arquivo markdown por página, em pastas que seguem a árvore. Os links entre páginas continuam funcionando. O histórico não é incluído.",
    start: "Exportar zip",
    zipping: "Compactando: {{percent}}%",
  },
});
