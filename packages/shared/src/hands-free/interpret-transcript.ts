import { normalizeText, toWesternDigits } from '../core';
import { NUMBER_WORDS, parseSpokenNumber } from './spoken-number';
import type { Vocabulary, VoiceInput } from './voice.types';

/** Splits a phrase into lower-case words without accents or punctuation, spelling out each digit. */
export function splitSpokenWords(phrase: string): string[] {
  const spelledOut = normalizeText(phrase).replace(
    /\d/g,
    (digit) => ` ${NUMBER_WORDS.digits[Number(digit)]} `,
  );
  return spelledOut.match(/\p{L}+/gu) ?? [];
}

/** A phrase matches only the entire transcript, so "the next valve is stuck" is not the command "next". */
export function interpretTranscript(transcript: string, vocabulary: Vocabulary): VoiceInput | null {
  const letters = splitSpokenWords(transcript).join('');
  if (!letters) return null;

  if (vocabulary.acceptsNumbers) {
    const value = parseSpokenNumber(toWesternDigits(transcript).replaceAll('٫', '.'));
    if (value !== null) return { kind: 'number', value };
  }
  const phrase = vocabulary.phrases.find((candidate) => splitSpokenWords(candidate).join('') === letters);
  if (phrase !== undefined) return { kind: 'command', phrase };
  return vocabulary.acceptsDictation ? { kind: 'dictation', text: transcript.trim() } : null;
}
