import { capitalize } from '../procedures/sentences';
import { convertSpokenNumbers } from './spoken-numbers';
import type { TimedText } from './transcript.types';

/** A pause of this length ends a sentence. */
const SENTENCE_PAUSE_SEC = 0.35;
/** A pause of up to this length does not end a sentence that is grammatically incomplete. */
const HESITATION_SEC = 1.5;
/** A pause of this length is a comma after an opening word or clause, and a full stop before the subject "it". */
const COMMA_PAUSE_SEC = 0.12;
const MIN_WORDS_BEFORE_OPENER = 5;
const MAX_WORD_COUNT = 40;

const ENDS_INCOMPLETE = /\b(?:and|or|to|the|an?|of|with|your|between|than|step)$/;
const OPENING_PHRASE =
  /^(?:(?:first|second|third|next|then|finally|lastly|now|okay|so|step \w+)$|(?:if|when|once) [^,]*$)/;
const SENTENCE_OPENER = /^(?:then|finally|okay)$/;

function startsNewSentence(line: TimedText, word: TimedText): boolean {
  const pauseSec = word.startSec - line.endSec;
  const wordCount = line.text.split(' ').length;
  if (pauseSec > HESITATION_SEC || wordCount >= MAX_WORD_COUNT) return true;
  if (ENDS_INCOMPLETE.test(line.text) || OPENING_PHRASE.test(line.text)) return false;
  return (
    pauseSec >= (word.text === 'it' ? COMMA_PAUSE_SEC : SENTENCE_PAUSE_SEC) ||
    (wordCount >= MIN_WORDS_BEFORE_OPENER && SENTENCE_OPENER.test(word.text))
  );
}

function roundToTenth(seconds: number): number {
  return Math.round(seconds * 10) / 10;
}

/** Groups unpunctuated lower-case `words` into sentences by their pauses, and restores capitals and digits. */
export function buildTranscriptLines(words: readonly TimedText[]): TimedText[] {
  const lines: TimedText[] = [];
  for (const word of words) {
    const line = lines.at(-1);
    if (!line || startsNewSentence(line, word)) {
      lines.push({ ...word });
      continue;
    }
    const needsComma =
      word.startSec - line.endSec >= COMMA_PAUSE_SEC &&
      OPENING_PHRASE.test(line.text) &&
      !ENDS_INCOMPLETE.test(line.text);
    line.text += `${needsComma ? ',' : ''} ${word.text}`;
    line.endSec = word.endSec;
  }
  return lines.map(({ text, startSec, endSec }) => ({
    text: `${capitalize(convertSpokenNumbers(text).replace(/\bi\b/g, 'I'))}.`,
    startSec: roundToTenth(startSec),
    endSec: roundToTenth(endSec),
  }));
}
