const MAX_PREFIX_LENGTH = 16;
const MAX_TOKEN_COUNT = 400;

/** Lower case, without accents or Arabic vowel marks, and with Western digits. */
export function normalizeText(text: string): string {
  return toWesternDigits(text).normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Both Arabic digit blocks start at a multiple of 16, so the low four bits are the digit. */
export function toWesternDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Splits between letters and digits, so `PMP-014`, `pmp 014` and `PMP014` give the same words. */
export function splitSearchWords(text: string): string[] {
  return (normalizeText(text).match(/\p{L}+|\p{N}+/gu) ?? []).map((word) =>
    [...word].slice(0, MAX_PREFIX_LENGTH).join(''),
  );
}

/** Every prefix of every word. The server stores these on a record, since Firestore has no text search. */
export function buildSearchTokens(...texts: string[]): string[] {
  const prefixes = texts
    .flatMap(splitSearchWords)
    .flatMap((word) => [...word].map((_, end, letters) => letters.slice(0, end + 1).join('')));
  return [...new Set(prefixes)].slice(0, MAX_TOKEN_COUNT);
}

export function matchesSearch(tokens: readonly string[], query: string): boolean {
  return splitSearchWords(query).every((word) => tokens.includes(word));
}
