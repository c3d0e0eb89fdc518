import isEqual from 'fast-deep-equal';
import { AppError } from '../core';
import type { ChapterDetails, ExtractedField } from './knowledge.schema';
import type { Chapter, Passage } from './knowledge.types';
import { KNOWLEDGE_LIMITS } from './limits';

interface Replacement<Value> {
  previous: Value | null;
  next: Value | null;
}

export function createEditConflictError(): AppError {
  return new AppError('aborted', 'knowledge.errors.conflict');
}

/** The index of `previous` in `values`, or `values.length` when `previous` is null. Throws if it is absent. */
function findReplacedIndex<Value>(values: readonly Value[], previous: Value | null): number {
  const index = previous === null ? values.length : values.findIndex((value) => isEqual(value, previous));
  if (index < 0) throw createEditConflictError();
  return index;
}

function replaceAt<Value>(values: readonly Value[], index: number, next: Value | null): Value[] {
  return [...values.slice(0, index), ...(next === null ? [] : [next]), ...values.slice(index + 1)];
}

export function assertMaxCount(values: readonly unknown[], maxCount: number): void {
  if (values.length > maxCount)
    throw new AppError('invalid-argument', 'knowledge.errors.tooMany', { maxCount });
}

export function applyFieldEdit(
  fields: readonly ExtractedField[],
  { previous, next }: Replacement<ExtractedField>,
): ExtractedField[] {
  const result = replaceAt(fields, findReplacedIndex(fields, previous), next);
  assertMaxCount(result, KNOWLEDGE_LIMITS.fieldCount);
  return result;
}

export function toChapterDetails({ startSec, title, keywords }: ChapterDetails): ChapterDetails {
  return { startSec, title, keywords };
}

/** The result is sorted by `startSec`. An edited chapter retains its thumbnail. */
export function applyChapterEdit(
  chapters: readonly Chapter[],
  { previous, next }: Replacement<ChapterDetails>,
  durationSec: number,
): Chapter[] {
  if (next && next.startSec >= durationSec)
    throw new AppError('invalid-argument', 'knowledge.errors.afterEnd');
  const index = findReplacedIndex(chapters.map(toChapterDetails), previous);
  const thumbnailKey = chapters[index]?.thumbnailKey ?? null;
  const result = replaceAt(chapters, index, next && { ...next, thumbnailKey });
  assertMaxCount(result, KNOWLEDGE_LIMITS.chapterCount);
  if (new Set(result.map(({ startSec }) => startSec)).size < result.length) {
    throw new AppError('invalid-argument', 'knowledge.errors.duplicateStart');
  }
  return result.sort((a, b) => a.startSec - b.startSec);
}

export function applyPassageEdit(
  passages: readonly Passage[],
  { passageIndex, previous, next }: Replacement<string> & { passageIndex: number },
): Passage[] {
  const passage = passages[passageIndex];
  if (!passage || passage.text !== previous) throw createEditConflictError();
  return replaceAt(passages, passageIndex, next === null ? null : { ...passage, text: next });
}
