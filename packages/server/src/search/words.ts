import { foldText } from "@aiwiki/protocol/text";

export function wordsOf(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]{1,64}/gu) ?? [];
}
