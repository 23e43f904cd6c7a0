import { defineStrings } from "@/i18n/define-strings";

export const draftStrings = defineStrings({
  en: {
    copyNamed: "Copy the draft of {{title}}",
    discardNamed: "Discard the draft of {{title}}",
    drafts: "Drafts",
    stranded: "These can't be saved to this wiki. Copy what you want to keep.",
    toRemove_one: "This unsaved draft is removed from this device:",
    toRemove_other: "These {{count}} unsaved drafts are removed from this device:",
  },
  es: {
    copyNamed: "Copiar el borrador de {{title}}",
    discardNamed: "Descartar el borrador de {{title}}",
    drafts: "Borradores",
    stranded: "No se pueden guardar en esta wiki. Copia lo que quieras conservar.",
    toRemove_one: "Este borrador sin guardar se elimina de este dispositivo:",
    toRemove_other: "Estos {{count}} borradores sin guardar se eliminan de este dispositivo:",
  },
  "pt-BR": {
    copyNamed: "Copiar o rascunho de {{title}}",
    discardNamed: "Descartar o rascunho de {{title}}",
    drafts: "Rascunhos",
    stranded: "Não é possível salvá-los nesta wiki. Copie o que quiser guardar.",
    toRemove_one: "Este rascunho não salvo é removido deste dispositivo:",
    toRemove_other: "Estes {{count}} rascunhos não salvos são removidos deste dispositivo:",
  },
});
