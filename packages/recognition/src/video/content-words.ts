import { stemWord } from '@nearhand/shared/knowledge-search';
import nlp from 'compromise';
import { isMaintenanceVerb, toWordSet } from '../procedures/sentences';

export interface ContentWord {
  word: string;
  stem: string;
  isNoun: boolean;
}

const STOP_WORDS = toWordSet(
  `a about above across after again all almost also always am an and another any anything are around as at away
  back be because been before begin behind being below between bit both but by can check come could day did do
  does doing done don't down each else end enough even ever every everything few finally finish first for from
  get give go going gonna good got had has have he hello her here hi him his how i if in into is it it's its
  job just keep kind know last left let let's like little look lot make many may maybe me minute minutes moment
  more most move much must my need never new next no not nothing now of off ok okay old on once one only onto
  or other our out over part please put quite really right same second seconds see shall she should show shows
  so some something start step still sure take takes than thank thanks that that's the their them then there
  these they thing things think this those through time times to today too try two three four five six under
  until up us use usually very wait want was way we well were what when where which while who why will with
  without work would yeah yes you your`,
);
const NOUN_PHRASE_START = /^(?:the|a|an|your|each|every|both|new|old|some|any|its|fresh|of|with)$/;
const BEFORE_IMPERATIVE = /^(?:and|then|now|next|first|finally|to|not|never)$/;

/** The words of `text` that indicate its topic. */
export function extractContentWords(text: string): ContentWord[] {
  const terms = nlp(text).termList();
  return terms.flatMap(({ normal: word, tags }, index) => {
    if (STOP_WORDS.has(word) || !/^\p{L}[\p{L}-]{2,}$/u.test(word)) return [];
    if (tags?.has('Adverb') || tags?.has('Value')) return [];
    const previous = terms[index - 1];
    const next = terms[index + 1];
    // The tagger labels "the casing" and "the screws" as verbs, and "Drain the water" as a noun.
    const endsNounPhrase =
      (!next || STOP_WORDS.has(next.normal)) &&
      !previous?.tags?.has('Copula') &&
      terms.slice(Math.max(0, index - 2), index).some(({ normal }) => NOUN_PHRASE_START.test(normal));
    const isImperativeVerb =
      isMaintenanceVerb(word) && (!previous || BEFORE_IMPERATIVE.test(previous.normal));
    const isNoun = !isImperativeVerb && (Boolean(tags?.has('Noun')) || endsNounPhrase);
    return [{ word, stem: stemWord(word), isNoun }];
  });
}
