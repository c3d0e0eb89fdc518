import { toWesternDigits } from '@nearhand/shared/core';
import createBidi from 'bidi-js';

const bidi = createBidi();
const BIDI_CONTROLS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const RIGHT_TO_LEFT_LETTER = /(?!\p{N})[\p{Script_Extensions=Arabic}\p{Script_Extensions=Hebrew}]/u;

/** Breaks `text` into lines no wider than `maxWidth`, at spaces where possible. */
export function wrapText(text: string, maxWidth: number, measureWidth: (text: string) => number): string[] {
  const lines: string[] = [];
  for (const paragraph of text.replaceAll('\t', ' ').split(/\r\n?|\n/)) {
    const tokens = paragraph
      .split(/(?<= )/)
      .flatMap((word) => (measureWidth(word) > maxWidth ? [...word] : [word]));
    let line = '';
    for (const token of tokens) {
      if (line && measureWidth((line + token).trimEnd()) > maxWidth) {
        lines.push(line.trimEnd());
        line = '';
      }
      line += token;
    }
    lines.push(line.trimEnd());
  }
  return lines;
}

/**
 * Splits `line` into segments in visual order, left to right. PDFKit has no bidi algorithm, but it shapes and
 * reverses a single right-to-left word, so each such word is a segment and stays in logical order.
 */
export function getVisualSegments(text: string, direction: 'ltr' | 'rtl' | undefined): string[] {
  // PDFKit would reverse a number written in Arabic-Indic digits.
  const line = toWesternDigits(text);
  if (!RIGHT_TO_LEFT_LETTER.test(line)) return [line.replace(BIDI_CONTROLS, '')];
  const embedding = bidi.getEmbeddingLevels(line, direction);
  const segments: { text: string; isRightToLeftWord: boolean }[] = [];
  for (const index of bidi.getReorderedIndices(line, embedding)) {
    const isReversed = (embedding.levels[index] ?? 0) % 2 === 1;
    const original = line.charAt(index);
    const character = isReversed ? (bidi.getMirroredCharacter(original) ?? original) : original;
    const isRightToLeftWord = isReversed && RIGHT_TO_LEFT_LETTER.test(character);
    const previous = segments.at(-1);
    if (previous?.isRightToLeftWord !== isRightToLeftWord)
      segments.push({ text: character, isRightToLeftWord });
    else previous.text = isRightToLeftWord ? character + previous.text : previous.text + character;
  }
  return segments.map((segment) => segment.text.replace(BIDI_CONTROLS, ''));
}
