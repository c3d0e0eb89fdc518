import type { RecognizedWord } from './engine';

const MIN_CONFIDENCE = 0.5;
const MAX_UNEXPLAINED_SEC = 0.2;
/** A word that lasts longer than this base plus an allowance per letter has absorbed other speech. */
const MAX_WORD_BASE_SEC = 0.55;
const MAX_WORD_SEC_PER_LETTER = 0.06;

/**
 * Checks that `words` account for all of the detected speech. A restricted grammar decodes speech that it does
 * not contain as silence, so "I will be back after lunch" can come out as a confident "back".
 */
export function verifyWords(
  words: readonly RecognizedWord[],
  speech: { startSec: number; endSec: number },
): boolean {
  let explainedUntilSec = speech.startSec;
  for (const { text, startSec, endSec, confidence } of words) {
    if (confidence < MIN_CONFIDENCE) return false;
    if (startSec - explainedUntilSec > MAX_UNEXPLAINED_SEC) return false;
    if (endSec - startSec > MAX_WORD_BASE_SEC + text.length * MAX_WORD_SEC_PER_LETTER) return false;
    explainedUntilSec = endSec;
  }
  return words.length > 0 && speech.endSec - explainedUntilSec <= MAX_UNEXPLAINED_SEC;
}
