import type { Size } from './viewport';

const MAX_LINE_LENGTH = 22;
const LINE_PATTERN = new RegExp(`\\S.{0,${MAX_LINE_LENGTH - 1}}(?=\\s|$)|\\S{${MAX_LINE_LENGTH}}`, 'gu');

export interface TextLayout extends Size {
  lines: string[];
  lineHeight: number;
}

function wrapText(text: string): string[] {
  return text.replace(/\s+/g, ' ').match(LINE_PATTERN) ?? [];
}

function estimateCharacterEms(character: string): number {
  if (/[ .,:;!'|()fijlrtI]/.test(character)) return 0.36;
  if (/[mwMW@%\u{2190}-\u{10ffff}]/u.test(character)) return 1;
  return /[A-Z]/.test(character) ? 0.74 : 0.62;
}

/** SVG cannot size a box to its text, so the width is an upper estimate for a bold system font. */
function estimateLineEms(line: string): number {
  return [...line].reduce((sum, character) => sum + estimateCharacterEms(character), 0);
}

/** Wraps `text` and returns the size of its padded background box. */
export function computeTextLayout(text: string, fontSize: number): TextLayout {
  const lines = wrapText(text);
  const lineHeight = 1.25 * fontSize;
  return {
    lines,
    lineHeight,
    width: (Math.max(0, ...lines.map(estimateLineEms)) + 1) * fontSize,
    height: lines.length * lineHeight + 0.7 * fontSize,
  };
}
