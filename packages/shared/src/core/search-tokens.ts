const LONGEST_PREFIX = 16;
const MOST_TOKENS = 400;

/** Lower case, without accents or Arabic vowel marks, and with Western digits. */
export function foldText(text: string): string {
  return westernDigits(text).normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Both Arabic digit blocks start at a multiple of 16, so the low four bits are the digit. */
export function westernDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Letters and digits part, so `PMP-014`, `pmp 014` and `PMP014` are the same two words. */
export function searchWords(text: string): string[] {
  return (foldText(text).match(/\p{L}+|\p{N}+/gu) ?? []).map((word) =>
    [...word].slice(0, LONGEST_PREFIX).join(''),
  );
}

/** Every prefix of every word. The server stores these on a record, since Firestore has no text search. */
export function searchTokens(...texts: string[]): string[] {
  const prefixes = texts
    .flatMap(searchWords)
    .flatMap((word) => [...word].map((_, end, letters) => letters.slice(0, end + 1).join('')));
  return [...new Set(prefixes)].slice(0, MOST_TOKENS);
}

/** A query can ask for one token only, so it asks for the longest; `matchesSearch` applies the rest. */
export function queryToken(query: string): string | null {
  return searchWords(query).sort((a, b) => b.length - a.length)[0] ?? null;
}

export function matchesSearch(tokens: readonly string[], query: string): boolean {
  return searchWords(query).every((word) => tokens.includes(word));
}
