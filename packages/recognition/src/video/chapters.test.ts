import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitSentences } from '../procedures/sentences';
import { NARRATIONS } from './__tests__/narrations';
import { detectChapters } from './chapters';
import { FRAMES_PER_SEC } from './scenes';

const LINE_INTERVAL_SEC = 5;

/** Lines are evenly spaced, so pauses carry no information. */
function detectInSentences(sentences: string[], frames: Uint8Array[] = []) {
  const lines = sentences.map((text, index) => ({
    text,
    startSec: LINE_INTERVAL_SEC * index,
    endSec: LINE_INTERVAL_SEC * index + 3,
  }));
  return detectChapters(lines, frames, LINE_INTERVAL_SEC * sentences.length);
}

const toLineIndex = ({ startSec }: { startSec: number }) => Math.round(startSec / LINE_INTERVAL_SEC);
const createFrames = (durationSec: number, brightness: number) =>
  Array.from({ length: durationSec * FRAMES_PER_SEC }, () => new Uint8Array(12).fill(brightness));

test('the boundary F1 score from text alone is at least 80%', () => {
  let correctCount = 0;
  let totalCount = 0;
  for (const narration of NARRATIONS) {
    const topics = narration.map(splitSentences);
    const expected = topics.map((_, index) => topics.slice(0, index).flat().length).slice(1);
    const detected = detectInSentences(topics.flat()).slice(1).map(toLineIndex);
    correctCount += detected.filter((index) => expected.includes(index)).length;
    totalCount += expected.length + detected.length;
  }
  expect((2 * correctCount) / totalCount).toBeGreaterThanOrEqual(0.8);
});

test('a chapter is titled with the instruction that names its top keyword', () => {
  const [chapter] = detectInSentences([
    'Hello.',
    'Okay, now remove the guard.',
    'The guard has four screws.',
  ]);
  expect(chapter).toMatchObject({ title: 'Remove the guard', keywords: ['guard', 'screws'] });
});

test('a cut starts a chapter that the words alone do not', () => {
  const sentences = [
    'Open the valve.',
    'Clean the valve.',
    'Grease the stem of the valve.', 'Wipe the stem.',
  ];
  expect(detectInSentences(sentences).map(toLineIndex)).toEqual([0]);
  expect(
    detectInSentences(sentences, [...createFrames(10, 0), ...createFrames(10, 200)]).map(toLineIndex),
  ).toEqual([0, 2]);
});

test('a silent video with one view has one chapter', () => {
  expect(detectChapters([], createFrames(600, 90), 600)).toHaveLength(1);
});

test('chapter starts begin at zero and strictly increase', () => {
  const sentenceArbitrary = fc.constantFrom(...NARRATIONS.flat().flatMap(splitSentences));
  fc.assert(
    fc.property(fc.array(sentenceArbitrary, { minLength: 1 }), (sentences) => {
      const starts = detectInSentences(sentences).map(({ startSec }) => startSec);
      return starts.every((startSec, index) =>
        index === 0 ? startSec === 0 : startSec > starts[index - 1]!,
      );
    }),
    { seed: 1, numRuns: 25 },
  );
});
