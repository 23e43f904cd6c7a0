import { defineStrings } from "@/i18n/define-strings";

export const crashStrings = defineStrings({
  en: {
    message: "This screen could not be drawn. Nothing that was saved is lost.",
    title: "Something went wrong",
  },
  es: {
    message: "No se pudo mostrar esta pantalla. No se ha perdido nada de lo guardado.",
    title: "Algo salió mal",
  },
  "pt-BR": {
    message: "Não foi possível exibir esta tela. Nada do que foi salvo se perdeu.",
    title: "Algo deu errado",
  },
});
