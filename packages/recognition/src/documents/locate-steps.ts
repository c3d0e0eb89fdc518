function toComparableText(text: string): string {
  return text
    .normalize()
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/**
 * The index of the paragraph that holds each of `stepTitles`, or -1. Procedures often share their first steps, so
 * the tightest run of paragraphs is chosen.
 */
export function locateSteps(paragraphs: readonly string[], stepTitles: readonly string[]): number[] {
  const texts = paragraphs.map(toComparableText);
  const titles = stepTitles.map(toComparableText);
  let position = 0;
  for (const title of titles) {
    position = Math.max(
      position,
      texts.findIndex((text, index) => index >= position && text.includes(title)),
    );
  }
  const indexes: number[] = [];
  for (const title of titles.toReversed()) {
    const matchIndex = texts.findLastIndex((text, index) => index <= position && text.includes(title));
    if (matchIndex >= 0) position = matchIndex;
    indexes.unshift(matchIndex);
  }
  return indexes;
}
