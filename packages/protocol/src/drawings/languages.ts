/** The languages that are coloured: each one's name, then the other words that a fence may have. */
const LANGUAGES = [
  ["C", "h"],
  ["C#", "cs csharp"],
  ["C++", "cpp cc cxx hpp hxx"],
  ["Clojure", "clj cljs edn"],
  ["CMake", ""],
  ["Console", "shell-session sh-session terminal"],
  ["CSS", ""],
  ["Dart", ""],
  ["Diff", "patch"],
  ["Dockerfile", "docker containerfile"],
  ["Elixir", "ex exs"],
  ["Erlang", "erl"],
  ["F#", "fsharp"],
  ["Go", "golang"],
  ["Groovy", "gradle"],
  ["Haskell", "hs"],
  ["HTML", "htm"],
  ["INI", "cfg properties env dotenv"],
  ["Java", ""],
  ["JavaScript", "js mjs cjs"],
  ["JSON", "jsonl jsonc json5"],
  ["JSX", ""],
  ["Julia", "jl"],
  ["Kotlin", "kt kts"],
  ["LaTeX", "tex"],
  ["Lua", ""],
  ["Markdown", "md mdx"],
  ["Nginx", ""],
  ["Objective-C", "objc objectivec m mm"],
  ["OCaml", "ml"],
  ["Perl", "pl"],
  ["PHP", ""],
  ["PowerShell", "ps1 pwsh"],
  ["Protobuf", "proto"],
  ["Python", "py python3"],
  ["R", ""],
  ["Ruby", "rb"],
  ["Rust", "rs"],
  ["Scala", ""],
  ["SCSS", ""],
  ["Shell", "sh bash zsh"],
  ["SQL", "pgsql psql postgres postgresql mysql sqlite"],
  ["Swift", ""],
  ["TOML", ""],
  ["TSX", ""],
  ["TypeScript", "ts mts cts"],
  ["XML", "svg"],
  ["YAML", "yml"],
] as const;

export type Language = (typeof LANGUAGES)[number][0];

const BY_WORD = new Map(
  LANGUAGES.flatMap(([name, others]) =>
    `${name.toLowerCase()} ${others}`
      .trim()
      .split(" ")
      .map((word) => [word, name] as const),
  ),
);

/** Words that say that there is none, and other tools' options, such as `hl_lines`. */
const NO_LANGUAGE = /^(?:text|txt|plain|plaintext|none)$|_/;

export function languageOf(word: string | null): Language | undefined {
  return BY_WORD.get(word ?? "");
}

/** What a code block is labelled with. */
export function languageLabel(word: string | null): string | null {
  return word === null || NO_LANGUAGE.test(word) ? null : (languageOf(word) ?? word);
}
