import { DIALECT_WORDS } from "@aiwiki/protocol/presentation/words";
import { defineStrings } from "@/i18n/define-strings";

export const markdownStrings = defineStrings({
  en: {
    ...DIALECT_WORDS.en,
    done: "Done",
    image: "Image",
    imageFailed: "The image did not load. Try again",
    imageUnavailable: "This image is not available",
    loadImage: "Load image from {{host}}",
    missing: "missing",
    toDo: "To do",
  },
  es: {
    ...DIALECT_WORDS.es,
    done: "Hecho",
    image: "Imagen",
    imageFailed: "La imagen no se cargó. Reintentar",
    imageUnavailable: "Esta imagen no está disponible",
    loadImage: "Cargar imagen de {{host}}",
    missing: "no existe",
    toDo: "Pendiente",
  },
  "pt-BR": {
    ...DIALECT_WORDS["pt-BR"],
    done: "Feito",
    image: "Imagem",
    imageFailed: "A imagem não carregou. Tentar de novo",
    imageUnavailable: "Esta imagem não está disponível",
    loadImage: "Carregar imagem de {{host}}",
    missing: "ausente",
    toDo: "A fazer",
  },
});
