export const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** Replaces the characters that word processors and phone keyboards substitute for plain ones. */
export function normalizeTypography(text: string): string {
  return (
    text
      .normalize()
      // Soft hyphens, zero-width spaces, and the direction mark that Word puts before a cross-reference.
      .replace(/[\u00ad\u200b\u200e\u2060\ufeff]/g, '')
      .replace(/(?<=\p{L})[’ʼ´`](?=\p{L})/gu, "'")
      // Non-breaking hyphens, and an en dash that stands for a minus sign.
      .replace(/[\u2010-\u2012]|(?<=[\s(])–(?=\d)/g, '-')
      .replace(/[⁰ᵒ](?=\s?[CF]\b)/g, '°')
  );
}

/** Keeps raised text apart from the number before it: footnote 1 after 150 must not be read as 1501. */
export function toSuperscript(text: string): string {
  return text.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit))).replace(/^o$/i, 'ᵒ');
}
