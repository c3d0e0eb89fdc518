import { z } from 'zod';
import { idSchema } from '../core';
import { shapeSchema, type Shape } from './shape';

/** A board that lives inside another document (a step, a run) has to leave that document room. */
export const MAX_EMBEDDED_BOARD_ITEMS = 200;
export const MAX_EMBEDDED_BOARD_POINTS = 3000;
export const MAX_BOARD_FILE_BYTES = 50 * 1024 * 1024;

/** A board is a pile of sheets: a blank one, one for each image and one for each page of each PDF. */
export const sheetSchema = z.object({ fileId: idSchema.nullable(), page: z.int().min(1).max(10_000) });
export type Sheet = z.infer<typeof sheetSchema>;
export const BLANK_SHEET: Sheet = { fileId: null, page: 1 };

const authored = { id: idSchema, authorId: idSchema, createdAt: z.number() };

const boardDrawingSchema = z.object({
  ...authored,
  kind: z.enum(['stroke', 'text']),
  data: shapeSchema.extend({ sheet: sheetSchema }),
});
export type BoardDrawing = z.infer<typeof boardDrawingSchema>;

const boardFileSchema = z.object({
  ...authored,
  kind: z.enum(['image', 'pdf']),
  data: z.object({ storageKey: z.string().min(1).max(600), name: z.string().max(200) }),
});
export type BoardFile = z.infer<typeof boardFileSchema>;

export const boardItemSchema = z.discriminatedUnion('kind', [boardDrawingSchema, boardFileSchema]);
export type BoardItem = BoardDrawing | BoardFile;

/** An item of a call's board, which is a document of its own. */
export type WhiteboardItem = BoardItem & { orgId: string; callId: string };

export function isDrawing(item: BoardItem): item is BoardDrawing {
  return item.kind === 'stroke' || item.kind === 'text';
}

export function isBoardFile(item: BoardItem): item is BoardFile {
  return !isDrawing(item);
}

export function fitsEmbeddedBoard(items: readonly BoardItem[]): boolean {
  const numbers = items.filter(isDrawing).reduce((sum, item) => sum + item.data.points.length, 0);
  return items.length <= MAX_EMBEDDED_BOARD_ITEMS && numbers <= 2 * MAX_EMBEDDED_BOARD_POINTS;
}

/** The board of a step or a run. */
export const boardSchema = z.array(boardItemSchema).max(MAX_EMBEDDED_BOARD_ITEMS).refine(fitsEmbeddedBoard);

export function isSameSheet(a: Sheet, b: Sheet): boolean {
  return a.fileId === b.fileId && a.page === b.page;
}

export function drawingsOn(items: readonly BoardItem[], sheet: Sheet): BoardDrawing[] {
  return items.filter(isDrawing).filter((item) => isSameSheet(item.data.sheet, sheet));
}

export function toDrawing(
  shape: Shape,
  sheet: Sheet,
  origin: Pick<BoardItem, 'id' | 'authorId' | 'createdAt'>,
): BoardDrawing {
  return { ...origin, kind: shape.kind === 'text' ? 'text' : 'stroke', data: { ...shape, sheet } };
}
