import { defineStrings } from "@/i18n/define-strings";

export const draftStrings = defineStrings({
  en: {
    drafts: "Drafts",
    toRemove_one: "This unsaved draft is removed from this device:",
    toRemove_other: "These {{count}} unsaved drafts are removed from this device:",
  },
  es: {
    drafts: "Borradores",
    toRemove_one: "Este borrador sin guardar se elimina de este dispositivo:",
    toRemove_other: "Estos {{count}} borradores sin guardar se eliminan de este dispositivo:",
  },
  "pt-BR": {
    drafts: "Rascunhos",
    toRemove_one: "Este rascunho não salvo é removido deste dispositivo:",
    toRemove_other: "Estes {{count}} rascunhos não salvos são removidos deste dispositivo:",
  },
});
