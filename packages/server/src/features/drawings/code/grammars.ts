import type { Language } from "@aiwiki/protocol/drawings/languages";
import type { StreamParser } from "@codemirror/language";
import type { Parser } from "@lezer/common";
import { tags } from "@lezer/highlight";

/** CodeMirror knows these names only where a token has no other, and would warn of them in the log. */
const OLD_NAMES = { property: tags.propertyName, error: tags.invalid };

/** What was typed after a prompt stands out from what was printed. */
const consoleMode: StreamParser<unknown> = {
  token(stream) {
    const isTyped = !stream.sol();
    if (!isTyped && stream.match(/^ *[$%] /)) return "meta";
    stream.skipToEnd();
    return isTyped ? "builtin" : null;
  },
};

async function fromMode<State>(mode: StreamParser<State>): Promise<Parser> {
  const { StreamLanguage } = await import("@codemirror/language");
  return StreamLanguage.define({ ...mode, tokenTable: { ...OLD_NAMES, ...mode.tokenTable } })
    .parser;
}

async function script(dialect: string): Promise<Parser> {
  return (await import("@lezer/javascript")).parser.configure({ dialect });
}

async function html(): Promise<Parser> {
  const { parser, configureNesting } = await import("@lezer/html");
  const wrap = configureNesting([
    { tag: "script", parser: await grammarOf("JavaScript") },
    { tag: "style", parser: await grammarOf("CSS") },
  ]);
  return parser.configure({ wrap });
}

const GRAMMARS: Record<Language, () => Promise<Parser>> = {
  C: async () => (await import("@lezer/cpp")).parser,
  "C#": async () => fromMode((await import("@codemirror/legacy-modes/mode/clike")).csharp),
  "C++": async () => (await import("@lezer/cpp")).parser,
  Clojure: async () => fromMode((await import("@codemirror/legacy-modes/mode/clojure")).clojure),
  CMake: async () => fromMode((await import("@codemirror/legacy-modes/mode/cmake")).cmake),
  Console: async () => fromMode(consoleMode),
  CSS: async () => (await import("@lezer/css")).parser,
  Dart: async () => fromMode((await import("@codemirror/legacy-modes/mode/clike")).dart),
  Diff: async () => fromMode((await import("@codemirror/legacy-modes/mode/diff")).diff),
  Dockerfile: async () =>
    fromMode((await import("@codemirror/legacy-modes/mode/dockerfile")).dockerFile),
  Elixir: async () => (await import("lezer-elixir")).parser,
  Erlang: async () => fromMode((await import("@codemirror/legacy-modes/mode/erlang")).erlang),
  "F#": async () => fromMode((await import("@codemirror/legacy-modes/mode/mllike")).fSharp),
  Go: async () => (await import("@lezer/go")).parser,
  Groovy: async () => fromMode((await import("@codemirror/legacy-modes/mode/groovy")).groovy),
  Haskell: async () => fromMode((await import("@codemirror/legacy-modes/mode/haskell")).haskell),
  HTML: html,
  INI: async () => fromMode((await import("@codemirror/legacy-modes/mode/properties")).properties),
  Java: async () => (await import("@lezer/java")).parser,
  JavaScript: () => script("jsx"),
  JSON: async () => fromMode((await import("@codemirror/legacy-modes/mode/javascript")).json),
  JSX: () => script("jsx"),
  Julia: async () => fromMode((await import("@codemirror/legacy-modes/mode/julia")).julia),
  Kotlin: async () => fromMode((await import("@codemirror/legacy-modes/mode/clike")).kotlin),
  LaTeX: async () => fromMode((await import("@codemirror/legacy-modes/mode/stex")).stex),
  Lua: async () => fromMode((await import("@codemirror/legacy-modes/mode/lua")).lua),
  Markdown: async () => (await import("@lezer/markdown")).parser,
  Nginx: async () => fromMode((await import("@codemirror/legacy-modes/mode/nginx")).nginx),
  "Objective-C": async () =>
    fromMode((await import("@codemirror/legacy-modes/mode/clike")).objectiveC),
  OCaml: async () => fromMode((await import("@codemirror/legacy-modes/mode/mllike")).oCaml),
  Perl: async () => fromMode((await import("@codemirror/legacy-modes/mode/perl")).perl),
  PHP: async () => (await import("@lezer/php")).parser.configure({ top: "Program" }),
  PowerShell: async () =>
    fromMode((await import("@codemirror/legacy-modes/mode/powershell")).powerShell),
  Protobuf: async () => fromMode((await import("@codemirror/legacy-modes/mode/protobuf")).protobuf),
  Python: async () => (await import("@lezer/python")).parser,
  R: async () => fromMode((await import("@codemirror/legacy-modes/mode/r")).r),
  Ruby: async () => fromMode((await import("@codemirror/legacy-modes/mode/ruby")).ruby),
  Rust: async () => (await import("@lezer/rust")).parser,
  Scala: async () => fromMode((await import("@codemirror/legacy-modes/mode/clike")).scala),
  SCSS: async () => fromMode((await import("@codemirror/legacy-modes/mode/css")).sCSS),
  Shell: async () => fromMode((await import("@codemirror/legacy-modes/mode/shell")).shell),
  SQL: async () => fromMode((await import("@codemirror/legacy-modes/mode/sql")).sqlite),
  Swift: async () => fromMode((await import("@codemirror/legacy-modes/mode/swift")).swift),
  TOML: async () => fromMode((await import("@codemirror/legacy-modes/mode/toml")).toml),
  TSX: () => script("ts jsx"),
  TypeScript: () => script("ts"),
  XML: async () => (await import("@lezer/xml")).parser,
  YAML: async () => (await import("@lezer/yaml")).parser,
};

const loaded = new Map<Language, Promise<Parser>>();

/** Each is loaded when a block first needs it. */
export function grammarOf(language: Language): Promise<Parser> {
  const grammar = loaded.get(language) ?? GRAMMARS[language]();
  loaded.set(language, grammar);
  return grammar;
}
