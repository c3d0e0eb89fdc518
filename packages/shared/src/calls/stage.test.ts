import fc from 'fast-check';
import { expect, test } from 'vitest';
import { IDLE_DEVICE_STATUS } from './media-session';
import type { Feed, Size } from './media-state.types';
import { computeStageLayout, selectMainFeedId } from './stage';

const buildFeed = (userId: string, video: Feed['video'], frameSize: Size | null = null): Feed => ({
  ...IDLE_DEVICE_STATUS,
  userId,
  video,
  frameSize,
});
const sizeArbitrary = fc.record({
  width: fc.integer({ min: 200, max: 2000 }),
  height: fc.integer({ min: 200, max: 2000 }),
});
const computeTiles = (stage: Size, feeds: Feed[], mainFeedId = 'tech') =>
  computeStageLayout({ ...stage, thumbnailsTop: 64, direction: 'ltr' }, feeds, mainFeedId, 'tech').tiles;

test.each([
  ['camera', 'camera', null, 'tech'],
  ['camera', 'screen', null, 'expert'],
  ['off', 'camera', null, 'expert'],
  ['off', 'off', null, 'tech'],
  ['camera', 'screen', 'tech', 'tech'],
  ['camera', 'camera', 'absent', 'tech'],
] as const)(
  'technician video %s, expert video %s and pin %s select %s',
  (techVideo, expertVideo, pinnedId, expected) => {
    expect(
      selectMainFeedId([buildFeed('expert', expertVideo), buildFeed('tech', techVideo)], 'tech', pinnedId),
    ).toBe(expected);
  },
);

test('the main tile keeps the aspect ratio of the video', () => {
  fc.assert(
    fc.property(sizeArbitrary, sizeArbitrary, (stage, video) => {
      const tile = computeTiles(stage, [buildFeed('tech', 'camera', video)])[0]!;
      expect(tile.width / tile.height).toBeCloseTo(video.width / video.height);
    }),
    { seed: 1 },
  );
});

test.each([
  ['camera', 0.85],
  ['screen', 0.999],
] as const)('the visible fraction of a %s feed is at least %d', (source, minFraction) => {
  fc.assert(
    fc.property(sizeArbitrary, sizeArbitrary, (stage, video) => {
      const tile = computeTiles(stage, [buildFeed('tech', source, video)])[0]!;
      expect(Math.min(stage.width / tile.width, stage.height / tile.height)).toBeGreaterThanOrEqual(
        minFraction,
      );
    }),
    { seed: 1 },
  );
});

test.each([
  ['tech', false],
  ['expert', true],
])('with main feed %s, mirroring of the own front camera is %s', (mainFeedId, expected) => {
  const tiles = computeTiles(
    { width: 390, height: 700 },
    [buildFeed('tech', 'camera'), buildFeed('expert', 'camera')],
    mainFeedId,
  );
  expect(tiles.find(({ userId }) => userId === 'tech')?.mirrored).toBe(expected);
});
