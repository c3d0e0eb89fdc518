import { KNOWLEDGE_LIMITS, type ChapterDetails } from '@nearhand/shared/knowledge';
import { capitalize, isImperative, stripLeadIn, truncateToTitle } from '../procedures/sentences';
import { extractContentWords, type ContentWord } from './content-words';
import { detectCuts, detectViewChanges, type FrameSamples } from './scenes';
import { findTopicStarts } from './topic-segmentation';
import type { TimedText } from './transcript.types';

const KEYWORD_COUNT = 5;
const MAX_TITLE_LENGTH = 56;
/** A chapter starts this long before its first word, so that seeking to it does not clip the word. */
const PRE_ROLL_SEC = 0.3;
/** The minimum length of a chapter detected from the image alone within a narrated video. */
const MIN_SILENT_CHAPTER_SEC = 30;

function countStems(words: readonly ContentWord[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { stem } of words) counts.set(stem, (counts.get(stem) ?? 0) + 1);
  return counts;
}

/** The nouns that are frequent in `words` and rare in the rest of the video. */
function selectKeywords(words: readonly ContentWord[], videoCounts: ReadonlyMap<string, number>): string[] {
  const nouns = words.filter(({ isNoun }) => isNoun);
  const candidates = nouns.length > 0 ? nouns : words;
  return [...countStems(words)]
    .map(([stem, count]) => ({ stem, score: count * Math.sqrt(count / (videoCounts.get(stem) ?? 1)) }))
    .sort((a, b) => b.score - a.score)
    .flatMap(({ stem }) => candidates.find((candidate) => candidate.stem === stem)?.word ?? [])
    .slice(0, KEYWORD_COUNT);
}

/** The first instruction that contains one of the two top keywords, or else those keywords. */
function buildChapterTitle(lines: readonly TimedText[], keywords: readonly string[]): string {
  const topKeywords = keywords.slice(0, 2);
  const instruction = lines
    .map(({ text }) => stripLeadIn(text))
    .filter((text) => isImperative(text) && !/^if\b/i.test(text))
    .find((text) => topKeywords.some((keyword) => text.toLowerCase().includes(keyword)));
  return instruction ? truncateToTitle(instruction, MAX_TITLE_LENGTH) : capitalize(topKeywords.join(' and '));
}

/** Chapter starts from view changes, within the intervals that have no speech. */
function findVisualStarts(lines: readonly TimedText[], frames: FrameSamples, durationSec: number): number[] {
  const minChapterSec = Math.max(lines.length === 0 ? 2 : MIN_SILENT_CHAPTER_SEC, durationSec / 25);
  const silenceStarts = [0, ...lines.map(({ endSec }) => endSec)];
  return silenceStarts.flatMap((startSec, index) =>
    detectViewChanges(frames, startSec, lines[index]?.startSec ?? durationSec, minChapterSec),
  );
}

/** Segments a video by its transcript and its frames. A chapter without speech has an empty title. */
export function detectChapters(
  transcript: readonly TimedText[],
  frames: FrameSamples,
  durationSec: number,
): ChapterDetails[] {
  const lines = transcript.map((line) => ({ ...line, words: extractContentWords(line.text) }));
  const topicStarts = findTopicStarts(lines, detectCuts(frames), Math.max(4, durationSec / 50))
    .slice(1)
    .map((lineIndex) => (lines[lineIndex]?.startSec ?? 0) - PRE_ROLL_SEC);
  const startTimes = [0, ...topicStarts, ...findVisualStarts(lines, frames, durationSec)]
    .sort((a, b) => a - b)
    .slice(0, KNOWLEDGE_LIMITS.chapterCount);

  const videoCounts = countStems(lines.flatMap(({ words }) => words));
  return startTimes.map((startSec, index) => {
    const endSec = startTimes[index + 1] ?? Infinity;
    const chapterLines = lines.filter((line) => line.startSec >= startSec && line.startSec < endSec);
    const keywords = selectKeywords(
      chapterLines.flatMap(({ words }) => words),
      videoCounts,
    );
    return {
      startSec: Math.floor(startSec * 10) / 10,
      title: buildChapterTitle(chapterLines, keywords),
      keywords,
    };
  });
}
