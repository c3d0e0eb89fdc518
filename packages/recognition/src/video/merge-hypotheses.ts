import type { RecognizedWord } from '../speech';

/** Words that overlap by less than this are consecutive, not alternatives. */
const OVERLAP_TOLERANCE_SEC = 0.045;
/** The confidence assigned to a decoder that reports no word in a segment. */
const NO_WORD_CONFIDENCE = 0.7;
const MIN_RELIABLE_CONFIDENCE = 0.9;
/** The number of segments on each side from which the topic is estimated. */
const CONTEXT_RADIUS = 25;
/** At this vocabulary coverage, neither decoder is preferred. */
const NEUTRAL_COVERAGE = 0.7;
const MAX_DOMAIN_BIAS = 0.3;

/** What the general-English decoder and the domain decoder recognised in the same audio. */
export interface Hypotheses {
  general: RecognizedWord[];
  domain: RecognizedWord[];
}

/** Splits both hypotheses at the times where neither is inside a word. */
function alignByTime(hypotheses: Hypotheses): Hypotheses[] {
  const entries = (['general', 'domain'] as const)
    .flatMap((decoder) => hypotheses[decoder].map((word) => ({ decoder, word })))
    .sort((a, b) => a.word.startSec - b.word.startSec);
  const segments: Hypotheses[] = [];
  let segmentEndSec = -Infinity;
  for (const { decoder, word } of entries) {
    if (word.startSec >= segmentEndSec - OVERLAP_TOLERANCE_SEC) segments.push({ general: [], domain: [] });
    segments.at(-1)?.[decoder].push(word);
    segmentEndSec = Math.max(segmentEndSec, word.endSec);
  }
  return segments;
}

function computeMeanConfidence(words: readonly RecognizedWord[]): number {
  if (words.length === 0) return NO_WORD_CONFIDENCE;
  return words.reduce((sum, { confidence }) => sum + confidence, 0) / words.length;
}

/** Positive when the reliable words of `context` are mostly in `vocabulary`, and negative for other topics. */
function computeDomainBias(context: readonly Hypotheses[], vocabulary: ReadonlySet<string>): number {
  const reliableWords = context
    .flatMap(({ general }) => general)
    .filter(({ confidence }) => confidence > MIN_RELIABLE_CONFIDENCE);
  if (reliableWords.length === 0) return 0;
  const coverage = reliableWords.filter(({ text }) => vocabulary.has(text)).length / reliableWords.length;
  return Math.min(MAX_DOMAIN_BIAS, 2 * (coverage - NEUTRAL_COVERAGE));
}

/**
 * Selects, segment by segment, the more confident hypothesis. The domain decoder is more accurate on its topic but
 * can output only `domainVocabulary`, so its confidence is adjusted by how well that covers the nearby speech.
 */
export function mergeHypotheses(
  hypotheses: Hypotheses,
  domainVocabulary: ReadonlySet<string>,
): RecognizedWord[] {
  return alignByTime(hypotheses).flatMap(({ general, domain }, index, segments) => {
    const context = segments.slice(Math.max(0, index - CONTEXT_RADIUS), index + CONTEXT_RADIUS + 1);
    const domainScore = computeMeanConfidence(domain) + computeDomainBias(context, domainVocabulary);
    const hasUnknownWord = domain.some(({ text }) => !domainVocabulary.has(text));
    return !hasUnknownWord && domainScore > computeMeanConfidence(general) ? domain : general;
  });
}
