import { AppError } from '../../core';
import type { Answer, Run } from '../../instructions/run.types';

function isSameAnswer(a: Answer, b: Answer): boolean {
  return a.stepId === b.stepId && a.at === b.at && a.value === b.value && a.note === b.note;
}

/**
 * Classifies `incoming` relative to `stored`. `answers` is append-only, so two copies conflict exactly when
 * neither list is a prefix of the other. Comparing `revision` alone would let one device overwrite another's answers.
 */
export function compareRuns(incoming: Run, stored: Run): 'newer' | 'included' | 'conflicting' {
  const hasCommonHistory = incoming.answers.every((answer, index) => {
    const storedAnswer = stored.answers[index];
    return !storedAnswer || isSameAnswer(answer, storedAnswer);
  });
  if (!hasCommonHistory) return 'conflicting';

  const addedAnswerCount = incoming.answers.length - stored.answers.length;
  if (stored.state !== 'in_progress') {
    const isReplay = incoming.state === stored.state && addedAnswerCount === 0;
    const isEarlierCopy = incoming.state === 'in_progress' && addedAnswerCount <= 0;
    return isReplay || isEarlierCopy ? 'included' : 'conflicting';
  }
  if (incoming.state !== 'in_progress') return addedAnswerCount < 0 ? 'conflicting' : 'newer';
  if (addedAnswerCount !== 0) return addedAnswerCount > 0 ? 'newer' : 'included';
  return incoming.revision > stored.revision ? 'newer' : 'included';
}

/** Returns the run to write, or null if `stored` already includes `incoming`. Throws on a conflict. */
export function resolveRunWrite(incoming: Run, stored: Run | null): Run | null {
  if (!stored) return incoming;
  const comparison = compareRuns(incoming, stored);
  if (comparison === 'conflicting') throw new AppError('already-exists', 'offline.errors.changedElsewhere');
  if (comparison === 'included') return null;
  return { ...incoming, revision: Math.max(incoming.revision, stored.revision + 1) };
}
