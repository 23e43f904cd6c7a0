import { defineStrings } from "@/i18n/define-strings";

export const treeStrings = defineStrings({
  en: {
    collapse: "Collapse {{title}}",
    connectAgent: "Connect an agent",
    editRoot: "Edit the root page",
    emptyForOwner:
      "No pages yet. Connect an agent to write them, or add a page by editing the root.",
    emptyForEditor:
      "No pages yet. Ask an owner to connect an agent, or add a page by editing the root.",
    emptyForViewer: "No pages yet. They will show here as they are written.",
    expand: "Expand {{title}}",
    refresh: "Refresh",
    row_one: "{{title}}, {{count}} subpage",
    row_other: "{{title}}, {{count}} subpages",
    unchecked: "Unchecked",
  },
  es: {
    collapse: "Contraer {{title}}",
    connectAgent: "Conectar un agente",
    editRoot: "Editar la página raíz",
    emptyForOwner:
      "Aún no hay páginas. Conecta un agente que las escriba, o añade una editando la raíz.",
    emptyForEditor:
      "Aún no hay páginas. Pide a un propietario que conecte un agente, o añade una editando la raíz.",
    emptyForViewer: "Aún no hay páginas. Aparecerán aquí cuando se escriban.",
    expand: "Expandir {{title}}",
    refresh: "Actualizar",
    row_one: "{{title}}, {{count}} subpágina",
    row_other: "{{title}}, {{count}} subpáginas",
    unchecked: "Sin revisar",
  },
  "pt-BR": {
    collapse: "Recolher {{title}}",
    connectAgent: "Conectar um agente",
    editRoot: "Editar a página raiz",
    emptyForOwner:
      "Ainda não há páginas. Conecte um agente para escrevê-las, ou adicione uma editando a raiz.",
    emptyForEditor:
      "Ainda não há páginas. Peça a um proprietário que conecte um agente, ou adicione uma editando a raiz.",
    emptyForViewer: "Ainda não há páginas. Elas aparecem aqui assim que forem escritas.",
    expand: "Expandir {{title}}",
    refresh: "Atualizar",
    row_one: "{{title}}, {{count}} subpágina",
    row_other: "{{title}}, {{count}} subpáginas",
    unchecked: "Não conferida",
  },
});
