import { expect, test } from 'vitest';
import { BLANK_SHEET, boardSchema, createBoardDrawing, createBoardFile, findUndoTarget, listUsedSheets, type BoardItem, type BoardSheet } from './board';

const PDF = createBoardFile('pdf', { kind: 'pdf', storageKey: 'key', name: 'a.pdf' }, { authorId: 'me', createdAt: 0 });
const PAGE_1 = { fileId: 'pdf', page: 1 };
const PAGE_7 = { fileId: 'pdf', page: 7 };

function createStroke(id: string, authorId: string, sheet: BoardSheet, pointCount = 1): BoardItem {
  const points = Array<number>(2 * pointCount).fill(0.5);
  return createBoardDrawing({ id, shape: { kind: 'freehand', color: 'red', points, text: null } }, sheet, { authorId, createdAt: 0 });
}

test.each([
  ['the newest own stroke', [createStroke('a', 'me', PAGE_1), createStroke('b', 'me', PAGE_1), createStroke('c', 'peer', PAGE_1)], 'b'],
  ['an own file without drawings', [], 'pdf'],
  ["nothing while another page of the file has a peer's drawing", [createStroke('a', 'peer', PAGE_7)], undefined],
])('undo removes %s', (_name, strokes, expectedId) => {
  expect(findUndoTarget([PDF, ...strokes], PAGE_1, ({ authorId }) => authorId === 'me')?.id).toBe(expectedId);
});

test.each([
  ['page 1 of a file without drawings', [PDF], [PAGE_1]],
  ['only the annotated pages of a file', [PDF, createStroke('a', 'me', PAGE_7), createStroke('b', 'me', PAGE_7)], [PAGE_7]],
  ['no page of a removed file', [createStroke('a', 'me', PAGE_7), createStroke('b', 'me', BLANK_SHEET)], [BLANK_SHEET]],
])('listUsedSheets lists %s', (_name, items, expected) => {
  expect(listUsedSheets(items)).toEqual(expected);
});

test.each([
  [200, 15, true],
  [201, 1, false],
  [7, 500, false],
])('an embedded board of %d strokes with %d points each is valid: %s', (strokeCount, pointCount, expected) => {
  const items = Array.from({ length: strokeCount }, (_, index) => createStroke(`s${index}`, 'me', BLANK_SHEET, pointCount));
  expect(boardSchema.safeParse(items).success).toBe(expected);
});
