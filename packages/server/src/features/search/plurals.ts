// Singular and plural endings in English, Spanish and Portuguese, without accents.
const ENDINGS: [singular: string, plural: string][] = [
  ["", "s"],
  ["y", "ies"],
  ["fe", "ves"],
  ["f", "ves"],
  ["sis", "ses"],
  ["ix", "ices"],
  ["ex", "ices"],
  ["man", "men"],
  ["child", "children"],
  ["person", "people"],
  ["z", "ces"],
  ["ao", "oes"],
  ["ao", "aes"],
  ["al", "ais"],
  ["el", "eis"],
  ["il", "eis"],
  ["il", "is"],
  ["ol", "ois"],
  ["ul", "uis"],
  ["m", "ns"],
  ...["ch", "sh", ..."djlnorsuxyz"].map((last): [string, string] => [last, `${last}es`]),
];

const SHORTEST_SINGULAR = 3;

/** What could be the word's plural or singular. Most are no words, and so are in no wiki. */
export function otherNumbersOf(word: string): string[] {
  return ENDINGS.flatMap(([singular, plural]) => {
    const forms: string[] = [];
    if (word.endsWith(singular) && word.length >= SHORTEST_SINGULAR) {
      forms.push(word.slice(0, word.length - singular.length) + plural);
    }
    if (word.endsWith(plural)) forms.push(word.slice(0, -plural.length) + singular);
    return forms.filter(({ length }) => length >= SHORTEST_SINGULAR);
  });
}
