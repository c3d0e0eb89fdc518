import { getDistance, IDENTITY, projectPoint, type Homography } from '@nearhand/shared/marks';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  BREAKER_PITCH,
  createBreakerTexture,
  createCameraMotion,
  FRAME_HEIGHT,
  FRAME_WIDTH,
  NUMBERED_BREAKERS,
  RANDOM_BLOCKS,
  renderFrame,
  type Texture,
} from './__tests__/synthetic-video';
import { MarkTracker } from './mark-tracker';

const MARK_PIXEL = { x: 182, y: 124 };
const TARGET = {
  id: 'mark',
  frameId: 'reference',
  point: { x: MARK_PIXEL.x / FRAME_WIDTH, y: MARK_PIXEL.y / FRAME_HEIGHT },
};
const MAX_ERROR_PIXELS = 2;

function startTracking(texture: Texture) {
  const tracker = new MarkTracker();
  tracker.setTargets([TARGET]);
  tracker.trackFrame(renderFrame(texture, IDENTITY), [TARGET.frameId]);
  return tracker;
}

function trackMotion(tracker: MarkTracker, texture: Texture, motion: Homography) {
  const pose = tracker.trackFrame(renderFrame(texture, motion))[TARGET.id];
  if (!pose) return 'hidden';
  const { x, y } = projectPoint(pose, TARGET.point);
  const error = getDistance({ x: x * FRAME_WIDTH, y: y * FRAME_HEIGHT }, projectPoint(motion, MARK_PIXEL));
  return error <= MAX_ERROR_PIXELS ? 'correct' : 'misplaced';
}

test('a mark follows any camera shake', () => {
  const arbitraryShift = fc.integer({ min: -12, max: 12 });
  const arbitraryShake = fc.record({
    x: arbitraryShift,
    y: arbitraryShift,
    scale: arbitraryShift.map((percent) => 1 + percent / 200),
    radians: arbitraryShift.map((value) => value / 200),
  });
  fc.assert(
    fc.property(fc.array(arbitraryShake, { minLength: 4, maxLength: 4 }), (shakes) => {
      const tracker = startTracking(RANDOM_BLOCKS);
      for (const shake of shakes)
        expect(trackMotion(tracker, RANDOM_BLOCKS, createCameraMotion(shake))).toBe('correct');
    }),
    { seed: 7, numRuns: 8 },
  );
});

test('a mark is never shown on a neighbouring breaker after any camera jump', () => {
  const texture = createBreakerTexture(true);
  const arbitraryJump = fc.record({
    x: fc.integer({ min: -110, max: 110 }),
    y: fc.integer({ min: -80, max: 80 }),
  });
  fc.assert(
    fc.property(arbitraryJump, (jump) => {
      expect(trackMotion(startTracking(texture), texture, createCameraMotion(jump))).not.toBe('misplaced');
    }),
    { seed: 7, numRuns: 12 },
  );
});

test('a jump of exactly one breaker finds the marked breaker by its label', () => {
  const texture = createBreakerTexture(true);
  expect(trackMotion(startTracking(texture), texture, createCameraMotion({ x: BREAKER_PITCH }))).toBe(
    'correct',
  );
});

test('a mark among unlabelled identical breakers stays hidden after the view is lost', () => {
  const texture = createBreakerTexture(false);
  const tracker = startTracking(texture);
  trackMotion(tracker, () => 0, IDENTITY);
  expect(trackMotion(tracker, texture, IDENTITY)).toBe('hidden');
});

test('fast rotation from the gyroscope hides a mark among unlabelled identical breakers', () => {
  const texture = createBreakerTexture(false);
  const tracker = startTracking(texture);
  expect(trackMotion(tracker, texture, IDENTITY)).toBe('correct');
  tracker.reportRotation(90);
  expect(trackMotion(tracker, texture, createCameraMotion({ x: BREAKER_PITCH }))).toBe('hidden');
});

test('a mark survives an occlusion of its neighbourhood', () => {
  const occluded: Texture = (x, y) => (getDistance({ x, y }, MARK_PIXEL) < 55 ? 150 : RANDOM_BLOCKS(x, y));
  expect(trackMotion(startTracking(RANDOM_BLOCKS), occluded, createCameraMotion({ x: 3, y: 2 }))).toBe(
    'correct',
  );
});

test('a mark survives a change of exposure', () => {
  const darkened: Texture = (x, y) => 0.4 * RANDOM_BLOCKS(x, y);
  expect(trackMotion(startTracking(RANDOM_BLOCKS), darkened, createCameraMotion({ x: 3 }))).toBe('correct');
});

test('a mark is hidden while the camera points elsewhere', () => {
  expect(trackMotion(startTracking(RANDOM_BLOCKS), RANDOM_BLOCKS, createCameraMotion({ x: 2000 }))).toBe(
    'hidden',
  );
});

test.each([{ x: -70, y: 40 }, { scale: 1.6 }, { scale: 0.7 }, { radians: Math.PI / 2 }])(
  'a lost mark is recovered at %j',
  (motion) => {
    const tracker = startTracking(RANDOM_BLOCKS);
    trackMotion(tracker, RANDOM_BLOCKS, createCameraMotion({ x: 2000 }));
    expect(trackMotion(tracker, RANDOM_BLOCKS, createCameraMotion(motion))).toBe('correct');
  },
);

test("a mark is located from another device's reference frame", () => {
  const tracker = new MarkTracker();
  tracker.setTargets([TARGET]);
  tracker.addReference(TARGET.frameId, renderFrame(RANDOM_BLOCKS, IDENTITY));
  expect(trackMotion(tracker, RANDOM_BLOCKS, createCameraMotion({ x: 50, scale: 1.1 }))).toBe('correct');
});

test.each<[string, Texture]>([
  ['a textureless surface', () => 128],
  ['a single straight edge', (x) => (x < MARK_PIXEL.x ? 40 : 200)],
])('%s is reported as untrackable', (_name, texture) => {
  expect(startTracking(texture).untrackableIds).toEqual([TARGET.id]);
});

test.each([
  ['is confirmed when the camera was still', 0, 'correct'],
  [
    'is hidden when the camera panned by one breaker while the mark was in transit',
    BREAKER_PITCH / 10,
    'hidden',
  ],
])('a provisional mark among unlabelled identical breakers %s', (_name, pixelsPerFrame, expected) => {
  const texture = createBreakerTexture(false);
  const getMotion = (frameIndex: number) => createCameraMotion({ x: pixelsPerFrame * frameIndex });
  const tracker = new MarkTracker();
  tracker.setTargets([{ ...TARGET, frameId: 'local' }]);
  tracker.trackFrame(renderFrame(texture, getMotion(10)), ['local']);
  tracker.trackFrame(renderFrame(texture, getMotion(11)));

  tracker.setTargets([TARGET]);
  tracker.addReference(TARGET.frameId, renderFrame(texture, getMotion(0)));

  expect(trackMotion(tracker, texture, getMotion(12))).toBe(expected);
});

test('a lost mark is not recovered on a breaker of its reference frame with the same last digit', () => {
  const tracker = startTracking(NUMBERED_BREAKERS);
  trackMotion(tracker, () => 0, IDENTITY);
  const markedRowCovered: Texture = (x, y) =>
    Math.abs(y - MARK_PIXEL.y) < 40 ? 150 : NUMBERED_BREAKERS(x, y);
  expect(trackMotion(tracker, markedRowCovered, IDENTITY)).not.toBe('misplaced');
});
