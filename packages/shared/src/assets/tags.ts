import { toWesternDigits } from '../core';

const HOMOGLYPHS: Record<string, string> = { O: '0', Q: '0', I: '1', L: '1', Z: '2', S: '5', G: '6', B: '8' };

/** The uniqueness key of a tag. It ignores case, whitespace and the dash variant. */
export function toTagKey(tag: string): string {
  return toWesternDigits(tag)
    .normalize('NFKC')
    .replace(/[\s\p{C}]/gu, '')
    .replace(/[\p{Pd}\u2212]/gu, '-')
    .toUpperCase();
}

/** Also ignores homoglyphs (O and 0), punctuation and leading zeros. */
export function toFuzzyTagKey(tag: string): string {
  return toTagKey(tag)
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/[A-Z]/g, (letter) => HOMOGLYPHS[letter] ?? letter)
    .replace(/(^|\D)0+(?=\d)/g, '$1');
}

export type TagMatch<Tagged> =
  { kind: 'exact'; asset: Tagged } | { kind: 'choice'; assets: Tagged[] } | { kind: 'none' };

/** `texts` is ordered by probability. Returns `exact` only if the first text, and no other, matches exactly. */
export function matchTags<Tagged extends { tag: string }>(
  texts: readonly string[],
  assets: readonly Tagged[],
): TagMatch<Tagged> {
  const keys = new Set(texts.map(toTagKey));
  const [exact, ...otherExactMatches] = assets.filter(({ tag }) => keys.has(toTagKey(tag)));
  if (exact && otherExactMatches.length === 0 && toTagKey(exact.tag) === toTagKey(texts[0] ?? ''))
    return { kind: 'exact', asset: exact };

  const fuzzyKeys = new Set(texts.map(toFuzzyTagKey));
  const nearMatches = assets.filter(({ tag }) => fuzzyKeys.has(toFuzzyTagKey(tag)));
  return nearMatches.length > 0 ? { kind: 'choice', assets: nearMatches } : { kind: 'none' };
}
