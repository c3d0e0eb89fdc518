import fc from 'fast-check';
import { expect, test } from 'vitest';
import arabicText from '../i18n/ar/hands-free.json';
import englishText from '../i18n/en/hands-free.json';
import { interpretTranscript, splitSpokenWords } from './interpret-transcript';
import type { Vocabulary } from './voice.types';

const VOCABULARY: Vocabulary = {
  phrases: ['Next', 'Select 2', 'Exit hands-free', 'أنهِ المكالمة'],
  acceptsNumbers: false,
  acceptsDictation: false,
};

test.each([
  [' Next.', 'Next'],
  ['select two', 'Select 2'],
  ['exit handsfree', 'Exit hands-free'],
  ['انه المكالمة', 'أنهِ المكالمة'],
])('matches "%s" to the phrase "%s"', (transcript, phrase) => {
  expect(interpretTranscript(transcript, VOCABULARY)).toEqual({ kind: 'command', phrase });
});

test('never matches a phrase that is only part of the transcript', () => {
  const property = fc.property(fc.stringMatching(/^[a-z]{1,8}$/), fc.boolean(), (word, isPrefix) => {
    expect(interpretTranscript(isPrefix ? `${word} next` : `next ${word}`, VOCABULARY)).toBeNull();
  });
  fc.assert(property, { seed: 11 });
});

test('ignores a number unless the vocabulary accepts numbers', () => {
  expect(interpretTranscript('eighty five', VOCABULARY)).toBeNull();
});

test('parses a number in Arabic digits', () => {
  expect(interpretTranscript('١٢٫٥', { ...VOCABULARY, acceptsNumbers: true })).toEqual({
    kind: 'number',
    value: 12.5,
  });
});

test('returns other speech as text during dictation', () => {
  const text = 'the next valve is stuck';
  expect(interpretTranscript(text, { ...VOCABULARY, acceptsDictation: true })).toEqual({
    kind: 'dictation',
    text,
  });
});

test('prefers a command to dictation', () => {
  expect(interpretTranscript('next', { ...VOCABULARY, acceptsDictation: true })?.kind).toBe('command');
});

test.each([
  ['English', englishText],
  ['Arabic', arabicText],
])('no two %s commands have the same words', (_language, { commands }) => {
  const spokenForms = Object.values(commands).map((label) => splitSpokenWords(label).join(''));
  expect([...new Set(spokenForms)]).toEqual(spokenForms);
});
