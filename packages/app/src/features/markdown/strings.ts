import { DIALECT_WORDS } from "@aiwiki/protocol/presentation/words";
import { defineStrings } from "@/i18n/define-strings";

export const markdownStrings = defineStrings({
  en: {
    ...DIALECT_WORDS.en,
    done: "Done",
    image: "Image",
    imageUnavailable: "This image is not available",
    loadImage: "Load image from {{host}}",
    missing: "missing",
    openLink: "Open link",
    toDo: "To do",
  },
  es: {
    ...DIALECT_WORDS.es,
    done: "Hecho",
    image: "Imagen",
    imageUnavailable: "Esta imagen no está disponible",
    loadImage: "Cargar imagen de {{host}}",
    missing: "no existe",
    openLink: "Abrir enlace",
    toDo: "Pendiente",
  },
  "pt-BR": {
    ...DIALECT_WORDS["pt-BR"],
    done: "Feito",
    image: "Imagem",
    imageUnavailable: "Esta imagem não está disponível",
    loadImage: "Carregar imagem de {{host}}",
    missing: "ausente",
    openLink: "Abrir link",
    toDo: "A fazer",
  },
});
