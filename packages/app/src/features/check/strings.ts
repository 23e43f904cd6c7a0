import { defineStrings } from "@/i18n/define-strings";

export const checkStrings = defineStrings({
  en: {
    children: "{{total, number}} pages directly under it",
    kinds: {
      broken_links: "Broken links ({{total, number}})",
      empty: "Empty pages ({{total, number}})",
      like_bodies: "Nearly the same text ({{total, number}})",
      like_titles: "Similar titles ({{total, number}})",
      missing_files: "Missing files ({{total, number}})",
      overcrowded: "Crowded pages ({{total, number}})",
      oversized: "Very long pages ({{total, number}})",
      untouched: "Long untouched ({{total, number}})",
    },
    lastChanged: "Last changed {{date, datetime(dateStyle: medium)}}",
    links: {
      attachment: "Uses a file that was erased or never attached: {{target}}",
      deleted: "Links to the deleted page “{{title}}”",
      file: "Links to a file that is not here: {{target}}",
      title: "{{target}} is not linked to a page",
      unknown: "Links to a page that is not in this wiki",
    },
    nothing: "Nothing to mend. Broken links, duplicates and overgrown pages show up here.",
    others: "And {{total, number}} more",
    size: "{{kilobytes, number}} KB of text",
    summary_one:
      "Checked {{count, number}} page. Open it to mend it, or ask your agent to check the wiki.",
    summary_other:
      "Checked {{count, number}} pages. Open one to mend it, or ask your agent to check the wiki.",
  },
  es: {
    children: "{{total, number}} páginas justo debajo",
    kinds: {
      broken_links: "Enlaces rotos ({{total, number}})",
      empty: "Páginas vacías ({{total, number}})",
      like_bodies: "Texto casi igual ({{total, number}})",
      like_titles: "Títulos parecidos ({{total, number}})",
      missing_files: "Archivos que faltan ({{total, number}})",
      overcrowded: "Páginas saturadas ({{total, number}})",
      oversized: "Páginas muy largas ({{total, number}})",
      untouched: "Mucho tiempo sin cambios ({{total, number}})",
    },
    lastChanged: "Último cambio: {{date, datetime(dateStyle: medium)}}",
    links: {
      attachment: "Usa un archivo que se borró o nunca se adjuntó: {{target}}",
      deleted: "Enlaza a la página eliminada “{{title}}”",
      file: "Enlaza a un archivo que no está aquí: {{target}}",
      title: "{{target}} no enlaza a ninguna página",
      unknown: "Enlaza a una página que no está en esta wiki",
    },
    nothing:
      "Nada que arreglar. Aquí aparecen los enlaces rotos, los duplicados y las páginas demasiado largas.",
    others: "Y {{total, number}} más",
    size: "{{kilobytes, number}} KB de texto",
    summary_one:
      "Se comprobó {{count, number}} página. Ábrela para arreglarla o pide a tu agente que compruebe la wiki.",
    summary_other:
      "Se comprobaron {{count, number}} páginas. Abre una para arreglarla o pide a tu agente que compruebe la wiki.",
  },
  "pt-BR": {
    children: "{{total, number}} páginas logo abaixo",
    kinds: {
      broken_links: "Links quebrados ({{total, number}})",
      empty: "Páginas vazias ({{total, number}})",
      like_bodies: "Texto quase igual ({{total, number}})",
      like_titles: "Títulos parecidos ({{total, number}})",
      missing_files: "Arquivos ausentes ({{total, number}})",
      overcrowded: "Páginas lotadas ({{total, number}})",
      oversized: "Páginas muito longas ({{total, number}})",
      untouched: "Muito tempo sem alterações ({{total, number}})",
    },
    lastChanged: "Última alteração: {{date, datetime(dateStyle: medium)}}",
    links: {
      attachment: "Usa um arquivo que foi apagado ou nunca foi anexado: {{target}}",
      deleted: "Aponta para a página excluída “{{title}}”",
      file: "Aponta para um arquivo que não está aqui: {{target}}",
      title: "{{target}} não aponta para nenhuma página",
      unknown: "Aponta para uma página que não está nesta wiki",
    },
    nothing: "Nada a corrigir. Links quebrados, duplicatas e páginas longas demais aparecem aqui.",
    others: "E mais {{total, number}}",
    size: "{{kilobytes, number}} KB de texto",
    summary_one:
      "{{count, number}} página verificada. Abra-a para corrigir ou peça ao seu agente para verificar a wiki.",
    summary_other:
      "{{count, number}} páginas verificadas. Abra uma para corrigir ou peça ao seu agente para verificar a wiki.",
  },
});
