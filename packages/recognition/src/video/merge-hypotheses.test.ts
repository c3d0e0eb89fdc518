import { expect, test } from 'vitest';
import { mergeHypotheses } from './merge-hypotheses';

const VOCABULARY = new Set(['add', 'grease', 'to', 'the', 'bearing', 'shaft', 'knife']);

const toWords = (speech: string) =>
  speech.split(' ').map((text, index) => ({ text, startSec: index, endSec: index + 1, confidence: 1 }));

test.each([
  [
    'the domain decoder wins in maintenance speech',
    'add greece to the bearing',
    'add grease to the bearing',
    'add grease to the bearing',
  ],
  ['the general decoder wins on another topic', 'the night shift', 'the knife shaft', 'the night shift'],
  [
    'the general decoder supplies an unknown word',
    'add glycol to the shaft',
    'add [unk] to the shaft',
    'add glycol to the shaft',
  ],
])('%s', (_name, general, domain, expected) => {
  const words = mergeHypotheses({ general: toWords(general), domain: toWords(domain) }, VOCABULARY);
  expect(words.map(({ text }) => text).join(' ')).toBe(expected);
});
