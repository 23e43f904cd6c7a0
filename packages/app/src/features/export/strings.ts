import { defineStrings } from "@/i18n/define-strings";

export const exportStrings = defineStrings({
  en: {
    done_one: "Exported {{count}} page",
    done_other: "Exported {{count}} pages",
    downloading: "Downloading: {{megabytes, number}} MB",
    explanation:
      "A zip with one markdown file for each page, in folders that match the tree, and all of the wiki’s pictures and files. Links keep working. History is not included.",
    inBrowser: "The download has started. Your browser shows its progress.",
    start: "Export zip",
    withFiles_one: "{{pages}}, with {{count}} file",
    withFiles_other: "{{pages}}, with {{count}} files",
  },
  es: {
    done_one: "Se exportó {{count}} página",
    done_other: "Se exportaron {{count}} páginas",
    downloading: "Descargando: {{megabytes, number}} MB",
    explanation:
      "Un zip con un archivo markdown por página, en carpetas que siguen el árbol, y todas las imágenes y archivos de la wiki. Los enlaces siguen funcionando. No incluye el historial.",
    inBrowser: "La descarga ha comenzado. Tu navegador muestra el progreso.",
    start: "Exportar zip",
    withFiles_one: "{{pages}}, con {{count}} archivo",
    withFiles_other: "{{pages}}, con {{count}} archivos",
  },
  "pt-BR": {
    done_one: "{{count}} página exportada",
    done_other: "{{count}} páginas exportadas",
    downloading: "Baixando: {{megabytes, number}} MB",
    explanation:
      "Um zip com um arquivo markdown por página, em pastas que seguem a árvore, e todas as imagens e arquivos da wiki. Os links continuam funcionando. O histórico não é incluído.",
    inBrowser: "O download começou. Seu navegador mostra o progresso.",
    start: "Exportar zip",
    withFiles_one: "{{pages}}, com {{count}} arquivo",
    withFiles_other: "{{pages}}, com {{count}} arquivos",
  },
});
