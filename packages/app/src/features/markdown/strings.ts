import { DIALECT_WORDS } from "@aiwiki/protocol/presentation/words";
import { defineStrings } from "@/i18n/define-strings";

export const markdownStrings = defineStrings({
  en: {
    ...DIALECT_WORDS.en,
    copyCode: "Copy code",
    done: "Done",
    image: "Image",
    imageUnavailable: "This image is not available",
    loadImage: "Load image from {{host}}",
    missing: "missing",
    openLink: "Open link",
    toDo: "To do",
    undrawn: {
      atLine: "error on line {{line}}",
      not_understood: "has an error",
      too_large: "too large to draw",
      unsupported: "this kind is not drawn",
    },
  },
  es: {
    ...DIALECT_WORDS.es,
    copyCode: "Copiar código",
    done: "Hecho",
    image: "Imagen",
    imageUnavailable: "Esta imagen no está disponible",
    loadImage: "Cargar imagen de {{host}}",
    missing: "no existe",
    openLink: "Abrir enlace",
    toDo: "Pendiente",
    undrawn: {
      atLine: "error en la línea {{line}}",
      not_understood: "tiene un error",
      too_large: "demasiado grande para dibujarse",
      unsupported: "este tipo no se dibuja",
    },
  },
  "pt-BR": {
    ...DIALECT_WORDS["pt-BR"],
    copyCode: "Copiar código",
    done: "Feito",
    image: "Imagem",
    imageUnavailable: "Esta imagem não está disponível",
    loadImage: "Carregar imagem de {{host}}",
    missing: "ausente",
    openLink: "Abrir link",
    toDo: "A fazer",
    undrawn: {
      atLine: "erro na linha {{line}}",
      not_understood: "contém um erro",
      too_large: "grande demais para desenhar",
      unsupported: "este tipo não é desenhado",
    },
  },
});
