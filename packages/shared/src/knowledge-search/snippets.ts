import { splitSearchWords } from '../core';
import type { Passage, Snippet, SourceLocation } from '../knowledge';
import { matchesStem, type ParsedQuery } from './terms';

const MAX_SNIPPET_COUNT = 3;
const SNIPPET_LENGTH = 170;
/** The number of characters quoted before the first match. */
const CONTEXT_LENGTH = 50;
const MAX_WINDOW_MATCH_COUNT = 30;

interface Match {
  start: number;
  end: number;
  stem: string;
}

function createMatchFinder(stems: readonly string[]): (text: string) => Match[] {
  const stemsByWord = new Map<string, string | undefined>();
  function findStem(word: string): string | undefined {
    if (!stemsByWord.has(word)) {
      const normalizedWords = splitSearchWords(word);
      stemsByWord.set(
        word,
        stems.find((stem) => normalizedWords.some((normalized) => matchesStem(normalized, stem))),
      );
    }
    return stemsByWord.get(word);
  }
  return (text) =>
    [...text.matchAll(/[\p{L}\p{M}]+|\p{N}+/gu)].flatMap((match) => {
      const stem = findStem(match[0]);
      return stem ? [{ start: match.index, end: match.index + match[0].length, stem }] : [];
    });
}

/** One point per distinct stem, plus less than one point for adjacent matches. */
function scoreMatches(matches: readonly Match[]): number {
  const adjacentCount = matches.filter(
    (match, index) => match.start - (matches[index - 1]?.end ?? -Infinity) <= 1,
  ).length;
  return new Set(matches.map(({ stem }) => stem)).size + Math.min(0.9, adjacentCount / 4);
}

/** The best-scoring run of matches that fits in one snippet. */
function findBestWindow(matches: readonly Match[]): Match[] {
  return matches
    .map((first, index) =>
      matches
        .slice(index, index + MAX_WINDOW_MATCH_COUNT)
        .filter(({ end }) => end - first.start <= SNIPPET_LENGTH - CONTEXT_LENGTH),
    )
    .reduce((best, window) => (scoreMatches(window) > scoreMatches(best) ? window : best), []);
}

function buildSnippet(
  { text, page, startSec }: Passage,
  matches: readonly Match[],
  focusOffset: number,
): Snippet {
  const isStartTrimmed = focusOffset > CONTEXT_LENGTH && text.length > SNIPPET_LENGTH;
  const startOffset = isStartTrimmed ? text.lastIndexOf(' ', focusOffset - CONTEXT_LENGTH) + 1 : 0;
  const spaceOffset = text.indexOf(' ', startOffset + SNIPPET_LENGTH);
  const endOffset = spaceOffset < 0 ? text.length : spaceOffset;

  const parts = [{ text: startOffset > 0 ? '… ' : '', isMatch: false }];
  let offset = startOffset;
  for (const { start, end } of matches.filter(
    (match) => match.start >= startOffset && match.end <= endOffset,
  )) {
    // A single separator between two matches, such as the hyphen of 6205-2RS, is highlighted with them.
    parts.push({ text: text.slice(offset, start), isMatch: offset > startOffset && start - offset === 1 });
    parts.push({ text: text.slice(start, end), isMatch: true });
    offset = end;
  }
  parts.push({ text: text.slice(offset, endOffset) + (endOffset < text.length ? ' …' : ''), isMatch: false });
  return { page, startSec, parts: parts.filter((part) => part.text) };
}

function isSameLocation(a: SourceLocation, b: SourceLocation): boolean {
  return a.page === b.page && Math.abs((a.startSec ?? 0) - (b.startSec ?? 0)) < 1;
}

/** The passages that best match the query, at most one per location, with the matching words marked. */
export function buildSnippets(passages: readonly Passage[], { stems }: ParsedQuery): Snippet[] {
  const findMatches = createMatchFinder(stems);
  const candidates = passages
    .map((passage) => {
      const matches = findMatches(passage.text);
      const window = findBestWindow(matches);
      return { passage, matches, focusOffset: window[0]?.start ?? 0, score: scoreMatches(window) };
    })
    .sort((a, b) => b.score - a.score);
  const minScore = (candidates[0]?.score ?? 0) / 2;

  const snippets: Snippet[] = [];
  for (const { passage, matches, focusOffset, score } of candidates) {
    if (snippets.length === MAX_SNIPPET_COUNT || score <= minScore) break;
    const hasLocation = passage.page !== null || passage.startSec !== null;
    if (!hasLocation && snippets.length > 0) continue;
    if (snippets.some((snippet) => isSameLocation(snippet, passage))) continue;
    snippets.push(buildSnippet(passage, matches, focusOffset));
  }
  return snippets;
}
