import { defineStrings } from "@/i18n/define-strings";

export const consentStrings = defineStrings({
  en: {
    allow: "Allow",
    checkDevice:
      "That is a program on this device, and it chose its own name. Allow it only if you just started connecting it.",
    checkHost:
      "An agent chooses its own name. Allow it only if you know this address and just started connecting there.",
    decline: "Decline",
    invalid: "This request is no longer valid. Start connecting again from your assistant.",
    noWikis:
      "Only a wiki’s owner can connect an agent, and {{handle}} owns none. Create one to go on.",
    publicWiki: "{{slug}} · Public",
    question: "Connect {{name}}?",
    returning: "Returning to {{name}}…",
    returnsTo: "Returns to {{host}}",
    review: "Review the request",
    revocable: "You can revoke it at any time in Agent connections.",
    switchAccount: "Use another account",
    title: "Connect an agent",
    waiting: "{{name}} is waiting for your answer.",
    wikisOf: "Choose a wiki owned by {{handle}}",
  },
  es: {
    allow: "Permitir",
    checkDevice:
      "Es un programa de este dispositivo y eligió su propio nombre. Permítelo solo si acabas de empezar a conectarlo.",
    checkHost:
      "Cada agente elige su propio nombre. Permítelo solo si conoces esta dirección y acabas de iniciar allí la conexión.",
    decline: "Rechazar",
    invalid: "Esta solicitud ya no es válida. Vuelve a iniciar la conexión desde tu asistente.",
    noWikis:
      "Solo el propietario de una wiki puede conectar un agente, y {{handle}} no tiene ninguna. Crea una para continuar.",
    publicWiki: "{{slug}} · Pública",
    question: "¿Conectar {{name}}?",
    returning: "Volviendo a {{name}}…",
    returnsTo: "Vuelve a {{host}}",
    review: "Revisar la solicitud",
    revocable: "Puedes revocarlo cuando quieras en Conexiones de agentes.",
    switchAccount: "Usar otra cuenta",
    title: "Conectar un agente",
    waiting: "{{name}} espera tu respuesta.",
    wikisOf: "Elige una wiki de {{handle}}",
  },
  "pt-BR": {
    allow: "Permitir",
    checkDevice:
      "É um programa deste dispositivo, e ele escolheu o próprio nome. Permita só se você acabou de começar a conectá-lo.",
    checkHost:
      "Cada agente escolhe o próprio nome. Permita só se você conhece este endereço e acabou de iniciar a conexão por lá.",
    decline: "Recusar",
    invalid: "Esta solicitação não é mais válida. Inicie a conexão de novo no seu assistente.",
    noWikis:
      "Só o proprietário de uma wiki pode conectar um agente, e {{handle}} não tem nenhuma. Crie uma para continuar.",
    publicWiki: "{{slug}} · Pública",
    question: "Conectar {{name}}?",
    returning: "Voltando para {{name}}…",
    returnsTo: "Volta para {{host}}",
    review: "Revisar a solicitação",
    revocable: "Você pode revogá-lo quando quiser em Conexões de agentes.",
    switchAccount: "Usar outra conta",
    title: "Conectar um agente",
    waiting: "{{name}} está aguardando sua resposta.",
    wikisOf: "Escolha uma wiki de {{handle}}",
  },
});
