import nlp from 'compromise';
import { UNIT } from '../procedures/quantities';

const DIGIT_WORDS = ['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];
const DIGIT = `(?:${DIGIT_WORDS.join('|')}|oh)`;
const NUMBER_WORD = `(?:${DIGIT_WORDS.join('|')}|ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand)`;
const INTEGER = String.raw`${NUMBER_WORD}\b(?:(?: |(?<=hundred|thousand) and )${NUMBER_WORD}\b)*`;
const FRACTION = String.raw`point(?: ${DIGIT}\b)+`;
const SPOKEN_NUMBER = new RegExp(String.raw`\b(?:${INTEGER}(?: ${FRACTION})?|${FRACTION})`, 'g');

const BEFORE_A_VALUE = /\b(?:step|between|below|above|than|exceeds?|minus|least|most) $/;
/** The one-letter article "a" is not the ampere symbol here. */
const AFTER_A_VALUE = new RegExp(
  String.raw`^ (?:(?:(?:to|and) ${SPOKEN_NUMBER.source} )?(?!a\b)${UNIT}|plus or minus)`,
  'iu',
);
const SPELLED_TAG = new RegExp(String.raw`(?<![\w'])((?:[a-z] ){2,5})(${DIGIT}(?: ${DIGIT}\b)+)`, 'g');

const HOMOPHONES: Record<string, string> = { won: 'one', to: 'two', too: 'two', for: 'four', ate: 'eight' };
/** A range or a comparison that ends in a unit, in which a homophone can only be a number. */
const LIMIT_PHRASE = new RegExp(
  String.raw`\b(?:between \w+ and|below|above|than|least|most|minus) \w+ (?!a\b)${UNIT}`,
  'giu',
);

function correctHomophones(text: string): string {
  const homophonePattern = new RegExp(String.raw`\b(?:${Object.keys(HOMOPHONES).join('|')})\b`, 'g');
  return text.replace(LIMIT_PHRASE, (phrase) =>
    phrase.replace(homophonePattern, (word) => HOMOPHONES[word] ?? word),
  );
}

function joinSpokenDigits(words: string): string {
  return words
    .trim()
    .split(' ')
    .map((word) => Math.max(0, DIGIT_WORDS.indexOf(word)))
    .join('');
}

/** Returns null when `words` is not exactly one number, such as "two three". */
function parseSpokenNumber(words: string): string | null {
  const [integerWords = '', fractionWords] = words.split('point');
  const integers = nlp(integerWords.trim() || 'zero')
    .numbers()
    .get() as number[];
  if (integers.length !== 1) return null;
  return fractionWords ? `${integers[0]}.${joinSpokenDigits(fractionWords)}` : `${integers[0]}`;
}

/**
 * Writes measurements, step numbers and spelled-out tags in lower-case `text` with digits: "twenty five newton
 * meters", "go to step six", "p m p zero one four". Other number words, as in "this one", are unchanged.
 */
export function convertSpokenNumbers(text: string): string {
  const taggedText = correctHomophones(text).replace(
    SPELLED_TAG,
    (_match, letters: string, digits: string) =>
      `${letters.replaceAll(' ', '').toUpperCase()}-${joinSpokenDigits(digits)}`,
  );
  return taggedText
    .replace(SPOKEN_NUMBER, (words, offset: number) => {
      const isValue =
        BEFORE_A_VALUE.test(taggedText.slice(0, offset)) ||
        AFTER_A_VALUE.test(taggedText.slice(offset + words.length));
      return (isValue && parseSpokenNumber(words)) || words;
    })
    .replace(/(?<!plus or )\bminus (?=\d)/g, '-');
}
