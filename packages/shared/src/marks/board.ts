import { z } from 'zod';
import { idSchema } from '../core';
import { callRecordSchema, type CallRecord } from './call-record';
import { shapeSchema, type Mark } from './shape';

/** Limits for a board embedded in a step or a run, which shares that document's 1 MiB. */
export const MAX_EMBEDDED_BOARD_ITEMS = 200;
const MAX_EMBEDDED_BOARD_POINTS = 3000;
export const MAX_CALL_BOARD_ITEMS = 5000;

/** One drawable page of a board: the blank sheet, an image, or one page of a PDF. */
export const boardSheetSchema = z.object({ fileId: idSchema.nullable(), page: z.int().min(1).max(10_000) });
export type BoardSheet = z.infer<typeof boardSheetSchema>;
export const BLANK_SHEET: BoardSheet = { fileId: null, page: 1 };

const itemFields = { id: idSchema, authorId: idSchema, createdAt: z.number() };

const boardDrawingSchema = z.object({
  ...itemFields,
  kind: z.enum(['stroke', 'text']),
  data: shapeSchema.extend({ sheet: boardSheetSchema }),
});
export type BoardDrawing = z.infer<typeof boardDrawingSchema>;

const boardFileSchema = z.object({
  ...itemFields,
  kind: z.enum(['image', 'pdf']),
  data: z.object({ storageKey: z.string().min(1).max(400), name: z.string().max(200) }),
});
export type BoardFile = z.infer<typeof boardFileSchema>;
export type BoardFileInput = Pick<BoardFile, 'kind'> & BoardFile['data'];

const boardItemSchema = z.discriminatedUnion('kind', [boardDrawingSchema, boardFileSchema]);
export type BoardItem = BoardDrawing | BoardFile;
export type Authorship = Pick<BoardItem, 'authorId' | 'createdAt'>;

/** An item of a call's board, stored as its own document. */
export const whiteboardItemSchema = boardItemSchema.and(callRecordSchema);
export type WhiteboardItem = BoardItem & CallRecord;

function isBoardDrawing(item: BoardItem): item is BoardDrawing {
  return item.kind === 'stroke' || item.kind === 'text';
}

export function isBoardFile(item: BoardItem): item is BoardFile {
  return !isBoardDrawing(item);
}

export function isWithinEmbeddedBoardLimits(items: readonly BoardItem[]): boolean {
  const pointCount = items.filter(isBoardDrawing).reduce((sum, item) => sum + item.data.points.length / 2, 0);
  return items.length <= MAX_EMBEDDED_BOARD_ITEMS && pointCount <= MAX_EMBEDDED_BOARD_POINTS;
}

/** The board of a step or a run. */
export const boardSchema = z
  .array(boardItemSchema)
  .refine(
    isWithinEmbeddedBoardLimits,
    `board must have at most ${MAX_EMBEDDED_BOARD_ITEMS} items and ${MAX_EMBEDDED_BOARD_POINTS} points`,
  );

export function getSheetKey({ fileId, page }: BoardSheet): string {
  return `${fileId ?? 'blank'}/${page}`;
}

function isDrawnOnSheet(item: BoardItem, { fileId, page }: BoardSheet): item is BoardDrawing {
  return isBoardDrawing(item) && item.data.sheet.fileId === fileId && item.data.sheet.page === page;
}

export function getSheetDrawings(items: readonly BoardItem[], sheet: BoardSheet): BoardDrawing[] {
  return items.filter((item) => isDrawnOnSheet(item, sheet));
}

export function getItemSheet(item: BoardItem): BoardSheet {
  return isBoardDrawing(item) ? item.data.sheet : { fileId: item.id, page: 1 };
}

/** Every sheet with a drawing, plus page 1 of each file without one, in order of first use. */
export function listUsedSheets(items: readonly BoardItem[]): BoardSheet[] {
  const fileIds = new Set(items.filter(isBoardFile).map(({ id }) => id));
  const annotatedFileIds = new Set(items.filter(isBoardDrawing).map(({ data }) => data.sheet.fileId));
  const sheets = items
    .filter(({ id }) => !annotatedFileIds.has(id))
    .map(getItemSheet)
    .filter(({ fileId }) => fileId === null || fileIds.has(fileId));
  return [...new Map(sheets.map((sheet) => [getSheetKey(sheet), sheet])).values()];
}

export function createBoardDrawing(
  { id, shape }: Mark,
  sheet: BoardSheet,
  authorship: Authorship,
): BoardDrawing {
  return { ...authorship, id, kind: shape.kind === 'text' ? 'text' : 'stroke', data: { ...shape, sheet } };
}

export function createBoardFile(
  id: string,
  { kind, storageKey, name }: BoardFileInput,
  authorship: Authorship,
): BoardFile {
  return { ...authorship, id, kind, data: { storageKey, name: name.slice(0, 200) } };
}

/** The newest own drawing on `sheet`; failing that, the sheet's own file if no page of it has a drawing. */
export function findUndoTarget(
  items: readonly BoardItem[],
  sheet: BoardSheet,
  isOwnItem: (item: BoardItem) => boolean,
): BoardItem | undefined {
  const drawing = items.findLast((item) => isDrawnOnSheet(item, sheet) && isOwnItem(item));
  if (drawing) return drawing;
  const isFileAnnotated = items.filter(isBoardDrawing).some(({ data }) => data.sheet.fileId === sheet.fileId);
  return isFileAnnotated ? undefined : items.filter(isOwnItem).find(({ id }) => id === sheet.fileId);
}
