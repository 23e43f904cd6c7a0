import { titleKey, wordsOf } from "@aiwiki/protocol/matching/words";
import { defineJob } from "../../support/workers/jobs";
import type { FileNames } from "../links/file-uses";
import { blocksOf, indexedText, openItemsIn, withFileNames } from "./body-text";
import { openTaskLexeme } from "./lexemes";
import { vectorsOf } from "./vectors";
import { isVocabulary } from "./vocabulary";

export interface IndexedNode {
  id: string;
  title: string;
  body_md: string;
}

interface IndexRows {
  /** Rows of `search_nodes`, as a JSON list. */
  rows: string;
  /** The words for the vocabulary, parted by spaces. */
  words: string;
  /** How many words the nodes have in all. */
  length: number;
}

function toIndexRows(key: string, nodes: readonly IndexedNode[], fileNames: FileNames): IndexRows {
  const seen = new Set<string>();
  const rows = nodes.map((node) => {
    const title = wordsOf(node.title);
    const blocks = blocksOf(node.body_md);
    const body = wordsOf(withFileNames(indexedText(blocks), blocks, fileNames));
    const vectors = vectorsOf(key, title, body);
    for (const word of vectors.words) seen.add(word);
    return {
      node_id: node.id,
      length: title.length + body.length,
      title_length: title.length,
      title_key: titleKey(title),
      title_words: vectors.title,
      words: vectors.whole + (openItemsIn(blocks).length > 0 ? ` ${openTaskLexeme(key)}` : ""),
      later_words: vectors.later,
    };
  });
  return {
    rows: JSON.stringify(rows),
    words: [...seen].filter(isVocabulary).join(" "),
    length: rows.reduce((total, { length }) => total + length, 0),
  };
}

export const indexRowsJob = defineJob("index nodes", toIndexRows, (_key, nodes) =>
  nodes.reduce((size, { title, body_md }) => size + title.length + body_md.length, 0),
);
