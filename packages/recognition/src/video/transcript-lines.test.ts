import { expect, test } from 'vitest';
import { convertSpokenNumbers } from './spoken-numbers';
import { buildTranscriptLines } from './transcript-lines';

/** Each token lasts half a second, and "_" is a pause. */
function toTimedWords(speech: string) {
  return speech
    .split(' ')
    .map((text, index) => ({ text, startSec: index / 2, endSec: (index + 1) / 2 }))
    .filter(({ text }) => text !== '_');
}

test.each([
  ['a pause ends a sentence', 'close the valve _ i see it', ['Close the valve.', 'I see it.']],
  ['an object "it" continues the sentence', 'then clean it', ['Then clean it.']],
  ['a pause after an article does not', 'close the _ valve', ['Close the valve.']],
  ['a pause after an opening word is a comma', 'next _ remove it', ['Next, remove it.']],
  ['a pause after a condition is a comma', 'if it leaks _ go to step six', ['If it leaks, go to step 6.']],
  [
    '"then" starts a sentence in continuous speech',
    'take the old filter out then clean it',
    ['Take the old filter out.', 'Then clean it.'],
  ],
])('%s', (_name, speech, expected) => {
  expect(buildTranscriptLines(toTimedWords(speech)).map(({ text }) => text)).toEqual(expected);
});

test.each([
  ['tighten to twenty five newton meters', 'tighten to 25 newton meters'],
  ['between two and four millimeters', 'between 2 and 4 millimeters'],
  ['between to and for millimeters', 'between 2 and 4 millimeters'],
  ['let it cool for hours', 'let it cool for hours'],
  ['below zero point oh five bar', 'below 0.05 bar'],
  ['one hundred and twenty volts', '120 volts'],
  ['above minus ten degrees', 'above -10 degrees'],
  ['this is pump p m p zero one four', 'this is pump PMP-014'],
  ['this one has four screws', 'this one has four screws'],
  ['turn this one a little', 'turn this one a little'],
])('"%s" is written as "%s"', (speech, expected) => {
  expect(convertSpokenNumbers(speech)).toBe(expected);
});

test('a short pause before "it" ends a sentence', () => {
  const words = toTimedWords('measure the gap it is small').map((word) =>
    word.text === 'it' ? { ...word, startSec: word.startSec + 0.2 } : word,
  );
  expect(buildTranscriptLines(words).map(({ text }) => text)).toEqual(['Measure the gap.', 'It is small.']);
});
