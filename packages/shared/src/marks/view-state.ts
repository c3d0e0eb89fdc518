import { z } from 'zod';
import { idSchema } from '../core';
import type { Annotation } from './annotation';
import { BLANK_SHEET, boardSheetSchema } from './board';
import { callRecordSchema } from './call-record';

const cell = z.number();
const homographySchema = z.tuple([cell, cell, cell, cell, cell, cell, cell, cell, cell]).readonly();

/** A Lamport counter: the highest value wins, independently of device clocks. */
const sequence = z.int().min(0);

const viewStateSchema = z.object({
  /** `poses` maps each tracked annotation onto the frozen frame. */
  freeze: z.object({ sequence, frameId: idSchema.nullable(), poses: z.record(idSchema, homographySchema) }),
  board: z.object({ sequence, isOpen: z.boolean(), sheet: boardSheetSchema }),
  /** By author id, the `createdAt` of that author's newest cleared annotation. */
  clearedUntil: z.record(idSchema, z.number()),
});
/** What all participants are looking at: the live video, a frozen frame or a board sheet. */
export type ViewState = z.infer<typeof viewStateSchema>;

/** One participant's replica of the view state. Each change replaces it with a higher `createdAt`. */
export const participantViewSchema = callRecordSchema.extend(viewStateSchema.shape);
export type ParticipantView = z.infer<typeof participantViewSchema>;

export const INITIAL_VIEW_STATE: ViewState = {
  freeze: { sequence: 0, frameId: null, poses: {} },
  board: { sequence: 0, isOpen: false, sheet: BLANK_SHEET },
  clearedUntil: {},
};

function mergeViewPair(merged: ViewState, view: ViewState): ViewState {
  const clearedUntil = { ...merged.clearedUntil };
  for (const [authorId, timestamp] of Object.entries(view.clearedUntil)) {
    clearedUntil[authorId] = Math.max(timestamp, clearedUntil[authorId] ?? timestamp);
  }
  return {
    freeze: view.freeze.sequence > merged.freeze.sequence ? view.freeze : merged.freeze,
    board: view.board.sequence > merged.board.sequence ? view.board : merged.board,
    clearedUntil,
  };
}

/** The result does not depend on the order of `views`: the lowest `authorId` wins a tie. */
export function mergeViews(views: readonly ParticipantView[]): ViewState {
  return [...views]
    .sort((a, b) => (a.authorId < b.authorId ? -1 : 1))
    .reduce(mergeViewPair, INITIAL_VIEW_STATE);
}

export function isAnnotationCleared(
  { authorId, createdAt }: Annotation,
  { clearedUntil }: ViewState,
): boolean {
  return createdAt <= (clearedUntil[authorId] ?? -Infinity);
}
