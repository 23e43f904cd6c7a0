// English verbs whose forms share no stem: a question asks "did we buy", and the note says "bought".
// Forms that are mostly another word, such as "bit", "ground" and "rose", are left out.
const VERBS = `
  become became, begin began begun, bend bent, blow blew blown, break broke broken, bring brought,
  build built, buy bought, catch caught, choose chose chosen, come came, deal dealt, dig dug,
  draw drew drawn, drink drank drunk, drive drove driven, eat ate eaten, fall fell fallen, feed fed,
  feel felt, fight fought, find found, flee fled, fly flew flown, forbid forbade forbidden,
  forget forgot forgotten, forgive forgave forgiven, freeze froze frozen, get got gotten,
  give gave given, go goes going went gone, grow grew grown, hang hung, hear heard, hide hid hidden,
  hold held, keep kept, know knew known, lay laid, lead led, learn learnt, leave left, lend lent,
  lose lost, make made, mean meant, meet met, pay paid, ride rode ridden, ring rang, rise risen,
  run ran, say said, see saw seen, seek sought, sell sold, send sent, shake shook shaken, shoot shot,
  show shown, shrink shrank shrunk, sing sang sung, sink sank sunk, sit sat, sleep slept,
  speak spoke spoken, spend spent, stand stood, steal stole stolen, stick stuck, strike struck,
  swim swam swum, take took taken, teach taught, tear tore torn, tell told, think thought,
  throw threw thrown, understand understood, wake woke woken, wear wore worn, win won,
  withdraw withdrew withdrawn, write wrote written`;

const FORMS = new Map(
  VERBS.split(",").flatMap((verb) => {
    const forms = verb.trim().split(" ");
    return forms.map((form) => [form, forms.filter((other) => other !== form)] as const);
  }),
);

export function otherTensesOf(word: string): string[] {
  return FORMS.get(word) ?? [];
}
