function wordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

// Articles, pronouns, prepositions, conjunctions, auxiliaries and question words, without accents.
const ENGLISH = wordSet(`
  a about also am an and any are as at be because been being but by can could did do does doing
  for from had has have he her here him his how i if in into is it its many me might much must my
  no not of on or our s shall she should so some such t than that the their them then there these
  they this those to us was we were what when where which while who whom whose why will with would
  you your`);

const SPANISH = wordSet(`
  a al algo alguna algunas alguno algunos como con cual cuales cuando cuanta cuantas cuanto
  cuantos de del desde donde e el ella ellas ellos en entre era eran es esa esas ese eso esos esta
  estaba estaban estan estas este esto estos fue fueron ha habia han hasta hay la las le les lo los
  mas me mi mis muy ni no nos nuestra nuestras nuestro nuestros o para pero por porque puede pueden
  puedo que quien quienes se ser si sido sobre son su sus tambien te tiene tienen tu u un una unas
  unos y ya yo`);

const PORTUGUESE = wordSet(`
  a ao aos as ate com como da das de do dos e ela elas ele eles em entre era eram essa essas esse
  esses esta estao estas este estes eu foi foram ha isso isto ja lhe mais mas me meu minha muito na
  nao nas nem no nos nossa nossas nosso nossos num numa o onde os ou para pela pelas pelo pelos
  pode podem por porque posso quais qual quando quanta quantas quanto quantos que quem sao se ser
  sera seu seus sido sobre sua suas tambem tem um uma umas uns voce`);

const LANGUAGES = [ENGLISH, SPANISH, PORTUGUESE];

export function isStopWordAnywhere(word: string): boolean {
  return LANGUAGES.some((language) => language.has(word));
}

/** The stop words among `words`, in the language that has most: "son" counts only in Spanish. */
export function stopWordsAmong(words: readonly string[]): Set<string> {
  const found = LANGUAGES.map((language) => words.filter((word) => language.has(word)));
  const most = Math.max(...found.map(({ length }) => length));
  return new Set(found.filter(({ length }) => length === most).flat());
}
