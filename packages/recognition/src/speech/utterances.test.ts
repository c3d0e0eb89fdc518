import fc from 'fast-check';
import { expect, test } from 'vitest';
import { concatenateSamples, FRAME_DURATION_MS, FRAME_SAMPLE_COUNT } from './audio';
import { createUtteranceSplitter } from './utterances';

const LIMITS = { pauseMs: 4 * FRAME_DURATION_MS, maxDurationMs: 30 * FRAME_DURATION_MS };

/** `pattern` has one character per frame: "#" is speech. Returns each utterance's first and end frame index. */
async function splitPattern(pattern: string, chunkSize = FRAME_SAMPLE_COUNT) {
  const samples = concatenateSamples(
    [...pattern].map((character) => new Float32Array(FRAME_SAMPLE_COUNT).fill(character === '#' ? 1 : 0)),
  );
  const splitter = createUtteranceSplitter(async (frame) => frame[0]!, LIMITS);
  const utterances = [];
  for (let offset = 0; offset < samples.length; offset += chunkSize) {
    utterances.push(...(await splitter.push(samples.subarray(offset, offset + chunkSize))));
  }
  const toFrameIndex = (seconds: number) => Math.round((1000 * seconds) / FRAME_DURATION_MS);
  return [...utterances, ...splitter.flush()].map(({ startSec, endSec }) => [
    toFrameIndex(startSec),
    toFrameIndex(endSec),
  ]);
}

test('a long pause separates utterances', async () => {
  expect(await splitPattern('..####....###')).toEqual([
    [2, 6],
    [10, 13],
  ]);
});

test('a short pause stays inside the utterance', async () => {
  expect(await splitPattern('####...###.....')).toEqual([[0, 10]]);
});

test('a brief noise is not an utterance', async () => {
  expect(await splitPattern('..##......')).toEqual([]);
});

test('speech above the maximum duration is split at a pause', async () => {
  expect(await splitPattern(`${'#'.repeat(20)}.${'#'.repeat(19)}`)).toEqual([
    [0, 21],
    [21, 40],
  ]);
});

test('the result does not depend on the chunk size', async () => {
  const property = fc.asyncProperty(
    fc.stringMatching(/^(#{1,9}\.{1,6}){1,5}$/),
    fc.integer({ min: 100, max: 5000 }),
    async (pattern, chunkSize) => {
      expect(await splitPattern(pattern, chunkSize)).toEqual(await splitPattern(pattern));
    },
  );
  await fc.assert(property, { seed: 11, numRuns: 40 });
});
