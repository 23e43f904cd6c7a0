import { defineStrings } from "@/i18n/define-strings";

export const attachmentStrings = defineStrings({
  en: {
    download: "Download",
    downloading: "downloading",
    failed: "The image did not load. Try again",
    gone: "This file was erased, or is not in this wiki",
    goneNote: "erased or unknown file",
    notStored: "Not stored on this device",
    share: "Share",
  },
  es: {
    download: "Descargar",
    downloading: "descargando",
    failed: "La imagen no se cargó. Reintentar",
    gone: "Este archivo se borró o no está en esta wiki",
    goneNote: "archivo borrado o desconocido",
    notStored: "No está guardada en este dispositivo",
    share: "Compartir",
  },
  "pt-BR": {
    download: "Baixar",
    downloading: "baixando",
    failed: "A imagem não carregou. Tentar de novo",
    gone: "Este arquivo foi apagado ou não está nesta wiki",
    goneNote: "arquivo apagado ou desconhecido",
    notStored: "Não está salva neste dispositivo",
    share: "Compartilhar",
  },
});
