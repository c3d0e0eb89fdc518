import { toWesternDigits } from '../core';

const LOOKALIKES: Record<string, string> = { O: '0', Q: '0', I: '1', L: '1', Z: '2', S: '5', G: '6', B: '8' };

/** Two tags are the same tag when their keys are equal: case, spaces and the style of dash do not count. */
export function tagKeyOf(tag: string): string {
  return toWesternDigits(tag)
    .normalize('NFKC')
    .replace(/[\s\p{C}]/gu, '')
    .replace(/[\p{Pd}\u2212]/gu, '-')
    .toUpperCase();
}

/** Equal for tags that are easily mistaken for each other: O for 0, a lost dash, a lost leading zero. */
export function tagShapeOf(tag: string): string {
  return tagKeyOf(tag)
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/[A-Z]/g, (letter) => LOOKALIKES[letter] ?? letter)
    .replace(/(^|\D)0+(?=\d)/g, '$1');
}

export type TagMatch<Tagged> =
  { kind: 'exact'; asset: Tagged } | { kind: 'choice'; assets: Tagged[] } | { kind: 'none' };

/** Only one exact match may open by itself. Anything less certain is a choice for the person. */
export function matchTags<Tagged extends { tag: string }>(
  texts: readonly string[],
  assets: readonly Tagged[],
): TagMatch<Tagged> {
  const keys = new Set(texts.map(tagKeyOf));
  const [exact, ...alsoExact] = assets.filter(({ tag }) => keys.has(tagKeyOf(tag)));
  if (exact && alsoExact.length === 0) return { kind: 'exact', asset: exact };

  const shapes = new Set(texts.map(tagShapeOf));
  const near = assets.filter(({ tag }) => shapes.has(tagShapeOf(tag)));
  return near.length > 0 ? { kind: 'choice', assets: near } : { kind: 'none' };
}
