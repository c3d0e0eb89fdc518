import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_SHAPE_POINTS, SHAPE_KINDS, shapeSchema, type Shape, type ShapeKind } from './shape';
import { getAnchorPoint } from './shape-points';
import { StrokeRecorder } from './stroke-recorder';

const CENTER = { x: 0.5, y: 0.5 };

function recordStroke(kind: ShapeKind, moves: { x: number; y: number }[] = []) {
  const shapes: Shape[] = [];
  const recorder = new StrokeRecorder({ generateId: () => 'id', onFinish: ({ shape }) => shapes.push(shape) });
  recorder.beginStroke(kind, 'red', CENTER);
  for (const point of moves) recorder.extendStroke(point);
  recorder.endStroke();
  return { recorder, shapes };
}

test('any pointer input yields a valid shape', () => {
  const arbitraryMoves = fc.array(fc.record({ x: fc.double(), y: fc.double() }));
  fc.assert(
    fc.property(fc.constantFrom(...SHAPE_KINDS), arbitraryMoves, fc.string({ maxLength: 300, size: 'max' }), (kind, moves, text) => {
      const { recorder, shapes } = recordStroke(kind, moves);
      recorder.submitText(`x${text}`);
      expect(shapes.map((shape) => shapeSchema.safeParse(shape).success)).toEqual([true]);
    }),
    { seed: 7 },
  );
});

test('an arrow keeps only its tail and its tip', () => {
  const { shapes } = recordStroke('arrow', [
    { x: 0.6, y: 0.6 },
    { x: 0.7, y: 0.8 },
  ]);
  expect(shapes[0]?.points).toEqual([0.5, 0.5, 0.7, 0.8]);
});

test.each(['arrow', 'circle'] as const)('a tap yields a two-point %s anchored at the tapped point', (kind) => {
  const [shape] = recordStroke(kind).shapes;
  expect(shape?.points).toHaveLength(4);
  expect(getAnchorPoint(shape!)).toEqual(CENTER);
});

test('a freehand stroke over the point limit keeps both ends', () => {
  const zigzag = Array.from({ length: 1200 }, (_, index) => ({ x: index % 2, y: index / 1200 }));
  const { points } = recordStroke('freehand', [...zigzag, { x: 0.25, y: 1 }]).shapes[0]!;
  expect(points.length).toBeLessThanOrEqual(2 * MAX_SHAPE_POINTS);
  expect([...points.slice(0, 2), ...points.slice(-2)]).toEqual([0.5, 0.5, 0.25, 1]);
});

test.each([
  ['  Loosen first ', ['Loosen first']],
  ['   ', []],
])('submitting %j finishes the text marks %j', (text, expected) => {
  const { recorder, shapes } = recordStroke('text');
  recorder.submitText(text);
  expect(shapes.map((shape) => shape.text)).toEqual(expected);
});
