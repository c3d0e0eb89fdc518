import type { Translate } from '../i18n/message.types';
import type { ChapterDetails, SourceLocation } from './knowledge.schema';

/** A chapter without speech has no stored title and is numbered in the reader's language. */
export function getChapterTitle(
  { title }: Pick<ChapterDetails, 'title'>,
  index: number,
  t: Translate,
): string {
  return title || t('knowledge.chapters.untitled', { number: index + 1 });
}

/** The index of the last entry that starts at or before `positionSec`, or -1. `entries` is sorted by `startSec`. */
export function findActiveIndex(
  entries: readonly Pick<SourceLocation, 'startSec'>[],
  positionSec: number,
): number {
  return entries.filter(({ startSec }) => (startSec ?? 0) <= positionSec).length - 1;
}
