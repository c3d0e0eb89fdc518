import { NUMBER_WORDS, splitSpokenWords } from '@nearhand/shared/hands-free';
import { FILLER_WORDS } from './filler-words';

/** Vosk estimates a bigram model from the grammar, so repeating an entry raises its probability. */
const COMMAND_WEIGHT = 150;
const NUMBER_WEIGHT = 5;

/** The bigram model allows any word order, so a word of one command can replace a similar word of another. */
const SOUND_ALIKES = new Map([
  ['note', 'no'],
  ['and call', 'end call'],
  ['and note', 'add note'],
  ['eight photo', 'take photo'],
  ['select you', 'select two'],
  ['select free', 'select three'],
]);

/** Examples that cover the word pairs of spoken numbers. */
function listNumberExamples(): string[] {
  const { digits, teens, tens, signs } = NUMBER_WORDS;
  const units = digits.slice(1);
  const singleWords = [...units, ...teens, ...tens];
  const compounds = tens.flatMap((ten) => units.map((unit) => `${ten} ${unit}`));
  const longerForms = singleWords.flatMap((word, index) => {
    const unit = units[index % units.length];
    const digit = digits[index % digits.length];
    return [
      ...[word, word, word, word, word, word],
      `${word} point ${digit}`,
      `${word} point ${digit} ${unit}`,
      `${signs[index % signs.length]} ${word}`,
      `${unit} hundred and ${word}`,
      `${word} thousand ${unit} hundred ${word}`,
    ];
  });
  const shortForms = units.flatMap((unit) => [
    'zero',
    `zero point ${unit}`,
    `${unit} hundred`,
    `${unit} thousand`,
  ]);
  return [...compounds, ...compounds, ...longerForms, ...shortForms];
}

export function buildCommandGrammar(phrases: readonly string[]): string[] {
  const commands = phrases.flatMap((phrase) =>
    Array<string>(COMMAND_WEIGHT).fill(splitSpokenWords(phrase).join(' ')),
  );
  const numbers = listNumberExamples().flatMap((example) => Array<string>(NUMBER_WEIGHT).fill(example));
  return [...commands, ...numbers, ...FILLER_WORDS];
}

export function correctSoundAlikes(text: string): string {
  return SOUND_ALIKES.get(text) ?? text;
}
