export const NUMBER_WORDS = {
  digits: ['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'],
  // prettier-ignore
  teens: ['ten', 'eleven', 'twelve', 'thirteen', 'fourteen', 'fifteen', 'sixteen', 'seventeen', 'eighteen', 'nineteen'],
  tens: ['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'],
  signs: ['minus', 'negative'],
};

const SCALES = [
  { word: 'thousand', factor: 1000 },
  { word: 'hundred', factor: 100 },
];
const MAX_DIGIT_COUNT = 9;
const NUMERAL_PATTERN =
  /^(?:(-|minus|negative) ?)?(\d{1,3}(?:,\d{3}){1,2}|\d{1,9})(?:(?:\.| point )(\d{1,6}))?$/;

function parseBelowHundred([firstWord = '', secondWord, ...extraWords]: readonly string[]): number | null {
  const { digits, teens, tens } = NUMBER_WORDS;
  const belowTwenty = [...digits, ...teens].indexOf(firstWord);
  if (belowTwenty > 0 && secondWord === undefined) return belowTwenty;
  const tensIndex = tens.indexOf(firstWord);
  const units = secondWord === undefined ? 0 : digits.indexOf(secondWord, 1);
  if (tensIndex < 0 || units < 0 || extraWords.length > 0) return null;
  return (tensIndex + 2) * 10 + units;
}

/** Parses a positive cardinal, such as "one thousand four hundred and five" or "fourteen hundred". */
function parseCardinal(words: readonly string[], scaleIndex = 0): number | null {
  const scale = SCALES[scaleIndex];
  if (!scale) return parseBelowHundred(words);
  const wordIndex = words.indexOf(scale.word);
  if (wordIndex < 0) return parseCardinal(words, scaleIndex + 1);

  const prefix = words.slice(0, wordIndex);
  const suffix = words.slice(wordIndex + 1);
  const multiplier = prefix.join(' ') === 'a' ? 1 : parseCardinal(prefix, scaleIndex + 1);
  const remainder =
    suffix.length === 0 ? 0 : parseCardinal(suffix[0] === 'and' ? suffix.slice(1) : suffix, scaleIndex + 1);
  if (multiplier === null || remainder === null) return null;
  if (multiplier >= scale.factor || remainder >= scale.factor) return null;
  return multiplier * scale.factor + remainder;
}

function parseDigitSequence(words: readonly string[]): string | null {
  if (words.length === 0 || words.length > MAX_DIGIT_COUNT) return null;
  const digits = words.map((word) => (word === 'oh' ? 0 : NUMBER_WORDS.digits.indexOf(word)));
  return digits.includes(-1) ? null : digits.join('');
}

function parseIntegerPart(words: readonly string[], hasFraction: boolean): string | null {
  if (words.length === 0) return hasFraction ? '0' : null;
  // Without a fraction, a leading "oh" is an interjection.
  if (words[0] === 'oh' && !hasFraction) return null;
  return parseCardinal(words)?.toString() ?? parseDigitSequence(words);
}

function buildNumber(isNegative: boolean, integerDigits: string, fractionDigits: string): number {
  const magnitude = Number(`${integerDigits}.${fractionDigits}`);
  return isNegative && magnitude !== 0 ? -magnitude : magnitude;
}

function parseNumberWords(words: readonly string[]): number | null {
  const isNegative = NUMBER_WORDS.signs.includes(words[0] ?? '');
  const unsignedWords = isNegative ? words.slice(1) : words;
  const pointIndex = unsignedWords.indexOf('point');
  const hasFraction = pointIndex >= 0;
  const integerDigits = parseIntegerPart(
    hasFraction ? unsignedWords.slice(0, pointIndex) : unsignedWords,
    hasFraction,
  );
  const fractionDigits = hasFraction ? parseDigitSequence(unsignedWords.slice(pointIndex + 1)) : '0';
  if (integerDigits === null || fractionDigits === null) return null;
  return buildNumber(isNegative, integerDigits, fractionDigits);
}

/**
 * Parses a transcript that is exactly one number, in English words or in digits. Returns null for any other
 * text, including ambiguous forms such as "one twenty" (120 or 1.20).
 */
export function parseSpokenNumber(transcript: string): number | null {
  const text = transcript
    .toLowerCase()
    .replace('−', '-')
    .trim()
    .replace(/[.,!?]$/, '');
  if (!/\d/.test(text)) return parseNumberWords(text.split(/[\s,-]+/));
  const [, sign, integerDigits, fractionDigits = '0'] = NUMERAL_PATTERN.exec(text) ?? [];
  if (!integerDigits) return null;
  return buildNumber(sign !== undefined, integerDigits.replaceAll(',', ''), fractionDigits);
}
