import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getDistance } from './homography';
import {
  applyPan,
  applyZoom,
  fitImageSize,
  INITIAL_PAN_ZOOM,
  MAX_ZOOM,
  toImagePoint,
  toViewPoint,
  type Viewport,
} from './viewport';

const arbitraryNumber = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const arbitrarySize = fc.record({ width: arbitraryNumber(100, 2000), height: arbitraryNumber(100, 2000) });
const arbitraryViewport = fc.record({
  viewSize: arbitrarySize,
  imageSize: arbitrarySize,
  panZoom: fc.record({
    zoom: arbitraryNumber(1, MAX_ZOOM),
    x: arbitraryNumber(-500, 500),
    y: arbitraryNumber(-500, 500),
  }),
});
const SQUARE = { width: 400, height: 400 };
const VIEWPORT: Viewport = { viewSize: SQUARE, imageSize: SQUARE, panZoom: INITIAL_PAN_ZOOM };

test('toImagePoint inverts toViewPoint for any size, crop and zoom', () => {
  const arbitraryPoint = fc.record({ x: arbitraryNumber(0, 1), y: arbitraryNumber(0, 1) });
  fc.assert(
    fc.property(arbitraryViewport, arbitraryPoint, (viewport, point) => {
      expect(getDistance(toImagePoint(viewport, toViewPoint(viewport, point)), point)).toBeLessThan(1e-9);
    }),
    { seed: 7 },
  );
});

test.each([
  ['contain', { width: 400, height: 200 }],
  ['cover', { width: 800, height: 400 }],
] as const)('fitImageSize scales for %s', (fit, expected) => {
  expect(fitImageSize({ width: 200, height: 100 }, SQUARE, fit)).toEqual(expected);
});

test('zooming keeps the image point under the focus', () => {
  const focus = { x: 100, y: 300 };
  const panZoom = applyZoom(VIEWPORT, 2, focus);
  expect(toImagePoint({ ...VIEWPORT, panZoom }, focus)).toEqual({ x: 0.25, y: 0.75 });
});

test.each([
  [0.1, 1],
  [100, MAX_ZOOM],
])('a zoom factor of %d is clamped to %d', (factor, expected) => {
  expect(applyZoom(VIEWPORT, factor, { x: 0, y: 0 }).zoom).toBe(expected);
});

test("panning stops at the image's edge", () => {
  const zoomed = { ...VIEWPORT, panZoom: { zoom: 2, x: 0, y: 0 } };
  expect(applyPan(zoomed, { x: 1000, y: -50 })).toEqual({ zoom: 2, x: 200, y: -50 });
});
