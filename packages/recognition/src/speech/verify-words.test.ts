import { expect, test } from 'vitest';
import { verifyWords } from './verify-words';

const SPEECH = { startSec: 1, endSec: 2 };

function createWord(text: string, startSec: number, endSec: number, confidence = 1) {
  return { text, startSec, endSec, confidence };
}

test('accepts confident words that span the speech', () => {
  expect(verifyWords([createWord('call', 1, 1.4), createWord('expert', 1.4, 1.95)], SPEECH)).toBe(true);
});

test.each([
  ['no words', []],
  ['unexplained speech before the words', [createWord('back', 1.6, 2)]],
  ['unexplained speech after the words', [createWord('next', 1, 1.4)]],
  ['unexplained speech between the words', [createWord('end', 1, 1.2), createWord('call', 1.75, 2)]],
  ['a word stretched over other speech', [createWord('no', 1, 2)]],
  ['a word with low confidence', [createWord('call', 1, 1.4), createWord('expert', 1.4, 2, 0.3)]],
])('rejects %s', (_description, words) => {
  expect(verifyWords(words, SPEECH)).toBe(false);
});
